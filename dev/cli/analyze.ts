import { program } from 'commander';
import { analyzeAudio } from '../../src/jobs/analyzeAudio';
import { createJobControl } from '../common/jobControl';
import { processFiles } from './processFiles';

function analyzeFiles(inputPaths: string[]) {
  return processFiles(inputPaths, async ({ services, mixturePath }) => {
    const analysis = await analyzeAudio(
      services,
      mixturePath,
      createJobControl(),
    );
    console.log(JSON.stringify(analysis));
  });
}

program
  .name('npm run --silent analyze --')
  .description(
    'Prints the key, beats and chords of each file as one line of JSON.',
  )
  .argument('<files...>', 'audio or video files')
  .action(analyzeFiles)
  .parseAsync();
