import { range } from 'es-toolkit';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../pcm';
import type { FrameReader } from '../wav';

const SEGMENT_FRAME_COUNT = SAMPLE_RATE;

/** Covers the whole playback queue at the highest speed, on both sides of a loop wrap. */
const MAX_SEGMENT_COUNT = 8;

/** Serves short reads from a least-recently-used cache of segments, and reads one ahead. */
export function createBufferedReader(
  source: Promise<FrameReader>,
): FrameReader {
  const segments = new Map<number, Promise<Int16Array>>();

  function readSegment(segmentIndex: number): Promise<Int16Array> {
    const segment = source.then(reader =>
      reader.readFrames(
        segmentIndex * SEGMENT_FRAME_COUNT,
        SEGMENT_FRAME_COUNT,
      ),
    );
    segment.catch(() => segments.delete(segmentIndex));
    return segment;
  }

  function getSegment(segmentIndex: number): Promise<Int16Array> {
    const segment = segments.get(segmentIndex) ?? readSegment(segmentIndex);
    segments.delete(segmentIndex);
    segments.set(segmentIndex, segment);
    if (segments.size > MAX_SEGMENT_COUNT) {
      const [oldestIndex] = segments.keys();
      segments.delete(oldestIndex);
    }
    return segment;
  }

  return {
    async readFrames(startFrame, frameCount) {
      const firstIndex = Math.floor(startFrame / SEGMENT_FRAME_COUNT);
      const endIndex = Math.ceil(
        (startFrame + frameCount) / SEGMENT_FRAME_COUNT,
      );
      const requiredSegments = range(firstIndex, endIndex).map(getSegment);
      getSegment(endIndex);

      const samples = new Int16Array(frameCount * CHANNEL_COUNT);
      let readIndex =
        (startFrame - firstIndex * SEGMENT_FRAME_COUNT) * CHANNEL_COUNT;
      let writeIndex = 0;
      for (const segment of await Promise.all(requiredSegments)) {
        const remainingCount = samples.length - writeIndex;
        const part = segment.subarray(readIndex, readIndex + remainingCount);
        samples.set(part, writeIndex);
        writeIndex += part.length;
        readIndex = 0;
      }
      return samples;
    },
  };
}
