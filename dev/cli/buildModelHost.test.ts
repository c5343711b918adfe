import { readFile } from 'node:fs/promises';
import { computeSha256 } from '../node/fileSystem';
import { createTestDirectory } from '../testing/cleanup';
import { runScript } from '../testing/runScript';

test('the manifest gives the location and hash of each detail model', async () => {
  const directory = await createTestDirectory();

  runScript(directory, 'build:model-host', '--output-directory=.');

  const manifest = JSON.parse(
    await readFile(`${directory}/manifest.json`, 'utf8'),
  );
  expect(manifest.flatMap(entry => entry.targets)).toEqual([
    'vocals',
    'guitar',
    'other',
  ]);
  for (const { url, sha256 } of manifest) {
    expect(await computeSha256(`${directory}/${url}`)).toBe(sha256);
  }
});
