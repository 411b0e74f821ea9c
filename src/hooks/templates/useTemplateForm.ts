import { useFieldArray, useForm, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { buildStage } from '../../course/templates/build';
import {
  checkRow,
  emptyRow,
  planOfForm,
  type TemplateValues,
} from '../../course/templates/form';
import type { TemplateKind } from '../../course/templates/plan';
import { TEMPLATES } from '../../course/templates/templates';
import type { Stage } from '../../course/types';

type FieldName = FieldPath<TemplateValues>;

/** Props that let the keyboard's return key move on from this field. */
export type FocusNext = (name: FieldName) => TextInputProps;

export function useTemplateForm(
  kind: TemplateKind,
  onCreate: (stage: Stage) => void,
) {
  const { t } = useTranslation();
  const { asks, rows: limits } = TEMPLATES[kind];
  const { control, formState, getValues, handleSubmit, setFocus } =
    useForm<TemplateValues>({
      defaultValues: {
        heading: '',
        rows: Array.from({ length: limits.usual }, (_, index) =>
          emptyRow(index),
        ),
        chosen: null,
        instruction: t(`templates.${kind}.instruction`),
      },
    });
  const { fields: rows, append } = useFieldArray({ control, name: 'rows' });

  const typingOrder: FieldName[] = [
    'heading',
    ...rows.flatMap((_, index): FieldName[] =>
      asks.includes('note')
        ? [`rows.${index}.text`, `rows.${index}.note`]
        : [`rows.${index}.text`],
    ),
  ];
  const focusNext: FocusNext = name => {
    const next = typingOrder[typingOrder.indexOf(name) + 1];
    return next
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(next),
        }
      : { returnKeyType: 'done' };
  };

  return {
    control,
    rows,
    focusNext,
    isDirty: formState.isDirty,
    lacksChoice: formState.errors.chosen !== undefined,
    addRow: () => append(emptyRow(rows.length)),
    checkRow: (index: number) => checkRow(kind, getValues(), index),
    submit: handleSubmit(values =>
      onCreate(buildStage(planOfForm(kind, values))),
    ),
  };
}
