import styled from 'styled-components/native';
import { NO_CHORD, type Chord } from '../../../domain/chords';
import {
  formatChord,
  getChordDisplay,
  getDisplayedChord,
} from '../../../music/chordDisplay';
import { useSettingsStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { Card, Fill, Row, SectionLabel, Text } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';
import type { FONT_SIZES } from '../../../theme/tokens';
import { GuitarDiagram } from './GuitarDiagram';
import { PianoDiagram } from './PianoDiagram';

interface DiagramCardProps {
  title: string;
  chord: Chord | undefined;
  color: ColorName;
}

/** A chord's symbol, and how to play it on the chosen instrument. */
export function DiagramCard({
  title,
  chord = NO_CHORD,
  color,
}: DiagramCardProps) {
  const instrument = useSettingsStore(state => state.chordInstrument);
  const display = useOpenProject(getChordDisplay);
  const displayedChord = getDisplayedChord(chord, display);
  const label = chord.quality === 'N' ? '–' : formatChord(chord, display);
  const [symbol, bass] = label.split('/');

  return (
    <Frame
      accessible
      aria-label={`${title}: ${chord.quality === 'N' ? 'no chord' : label}`}
    >
      {instrument === 'guitar' ? (
        <SideBySide>
          <SymbolColumn>
            <SectionLabel>{title}</SectionLabel>
            <SymbolText $color={color} $size={getSymbolSize(symbol)}>
              {symbol}
            </SymbolText>
            {bass !== undefined && (
              <SymbolText $color={color}>/{bass}</SymbolText>
            )}
          </SymbolColumn>
          <Fill>
            <GuitarDiagram chord={displayedChord} color={color} />
          </Fill>
        </SideBySide>
      ) : (
        <Fill $gap={4}>
          <Row $gap={8}>
            <Fill>
              <SectionLabel>{title}</SectionLabel>
            </Fill>
            <SymbolText $color={color} $size="heading">
              {label}
            </SymbolText>
          </Row>
          <Fill>
            <PianoDiagram chord={displayedChord} color={color} />
          </Fill>
        </Fill>
      )}
    </Frame>
  );
}

function getSymbolSize(symbol: string): keyof typeof FONT_SIZES {
  return symbol.length <= 3 ? 'display' : 'heading';
}

const Frame = styled(Card)`
  flex: 1;
  height: 100px;
  padding: 8px 12px 12px;
`;

const SideBySide = styled(Fill)`
  flex-direction: row;
`;

const SymbolColumn = styled.View`
  justify-content: center;
  min-width: 42%;
`;

const SymbolText = styled(Text).attrs({
  $weight: 'medium',
  allowFontScaling: false,
})``;
