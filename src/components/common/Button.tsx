import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  gradients,
  radii,
  sizes,
  space,
  textColors,
  type Tone,
} from '../../config/theme';
import { useDevice } from '../../hooks/common/useDevice';
import { Typography } from './Typography';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, tone: 'primary' },
  secondary: { backgroundColor: colors.surfaceRaised, tone: 'primary' },
  glass: { backgroundColor: colors.glass, tone: 'primary' },
  danger: { backgroundColor: colors.dangerFill, tone: 'primary' },
  link: { backgroundColor: colors.clear, tone: 'link' },
} satisfies Record<string, { backgroundColor: string; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  iconAfter?: boolean;
  /** A second line, such as "Offline" on a button that is disabled for that reason. */
  note?: string;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  iconAfter,
  note,
  compact,
  disabled,
  busy,
  style,
}: ButtonProps) {
  const { Gradient } = useDevice();
  const { backgroundColor, tone } = VARIANTS[variant];
  const color = textColors[tone];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        style,
      ]}
    >
      {variant === 'primary' && (
        <Gradient {...gradients.primary} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.content, iconAfter && styles.reversed]}>
        {(busy || Icon) && (
          <View aria-hidden>
            {busy ? (
              <ActivityIndicator color={color} />
            ) : (
              Icon && <Icon size={compact ? 18 : sizes.icon} color={color} />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Typography
            size={compact ? 'small' : 'body'}
            weight="bold"
            tone={tone}
            centered
          >
            {label}
          </Typography>
          {note ? (
            <Typography size="caption" centered>
              {note}
            </Typography>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: space.gap,
    paddingVertical: space.hair,
    borderRadius: radii.button,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touch },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  reversed: { flexDirection: 'row-reverse' },
  words: { flexShrink: 1 },
});
