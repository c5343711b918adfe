import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { BASE_TRACK_KINDS } from '../domain/tracks';

const VIEW_BOX_WIDTH = 128;
const VIEW_BOX_HEIGHT = 104;
const BAR_WIDTH = 13;
const BAR_STRIDE = 23;
const BAR_HEIGHTS = [48, 84, 104, 62, 88, 42];

/** The Partwise mark: one rounded bar in the colour of each base track. */
export function Logo({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      {BASE_TRACK_KINDS.map((kind, index) => (
        <Rect
          key={kind}
          x={index * BAR_STRIDE}
          y={(VIEW_BOX_HEIGHT - BAR_HEIGHTS[index]) / 2}
          width={BAR_WIDTH}
          height={BAR_HEIGHTS[index]}
          rx={BAR_WIDTH / 2}
          fill={colors[kind]}
        />
      ))}
    </Svg>
  );
}
