import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { isChordChange } from '../../music/beats';
import { getChordDisplay } from '../../music/chordDisplay';
import { useOpenProject } from '../../state/useOpenProject';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { BEAT_CELL_HEIGHT, BeatCell, getBeatPhase } from './BeatCell';
import type { ChartBeat } from './useChart';
import { useCurrentBeat } from './useCurrentBeat';

const PAST_CELL_COUNT = 2;
/** Cells rendered beyond each edge, which slide into view before React renders again. */
const OVERSCAN_CELL_COUNT = 2;
const SLIDE_TIMING = { duration: 140 };

/** A row of beats that slides one cell per beat. Only the cells near the playhead exist. */
export function ScrollingBeats({ beats }: { beats: readonly ChartBeat[] }) {
  const display = useOpenProject(getChordDisplay);
  const { sharedIndex, currentIndex } = useCurrentBeat(beats);
  const [width, handleLayout] = useLayoutWidth();
  const visibleCount = Math.max(
    Math.floor(width / MIN_TOUCH_SIZE),
    PAST_CELL_COUNT + 1,
  );
  const cellWidth = width / visibleCount;

  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(
          -getFirstVisibleIndex(sharedIndex.get()) * cellWidth,
          SLIDE_TIMING,
        ),
      },
    ],
  }));

  const firstVisibleIndex = getFirstVisibleIndex(currentIndex);
  const renderedBeats = beats.slice(
    Math.max(firstVisibleIndex - OVERSCAN_CELL_COUNT, 0),
    firstVisibleIndex + visibleCount + OVERSCAN_CELL_COUNT,
  );

  return (
    <Viewport onLayout={handleLayout}>
      <Animated.View
        style={[
          { width: beats.length * cellWidth, height: BEAT_CELL_HEIGHT },
          slideStyle,
        ]}
      >
        {renderedBeats.map(beat => (
          <Slot
            key={beat.id}
            style={{ left: beat.beatIndex * cellWidth, width: cellWidth }}
          >
            <BeatCell
              beat={beat}
              display={display}
              phase={getBeatPhase(beat.beatIndex, currentIndex)}
              isChordChange={isChordChange(beats, beat.beatIndex)}
            />
          </Slot>
        ))}
      </Animated.View>
    </Viewport>
  );
}

function getFirstVisibleIndex(currentIndex: number): number {
  'worklet';
  return Math.max(currentIndex - PAST_CELL_COUNT, 0);
}

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Slot = styled.View`
  position: absolute;
  flex-direction: row;
`;
