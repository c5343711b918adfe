import { chunk, range } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import {
  getBeatsPerBar,
  groupIntoBars,
  isChordChange,
} from '../../music/beats';
import { getChordDisplay } from '../../music/chordDisplay';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Fill, Row } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { BEAT_CELL_HEIGHT, BeatCell, getBeatPhase } from './BeatCell';
import type { ChartBeat } from './useChart';

const ROW_HEIGHT = BEAT_CELL_HEIGHT + 8;
const MIN_CELL_WIDTH = 40;
/** How long the grid stops following playback after the user has scrolled it. */
const FOLLOW_DELAY_MS = 4000;

interface BeatGridProps {
  beats: readonly ChartBeat[];
  currentIndex: number;
}

/** Every bar of the song, scrolled so that the current row is second from the top. */
export function BeatGrid({ beats, currentIndex }: BeatGridProps) {
  const display = useOpenProject(getChordDisplay);
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const beatsPerBar = useMemo(() => getBeatsPerBar(beats), [beats]);
  const barsPerRow = gridWidth >= 2 * beatsPerBar * MIN_CELL_WIDTH ? 2 : 1;
  const rows = useMemo(
    () => chunk(groupIntoBars(beats), barsPerRow),
    [beats, barsPerRow],
  );
  const currentRowIndex =
    rows.filter(([firstBar]) => firstBar[0].beatIndex <= currentIndex).length -
    1;

  const listRef = useRef<FlatList>(null);
  const lastDragTimeRef = useRef(0);
  const recordDrag = () => {
    lastDragTimeRef.current = Date.now();
  };

  useEffect(() => {
    if (Date.now() - lastDragTimeRef.current > FOLLOW_DELAY_MS) {
      listRef.current?.scrollToOffset({
        offset: Math.max(currentRowIndex - 1, 0) * ROW_HEIGHT,
      });
    }
  }, [currentRowIndex]);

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
        />
      );
    });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      windowSize={3}
      onScrollBeginDrag={recordDrag}
      getItemLayout={(_rows, index) => ({
        length: ROW_HEIGHT,
        offset: index * ROW_HEIGHT,
        index,
      })}
      renderItem={({ item: bars }) => (
        <GridRow $gap={8}>
          {range(barsPerRow).map(barIndex => (
            <Bar key={barIndex}>{renderBar(bars[barIndex])}</Bar>
          ))}
        </GridRow>
      )}
      ListFooterComponent={
        <Hint $align="center">
          Tap a beat to jump there. Hold to correct a chord.
        </Hint>
      }
    />
  );
}

const GridRow = styled(Row)`
  height: ${ROW_HEIGHT}px;
  padding: 0 ${SCREEN_MARGIN - 1}px;
`;

const Bar = styled(Row)`
  flex: 1;
`;

const Hint = styled(Caption)`
  padding: 12px ${SCREEN_MARGIN}px 20px;
`;
