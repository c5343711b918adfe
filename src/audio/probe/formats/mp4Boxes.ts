import type { BinaryFile } from '../binaryFile';
import { UnreadableFileError } from '../unreadableFileError';

const BOX_HEADER_SIZE = 8;
const LARGE_BOX_HEADER_SIZE = 16;
/** Values of a box's 32-bit size field with a special meaning. */
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;
/** Offsets in the bodies of `hdlr` and `stsd`. */
const HANDLER_OFFSET = 8;
const SAMPLE_ENTRY_OFFSET = 8;

/** `start` and `end` delimit the box's body. */
interface Box {
  type: string;
  start: number;
  end: number;
}

export interface Mp4Track {
  /** "soun" for audio and "vide" for video. */
  handler: string;
  /** The type of the first sample entry, such as "mp4a". */
  codec: string;
  sampleEntryPosition: number;
}

/** Lists the tracks of an ISO base media or QuickTime file, reading only box headers. */
export async function readMp4Tracks(file: BinaryFile): Promise<Mp4Track[]> {
  const root = { type: '', start: 0, end: file.sizeBytes };
  const movie = await findBox(file, root, ['moov']);
  if (movie === null) {
    throw new UnreadableFileError('damaged');
  }

  const readCode = async (position: number) =>
    (await file.readHeader(position, 4)).text;

  const tracks: Mp4Track[] = [];
  let track = await findBox(file, movie, ['trak']);
  while (track !== null) {
    const handlerBox = await findBox(file, track, ['mdia', 'hdlr']);
    const descriptionBox = await findBox(file, track, [
      'mdia',
      'minf',
      'stbl',
      'stsd',
    ]);
    if (handlerBox !== null && descriptionBox !== null) {
      const sampleEntryPosition = descriptionBox.start + SAMPLE_ENTRY_OFFSET;
      tracks.push({
        handler: await readCode(handlerBox.start + HANDLER_OFFSET),
        codec: await readCode(sampleEntryPosition + 4),
        sampleEntryPosition,
      });
    }
    track = await findBox(file, { ...movie, start: track.end }, ['trak']);
  }
  return tracks;
}

/** Returns the first descendant of `parent` whose nested types are `boxPath`. */
async function findBox(
  file: BinaryFile,
  parent: Box,
  boxPath: readonly string[],
): Promise<Box | null> {
  if (boxPath.length === 0) {
    return parent;
  }
  let position = parent.start;
  while (position + LARGE_BOX_HEADER_SIZE <= parent.end) {
    const box = await readBox(file, position, parent.end);
    if (box.type === boxPath[0]) {
      return findBox(file, box, boxPath.slice(1));
    }
    position = box.end;
  }
  return null;
}

async function readBox(
  file: BinaryFile,
  position: number,
  parentEnd: number,
): Promise<Box> {
  const { view, text } = await file.readHeader(position, LARGE_BOX_HEADER_SIZE);
  const size = view.getUint32(0);
  let start = position + BOX_HEADER_SIZE;
  let end = size === SIZE_TO_END ? parentEnd : position + size;
  if (size === SIZE_IN_64_BITS) {
    start = position + LARGE_BOX_HEADER_SIZE;
    end = position + view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  }
  if (end < start || end > parentEnd) {
    throw new UnreadableFileError('damaged');
  }
  return { type: text.slice(4, 8), start, end };
}
