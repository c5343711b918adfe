import { encodeAscii } from '../../wav';
import type { BinaryFile } from '../binaryFile';
import type { HeaderPatch, ProbeResult } from '../mediaInfo';
import { UnreadableFileError } from '../unreadableFileError';
import { findChunk } from './chunks';

/** In AIFF-C, the compression type follows these fields. */
const COMMON_FIELDS_SIZE = 18;
/** The fields of the sound chunk that precede its samples. */
const SOUND_FIELDS_SIZE = 8;
const FLOAT80_EXPONENT_BIAS = 16383;
const DECODABLE_COMPRESSION_TYPES = /^(NONE|raw |sowt|fl32|fl64|alaw|ulaw)$/i;
/** Apple's names for what the decoder knows only as "NONE". */
const BIG_ENDIAN_PCM_TYPES = /^(twos|in24|in32)$/;

export async function probeAiff(stream: BinaryFile): Promise<ProbeResult> {
  const common = await findChunk(stream, 'COMM', 'bigEndian');
  const sound = await findChunk(stream, 'SSND', 'bigEndian');
  const availableSize = stream.sizeBytes - sound.bodyPosition;
  if (Math.min(sound.statedSize, availableSize) <= SOUND_FIELDS_SIZE) {
    throw new UnreadableFileError('damaged');
  }

  const { view } = await stream.readHeader(
    common.bodyPosition,
    COMMON_FIELDS_SIZE,
  );
  const { text: formType } = await stream.readHeader(8, 4);
  return {
    container: 'aiff',
    stream,
    channelCount: view.getUint16(0),
    sampleRate:
      view.getUint32(10) *
      2 ** (view.getUint16(8) - FLOAT80_EXPONENT_BIAS - 31),
    headerPatches:
      formType === 'AIFC'
        ? await checkCompressionType(
            stream,
            common.bodyPosition + COMMON_FIELDS_SIZE,
          )
        : [],
  };
}

/** Returns the patches that make the type at `position` decodable, or throws UnreadableFileError. */
async function checkCompressionType(
  stream: BinaryFile,
  position: number,
): Promise<HeaderPatch[]> {
  const { text: compressionType } = await stream.readHeader(position, 4);
  if (BIG_ENDIAN_PCM_TYPES.test(compressionType)) {
    return [{ position, bytes: encodeAscii('NONE') }];
  }
  if (!DECODABLE_COMPRESSION_TYPES.test(compressionType)) {
    throw new UnreadableFileError('unsupportedCodec');
  }
  return [];
}
