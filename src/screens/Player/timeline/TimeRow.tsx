import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { useIsNarrow } from '../../../components/windowSize';
import {
  getActiveLoop,
  getLoopRange,
  type TimeRange,
} from '../../../domain/loops';
import { getRangeDurationMs } from '../../../domain/selection';
import {
  formatPreciseTime,
  formatTime,
  formatTimeRange,
} from '../../../format/time';
import { usePlaybackStore } from '../../../state/StoresContext';
import { useLoopActions, useLoopState } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, NumericText, Row } from '../../../theme/primitives';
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
  const range = useLoopState(getLoopRange);
  const activeLoop = useLoopState(getActiveLoop);
  const isNarrow = useIsNarrow();
  const hasSpaceForDuration = !isNarrow || !(preview?.range ?? range);
  const visibleMs = getRangeDurationMs(viewport);

  return (
    <Frame>
      <NumericText $size="caption">
        {positionText}
        {hasSpaceForDuration && <Caption> / {formatTime(durationMs)}</Caption>}
      </NumericText>
      <Center $gap={4}>
        {preview?.range ? (
          <RangeText numberOfLines={1}>
            {formatPreciseTime(preview.range.startMs)}–
            {formatPreciseTime(preview.range.endMs)}
          </RangeText>
        ) : (
          range && (
            <RangeSummary
              range={range}
              name={isNarrow ? undefined : activeLoop?.name}
            />
          )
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

/** The A/B range, and the button that clears it. A saved loop stays saved. */
function RangeSummary({ range, name }: { range: TimeRange; name?: string }) {
  const { clearRange } = useLoopActions();
  return (
    <>
      {name !== undefined && <LoopName numberOfLines={1}>{name} ·</LoopName>}
      <RangeText numberOfLines={1}>{formatTimeRange(range)}</RangeText>
      <ClearButton
        variant="plain"
        icon="close-circle"
        iconColor="textSecondary"
        iconSize={18}
        aria-label="Clear A/B"
        onPress={clearRange}
      />
    </>
  );
}

// The negative margins take the space around the buttons' icons out of the layout.

const Frame = styled(Row)`
  margin: 0 -12px -8px 0;
`;

const ClearButton = styled(Button)`
  margin: 0 -4px 0 -12px;
`;

const Center = styled(Row)`
  flex: 1;
  justify-content: center;
  padding-left: 12px;
`;

const RangeText = styled(NumericText).attrs({
  $size: 'caption',
  $color: 'accent',
})`
  flex-shrink: 0;
`;

const LoopName = styled(RangeText)`
  flex-shrink: 1;
`;
