import { photo } from '../../support/sampleMedia';
import { pickFiles } from '../support/courses';
import {
  countStoredFiles,
  expectDrawnColor,
  expectEdgeColors,
  importMediaCourse,
} from '../support/media';
import { button, heading, tap, text, type } from '../support/screen';
import { expect, test } from '../support/test';
import { centerOf, drag } from '../support/touch';

async function pickCover(page) {
  await tap(page, 'Choose cover');
  await pickFiles(page, 'Photo library', {
    name: 'Cover.jpg',
    buffer: await photo(),
  });
}

test("a new course's cover is the part of the photo that was framed", async ({
  page,
}) => {
  await tap(page, 'New course');
  await type(page, 'Title', 'Pumps');
  await pickCover(page);
  const frame = page.getByRole('img', { name: 'Cover' });
  await expectEdgeColors(frame, ['red', 'blue']);

  await tap(page, 'Zoom in', 'Zoom in');
  const { y } = await centerOf(frame);
  await drag(page, { x: 340, y }, { x: 40, y });
  await expectEdgeColors(frame, ['blue', 'blue']);

  await tap(page, 'Use this cover', 'Save');
  await expect(heading(page, 'Pumps')).toBeVisible();
  await page.reload();
  await expectEdgeColors(button(page, /^Pumps/), ['blue', 'blue']);

  await tap(page, /^Pumps/, 'Edit info', 'Remove cover', 'Save');
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test("a copy's media and cover outlive the original and the cache, and go with the copy", async ({
  page,
}) => {
  const copy = /^Pump media \(copy\)/;
  await importMediaCourse(page);
  await tap(page, 'Edit info');
  await pickCover(page);
  await tap(page, 'Use this cover', 'Save', 'Duplicate');
  await expect(heading(page, copy)).toBeVisible();
  await tap(
    page,
    'Back',
    /^Pump media 1/,
    'Delete',
    'Delete',
    'Settings',
    /^Clear cache/,
  );
  await expect(text(page, 'Cache cleared')).toBeVisible();

  await tap(page, 'Back');
  await expectEdgeColors(button(page, copy), ['red', 'blue']);
  await tap(page, copy, 'Play');
  await expectDrawnColor(page, 'Pump.jpg', [12, 0], 'blue');
  expect(await countStoredFiles(page)).toBe(5);

  await tap(page, 'Exit', 'Delete', 'Delete', 'Settings');
  await expect(text(page, /Media 0 KB/)).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});
