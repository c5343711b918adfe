import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  const { playLoop } = useLoopActions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByLoopId, setOffsetsByLoopId] = useState<
    Record<string, number>
  >({});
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
        <Chip
          key={loop.id}
          label={loop.name}
          style={styles.chip}
          accessibilityHint="Plays this loop"
          aria-selected={loop.id === activeLoopId}
          isSelected={loop.id === activeLoopId}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByLoopId(offsets => ({ ...offsets, [loop.id]: layout.x }))
          }
          onPress={() => playLoop(loop)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginLeft: 4, marginRight: -SCREEN_MARGIN },
  content: { gap: 4, paddingRight: SCREEN_MARGIN },
  chip: { maxWidth: 144 },
});
