import { range } from 'es-toolkit';
import { memo } from 'react';
import styled from 'styled-components/native';
import type { TimeRange } from '../../domain/loops';
import { containsTime } from '../../domain/selection';
import { isChordChange } from '../../music/beats';
import type { ChordDisplay } from '../../music/chordDisplay';
import { Fill, Row } from '../../theme/primitives';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';
import { BEAT_CELL_HEIGHT, BeatCell, getBeatPhase } from './BeatCell';
import type { ChartBeat } from './useChart';

const BAR_GAP = 8;
/** A cell has a margin of 1 itself. */
const ROW_PADDING = SCREEN_MARGIN - 1;

export const BEAT_ROW_HEIGHT = BEAT_CELL_HEIGHT + BAR_GAP;

export function getBarsPerRow(rowWidth: number, beatsPerBar: number): number {
  const halfWidth = (rowWidth - 2 * ROW_PADDING - BAR_GAP) / 2;
  return halfWidth >= beatsPerBar * MIN_TOUCH_SIZE ? 2 : 1;
}

interface BeatRowProps {
  bars: readonly ChartBeat[][];
  barsPerRow: number;
  beatsPerBar: number;
  display: ChordDisplay;
  currentIndex: number;
  repeatingRange: TimeRange | null;
}

/** One row of the grid. A missing bar or beat leaves its space empty. */
export const BeatRow = memo(function BeatRowView({
  bars,
  barsPerRow,
  beatsPerBar,
  display,
  currentIndex,
  repeatingRange,
}: BeatRowProps) {
  function renderBar(bar: readonly ChartBeat[] = []) {
    return range(1, beatsPerBar + 1).map(beatInBar => {
      const index = bar.findIndex(beat => beat.beatInBar === beatInBar);
      return index < 0 ? (
        <Fill key={beatInBar} />
      ) : (
        <BeatCell
          key={beatInBar}
          beat={bar[index]}
          display={display}
          phase={getBeatPhase(bar[index].beatIndex, currentIndex)}
          isChordChange={isChordChange(bar, index)}
          isLooped={
            repeatingRange !== null &&
            containsTime(repeatingRange, bar[index].timeMs)
          }
        />
      );
    });
  }

  return (
    <Frame $gap={BAR_GAP}>
      {range(barsPerRow).map(barIndex => (
        <Bar key={barIndex}>{renderBar(bars[barIndex])}</Bar>
      ))}
    </Frame>
  );
});

const Frame = styled(Row)`
  height: ${BEAT_ROW_HEIGHT}px;
  padding: 0 ${ROW_PADDING}px;
`;

const Bar = styled(Row)`
  flex: 1;
`;
