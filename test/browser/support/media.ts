import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { courseShowing, ofEachKind, zip } from '../../support/sampleMedia';
import { importFile, pickFiles } from './courses';
import { heading, tap } from './screen';
import { drawn } from './stage';
import { expect } from './test';

/** In the editor. */
export async function importMedia(page, source, ...files) {
  await tap(page, 'Import');
  await pickFiles(page, source, ...files);
}

/** From Home to the details of a course that shows each kind of media. `change` may edit it first. */
export async function importMediaCourse(page, change) {
  const { course, entries } = courseShowing(await ofEachKind());
  change?.(course);
  await importFile(page, {
    name: 'Pump.benchstep',
    buffer: await zip(entries()),
  });
  await expect(heading(page, course.title)).toBeVisible();
}

/** On a course's details. */
export async function exportFile(page) {
  const shared = page.waitForEvent('download');
  await tap(page, /^Not backed up yet/, /^Export JSON file/);
  const download = await shared;
  await tap(page, 'Close');
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

export function countStoredFiles(page, folderName = 'media') {
  return page.evaluate(async name => {
    const data = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('data');
    const folder = await data.getDirectoryHandle(name, { create: true });
    return (await Array.fromAsync(folder.keys())).length;
  }, folderName);
}

/** Which of the sample photo's colours the screen shows at a point. */
async function colorAt(page, { x, y }) {
  const shot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const [red, green, blue] = await sharp(shot).raw().toBuffer();
  return (
    (red - green - blue > 150 && 'red') ||
    (blue - green - red > 150 && 'blue') ||
    'neither'
  );
}

/** Offsets are in points from the middle of the named element. */
export function expectDrawnColor(page, name, [right, down], color) {
  return expect
    .poll(async () => {
      const { x, y } = await drawn(page, name);
      return colorAt(page, { x: x + right, y: y + down });
    })
    .toBe(color);
}

/** The colours near the left and right edges of a picture. */
export function expectEdgeColors(picture, colors) {
  return expect
    .poll(async () => {
      const { x, y, width, height } = await picture.boundingBox();
      const at = share =>
        colorAt(picture.page(), { x: x + width * share, y: y + height * 0.4 });
      return [await at(0.1), await at(0.9)];
    })
    .toEqual(colors);
}
