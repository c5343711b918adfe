import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { FillButton } from '../../components/Button';
import { CollapsedSpeedAndPitch } from '../../components/playback/CollapsedSpeedAndPitch';
import { TrainerStatus } from '../../components/playback/TrainerStatus';
import { Transport } from '../../components/playback/Transport';
import { useIsNarrow } from '../../components/windowSize';
import { usePlaybackStore } from '../../state/StoresContext';
import { Column, Fill, Row, SectionLabel } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import {
  PitchStepper,
  PlaybackSpeedSlider,
  SpeedPresets,
} from '../SpeedAndPitch/SpeedAndPitchControls';
import { useIsShort } from './useIsShort';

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

const Frame = styled(Column)`
  padding: 0 ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;
