import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';

interface PillProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A dark capsule that groups a header's bare buttons.
export function Pill({ style, children }: PillProps) {
  return <View style={[styles.pill, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
  },
});
