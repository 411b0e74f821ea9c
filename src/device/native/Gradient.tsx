import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../gradient';

const MIDDLE = { x: 0.5, y: 0.5 };

export function Gradient({ colors, angle, style }: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      useAngle
      angle={angle}
      angleCenter={MIDDLE}
      pointerEvents="none"
      style={style}
    />
  );
}
