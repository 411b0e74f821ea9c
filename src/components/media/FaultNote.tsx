import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useTranslate } from '../../hooks/common/useErrors';
import type { Refusal } from '../../storage/media/importMedia';
import { Typography } from '../common/Typography';

// Which file, what is wrong with it, and what to do about that.
export function FaultNote({ fileName, fault }: Refusal) {
  const translate = useTranslate();
  return (
    <View accessible style={styles.note}>
      <Typography size="small" weight="medium">
        {fileName}
      </Typography>
      <Typography weight="bold" tone="wrong">
        {translate(fault.key, fault.values)}
      </Typography>
      <Typography size="small" tone="secondary">
        {fault.advise(translate)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: space.hair,
    padding: space.gap,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
