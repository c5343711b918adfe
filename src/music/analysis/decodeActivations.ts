import type { Analysis } from '../../domain/chords';
import { spellChord } from '../spelling';
import { averageFrames, type Activations } from './activations';
import { decodeChords } from './decodeChords';
import { detectKey } from './detectKey';
import type { LoopRunner } from './slicedLoop';
import { trackBars } from './trackBars';
import { trackBeats } from './trackBeats';
import { NO_CHORD_INDEX } from './vocabulary';

const AUDIBLE_BEAT_PROBABILITY = 0.2;
const SILENT_NO_CHORD_PROBABILITY = 0.5;
/** Audio with chords on a smaller fraction of its beats has no key. */
const MINIMUM_CHORD_FRACTION = 0.1;

/** Decodes the model's outputs. Every long loop goes through `runLoop`. */
export async function decodeActivations(
  activations: Activations,
  runLoop: LoopRunner,
): Promise<Analysis> {
  const ranges = await findBeatRanges(activations, runLoop);
  const beatTimes = ranges.map(range => range.startSeconds);
  const positions = await trackBars(activations.downbeat, beatTimes, runLoop);
  const spans = ranges.map((range, index) => ({
    ...range,
    beatInBar: positions[index],
  }));
  const chords = await decodeChords(activations, spans, runLoop);

  const chordCount = chords.filter(chord => chord.quality !== 'N').length;
  const hasKey = chordCount > MINIMUM_CHORD_FRACTION * chords.length;
  const key = hasKey ? await detectKey(activations, runLoop) : null;

  const beats: Analysis['beats'] = [];
  await runLoop(spans.length, index => {
    beats.push({
      timeMs: Math.round(1000 * beatTimes[index]),
      beatInBar: positions[index],
      ...spellChord(chords[index], key),
    });
  });
  return { key, beats };
}

/** Returns the beats' time ranges, without those in leading and trailing silence. */
async function findBeatRanges(
  { beat, chord }: Activations,
  runLoop: LoopRunner,
) {
  const lastChordSeconds = (chord.frameCount - 1) / chord.frameRate;
  const times = (await trackBeats(beat, runLoop)).filter(
    time => time < lastChordSeconds,
  );
  const ranges = times.map((startSeconds, index) => ({
    startSeconds,
    endSeconds: times[index + 1] ?? beat.frameCount / beat.frameRate,
  }));

  const isAudible: boolean[] = [];
  await runLoop(ranges.length, index => {
    const { startSeconds, endSeconds } = ranges[index];
    const beatProbability =
      beat.values[Math.round(startSeconds * beat.frameRate)];
    isAudible.push(
      beatProbability >= AUDIBLE_BEAT_PROBABILITY ||
        averageFrames(chord, startSeconds, endSeconds)[NO_CHORD_INDEX] <
          SILENT_NO_CHORD_PROBABILITY,
    );
  });
  return ranges.slice(isAudible.indexOf(true), isAudible.lastIndexOf(true) + 1);
}
