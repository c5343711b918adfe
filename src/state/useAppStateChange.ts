import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onEnter` each time the app enters `status`. */
export function useAppStateChange(
  status: AppStateStatus,
  onEnter: () => void,
): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', nextStatus => {
      if (nextStatus === status) {
        onEnter();
      }
    });
    return () => subscription.remove();
  }, [status, onEnter]);
}
