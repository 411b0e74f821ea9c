import { useCallback, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { space } from '../../config/theme';
import { useIncrementalCount } from '../../hooks/common/useIncrementalCount';

interface ReorderGridProps<Item> {
  items: Item[];
  columns: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** `unlessDragged` wraps a press handler, since lifting the finger after a drag is no tap. */
  renderItem(
    item: Item,
    index: number,
    unlessDragged: (onPress: () => void) => () => void,
  ): ReactElement;
  onReorder(ids: string[]): void;
}

const SETTLE_MS = 300;
const MOUNT_BATCH_SIZE = 8;

function createDragWatch() {
  let quietFrom = 0;
  return {
    started: () => (quietFrom = Infinity),
    ended: () => (quietFrom = Date.now() + SETTLE_MS),
    unlessDragged: (onPress: () => void) => () =>
      Date.now() >= quietFrom && onPress(),
  };
}

// Hold an item, then drag it to its new place.
export function ReorderGrid<Item extends { id: string }>({
  items,
  columns,
  scrollRef,
  renderItem,
  onReorder,
}: ReorderGridProps<Item>) {
  const [drag] = useState(createDragWatch);
  // Sortable.Grid is not virtualized.
  const mountedCount = useIncrementalCount(items.length, MOUNT_BATCH_SIZE);
  const [minItemHeight, setMinItemHeight] = useState<number | null>(null);
  // Reserves space for unmounted rows, so that the controls below the grid do not move.
  const rowCount = Math.ceil(items.length / columns);
  const minHeight = rowCount * ((minItemHeight ?? 0) + space.gap) - space.gap;

  const recordItemHeight = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { height } = nativeEvent.layout;
    setMinItemHeight(previous => Math.min(previous ?? height, height));
  }, []);
  const renderGridItem = useCallback<SortableGridRenderItem<Item>>(
    ({ item, index }) => (
      <View onLayout={recordItemHeight}>
        {renderItem(item, index, drag.unlessDragged)}
      </View>
    ),
    [renderItem, drag, recordItemHeight],
  );
  return (
    <View style={{ minHeight }}>
      <Sortable.Grid
        data={items.slice(0, mountedCount)}
        columns={columns}
        rowGap={space.gap}
        columnGap={space.gap}
        scrollableRef={scrollRef}
        activeItemScale={1.03}
        dragActivationDelay={300}
        itemEntering={null}
        itemExiting={null}
        renderItem={renderGridItem}
        onDragStart={drag.started}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          drag.ended();
          if (fromIndex !== toIndex) {
            const reordered = [...data, ...items.slice(data.length)];
            onReorder(reordered.map(({ id }) => id));
          }
        }}
      />
    </View>
  );
}
