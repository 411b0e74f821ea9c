import { courseOf, stageOf } from '../support/builders';
import { openNewStage } from './support/authoring';
import { importCourse } from './support/courses';
import { addElement } from './support/editing';
import { button, heading, tap, text } from './support/screen';
import { expect, test } from './support/test';

test('a screen that throws is reported, and shows a way back', async ({
  page,
  problems,
}) => {
  await expect(button(page, 'New course')).toBeVisible();
  await page.evaluate(() => {
    globalThis.device.stage.View = () => {
      throw new Error('The renderer broke');
    };
  });
  await tap(page, /^Fix a puncture/, 'Go back');
  await expect(button(page, 'New course')).toBeVisible();
  expect(problems.splice(0)).toEqual([
    expect.stringContaining('The renderer broke'),
  ]);
});

test('one damaged stage does not stop its course from opening or playing', async ({
  page,
}) => {
  await importCourse(page, courseOf([stageOf('Broken'), stageOf('Whole')]));
  await page.evaluate(() =>
    globalThis.device.database.batch([
      [
        "UPDATE stages SET document = '{\"elements\":7}' WHERE title = 'Broken'",
      ],
    ]),
  );

  await tap(page, /^1 Lesson 1/, /^1 Broken/);
  await expect(text(page, /^The stage "Broken" is damaged/)).toBeVisible();
  await tap(page, 'Back', 'Play', 'Skip', 'Next');
  await expect(heading(page, 'Course completed')).toBeVisible();
});

test('an edit that meets a full disk is shown as unsaved, and is saved once there is room', async ({
  page,
}) => {
  const allowPages = pages =>
    page.evaluate(
      most =>
        globalThis.device.database.query(`PRAGMA max_page_count = ${most}`),
      pages,
    );
  await openNewStage(page);
  await page.evaluate(() => globalThis.device.database.query('VACUUM'));
  await allowPages(1);
  await addElement(page, 'Text', { look: { Text: '🔧'.repeat(1000) } });
  await tap(page, ...Array(4).fill('Duplicate'), 'Back');
  await expect(
    text(page, /^Not saved: this phone is out of storage/),
  ).toBeVisible();

  await allowPages(1_000_000);
  await expect(button(page, /^1 Stage 1 5 elements/)).toBeVisible();
  await expect(text(page, /^Not saved/)).toHaveCount(0);
});
