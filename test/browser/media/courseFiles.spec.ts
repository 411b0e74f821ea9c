import { COURSE_SIZES, generateCourse } from '../../../dev/generateCourse';
import { ofEachKind, sha256Of, unzip, zip } from '../../support/sampleMedia';
import { importCourse, importFile, pickFiles } from '../support/courses';
import {
  countStoredFiles,
  exportFile,
  importMediaCourse,
} from '../support/media';
import { heading, tap, text } from '../support/screen';
import { expect, test } from '../support/test';

test('a course without media goes out as JSON', async ({ page }) => {
  await importCourse(page, generateCourse(COURSE_SIZES.usual, 7));
  const { name, buffer } = await exportFile(page);
  expect(name).toBe('Generated course 7.json');
  expect(JSON.parse(buffer).lessons).toHaveLength(5);
});

test('a package opens from another app, on another phone', async ({
  page,
  newPhone,
}) => {
  await importMediaCourse(page);
  const { name, buffer } = await exportFile(page);
  expect(name).toBe('Pump media.benchstep');

  const other = await newPhone();
  await expect(text(other, 'No courses yet')).toBeVisible();
  await other.evaluate(
    bytes => {
      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      new BroadcastChannel('benchstep links').postMessage(`content:${url}`);
    },
    [...buffer],
  );
  await expect(heading(other, 'Pump media')).toBeVisible();

  const passedOn = Object.values(await unzip((await exportFile(other)).buffer));
  expect(passedOn.map(sha256Of)).toEqual(
    expect.arrayContaining(
      (await ofEachKind()).map(file => sha256Of(file.buffer)),
    ),
  );
});

test('bad files are explained, and absent media is named', async ({ page }) => {
  await importMediaCourse(page);
  const { name, buffer } = await exportFile(page);
  const entries = await unzip(buffer);
  await tap(page, 'Back');
  await importFile(page, { name, buffer: buffer.subarray(0, 5000) });
  await expect(text(page, /damaged or incomplete/)).toBeVisible();

  for (const [content, message] of [
    ['{"schemaVersion": 2}', 'Update the app to open this course'],
    [await zip({ ...entries, '../x': 'x' }), /outside its own folder/],
    [entries['course.json'], '4 media files are missing'],
  ]) {
    await tap(page, 'Close');
    await pickFiles(page, /^From a file/, {
      name,
      buffer: Buffer.from(content),
    });
    await expect(text(page, message)).toBeVisible();
  }
  await expect(text(page, /Manual.pdf/)).toBeVisible();
  await tap(page, 'Open course');
  await expect(heading(page, 'Pump media')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(4);
});
