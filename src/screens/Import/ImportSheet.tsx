import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressPanel } from '../../components/ProgressPanel';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/StoresContext';
import { useKeepAwake } from '../../state/useKeepAwake';
import { Column } from '../../theme/primitives';
import { SourceButton, SourceRow } from './SourceButton';
import { useImport } from './useImport';

export function ImportSheet({ navigation }: ScreenProps<'Import'>) {
  const { mediaPicker } = useServices();
  const { state, startImport, cancelImport } = useImport(project =>
    navigation.replace('Player', { projectId: project.id }),
  );
  const isPicking = state.status === 'picking';

  useKeepAwake(state.status === 'importing');

  return (
    <Sheet title="Add a song" subtitle="Audio or video, up to 20 minutes">
      {state.status === 'failed' && (
        <Notice message={state.error.message} detail={state.error.detail} />
      )}
      {isPicking && (
        <ListRow
          leading={<Spinner aria-label="Waiting for the file" />}
          title="Waiting for the file"
          subtitle="A long video takes a while to copy"
        />
      )}
      {state.status === 'importing' ? (
        <ProgressPanel
          title="Importing"
          subtitle={state.fileName}
          progress={state.progress}
          onCancel={cancelImport}
        />
      ) : (
        <Column $gap={8}>
          <SourceRow>
            <SourceButton
              icon="folder-music-outline"
              label="Files"
              disabled={isPicking}
              onPress={() => startImport(() => mediaPicker.pickFile())}
            />
            <SourceButton
              icon="image-multiple-outline"
              label="Photo Library"
              disabled={isPicking}
              onPress={() => startImport(() => mediaPicker.pickLibraryVideo())}
            />
          </SourceRow>
          <SourceRow>
            <SourceButton
              icon="microphone-outline"
              label="Record Audio"
              disabled={isPicking}
              onPress={() =>
                navigation.replace('Recorder', { mediaType: 'audio' })
              }
            />
            <SourceButton
              icon="video-outline"
              label="Record Video"
              disabled={isPicking}
              onPress={() =>
                navigation.replace('Recorder', { mediaType: 'video' })
              }
            />
          </SourceRow>
        </Column>
      )}
    </Sheet>
  );
}
