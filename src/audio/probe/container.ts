import { filetypeinfo, register } from 'magic-bytes.js';
import type { BinaryFile } from './binaryFile';
import type { Container } from './mediaInfo';
import { UnreadableFileError } from './unreadableFileError';

const SIGNATURE_RANGE_SIZE = 4096;
/** Also the size of the footer. */
const ID3_HEADER_SIZE = 10;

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
registerSignature('aiff', 'FORM????AIFC');
registerSignature('wav', 'RF64');

/** Tag editors put ID3 tags before any format, and sometimes more than one. */
export async function skipId3Tags(file: BinaryFile): Promise<BinaryFile> {
  const { text } = await file.readHeader(0, ID3_HEADER_SIZE);
  if (!text.startsWith('ID3')) {
    return file;
  }
  // The header ends with the body's size, in four bytes of seven bits each.
  const bodySize = Array.from(text.slice(6)).reduce(
    (size, character) => size * 128 + character.charCodeAt(0),
    0,
  );
  const rest = file.skipBytes(ID3_HEADER_SIZE + bodySize);
  const hasFooter = (await rest.readHeader(0, 3)).text === '3DI';
  return skipId3Tags(hasFooter ? rest.skipBytes(ID3_HEADER_SIZE) : rest);
}

/**
 * Identifies a file by its signature, never by its name. Returns null if it has none, and
 * throws UnreadableFileError for the signature of an unsupported format.
 */
export async function detectContainer(
  file: BinaryFile,
): Promise<Container | null> {
  const fileTypes = filetypeinfo(await file.readBytes(0, SIGNATURE_RANGE_SIZE));
  const container = fileTypes
    .map(({ typename }) => CONTAINERS_BY_TYPE_NAME[typename])
    .find(Boolean);
  // Zero padding matches signatures too, but none that has a MIME type.
  if (container === undefined && fileTypes.some(({ mime }) => mime)) {
    throw new UnreadableFileError('unsupported');
  }
  return container ?? null;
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
