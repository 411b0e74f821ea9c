import { useController, type Control } from 'react-hook-form';
import type { TemplateValues } from '../../course/templates/form';
import { ChoiceChips } from '../common/ChoiceChips';

interface ChosenRowChipsProps {
  label: string;
  control: Control<TemplateValues>;
  count: number;
}

// Picks the right answer, or the part that a step works on, by its number.
export function ChosenRowChips({ label, control, count }: ChosenRowChipsProps) {
  const { field } = useController({
    control,
    name: 'chosen',
    rules: { validate: chosen => chosen !== null },
  });
  return (
    <ChoiceChips
      label={label}
      choices={Array.from({ length: count }, (_, value) => ({
        value,
        label: String(value + 1),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
