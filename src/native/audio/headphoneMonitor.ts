import { noop } from 'es-toolkit';

/** Audio events arrive about 30 times a second. */
const AUDIO_EVENTS_PER_POLL = 4;

/**
 * Returns a function to call on each audio event. It polls because the headphone events
 * of react-native-device-info omit Bluetooth A2DP devices.
 */
export function createHeadphoneMonitor(
  isHeadphonesConnected: () => Promise<boolean>,
  onDisconnect: () => void,
): () => void {
  let eventCount = 0;
  let wasConnected = false;

  function handleResult(isConnected: boolean) {
    if (wasConnected && !isConnected) {
      onDisconnect();
    }
    wasConnected = isConnected;
  }

  return () => {
    if (eventCount++ % AUDIO_EVENTS_PER_POLL === 0) {
      isHeadphonesConnected().then(handleResult, noop);
    }
  };
}
