import fc from 'fast-check';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { newId } from '../../../src/course/ids';
import { UserError } from '../../../src/course/UserError';
import { courseOf, label, shape, stageOf, wire } from '../../support/builders';
import { nth, SEEDED, validCourse } from '../support/arbitraries';
import { refusalOf } from '../support/english';

function pinCourse() {
  const [pin, note] = [shape('Pin'), label('Note')];
  const stage = wire(stageOf('Third', [pin, note]), pin, 'show', note);
  const course = courseOf([], [stageOf('First'), stageOf('Second'), stage]);
  return { course, stage, pin, note, trigger: stage.triggers[0] };
}

test('a valid course comes through JSON unchanged', () =>
  fc.assert(
    fc.asyncProperty(validCourse, async course => {
      expect(await parseCourse(JSON.parse(JSON.stringify(course)))).toEqual(
        course,
      );
    }),
    SEEDED,
  ));

test('absent and null fields take their defaults, and unknown keys are dropped', async () => {
  const element = {
    id: newId(),
    kind: 'text',
    name: 'Note',
    text: 'Hi',
    shape: null,
    scale: null,
    glow: true,
  };
  const stage = {
    id: newId(),
    title: ' Padded ',
    elements: [element],
    triggers: [],
  };
  const course = await parseCourse({
    schemaVersion: 1,
    id: newId(),
    title: 'T',
    owner: 'x',
    lessons: [{ id: newId(), title: 'L', stages: [stage] }],
  });

  expect(course).toMatchObject({
    description: '',
    coverAssetId: null,
    source: 'manual',
    assets: [],
  });
  expect(course.lessons[0].stages[0]).toMatchObject({
    title: 'Padded',
    advanceMode: 'buttons',
    elements: [
      {
        posX: 0,
        scale: 1,
        color: '#FFFFFF',
        animation: 'none',
        animLoop: true,
        visible: true,
        fontSize: 24,
      },
    ],
  });
  expect(JSON.stringify(course)).not.toMatch(/glow|owner/);
});

const PIN = 'Lesson 2, stage 3, element "Pin"';
const TRIGGER = 'Lesson 2, stage 3, trigger 1';

test.each([
  [`${PIN}: scale must be at most 10`, ({ pin }) => (pin.scale = 11)],
  [`${PIN}: scale must be a number`, ({ pin }) => (pin.scale = '2')],
  [`${PIN}: posX must be at least -10`, ({ pin }) => (pin.posX = -10.01)],
  [`${PIN}: rotY must be at most 359.9`, ({ pin }) => (pin.rotY = 360)],
  [`${PIN}: shape is required`, ({ pin }) => (pin.shape = null)],
  [
    `${PIN}: color must be a colour such as #FF8800`,
    ({ pin }) => (pin.color = 'red'),
  ],
  [`${PIN}: id must be a UUID`, ({ pin }) => (pin.id = 'pin')],
  [
    `${PIN}: id is already used elsewhere in the course`,
    ({ pin, stage }) => (pin.id = stage.id),
  ],
  [
    'Lesson 2, stage 3, element 1: it must be a JSON object',
    ({ stage }) => (stage.elements[0] = null),
  ],
  [
    'Lesson 2, stage 3: elements must hold at most 40 items',
    ({ stage }) =>
      (stage.elements = Array.from({ length: 41 }, () => shape('X'))),
  ],
  [
    `${TRIGGER}: only an element can own a tap`,
    ({ trigger, stage }) =>
      Object.assign(trigger, { ownerType: 'stage', ownerId: stage.id }),
  ],
  [
    `${TRIGGER}: targetId must name an element of this stage that suits playVideo`,
    ({ trigger }) => (trigger.action = 'playVideo'),
  ],
  [
    `${TRIGGER}: ownerId must name this stage or one of its elements`,
    ({ trigger }) => (trigger.ownerId = newId()),
  ],
  [
    `${TRIGGER}: timerSec is required`,
    ({ trigger }) => (trigger.event = 'timer'),
  ],
  ['Course: title is required', ({ course }) => (course.title = '  ')],
  [
    'Course: title must have at most 80 characters',
    ({ course }) => (course.title = '🔧'.repeat(81)),
  ],
  [
    'Update the app to open this course',
    ({ course }) => Object.assign(course, { schemaVersion: 2, lessons: 'new' }),
  ],
  [
    'This is not a Benchstep course',
    ({ course }) => delete course.schemaVersion,
  ],
  [null, ({ course }) => (course.title = '🔧'.repeat(80))],
  [
    null,
    ({ trigger }) =>
      Object.assign(trigger, { action: 'gotoStage', targetId: newId() }),
  ],
  [null, ({ pin }) => Object.assign(pin, { kind: 'image', assetId: newId() })],
])('the first fault is named: %s', async (message, spoil) => {
  const parts = pinCourse();
  spoil(parts);
  expect(await refusalOf(() => parseCourse(parts.course))).toBe(message);
});

test('any value in any field is either accepted or refused in words', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.nat(),
      fc.jsonValue(),
      async (part, field, value) => {
        const parts = pinCourse();
        const spoiled = nth(Object.values(parts), part);
        spoiled[nth(Object.keys(spoiled), field)] = value;
        return parseCourse(parts.course).then(
          () => true,
          error => error instanceof UserError,
        );
      },
    ),
    SEEDED,
  ));
