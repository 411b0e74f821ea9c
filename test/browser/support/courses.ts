import { heading, tap } from './screen';
import { expect } from './test';

/** Taps a button that opens a system picker, and picks paths or `{name, buffer}`s in it. */
export async function pickFiles(page, buttonName, ...files) {
  const opened = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (
    await opened
  ).setFiles(
    files.map(file =>
      file.buffer ? { mimeType: 'application/octet-stream', ...file } : file,
    ),
  );
}

/** From Home. */
export async function importFile(page, file) {
  await tap(page, 'Import shared course');
  await pickFiles(page, /^From a file/, file);
}

/** From Home to the details of the course, which gets new ids. */
export async function importCourse(page, course) {
  await importFile(page, {
    name: 'course.json',
    buffer: Buffer.from(JSON.stringify(course)),
  });
  await expect(heading(page, course.title)).toBeVisible();
}
