import { median, range } from 'es-toolkit';
import { CLICK_FRAME_COUNT, findClickIndex, type Click } from '../mixer/clicks';
import type { Mix } from '../mixer/mixer';
import type { FrameRange } from '../pcm';

/** The tempo and meter come from this many beats on each side of the entry. */
const CONTEXT_BEAT_COUNT = 8;
const DEFAULT_BEATS_PER_BAR = 4;

/** Clicks that replace the song before `endFrame`. `startFrame` can be negative. */
export interface CountIn extends FrameRange {
  mix: Mix;
}

/**
 * Returns one bar of clicks that leads into `entryFrame`, in tempo and in phase with the
 * beats that follow it. Returns null if `beats` has too few entries to give a tempo.
 */
export function createCountIn(
  beats: readonly Click[],
  entryFrame: number,
): CountIn | null {
  if (beats.length < 2) {
    return null;
  }
  // An entry during a beat's click counts as an entry on that beat.
  const earliestFrame = entryFrame - CLICK_FRAME_COUNT;
  const beatIndex = Math.min(
    findClickIndex(beats, earliestFrame),
    beats.length - 1,
  );
  const context = beats.slice(
    Math.max(beatIndex - CONTEXT_BEAT_COUNT, 0),
    beatIndex + CONTEXT_BEAT_COUNT,
  );
  const period = getBeatPeriod(context);
  const beatsPerBar = getBeatsPerBar(context);

  // The grid is extrapolated when the entry is far from every detected beat.
  const beatFrame = beats[beatIndex].frame;
  const periodCount = Math.floor((beatFrame - earliestFrame) / period);
  const startFrame = beatFrame - (periodCount + beatsPerBar) * period;
  const clicks = range(beatsPerBar).map(index => ({
    frame: startFrame + index * period,
    isAccented: index === 0,
  }));
  return { startFrame, endFrame: entryFrame, mix: { tracks: [], clicks } };
}

function getBeatPeriod(beats: readonly Click[]): number {
  const intervals = beats
    .slice(1)
    .map((beat, index) => beat.frame - beats[index].frame);
  return Math.round(median(intervals));
}

function getBeatsPerBar(beats: readonly Click[]): number {
  const downbeatIndices = range(beats.length).filter(
    index => beats[index].isAccented,
  );
  const barLengths = downbeatIndices
    .slice(1)
    .map((beatIndex, barIndex) => beatIndex - downbeatIndices[barIndex]);
  return barLengths.length > 0
    ? Math.round(median(barLengths))
    : DEFAULT_BEATS_PER_BAR;
}
