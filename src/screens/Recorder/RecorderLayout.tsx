import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { TakeState } from '../../state/takeStore';
import { Fill } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { RecordButton } from './RecordButton';
import { RecorderHeader } from './RecorderHeader';
import { SaveControls } from './SaveControls';
import { TakeNotice } from './TakeNotice';

interface DiscardRequest {
  /** The navigation that waits for the answer. A retake has none. */
  exitAction?: NavigationAction;
}

interface RecorderLayoutProps {
  take: TakeState;
  canStart: boolean;
  onStart(): void;
  /** The level display or the camera preview. */
  children: ReactNode;
}

/** The parts that audio and video recording share: header, controls, and leaving the screen. */
export function RecorderLayout({
  take,
  canStart,
  onStart,
  children,
}: RecorderLayoutProps) {
  const navigation = useNavigation();
  const { status, savedProjectId } = take;
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(
    null,
  );
  const hasUnsavedTake =
    status !== 'loading' && status !== 'ready' && status !== 'saved';
  const isRecording = status === 'recording';

  usePreventRemove(hasUnsavedTake, ({ data }) =>
    setDiscardRequest({ exitAction: data.action }),
  );

  useEffect(() => {
    if (savedProjectId !== null) {
      navigation.dispatch(
        StackActions.replace('Player', { projectId: savedProjectId }),
      );
    }
  }, [navigation, savedProjectId]);

  async function discardTake({ exitAction }: DiscardRequest) {
    setDiscardRequest(null);
    await take.discardTake();
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }

  return (
    <>
      <RecorderHeader isRecording={isRecording} />
      <Content $gap={16}>
        {children}
        <TakeNotice take={take} />
        <Controls>
          {status === 'stopped' || status === 'saving' || status === 'saved' ? (
            <SaveControls take={take} onRetake={() => setDiscardRequest({})} />
          ) : (
            <RecordButton
              isRecording={isRecording}
              disabled={!isRecording && !(status === 'ready' && canStart)}
              onPress={isRecording ? () => take.stopTake('user') : onStart}
            />
          )}
        </Controls>
      </Content>
      {discardRequest && (
        <ConfirmDialog
          isVisible={isRecording || status === 'stopped'}
          title="Discard this take?"
          description="The recording will be deleted. This can’t be undone."
          cancelLabel="Keep"
          confirmLabel="Discard"
          onCancel={() => setDiscardRequest(null)}
          onConfirm={() => discardTake(discardRequest)}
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
