import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  /** Evenly spaced stops. */
  colors: readonly string[];
  /** Degrees clockwise from "towards the top", as in CSS. */
  angle: number;
  style?: StyleProp<ViewStyle>;
}
