import { useCallback, useEffect } from 'react';
import { readPeaks } from '../../audio/peaks';
import { getPeaksUri, resolveUri } from '../../jobs/storage/projectFiles';
import { useServices, useStores } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { useOpenProject } from '../../state/useOpenProject';

const NO_PEAKS = new Uint8Array(0);

/** Returns the open project's peaks. They are empty while loading, or if the file is unreadable. */
export function usePeaks(): Uint8Array {
  const { fileSystem } = useServices();
  const { jobs } = useStores();
  const path = useOpenProject(({ id }) =>
    resolveUri(fileSystem, getPeaksUri(id)),
  );
  const [result, reloadPeaks] = useAsyncValue(
    useCallback(() => readPeaks(fileSystem, path), [fileSystem, path]),
  );
  const peaks = result.status === 'ready' ? result.value : NO_PEAKS;

  // A job that decodes a lost mixture again also rewrites the peaks.
  useEffect(
    () =>
      jobs.subscribe((current, previous) => {
        const hasJobEnded = current.jobs.length < previous.jobs.length;
        if (hasJobEnded && peaks.length === 0) {
          reloadPeaks();
        }
      }),
    [jobs, peaks, reloadPeaks],
  );

  return peaks;
}
