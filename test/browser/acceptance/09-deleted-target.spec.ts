import { openNewStage } from '../support/authoring';
import { wireAToShowB } from '../support/editing';
import { button, tap, text } from '../support/screen';
import { selectFromList } from '../support/stage';
import { expect, test } from '../support/test';

test('Deleted target', async ({ page }) => {
  await openNewStage(page);
  await wireAToShowB(page);
  await selectFromList(page, 'B');
  await tap(page, 'Delete');
  await expect(text(page, '1 trigger was removed')).toBeVisible();

  await selectFromList(page, 'A');
  await expect(button(page, 'Add trigger')).toBeVisible();
  await expect(button(page, /^When A/)).toHaveCount(0);

  await tap(page, 'Undo');
  await expect(button(page, 'When A is tapped, show B')).toBeVisible();
});
