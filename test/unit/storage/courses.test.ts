import { generateCourse } from '../../../dev/generateCourse';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { newId } from '../../../src/course/ids';
import { Autosave } from '../../../src/storage/courses/Autosave';
import { borrowAssets } from '../../../src/storage/courses/borrowAssets';
import {
  deleteCourse,
  listCourses,
} from '../../../src/storage/courses/courses';
import { duplicateCourse } from '../../../src/storage/courses/duplicateCourse';
import { addLesson } from '../../../src/storage/courses/lessons';
import { readCourse } from '../../../src/storage/courses/readCourse';
import {
  findCoverStageId,
  listStages,
  loadStage,
  readOutline,
} from '../../../src/storage/courses/readStages';
import { writeCourse } from '../../../src/storage/courses/writeCourse';
import {
  deleteStage,
  duplicateStage,
  moveStage,
  saveStage,
} from '../../../src/storage/courses/writeStages';
import { migrate } from '../../../src/storage/migrations';
import { courseOf, shape, stageOf, wire } from '../../support/builders';
import {
  dumpDatabase,
  failingAt,
  openTestDatabase,
} from '../../support/testDatabase';
import { refusalOf } from '../support/english';

const SMALL = { lessons: 2, stages: 2, elements: 5 };

async function storing(course = generateCourse(SMALL, 1)) {
  const database = await openTestDatabase();
  await writeCourse(database, course, { access: 'own' });
  const [first, second] = course.lessons.map(({ id }) => ({
    courseId: course.id,
    lessonId: id,
  }));
  return {
    database,
    course,
    courseId: course.id,
    first,
    second,
    stage: course.lessons[0].stages[0],
  };
}

const titles = async (database, courseId) =>
  (await readOutline(database, courseId)).map(({ stages }) =>
    stages.map(({ title }) => title),
  );

test('a course reads back as it was written, also after the next launch migrates', async () => {
  const { database, course } = await storing();
  await migrate(database);
  const stored = (await readCourse(database, course.id)).course;
  expect({ ...stored, createdAt: undefined, updatedAt: undefined }).toEqual(
    course,
  );
});

test('a duplicate is a valid course of its own, and deleting both leaves no row', async () => {
  const { database, course } = await storing();
  const copyId = await duplicateCourse(database, course.id);
  await deleteCourse(database, course.id);
  const copy = await parseCourse((await readCourse(database, copyId)).course);
  expect(copy).toMatchObject({
    title: 'Generated course 1 (copy)',
    source: 'duplicate',
    lessons: [{ title: 'Lesson 1' }, { title: 'Lesson 2' }],
  });
  await deleteCourse(database, copyId);
  expect(dumpDatabase(database)).toBe(dumpDatabase(await openTestDatabase()));
});

test('a stage duplicates next to itself, and copies or moves to another lesson', async () => {
  const { database, courseId, first, second, stage } = await storing(
    courseOf([stageOf('A'), stageOf('B')], [stageOf('C')]),
  );
  await duplicateStage(database, stage.id, {
    ...first,
    afterStageId: stage.id,
  });
  await duplicateStage(database, stage.id, second);
  const moveBack = await moveStage(database, stage.id, second);
  expect(await titles(database, courseId)).toEqual([
    ['A (copy)', 'B'],
    ['C', 'A (copy)', 'A'],
  ]);
  await moveStage(database, stage.id, moveBack);
  expect(await titles(database, courseId)).toEqual([
    ['A', 'A (copy)', 'B'],
    ['C', 'A (copy)'],
  ]);
});

test('limits are named, and change nothing', async () => {
  const full = Array.from({ length: 30 }, () => stageOf('Full'));
  const { database, courseId, second, stage } = await storing(
    courseOf([stageOf('A')], full, ...Array(48).fill([])),
  );
  const before = dumpDatabase(database);
  expect(await refusalOf(() => addLesson(database, courseId, 'More'))).toBe(
    'A course can have at most 50 lessons',
  );
  expect(await refusalOf(() => moveStage(database, stage.id, second))).toBe(
    'A lesson can have at most 30 stages',
  );
  expect(dumpDatabase(database)).toBe(before);
});

test('a jump to a deleted stage is flagged, and the cover is the first stage that shows anything', async () => {
  const target = stageOf('Target', [shape('Valve')]);
  const { database, courseId, first } = await storing(
    courseOf([wire(stageOf('Jumps'), 3, 'gotoStage', target)], [target]),
  );
  expect(await listStages(database, first)).toMatchObject([
    { hasBrokenJump: false },
  ]);
  expect(await findCoverStageId(database, courseId)).toBe(target.id);
  await deleteStage(database, { courseId, stageId: target.id });
  expect(await listStages(database, first)).toMatchObject([
    { hasBrokenJump: true },
  ]);
});

