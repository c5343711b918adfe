import { range } from 'es-toolkit';
import {
  addBeats,
  createSilentActivations,
  setChord,
  setKey,
} from '../../../dev/testing/activations';
import { CHORD_QUALITIES } from '../../domain/chords';
import { getPitchClass } from '../keys';
import { decodeActivations } from './decodeActivations';
import { createSlicedLoopRunner } from './slicedLoop';
import { NO_CHORD_INDEX } from './vocabulary';

function decodeAll(activations) {
  return decodeActivations(
    activations,
    createSlicedLoopRunner(async () => {}),
  );
}

/** 120 beats per minute from 0 s. */
function createSteadyActivations(beatCount, positions = [1, 2, 3, 4]) {
  const activations = createSilentActivations(beatCount / 2);
  addBeats(
    activations,
    range(beatCount).map(index => index / 2),
    positions,
  );
  return activations;
}

function expectBeatTimes(beats, expectedSeconds, toleranceMs) {
  expect(beats).toHaveLength(expectedSeconds.length);
  const errorsMs = beats.map((beat, index) =>
    Math.abs(beat.timeMs - 1000 * expectedSeconds[index]),
  );
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(toleranceMs);
}

describe('beats', () => {
  test.each([58, 93, 123, 200])(
    'a tempo of %i is tracked more finely than the 20 ms frames',
    async tempo => {
      const times = range(24).map(index => 0.113 + (index * 60) / tempo);
      const activations = createSilentActivations(times[23] + 0.2);
      addBeats(activations, times);

      expectBeatTimes((await decodeAll(activations)).beats, times, 3);
    },
  );

  test('a tempo that drifts from 150 to 76 is followed', async () => {
    const times = range(40).map(index => 0.4 * index + 0.005 * index ** 2);
    const activations = createSilentActivations(times[39] + 0.2);
    addBeats(activations, times);

    expectBeatTimes((await decodeAll(activations)).beats, times, 10);
  });

  test('the tempo continues through a bar of rest', async () => {
    const times = range(32).map(index => index / 2);
    const activations = createSilentActivations(16);
    addBeats(
      activations,
      times.filter(time => time < 6 || time >= 8),
    );

    expectBeatTimes((await decodeAll(activations)).beats, times, 10);
  });

  test('an off-beat accent adds no beat', async () => {
    const activations = createSteadyActivations(16);
    addBeats(activations, [3.3]);

    expectBeatTimes(
      (await decodeAll(activations)).beats,
      range(16).map(index => index / 2),
      10,
    );
  });

  test('leading and trailing silence has no beats', async () => {
    const times = range(16).map(index => 5 + index / 2);
    const activations = createSilentActivations(20);
    addBeats(activations, times);

    expectBeatTimes((await decodeAll(activations)).beats, times, 3);
  });

  test('a sustained chord with no pulse still gets beats to carry it', async () => {
    const activations = createSilentActivations(8);
    setChord(activations, [0, 8], 'E', 'min');

    const { beats } = await decodeAll(activations);

    expect(new Set(beats.map(beat => beat.root))).toEqual(new Set(['E']));
  });

  test.each([0, 0.05, 0.2, 30])(
    '%f s of silence has no beats and no key',
    async durationSeconds => {
      expect(await decodeAll(createSilentActivations(durationSeconds))).toEqual(
        { key: null, beats: [] },
      );
    },
  );
});

describe('bars', () => {
  const repeatBar = (bar, count) => range(count).flatMap(() => bar);

  test.each([
    ['four beats after a pickup', [4, ...repeatBar([1, 2, 3, 4], 6)]],
    ['three beats', repeatBar([1, 2, 3], 8)],
    [
      'a change of meter',
      [...repeatBar([1, 2, 3, 4], 6), ...repeatBar([1, 2, 3], 8)],
    ],
  ])('positions follow %s', async (_name, positions) => {
    const { beats } = await decodeAll(
      createSteadyActivations(positions.length, positions),
    );

    expect(beats.map(beat => beat.beatInBar)).toEqual(positions);
  });

  test('one misplaced downbeat does not move the bar lines', async () => {
    const expected = repeatBar([1, 2, 3, 4], 8);
    const positions = [...expected.slice(0, 16), 2, 1, ...expected.slice(18)];

    const { beats } = await decodeAll(createSteadyActivations(32, positions));

    expect(beats.map(beat => beat.beatInBar)).toEqual(expected);
  });
});

