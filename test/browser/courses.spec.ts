import { courseOf, stageOf } from '../support/builders';
import { importCourse } from './support/courses';
import { dragCard } from './support/editing';
import { button, heading, tap, type } from './support/screen';
import { expect, test } from './support/test';

const rows = page => button(page, /^\d+ /);
const expectRows = async (page, titles) => {
  await expect(rows(page)).toHaveCount(titles.length);
  for (const [index, title] of titles.entries()) {
    await expect(
      button(page, new RegExp(`^${index + 1} ${title}`)),
    ).toBeVisible();
  }
};

test.beforeEach(({ page }) =>
  importCourse(page, courseOf([stageOf('Open'), stageOf('Shut')], [], [])),
);

test('lessons are reordered with or without dragging, renamed and deleted', async ({
  page,
}) => {
  await button(page, 'Add lesson').scrollIntoViewIfNeeded();
  await dragCard(
    page,
    button(page, /^2 Lesson 2/),
    button(page, /^1 Lesson 1/),
  );
  await expectRows(page, ['Lesson 2', 'Lesson 1', 'Lesson 3']);
  await tap(
    page,
    'Options for Lesson 3',
    'Move earlier',
    'Options for Lesson 2',
    'Rename',
  );
  await type(page, 'Title', 'Prepare');
  await tap(page, 'Save');
  await expectRows(page, ['Prepare', 'Lesson 3', 'Lesson 1']);
  await tap(page, 'Options for Lesson 3', 'Delete', 'Delete');
  await expectRows(page, ['Prepare', 'Lesson 1']);
});

test('stages are duplicated, moved to another lesson and back by Undo, and deleted', async ({
  page,
}) => {
  await tap(page, /^1 Lesson 1/, 'Options for Open', 'Duplicate');
  await expectRows(page, ['Open', 'Open .copy.', 'Shut']);
  await tap(page, 'Options for Open', 'Move to another lesson', /^Lesson 2/);
  await expectRows(page, ['Open .copy.', 'Shut']);
  await tap(page, 'Undo', 'Options for Open (copy)', 'Delete', 'Delete');
  await expectRows(page, ['Open', 'Shut']);
  await tap(
    page,
    'Options for Shut',
    'Copy to another lesson',
    /^Lesson 3/,
    'Back',
    /^3 Lesson 3 1 stage/,
  );
  await expectRows(page, ['Shut .copy.']);
});

test('a course is duplicated, and deleted only after a question', async ({
  page,
}) => {
  await tap(page, 'Duplicate');
  await expect(heading(page, 'Test course (copy)')).toBeVisible();
  await tap(page, 'Delete', 'Cancel', 'Delete', 'Delete');
  await expect(button(page, /^Test course/)).toHaveText([
    /^Test course3 lessons/,
  ]);
});
