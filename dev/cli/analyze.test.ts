import { writeFile } from 'node:fs/promises';
import { renderDemoSong } from '../demoSong/renderDemoSong';
import { createTestDirectory } from '../testing/cleanup';
import { runScript } from '../testing/runScript';
import { createSineWav } from '../testing/signals';

test('each file gives one line of JSON, in order', async () => {
  const directory = await createTestDirectory();
  await writeFile(`${directory}/song.wav`, renderDemoSong());
  await writeFile(`${directory}/silence.wav`, createSineWav({ amplitude: 0 }));

  const { exitCode, stdout } = runScript(
    directory,
    'analyze',
    'song.wav',
    'silence.wav',
  );

  const analyses = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(exitCode).toBe(0);
  expect(analyses.map(analysis => analysis.key)).toEqual(['C major', null]);
  expect(analyses[0].beats[4]).toEqual({
    timeMs: expect.closeTo(2000, -2),
    beatInBar: 1,
    root: 'G',
    quality: 'maj',
    bass: null,
  });
});
