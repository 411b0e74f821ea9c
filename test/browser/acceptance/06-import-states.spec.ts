import { MEGABYTE } from '../../../src/course/limits';
import { largePhoto } from '../../support/sampleMedia';
import { openNewStage } from '../support/authoring';
import { importMedia } from '../support/media';
import { tap } from '../support/screen';
import { drawn } from '../support/stage';
import { expect, test } from '../support/test';

test('Import states', async ({ page }) => {
  const buffer = await largePhoto();
  expect(buffer.length).toBeGreaterThan(5 * MEGABYTE);
  await openNewStage(page);

  // Processing may pass between two looks at the page, so the page itself notes what it shows.
  const shown = await page
    .getByRole('group', { name: 'Shelf' })
    .evaluateHandle(shelf => {
      const captions = new Set();
      new MutationObserver(() =>
        shelf
          .querySelectorAll('[aria-label^="Pump.jpg"]')
          .forEach(tile => captions.add(tile.textContent)),
      ).observe(shelf, { subtree: true, childList: true, attributes: true });
      return captions;
    });
  await importMedia(page, 'Photo library', { name: 'Pump.jpg', buffer });

  await tap(page, 'Pump.jpg, Local');
  await drawn(page, 'Pump');
  expect(await shown.evaluate(captions => [...captions])).toEqual([
    'Processing',
    'Local',
  ]);
});
