import styled from 'styled-components/native';
import { getRepeatingRange } from '../../domain/loops';
import { findNextChord } from '../../music/beats';
import { useLoopState } from '../../state/useLoops';
import { Fill, Row } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { BeatGrid } from './BeatGrid';
import { DiagramCard } from './diagrams/DiagramCard';
import type { ChartBeat } from './useChart';
import { useCurrentBeat } from './useCurrentBeat';

/** The part of the Chords screen that follows playback. */
export function ChordChart({ beats }: { beats: readonly ChartBeat[] }) {
  const { currentIndex } = useCurrentBeat(beats);
  const repeatingRange = useLoopState(getRepeatingRange);

  return (
    <Fill $gap={8}>
      <Diagrams $gap={8}>
        <DiagramCard title="Now" chord={beats[currentIndex]} color="accent" />
        <DiagramCard
          title="Next"
          chord={findNextChord(beats, currentIndex, repeatingRange)}
          color="textPrimary"
        />
      </Diagrams>
      <BeatGrid beats={beats} currentIndex={currentIndex} />
    </Fill>
  );
}

const Diagrams = styled(Row)`
  padding: 0 ${SCREEN_MARGIN}px;
`;
