import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../state/StoresContext';
import { createTakeStore, type TakeState } from '../../state/takeStore';
import { useAppStateChange } from '../../state/useAppStateChange';
import { useKeepAwake } from '../../state/useKeepAwake';

/** Owns the Recorder's take, and stops it when the app or the screen goes away. */
export function useTake(): TakeState {
  const stores = useStores();
  const [store] = useState(() => createTakeStore(stores));
  const take = useStore(store);
  const { status, loadTake, stopTake } = take;

  useEffect(() => {
    loadTake();
    return () => {
      stopTake('interruption');
    };
  }, [loadTake, stopTake]);

  useAppStateChange('background', () => stopTake('interruption'));
  useKeepAwake(status === 'recording' || status === 'saving');

  return take;
}
