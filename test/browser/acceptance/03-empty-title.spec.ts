import { newCourse } from '../support/authoring';
import { heading, tap, text, type } from '../support/screen';
import { expect, test } from '../support/test';

test('Empty title', async ({ page }) => {
  await newCourse(page, 'Valve Basics');
  await tap(page, 'Edit info');
  await type(page, 'Title', '');
  await tap(page, 'Save');
  await expect(text(page, 'Title required')).toBeVisible();

  await tap(page, 'Back', 'Discard');
  await expect(heading(page, 'Valve Basics')).toBeVisible();
});
