import { openNewStage } from '../support/authoring';
import { addElement } from '../support/editing';
import { field } from '../support/screen';
import { openTab } from '../support/stage';
import { expect, test } from '../support/test';
import { pinch } from '../support/touch';

test('Inspector and resize', async ({ page }) => {
  await openNewStage(page);
  await addElement(page, 'Text', {
    place: { 'Rotation Y': 90 },
    look: { Colour: '#FF8800' },
  });

  for (let pinches = 0; pinches < 3; pinches++) {
    await pinch(page, { x: 195, y: 280 }, { from: 30, to: 360 });
  }

  await expect(field(page, 'Colour')).toHaveValue('#FF8800');
  await openTab(page, 'Place');
  await expect(field(page, 'Scale')).toHaveValue('10.00');
  await expect(field(page, 'Rotation Y')).toHaveValue('90');
});
