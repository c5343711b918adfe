import { range } from 'es-toolkit';
import {
  renderDemoSong,
  renderDemoTrack,
} from '../../dev/demoSong/renderDemoSong';
import { BARS } from '../../dev/demoSong/score';
import {
  createJobControl,
  createSineWav,
  createTestServices,
  encodeWav,
  writePickedFile,
} from '../../dev/testing';
import { BYTES_PER_FRAME, SAMPLE_RATE } from '../audio/pcm';
import { createWavHeader, getWavFileSize } from '../audio/wav';
import { CancellationError } from '../domain/errors';
import { analyzeAudio } from './analyzeAudio';

const DEMO_WAV = renderDemoSong();
const BEAT_MS = 500;
const DEMO_BEAT_COUNT = 4 * BARS.length;
const DEMO_CHORDS = BARS.flatMap(bar => Array(4).fill(bar.chord));

/** Returns the demo song's bars, played `repeatCount` times. */
function createDemoWav({ repeatCount = 1, gain = 1 } = {}) {
  const frameCount = (DEMO_BEAT_COUNT * BEAT_MS * SAMPLE_RATE) / 1000;
  const { buffer } = DEMO_WAV.slice(
    getWavFileSize(0),
    getWavFileSize(frameCount),
  );
  const bytes = new Uint8Array(
    new Int16Array(buffer).map(sample => Math.round(sample * gain)).buffer,
  );
  const header = createWavHeader(
    (repeatCount * bytes.length) / BYTES_PER_FRAME,
  );
  return Buffer.concat([header, ...Array(repeatCount).fill(bytes)]);
}

async function analyzeWav(bytes, control = createJobControl()) {
  const services = await createTestServices();
  const { path } = await writePickedFile(
    services.fileSystem,
    'song.wav',
    bytes,
  );
  return analyzeAudio(services, path, control);
}

function formatTriad({ root, quality }) {
  return quality.startsWith('min') ? `${root}m` : root;
}

describe('a song that spans three chunks', () => {
  const beatIndices = range(3 * DEMO_BEAT_COUNT);
  const progressValues = [];
  let analysis;

  beforeAll(async () => {
    const control = createJobControl({
      onProgress: progress => progressValues.push(progress),
    });
    analysis = await analyzeWav(createDemoWav({ repeatCount: 3 }), control);
  });

  test('has its key', () => {
    expect(analysis.key).toBe('C major');
  });

  test('has each played beat within 30 ms, and those of the held last chord within 70 ms', () => {
    const errorsMs = beatIndices.map(index =>
      Math.abs(analysis.beats[index].timeMs - index * BEAT_MS),
    );

    expect(Math.max(...errorsMs.slice(0, -3))).toBeLessThan(30);
    expect(Math.max(...errorsMs)).toBeLessThan(70);
  });

  test('has bars of four beats', () => {
    expect(analysis.beats.map(beat => beat.beatInBar)).toEqual(
      beatIndices.map(index => (index % 4) + 1),
    );
  });

  test('has the chord of the score on each beat', () => {
    expect(analysis.beats.map(formatTriad)).toEqual(
      beatIndices.map(index => DEMO_CHORDS[index % DEMO_BEAT_COUNT]),
    );
  });

  test('reports increasing progress after each chunk, and 1 at the end', () => {
    expect(progressValues).toHaveLength(4);
    expect(progressValues).toEqual([...new Set(progressValues)].sort());
    expect(progressValues.at(-1)).toBe(1);
  });
});

test('a recording 40 dB quieter has the same chords', async () => {
  const { beats } = await analyzeWav(createDemoWav({ gain: 0.01 }));

  expect(beats.map(formatTriad)).toEqual(DEMO_CHORDS);
});

test('drums alone have beats, but no chords and no key', async () => {
  const { key, beats } = await analyzeWav(encodeWav(renderDemoTrack('drums')));

  expect(key).toBeNull();
  expect(new Set(beats.map(beat => beat.quality))).toEqual(new Set(['N']));
});

test.each([0, 50, 5000])(
  '%i ms of silence has no beats and no key',
  async durationMs => {
    const analysis = await analyzeWav(
      createSineWav({ durationMs, amplitude: 0 }),
    );

    expect(analysis).toEqual({ key: null, beats: [] });
  },
);

test('aborting stops the analysis after the current chunk', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const control = createJobControl({ signal: controller.signal, onProgress });

  await expect(
    analyzeWav(createSineWav({ durationMs: 70000 }), control),
  ).rejects.toThrow(CancellationError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
