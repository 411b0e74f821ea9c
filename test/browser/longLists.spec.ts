import { courseOf, shape, stageOf } from '../support/builders';
import { newCourse } from './support/authoring';
import { importCourse } from './support/courses';
import { button, heading, tap } from './support/screen';
import { expect, test } from './support/test';

test('the samples mount when a long course list is scrolled to its end', async ({
  page,
}) => {
  for (let index = 0; index < 20; index++) {
    await newCourse(page, `Course ${index}`);
    await tap(page, 'Back');
  }
  await page.reload();

  await expect(async () => {
    await heading(page, 'Try a sample').scrollIntoViewIfNeeded();
    await expect(button(page, /^Fix a puncture/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the last of 30 stages gets its thumbnail when scrolled into view', async ({
  page,
}) => {
  const stages = Array.from({ length: 30 }, () =>
    stageOf('Step', [shape('Cube')]),
  );
  await importCourse(page, courseOf(stages));
  await tap(page, /^1 Lesson 1/);

  const lastCard = button(page, /^30 Step/);
  await expect(async () => {
    await lastCard.scrollIntoViewIfNeeded();
    await expect(lastCard.locator('path').first()).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('"Add lesson" keeps its position while 50 lessons mount', async ({
  page,
}) => {
  await importCourse(page, courseOf(...Array(50).fill([])));
  await button(page, /^9 Lesson 9 /).waitFor();
  const initialBox = await button(page, 'Add lesson').boundingBox();

  await button(page, /^50 Lesson 50 /).waitFor();

  const finalBox = await button(page, 'Add lesson').boundingBox();
  expect(Math.abs(finalBox.y - initialBox.y)).toBeLessThan(finalBox.height / 2);
});
