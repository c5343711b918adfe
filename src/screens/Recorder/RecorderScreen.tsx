import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaType } from '../../domain/project';
import type { ScreenProps } from '../../navigation/routes';
import type { PermissionName } from '../../services/permissions';
import { useStores } from '../../state/StoresContext';
import { Screen } from '../../theme/primitives';
import { AudioRecorder } from './AudioRecorder';
import { PermissionDenied } from './PermissionDenied';
import { RecorderHeader } from './RecorderHeader';
import { UnsavedTake } from './UnsavedTake';
import { usePermissions } from './usePermissions';
import { VideoRecorder } from './VideoRecorder';

const REQUIRED_PERMISSIONS: Record<MediaType, PermissionName[]> = {
  audio: ['microphone'],
  video: ['camera', 'microphone'],
};

export function RecorderScreen({ route }: ScreenProps<'Recorder'>) {
  const insets = useSafeAreaInsets();
  const { take } = useStores();
  const [hasEarlierTake, setHasEarlierTake] = useState(
    take.getState().status !== 'ready',
  );

  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {hasEarlierTake ? (
        <UnsavedTake onRetake={() => setHasEarlierTake(false)} />
      ) : (
        <NewTake mediaType={route.params.mediaType} />
      )}
    </Screen>
  );
}

function NewTake({ mediaType }: { mediaType: MediaType }) {
  const deniedNames = usePermissions(REQUIRED_PERMISSIONS[mediaType]);
  if (deniedNames?.length === 0) {
    return mediaType === 'video' ? <VideoRecorder /> : <AudioRecorder />;
  }

  return (
    <>
      <RecorderHeader />
      {deniedNames && <PermissionDenied names={deniedNames} />}
    </>
  );
}
