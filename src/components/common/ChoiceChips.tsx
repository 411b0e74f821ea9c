import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { Typography } from './Typography';
import { Field } from './Field';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  hint?: string;
  error?: string;
}

// One of a few choices, all in view, so that choosing takes one tap.
export function ChoiceChips<Value extends string | number>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceChipsProps<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {choices.map(choice => (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, choice.value === value && styles.chosen]}
          >
            <Typography size="small" weight="medium" centered numberOfLines={2}>
              {choice.label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  chip: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.gap,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary },
});
