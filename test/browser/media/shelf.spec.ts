import { model, pdf, photo, POSITION, video } from '../../support/sampleMedia';
import { openNewStage } from '../support/authoring';
import { pickFiles } from '../support/courses';
import {
  countStoredFiles,
  expectDrawnColor,
  exportFile,
  importMedia,
} from '../support/media';
import { button, setSwitch, tap, text } from '../support/screen';
import { drawn } from '../support/stage';
import { expect, test } from '../support/test';

test.use({ switches: { camera: true, ar: false } });

test.beforeEach(({ page }) => openNewStage(page));

test('several files at once each get their own result', async ({ page }) => {
  const draco = model({ extensionsRequired: ['KHR_draco_mesh_compression'] });
  await importMedia(
    page,
    'Files or cloud drive',
    { name: 'Drone.MOV', buffer: video('logged.mov') },
    { name: 'Notes.docx', buffer: Buffer.from('PK') },
    { name: 'Locked.pdf', buffer: await pdf({ locked: true }) },
    { name: 'Short.mov', buffer: video('turned.mov') },
    { name: 'Small.glb', buffer: draco },
  );
  await expect(text(page, 'This kind of file is not supported')).toBeVisible();
  await tap(page, 'Close', 'Add media');
  await expect(button(page, /^Short.mov Local · Video/)).toBeVisible();
  await expect(
    button(page, /^Locked.pdf Failed.*password-protected/),
  ).toBeVisible();

  await tap(page, /^Small.glb Failed/);
  await expect(page.getByRole('dialog')).toContainText(
    /Draco.*Export it again/,
  );
  await tap(page, 'Delete', /^Drone.MOV Local/);
  await drawn(page, 'Drone');
  await tap(page, 'Back');
  await expect(text(page, /^1 element/)).toBeVisible();
  await tap(page, 'Back');
  const { buffer } = await exportFile(page);
  expect([buffer.includes('ftypqt'), buffer.includes(POSITION)]).toEqual([
    true,
    false,
  ]);
});

test('a photo from the camera stands upright, and warns before it is deleted', async ({
  page,
}) => {
  await tap(page, 'Got it', 'Import');

  await pickFiles(page, 'Take a photo', {
    name: 'Pump.jpg',
    buffer: await photo({ orientation: 6 }),
  });

  await tap(page, 'Pump.jpg, Local', 'Close');
  await expectDrawnColor(page, 'Pump', [0, -12], 'red');
  await expectDrawnColor(page, 'Pump', [0, 12], 'blue');

  await tap(page, 'Manage', 'Delete Pump.jpg');
  await expect(text(page, /in use in 1 stage/)).toBeVisible();
  await tap(page, 'Delete', 'Close');
  await expectDrawnColor(page, 'Pump', [0, 12], 'neither');
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('with the photo library denied, only the file source is active', async ({
  page,
}) => {
  await tap(page, 'Import');
  await expect(button(page, 'Photo library')).toBeEnabled();
  await setSwitch(page, 'photos', false);
  await expect(
    page.getByRole('dialog').getByRole('button', { disabled: true }),
  ).toHaveText(['Photo library', 'Take a photo', 'Record a video']);
  await expect(button(page, 'Files or cloud drive')).toBeEnabled();
});

test('an import cut short by closing the app is Failed, and Retry finishes it', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => {});
  });
  await importMedia(page, 'Photo library', {
    name: 'Pump.jpg',
    buffer: await photo(),
  });
  await expect.poll(() => countStoredFiles(page, 'originals')).toBe(1);
  await page.reload();

  await tap(
    page,
    /^Valve Basics/,
    /^1 Lesson 1/,
    /Stage 1 0 elements/,
    'Pump.jpg, Failed',
  );
  await expect(text(page, 'The import was interrupted')).toBeVisible();
  await tap(page, 'Retry');
  await expect(button(page, 'Pump.jpg, Local')).toBeVisible();
});

test('on a full disk the tile says so, and Retry asks for the file again', async ({
  page,
}) => {
  const file = { name: 'Manual.pdf', buffer: await pdf() };
  await page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { createWritable } = prototype;
    prototype.createWritable = async () => {
      prototype.createWritable = createWritable;
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await importMedia(page, 'Files or cloud drive', file);
  await tap(page, 'Manual.pdf, Failed');
  await expect(text(page, 'This phone is out of storage')).toBeVisible();

  await tap(page, 'Retry');
  await pickFiles(page, 'Files or cloud drive', file);
  await expect(button(page, /^Manual.pdf/)).toHaveText(['Local']);
});
