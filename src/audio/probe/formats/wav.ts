import { encodeAscii } from '../../wav';
import type { BinaryFile } from '../binaryFile';
import type { HeaderPatch, ProbeResult } from '../mediaInfo';
import { UnreadableFileError } from '../unreadableFileError';
import { CHUNK_HEADER_SIZE, findChunk, type Chunk } from './chunks';
import { probeMp3 } from './mp3';

/** PCM, ADPCM, float, A-law, µ-law, IMA ADPCM and extensible. */
const DECODABLE_FORMAT_TAGS = [1, 2, 3, 6, 7, 0x11, 0xfffe];
const MP3_FORMAT_TAG = 0x55;
const FORMAT_SIZE = 16;
const RF64_DATA_SIZE_OFFSET = 28;

export async function probeWav(stream: BinaryFile): Promise<ProbeResult> {
  const format = await findChunk(stream, 'fmt ', 'littleEndian');
  const { view } = await stream.readHeader(format.bodyPosition, FORMAT_SIZE);
  const formatTag = view.getUint16(0, true);
  const sampleRate = view.getUint32(4, true);
  // One frame of PCM, or several frames of ADPCM.
  const blockSize = view.getUint16(12, true);
  const data = await findChunk(stream, 'data', 'littleEndian');
  if (formatTag === MP3_FORMAT_TAG) {
    return probeMp3(stream.skipBytes(data.bodyPosition));
  }
  if (!DECODABLE_FORMAT_TAGS.includes(formatTag)) {
    throw new UnreadableFileError('unsupportedCodec');
  }

  const availableSize = stream.sizeBytes - data.bodyPosition;
  if (availableSize === 0 || blockSize === 0) {
    throw new UnreadableFileError('damaged');
  }
  // A program that writes to a pipe, or is killed, leaves a placeholder as the size.
  const statedSize = await readStatedDataSize(stream, data);
  const isSizeValid = statedSize > 0 && statedSize <= availableSize;
  const dataSize = isSizeValid ? statedSize : availableSize;

  return {
    container: 'wav',
    stream,
    channelCount: view.getUint16(2, true),
    sampleRate,
    headerDurationMs: (dataSize / blockSize / sampleRate) * 1000,
    headerPatches: isSizeValid
      ? []
      : [
          { position: 0, bytes: encodeAscii('RIFF') },
          createSizePatch(CHUNK_HEADER_SIZE, stream),
          createSizePatch(data.bodyPosition, stream),
        ],
  };
}

async function readStatedDataSize(
  stream: BinaryFile,
  data: Chunk,
): Promise<number> {
  const { text, view } = await stream.readHeader(0, RF64_DATA_SIZE_OFFSET + 8);
  return text.startsWith('RF64')
    ? Number(view.getBigUint64(RF64_DATA_SIZE_OFFSET, true))
    : data.statedSize;
}

/** Extends the chunk whose body starts at `bodyPosition` to the end of the file. */
function createSizePatch(bodyPosition: number, file: BinaryFile): HeaderPatch {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, file.sizeBytes - bodyPosition, true);
  return { position: bodyPosition - bytes.length, bytes };
}
