import { sum } from 'es-toolkit';
import type { BinaryFile } from '../binaryFile';
import type { ProbeResult, StreamFormat } from '../mediaInfo';
import { UnreadableFileError } from '../unreadableFileError';
import { FLAC_HEADER_SIZE, parseFlacFormat } from './flac';

const PAGE_SIGNATURE = 'OggS\x00';
const PAGE_HEADER_SIZE = 27;
const GRANULE_OFFSET = 6;
const MAX_PAGE_SIZE = 65307;
/** The first page has a one-byte segment table, and one packet that identifies the codec. */
const FIRST_PACKET_POSITION = PAGE_HEADER_SIZE + 1;
const IDENTIFICATION_SIZE = 16;
const FLAC_SIGNATURE_OFFSET = 9;
const OPUS_SAMPLE_RATE = 48000;

export async function probeOgg(stream: BinaryFile): Promise<ProbeResult> {
  // The positions of a recorded broadcast start above 0.
  const frameCount = Math.max(
    (await readLastGranulePosition(stream)) -
      (await readFirstGranulePosition(stream)),
    0,
  );
  return {
    container: 'ogg',
    stream,
    ...(await readFormat(stream.skipBytes(FIRST_PACKET_POSITION), frameCount)),
  };
}

async function readFormat(
  packet: BinaryFile,
  frameCount: number,
): Promise<StreamFormat & Pick<ProbeResult, 'headerDurationMs'>> {
  const { text, view } = await packet.readHeader(0, IDENTIFICATION_SIZE);
  if (text.startsWith('\x01vorbis')) {
    const sampleRate = view.getUint32(12, true);
    return {
      sampleRate,
      channelCount: view.getUint8(11),
      // The phone's decoder reports no length for Vorbis.
      headerDurationMs: (frameCount * 1000) / sampleRate,
    };
  }
  if (text.startsWith('OpusHead')) {
    return { sampleRate: OPUS_SAMPLE_RATE, channelCount: view.getUint8(9) };
  }
  if (text.startsWith('\x7fFLAC')) {
    const header = await packet.readHeader(
      FLAC_SIGNATURE_OFFSET,
      FLAC_HEADER_SIZE,
    );
    return parseFlacFormat(header.view);
  }
  throw new UnreadableFileError('unsupportedCodec');
}

/** Throws UnreadableFileError unless the file holds a whole audio page. */
async function readFirstGranulePosition(stream: BinaryFile): Promise<number> {
  const { view, text } = await stream.readHeader(0, PAGE_HEADER_SIZE);
  const segmentCount = view.getUint8(PAGE_HEADER_SIZE - 1);
  const segmentSizes = await stream.readBytes(PAGE_HEADER_SIZE, segmentCount);
  const pageSize = PAGE_HEADER_SIZE + segmentCount + sum([...segmentSizes]);
  if (!text.startsWith(PAGE_SIGNATURE) || pageSize > stream.sizeBytes) {
    throw new UnreadableFileError('damaged');
  }
  const granulePosition = Number(view.getBigInt64(GRANULE_OFFSET, true));
  return granulePosition > 0
    ? granulePosition
    : readFirstGranulePosition(stream.skipBytes(pageSize));
}

async function readLastGranulePosition(stream: BinaryFile): Promise<number> {
  const { view, text } = await stream.readHeader(
    Math.max(stream.sizeBytes - MAX_PAGE_SIZE, 0),
    PAGE_HEADER_SIZE,
    MAX_PAGE_SIZE,
  );
  const offset = text.lastIndexOf(
    PAGE_SIGNATURE,
    text.length - PAGE_HEADER_SIZE,
  );
  return offset < 0
    ? 0
    : Number(view.getBigInt64(offset + GRANULE_OFFSET, true));
}
