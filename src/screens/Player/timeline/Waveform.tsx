import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { LevelBars } from '../../../components/LevelBars';
import type { TimeRange } from '../../../domain/loops';
import { usePlayheadMs } from '../../../state/usePlayheadMs';
import { applyOpacity } from '../../../theme/themes';
import { computeWaveformLevels } from '../waveformLevels';
import { convertTimeToFraction } from './viewport';
import { WaveformMarkers } from './WaveformMarkers';

/** The space above and below the bars, for the beat and loop markers. */
const MARKER_HEIGHT = 5;
const BAR_SLOT_WIDTH = 4;
const LINE_WIDTH = 2;

interface WaveformProps {
  peaks: Uint8Array;
  viewport: TimeRange;
  width: number;
  height: number;
  range: TimeRange | null;
  /** Replaces the playhead during a drag. */
  previewPositionMs: number | undefined;
}

/** Draws the song and the playhead. It highlights the A/B range, or else the part played. */
export function Waveform({
  peaks,
  viewport,
  width,
  height,
  range,
  previewPositionMs,
}: WaveformProps) {
  const levels = useMemo(
    () =>
      computeWaveformLevels(
        peaks,
        viewport,
        Math.floor(width / BAR_SLOT_WIDTH),
      ),
    [peaks, viewport, width],
  );
  const barsProps = { levels, width, height: height - 2 * MARKER_HEIGHT };

  const playheadMs = usePlayheadMs();
  const playheadX = useDerivedValue(
    () =>
      convertTimeToFraction(viewport, previewPositionMs ?? playheadMs.get()) *
      width,
  );
  const unplayedWidth = useDerivedValue(() =>
    Math.max(width - playheadX.get(), 0),
  );
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadX.get() }],
  }));
  // Opposite translations move the clipping edge without a layout pass.
  const playedClipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -unplayedWidth.get() }],
  }));
  const playedBarsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: unplayedWidth.get() }],
  }));

  function renderRange({ startMs, endMs }: TimeRange) {
    const [left, right] = [startMs, endMs].map(timeMs =>
      clamp(
        convertTimeToFraction(viewport, timeMs) * width,
        -2 * LINE_WIDTH,
        width + LINE_WIDTH,
      ),
    );
    return (
      <View
        style={[
          styles.layer,
          { left, width: Math.max(right - left, LINE_WIDTH) },
        ]}
      >
        <View style={[styles.layer, { left: -left, width }]}>
          <LevelBars {...barsProps} color="accent" />
        </View>
        <RangeTint />
      </View>
    );
  }

  return (
    <Frame style={{ height }}>
      <View style={styles.layer}>
        <WaveformMarkers viewport={viewport} width={width} height={height} />
      </View>
      <View style={styles.layer}>
        <LevelBars {...barsProps} color="inactive" />
      </View>
      {range ? (
        renderRange(range)
      ) : (
        <Animated.View style={[styles.layer, playedClipStyle]}>
          <Animated.View style={playedBarsStyle}>
            <LevelBars {...barsProps} color="accent" />
          </Animated.View>
        </Animated.View>
      )}
      <Animated.View testID="playhead" style={[styles.layer, playheadStyle]}>
        <PlayheadLine />
      </Animated.View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

const Frame = styled.View`
  overflow: hidden;
`;

const RangeTint = styled.View`
  flex: 1;
  border-left-width: ${LINE_WIDTH}px;
  border-right-width: ${LINE_WIDTH}px;
  border-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => applyOpacity(theme.colors.accent, 0.16)};
`;

const PlayheadLine = styled.View`
  flex: 1;
  width: ${LINE_WIDTH}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
`;
