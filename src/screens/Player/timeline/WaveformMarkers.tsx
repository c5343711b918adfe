import { clamp } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { TimeRange } from '../../../domain/loops';
import { containsTime } from '../../../domain/selection';
import { useProjectStore } from '../../../state/StoresContext';
import { convertTimeToFraction } from './viewport';

/** Beat ticks are omitted when they would be closer than this. */
const MIN_BEAT_SPACING = 6;
const BEAT_TICK_LENGTH = 3;
const DOWNBEAT_TICK_LENGTH = 7;
const LOOP_MARKER_HEIGHT = 3;

interface WaveformMarkersProps {
  viewport: TimeRange;
  width: number;
  height: number;
}

/** Marks the beats along the top edge, and the saved loops along the bottom edge. */
export const WaveformMarkers = memo(
  ({ viewport, width, height }: WaveformMarkersProps) => {
    const { colors } = useTheme();
    const loops = useProjectStore(state => state.loops);
    const beats = useProjectStore(state => state.chordEvents);
    const getX = (timeMs: number) =>
      (clamp(convertTimeToFraction(viewport, timeMs), 0, 1) * width).toFixed(1);

    const visibleBeats = beats.filter(({ timeMs }) =>
      containsTime(viewport, timeMs),
    );
    const markedBeats =
      visibleBeats.length * MIN_BEAT_SPACING <= width ? visibleBeats : [];
    const beatCommands = markedBeats.map(
      ({ timeMs, beatInBar }) =>
        `M${getX(timeMs)} 0v${
          beatInBar === 1 ? DOWNBEAT_TICK_LENGTH : BEAT_TICK_LENGTH
        }`,
    );
    const loopCommands = loops.map(
      ({ startMs, endMs }) =>
        `M${getX(startMs)} ${height - LOOP_MARKER_HEIGHT / 2}H${getX(endMs)}`,
    );

    return (
      <Svg width={width} height={height} aria-hidden>
        <Path d={beatCommands.join('')} stroke={colors.inactive} />
        <Path
          d={loopCommands.join('')}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeWidth={LOOP_MARKER_HEIGHT}
        />
      </Svg>
    );
  },
);
