import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useIsNarrow } from '../../components/windowSize';
import { getSaveError, MAX_LOOP_COUNT } from '../../domain/loops';
import { formatTimeRange } from '../../format/time';
import { useProjectStore } from '../../state/StoresContext';
import { useLoopActions, useLoopState } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption } from '../../theme/primitives';
import { LoopList } from './LoopList';

export function LoopsSheet() {
  const loopCount = useProjectStore(state => state.loops.length);
  return (
    <Sheet
      title="Loops"
      subtitle={`${loopCount} of ${MAX_LOOP_COUNT} saved`}
      isScrollable={false}
      footer={<SaveControls isAtLimit={loopCount >= MAX_LOOP_COUNT} />}
    >
      {loopCount === 0 ? (
        <EmptyState
          illustration={<Icon name="repeat" color="accent" size={44} />}
          title="No saved loops yet"
          description="Save the passages you practise, and jump between them with one tap."
        />
      ) : (
        <LoopList />
      )}
    </Sheet>
  );
}

function SaveControls({ isAtLimit }: { isAtLimit: boolean }) {
  const selection = useOpenProject(project => project.selection);
  const errorMessage = useLoopState(getSaveError);
  const { saveSelection } = useLoopActions();
  const actionText = useIsNarrow() ? 'Save A/B' : 'Save A/B as a loop';
  const rangeSuffix = selection ? ` · ${formatTimeRange(selection)}` : '';

  return (
    <>
      {errorMessage !== null && (
        <Notice
          color={isAtLimit ? 'warning' : 'danger'}
          message={errorMessage}
          detail={
            isAtLimit
              ? 'Delete one to save another.'
              : 'Move A and B further apart.'
          }
        />
      )}
      {errorMessage === null && selection === null && (
        <Caption $align="center">
          To mark a new passage, tap A and then B while listening, or hold and
          drag on the waveform.
        </Caption>
      )}
      <Button
        variant="primary"
        isLarge
        icon="plus"
        label={actionText + rangeSuffix}
        disabled={selection === null || errorMessage !== null}
        onPress={saveSelection}
      />
    </>
  );
}
