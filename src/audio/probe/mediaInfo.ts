import type { MediaType } from '../../domain/project';
import type { BinaryFile } from './binaryFile';
import type { UnreadableCause } from './unreadableFileError';

/** Also the file extension under which the phone's decoder reads that container. */
export type Container = 'mp4' | 'aac' | 'mp3' | 'wav' | 'aiff' | 'flac' | 'ogg';

export interface StreamFormat {
  sampleRate: number;
  channelCount: number;
}

/** Replaces a header field that the phone's decoder would reject or misread. */
export interface HeaderPatch {
  position: number;
  bytes: Uint8Array;
}

/** `sampleRate` and `channelCount` describe the decoder's output. */
export interface MediaInfo extends StreamFormat {
  container: Container;
  /** What the decoder must receive: the file without the tags or padding that precede its stream. */
  stream: BinaryFile;
  /** Their positions are relative to `stream`. */
  headerPatches: HeaderPatch[];
  /** A lower bound. It is 0 where only the decoder can tell. */
  headerDurationMs: number;
  mediaType: MediaType;
  supportsThumbnail: boolean;
  /** What to tell the user if the decoder rejects the file. */
  decodeFailureCause: UnreadableCause;
}

/** The omitted fields are those of an intact audio file. */
export type ProbeResult = StreamFormat &
  Pick<MediaInfo, 'container' | 'stream'> &
  Partial<MediaInfo>;
