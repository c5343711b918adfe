import { clamp } from 'es-toolkit';
import {
  BYTES_PER_FRAME,
  INT16_FULL_SCALE,
  SAMPLE_RATE,
} from '../../src/audio/pcm';
import { createWavHeader } from '../../src/audio/wav';

/** Returns the header of a 16-bit PCM WAV file. */
export function encodeWavHeader(
  frameCount: number,
  channelCount: number,
  sampleRate: number,
): Uint8Array {
  const frameSize = channelCount * Int16Array.BYTES_PER_ELEMENT;
  const header = createWavHeader((frameCount * frameSize) / BYTES_PER_FRAME);

  // The app's header states 44.1 kHz stereo.
  const view = new DataView(header.buffer);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameSize, true);
  view.setUint16(32, frameSize, true);
  return header;
}

/** Returns a 16-bit PCM WAV file with any number of equally long channels. */
export function encodeWav(
  channels: readonly Float32Array[],
  sampleRate = SAMPLE_RATE,
): Uint8Array<ArrayBuffer> {
  const frameCount = channels[0].length;
  const header = encodeWavHeader(frameCount, channels.length, sampleRate);
  const dataSize = frameCount * channels.length * Int16Array.BYTES_PER_ELEMENT;
  const bytes = new Uint8Array(header.length + dataSize);
  bytes.set(header);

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
