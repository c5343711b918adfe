import type { MediaType } from '../../domain/project';
import type { FileSystem } from '../../services/fileSystem';
import { openBinaryFile, type BinaryFile } from './binaryFile';
import { detectContainer, type Container } from './container';
import { readMp4Tracks } from './mp4Header';
import {
  isVorbisHeader,
  parseStreamFormat,
  readVorbisFrameCount,
  type StreamFormat,
} from './streamHeader';
import {
  UnreadableFileError,
  type UnreadableCause,
} from './unreadableFileError';

/** FairPlay, Common Encryption and Audible. */
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const DECODABLE_CODECS = ['mp4a', 'alac', 'fLaC', '.mp3'];
/** An M4A stores its chapter artwork as a video track of still images. */
const ARTWORK_CODECS = ['jpeg', 'png '];

export interface MediaInfo extends StreamFormat {
  container: Container;
  mediaType: MediaType;
  sizeBytes: number;
  /** Set for Vorbis, whose length the phone's decoder cannot report. Otherwise 0. */
  headerDurationMs: number;
  /** What to tell the user if the decoder rejects the file. */
  decodeFailureCause: UnreadableCause;
}

/** Reads a file's headers. Throws UnreadableFileError for a file that must not reach the decoder. */
export async function probeMedia(
  fileSystem: FileSystem,
  path: string,
): Promise<MediaInfo> {
  const file = await openBinaryFile(fileSystem, path);
  const { container, header } = await detectContainer(file);
  const format = parseStreamFormat(container, header);
  const headerDurationMs = isVorbisHeader(header)
    ? ((await readVorbisFrameCount(file)) * 1000) / format.sampleRate
    : 0;

  return {
    ...format,
    container,
    mediaType: 'audio',
    sizeBytes: file.sizeBytes,
    headerDurationMs,
    // The phone's FFmpeg build may lack the demuxer for raw AAC.
    decodeFailureCause: container === 'aac' ? 'unsupported' : 'damaged',
    ...(container === 'mp4' ? await probeMp4(file) : {}),
  };
}

async function probeMp4(
  file: BinaryFile,
): Promise<Pick<MediaInfo, 'mediaType' | 'decodeFailureCause'>> {
  const tracks = await readMp4Tracks(file);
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
  return {
    mediaType: hasVideo ? 'video' : 'audio',
    decodeFailureCause: DECODABLE_CODECS.includes(audioTrack.codec)
      ? 'damaged'
      : 'unsupportedCodec',
  };
}
