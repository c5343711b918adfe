import { getTranscoder } from '../../node/mediaServices';
import { createSineWav } from '../signals';

/** Returns one second of a 440 Hz sine, encoded with FFmpeg's `outputOptions`. */
export async function encodeSine(outputOptions: string): Promise<Buffer> {
  return Buffer.from(
    await getTranscoder().convertFile(createSineWav(), outputOptions),
  );
}

export function createId3Tag(bodySize: number, { hasFooter = false } = {}) {
  const fields = Buffer.from([
    4,
    0,
    hasFooter ? 0x10 : 0,
    ...[3, 2, 1, 0].map(index => Math.floor(bodySize / 128 ** index) % 128),
  ]);
  return Buffer.concat([
    Buffer.from('ID3'),
    fields,
    Buffer.alloc(bodySize, 0xff),
    ...(hasFooter ? [Buffer.from('3DI'), fields] : []),
  ]);
}

/** Returns a WAV file of a sine whose header states `dataSize` instead of the real size. */
export function createStreamedWav(dataSize: number): Buffer {
  const bytes = Buffer.from(createSineWav());
  bytes.writeUInt32LE(dataSize, 4);
  bytes.writeUInt32LE(dataSize, 40);
  return bytes;
}
