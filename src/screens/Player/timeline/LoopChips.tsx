import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LoopSegment } from '../../../domain/loops';
import { useProjectStore } from '../../../state/StoresContext';
import { useLoopActions } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { SCREEN_MARGIN } from '../../../theme/tokens';
import { Chip } from '../Chip';

/** How much of the preceding chip stays visible beside the active one. */
const SCROLL_MARGIN = 32;

/** One chip for each saved loop. The row scrolls to the active one. */
export function LoopChips() {
  const loops = useProjectStore(state => state.loops);
  const activeLoopId = useOpenProject(project => project.activeLoopId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByLoopId, setOffsetsByLoopId] = useState<
    Record<string, number>
  >({});
  const setOffset = useCallback(
    (loopId: string, offset: number) =>
      setOffsetsByLoopId(offsets => ({ ...offsets, [loopId]: offset })),
    [],
  );
  const activeOffset =
    activeLoopId === null ? undefined : offsetsByLoopId[activeLoopId];

  useEffect(() => {
    if (activeOffset !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(activeOffset - SCROLL_MARGIN, 0),
      });
    }
  }, [activeOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {loops.map(loop => (
        <LoopChip
          key={loop.id}
          loop={loop}
          isActive={loop.id === activeLoopId}
          onOffsetChange={setOffset}
        />
      ))}
    </ScrollView>
  );
}

interface LoopChipProps {
  loop: LoopSegment;
  isActive: boolean;
  onOffsetChange(loopId: string, offset: number): void;
}

const LoopChip = memo(({ loop, isActive, onOffsetChange }: LoopChipProps) => {
  const { playLoop } = useLoopActions();
  return (
    <Chip
      label={loop.name}
      style={styles.chip}
      accessibilityHint="Plays this loop"
      aria-selected={isActive}
      isSelected={isActive}
      onLayout={event => onOffsetChange(loop.id, event.nativeEvent.layout.x)}
      onPress={() => playLoop(loop)}
    />
  );
});

const styles = StyleSheet.create({
  scrollView: { marginLeft: 4, marginRight: -SCREEN_MARGIN },
  content: { gap: 4, paddingRight: SCREEN_MARGIN },
  chip: { maxWidth: 144 },
});
