/* eslint-disable no-bitwise -- FLAC packs its header fields into bits. */
import type { BinaryFile, ByteRange } from './binaryFile';
import { UnreadableFileError } from './unreadableFileError';

const VORBIS_HEADER_TAG = '\x01vorbis';
const OGG_PAGE_TAG = 'OggS\x00';
const OGG_PAGE_HEADER_SIZE = 27;
const MAX_OGG_PAGE_SIZE = 65307;
const FLOAT80_EXPONENT_BIAS = 16383;
/** PCM, ADPCM, float, A-law, µ-law, IMA ADPCM and extensible. */
const DECODABLE_WAV_FORMAT_TAGS = [1, 2, 3, 6, 7, 0x11, 0xfffe];

export interface StreamFormat {
  sampleRate: number;
  channelCount: number;
}

/** Assumed for codecs that rarely exceed it, and for a header that cannot be found. */
const DEFAULT_STREAM_FORMAT: StreamFormat = {
  sampleRate: 48000,
  channelCount: 2,
};

interface HeaderLayout {
  tag: string;
  /** `view` starts at `tag`. */
  parseFormat(view: DataView): StreamFormat;
}

const MAX_FIELD_OFFSET = 24;

const HEADER_LAYOUTS: Partial<Record<string, HeaderLayout>> = {
  wav: {
    tag: 'fmt ',
    parseFormat(view) {
      if (!DECODABLE_WAV_FORMAT_TAGS.includes(view.getUint16(8, true))) {
        throw new UnreadableFileError('unsupportedCodec');
      }
      return {
        channelCount: view.getUint16(10, true),
        sampleRate: view.getUint32(12, true),
      };
    },
  },
  aiff: {
    tag: 'COMM',
    parseFormat: view => ({
      channelCount: view.getUint16(8),
      sampleRate:
        view.getUint32(18) *
        2 ** (view.getUint16(16) - FLOAT80_EXPONENT_BIAS - 31),
    }),
  },
  flac: {
    tag: 'fLaC',
    parseFormat: view => ({
      channelCount: ((view.getUint32(18) >>> 9) & 0b111) + 1,
      sampleRate: view.getUint32(18) >>> 12,
    }),
  },
  ogg: {
    tag: VORBIS_HEADER_TAG,
    parseFormat: view => ({
      channelCount: view.getUint8(11),
      sampleRate: view.getUint32(12, true),
    }),
  },
};

/** Reads what determines the decoded size, which the decoder reports only after decoding. */
export function parseStreamFormat(
  container: string,
  { bytes, text }: ByteRange,
): StreamFormat {
  const layout = HEADER_LAYOUTS[container];
  const offset = layout ? text.indexOf(layout.tag) : -1;
  return layout && offset >= 0 && offset + MAX_FIELD_OFFSET <= bytes.length
    ? layout.parseFormat(new DataView(bytes.buffer, bytes.byteOffset + offset))
    : DEFAULT_STREAM_FORMAT;
}

export function isVorbisHeader({ text }: ByteRange): boolean {
  return text.startsWith(OGG_PAGE_TAG) && text.includes(VORBIS_HEADER_TAG);
}

/** Returns the granule position of the last Ogg page, or 0 if it has none. */
export async function readVorbisFrameCount(file: BinaryFile): Promise<number> {
  const { view, text } = await file.readRange(
    Math.max(file.sizeBytes - MAX_OGG_PAGE_SIZE, 0),
    MAX_OGG_PAGE_SIZE,
  );
  const offset = text.lastIndexOf(
    OGG_PAGE_TAG,
    text.length - OGG_PAGE_HEADER_SIZE,
  );
  if (offset < 0) {
    return 0;
  }
  const granulePosition =
    view.getInt32(offset + 10, true) * 2 ** 32 +
    view.getUint32(offset + 6, true);
  return Math.max(granulePosition, 0);
}
