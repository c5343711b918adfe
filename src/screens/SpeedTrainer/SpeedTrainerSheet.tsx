import { round } from 'es-toolkit';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { StepperRow } from '../../components/StepperRow';
import { getActiveLoop, getValidLoopRange } from '../../domain/loops';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../domain/speed';
import {
  countRepeatsToTarget,
  MAX_REPEATS_PER_STEP,
  MAX_TRAINER_SPEED_STEP,
  type SpeedTrainer,
} from '../../domain/speedTrainer';
import { formatSpeed } from '../../format/numbers';
import { formatTimeRange } from '../../format/time';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { usePlaybackStore, useProjectStore } from '../../state/StoresContext';
import { useLoopState } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Column } from '../../theme/primitives';

const SPEED_FIELD = {
  min: MIN_SPEED,
  max: MAX_SPEED,
  step: SPEED_STEP,
  formatValue: formatSpeed,
};

const FIELDS = [
  { ...SPEED_FIELD, field: 'startSpeed', title: 'Start speed' },
  { ...SPEED_FIELD, field: 'targetSpeed', title: 'Target speed' },
  {
    ...SPEED_FIELD,
    field: 'speedStep',
    title: 'Step',
    min: SPEED_STEP,
    max: MAX_TRAINER_SPEED_STEP,
  },
  {
    field: 'repeatsPerStep',
    title: 'Repeats per step',
    min: 1,
    max: MAX_REPEATS_PER_STEP,
  },
] as const;

export function SpeedTrainerSheet() {
  const closeSheet = useCloseScreen();
  const trainer = useOpenProject(project => project.speedTrainer);
  const range = useLoopState(getValidLoopRange);
  const rangeName = useLoopState(getActiveLoop)?.name ?? 'A/B';
  const editProject = useProjectStore(state => state.editProject);
  const isRunning = usePlaybackStore(
    state => state.trainerRepeatCount !== null,
  );
  const toggleTrainer = usePlaybackStore(state =>
    isRunning ? state.stopTrainer : state.startTrainer,
  );
  const hasLoop = range !== null;

  return (
    <Sheet
      title="Speed trainer"
      subtitle={
        hasLoop
          ? `${rangeName} · ${formatTimeRange(range)}`
          : 'Speeds a loop up as it repeats.'
      }
      footer={
        <Button
          variant={isRunning ? 'outlined' : 'primary'}
          isLarge
          icon={isRunning ? 'stop' : 'play'}
          label={isRunning ? 'Stop training' : 'Start training'}
          disabled={!isRunning && !hasLoop}
          onPress={() => {
            toggleTrainer();
            closeSheet();
          }}
        />
      }
    >
      {!hasLoop && (
        <Notice
          color="accent"
          message="Choose a passage first"
          detail="Set A and B under the waveform, or tap a saved loop."
        />
      )}
      <Column>
        {FIELDS.map(({ field, ...rowProps }) => (
          <StepperRow
            key={field}
            {...rowProps}
            value={trainer[field]}
            onChange={value =>
              editProject({
                speedTrainer: { ...trainer, [field]: round(value, 2) },
              })
            }
          />
        ))}
      </Column>
      <Caption aria-live="polite">{describeTrainer(trainer)}</Caption>
    </Sheet>
  );
}

function describeTrainer(trainer: SpeedTrainer): string {
  const repeatCount = countRepeatsToTarget(trainer);
  const targetSpeed = formatSpeed(trainer.targetSpeed);
  if (repeatCount === 0) {
    return `Every repeat plays at ${targetSpeed}.`;
  }
  const unit = repeatCount === 1 ? 'repeat' : 'repeats';
  return `Reaches ${targetSpeed} after ${repeatCount} ${unit}.`;
}
