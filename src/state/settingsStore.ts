import { createStore } from 'zustand';
import { settingsSchema, type Settings } from '../domain/settings';
import type { SettingsStorage } from '../services/settingsStorage';

/** Its value is the JSON of `{ state: Settings }`. */
const STORAGE_KEY = 'settings';

export interface SettingsState extends Settings {
  /** True after a failed write. The settings still apply until the app exits. */
  hasSaveFailed: boolean;
  updateSettings(changes: Partial<Settings>): void;
  /** Never rejects. */
  saveSettings(): Promise<void>;
}

/** Resolves once the stored settings are loaded. */
export async function loadSettingsStore(settingsStorage: SettingsStorage) {
  const storedSettings = await readSettings(settingsStorage);

  return createStore<SettingsState>((set, get) => ({
    ...storedSettings,
    hasSaveFailed: false,

    updateSettings(changes) {
      set(changes);
      get().saveSettings();
    },

    async saveSettings() {
      const json = JSON.stringify({ state: settingsSchema.parse(get()) });
      try {
        await settingsStorage.setItem(STORAGE_KEY, json);
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },
  }));
}

/** Returns the defaults if the stored value is missing or unreadable. */
async function readSettings(
  settingsStorage: SettingsStorage,
): Promise<Settings> {
  try {
    const json = await settingsStorage.getItem(STORAGE_KEY);
    return settingsSchema.parse(json === null ? {} : JSON.parse(json).state);
  } catch {
    return settingsSchema.parse({});
  }
}
