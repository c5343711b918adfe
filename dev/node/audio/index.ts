import { setImmediate } from 'node:timers/promises';
import { createOfflineStretcher } from '../../common/offlineStretcher';
import { createNodeAudioOutput } from './audioOutput';
import { createNodeMediaSession } from './mediaSession';

export function createNodeAudioServices() {
  return {
    audioOutput: createNodeAudioOutput(),
    mediaSession: createNodeMediaSession(),
    offlineStretcher: createOfflineStretcher(setImmediate),
  };
}
