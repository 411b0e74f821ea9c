import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../config/theme';
import { Typography } from './Typography';

interface NumberBadgeProps {
  number: number;
  style?: StyleProp<ViewStyle>;
}

export function NumberBadge({ number, style }: NumberBadgeProps) {
  return (
    <View style={[styles.badge, style]}>
      <Typography size="small" weight="bold">
        {number}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
});
