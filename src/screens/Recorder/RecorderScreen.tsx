import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaType } from '../../domain/project';
import type { ScreenProps } from '../../navigation/routes';
import type { PermissionName } from '../../services/permissions';
import { Screen } from '../../theme/primitives';
import { AudioRecorder } from './AudioRecorder';
import { PermissionDenied } from './PermissionDenied';
import { RecorderHeader } from './RecorderHeader';
import { usePermissions } from './usePermissions';
import { VideoRecorder } from './VideoRecorder';

const REQUIRED_PERMISSIONS: Record<MediaType, PermissionName[]> = {
  audio: ['microphone'],
  video: ['camera', 'microphone'],
};

export function RecorderScreen({ route }: ScreenProps<'Recorder'>) {
  const { mediaType } = route.params;
  const insets = useSafeAreaInsets();
  const deniedNames = usePermissions(REQUIRED_PERMISSIONS[mediaType]);
  const Recorder = mediaType === 'video' ? VideoRecorder : AudioRecorder;

  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {deniedNames?.length === 0 ? (
        <Recorder />
      ) : (
        <>
          <RecorderHeader />
          {deniedNames && <PermissionDenied names={deniedNames} />}
        </>
      )}
    </Screen>
  );
}
