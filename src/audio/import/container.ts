import { filetypename, register } from 'magic-bytes.js';
import type { BinaryFile, ByteRange } from './binaryFile';
import { UnreadableFileError } from './unreadableFileError';

const HEADER_SIZE = 4096;
const ID3_HEADER_SIZE = 10;

/** Also the file extension under which the phone's decoder reads that container. */
export type Container = 'mp4' | 'aac' | 'mp3' | 'wav' | 'aiff' | 'flac' | 'ogg';

const CONTAINERS_BY_TYPE_NAME: Partial<Record<string, Container>> = {
  mp4: 'mp4',
  mov: 'mp4',
  '3gp': 'mp4',
  '3g2': 'mp4',
  aac: 'aac',
  mp3: 'mp3',
  wav: 'wav',
  aiff: 'aiff',
  flac: 'flac',
  ogg: 'ogg',
  oga: 'ogg',
  ogx: 'ogg',
};

// Variants that the decoder reads and magic-bytes.js does not list.
registerSignature('mp3', '\xff\xfa'); // MPEG-1 with a checksum
registerSignature('mp3', '\xff\xe2'); // MPEG-2.5 with a checksum
registerSignature('mp3', '\xff\xe3'); // MPEG-2.5
registerSignature('aiff', 'FORM????AIFC');
registerSignature('wav', 'RF64');

/**
 * Identifies a file by its signature, never by its name. `header` is the start of
 * the audio stream, after any ID3 tag.
 */
export async function detectContainer(
  file: BinaryFile,
): Promise<{ container: Container; header: ByteRange }> {
  const tagSize = getId3TagSize(await file.readRange(0, ID3_HEADER_SIZE));
  if (tagSize >= file.sizeBytes) {
    throw new UnreadableFileError('damaged');
  }

  const header = await file.readRange(tagSize, HEADER_SIZE);
  const container = filetypename(header.bytes)
    .map(typeName => CONTAINERS_BY_TYPE_NAME[typeName])
    .find(Boolean);
  if (container === undefined && tagSize === 0) {
    throw new UnreadableFileError('unsupported');
  }
  // Tag editors leave padding or a second tag before an MP3's first frame.
  return { container: container ?? 'mp3', header };
}

function getId3TagSize({ bytes, text }: ByteRange): number {
  if (!text.startsWith('ID3')) {
    return 0;
  }
  // The header ends with the body's size, in four bytes of seven bits each.
  const bodySize = bytes
    .subarray(6)
    .reduce((size, byte) => size * 128 + byte, 0);
  return ID3_HEADER_SIZE + bodySize;
}

/** In `signature`, "?" matches any byte. */
function registerSignature(container: Container, signature: string): void {
  register(
    container,
    Array.from(signature, character =>
      character === '?' ? '?' : `0x${character.charCodeAt(0).toString(16)}`,
    ),
  );
}
