import { generateCourse } from '../../dev/generateCourse';
import { signIn } from './support/account';
import { importCourse } from './support/courses';
import { button, heading, tap, toggle } from './support/screen';
import { expect, test } from './support/test';

const DEAD_END = /^Dead end Lesson 2, stage 1: Stuck/;

test.beforeEach(async ({ page }) => {
  const course = generateCourse({ lessons: 2, stages: 2, elements: 1 }, 1);
  Object.assign(course.lessons[1].stages[0], {
    title: 'Stuck',
    advanceMode: 'triggerOnly',
  });
  await importCourse(page, course);
});

test('a finding opens its stage, and is gone once the stage is mended', async ({
  page,
}) => {
  await tap(page, /^Course check/, DEAD_END, /Stage settings/);
  await toggle(page, /^Advance by trigger only/);
  await tap(page, 'Close', 'Back');
  await expect(heading(page, 'No problems found')).toBeVisible();
});

test('sharing shows the findings first, and can go ahead anyway', async ({
  page,
}) => {
  await tap(page, 'Share', 'Share link');
  await expect(button(page, DEAD_END)).toBeVisible();
  await tap(page, 'Share anyway');
  await signIn(page);
  await expect(button(page, 'Stop sharing')).toBeVisible();
});
