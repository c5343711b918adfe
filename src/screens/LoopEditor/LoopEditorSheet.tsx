import { useState } from 'react';
import { Button } from '../../components/Button';
import {
  ConfirmDialog,
  waitForDialogDismissal,
} from '../../components/ConfirmDialog';
import { NameField } from '../../components/NameField';
import { Sheet } from '../../components/Sheet';
import { SpeedSlider } from '../../components/SpeedSlider';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import {
  MAX_LOOP_NAME_LENGTH,
  MIN_LOOP_DURATION_MS,
  type LoopSegment,
} from '../../domain/loops';
import { getRangeDurationMs } from '../../domain/selection';
import { formatPreciseTime } from '../../format/time';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { usePlaybackStore, useProjectStore } from '../../state/StoresContext';
import { useLoopActions } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Column, Divider, Fill, Row } from '../../theme/primitives';

const BOUNDARY_STEP_MS = 50;

export function LoopEditorSheet({ route }: ScreenProps<'LoopEditor'>) {
  const closeSheet = useCloseScreen();
  const { loopId } = route.params;
  const loop = useProjectStore(state =>
    state.loops.find(({ id }) => id === loopId),
  );
  const { editLoop, deleteLoop } = useLoopActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (loop === undefined) {
    return null;
  }

  async function confirmDeletion() {
    setIsConfirmingDeletion(false);
    await waitForDialogDismissal();
    closeSheet();
    deleteLoop(loopId);
  }

  return (
    <Sheet
      title="Edit loop"
      subtitle={`${(getRangeDurationMs(loop) / 1000).toFixed(2)} seconds long`}
      footer={
        <Row $gap={8}>
          <Button
            variant="danger"
            isLarge
            label="Delete"
            aria-label="Delete loop"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <Fill>
            <PreviewButton loop={loop} />
          </Fill>
          <Fill>
            <Button
              variant="primary"
              isLarge
              label="Done"
              onPress={closeSheet}
            />
          </Fill>
        </Row>
      }
    >
      <NameField
        label="Name"
        name={loop.name}
        maxLength={MAX_LOOP_NAME_LENGTH}
        onChange={name => editLoop(loopId, { name })}
      />
      <BoundaryFields loop={loop} />
      <Divider />
      <SpeedOverrideField loop={loop} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete “${loop.name}”?`}
          description="The loop is removed from this project. The audio stays as it is."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}

function BoundaryFields({ loop }: { loop: LoopSegment }) {
  const durationMs = useOpenProject(project => project.durationMs);
  const { editLoop } = useLoopActions();
  return (
    <Column>
      <StepperRow
        title="Start (A)"
        value={loop.startMs}
        min={0}
        max={loop.endMs - MIN_LOOP_DURATION_MS}
        step={BOUNDARY_STEP_MS}
        formatValue={formatPreciseTime}
        onChange={startMs => editLoop(loop.id, { startMs })}
      />
      <StepperRow
        title="End (B)"
        value={loop.endMs}
        min={loop.startMs + MIN_LOOP_DURATION_MS}
        max={durationMs}
        step={BOUNDARY_STEP_MS}
        formatValue={formatPreciseTime}
        onChange={endMs => editLoop(loop.id, { endMs })}
      />
    </Column>
  );
}

function SpeedOverrideField({ loop }: { loop: LoopSegment }) {
  const projectSpeed = useOpenProject(project => project.speed);
  const { editLoop } = useLoopActions();
  return (
    <Column>
      <SwitchRow
        title="Own speed"
        subtitle="Replaces the song’s speed while this loop repeats"
        isOn={loop.speedOverride !== null}
        onChange={isOn =>
          editLoop(loop.id, { speedOverride: isOn ? projectSpeed : null })
        }
      />
      {loop.speedOverride !== null && (
        <SpeedSlider
          speed={loop.speedOverride}
          isOverride
          onChange={speedOverride => editLoop(loop.id, { speedOverride })}
        />
      )}
    </Column>
  );
}

/** Plays the loop, so that its boundaries can be adjusted by ear. */
function PreviewButton({ loop }: { loop: LoopSegment }) {
  const isActive = useOpenProject(project => project.activeLoopId === loop.id);
  const isPlaying = usePlaybackStore(state => state.isPlaying) && isActive;
  const pause = usePlaybackStore(state => state.pause);
  const { playLoop } = useLoopActions();
  return (
    <Button
      isLarge
      label={isPlaying ? 'Pause' : 'Listen'}
      onPress={() => (isPlaying ? pause() : playLoop(loop))}
    />
  );
}
