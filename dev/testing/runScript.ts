import { spawnSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../node/paths';

/** Runs a script of package.json from `workingDirectory`, as a user's shell would. */
export function runScript(
  workingDirectory: string,
  scriptName: string,
  ...scriptArguments: string[]
) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    [
      '--prefix',
      PROJECT_DIRECTORY,
      'run',
      '--silent',
      scriptName,
      '--',
      ...scriptArguments,
    ],
    { cwd: workingDirectory, encoding: 'utf8' },
  );
  return { exitCode: status, stdout, stderr };
}
