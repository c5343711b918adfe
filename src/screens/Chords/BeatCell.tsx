import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../format/time';
import { formatChord, type ChordDisplay } from '../../music/chordDisplay';
import { useStores } from '../../state/StoresContext';
import { Text } from '../../theme/primitives';
import { applyOpacity, getTint, type ColorName } from '../../theme/themes';
import { FONT_SIZES, RADII } from '../../theme/tokens';
import type { ChartBeat } from './useChart';

export const BEAT_CELL_HEIGHT = 46;

const ACCESSIBILITY_ACTIONS = [{ name: 'correct', label: 'Correct chord' }];

type BeatPhase = 'past' | 'current' | 'future';

const TEXT_COLORS: Record<BeatPhase, ColorName> = {
  past: 'textSecondary',
  current: 'onAccent',
  future: 'textPrimary',
};

export function getBeatPhase(
  beatIndex: number,
  currentIndex: number,
): BeatPhase {
  if (beatIndex === currentIndex) {
    return 'current';
  }
  return beatIndex < currentIndex ? 'past' : 'future';
}

interface BeatCellProps {
  beat: ChartBeat;
  display: ChordDisplay;
  phase: BeatPhase;
  isChordChange: boolean;
  /** Whether the beat is inside the A/B range that repeats. */
  isLooped?: boolean;
}

/** One beat. It names its chord where the chord starts, and while it is heard. */
export const BeatCell = memo(function BeatCellView({
  beat,
  display,
  phase,
  isChordChange,
  isLooped = false,
}: BeatCellProps) {
  const navigation = useNavigation();
  const { playback } = useStores();
  const label = formatChord(beat, display);
  const [symbol, bass] = label.split('/');
  const color = TEXT_COLORS[phase];
  const openEditor = () =>
    navigation.navigate('ChordEditor', { beatIndex: beat.beatIndex });

  return (
    <Target
      aria-label={`${beat.quality === 'N' ? 'No chord' : label}, beat ${
        beat.beatInBar
      }, ${formatTime(beat.timeMs)}`}
      aria-selected={phase === 'current'}
      accessibilityHint={isLooped ? 'In the loop' : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openEditor}
      onPress={() => playback.getState().seekTo(beat.timeMs)}
      onLongPress={openEditor}
    >
      <Tile $isCurrent={phase === 'current'}>
        {isLooped && <LoopMark />}
        {isChordChange || phase === 'current' ? (
          <>
            <SymbolText $color={color} $size={getSymbolSize(symbol)}>
              {symbol}
            </SymbolText>
            {bass !== undefined && (
              <SymbolText $color={color} $size="small">
                /{bass}
              </SymbolText>
            )}
          </>
        ) : (
          <RepeatDot />
        )}
        {beat.isCorrected && <CorrectionMark $color={color} />}
      </Tile>
    </Target>
  );
});

function getSymbolSize(symbol: string): keyof typeof FONT_SIZES {
  if (symbol.length <= 2) {
    return 'heading';
  }
  return symbol.length === 3 ? 'body' : 'small';
}

const Target = styled(Touchable)`
  flex: 1;
  height: ${BEAT_CELL_HEIGHT}px;
`;

const Tile = styled.View<{ $isCurrent: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  margin: 0 1px;
  border-radius: ${RADII.badge}px;
  background-color: ${({ theme, $isCurrent }) =>
    $isCurrent ? theme.colors.accent : theme.colors.panel};
`;

/** The negative margin lets the longest symbols pass the tile's edge and stay whole. */
const SymbolText = styled(Text).attrs({
  $weight: 'semibold',
  allowFontScaling: false,
})`
  margin: -1px -8px;
`;

const LoopMark = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-width: 1px;
  border-radius: ${RADII.badge}px;
  border-color: ${({ theme }) => applyOpacity(theme.colors.accent, 0.6)};
  background-color: ${({ theme }) => getTint(theme, 'accent')};
`;

const RepeatDot = styled.View`
  width: 4px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.inactive};
`;

const CorrectionMark = styled.View<{ $color: ColorName }>`
  position: absolute;
  bottom: 2px;
  width: 16px;
  height: 2px;
  border-radius: 1px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
