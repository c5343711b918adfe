import { FillButton } from '../../components/Button';
import { SpeedSlider } from '../../components/SpeedSlider';
import { Stepper } from '../../components/Stepper';
import { getOverridingLoop } from '../../domain/loops';
import {
  clampPitch,
  MAX_PITCH_SEMITONES,
  MIN_PITCH_SEMITONES,
} from '../../domain/pitch';
import { formatPitch } from '../../format/numbers';
import { usePlaybackStore, useProjectStore } from '../../state/StoresContext';
import { useLoopActions, useLoopState } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Row } from '../../theme/primitives';

const SPEED_PRESETS = [
  { value: 0.5, label: '0.5×' },
  { value: 0.75, label: '0.75×' },
  { value: 1, label: '1.0×' },
];

export function PlaybackSpeedSlider() {
  const speed = usePlaybackStore(state => state.speed);
  const isOverride = useLoopState(getOverridingLoop) !== null;
  const { setSpeed } = useLoopActions();
  return (
    <SpeedSlider speed={speed} isOverride={isOverride} onChange={setSpeed} />
  );
}

export function SpeedPresets() {
  const speed = usePlaybackStore(state => state.speed);
  const { setSpeed } = useLoopActions();
  return (
    <Row $gap={6} role="radiogroup" aria-label="Speed presets">
      {SPEED_PRESETS.map(({ value, label }) => (
        <FillButton
          key={value}
          role="radio"
          aria-checked={value === speed}
          variant={value === speed ? 'selected' : 'neutral'}
          label={label}
          onPress={() => setSpeed(value)}
        />
      ))}
    </Row>
  );
}

export function PitchStepper() {
  const pitchSemitones = useOpenProject(project => project.pitchSemitones);
  const editProject = useProjectStore(state => state.editProject);
  return (
    <Stepper
      name="pitch"
      value={pitchSemitones}
      min={MIN_PITCH_SEMITONES}
      max={MAX_PITCH_SEMITONES}
      formatValue={formatPitch}
      onChange={value => editProject({ pitchSemitones: clampPitch(value) })}
    />
  );
}
