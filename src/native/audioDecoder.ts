import { range } from 'es-toolkit';
import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import type { AudioDecoder } from '../services/audioDecoder';
import { convertPathToUrl } from './fileUrl';

/**
 * Passes URLs: the library percent-decodes its argument, and Android release builds
 * read a plain path as a resource name.
 */
export const audioDecoder: AudioDecoder = {
  async getDurationMs(path) {
    return Math.round((await getAudioDuration(convertPathToUrl(path))) * 1000);
  },

  async decodeFile(path, sampleRate) {
    const buffer = await decodeAudioData(convertPathToUrl(path), sampleRate);
    return {
      sampleRate: buffer.sampleRate,
      channels: range(buffer.numberOfChannels).map(channelIndex =>
        buffer.getChannelData(channelIndex),
      ),
    };
  },
};
