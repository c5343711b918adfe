import { useCallback } from 'react';
import { Image } from 'react-native';
import { resolveUri } from '../../../jobs/storage/projectFiles';
import { useServices } from '../../../state/StoresContext';
import { useAsyncValue } from '../../../state/useAsyncValue';
import { useOpenProject } from '../../../state/useOpenProject';

/** Returns whether the open project's video is taller than it is wide, judged by its thumbnail. */
export function useIsPortrait(): boolean {
  const { fileSystem } = useServices();
  const thumbnailUri = useOpenProject(project => project.thumbnailUri);
  const detectPortrait = useCallback(async () => {
    if (thumbnailUri === null) {
      return false;
    }
    const url = await fileSystem.getFileUrl(
      resolveUri(fileSystem, thumbnailUri),
    );
    return new Promise<boolean>((resolve, reject) =>
      Image.getSize(url, (width, height) => resolve(height > width), reject),
    );
  }, [fileSystem, thumbnailUri]);

  const [result] = useAsyncValue(detectPortrait);
  return result.status === 'ready' && result.value;
}