describe('chords', () => {
  test.each(CHORD_QUALITIES.filter(quality => quality !== 'N'))(
    'the quality %s is decoded',
    async quality => {
      const activations = createSteadyActivations(8);
      setChord(activations, [0, 4], 'D', quality);

      const { beats } = await decodeAll(activations);

      expect(beats[3]).toMatchObject({ root: 'D', quality, bass: null });
    },
  );

  test('each beat gets the chord that dominates it', async () => {
    const activations = createSteadyActivations(8);
    setChord(activations, [0, 1.9], 'C', 'maj');
    setChord(activations, [1.9, 3.6], 'G', 'maj');
    setChord(activations, [3.6, 4], 'F', 'maj');

    const { beats } = await decodeAll(activations);

    expect(beats.map(beat => beat.root).join('')).toBe('CCCCGGGF');
  });

  test.each([
    { expected: 'C:7', shares: { 'C:maj': 0.25, 'C:7': 0.35, 'E:min': 0.4 } },
    { expected: 'C:maj', shares: { 'C:maj': 0.45, 'C:sus4': 0.55 } },
    { expected: 'C:sus4', shares: { 'C:maj': 0.15, 'C:sus4': 0.85 } },
  ])(
    'the probabilities $shares give $expected',
    async ({ shares, expected }) => {
      const activations = createSteadyActivations(8);
      const { values, frameCount, classCount } = activations.chord;
      values.fill(0);
      for (const [label, share] of Object.entries(shares)) {
        const [root, quality] = label.split(':');
        const chordIndex =
          12 * CHORD_QUALITIES.indexOf(quality) + getPitchClass(root);
        for (const frame of range(frameCount)) {
          values[frame * classCount + chordIndex] = share;
        }
      }

      const { root, quality } = (await decodeAll(activations)).beats[3];

      expect(`${root}:${quality}`).toBe(expected);
    },
  );

  test('a seventh is not carried over to a triad that cannot have it', async () => {
    const activations = createSteadyActivations(4);
    setChord(activations, [0, 2], 'C', 'maj7');
    setChord(activations, [0.5, 1], 'B', 'dim');

    const { beats } = await decodeAll(activations);

    expect(beats.map(beat => beat.quality).join()).toBe('maj7,dim,maj7,maj7');
  });

  test('a bass note other than the root makes a slash chord', async () => {
    const activations = createSteadyActivations(4);
    setChord(activations, [0, 1], 'C', 'maj');
    setChord(activations, [1, 2], 'C', 'maj', 'E');

    const { beats } = await decodeAll(activations);

    expect(beats.map(beat => beat.bass)).toEqual([null, null, 'E', 'E']);
  });

  test.each([
    ['E major', 'G#'],
    ['Eb major', 'Ab'],
  ])('a root in %s is spelled %s', async (key, root) => {
    const activations = createSteadyActivations(8);
    setChord(activations, [0, 4], 'G#', 'min');
    setKey(activations, [0, 4], key);

    expect((await decodeAll(activations)).beats[0].root).toBe(root);
  });

  test.each([
    {
      context: 'chords',
      chordRange: [0, 12],
      noChordProbability: 0.8,
      expected: 'C',
    },
    {
      context: 'drums',
      chordRange: [4, 6],
      noChordProbability: 0.3,
      expected: 'N',
    },
  ])(
    'a doubtful bar among $context gets $expected',
    async ({ chordRange, noChordProbability, expected }) => {
      const activations = createSteadyActivations(24);
      setChord(activations, chordRange, 'C', 'maj');
      const { values, frameRate, classCount } = activations.chord;
      for (const frame of range(4 * frameRate, 6 * frameRate)) {
        values[frame * classCount] = 1 - noChordProbability;
        values[frame * classCount + NO_CHORD_INDEX] = noChordProbability;
      }

      expect((await decodeAll(activations)).beats[9].root).toBe(expected);
    },
  );

  test('a silent beat holds the previous chord, and a longer silence has none', async () => {
    const activations = createSteadyActivations(8);
    setChord(activations, [0, 1], 'C', 'maj');
    setChord(activations, [1.5, 2.5], 'G', 'maj');
    setChord(activations, [3.5, 4], 'F', 'maj');

    const { beats } = await decodeAll(activations);

    expect(beats.map(beat => beat.root).join('')).toBe('CCCGGNNF');
  });

  test('beats without pitched sound have no chord and no key', async () => {
    const { key, beats } = await decodeAll(createSteadyActivations(8));

    expect(key).toBeNull();
    expect(beats).toEqual(
      Array(8).fill(
        expect.objectContaining({ root: 'N', quality: 'N', bass: null }),
      ),
    );
  });
});

describe('key', () => {
  test('a song that modulates gets the key that lasts longest', async () => {
    const activations = createSteadyActivations(20);
    setChord(activations, [0, 10], 'A', 'maj');
    setKey(activations, [0, 4], 'A major');
    setKey(activations, [4, 10], 'F# minor');

    expect((await decodeAll(activations)).key).toBe('F# minor');
  });

  test('frames without a chord do not count', async () => {
    const activations = createSteadyActivations(20);
    setKey(activations, [0, 7], 'C minor');
    setChord(activations, [7, 10], 'Bb', 'maj');
    setKey(activations, [7, 10], 'Bb major');

    expect((await decodeAll(activations)).key).toBe('Bb major');
  });
});
