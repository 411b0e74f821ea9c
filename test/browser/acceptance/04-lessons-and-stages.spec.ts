import { addBlankStage, addLesson, newCourse } from '../support/authoring';
import { dragCard } from '../support/editing';
import { button, tap } from '../support/screen';
import { expect, test } from '../support/test';

test('Lessons and stages', async ({ page }) => {
  await newCourse(page, 'Valve Basics');
  await addLesson(page);
  await addLesson(page);
  await tap(page, /^1 Lesson 1/);
  for (let stages = 0; stages < 3; stages++) {
    await addBlankStage(page);
    await tap(page, 'Back');
  }

  await dragCard(page, button(page, /^3 Stage 3/), button(page, /^1 Stage 1/));
  await expect(button(page, /^1 Stage 3/)).toBeVisible();
  await tap(page, 'Back', 'Back');
  await expect(button(page, /^Valve Basics 2 lessons/)).toBeVisible();

  await page.reload();
  await tap(page, /^Valve Basics/, /^1 Lesson 1/);
  await expect(button(page, /^\d Stage/)).toHaveText([
    /Stage 3/,
    /Stage 1/,
    /Stage 2/,
  ]);
});
