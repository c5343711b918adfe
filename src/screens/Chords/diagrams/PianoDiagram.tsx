import { partition, range } from 'es-toolkit';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Chord } from '../../../domain/chords';
import { getPianoKeys } from '../../../music/fingerings';
import { PITCH_CLASS_COUNT } from '../../../music/keys';
import { DARK_THEME, LIGHT_THEME, type ColorName } from '../../../theme/themes';

const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
const KEY_WIDTH = 11;
const KEY_HEIGHT = 50;
const BLACK_KEY_WIDTH = 8;
const BLACK_KEY_HEIGHT = 31;
const DOT_INSET = 7;

/** Two octaves, in semitones above the lowest C. */
const [BLACK_KEYS, WHITE_KEYS] = partition(range(2 * PITCH_CLASS_COUNT), key =>
  BLACK_PITCH_CLASSES.includes(key % PITCH_CLASS_COUNT),
);

function getKeyCenterX(key: number): number {
  const lowerWhiteKeyCount = WHITE_KEYS.filter(
    whiteKey => whiteKey < key,
  ).length;
  return (
    (lowerWhiteKeyCount + (BLACK_KEYS.includes(key) ? 0 : 0.5)) * KEY_WIDTH
  );
}

/** White keys take the light theme's colours and black keys the dark theme's, in either theme. */
export function PianoDiagram({
  chord,
  color,
}: {
  chord: Chord;
  color: ColorName;
}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WHITE_KEYS.length * KEY_WIDTH} ${KEY_HEIGHT}`}
    >
      {WHITE_KEYS.map(key => (
        <Rect
          key={key}
          x={getKeyCenterX(key) - KEY_WIDTH / 2}
          width={KEY_WIDTH}
          height={KEY_HEIGHT}
          rx={1.5}
          fill={LIGHT_THEME.colors.background}
          stroke={LIGHT_THEME.colors.inactive}
        />
      ))}
      {BLACK_KEYS.map(key => (
        <Rect
          key={key}
          x={getKeyCenterX(key) - BLACK_KEY_WIDTH / 2}
          width={BLACK_KEY_WIDTH}
          height={BLACK_KEY_HEIGHT}
          rx={1}
          fill={DARK_THEME.colors.background}
        />
      ))}
      {getPianoKeys(chord).map(key => {
        const [height, theme] = BLACK_KEYS.includes(key)
          ? [BLACK_KEY_HEIGHT, DARK_THEME]
          : [KEY_HEIGHT, LIGHT_THEME];
        return (
          <Circle
            key={key}
            cx={getKeyCenterX(key)}
            cy={height - DOT_INSET}
            r={3.5}
            fill={theme.colors[color]}
          />
        );
      })}
    </Svg>
  );
}
