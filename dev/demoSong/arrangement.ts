import type { BaseTrackKind } from '../../src/domain/tracks';
import { measureRms } from '../common/signalMath';
import { renderCymbal, renderKick, renderSnare } from './drums';
import {
  renderBassNote,
  renderGuitarNote,
  renderPadNote,
  renderPianoNote,
} from './instruments';
import { BARS, BEATS_PER_BAR, BEATS_PER_MINUTE, VOICINGS } from './score';
import { convertPitchToFrequency, type NoiseSource } from './synthesis';
import { renderSungNote } from './voice';

export const BEAT_DURATION = 60 / BEATS_PER_MINUTE;

interface Note {
  /** Counted from the start of the bar. */
  startBeat: number;
  gain: number;
  signal: Float32Array;
}

type BarRenderer = (barIndex: number, getNoise: NoiseSource) => Note[];

const STRUM_DELAY_BEATS = 0.016;

const isLastBar = (barIndex: number) => barIndex === BARS.length - 1;
const getVoicing = (barIndex: number) => VOICINGS[BARS[barIndex].chord];

/** Each step lasts until the next. The last bar has one long step. */
function getRhythm(barIndex: number, startBeats: readonly number[]) {
  return isLastBar(barIndex)
    ? [{ startBeat: 0, duration: 5 * BEAT_DURATION }]
    : startBeats.map((startBeat, index) => ({
        startBeat,
        duration:
          ((startBeats[index + 1] ?? BEATS_PER_BAR) - startBeat) *
          BEAT_DURATION,
      }));
}

/** Returns the notes that each track plays in one bar. */
export const BAR_RENDERERS: Record<BaseTrackKind, BarRenderer> = {
  vocals: (barIndex, getNoise) =>
    BARS[barIndex].melody.map(([startBeat, beatCount, pitch, syllable]) => {
      const signal = renderSungNote(
        convertPitchToFrequency(pitch),
        beatCount * BEAT_DURATION,
        syllable,
        getNoise,
      );
      // Without this gain, a note whose harmonic meets a formant is far louder than the rest.
      return { startBeat, gain: 1 / measureRms(signal), signal };
    }),

  drums(barIndex, getNoise) {
    const playDrum = (
      startBeats: number[],
      gain: number,
      renderHit: () => Float32Array,
    ) =>
      startBeats.map(startBeat => ({ startBeat, gain, signal: renderHit() }));
    const hasFill = barIndex % 4 === 3;
    const hasCrash = barIndex % 4 === 0 || isLastBar(barIndex);
    return [
      ...playDrum([0, 2, 2.5], 1, () => renderKick(getNoise)),
      ...playDrum([1, 3], 0.8, () => renderSnare(getNoise)),
      ...playDrum(hasFill ? [3.5, 3.75] : [], 0.5, () => renderSnare(getNoise)),
      ...playDrum([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5], 0.35, () =>
        renderCymbal(50, getNoise),
      ),
      ...playDrum(hasCrash ? [0] : [], 0.35, () => renderCymbal(3, getNoise)),
    ].filter(({ startBeat }) => startBeat === 0 || !isLastBar(barIndex));
  },

  bass: barIndex =>
    getRhythm(barIndex, [0, 1.5, 2, 2.5, 3.5]).map(
      ({ startBeat, duration }) => {
        const interval = startBeat === 3.5 ? 7 : 0;
        const frequency = convertPitchToFrequency(
          getVoicing(barIndex).bass + interval,
        );
        return {
          startBeat,
          gain: 1,
          signal: renderBassNote(frequency, duration),
        };
      },
    ),

  guitar: (barIndex, getNoise) =>
    getRhythm(barIndex, [0, 1, 1.5, 2.5, 3, 3.5]).flatMap(
      ({ startBeat, duration }) => {
        const { guitar } = getVoicing(barIndex);
        const isDownstroke = Number.isInteger(startBeat);
        const pitches = isDownstroke ? guitar : guitar.slice(-4).reverse();
        return pitches.map((pitch, stringIndex) => ({
          startBeat: startBeat + stringIndex * STRUM_DELAY_BEATS,
          gain: isDownstroke ? 1 : 0.8,
          signal: renderGuitarNote(
            convertPitchToFrequency(pitch),
            duration,
            getNoise,
          ),
        }));
      },
    ),

  piano: barIndex =>
    getRhythm(barIndex, [0, 2]).flatMap(({ startBeat, duration }) =>
      getVoicing(barIndex).piano.map(pitch => ({
        startBeat,
        gain: startBeat === 0 ? 1 : 0.75,
        signal: renderPianoNote(convertPitchToFrequency(pitch), duration),
      })),
    ),

  // The pad enters after the first four bars.
  other: barIndex =>
    (barIndex < 4 ? [] : getVoicing(barIndex).pad).map(pitch => ({
      startBeat: 0,
      gain: 1,
      signal: renderPadNote(
        convertPitchToFrequency(pitch),
        BEATS_PER_BAR * BEAT_DURATION,
      ),
    })),
};
