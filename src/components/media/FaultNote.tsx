import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { useTranslate } from '../../hooks/common/useErrors';
import type { Refusal } from '../../storage/media/importMedia';
import { AppText } from '../common/AppText';

// Which file, what is wrong with it, and what to do about that.
export function FaultNote({ fileName, fault }: Refusal) {
  const translate = useTranslate();
  return (
    <View accessible style={styles.note}>
      <AppText size="small" weight="medium">
        {fileName}
      </AppText>
      <AppText weight="bold" tone="wrong">
        {translate(fault.key, fault.values)}
      </AppText>
      <AppText size="small" tone="secondary">
        {fault.advise(translate)}
      </AppText>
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
