import { ELEMENT_COLORS } from '../../config/elementColors';
import { createElement } from '../create';
import type { StageElement } from '../types';
import { arrangeColumn, card, heightOfColumn, type Card } from './cards';
import type { PlanRow } from './plan';
import { goOnWhenDone, onTap, type Layout } from './wiring';

type TickOff = [open: Card, done: Card];

const BOTTOM = 0.04;
const INK = '#1E1B4B';

/** A triangle with an exclamation mark. Heights count from its lower edge. */
const WARNING_SIGN: (Partial<StageElement> & { name: string; posY: number })[] =
  [
    {
      name: '⚠',
      shape: 'cone',
      color: ELEMENT_COLORS.amber,
      posY: 0.07,
      scale: 0.7,
      stretchX: 1.15,
      stretchZ: 0.08,
    },
    {
      name: '!',
      shape: 'cube',
      color: INK,
      posY: 0.07,
      scale: 0.07,
      stretchY: 3.6,
      stretchZ: 1.2,
    },
    {
      name: '•',
      shape: 'sphere',
      color: INK,
      posY: 0.024,
      scale: 0.1,
      stretchZ: 1.3,
    },
  ];

function board(rows: Card[][]): Card[] {
  arrangeColumn(rows, BOTTOM);
  return rows.flat();
}

const tickOffTriggers = (pairs: TickOff[], stageId: string) => [
  ...pairs.flatMap(([open, done]) => [
    onTap(open, 'hide', open),
    onTap(open, 'show', done),
  ]),
  goOnWhenDone(stageId),
];

/** An order that gives nothing away. */
export const alphabetical = <Row extends PlanRow>(rows: Row[]): Row[] =>
  [...rows].sort((a, b) => a.text.localeCompare(b.text));

function scrambled(rows: PlanRow[]) {
  const sorted = alphabetical(
    rows.map((row, index) => ({ ...row, number: index + 1 })),
  );
  return sorted.every(({ number }, index) => number === index + 1)
    ? [...sorted.slice(1), ...sorted.slice(0, 1)]
    : sorted;
}

export const explain: Layout = ({ heading, rows }) => ({
  elements: board([
    [card(heading, 'heading')],
    ...rows.map(({ text }) => [card(text, 'point')]),
  ]),
  triggers: [],
});

export const question: Layout = ({ heading, rows }, stageId) => ({
  elements: board([
    [card(heading, 'heading')],
    ...rows.map(({ text, note = '', isChosen }) => [
      card(text, 'choice', {
        tapRole: isChosen ? 'required' : 'wrong',
        feedback: note,
      }),
    ]),
  ]),
  triggers: [goOnWhenDone(stageId)],
});

export const inOrder: Layout = ({ heading, rows }, stageId) => {
  const steps = scrambled(rows).map(({ text, note = '', number }): TickOff => [
    card(text, 'choice', {
      tapRole: 'required',
      tapOrder: number,
      feedback: note,
    }),
    card(`${number}. ${text}`, 'done', { visible: false }),
  ]);
  return {
    elements: board([[card(heading, 'heading')], ...steps]),
    triggers: tickOffTriggers(steps, stageId),
  };
};

export const warning: Layout = ({ heading, rows }, stageId) => {
  const hazard = card(heading, 'hazard');
  const precautions = rows.map(({ text }): TickOff => [
    card(text, 'choice', { tapRole: 'required' }),
    card(`✓ ${text}`, 'done', { visible: false }),
  ]);
  const column = [[hazard], ...precautions];
  const cards = board(column);
  const sign = WARNING_SIGN.map(({ posY, ...look }) =>
    createElement({
      kind: 'shape',
      ...look,
      posY: BOTTOM + heightOfColumn(column) + 0.01 + posY,
      posZ: hazard.posZ,
    }),
  );
  return {
    elements: [...sign, ...cards],
    triggers: tickOffTriggers(precautions, stageId),
  };
};
