import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  radii,
  sizes,
  textColors,
  type Tone,
} from '../../config/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Without the dark disc, for use inside a pill, row or sheet. */
  bare?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  tone = 'primary',
  bare,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, !bare && styles.disc, style]}
    >
      <Icon size={sizes.icon} color={textColors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: colors.glass },
});
