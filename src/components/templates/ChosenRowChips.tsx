import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TemplateValues } from '../../course/templates/form';
import type { TemplateKind } from '../../course/templates/plan';
import { ChoiceChips } from '../common/ChoiceChips';

interface ChosenRowChipsProps {
  kind: TemplateKind;
  control: Control<TemplateValues>;
  count: number;
}

// Picks the right answer, or the part that a step works on, by its number.
export function ChosenRowChips({ kind, control, count }: ChosenRowChipsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'chosen',
    rules: { validate: chosen => chosen !== null || t('templates.chooseOne') },
  });
  return (
    <ChoiceChips
      label={t(
        kind === 'question' ? 'templates.rightAnswer' : 'templates.partToTap',
      )}
      choices={Array.from({ length: count }, (_, value) => ({
        value,
        label: String(value + 1),
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
