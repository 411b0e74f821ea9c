import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { Typography } from './Typography';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

// The whole row is the switch, so it is easy to hit with a gloved thumb.
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Typography weight="medium">{label}</Typography>
        {hint ? (
          <Typography size="caption" tone="secondary">
            {hint}
          </Typography>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: sizes.touch,
  },
  words: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
