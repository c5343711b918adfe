import * as fs from '@dr.pogodin/react-native-fs';
import * as documentPicker from '@react-native-documents/picker';
import * as audioApi from 'react-native-audio-api';
import deviceInfo from 'react-native-device-info';
import * as tflite from 'react-native-fast-tflite';
import * as imagePicker from 'react-native-image-picker';
import * as base64 from 'react-native-quick-base64';
import * as visionCamera from 'react-native-vision-camera';
import { createHttpModelSource } from '../network/httpModelSource';
import type { Services } from '../services';
import { createNativeAudioServices } from './audio';
import { audioDecoder } from './audioDecoder';
import { createAudioRecorder } from './audioRecorder';
import { getBundledModelUri } from './bundledModels';
import { createCameraView } from './CameraView';
import { openDatabase } from './database';
import { device } from './device';
import { createFileSystem } from './fileSystem';
import { m4aEncoder } from './m4aEncoder';
import { createMediaPicker } from './mediaPicker';
import { getModelHostUrl } from './modelHost';
import { createModelRuntime } from './modelRuntime';
import { permissions } from './permissions';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { thumbnailGenerator } from './thumbnailGenerator';
import { VideoView } from './VideoView';

/** An adapter that has logic receives its libraries here, so that tests can pass fakes. */
export function createNativeServices(): Services {
  const fileSystem = createFileSystem({ fs, base64, deviceInfo });
  return {
    ...createNativeAudioServices(),
    fileSystem,
    openDatabase,
    settingsStorage,
    device,
    audioDecoder,
    audioRecorder: createAudioRecorder(audioApi, fileSystem),
    m4aEncoder,
    modelRuntime: createModelRuntime({
      tflite,
      fs,
      fileSystem,
      getBundledModelUri,
    }),
    modelSource: createHttpModelSource(getModelHostUrl(), fileSystem),
    mediaPicker: createMediaPicker({ documentPicker, imagePicker, fileSystem }),
    thumbnailGenerator,
    permissions,
    shareSheet,
    VideoView,
    CameraView: createCameraView(visionCamera),
  };
}
