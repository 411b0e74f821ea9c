import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import type { TemplateValues } from '../../course/templates/form';
import { PLAN_LIMITS, type TemplateKind } from '../../course/templates/plan';
import { TEMPLATES } from '../../course/templates/templates';
import { cleanText } from '../../course/text';
import type { FocusNext } from '../../hooks/templates/useTemplateForm';
import { FormTextField } from '../common/FormTextField';
import { PartFormPicker } from './PartFormPicker';

interface RowFieldsProps {
  kind: TemplateKind;
  control: Control<TemplateValues>;
  index: number;
  rule(): void;
  focusNext: FocusNext;
}

// One point, part, step, answer or precaution, with whatever else its template asks of it.
export function RowFields({
  kind,
  control,
  index,
  rule,
  focusNext,
}: RowFieldsProps) {
  const { t } = useTranslation();
  const { asks } = TEMPLATES[kind];
  const number = index + 1;
  return (
    <View style={asks.length > 0 && styles.group}>
      <FormTextField
        control={control}
        name={`rows.${index}.text`}
        rule={rule}
        label={t(`templates.${kind}.row`, { number })}
        {...focusNext(`rows.${index}.text`)}
      />
      {asks.includes('form') && (
        <Controller
          control={control}
          name={`rows.${index}.form`}
          render={({ field: { value, onChange } }) => (
            <PartFormPicker
              label={t('templates.form', { number })}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {asks.includes('note') && (
        <FormTextField
          control={control}
          name={`rows.${index}.note`}
          rule={typed => cleanText(typed, PLAN_LIMITS.note)}
          label={t('templates.note', { number })}
          placeholder={t('templates.noteExample')}
          {...focusNext(`rows.${index}.note`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: space.tight,
    paddingLeft: space.gap,
    borderLeftWidth: sizes.border,
    borderColor: colors.primary,
  },
});