test('media pasted into another course joins its shelf once', async () => {
  const asset = {
    id: newId(),
    kind: 'image',
    fileName: 'pump.jpg',
    mime: 'image/jpeg',
    bytes: 9,
    sha256: 'a'.repeat(64),
  };
  const { database, courseId } = await storing();
  const source = { ...courseOf([]), assets: [asset] };
  await writeCourse(database, source, { access: 'own' });
  const ids = await borrowAssets(database, source.id, courseId, [asset.id]);
  expect(await borrowAssets(database, source.id, courseId, [asset.id])).toEqual(
    ids,
  );
  expect((await readCourse(database, courseId)).course.assets).toMatchObject([
    { ...asset, id: ids.get(asset.id) },
  ]);
});

test('one damaged stage does not stop its course from opening, and is never exported as if it were whole', async () => {
  const { database, course, courseId, first, stage } = await storing();
  await database.batch([
    ['UPDATE stages SET document = ? WHERE id = ?', ['{"elem', stage.id]],
  ]);
  expect(await listStages(database, first)).toHaveLength(2);
  expect(
    await loadStage(database, {
      courseId,
      stageId: course.lessons[0].stages[1].id,
    }),
  ).toEqual(course.lessons[0].stages[1]);
  for (const read of [
    () => loadStage(database, { courseId, stageId: stage.id }),
    () => readCourse(database, courseId),
  ]) {
    expect(await refusalOf(read)).toMatch(/^The stage "Stage 1" is damaged/);
  }
});

test.each([
  [
    'save',
    (database, { courseId, stage }) =>
      saveStage(database, courseId, { ...stage, title: 'New' }),
  ],
  [
    'duplicate',
    (database, { courseId }) => duplicateCourse(database, courseId),
  ],
  ['delete', (database, { courseId }) => deleteCourse(database, courseId)],
  [
    'move',
    (database, { stage, second }) => moveStage(database, stage.id, second),
  ],
  [
    'replace',
    (database, { course }) =>
      writeCourse(
        database,
        { ...generateCourse(SMALL, 2), id: course.id },
        { access: 'own' },
      ),
  ],
])(
  '%s changes nothing when any one of its statements fails',
  async (_, act) => {
    const stored = await storing();
    const before = dumpDatabase(stored.database);
    for (let nth = 0; ; nth++) {
      const database = failingAt(stored.database, nth);
      const wasRefused = await act(database, stored).then(
        () => false,
        () => true,
      );
      expect([wasRefused, dumpDatabase(stored.database) === before]).toEqual([
        database.hasFailed(),
        database.hasFailed(),
      ]);
      if (!wasRefused) {
        break;
      }
    }
  },
);

test('a course that is still being written is not listed', async () => {
  const database = await openTestDatabase();
  const seen = [];
  await writeCourse(database, generateCourse(SMALL, 1), {
    access: 'own',
    onProgress: () => seen.push(listCourses(database)),
  });
  expect(await Promise.all(seen)).toEqual([[], []]);
});

test('saving an edit changes two rows, however large the course', async () => {
  const { database, courseId, stage } = await storing(
    generateCourse({ lessons: 10, stages: 10, elements: 2 }, 1),
  );
  const changedRows = () =>
    database.sqlite.prepare('SELECT total_changes()').pluck().get();
  const before = changedRows();
  await saveStage(database, courseId, stage);
  expect(changedRows() - before).toBe(2);
});

test('a failed autosave is reported, kept for whoever opens the stage, and tried again', async () => {
  const { database, courseId, stage } = await storing();
  const ref = { courseId, stageId: stage.id };
  jest.useFakeTimers();
  const autosave = new Autosave(failingAt(database, 0));
  void autosave.save(courseId, { ...stage, title: 'First' });
  const saved = autosave.save(courseId, { ...stage, title: 'Second' });
  await jest.advanceTimersByTimeAsync(0);
  expect(autosave.status.get().failure).toBeInstanceOf(Error);
  expect([
    (await autosave.load(ref)).title,
    (await loadStage(database, ref)).title,
  ]).toEqual(['Second', 'Stage 1']);

  await jest.runAllTimersAsync();
  await saved;
  jest.useRealTimers();
  expect([
    autosave.status.get().failure,
    (await loadStage(database, ref)).title,
  ]).toEqual([null, 'Second']);
});
