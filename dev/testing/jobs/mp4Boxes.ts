import type { Mp4Track } from '../../../src/audio/probe/formats/mp4Boxes';

type TrackCodes = Pick<Mp4Track, 'handler' | 'codec'>;

function createBox(
  type: string,
  ...bodyParts: (Uint8Array | string)[]
): Buffer {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...bodyParts].map(part => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Returns the box structure of an MP4 or MOV file that has no decodable samples. */
export function createMp4File(
  tracks: readonly TrackCodes[],
  { brand = 'isom', mediaBox = createBox('mdat', Buffer.alloc(100)) } = {},
): Buffer {
  return Buffer.concat([
    createBox('ftyp', brand, Buffer.alloc(4)),
    mediaBox,
    createBox('moov', ...tracks.map(createTrackBox)),
  ]);
}

function createTrackBox({ handler, codec }: TrackCodes): Buffer {
  const sampleDescription = createBox(
    'stsd',
    Buffer.alloc(8),
    createBox(codec, Buffer.alloc(64)),
  );
  return createBox(
    'trak',
    createBox(
      'mdia',
      createBox('hdlr', Buffer.alloc(8), handler),
      createBox('minf', createBox('stbl', sampleDescription)),
    ),
  );
}
