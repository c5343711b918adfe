import { clamp } from 'es-toolkit';
import {
  BYTES_PER_FRAME,
  INT16_FULL_SCALE,
  SAMPLE_RATE,
} from '../../src/audio/pcm';
import { createWavHeader } from '../../src/audio/wav';

/** Returns a 16-bit PCM WAV file with any number of equally long channels. */
export function encodeWav(
  channels: readonly Float32Array[],
  sampleRate = SAMPLE_RATE,
): Uint8Array<ArrayBuffer> {
  const frameSize = channels.length * Int16Array.BYTES_PER_ELEMENT;
  const dataSize = channels[0].length * frameSize;
  const header = createWavHeader(dataSize / BYTES_PER_FRAME);
  const bytes = new Uint8Array(header.length + dataSize);
  bytes.set(header);

  // The app's header states 44.1 kHz stereo.
  const view = new DataView(bytes.buffer);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameSize, true);
  view.setUint16(32, frameSize, true);

  const samples = new Int16Array(bytes.buffer, header.length);
  channels.forEach((channel, channelIndex) => {
    for (let frameIndex = 0; frameIndex < channel.length; frameIndex++) {
      samples[frameIndex * channels.length + channelIndex] = clamp(
        Math.round(channel[frameIndex] * INT16_FULL_SCALE),
        -INT16_FULL_SCALE,
        INT16_FULL_SCALE - 1,
      );
    }
  });
  return bytes;
}
