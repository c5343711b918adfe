import type { FileSystem } from '../../services/fileSystem';
import { openBinaryFile, type BinaryFile } from './binaryFile';
import { detectContainer, skipId3Tags } from './container';
import { probeAac } from './formats/aac';
import { probeAiff } from './formats/aiff';
import { probeFlac } from './formats/flac';
import { probeMp3 } from './formats/mp3';
import { probeMp4 } from './formats/mp4';
import { probeOgg } from './formats/ogg';
import { probeWav } from './formats/wav';
import type { Container, MediaInfo, ProbeResult } from './mediaInfo';
import { UnreadableFileError } from './unreadableFileError';

const MIN_SAMPLE_RATE = 1000;
/** The limits of the phone's decoder. */
const MAX_SAMPLE_RATE = 384000;
const MAX_CHANNEL_COUNT = 32;

const PROBES: Record<Container, (stream: BinaryFile) => Promise<ProbeResult>> =
  {
    aac: probeAac,
    aiff: probeAiff,
    flac: probeFlac,
    mp3: probeMp3,
    mp4: probeMp4,
    ogg: probeOgg,
    wav: probeWav,
  };

/**
 * Reads a file's headers. Throws UnreadableFileError for a file that the phone's decoder
 * could not open, because that failure can abort the process.
 */
export async function probeMedia(
  fileSystem: FileSystem,
  path: string,
): Promise<MediaInfo> {
  const stream = await skipId3Tags(await openBinaryFile(fileSystem, path));
  const container = await detectContainer(stream);
  const hasId3Tag = stream.startPosition > 0;
  // An MP3 has no signature if it starts with padding or in the middle of a frame.
  const result = await (container === null
    ? probeMp3(stream, hasId3Tag ? 'damaged' : 'unsupported')
    : PROBES[container](stream));

  const { sampleRate, channelCount } = result;
  const isValidFormat =
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    channelCount >= 1 &&
    channelCount <= MAX_CHANNEL_COUNT;
  if (!isValidFormat) {
    throw new UnreadableFileError('unsupportedCodec');
  }
  return {
    headerPatches: [],
    headerDurationMs: 0,
    mediaType: 'audio',
    supportsThumbnail: false,
    decodeFailureCause: 'damaged',
    ...result,
  };
}
