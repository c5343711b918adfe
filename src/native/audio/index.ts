import { Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  OfflineAudioContext,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { isHeadphonesConnected } from 'react-native-device-info';
import { createAudioOutput } from './audioOutput';
import { createHeadphoneMonitor } from './headphoneMonitor';
import { createMediaSession } from './mediaSession';
import { createOfflineStretcher } from './offlineStretcher';

export function createNativeAudioServices() {
  return {
    audioOutput: createAudioOutput(
      { AudioContext, AudioManager },
      Platform.select({
        android: (onDisconnect: () => void) =>
          createHeadphoneMonitor(isHeadphonesConnected, onDisconnect),
      }),
    ),
    mediaSession: createMediaSession(PlaybackNotificationManager),
    offlineStretcher: createOfflineStretcher(OfflineAudioContext),
  };
}
