import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ELEMENT_COLORS } from '../../../config/elementColors';
import { colors, radii, sizes } from '../../../config/theme';
import { readColor } from '../../../course/edits/typedValues';
import {
  useLiveField,
  type LiveField,
} from '../../../hooks/editor/useLiveField';
import { TextField } from '../../common/TextField';
import { Touchable } from '../../common/Touchable';

const SWATCHES = Object.keys(ELEMENT_COLORS) as (keyof typeof ELEMENT_COLORS)[];

export function ColorSwatches({ value, onChange }: LiveField<string>) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.look.color')}
      style={styles.swatches}
    >
      {SWATCHES.map(name => {
        const color = ELEMENT_COLORS[name];
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`editor.color.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color, null)}
            style={[styles.ring, color === value && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function ColorCodeField(field: LiveField<string>) {
  const { t } = useTranslation();
  const input = useLiveField(field, { show: String, read: readColor });
  return (
    <TextField
      {...input}
      label={t('editor.look.color')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
    />
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
