/* eslint-disable no-bitwise -- MPEG audio packs its header fields into bits. */
import type { BinaryFile } from '../binaryFile';
import type { ProbeResult, StreamFormat } from '../mediaInfo';
import {
  UnreadableFileError,
  type UnreadableCause,
} from '../unreadableFileError';

const SEARCH_RANGE_SIZE = 1_000_000;
const SYNC_BYTE = 0xff;
const FRAME_HEADER_SIZE = 4;
/** The phone's decoder opens a stream only where this many frames follow the first. */
const FOLLOWING_FRAME_COUNT = 10;

/** Values of the header's version and layer fields. */
const MPEG_1 = 3;
const LAYER_2 = 2;
const LAYER_3 = 1;

/** By version field: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const SAMPLE_RATES = [
  [11025, 12000, 8000],
  [],
  [22050, 24000, 16000],
  [44100, 48000, 32000],
];

/** In kbit/s, from bit-rate index 1. */
const MPEG_1_LAYER_2_BIT_RATES = [
  32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384,
];
const MPEG_1_LAYER_3_BIT_RATES = [
  32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG_2_BIT_RATES = [
  8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];

interface FrameHeader extends StreamFormat {
  frameSize: number;
}

/** Finds the first run of frames. Throws UnreadableFileError with `failureCause` if there is none. */
export async function probeMp3(
  file: BinaryFile,
  failureCause: UnreadableCause = 'damaged',
): Promise<ProbeResult> {
  const bytes = await file.readBytes(0, SEARCH_RANGE_SIZE);
  let position = bytes.indexOf(SYNC_BYTE);
  for (; position >= 0; position = bytes.indexOf(SYNC_BYTE, position + 1)) {
    const header = parseFrameHeader(bytes, position);
    if (header !== null && isFollowedByFrames(bytes, position, header)) {
      return {
        container: 'mp3',
        stream: file.skipBytes(position),
        sampleRate: header.sampleRate,
        channelCount: header.channelCount,
      };
    }
  }
  throw new UnreadableFileError(failureCause);
}

/** A short file needs only one frame after the first. */
function isFollowedByFrames(
  bytes: Uint8Array,
  firstPosition: number,
  firstHeader: FrameHeader,
): boolean {
  let position = firstPosition + firstHeader.frameSize;
  for (let count = 0; count < FOLLOWING_FRAME_COUNT; count++) {
    if (position + FRAME_HEADER_SIZE > bytes.length) {
      return count > 0;
    }
    const header = parseFrameHeader(bytes, position);
    if (header?.sampleRate !== firstHeader.sampleRate) {
      return false;
    }
    position += header.frameSize;
  }
  return true;
}

/** Returns null unless a layer 2 or layer 3 frame starts at `position`. */
function parseFrameHeader(
  bytes: Uint8Array,
  position: number,
): FrameHeader | null {
  const version = (bytes[position + 1] >> 3) & 0b11;
  const layer = (bytes[position + 1] >> 1) & 0b11;
  const bitRate = getBitRates(version, layer)[(bytes[position + 2] >> 4) - 1];
  const sampleRate = SAMPLE_RATES[version][(bytes[position + 2] >> 2) & 0b11];
  const paddingSize = (bytes[position + 2] >> 1) & 1;
  const isMono = bytes[position + 3] >> 6 === 0b11;

  const hasSyncWord =
    bytes[position] === SYNC_BYTE && bytes[position + 1] >= 0xe0;
  if (!hasSyncWord || bitRate === undefined || sampleRate === undefined) {
    return null;
  }
  const sampleCount = layer === LAYER_3 && version !== MPEG_1 ? 576 : 1152;
  const bitCount = (bitRate * 1000 * sampleCount) / sampleRate;
  return {
    sampleRate,
    channelCount: isMono ? 1 : 2,
    frameSize: Math.floor(bitCount / 8) + paddingSize,
  };
}

function getBitRates(version: number, layer: number): number[] {
  if (layer !== LAYER_2 && layer !== LAYER_3) {
    return [];
  }
  if (version !== MPEG_1) {
    return MPEG_2_BIT_RATES;
  }
  return layer === LAYER_2
    ? MPEG_1_LAYER_2_BIT_RATES
    : MPEG_1_LAYER_3_BIT_RATES;
}
