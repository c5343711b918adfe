import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { settingsSchema, type Settings } from '../domain/settings';
import type { SettingsStorage } from '../services/settingsStorage';

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

/** Resolves once the stored settings are loaded. */
export async function loadSettingsStore(settingsStorage: SettingsStorage) {
  const store = createStore<SettingsState>()(
    persist(
      set => ({
        ...settingsSchema.parse({}),
        updateSettings: changes => set(changes),
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => settingsStorage),
        merge: (stored, current) => ({
          ...current,
          ...settingsSchema.parse(stored ?? {}),
        }),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
