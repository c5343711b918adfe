import { chunk, clamp } from 'es-toolkit';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { getRepeatingRange } from '../../domain/loops';
import { getBeatsPerBar, groupIntoBars } from '../../music/beats';
import { getChordDisplay } from '../../music/chordDisplay';
import { useLoopState } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { BEAT_ROW_HEIGHT, BeatRow, getBarsPerRow } from './BeatRow';
import type { ChartBeat } from './useChart';

/** How long the grid stops following playback after the user has scrolled it. */
const FOLLOW_DELAY_MS = 4000;
/** A longer scroll is not animated, because it would render every row that it passes. */
const MAX_ANIMATED_ROW_COUNT = 4;

interface BeatGridProps {
  beats: readonly ChartBeat[];
  currentIndex: number;
}

/** Every bar of the song, scrolled so that the current row is second from the top. */
export function BeatGrid({ beats, currentIndex }: BeatGridProps) {
  // Deferred, because a change of either can render every cell again.
  const display = useDeferredValue(useOpenProject(getChordDisplay));
  const repeatingRange = useDeferredValue(useLoopState(getRepeatingRange));
  const beatsPerBar = useMemo(() => getBeatsPerBar(beats), [beats]);
  const barsPerRow = getBarsPerRow(useWindowDimensions().width, beatsPerBar);
  const rows = useMemo(
    () => chunk(groupIntoBars(beats), barsPerRow),
    [beats, barsPerRow],
  );
  const currentRowIndex =
    rows.filter(([firstBar]) => firstBar[0].beatIndex <= currentIndex).length -
    1;

  const listRef = useRef<FlatList>(null);
  const lastDragTimeRef = useRef(0);
  const previousRowIndexRef = useRef(0);

  useEffect(() => {
    const rowDistance = Math.abs(currentRowIndex - previousRowIndexRef.current);
    previousRowIndexRef.current = currentRowIndex;
    if (Date.now() - lastDragTimeRef.current > FOLLOW_DELAY_MS) {
      listRef.current?.scrollToOffset({
        offset: Math.max(currentRowIndex - 1, 0) * BEAT_ROW_HEIGHT,
        animated: rowDistance <= MAX_ANIMATED_ROW_COUNT,
      });
    }
  }, [currentRowIndex]);

  function renderRow(bars: ChartBeat[][]) {
    const startIndex = bars[0][0].beatIndex;
    const endIndex = startIndex + barsPerRow * beatsPerBar;
    return (
      <BeatRow
        bars={bars}
        barsPerRow={barsPerRow}
        beatsPerBar={beatsPerBar}
        display={display}
        repeatingRange={repeatingRange}
        // Clamped, so that a beat renders only the row that contains it.
        currentIndex={clamp(currentIndex, startIndex - 1, endIndex)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      windowSize={3}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={10}
      onScrollBeginDrag={() => (lastDragTimeRef.current = Date.now())}
      getItemLayout={(_rows, index) => ({
        length: BEAT_ROW_HEIGHT,
        offset: index * BEAT_ROW_HEIGHT,
        index,
      })}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={
        <Hint $align="center">
          Tap a beat to jump there. Hold to correct a chord.
        </Hint>
      }
    />
  );
}

const Hint = styled(Caption)`
  padding: 12px ${SCREEN_MARGIN}px 20px;
`;
