import { openNewStage } from '../support/authoring';
import { wireAToShowB } from '../support/editing';
import { button, tap } from '../support/screen';
import { drawn, expectNotDrawn, tapDrawn } from '../support/stage';
import { expect, test } from '../support/test';

test('Tap trigger', async ({ page }) => {
  await openNewStage(page);
  await wireAToShowB(page);
  await tap(page, 'Play stage');
  await expect(button(page, 'A')).toBeAttached();
  await expectNotDrawn(page, 'B');
  await expect(button(page, 'B')).toHaveCount(0);

  await tapDrawn(page, 'A');
  await drawn(page, 'B');
  await expect(button(page, 'B')).toBeAttached();
});
