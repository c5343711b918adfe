import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import type { TimeRange } from '../../../domain/loops';
import {
  BOUNDARY_NAMES,
  getRangeDurationMs,
  moveBoundary,
  type RangeBoundary,
} from '../../../domain/selection';
import { formatPreciseTime } from '../../../format/time';
import { useLoopActions } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { Text } from '../../../theme/primitives';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../theme/tokens';
import { getAdjustableProps } from '../adjustableProps';
import { useHorizontalDrag } from '../useHorizontalDrag';
import type { WaveformGestureCallbacks } from './useWaveformGesture';
import { convertFractionToTime, convertTimeToFraction } from './viewport';

const ACCESSIBILITY_STEP_MS = 250;

/** How far the touch target reaches into a range that is wide enough for both handles. */
const MAX_INNER_WIDTH = 16;

interface RangeHandleProps extends Pick<WaveformGestureCallbacks, 'onPreview'> {
  boundary: RangeBoundary;
  /** The stored range, from which a drag is measured. */
  range: TimeRange;
  /** Differs from `range` during a drag. */
  displayedRange: TimeRange;
  viewport: TimeRange;
  waveformWidth: number;
}

/** The draggable A or B flag. */
export function RangeHandle({
  boundary,
  range,
  displayedRange,
  viewport,
  waveformWidth,
  onPreview,
}: RangeHandleProps) {
  const durationMs = useOpenProject(project => project.durationMs);
  const { snapTime, resizeRange } = useLoopActions();
  const name = BOUNDARY_NAMES[boundary];

  const getMovedRange = (timeMs: number) =>
    moveBoundary(range, boundary, timeMs, durationMs);

  function getDraggedRange(translationX: number): TimeRange {
    const fraction =
      convertTimeToFraction(viewport, range[boundary]) +
      translationX / waveformWidth;
    return getMovedRange(snapTime(convertFractionToTime(viewport, fraction)));
  }

  const dragGesture = useHorizontalDrag({
    testID: `handle-${name}`,
    onUpdate: ({ translationX }) =>
      onPreview({ range: getDraggedRange(translationX) }),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled) {
        resizeRange(getDraggedRange(translationX));
      }
      onPreview(null);
    },
  });

  // Testing `displayedRange` here would unmount a handle that snaps out of view during its drag.
  if (range[boundary] < viewport.startMs || range[boundary] > viewport.endMs) {
    return null;
  }

  const x =
    convertTimeToFraction(viewport, displayedRange[boundary]) * waveformWidth;
  const rangeWidth =
    (getRangeDurationMs(displayedRange) / getRangeDurationMs(viewport)) *
    waveformWidth;
  const innerWidth = Math.min(rangeWidth / 2, MAX_INNER_WIDTH);
  const isStart = boundary === 'startMs';

  return (
    <GestureDetector gesture={dragGesture}>
      <TouchTarget
        {...getAdjustableProps(
          `Loop point ${name}`,
          formatPreciseTime(range[boundary]),
          direction =>
            resizeRange(
              getMovedRange(
                range[boundary] + direction * ACCESSIBILITY_STEP_MS,
              ),
            ),
        )}
        $isStart={isStart}
        style={{
          left: isStart ? x + innerWidth - MIN_TOUCH_SIZE : x - innerWidth,
          [isStart ? 'paddingRight' : 'paddingLeft']: innerWidth,
        }}
      >
        <Flag $outerSide={isStart ? 'left' : 'right'}>
          <Text
            $size="small"
            $weight="semibold"
            $color="onAccent"
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </Flag>
      </TouchTarget>
    </GestureDetector>
  );
}

const TouchTarget = styled.View<{ $isStart: boolean }>`
  position: absolute;
  top: 0;
  align-items: ${({ $isStart }) => ($isStart ? 'flex-end' : 'flex-start')};
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
`;

/** As wide as the screen margin, which holds it at either end of the song. */
const Flag = styled.View<{ $outerSide: 'left' | 'right' }>`
  align-items: center;
  justify-content: center;
  width: ${SCREEN_MARGIN}px;
  height: 22px;
  ${({ $outerSide }) => `
    border-top-${$outerSide}-radius: ${RADII.badge}px;
    border-bottom-${$outerSide}-radius: ${RADII.badge}px;
  `}
  background-color: ${({ theme }) => theme.colors.accent};
`;
