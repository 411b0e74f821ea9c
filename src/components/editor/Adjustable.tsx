import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Range } from '../../course/limits';
import { useSlide } from '../../hooks/common/useSlide';

interface AdjustableProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  label: string;
  value: number;
  range: Range;
  onSlide: Parameters<typeof useSlide>[0];
  /** A screen reader's swipe up or down. */
  onStep(direction: 1 | -1): void;
  children: ReactNode;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// Something that a finger slides and a screen reader steps.
export function Adjustable({
  label,
  value,
  range,
  onSlide,
  onStep,
  ...view
}: AdjustableProps) {
  return (
    <GestureDetector gesture={useSlide(onSlide)}>
      <View
        {...view}
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        // Native accessibility values are whole numbers, so the exact one goes in the text.
        aria-valuemin={Math.floor(range.min)}
        aria-valuemax={Math.ceil(range.max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={String(value)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      />
    </GestureDetector>
  );
}
