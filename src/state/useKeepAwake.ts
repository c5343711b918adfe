import { useEffect } from 'react';
import { useServices } from './StoresContext';

let enabledCallerCount = 0;

/** Keeps the display awake while any caller passes true. */
export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    enabledCallerCount++;
    device.setKeepAwake(true);
    return () => {
      enabledCallerCount--;
      device.setKeepAwake(enabledCallerCount > 0);
    };
  }, [device, isEnabled]);
}
