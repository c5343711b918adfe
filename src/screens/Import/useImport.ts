import { useEffect, useRef, useState } from 'react';
import { toUserError, type UserError } from '../../domain/errors';
import type { Project } from '../../domain/project';
import { discardPath } from '../../jobs/storage/storedFiles';
import type { PickedFile } from '../../services/mediaPicker';
import { useJobStore, useServices } from '../../state/StoresContext';

type ImportState =
  | { status: 'idle' }
  | { status: 'picking' }
  | { status: 'importing'; fileName: string; progress: number }
  | { status: 'failed'; error: UserError };

/** Picks a file and imports it. Unmounting cancels the import. */
export function useImport(onImported: (project: Project) => void) {
  const { fileSystem } = useServices();
  const importFile = useJobStore(jobs => jobs.importFile);
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importPickedFile(file: PickedFile, signal: AbortSignal) {
    const onProgress = (progress: number) =>
      setState({ status: 'importing', fileName: file.name, progress });
    onProgress(0);
    try {
      return await importFile(file, { signal, onProgress });
    } finally {
      await discardPath(fileSystem, file.path);
    }
  }

  async function startImport(pickFile: () => Promise<PickedFile | null>) {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'picking' });
    try {
      const file = await pickFile();
      const project = file && (await importPickedFile(file, signal));
      if (project && !signal.aborted) {
        onImported(project);
      } else {
        setState({ status: 'idle' });
      }
    } catch (cause) {
      const error = toUserError(
        cause,
        'This file couldn’t be opened',
        'Check that it is downloaded to this phone, then try again.',
      );
      setState(
        signal.aborted ? { status: 'idle' } : { status: 'failed', error },
      );
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    state,
    startImport,
    cancelImport: () => controllerRef.current?.abort(),
  };
}
