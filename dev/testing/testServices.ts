import { openRepository } from '../../src/database/repository';
import { createHttpModelSource } from '../../src/network/httpModelSource';
import type { Services } from '../../src/services';
import type { Database } from '../../src/services/database';
import type { FileSystem } from '../../src/services/fileSystem';
import type { SettingsStorage } from '../../src/services/settingsStorage';
import { createNodeAudioServices } from '../node/audio';
import { openMemoryDatabase } from '../node/database';
import { createNodeFileSystem } from '../node/fileSystem';
import { createNodeMediaServices } from '../node/mediaServices';
import { createNodeModelRuntime } from '../node/modelRuntime';
import { DETAIL_MODELS_DIRECTORY } from '../node/paths';
import { createAppProcess } from './appProcess';
import { createTestDirectory, registerCleanup } from './cleanup';
import {
  createFakeDevice,
  createFakeMediaPicker,
  createFakePermissions,
  createFakeShareSheet,
  createMemorySettingsStorage,
} from './fakeDevices';
import {
  createFakeAudioRecorder,
  createFakeCamera,
  createFakeVideo,
} from './fakeMedia';
import { createFakeModelRuntime } from './fakeModelRuntime';
import {
  createFakeModelDirectory,
  startTestModelHost,
  type TestModelHost,
} from './testModelHost';

export type TestServices = ReturnType<typeof createProcessServices> & {
  /** Kills the app, and returns new services on the same files, database and settings. */
  restartApp(): Promise<TestServices>;
};

/** Everything that outlives a run of the app. */
interface TestEnvironment {
  fileSystem: FileSystem;
  database: Database;
  settingsStorage: SettingsStorage;
  modelHost: TestModelHost;
  hasRealModels: boolean;
}

/** Returns the services of a fresh install, which is deleted after the current test. */
export async function createTestServices({
  hasRealModels = false,
} = {}): Promise<TestServices> {
  return startApp({
    fileSystem: await createNodeFileSystem(await createTestDirectory()),
    database: await openMemoryDatabase(),
    settingsStorage: createMemorySettingsStorage(),
    modelHost: await startTestModelHost(
      hasRealModels
        ? DETAIL_MODELS_DIRECTORY
        : await createFakeModelDirectory(),
    ),
    hasRealModels,
  });
}

/** Returns a job's context on `existingServices`, or by default on a fresh install. */
export async function createTestContext(existingServices?: TestServices) {
  const services = existingServices ?? (await createTestServices());
  return { services, repository: await openRepository(services.database) };
}

function startApp(environment: TestEnvironment): TestServices {
  const services = createProcessServices(environment);
  registerCleanup(services.killApp);
  return {
    ...services,
    async restartApp() {
      await services.killApp();
      return startApp(environment);
    },
  } satisfies Services & Pick<TestServices, 'restartApp'>;
}

function createProcessServices(environment: TestEnvironment) {
  const { modelHost, hasRealModels } = environment;
  const { bindService, kill } = createAppProcess();
  const device = createFakeDevice();
  const database = bindService(environment.database);
  const fileSystem = bindService<FileSystem>({
    ...environment.fileSystem,
    getFreeBytes: async () => device.freeBytes,
  });

  return {
    /** Afterwards no file, database or settings call takes effect or settles. */
    killApp: kill,
    modelHost,
    database,
    device,
    fileSystem,
    openDatabase: async () => database,
    settingsStorage: bindService(environment.settingsStorage),
    modelRuntime: hasRealModels
      ? createNodeModelRuntime(fileSystem)
      : createFakeModelRuntime(fileSystem),
    modelSource: createHttpModelSource(modelHost.url, fileSystem),
    mediaPicker: createFakeMediaPicker(fileSystem),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    permissions: createFakePermissions(),
    shareSheet: createFakeShareSheet(fileSystem),
    ...createNodeMediaServices(fileSystem),
    ...createNodeAudioServices(),
    ...createFakeCamera(fileSystem),
    ...createFakeVideo(),
  };
}
