import { LevelBars } from '../../components/LevelBars';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { useIsWindowShort } from '../../components/windowSize';
import { Row } from '../../theme/primitives';

const HIGHLIGHTED_LEVEL_COUNT = 4;

/** The recent input levels, from 0 to 1, with the newest highlighted on the right. */
export function LevelHistory({ levels }: { levels: readonly number[] }) {
  const [width, handleLayout] = useLayoutWidth();
  const height = useIsWindowShort() ? 56 : 136;
  const barLevels = levels.map(level => level ** 2);
  const highlightedWidth = (width * HIGHLIGHTED_LEVEL_COUNT) / levels.length;

  return (
    <Row onLayout={handleLayout}>
      <LevelBars
        levels={barLevels.slice(0, -HIGHLIGHTED_LEVEL_COUNT)}
        color="accent"
        width={width - highlightedWidth}
        height={height}
      />
      <LevelBars
        levels={barLevels.slice(-HIGHLIGHTED_LEVEL_COUNT)}
        color="textPrimary"
        width={highlightedWidth}
        height={height}
      />
    </Row>
  );
}
