import type { ComponentType } from 'react';
import type { AudioDecoder } from './audioDecoder';
import type { AudioOutput } from './audioOutput';
import type { AudioRecorder } from './audioRecorder';
import type { CameraViewProps } from './cameraView';
import type { Database } from './database';
import type { Device } from './device';
import type { FileSystem } from './fileSystem';
import type { M4aEncoder } from './m4aEncoder';
import type { MediaPicker } from './mediaPicker';
import type { MediaSession } from './mediaSession';
import type { ModelRuntime } from './modelRuntime';
import type { ModelSource } from './modelSource';
import type { OfflineStretcher } from './offlineStretcher';
import type { Permissions } from './permissions';
import type { SettingsStorage } from './settingsStorage';
import type { ShareSheet } from './shareSheet';
import type { ThumbnailGenerator } from './thumbnailGenerator';
import type { VideoViewProps } from './videoView';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  fileSystem: FileSystem;
  openDatabase(): Promise<Database>;
  settingsStorage: SettingsStorage;
  device: Device;
  audioDecoder: AudioDecoder;
  audioOutput: AudioOutput;
  mediaSession: MediaSession;
  offlineStretcher: OfflineStretcher;
  m4aEncoder: M4aEncoder;
  modelRuntime: ModelRuntime;
  modelSource: ModelSource;
  mediaPicker: MediaPicker;
  thumbnailGenerator: ThumbnailGenerator;
  audioRecorder: AudioRecorder;
  permissions: Permissions;
  shareSheet: ShareSheet;
  VideoView: ComponentType<VideoViewProps>;
  CameraView: ComponentType<CameraViewProps>;
}
