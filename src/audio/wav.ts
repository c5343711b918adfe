import type { FileSystem } from '../services/fileSystem';
import { BYTES_PER_FRAME, CHANNEL_COUNT, SAMPLE_RATE } from './pcm';

const HEADER_SIZE = 44;
const DATA_SIZE_OFFSET = 40;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT_TAG = 1;
const BITS_PER_SAMPLE = 16;

/** A WAV file is missing, truncated, or not in the format that the app writes. */
export class WavFileError extends Error {
  name = 'WavFileError';
}

export interface FrameReader {
  /** Returns interleaved samples. Frames outside the file are silence. */
  readFrames(startFrame: number, frameCount: number): Promise<Int16Array>;
}

export interface WavReader extends FrameReader {
  frameCount: number;
}

export interface WavWriter {
  /** Calls must not overlap, and `samples` must not change until the call resolves. */
  appendFrames(samples: Int16Array): Promise<void>;
  /** Writes the final length into the header. */
  finalizeFile(): Promise<void>;
}

export function getWavFileSize(frameCount: number): number {
  return HEADER_SIZE + frameCount * BYTES_PER_FRAME;
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

export function createWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE);
  const view = new DataView(header.buffer);

  header.set(encodeAscii('RIFF'), 0);
  view.setUint32(4, getWavFileSize(frameCount) - 8, true);
  header.set(encodeAscii('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_SIZE, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  header.set(encodeAscii('data'), 36);
  view.setUint32(DATA_SIZE_OFFSET, frameCount * BYTES_PER_FRAME, true);
  return header;
}

export async function createWavWriter(
  fileSystem: FileSystem,
  path: string,
): Promise<WavWriter> {
  let frameCount = 0;
  await fileSystem.writeFile(path, createWavHeader(frameCount));

  return {
    async appendFrames({ buffer, byteOffset, byteLength }) {
      await fileSystem.appendBytes(
        path,
        new Uint8Array(buffer, byteOffset, byteLength),
      );
      frameCount += byteLength / BYTES_PER_FRAME;
    },
    finalizeFile: () =>
      fileSystem.writeBytes(path, 0, createWavHeader(frameCount)),
  };
}

/** Opens a file that `createWavWriter` wrote. Throws WavFileError for any other. */
export async function openWavReader(
  fileSystem: FileSystem,
  path: string,
): Promise<WavReader> {
  const fileFrameCount = await readFrameCount(fileSystem, path);

  return {
    frameCount: fileFrameCount,
    async readFrames(startFrame, frameCount) {
      const samples = new Int16Array(frameCount * CHANNEL_COUNT);
      const firstFrame = Math.max(startFrame, 0);
      const endFrame = Math.min(startFrame + frameCount, fileFrameCount);
      if (firstFrame < endFrame) {
        const bytes = await fileSystem.readBytes(
          path,
          HEADER_SIZE + firstFrame * BYTES_PER_FRAME,
          (endFrame - firstFrame) * BYTES_PER_FRAME,
        );
        const byteOffset = (firstFrame - startFrame) * BYTES_PER_FRAME;
        new Uint8Array(samples.buffer).set(bytes, byteOffset);
      }
      return samples;
    },
  };
}

async function readFrameCount(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  if (!(await fileSystem.exists(path))) {
    throw new WavFileError(`path ${path} does not exist`);
  }
  const fileSize = await fileSystem.getFileSize(path);
  if (fileSize < HEADER_SIZE) {
    throw new WavFileError(
      `fileSize ${fileSize} of ${path} is less than the header size ${HEADER_SIZE}`,
    );
  }

  const frameCount = Math.floor((fileSize - HEADER_SIZE) / BYTES_PER_FRAME);
  const header = await fileSystem.readBytes(path, 0, HEADER_SIZE);
  const expectedHeader = createWavHeader(frameCount);
  if (expectedHeader.some((byte, index) => byte !== header[index])) {
    throw new WavFileError(
      `header of ${path} does not describe ${frameCount} frames of ${SAMPLE_RATE} Hz stereo 16-bit PCM`,
    );
  }
  return frameCount;
}
