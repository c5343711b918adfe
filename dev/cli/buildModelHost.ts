import { program } from 'commander';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  buildManifest,
  getDetailModelPath,
  MANIFEST_FILE_NAME,
} from '../modelHost/manifest';
import { DETAIL_MODELS_DIRECTORY, PROJECT_DIRECTORY } from '../node/paths';
import { resolvePathArgument } from './arguments';

async function writeModelHost({
  outputDirectory,
}: {
  outputDirectory: string;
}) {
  const manifest = await buildManifest(DETAIL_MODELS_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  for (const { targets, url } of manifest) {
    await copyFile(
      getDetailModelPath(DETAIL_MODELS_DIRECTORY, targets[0]),
      join(outputDirectory, url),
    );
  }
  await writeFile(
    join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  console.log(outputDirectory);
}

program
  .name('npm run build:model-host --')
  .description(
    'Writes the manifest and the detail models, ready to upload to a static host.',
  )
  .option(
    '--output-directory <directory>',
    'where to write the files',
    resolvePathArgument,
    join(PROJECT_DIRECTORY, 'build/model-host'),
  )
  .action(writeModelHost)
  .parseAsync()
  .catch(error => program.error(`error: ${error.message}`));
