import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  sizes,
  space,
  textColors,
  type Tone,
} from '../../config/theme';
import { Typography } from './Typography';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

// One line about the state of things, with the way to change it.
export function Banner({
  icon: Icon,
  message,
  tone = 'accent',
  action,
}: BannerProps) {
  return (
    <View style={[styles.banner, { borderColor: textColors[tone] }]}>
      <Icon size={18} color={textColors[tone]} />
      <Typography size="small" aria-live="polite" style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography size="small" weight="bold" tone={tone}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    minHeight: sizes.touch,
    paddingHorizontal: space.gap,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.sheet,
  },
  message: { flex: 1, paddingVertical: space.tight },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
