import { delay } from 'es-toolkit';
import { createOfflineStretcher } from '../../common/offlineStretcher';
import { createBrowserAudioOutput } from './audioOutput';
import { createBrowserMediaSession } from './mediaSession';

export function createBrowserAudioServices() {
  return {
    audioOutput: createBrowserAudioOutput(),
    mediaSession: createBrowserMediaSession(),
    offlineStretcher: createOfflineStretcher(() => delay(0)),
  };
}
