import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button, FillButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatPitch, formatSpeed } from '../../format/numbers';
import { usePlaybackStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import {
  Column,
  Fill,
  NumericText,
  Row,
  SectionLabel,
} from '../../theme/primitives';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';
import {
  PitchStepper,
  PlaybackSpeedSlider,
  SpeedPresets,
} from '../SpeedAndPitch/SpeedAndPitchControls';
import { TrainerStatus } from './TrainerStatus';
import { Transport } from './Transport';
import { useIsNarrow, useIsShort } from './windowSize';

const ROUTE_BUTTONS = [
  { routeName: 'Loops', icon: 'bookmark-multiple-outline' },
  { routeName: 'Chords', icon: 'view-grid-outline' },
  { routeName: 'Export', icon: 'export-variant' },
] as const;

/** The controls that never scroll away: speed, pitch, the transport and the links to other screens. */
export function ControlPanel() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();

  return (
    <Frame $gap={6} style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      {isNarrow || isShort ? (
        <CollapsedSpeedAndPitch />
      ) : (
        <ExpandedSpeedAndPitch />
      )}
      <Transport />
      <Row $gap={8}>
        {ROUTE_BUTTONS.map(({ routeName, icon }) => (
          <FillButton
            key={routeName}
            icon={isNarrow ? undefined : icon}
            iconColor="accent"
            iconSize={20}
            label={routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Row>
    </Frame>
  );
}

function ExpandedSpeedAndPitch() {
  const repeatCount = usePlaybackStore(state => state.trainerRepeatCount);
  return (
    <Column>
      {repeatCount === null ? (
        <PlaybackSpeedSlider />
      ) : (
        <TrainerStatus repeatCount={repeatCount} />
      )}
      <Row $gap={12}>
        <Fill>
          <SpeedPresets />
        </Fill>
        <Row $gap={8}>
          <SectionLabel aria-hidden>Pitch</SectionLabel>
          <PitchStepper />
        </Row>
      </Row>
    </Column>
  );
}

function CollapsedSpeedAndPitch() {
  const navigation = useNavigation();
  const repeatCount = usePlaybackStore(state => state.trainerRepeatCount);
  const speedText = usePlaybackStore(state => formatSpeed(state.speed));
  const pitchText = useOpenProject(project =>
    formatPitch(project.pitchSemitones),
  );
  const openSheet = () => navigation.navigate('SpeedAndPitch');

  if (repeatCount !== null) {
    return (
      <TrainerRow>
        <Fill>
          <TrainerStatus repeatCount={repeatCount} />
        </Fill>
        <Button
          variant="link"
          icon="tune-variant"
          aria-label="Speed and pitch"
          onPress={openSheet}
        />
      </TrainerRow>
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

const Frame = styled(Column)`
  padding: 0 ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;

/** The margin aligns the last icon with the one in `SummaryFrame`. */
const TrainerRow = styled(Row)`
  margin-right: -11px;
`;

const SummaryFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  min-height: ${MIN_TOUCH_SIZE}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
`;
