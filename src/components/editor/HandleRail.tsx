import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { RANGES } from '../../course/limits';
import { useStore } from '../../hooks/common/useStore';
import { useSelectedNumber } from '../../hooks/editor/useSelectedNumber';
import type { Workbench } from '../../hooks/editor/useWorkbench';
import type { Adjustment } from '../../scene/arrange';
import type { ScreenPoint } from '../../scene/types';
import { Pill } from '../common/Pill';
import { Adjustable } from './Adjustable';

interface HandleRailProps {
  bench: Workbench;
}

/** `adjust` takes the points that the finger has gone up. */
const HANDLES = [
  {
    name: 'height',
    icon: MoveVertical,
    field: 'posY',
    range: RANGES.position,
    adjust: (rise: number): Adjustment => ({ move: [0, rise * 0.002, 0] }),
  },
  {
    name: 'turn',
    icon: RotateCw,
    field: 'rotY',
    range: RANGES.rotation,
    adjust: (rise: number): Adjustment => ({ turn: rise }),
  },
  {
    name: 'size',
    icon: Scaling,
    field: 'scale',
    range: RANGES.scale,
    adjust: (rise: number): Adjustment => ({ grow: 1.008 ** rise }),
  },
] as const;

const POINTS_PER_STEP = 15;

// Handles to drag up and down. Height has no gesture of its own, and one finger or a mouse cannot pinch or twist.
export function HandleRail({ bench }: HandleRailProps) {
  const { editor } = bench;
  const canMove = useStore(editor.state, () =>
    editor.selection.some(({ locked }) => !locked),
  );
  return (
    canMove && (
      <Pill style={styles.rail}>
        {HANDLES.map(handle => (
          <Handle key={handle.name} bench={bench} {...handle} />
        ))}
      </Pill>
    )
  );
}

function Handle({
  bench,
  name,
  icon: Icon,
  field,
  range,
  adjust,
}: HandleRailProps & (typeof HANDLES)[number]) {
  const { t } = useTranslation();
  const { value } = useSelectedNumber(bench.editor, field);
  function slide() {
    const grip = bench.gripSelection();
    return (
      grip && { ...grip, move: ({ y }: ScreenPoint) => grip.move(adjust(-y)) }
    );
  }
  function step(direction: number) {
    const grip = bench.gripSelection();
    grip?.move(adjust(direction * POINTS_PER_STEP));
    grip?.release();
  }
  return (
    <Adjustable
      label={t(`editor.handle.${name}`)}
      value={value}
      range={range}
      onSlide={slide}
      onStep={step}
      style={styles.handle}
    >
      <Icon size={sizes.icon} color={colors.accent} />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    flexDirection: 'column',
    right: space.gutter,
    bottom: space.tight,
  },
  handle: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
