import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import {
  ConfirmDialog,
  waitForDialogDismissal,
} from '../../components/ConfirmDialog';
import type { Project } from '../../domain/project';
import { useTakeStore } from '../../state/StoresContext';
import { useKeepAwake } from '../../state/useKeepAwake';
import { Fill } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { RecordButton } from './RecordButton';
import { RecorderHeader } from './RecorderHeader';
import { SaveControls } from './SaveControls';
import { TakeNotice } from './TakeNotice';
import { useTakeLifecycle } from './useTakeLifecycle';

interface DiscardRequest {
  /** The navigation that waits for the answer. A retake has none. */
  exitAction?: NavigationAction;
}

interface RecorderLayoutProps {
  /** Without it, the record button is disabled. */
  onStart?(): void;
  /** Called once Retake has discarded the take. */
  onRetake?(): void;
  /** Fills the space above the controls. */
  children: ReactNode;
}

/** The parts that audio and video recording share: header, controls, and leaving the screen. */
export function RecorderLayout({
  onStart,
  onRetake,
  children,
}: RecorderLayoutProps) {
  const navigation = useNavigation();
  const status = useTakeStore(state => state.status);
  const stopTake = useTakeStore(state => state.stopTake);
  const saveTake = useTakeStore(state => state.saveTake);
  const discardTake = useTakeStore(state => state.discardTake);
  const [savedProject, setSavedProject] = useState<Project | null>(null);
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(
    null,
  );
  const hasTake = status !== 'ready';
  const isRecording = status === 'recording';
  const isSaving = status === 'saving';

  useTakeLifecycle();
  useKeepAwake(isRecording || isSaving);
  usePreventRemove(hasTake, ({ data }) =>
    setDiscardRequest({ exitAction: data.action }),
  );

  // The Player can replace this screen only after a render has ended `usePreventRemove`.
  useEffect(() => {
    if (savedProject !== null) {
      navigation.dispatch(
        StackActions.replace('Player', { projectId: savedProject.id }),
      );
    }
  }, [navigation, savedProject]);

  async function saveAndOpenTake() {
    const project = await saveTake();
    if (project !== null) {
      setSavedProject(project);
    }
  }

  async function confirmDiscard({ exitAction }: DiscardRequest) {
    await discardTake();
    setDiscardRequest(null);
    if (exitAction) {
      await waitForDialogDismissal();
      navigation.dispatch(exitAction);
    } else {
      onRetake?.();
    }
  }

  return (
    <>
      <RecorderHeader isRecording={isRecording} />
      <Content $gap={16}>
        {children}
        <TakeNotice />
        <Controls>
          {status === 'stopped' || isSaving ? (
            <SaveControls
              onSave={saveAndOpenTake}
              onRetake={() => setDiscardRequest({})}
            />
          ) : (
            <RecordButton
              isRecording={isRecording}
              disabled={hasTake ? !isRecording : !onStart}
              onPress={isRecording ? () => stopTake('user') : onStart}
            />
          )}
        </Controls>
      </Content>
      {discardRequest && hasTake && !isSaving && (
        <ConfirmDialog
          title="Discard this take?"
          description="The recording will be deleted. This can’t be undone."
          cancelLabel="Keep"
          confirmLabel="Discard"
          onCancel={() => setDiscardRequest(null)}
          onConfirm={() => confirmDiscard(discardRequest)}
        />
      )}
    </>
  );
}

const Content = styled(Fill)`
  padding: 0 ${SCREEN_MARGIN}px ${SCREEN_MARGIN}px;
`;

const Controls = styled.View`
  justify-content: center;
  min-height: 100px;
`;
