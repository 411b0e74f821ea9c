import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Stands where the icon would. */
  leading?: ReactNode;
  tone?: Tone;
  onPress?(): void;
  disabled?: boolean;
  /** A control of its own at the row's end. Without one, a row that can be pressed has a chevron; null hides that too. */
  trailing?: ReactNode;
}

// Icon, title, subtitle, chevron: the row of settings, menus and sheets.
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  tone,
  onPress,
  disabled,
  trailing,
}: ListRowProps) {
  const content = (
    <>
      {Icon ? (
        <Icon size={22} color={textColors[tone ?? 'secondary']} />
      ) : (
        leading
      )}
      <View style={styles.words}>
        <Typography weight="medium" tone={tone}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography size="caption" tone="secondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
          {trailing === undefined && (
            <ChevronRight size={sizes.icon} color={textColors.faint} />
          )}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.hair,
  },
});
