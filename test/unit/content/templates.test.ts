import fc from 'fast-check';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { MAX_LENGTH } from '../../../src/course/limits';
import { buildCourse, buildStage } from '../../../src/course/templates/build';
import {
  checkRow,
  emptyRow,
  planOfForm,
} from '../../../src/course/templates/form';
import {
  PART_COLORS,
  PART_FORMS,
} from '../../../src/course/templates/partLooks';
import { PLAN_LIMITS } from '../../../src/course/templates/plan';
import { TEMPLATES } from '../../../src/course/templates/templates';
import { shorten } from '../../../src/course/text';
import { remainingTaps } from '../../../src/playback/taps';
import { elementNode } from '../../../src/scene/elementNodes';
import { boundsOf } from '../../../src/scene/space';
import { playThrough } from '../../support/playThrough';
import { faultsOnScreen } from './onScreen';

const PIECES = [
  'a',
  'W',
  'turn the ',
  'Sicherheitseinrichtungen ',
  '弁',
  '👩‍🔧',
  'صمام ',
  'x\n',
];

const textOf = field =>
  fc
    .tuple(
      fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 }),
      fc.constantFrom(1, 4, 500),
    )
    .map(([pieces, times]) =>
      shorten(pieces.join('').repeat(times), MAX_LENGTH[field]).trim(),
    );

const row = fc.record({
  text: textOf(PLAN_LIMITS.row),
  note: textOf(PLAN_LIMITS.note),
  form: fc.constantFrom(...Object.keys(PART_FORMS)),
  color: fc.constantFrom(undefined, ...Object.keys(PART_COLORS)),
});

const stagePlan = fc.oneof(
  ...Object.entries(TEMPLATES).map(
    ([
      template,
      {
        rows: { min, max },
      },
    ]) =>
      fc.record({
        template: fc.constant(template),
        title: textOf('title'),
        instruction: textOf('instruction'),
        heading: textOf(PLAN_LIMITS.heading),
        rows: fc
          .tuple(fc.array(row, { minLength: min, maxLength: max }), fc.nat())
          .map(([rows, pick]) =>
            rows.map((each, index) => ({
              ...each,
              isChosen: index === pick % rows.length,
            })),
          ),
      }),
  ),
);

const coursePlan = fc.record({
  title: textOf('title'),
  description: textOf('description'),
  lessons: fc.array(
    fc.record({
      title: textOf('title'),
      stages: fc.array(stagePlan, { minLength: 1, maxLength: 6 }),
    }),
    { minLength: 1, maxLength: 5 },
  ),
});

const sizeOf = ({ lessons }) => lessons.map(({ stages }) => stages.length);

const formWith = (texts, fields = {}) => ({
  heading: 'Heading',
  instruction: '',
  chosen: null,
  rows: texts.map((text, index) => ({ ...emptyRow(index), text })),
  ...fields,
});
const planOf = (kind, ...form) => planOfForm(kind, formWith(...form));
const tappedTexts = stage =>
  playThrough(stage).flatMap(({ tapped }) => tapped?.text ?? []);

test('every valid plan gives a valid course of its size, whose stages can be read and finished', async () => {
  await fc.assert(
    fc.asyncProperty(coursePlan, async plan => {
      const course = buildCourse(plan);
      expect(await parseCourse(course)).toEqual(course);
      expect(sizeOf(course)).toEqual(sizeOf(plan));
      for (const stage of course.lessons.flatMap(({ stages }) => stages)) {
        expect(
          stage.elements.filter(
            ({ kind }) => kind !== 'text' && kind !== 'shape',
          ),
        ).toEqual([]);
        expect(faultsOnScreen(stage)).toEqual([]);

        const { min, max } = boundsOf(
          stage.elements.map(element => elementNode(element)),
        );
        expect(max[0] - min[0]).toBeLessThan(0.75);
        expect(max[1]).toBeLessThan(2);
        expect(min[1]).toBeGreaterThanOrEqual(-0.005);

        const { play } = playThrough(stage).at(-1);
        expect(remainingTaps(stage, play.tappedIds)).toEqual([]);
        expect(stage.advanceMode === 'buttons' || play.exit !== null).toBe(
          true,
        );
      }
    }),
    { seed: 5, numRuns: 30, endOnFailure: true },
  );
}, 240_000);

test('a four-answer question is five elements and one trigger', () => {
  const stage = buildStage(
    planOf('question', ['A', ' ', 'B', 'C', 'D'], { chosen: 3 }),
  );
  expect([stage.elements.length, stage.triggers.length]).toEqual([5, 1]);
  expect(tappedTexts(stage)).toEqual(['C']);
});

test.each(['AB', 'BA', 'ABC', 'CAB', 'BCA'])(
  'the steps %s are never shown in their right order',
  steps => {
    const stage = buildStage(planOf('inOrder', [...steps]));
    const shown = stage.elements
      .filter(({ tapOrder }) => tapOrder)
      .sort((a, b) => b.posY - a.posY);
    expect(shown.map(({ text }) => text).join('')).not.toBe(steps);
    expect(tappedTexts(stage).join('')).toBe(steps);
  },
);

test("a lesson's stages share the parts of its prop, even parts of one name", () => {
  const stages = ['labelParts', 'doStep'].map(kind =>
    planOf(kind, ['Nut', 'Nut']),
  );
  const [first, second] = buildCourse({
    title: 'Nuts',
    lessons: [{ title: 'Nuts', stages }],
  }).lessons[0].stages.map(({ elements }) =>
    elements.filter(({ name }) => name === 'Nut').map(({ partId }) => partId),
  );
  expect(new Set(first).size).toBe(2);
  expect(second).toEqual(first);
});

test.each([
  ['the first two when all are blank', ['', '', ''], {}, [0, 1]],
  ['one more when there is only one', ['', '', 'C'], {}, [0]],
  ['none when there are two', ['A', '', 'C'], {}, []],
  ['the right answer', ['A', 'B', ' '], { chosen: 2 }, [2]],
  [
    'one that has only feedback',
    [],
    { rows: [...formWith(['A', 'B']).rows, { text: '', note: 'No' }] },
    [2],
  ],
  ['one that is too long', ['A', '🔧'.repeat(80), '🔧'.repeat(81)], {}, [2]],
])(
  "of a question's answers, the form asks again for %s",
  (_, texts, fields, refused) => {
    const isRefused = index => {
      try {
        checkRow('question', formWith(texts, fields), index);
        return false;
      } catch {
        return true;
      }
    };
    expect([0, 1, 2].filter(isRefused)).toEqual(refused);
  },
);
