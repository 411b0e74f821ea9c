import { cleanText } from '../text';
import { UserError } from '../UserError';
import { asName } from './cards';
import type { PartForm } from './partLooks';
import { PLAN_LIMITS, type StagePlan, type TemplateKind } from './plan';
import { TEMPLATES } from './templates';

interface RowValues {
  text: string;
  note: string;
  form: PartForm;
}

/** A template's form, as typed. */
export interface TemplateValues {
  heading: string;
  rows: RowValues[];
  /** An index into `rows`. */
  chosen: number | null;
  instruction: string;
}

const FIRST_FORMS: PartForm[] = ['ball', 'drum', 'block', 'pipe'];

const isBlank = (typed: string) => typed.trim() === '';

export const emptyRow = (index: number): RowValues => ({
  text: '',
  note: '',
  form: FIRST_FORMS[index] ?? 'plate',
});

export function cleanHeading(typed: string): string {
  if (isBlank(typed)) {
    throw new UserError('templates.required');
  }
  return cleanText(typed, PLAN_LIMITS.heading);
}

/** A row may stay blank, unless it is chosen, has a note, or is needed to make up the least number. */
export function checkRow(
  kind: TemplateKind,
  { rows, chosen }: TemplateValues,
  index: number,
): void {
  const row = rows[index];
  if (!row || cleanText(row.text, PLAN_LIMITS.row) !== '') {
    return;
  }
  const othersKept = rows.filter(
    ({ text }, other) => other < index || !isBlank(text),
  );
  if (
    index === chosen ||
    !isBlank(row.note) ||
    othersKept.length < TEMPLATES[kind].rows.min
  ) {
    throw new UserError('templates.required');
  }
}

export function planOfForm(
  template: TemplateKind,
  values: TemplateValues,
): StagePlan {
  const heading = cleanHeading(values.heading);
  return {
    template,
    title: asName(heading),
    heading,
    instruction: values.instruction.trim(),
    rows: values.rows
      .map(({ text, note, form }, index) => ({
        text: text.trim(),
        note: note.trim(),
        form,
        // A form with one row offers no choice.
        isChosen: index === (values.chosen ?? 0),
      }))
      .filter(({ text }) => text !== ''),
  };
}
