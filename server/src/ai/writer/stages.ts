import Joi from 'joi';
import {
  PLAN_LIMITS,
  TEMPLATE_KINDS,
  type PlanRow,
  type StagePlan,
  type TemplateKind,
} from '../../../../src/course/templates/plan';
import { TEMPLATES } from '../../../../src/course/templates/templates';
import { alphabetical } from '../../../../src/course/templates/textLayouts';
import { exactly, listOf, oneOf, record, text } from './answerFields';
import type { PropPart } from './outline';

interface Choice {
  text: string;
  feedback: string;
}

/** Each template's rows, under names that tell a model what to write. */
interface RowFields {
  explain: { points: string[] };
  labelParts: {};
  doStep: { partNumber: number };
  inOrder: { steps: Choice[] };
  question: { rightAnswer: Choice; wrongAnswers: Choice[] };
  warning: { precautions: string[] };
}

export type WrittenStage<Kind extends TemplateKind = TemplateKind> = {
  [Each in Kind]: Omit<StagePlan, 'template' | 'rows'> & {
    template: Each;
  } & RowFields[Each];
}[Kind];

export interface WrittenLesson {
  stages: WrittenStage[];
}

interface RowFormat<Fields> {
  fields(parts: PropPart[]): Record<keyof Fields, Joi.Schema>;
  toRows(written: Fields, parts: PropPart[]): PlanRow[];
}

const line = text(PLAN_LIMITS.row);
const feedback = text(PLAN_LIMITS.note);
const choice = record<Choice>({ text: line, feedback });
const wrongAnswer = record<Choice>({
  text: line.invalid(Joi.ref('rightAnswer.text', { ancestor: 3 })),
  feedback,
});
const answers = TEMPLATES.question.rows;

const lineRow = (words: string): PlanRow => ({ text: words });
const choiceRow = (written: Choice): PlanRow => ({
  text: written.text,
  note: written.feedback,
});
const partRow = ({ name, purpose, ...look }: PropPart): PlanRow => ({
  text: name,
  note: purpose,
  ...look,
});

const ROW_FORMATS: { [Kind in TemplateKind]: RowFormat<RowFields[Kind]> } = {
  explain: {
    fields: () => ({ points: listOf(line, TEMPLATES.explain.rows) }),
    toRows: ({ points }) => points.map(lineRow),
  },
  labelParts: {
    fields: () => ({}),
    toRows: (_, parts) => parts.map(partRow),
  },
  doStep: {
    fields: parts => ({
      partNumber: Joi.number().integer().min(1).max(parts.length),
    }),
    toRows: ({ partNumber }, parts) =>
      parts.map((part, index) => ({
        ...partRow(part),
        isChosen: index + 1 === partNumber,
      })),
  },
  inOrder: {
    fields: () => ({
      steps: listOf(choice, TEMPLATES.inOrder.rows).unique('text'),
    }),
    toRows: ({ steps }) => steps.map(choiceRow),
  },
  question: {
    fields: () => ({
      rightAnswer: choice,
      wrongAnswers: listOf(wrongAnswer, {
        min: answers.min - 1,
        max: answers.max - 1,
      }).unique('text'),
    }),
    toRows: ({ rightAnswer, wrongAnswers }) =>
      alphabetical([
        { ...choiceRow(rightAnswer), isChosen: true },
        ...wrongAnswers.map(choiceRow),
      ]),
  },
  warning: {
    fields: () => ({ precautions: listOf(line, TEMPLATES.warning.rows) }),
    toRows: ({ precautions }) => precautions.map(lineRow),
  },
};

export function lessonSchema(stageCount: number, parts: PropPart[]) {
  const stage = Joi.alternatives(
    TEMPLATE_KINDS.map(kind =>
      record({
        template: oneOf([kind]),
        title: text('title'),
        heading: text(PLAN_LIMITS.heading),
        ...ROW_FORMATS[kind].fields(parts),
        instruction: text('instruction'),
      }),
    ),
  );
  return record<WrittenLesson>({ stages: listOf(stage, exactly(stageCount)) });
}

export function toStagePlan<Kind extends TemplateKind>(
  written: WrittenStage<Kind>,
  parts: PropPart[],
): StagePlan {
  const { title, heading, instruction } = written;
  const template: Kind = written.template;
  return {
    template,
    title,
    heading,
    instruction,
    rows: ROW_FORMATS[template].toRows(written, parts),
  };
}
