import { unzip } from 'es-toolkit';
import { SAMPLE_RATE } from '../../src/audio/pcm';
import { BASE_TRACK_KINDS, type BaseTrackKind } from '../../src/domain/tracks';
import { measureRms, sumSignals } from '../common/signalMath';
import { encodeWav } from '../common/wavEncoder';
import { BAR_RENDERERS, BEAT_DURATION } from './arrangement';
import { BARS, BEATS_PER_BAR, DURATION_SECONDS } from './score';
import {
  addSignal,
  applyFades,
  computeReverb,
  createNoiseSource,
} from './synthesis';

/** `level` is the RMS level, `pan` runs from left (-1) to right (1), and `reverb` is relative to `level`. */
const CHANNEL_STRIPS = {
  vocals: { level: 0.07, pan: 0, reverb: 0.25 },
  drums: { level: 0.055, pan: 0, reverb: 0.1 },
  bass: { level: 0.055, pan: 0, reverb: 0 },
  guitar: { level: 0.035, pan: -0.5, reverb: 0.2 },
  piano: { level: 0.035, pan: 0.4, reverb: 0.3 },
  other: { level: 0.02, pan: 0, reverb: 0.8 },
};

/** Returns the left and right channels of one track. */
export function renderDemoTrack(kind: BaseTrackKind): Float32Array[] {
  const drySignal = new Float32Array(DURATION_SECONDS * SAMPLE_RATE);
  const getNoise = createNoiseSource();
  BARS.forEach((_, barIndex) => {
    for (const note of BAR_RENDERERS[kind](barIndex, getNoise)) {
      const beat = barIndex * BEATS_PER_BAR + note.startBeat;
      addSignal(drySignal, note.signal, note.gain, beat * BEAT_DURATION);
    }
  });

  const { level, pan, reverb } = CHANNEL_STRIPS[kind];
  const dryGain = level / measureRms(drySignal);
  return [-1, 1].map(side => {
    const channel = new Float32Array(drySignal.length);
    const wetSignal = computeReverb(drySignal, 1 + 0.04 * side);
    addSignal(channel, drySignal, dryGain * (1 + side * pan));
    addSignal(channel, wetSignal, (level * reverb) / measureRms(wetSignal));
    return applyFades(channel, 0.001, 0.8);
  });
}

/** Returns the song as a WAV file. Every call gives the same bytes. */
export function renderDemoSong(): Uint8Array {
  const tracks = BASE_TRACK_KINDS.map(renderDemoTrack);
  return encodeWav(unzip(tracks).map(sumSignals));
}
