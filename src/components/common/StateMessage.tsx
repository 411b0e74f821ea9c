import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
import { Heading } from './Heading';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

// Stands in for content that is empty, unavailable or broken.
export function StateMessage({
  icon: Icon,
  title,
  message,
  tone = 'accent',
  children,
}: StateMessageProps) {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon size={26} color={textColors[tone]} />
      </View>
      <Heading size="large" centered>
        {title}
      </Heading>
      {message ? (
        <Typography size="small" tone="secondary" centered>
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: 6,
    padding: space.gutter,
  },
  badge: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  actions: { gap: space.tight, marginTop: space.tight },
});
