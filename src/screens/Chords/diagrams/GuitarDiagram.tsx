import { range } from 'es-toolkit';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Chord } from '../../../domain/chords';
import {
  findGuitarFingering,
  type GuitarFingering,
} from '../../../music/fingerings';
import type { ColorName } from '../../../theme/themes';
import { FONT_FAMILIES } from '../../../theme/tokens';

const STRING_COUNT = 6;
const FRET_COUNT = 4;
const DOT_RADIUS = 4.5;
const MARKER_Y = 5;
const EMPTY_FINGERING: GuitarFingering = { frets: [], barres: [], baseFret: 1 };

const getStringX = (stringIndex: number) => 20 + stringIndex * 12;
const getFretY = (fret: number) => 13 + fret * 16;
const getFingerY = (fret: number) => getFretY(fret - 0.5);

export function GuitarDiagram({
  chord,
  color,
}: {
  chord: Chord;
  color: ColorName;
}) {
  const { colors } = useTheme();
  const { frets, barres, baseFret } =
    findGuitarFingering(chord) ?? EMPTY_FINGERING;

  function renderFinger(fret: number, stringIndex: number) {
    const x = getStringX(stringIndex);
    if (fret < 0) {
      return (
        <Path
          key={stringIndex}
          d={`M${x - 3} ${MARKER_Y - 3}l6 6m0 -6l-6 6`}
          stroke={colors.textSecondary}
        />
      );
    }
    if (fret === 0) {
      return (
        <Circle
          key={stringIndex}
          cx={x}
          cy={MARKER_Y}
          r={3}
          fill="none"
          stroke={colors.textSecondary}
        />
      );
    }
    return (
      <Circle
        key={stringIndex}
        cx={x}
        cy={getFingerY(fret)}
        r={DOT_RADIUS}
        fill={colors[color]}
      />
    );
  }

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 86 80"
      preserveAspectRatio="xMaxYMid meet"
    >
      <G stroke={colors.textSecondary}>
        {range(STRING_COUNT).map(index => (
          <Line
            key={index}
            x1={getStringX(index)}
            x2={getStringX(index)}
            y1={getFretY(0)}
            y2={getFretY(FRET_COUNT)}
          />
        ))}
        {range(FRET_COUNT + 1).map(fret => (
          <Line
            key={fret}
            x1={getStringX(0)}
            x2={getStringX(STRING_COUNT - 1)}
            y1={getFretY(fret)}
            y2={getFretY(fret)}
            strokeWidth={fret === 0 && baseFret === 1 ? 3 : 1}
          />
        ))}
      </G>
      {baseFret > 1 && (
        <Text
          x={13}
          y={getFingerY(1) + 4}
          textAnchor="end"
          fontSize={12}
          fontFamily={FONT_FAMILIES.medium}
          fill={colors.textSecondary}
        >
          {baseFret}
        </Text>
      )}
      {barres.map(fret => (
        <Line
          key={fret}
          x1={getStringX(frets.indexOf(fret))}
          x2={getStringX(frets.lastIndexOf(fret))}
          y1={getFingerY(fret)}
          y2={getFingerY(fret)}
          stroke={colors[color]}
          strokeWidth={2 * DOT_RADIUS}
        />
      ))}
      {frets.map(renderFinger)}
    </Svg>
  );
}
