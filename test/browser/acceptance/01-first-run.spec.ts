import { button, heading } from '../support/screen';
import { expect, test } from '../support/test';

test('First run', async ({ page }) => {
  await expect(heading(page, 'No courses yet')).toBeVisible();
  for (const name of [
    /^Isolate a gate valve/,
    /^Use an extinguisher/,
    /^Fix a puncture/,
    'New course',
    'Generate with AI',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
});
