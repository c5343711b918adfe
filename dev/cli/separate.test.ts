import { stat, writeFile } from 'node:fs/promises';
import { createTestDirectory } from '../testing/cleanup';
import { listFiles } from '../testing/inspection';
import { runScript } from '../testing/runScript';
import { createSineWav } from '../testing/signals';

const WAV_BYTES = createSineWav({ durationMs: 300 });

async function runSeparate(contentsByName, ...options) {
  const directory = await createTestDirectory();
  for (const [name, content] of Object.entries(contentsByName)) {
    await writeFile(`${directory}/${name}`, content);
  }
  const result = runScript(
    directory,
    'separate',
    '--output-directory=output',
    ...options,
    ...Object.keys(contentsByName),
  );
  return { ...result, outputDirectory: `${directory}/output` };
}

test('a file gives six tracks of its own length', async () => {
  const { exitCode, outputDirectory } = await runSeparate({
    'Café #1 100%.WAV': WAV_BYTES,
  });

  expect(exitCode).toBe(0);
  for (const kind of ['bass', 'drums', 'guitar', 'other', 'piano', 'vocals']) {
    const { size } = await stat(`${outputDirectory}/Café #1 100%/${kind}.wav`);
    expect(size).toBe(WAV_BYTES.length);
  }
});

test('--detail writes the children of that track', async () => {
  const { outputDirectory } = await runSeparate(
    { 'take.wav': WAV_BYTES },
    '--detail=vocals',
  );

  expect(await listFiles(outputDirectory)).toEqual([
    'take/back_vocal.wav',
    'take/lead_vocal.wav',
  ]);
});

test('a name of only dots stays inside the output directory', async () => {
  const { outputDirectory } = await runSeparate({ '...wav': WAV_BYTES });

  expect(await listFiles(outputDirectory)).toContain('...wav/bass.wav');
});

test('each bad file is reported, and the others are still separated', async () => {
  const { exitCode, stderr, outputDirectory } = await runSeparate(
    { 'notes.mp3': 'plain text', 'song.wav': WAV_BYTES, 'song.mp3': WAV_BYTES },
    'missing.wav',
  );

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'missing.wav: No such file',
    expect.stringMatching(/^notes.mp3: This file can.t be read/),
    expect.stringMatching(/^song.mp3: .* same name$/),
  ]);
  expect(await listFiles(outputDirectory)).toHaveLength(6);
});

test('an unknown --detail kind lists the valid kinds', async () => {
  const { exitCode, stderr } = await runSeparate(
    { 'take.wav': WAV_BYTES },
    '--detail=drums',
  );

  expect(exitCode).toBe(1);
  expect(stderr).toContain('Allowed choices are vocals, guitar, other');
});
