import { createHttpModelSource } from '../../src/network/httpModelSource';
import type { Services } from '../../src/services';
import type { BundledModelName } from '../../src/services/modelRuntime';
import { createMediaServices } from '../common/mediaServices';
import { createWorkerModelRuntime } from '../common/workerModelRuntime';
import { createBrowserAudioServices } from './audio';
import { createBrowserAudioRecorder } from './audioRecorder';
import { createCameraView } from './CameraView';
import { openBrowserDatabase } from './database';
import { createBrowserDevice } from './device';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserMediaPicker } from './mediaPicker';
import { browserPermissions } from './permissions';
import { browserShareSheet } from './shareSheet';
import { getTranscoder } from './transcoder';
import { VideoView } from './VideoView';
import { startWorker } from './workers';

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();

  return {
    fileSystem,
    openDatabase: openBrowserDatabase,
    settingsStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    device: createBrowserDevice(),
    modelRuntime: createWorkerModelRuntime(fileSystem, fetchBundledModel, () =>
      startWorker('interpreter'),
    ),
    modelSource: createHttpModelSource(
      `${location.origin}/model-host`,
      fileSystem,
    ),
    mediaPicker: createBrowserMediaPicker(fileSystem),
    audioRecorder: createBrowserAudioRecorder(fileSystem),
    permissions: browserPermissions,
    shareSheet: browserShareSheet,
    VideoView,
    CameraView: createCameraView(fileSystem),
    ...createMediaServices(fileSystem, getTranscoder),
    ...createBrowserAudioServices(),
  };
}

/** Metro serves every file of the project under its relative path. */
async function fetchBundledModel(name: BundledModelName): Promise<Uint8Array> {
  return (await fetch(`/models/${name}.tflite`)).bytes();
}
