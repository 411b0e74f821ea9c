import { useCallback, useState, type ReactElement } from 'react';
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
  const renderGridItem = useCallback<SortableGridRenderItem<Item>>(
    ({ item, index }) => renderItem(item, index, drag.unlessDragged),
    [renderItem, drag],
  );
  return (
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
  );
}
