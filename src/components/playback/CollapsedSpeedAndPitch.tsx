import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { formatPitch, formatSpeed } from '../../format/numbers';
import { usePlaybackStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Fill, NumericText, Row, SectionLabel } from '../../theme/primitives';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { TrailingIconButton } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TrainerStatus } from './TrainerStatus';

/** One row that shows the speed and pitch, or the running trainer, and opens their sheet. */
export function CollapsedSpeedAndPitch() {
  const navigation = useNavigation();
  const repeatCount = usePlaybackStore(state => state.trainerRepeatCount);
  const speedText = usePlaybackStore(state => formatSpeed(state.speed));
  const pitchText = useOpenProject(project =>
    formatPitch(project.pitchSemitones),
  );
  const openSheet = () => navigation.navigate('SpeedAndPitch');

  if (repeatCount !== null) {
    return (
      <Row>
        <Fill>
          <TrainerStatus repeatCount={repeatCount} />
        </Fill>
        <TrailingIconButton
          variant="link"
          icon="tune-variant"
          aria-label="Speed and pitch"
          onPress={openSheet}
        />
      </Row>
    );
  }
  return (
    <SummaryFrame
      aria-label={`Speed ${speedText}, pitch ${pitchText}`}
      accessibilityHint="Changes speed and pitch"
      onPress={openSheet}
    >
      <Row $gap={8}>
        <SectionLabel>Speed</SectionLabel>
        <NumericText $weight="semibold">{speedText}</NumericText>
      </Row>
      <Row $gap={8}>
        <SectionLabel>Pitch</SectionLabel>
        <NumericText $weight="semibold">{pitchText}</NumericText>
      </Row>
      <Icon name="tune-variant" color="accent" />
    </SummaryFrame>
  );
}

const SummaryFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  min-height: ${MIN_TOUCH_SIZE}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;
