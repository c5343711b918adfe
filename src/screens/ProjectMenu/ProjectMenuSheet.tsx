import { useState } from 'react';
import {
  ConfirmDialog,
  waitForDialogDismissal,
} from '../../components/ConfirmDialog';
import { DeleteProjectDialog } from '../../components/DeleteProjectDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { findProject } from '../../state/libraryStore';
import {
  useJobStore,
  useLibraryStore,
  useProjectStore,
  useStores,
} from '../../state/StoresContext';
import { Column, Divider } from '../../theme/primitives';
import { useMixPresets } from '../Player/mixer/useMixPresets';

export function ProjectMenuSheet({ navigation }: ScreenProps<'ProjectMenu'>) {
  const closeSheet = useCloseScreen();
  const projectStore = useStores().project;
  // Deletion closes the project while this sheet is mounted, so it keeps a copy.
  const [project] = useState(projectStore.getState().getProject);
  const hasTracks = useProjectStore(state => state.tracks.length > 0);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function closeDeleteDialog() {
    setIsConfirmingDeletion(false);
    if (projectStore.getState().status === 'closed') {
      await waitForDialogDismissal();
      navigation.popToTop();
    }
  }

  return (
    <Sheet title={project.title}>
      <Column>
        <ListRow
          title="Rename"
          leading={<Icon name="pencil-outline" color="accent" />}
          onPress={() => navigation.replace('Rename')}
        />
        {hasTracks && (
          <TrackActions projectId={project.id} onDone={closeSheet} />
        )}
        <Divider />
        <ListRow
          title="Delete project"
          titleColor="danger"
          leading={<Icon name="trash-can-outline" color="danger" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Column>
      {isConfirmingDeletion && (
        <DeleteProjectDialog project={project} onClose={closeDeleteDialog} />
      )}
    </Sheet>
  );
}

function TrackActions({
  projectId,
  onDone,
}: {
  projectId: string;
  onDone(): void;
}) {
  const presets = useMixPresets();
  const isSeparating = useLibraryStore(
    state => findProject(state, projectId)?.state === 'separating',
  );
  const separateProject = useJobStore(state => state.separateProject);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmSeparation() {
    separateProject(projectId);
    setIsConfirming(false);
    await waitForDialogDismissal();
    onDone();
  }

  return (
    <>
      {presets.map(({ id, label, icon, disabled, onPress }) => (
        <ListRow
          key={id}
          title={label}
          leading={<Icon name={icon} color="accent" />}
          disabled={disabled}
          onPress={() => {
            onPress();
            onDone();
          }}
        />
      ))}
      <ListRow
        title="Separate again"
        leading={<Icon name="call-split" color="accent" />}
        disabled={isSeparating}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Separate again?"
          description="New tracks will replace the current ones, and detail tracks will be removed. Your loops and chords stay."
          confirmLabel="Separate"
          onConfirm={confirmSeparation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
