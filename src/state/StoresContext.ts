import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Services } from '../services';
import type { AutosaveState } from './autosaveStore';
import type { JobState } from './jobStore';
import type { LibraryState } from './libraryStore';
import type { ModelState } from './modelStore';
import type { PlaybackState } from './playbackStore';
import type { OpenProjectState } from './projectStore';
import type { SettingsState } from './settingsStore';
import type { Stores } from './stores';
import type { TakeState } from './takeStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside StoresContext');
  }
  return stores;
}

export function useServices(): Services {
  return useStores().context.services;
}

// Each hook below compares its selector's result shallowly, so a selector may return a new object or array.

export const useSettingsStore = <T>(selector: (state: SettingsState) => T) =>
  useStore(useStores().settings, useShallow(selector));

export const useAutosaveStore = <T>(selector: (state: AutosaveState) => T) =>
  useStore(useStores().autosave, useShallow(selector));

export const useLibraryStore = <T>(selector: (state: LibraryState) => T) =>
  useStore(useStores().library, useShallow(selector));

export const useProjectStore = <T>(selector: (state: OpenProjectState) => T) =>
  useStore(useStores().project, useShallow(selector));

export const usePlaybackStore = <T>(selector: (state: PlaybackState) => T) =>
  useStore(useStores().playback, useShallow(selector));

export const useModelStore = <T>(selector: (state: ModelState) => T) =>
  useStore(useStores().models, useShallow(selector));

export const useJobStore = <T>(selector: (state: JobState) => T) =>
  useStore(useStores().jobs, useShallow(selector));

export const useTakeStore = <T>(selector: (state: TakeState) => T) =>
  useStore(useStores().take, useShallow(selector));
