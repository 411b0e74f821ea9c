import { generateCourse } from '../../../dev/generateCourse';
import {
  createCourse,
  createElement,
  createLesson,
  createStage,
  createTrigger,
} from '../../../src/course/create';
import { newId } from '../../../src/course/ids';
import { checkCourse } from '../../../src/storage/courses/checkCourse';
import { writeCourse } from '../../../src/storage/courses/writeCourse';
import { openTestDatabase } from '../../support/testDatabase';

jest.setTimeout(60_000);

const required = { tapRole: 'required' };
const hidden = { visible: false };

/** Triggers read "owner event action target"; a number as the event is a timer. */
const open = (title, triggers = [], elements = {}) => ({
  title,
  triggers,
  elements,
});
const gated = (...stage) => ({ ...open(...stage), advanceMode: 'triggerOnly' });

function courseOf(sketches, assets = []) {
  const ids = {};
  const idOf = name => name && (ids[name] ??= newId());
  const stages = sketches.map(sketch =>
    createStage({
      ...sketch,
      id: idOf(sketch.title),
      elements: Object.entries(sketch.elements).map(([name, fields]) =>
        createElement({
          id: idOf(name),
          kind: 'shape',
          shape: 'cube',
          name,
          ...fields,
        }),
      ),
      triggers: sketch.triggers.map(words => {
        const [owner, event, action, target] = words.split(' ');
        return createTrigger({
          ownerType: owner === sketch.title ? 'stage' : 'element',
          ownerId: idOf(owner),
          ...(Number(event)
            ? { event: 'timer', timerSec: Number(event) }
            : { event }),
          action,
          targetId: idOf(target),
        });
      }),
    }),
  );
  return createCourse({
    title: 'Checked',
    assets,
    lessons: [createLesson({ title: 'Lesson', stages })],
  });
}

async function stored(course) {
  const database = await openTestDatabase();
  await writeCourse(database, course, { access: 'own' });
  return database;
}

const inWords = findings =>
  findings.map(({ stage, problem, names }) =>
    [stage.title, problem, ...names].join(' '),
  );

test.each([
  ['no stages', [], []],
  [
    'a trigger-only stage without triggers',
    [gated('A'), open('B')],
    ['A deadEnd'],
  ],
  [
    'a way out on a hidden element',
    [gated('A', ['x tap nextStage'], { x: hidden })],
    ['A deadEnd'],
  ],
  [
    'a way out that a timer reveals',
    [gated('A', ['x tap nextStage', 'A 9 show x'], { x: hidden })],
    [],
  ],
  [
    'a way out that only restarts the stage',
    [gated('A', ['A 5 gotoStage A'])],
    ['A deadEnd'],
  ],
  [
    'waiting for all of no taps',
    [gated('A', ['A allTapsDone nextStage'])],
    ['A deadEnd'],
  ],
  [
    'two required taps that hide each other',
    [
      gated('A', ['x tap hide y', 'y tap hide x', 'A allTapsDone nextStage'], {
        x: required,
        y: required,
      }),
    ],
    ['A deadEnd'],
  ],
  [
    'required taps that work in one order only',
    [
      gated('A', ['x tap hide y', 'A allTapsDone nextStage'], {
        x: required,
        y: required,
      }),
    ],
    [],
  ],
  [
    'a step that hides the next one',
    [
      open('A', ['x tap hide y'], {
        x: { ...required, tapOrder: 1 },
        y: { ...required, tapOrder: 2 },
      }),
    ],
    ['A impossibleTaps y'],
  ],
  [
    'a step that only a later one reveals',
    [
      open('A', ['y tap show x'], {
        x: { ...required, ...hidden, tapOrder: 1 },
        y: { ...required, tapOrder: 2 },
      }),
    ],
    ['A impossibleTaps x y'],
  ],
  [
    'a required tap that appears after the stage has ended',
    [
      open('A', ['A 2 nextStage', 'A 3 show x'], {
        x: { ...required, ...hidden },
      }),
    ],
    ['A impossibleTaps x'],
  ],
  [
    'a required tap in a stage that is left at once',
    [open('A', ['A stageStart nextStage'], { x: required })],
    ['A impossibleTaps x'],
  ],
  [
    'a hidden element whose tap nothing waits for',
    [open('A', ['x tap playAnim x'], { x: hidden })],
    [],
  ],
  [
    'stages that jump to each other as they start',
    [
      open('A', ['A stageStart nextStage']),
      open('B', ['B stageStart nextStage']),
      open('C', ['C stageStart gotoStage B']),
      open('D'),
    ],
    ['B instantLoop', 'C instantLoop'],
  ],
  [
    'a stage that jumps to itself as it starts',
    [open('A', ['A stageStart gotoStage A'])],
    ['A instantLoop'],
  ],
  [
    'a stage that is jumped over',
    [gated('A', ['A 1 gotoStage C']), open('B'), open('C')],
    ['B unreachable'],
  ],
  [
    'a jump beside the Next button',
    [open('A', ['A 9 gotoStage C']), open('B'), open('C')],
    [],
  ],
  [
    'a jump that an earlier one of the same tap always beats',
    [
      gated('A', ['x tap gotoStage C', 'x tap nextStage'], { x: {} }),
      open('B'),
      open('C'),
    ],
    ['B unreachable'],
  ],
  [
    'a stage that only leads back',
    [open('A'), gated('B', ['B 5 gotoStage A']), open('C')],
    ['B noWayToEnd', 'C unreachable'],
  ],
  [
    'a wrong answer that leads to help and back',
    [
      gated('A', ['x tap gotoStage C', 'y tap nextStage'], {
        x: required,
        y: { tapRole: 'wrong' },
      }),
      gated('B', ['B 5 gotoStage A']),
      open('C'),
    ],
    [],
  ],
  [
    'a jump to a deleted stage',
    [gated('A', ['A 1 gotoStage Z']), open('B')],
    ['A deadEnd', 'A deletedTarget'],
  ],
])('%s', async (_, stages, expected) => {
  const course = courseOf(stages);
  expect(inWords(await checkCourse(await stored(course), course.id))).toEqual(
    expected,
  );
});

