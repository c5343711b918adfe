import { useEffect } from 'react';
import { useTakeStore } from '../../state/StoresContext';
import { useAppStateChange } from '../../state/useAppStateChange';

/** Stops the take when the app enters the background or the caller unmounts. */
export function useTakeLifecycle(): void {
  const stopTake = useTakeStore(state => state.stopTake);
  const clearError = useTakeStore(state => state.clearError);

  useAppStateChange('background', () => stopTake('interruption'));
  useEffect(
    () => () => {
      clearError();
      stopTake('interruption');
    },
    [clearError, stopTake],
  );
}
