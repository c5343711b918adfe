import { round } from 'es-toolkit';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

/** The fraction of its slot that a bar fills. */
const BAR_WIDTH_FRACTION = 0.58;

interface LevelBarsProps {
  /** From 0 to 1. */
  levels: readonly number[];
  color: ColorName;
  width: number;
  height: number;
}

/** Draws levels as rounded bars around a centre line, in one path. */
export const LevelBars = memo(
  ({ levels, color, width, height }: LevelBarsProps) => {
    const { colors } = useTheme();
    const slotWidth = width / Math.max(levels.length, 1);
    const barWidth = slotWidth * BAR_WIDTH_FRACTION;
    const pathCommands = levels.map((level, index) => {
      const x = round((index + 0.5) * slotWidth, 2);
      // Renderers differ on whether a line of zero length has caps.
      const length = Math.max(round(level * (height - barWidth), 1), 0.1);
      return `M${x} ${round((height - length) / 2, 2)}v${length}`;
    });

    return (
      <Svg width={width} height={height} aria-hidden>
        <Path
          d={pathCommands.join('')}
          stroke={colors[color]}
          strokeWidth={barWidth}
          strokeLinecap="round"
        />
      </Svg>
    );
  },
);
