import type { TextField } from '../text';
import type { PartColor, PartForm } from './partLooks';

export const TEMPLATE_KINDS = [
  'explain',
  'labelParts',
  'doStep',
  'inOrder',
  'question',
  'warning',
] as const;

export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

/** A point, part, step, answer or precaution. */
export interface PlanRow {
  text: string;
  /** Shown when it is tapped. */
  note?: string;
  form?: PartForm;
  color?: PartColor;
  /** The right answer, or the part that a step works on. */
  isChosen?: boolean;
}

/** What a stage says, with no coordinates. An author's form and a language model both give one. */
export interface StagePlan {
  template: TemplateKind;
  title: string;
  instruction: string;
  heading: string;
  rows: PlanRow[];
}

export interface LessonPlan {
  title: string;
  stages: StagePlan[];
}

export interface CoursePlan {
  title: string;
  description: string;
  lessons: LessonPlan[];
}

/** Which of the course's length limits each text of a plan keeps to. */
export const PLAN_LIMITS = {
  heading: 'feedback',
  row: 'name',
  note: 'feedback',
} as const satisfies Record<string, TextField>;
