import { rm, truncate, writeFile } from 'node:fs/promises';
import { MEGABYTE } from '../../../src/course/limits';
import { video } from '../../support/sampleMedia';
import { openNewStage } from '../support/authoring';
import { importMedia } from '../support/media';
import { heading, tap, text } from '../support/screen';
import { expect, test } from '../support/test';

test('Oversize import', async ({ page }, testInfo) => {
  const path = testInfo.outputPath('Overhaul.mp4');
  await writeFile(path, video());
  await truncate(path, 600 * MEGABYTE);
  await openNewStage(page);

  await importMedia(page, 'Photo library', path);

  await expect(text(page, 'File too large')).toBeVisible();
  await tap(page, 'Close', 'Add media');
  await expect(heading(page, 'Nothing here yet')).toBeVisible();
  await rm(path);
});
