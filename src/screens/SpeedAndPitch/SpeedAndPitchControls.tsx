import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { SpeedSlider } from '../../components/SpeedSlider';
import { Stepper } from '../../components/Stepper';
import { getOverridingLoop } from '../../domain/loops';
import {
  clampPitch,
  MAX_PITCH_SEMITONES,
  MIN_PITCH_SEMITONES,
} from '../../domain/pitch';
import { SPEED_PRESETS } from '../../domain/speed';
import { formatPitch, formatSpeed } from '../../format/numbers';
import { usePlaybackStore, useProjectStore } from '../../state/StoresContext';
import { useLoopActions, useLoopState } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Row } from '../../theme/primitives';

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
      {SPEED_PRESETS.map(preset => (
        <PresetButton
          key={preset}
          role="radio"
          aria-checked={preset === speed}
          variant={preset === speed ? 'selected' : 'neutral'}
          label={formatSpeed(preset).replace('0×', '×')}
          onPress={() => setSpeed(preset)}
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

const PresetButton = styled(Button)`
  flex: 1;
  padding: 0;
`;
