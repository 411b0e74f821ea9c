import { addLesson, newCourse } from '../support/authoring';
import { button, setSwitch, tap } from '../support/screen';
import { expect, test } from '../support/test';

test('Offline', async ({ page }) => {
  await newCourse(page, 'Valve Basics');
  await setSwitch(page, 'airplane', true);
  await page.reload();

  await tap(page, /^Valve Basics/);
  await expect(button(page, 'Back up Offline')).toBeDisabled();
  await expect(button(page, 'Share Offline')).toBeDisabled();

  await addLesson(page, 'Isolate the line');
  await page.reload();
  await tap(page, /^Valve Basics/);
  await expect(button(page, /^1 Isolate the line/)).toBeVisible();

  await setSwitch(page, 'airplane', false);
  await expect(button(page, 'Back up')).toBeEnabled();
  await expect(button(page, 'Share')).toBeEnabled();
});
