import { noop } from 'es-toolkit';
import type { Repository } from '../../database/repository';
import { CancellationError, toUserError } from '../../domain/errors';
import type { ProjectChanges } from '../../domain/project';

export const SEPARATION_FAILED = 'Separation failed';

const SEPARATING_STATE: ProjectChanges = {
  state: 'separating',
  progress: 0,
  errorMessage: null,
};
const IMPORTED_STATE: ProjectChanges = {
  state: 'imported',
  progress: 0,
  errorMessage: null,
};
export const SEPARATED_STATE: ProjectChanges = {
  state: 'separated',
  progress: 1,
  errorMessage: null,
};
export const INTERRUPTED_STATE: ProjectChanges = {
  ...IMPORTED_STATE,
  errorMessage: 'Separation interrupted',
};

type StateListener = (projectId: string, changes: ProjectChanges) => void;

/**
 * Holds a project in the `separating` state while `separate` waits and runs, then
 * records the outcome. `onChange` receives each state, even one that a full disk
 * keeps from being stored.
 */
export async function runInSeparatingState(
  repository: Repository,
  projectId: string,
  onChange: StateListener,
  separate: () => Promise<unknown>,
): Promise<void> {
  const wasSeparated = await hasTracks(repository, projectId);
  try {
    onChange(projectId, SEPARATING_STATE);
    // This row only records an interruption. If the disk is full, `separate` says so.
    await repository.updateProject(projectId, SEPARATING_STATE).catch(noop);
    await separate();
    // `separate` stores this state in the same transaction as the tracks.
    onChange(projectId, SEPARATED_STATE);
  } catch (error) {
    const previousState = wasSeparated ? SEPARATED_STATE : IMPORTED_STATE;
    const changes =
      error instanceof CancellationError
        ? previousState
        : getFailedState(error);
    await repository.updateProject(projectId, changes).catch(noop);
    onChange(projectId, changes);
    throw error;
  }
}

/** Ends the `separating` state of the projects that the app was killed in. */
export async function resetInterruptedSeparations(
  repository: Repository,
): Promise<void> {
  for (const { id } of await repository.listSeparatingProjects()) {
    await repository.updateProject(
      id,
      (await hasTracks(repository, id)) ? SEPARATED_STATE : INTERRUPTED_STATE,
    );
  }
}

function getFailedState(error: unknown): ProjectChanges {
  return {
    state: 'failed',
    progress: 0,
    errorMessage: toUserError(error, SEPARATION_FAILED).message,
  };
}

async function hasTracks(
  repository: Repository,
  projectId: string,
): Promise<boolean> {
  return (await repository.listTracks(projectId)).length > 0;
}
