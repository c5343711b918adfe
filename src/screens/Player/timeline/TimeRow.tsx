import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  getActiveLoop,
  getLoopRange,
  type TimeRange,
} from '../../../domain/loops';
import { getRangeDurationMs } from '../../../domain/selection';
import { formatPreciseTime } from '../../../format/preciseTime';
import { formatTime, formatTimeRange } from '../../../format/time';
import { usePlaybackStore } from '../../../state/StoresContext';
import { useLoopActions, useLoopState } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, NumericText, Row } from '../../../theme/primitives';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useIsNarrow } from '../windowSize';
import type { GesturePreview } from './useWaveformGesture';
import { MIN_VIEWPORT_DURATION_MS } from './viewport';

const ZOOM_STEP = 3;

interface TimeRowProps {
  viewport: TimeRange;
  preview: GesturePreview | null;
  onZoom(scale: number): void;
}

export function TimeRow({ viewport, preview, onZoom }: TimeRowProps) {
  const durationMs = useOpenProject(project => project.durationMs);
  const positionText = usePlaybackStore(state =>
    formatTime(preview?.positionMs ?? state.positionMs),
  );
  const visibleMs = getRangeDurationMs(viewport);

  return (
    <Frame>
      <NumericText $size="caption">
        {positionText}
        <Caption> / {formatTime(durationMs)}</Caption>
      </NumericText>
      <Center>
        {preview?.range ? (
          <RangeText numberOfLines={1}>
            {formatPreciseTime(preview.range.startMs)}–
            {formatPreciseTime(preview.range.endMs)}
          </RangeText>
        ) : (
          <ClearRangeButton />
        )}
      </Center>
      <Button
        variant="plain"
        icon="magnify-minus-outline"
        iconColor="textSecondary"
        aria-label="Zoom out"
        disabled={visibleMs >= durationMs}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <Button
        variant="plain"
        icon="magnify-plus-outline"
        iconColor="textSecondary"
        aria-label="Zoom in"
        disabled={visibleMs <= MIN_VIEWPORT_DURATION_MS}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </Frame>
  );
}

/** Shows the A/B range, and clears it when pressed. A saved loop stays saved. */
function ClearRangeButton() {
  const range = useLoopState(getLoopRange);
  const activeLoop = useLoopState(getActiveLoop);
  const { clearRange } = useLoopActions();
  const isNarrow = useIsNarrow();
  if (range === null) {
    return null;
  }

  return (
    <RangeButton
      aria-label={`Clear A/B, ${formatTimeRange(range)}`}
      onPress={clearRange}
    >
      {activeLoop && !isNarrow && (
        <>
          <LoopName numberOfLines={1}>{activeLoop.name}</LoopName>
          <RangeText>·</RangeText>
        </>
      )}
      <RangeText numberOfLines={1}>{formatTimeRange(range)}</RangeText>
      <Icon name="close-circle" color="textSecondary" size={16} />
    </RangeButton>
  );
}

/** The negative margins take the space around the buttons' icons out of the layout. */
const Frame = styled(Row)`
  margin: -4px -12px -6px 0;
`;

const Center = styled(Row)`
  flex: 1;
  justify-content: center;
  padding-left: 8px;
`;

const RangeButton = styled(Touchable)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const RangeText = styled(NumericText).attrs({
  $size: 'caption',
  $color: 'accent',
})`
  flex-shrink: 1;
`;

/** Shrinks before the times beside it do. */
const LoopName = styled(RangeText)`
  flex-shrink: 10000;
`;
