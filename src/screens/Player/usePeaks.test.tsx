import { renderHook, waitFor } from '@testing-library/react-native';
import { openSeparatedPlayback } from '../../../dev/testing/playback';
import { PEAKS_PER_SECOND } from '../../audio/peaks';
import {
  getMixtureUri,
  getPeaksUri,
  resolveUri,
} from '../../jobs/storage/projectFiles';
import { StoresContext } from '../../state/StoresContext';
import { usePeaks } from './usePeaks';

test('lost peaks are read once a separation has restored them', async () => {
  const { services, stores, projectId } = await openSeparatedPlayback({
    durationMs: 1000,
    analyzedAt: 1,
  });
  const { fileSystem } = services;
  for (const uri of [getMixtureUri(projectId), getPeaksUri(projectId)]) {
    await fileSystem.removePath(resolveUri(fileSystem, uri));
  }
  const { result } = renderHook(usePeaks, {
    wrapper: props => <StoresContext value={stores} {...props} />,
  });

  await stores.jobs.getState().separateProject(projectId);

  await waitFor(() => expect(result.current).toHaveLength(PEAKS_PER_SECOND));
});
