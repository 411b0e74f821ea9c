import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/device/gradient';

export function CssGradient({ colors, angle, style }: GradientProps) {
  const gradient = {
    backgroundImage: `linear-gradient(${angle}deg, ${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, gradient]} />;
}
