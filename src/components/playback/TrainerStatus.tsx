import { countRepeatsToTarget } from '../../domain/speedTrainer';
import { formatSpeed } from '../../format/numbers';
import { usePlaybackStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Fill, NumericText, Row } from '../../theme/primitives';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { useIsNarrow } from '../windowSize';

/** The running speed trainer's progress after `repeatCount` completed repeats. */
export function TrainerStatus({ repeatCount }: { repeatCount: number }) {
  const trainer = useOpenProject(project => project.speedTrainer);
  const speed = usePlaybackStore(state => state.speed);
  const stopTrainer = usePlaybackStore(state => state.stopTrainer);
  const { repeatsPerStep, targetSpeed } = trainer;
  const totalRepeatCount = countRepeatsToTarget(trainer);
  const repeatNumber = (repeatCount % repeatsPerStep) + 1;
  const prefix = useIsNarrow() ? '' : 'Repeat ';
  const isAtTarget = repeatCount >= totalRepeatCount;

  return (
    <Row $gap={12}>
      <Fill $gap={4}>
        <Row $gap={4}>
          <Fill>
            <Caption numberOfLines={1}>
              {isAtTarget
                ? 'Target reached'
                : `${prefix}${repeatNumber} of ${repeatsPerStep}`}
            </Caption>
          </Fill>
          <NumericText $weight="semibold" aria-live="polite">
            {formatSpeed(speed)}
            {!isAtTarget && <Caption> to {formatSpeed(targetSpeed)}</Caption>}
          </NumericText>
        </Row>
        <ProgressBar
          aria-label="Speed trainer progress"
          progress={isAtTarget ? 1 : repeatCount / totalRepeatCount}
        />
      </Fill>
      <Button
        variant="plain"
        icon="stop-circle-outline"
        iconSize={28}
        aria-label="Stop training"
        onPress={() => stopTrainer()}
      />
    </Row>
  );
}
