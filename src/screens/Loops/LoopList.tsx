import { startTransition, useEffect, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { DeferredMount } from '../../components/DeferredMount';
import type { LoopSegment } from '../../domain/loops';
import { useProjectStore } from '../../state/StoresContext';
import { useLoopActions } from '../../state/useLoops';
import { LOOP_ROW_HEIGHT, LoopRow } from './LoopRow';

/** The sortable grid has no virtualization, so its rows are added in batches. */
const BATCH_ROW_COUNT = 5;

const renderLoop: SortableGridRenderItem<LoopSegment> = ({ item, index }) => (
  <LoopRow loop={item} index={index} />
);

export function LoopList() {
  const loops = useProjectStore(state => state.loops);
  const { moveLoop } = useLoopActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [rowCount, setRowCount] = useState(BATCH_ROW_COUNT);

  useEffect(() => {
    if (rowCount < loops.length) {
      startTransition(() => setRowCount(rowCount + BATCH_ROW_COUNT));
    }
  }, [rowCount, loops.length]);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={{ minHeight: loops.length * LOOP_ROW_HEIGHT }}
    >
      <DeferredMount>
        <Sortable.Grid
          data={loops.slice(0, rowCount)}
          renderItem={renderLoop}
          scrollableRef={scrollViewRef}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          onDragEnd={({ fromIndex, toIndex }) => moveLoop(fromIndex, toIndex)}
        />
      </DeferredMount>
    </Animated.ScrollView>
  );
}
