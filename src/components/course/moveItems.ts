import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { MenuItem } from '../common/MenuSheet';

const MOVES = [
  { by: -1, icon: ArrowUp, title: 'course.moveEarlier' },
  { by: 1, icon: ArrowDown, title: 'course.moveLater' },
] as const;

/** Menu items that reorder a list without dragging. */
export function moveItems(
  t: TFunction,
  list: readonly { id: string }[],
  movedId: string,
  onReorder: (ids: string[]) => void,
): MenuItem[] {
  const from = list.findIndex(({ id }) => id === movedId);
  const others = list.map(({ id }) => id).filter(id => id !== movedId);
  return MOVES.filter(({ by }) => list[from + by]).map(
    ({ by, icon, title }) => ({
      icon,
      title: t(title),
      onPress: () =>
        onReorder([
          ...others.slice(0, from + by),
          movedId,
          ...others.slice(from + by),
        ]),
    }),
  );
}
