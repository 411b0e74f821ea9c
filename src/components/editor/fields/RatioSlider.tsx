import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../config/theme';
import { clamp, type Range } from '../../../course/limits';
import type { LiveField } from '../../../hooks/editor/useLiveField';
import type { ScreenPoint } from '../../../scene/types';
import { Adjustable } from '../Adjustable';

interface RatioSliderProps extends Pick<LiveField<number>, 'value'> {
  label: string;
  range: Range;
  onSlide(value: number): void;
  onRelease(): void;
}

const THUMB = 26;
const STEP_FACTOR = 1.1;

// A slider for sizes: each stretch of it doubles the value, so small ones are as easy to set as large.
export function RatioSlider({
  label,
  value,
  range,
  onSlide,
  onRelease,
}: RatioSliderProps) {
  const travel = useRef(1);
  const span = range.max / range.min;
  const percent =
    (100 * Math.log(clamp(value, range) / range.min)) / Math.log(span);

  function slide(touched: ScreenPoint) {
    const move = ({ x }: ScreenPoint) =>
      onSlide(
        Number(
          (
            range.min *
            span ** ((touched.x + x - THUMB / 2) / travel.current)
          ).toPrecision(2),
        ),
      );
    return { move, release: onRelease };
  }
  function step(direction: number) {
    onSlide(value * STEP_FACTOR ** direction);
    onRelease();
  }

  return (
    <Adjustable
      label={label}
      value={value}
      range={range}
      onSlide={slide}
      onStep={step}
      onLayout={({ nativeEvent }) =>
        (travel.current = nativeEvent.layout.width - THUMB)
      }
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${percent}%` }]} />
        <View style={[styles.thumb, { left: `${percent}%` }]} />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
  },
  track: {
    height: 10,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  filled: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
