import { newCourse } from '../support/authoring';
import { button, tap } from '../support/screen';
import { expect, test } from '../support/test';

test('New course', async ({ page }) => {
  await newCourse(page, 'Valve Basics');
  await tap(page, 'Back');
  await expect(button(page, 'Valve Basics 0 lessons · Today')).toBeVisible();
});
