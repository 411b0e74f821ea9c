import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../config/theme';
import { clamp } from '../../course/limits';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader says. */
  label: string;
  color?: string;
}

const HEIGHT = 8;

export function ProgressBar({
  fraction,
  label,
  color = colors.accent,
}: ProgressBarProps) {
  const percent = Math.round(clamp(fraction, { min: 0, max: 1 }) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect
          width="100%"
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors.border}
        />
        <Rect
          width={`${percent}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, alignSelf: 'stretch' },
});
