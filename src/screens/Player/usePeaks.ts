import { useCallback } from 'react';
import { readPeaks } from '../../audio/peaks';
import { getPeaksUri, resolveUri } from '../../jobs/projectFiles';
import { useServices } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { useOpenProject } from '../../state/useOpenProject';

const NO_PEAKS = new Uint8Array(0);

/** Returns the open project's peaks. They are empty while loading, or if the file is unreadable. */
export function usePeaks(): Uint8Array {
  const { fileSystem } = useServices();
  const path = useOpenProject(({ id }) =>
    resolveUri(fileSystem, getPeaksUri(id)),
  );
  const [result] = useAsyncValue(
    useCallback(() => readPeaks(fileSystem, path), [fileSystem, path]),
  );
  return result.status === 'ready' ? result.value : NO_PEAKS;
}
