import type { FileSystem } from '../../src/services/fileSystem';
import type { PickedFile } from '../../src/services/mediaPicker';
import type { PermissionName } from '../../src/services/permissions';
import type { SettingsStorage } from '../../src/services/settingsStorage';
import { writePickedFile } from '../common/pickedFile';

/** Both pickers return the queued files in order, and are dismissed when none is queued. */
export function createFakeMediaPicker(fileSystem: FileSystem) {
  const queuedFiles: Array<{ name: string; bytes: Uint8Array }> = [];

  async function pickFile(): Promise<PickedFile | null> {
    const file = queuedFiles.shift();
    return file ? writePickedFile(fileSystem, file.name, file.bytes) : null;
  }

  return {
    queueFile(name: string, bytes: Uint8Array) {
      queuedFiles.push({ name, bytes });
    },
    pickFile,
    pickLibraryVideo: pickFile,
  };
}

/** A permission whose status is `undetermined` is granted when it is requested. */
export function createFakePermissions() {
  type Status = 'undetermined' | 'granted' | 'denied';
  const statuses: Record<PermissionName, Status> = {
    microphone: 'undetermined',
    camera: 'undetermined',
  };
  const hasPermission = async (name: PermissionName) =>
    statuses[name] === 'granted';

  return {
    statuses,
    hasPermission,
    requestPermission(name: PermissionName) {
      if (statuses[name] === 'undetermined') {
        statuses[name] = 'granted';
      }
      return hasPermission(name);
    },
    openSettings: jest.fn(async () => {}),
  };
}

export function createFakeShareSheet(fileSystem: FileSystem) {
  const sharedFiles: Array<{ paths: readonly string[]; mimeType: string }> = [];
  const sharedTexts: Array<{ title: string; text: string }> = [];

  return {
    sharedFiles,
    sharedTexts,
    async shareFiles(paths: readonly string[], mimeType: string) {
      for (const path of paths) {
        const isInCache = path.startsWith(`${fileSystem.cacheDirectory}/`);
        if (!isInCache || !(await fileSystem.exists(path))) {
          throw new Error(`path ${path} is not a file in the cache directory`);
        }
      }
      sharedFiles.push({ paths, mimeType });
    },
    async shareText(title: string, text: string) {
      sharedTexts.push({ title, text });
    },
  };
}

export function createFakeDevice() {
  const device = {
    totalMemoryBytes: 6e9,
    /** The result of `fileSystem.getFreeBytes`. */
    freeBytes: 64e9,
    isKeptAwake: false,
    isSplashScreenVisible: true,
    getTotalMemoryBytes: async () => device.totalMemoryBytes,
    setKeepAwake(isEnabled: boolean) {
      device.isKeptAwake = isEnabled;
    },
    async hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}

export function createMemorySettingsStorage(): SettingsStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}
