import {
  PART_COLORS,
  PART_FORMS,
  type PartColor,
  type PartForm,
} from '../../../../src/course/templates/partLooks';
import { PLAN_LIMITS } from '../../../../src/course/templates/plan';
import { TEMPLATES } from '../../../../src/course/templates/templates';
import { exactly, listOf, oneOf, record, text } from './answerFields';

export interface PropPart {
  name: string;
  purpose: string;
  form: PartForm;
  color: PartColor;
}

interface OutlineLesson {
  title: string;
  goal: string;
  /** The one prop that the lesson's stages share. */
  parts: PropPart[];
}

export interface Outline {
  title: string;
  description: string;
  lessons: OutlineLesson[];
}

const partSchema = record<PropPart>({
  name: text(PLAN_LIMITS.row),
  purpose: text(PLAN_LIMITS.note),
  form: oneOf(Object.keys(PART_FORMS)),
  color: oneOf(Object.keys(PART_COLORS)),
});

const lessonSchema = record<OutlineLesson>({
  title: text('title'),
  goal: text(PLAN_LIMITS.note),
  parts: listOf(partSchema, TEMPLATES.labelParts.rows),
});

export const outlineSchema = (lessons: number) =>
  record<Outline>({
    title: text('title'),
    description: text('description'),
    lessons: listOf(lessonSchema, exactly(lessons)),
  });