test('gives a stage with too many orders to try the benefit of the doubt', async () => {
  const elements = Object.fromEntries(
    Array.from({ length: 40 }, (_, index) => [`e${index}`, required]),
  );
  const course = courseOf([
    gated('A', ['e0 tap hide e39', 'A allTapsDone nextStage'], elements),
  ]);
  expect(await checkCourse(await stored(course), course.id)).toEqual([]);
});

test('names the elements whose media is gone or failed', async () => {
  const [ready, failed, gone] = [newId(), newId(), newId()];
  const photo = assetId => ({ kind: 'image', shape: null, assetId });
  const course = courseOf(
    [
      open('A', [], {
        ready: photo(ready),
        failed: photo(failed),
        gone: photo(gone),
      }),
    ],
    [ready, failed].map(id => ({
      id,
      kind: 'image',
      fileName: 'a.png',
      mime: 'image/png',
      bytes: 1,
      sha256: 'a'.repeat(64),
    })),
  );
  const database = await stored(course);
  await database.batch([
    ["UPDATE assets SET status = 'failed' WHERE id = ?", [failed]],
  ]);
  expect(inWords(await checkCourse(database, course.id))).toEqual([
    'A missingMedia failed gone',
  ]);
});

test('names a damaged stage by its place, and blames no other', async () => {
  const course = generateCourse({ lessons: 3, stages: 3, elements: 4 }, 1);
  const { id: lessonId, stages } = course.lessons[1];
  const database = await stored(course);
  await database.batch([
    ["UPDATE stages SET document = '{' WHERE id = ?", [stages[2].id]],
  ]);
  expect(await checkCourse(database, course.id)).toMatchObject([
    {
      problem: 'damaged',
      lessonId,
      stage: { title: 'Stage 3' },
      place: { lesson: 2, stage: 3 },
    },
  ]);
});

test('reports its progress through a large course, and stops when told to', async () => {
  const course = generateCourse({ lessons: 4, stages: 20, elements: 1 }, 1);
  const stop = new AbortController();
  const onProgress = jest.fn(fraction => fraction >= 0.5 && stop.abort());
  await expect(
    checkCourse(await stored(course), course.id, {
      signal: stop.signal,
      onProgress,
    }),
  ).rejects.toThrow('cancelled');
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5]);
});
