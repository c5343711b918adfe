import { CHANNEL_COUNT, SAMPLE_RATE } from '../../pcm';
import type { BinaryFile, Header } from '../binaryFile';
import type { ProbeResult } from '../mediaInfo';
import { UnreadableFileError } from '../unreadableFileError';
import { AAC_CHANNEL_COUNTS } from './aac';
import { readMp4Tracks } from './mp4Boxes';

/** FairPlay, Common Encryption and Audible. */
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const DECODABLE_CODECS = ['mp4a', 'alac', 'fLaC', '.mp3'];
/** An M4A stores its chapter artwork as a video track of still images. */
const ARTWORK_CODECS = ['jpeg', 'png '];

const MIN_SAMPLE_ENTRY_SIZE = 52;
const MAX_SAMPLE_ENTRY_SIZE = 256;
/** Offsets in an audio sample entry. */
const VERSION_OFFSET = 16;
const CHANNEL_COUNT_OFFSET = 24;
const VERSION_2_CHANNEL_COUNT_OFFSET = 48;

/**
 * Matches an `esds` box up to its AudioSpecificConfig: the descriptors with tags 3, 4
 * and 5, each with a variable-length size and its fixed fields.
 */
const AAC_DESCRIPTOR_PATTERN =
  // eslint-disable-next-line no-control-regex
  /esds.{4}\x03[\x80-\xff]*.{4}\x04[\x80-\xff]*.{14}\x05[\x80-\xff]*.(?=..)/s;

export async function probeMp4(stream: BinaryFile): Promise<ProbeResult> {
  const tracks = await readMp4Tracks(stream);
  // The decoder reads only the first audio track.
  const audioTrack = tracks.find(({ handler }) => handler === 'soun');
  if (audioTrack === undefined) {
    throw new UnreadableFileError('noAudio');
  }
  if (PROTECTED_CODECS.includes(audioTrack.codec)) {
    throw new UnreadableFileError('protected');
  }

  const hasVideo = tracks.some(
    ({ handler, codec }) =>
      handler === 'vide' && !ARTWORK_CODECS.includes(codec),
  );
  const { text: firstBoxType } = await stream.readHeader(4, 4);
  const sampleEntry = await stream.readHeader(
    audioTrack.sampleEntryPosition,
    MIN_SAMPLE_ENTRY_SIZE,
    MAX_SAMPLE_ENTRY_SIZE,
  );
  return {
    container: 'mp4',
    stream,
    sampleRate: SAMPLE_RATE,
    // Many muxers write 2 in the sample entry whatever the stream holds.
    channelCount:
      parseAacChannelCount(sampleEntry) ||
      parseEntryChannelCount(sampleEntry) ||
      CHANNEL_COUNT,
    mediaType: hasVideo ? 'video' : 'audio',
    // An old QuickTime file without `ftyp` crashes the thumbnail library on Android.
    supportsThumbnail: hasVideo && firstBoxType === 'ftyp',
    decodeFailureCause: DECODABLE_CODECS.includes(audioTrack.codec)
      ? 'damaged'
      : 'unsupportedCodec',
  };
}

/** Returns 0 for another codec or a custom layout. */
function parseAacChannelCount({ text, view }: Header): number {
  const match = AAC_DESCRIPTOR_PATTERN.exec(text);
  if (match === null) {
    return 0;
  }
  const audioConfig = view.getUint16(match.index + match[0].length);
  // eslint-disable-next-line no-bitwise
  return AAC_CHANNEL_COUNTS[(audioConfig >> 3) & 0b1111] ?? 0;
}

function parseEntryChannelCount({ view }: Header): number {
  return view.getUint16(VERSION_OFFSET) === 2
    ? view.getUint32(VERSION_2_CHANNEL_COUNT_OFFSET)
    : view.getUint16(CHANNEL_COUNT_OFFSET);
}
