import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { findNextChord } from '../../music/beats';
import { Column, Fill, Row } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { BeatGrid } from './BeatGrid';
import { ChordControls } from './ChordControls';
import { DiagramCard } from './diagrams/DiagramCard';
import { MatchPitchSwitch } from './MatchPitchSwitch';
import type { ChartBeat } from './useChart';
import { useCurrentBeat } from './useCurrentBeat';

/** Shorter screens give the switch's row to the grid. The key selector also has the switch. */
const MIN_HEIGHT_FOR_SWITCH = 640;

export function ChordChart({ beats }: { beats: readonly ChartBeat[] }) {
  const { height } = useWindowDimensions();
  const { currentIndex } = useCurrentBeat(beats);

  return (
    <Fill $gap={8}>
      <Controls $gap={8}>
        <Column $gap={4}>
          <ChordControls />
          {height >= MIN_HEIGHT_FOR_SWITCH && <MatchPitchSwitch />}
        </Column>
        <Row $gap={8}>
          <DiagramCard title="Now" chord={beats[currentIndex]} color="accent" />
          <DiagramCard
            title="Next"
            chord={findNextChord(beats, currentIndex)}
            color="textPrimary"
          />
        </Row>
      </Controls>
      <BeatGrid beats={beats} currentIndex={currentIndex} />
    </Fill>
  );
}

const Controls = styled(Column)`
  padding: 4px ${SCREEN_MARGIN}px 0;
`;
