import { Option, program } from 'commander';
import { cp, mkdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { separateAudio } from '../../src/audio/separation/separateAudio';
import {
  BASE_TRACK_KINDS,
  DETAIL_TRACK_KINDS,
  SPLITTABLE_KINDS,
  type SplittableKind,
} from '../../src/domain/tracks';
import { createJobControl } from '../common/jobControl';
import { getDetailModelPath } from '../modelHost/manifest';
import { DETAIL_MODELS_DIRECTORY } from '../node/paths';
import { resolvePathArgument } from './arguments';
import { processFiles } from './processFiles';

interface SeparateOptions {
  outputDirectory: string;
  detail?: SplittableKind;
}

function selectModel(parentKind?: SplittableKind) {
  return parentKind === undefined
    ? { kinds: BASE_TRACK_KINDS, modelPath: null }
    : {
        kinds: DETAIL_TRACK_KINDS[parentKind],
        modelPath: getDetailModelPath(DETAIL_MODELS_DIRECTORY, parentKind),
      };
}

/** A name such as "...mp3" keeps its extension, because ".." would be the parent directory. */
function getDirectoryName(inputPath: string): string {
  const { name, base } = parse(inputPath);
  return ['.', '..'].includes(name) ? base : name;
}

async function separateFiles(
  inputPaths: string[],
  { outputDirectory, detail }: SeparateOptions,
) {
  await mkdir(outputDirectory, { recursive: true }).catch(error =>
    program.error(`error: cannot create --output-directory: ${error.message}`),
  );
  const writtenDirectories = new Set<string>();

  await processFiles(
    inputPaths,
    async ({ services, inputPath, mixturePath }) => {
      const trackDirectory = join(outputDirectory, getDirectoryName(inputPath));
      if (writtenDirectories.has(trackDirectory)) {
        throw new Error(
          `${trackDirectory} already holds the tracks of an earlier file with the same name`,
        );
      }
      // Tracks reach `trackDirectory` only when they are complete.
      const stagingDirectory = `${mixturePath}.tracks`;
      await separateAudio(
        services,
        {
          inputPath: mixturePath,
          outputDirectory: stagingDirectory,
          ...selectModel(detail),
        },
        createJobControl(),
      );
      await cp(stagingDirectory, trackDirectory, { recursive: true });
      writtenDirectories.add(trackDirectory);
      console.log(trackDirectory);
    },
  );
}

program
  .name('npm run --silent separate --')
  .description(
    'Separates each file into <directory>/<file name without extension>/<track kind>.wav.',
  )
  .argument('<files...>', 'audio or video files')
  .requiredOption(
    '--output-directory <directory>',
    'where to write the tracks',
    resolvePathArgument,
  )
  .addOption(
    new Option(
      '--detail <kind>',
      'treat each file as this track, and write its detail tracks',
    ).choices(SPLITTABLE_KINDS),
  )
  .showHelpAfterError()
  .action(separateFiles)
  .parseAsync();
