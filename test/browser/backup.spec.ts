import sharp from 'sharp';
import { signIn, signInFromHome } from './support/account';
import { addLesson, openNewStage } from './support/authoring';
import { pickFiles } from './support/courses';
import { countStoredFiles } from './support/media';
import { button, setSwitch, tap, text, toggle } from './support/screen';
import {
  backUp,
  backupsOf,
  becomeAuthor,
  callAs,
  restore,
  share,
  sheet,
  statusRow,
  TITLE,
} from './support/sharing';
import { drawn } from './support/stage';
import { expect, test } from './support/test';

const BACKUP_ROUTE = '**/api/courses/*/backup';

/** From Home to the details of a course that shows a green photo and has a red one on its shelf. */
async function buildCourseWithPhotos(page) {
  await openNewStage(page, TITLE);
  for (const background of ['lime', 'red']) {
    const buffer = await sharp({
      create: { width: 64, height: 64, channels: 3, background },
    })
      .png()
      .toBuffer();
    await tap(page, 'Import');
    await pickFiles(page, /^Photo library/, {
      name: `${background}.png`,
      buffer,
    });
    await expect(button(page, `${background}.png, Local`)).toBeVisible();
  }
  await tap(page, 'lime.png, Local');
  await drawn(page, 'lime');
  await tap(page, 'Back', 'Back');
}

async function isGreenAt(page, { x, y }) {
  const shot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const [red, green, blue] = await sharp(shot).raw().toBuffer();
  return green > 200 && red < 80 && blue < 80;
}

/** Starts a backup, lets the first photo through, and cuts the phone off during the second. */
async function cutOffMidway(page, cutOff) {
  const sent = [];
  await page.route('**/api/assets/*', route => {
    const request = route.request();
    const isPart = !request.headers()['content-range'].includes('*');
    return isPart && sent.push(request.url()) === 2
      ? cutOff().then(() => route.abort())
      : route.continue();
  });
  await tap(page, 'Back up', 'Back up now');
  await expect(text(sheet(page), 'Backup pending')).toBeVisible();
  await expect(button(page, 'Back up now Offline')).toBeDisabled();
  expect(await backupsOf(page)).toEqual([]);
  return sent;
}

test('a backup with media is restored on a fresh install, and plays offline', async ({
  page,
  newPhone,
}) => {
  await buildCourseWithPhotos(page);
  await tap(page, 'Back up', 'Back up now');
  const email = await signIn(page);
  await expect(text(sheet(page), /^Last backup: /)).toBeVisible();

  const fresh = await newPhone();
  await signInFromHome(fresh, email);
  await restore(fresh, TITLE);
  await setSwitch(fresh, 'airplane', true);
  await fresh.reload();
  await tap(fresh, /^Valve Basics/, 'Play');
  await expect
    .poll(async () => isGreenAt(fresh, await drawn(fresh, 'lime')))
    .toBe(true);

  await tap(fresh, 'Exit');
  await tap(page, 'Close');
  for (const phone of [page, fresh]) {
    await tap(phone, /^1 Lesson 1/, /Stage 1.*1 element/);
    await expect(button(phone, 'red.png, Uploaded')).toBeVisible();
  }
});

test('a backup that is cut off finishes by itself after reconnecting', async ({
  page,
  context,
}) => {
  await signInFromHome(page);
  await buildCourseWithPhotos(page);
  const sent = await cutOffMidway(page, () => context.setOffline(true));

  await context.setOffline(false);
  await expect(text(sheet(page), 'Backed up')).toBeVisible();
  expect(await backupsOf(page)).toMatchObject([{ title: TITLE }]);
  expect(sent).toEqual([sent[0], sent[1], sent[1]]);
});

test('a backup that is cut off finishes by itself after a restart', async ({
  page,
}) => {
  await signInFromHome(page);
  await buildCourseWithPhotos(page);
  await cutOffMidway(page, () => setSwitch(page, 'airplane', true));

  await page.reload();
  await tap(page, /^Valve Basics/);
  await expect(statusRow(page, 'Backup pending')).toBeVisible();
  await setSwitch(page, 'airplane', false);
  await expect(statusRow(page, 'Backed up')).toBeVisible();
  expect(await backupsOf(page)).toMatchObject([{ title: TITLE }]);
});

test('a pending backup does not upload under another account', async ({
  page,
}) => {
  const email = await becomeAuthor(page);
  await page.route(BACKUP_ROUTE, route => route.abort());
  await tap(page, 'Back up', 'Back up now');
  await expect(text(sheet(page), /server cannot be reached/)).toBeVisible();
  await expect(text(page, 'Offline')).toHaveCount(0);

  await tap(page, 'Close', 'Back', 'Settings', /^Sign out/, /^Sign in/);
  await page.unroute(BACKUP_ROUTE);
  await signIn(page);
  // Backups go out in turn, so once the copy is through, the original would have been too.
  await tap(page, 'Back', /^Valve Basics/);
  await expect(statusRow(page, 'Not backed up yet')).toBeVisible();
  await tap(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: '(copy)' })).toBeVisible();
  await backUp(page);
  expect(await backupsOf(page)).toMatchObject([{ title: `${TITLE} (copy)` }]);

  await tap(page, 'Back', 'Settings', /^Sign out/, /^Sign in/);
  await signIn(page, email);
  await expect.poll(() => backupsOf(page)).toMatchObject([{ title: TITLE }]);
});

test('a conflict can end with either version, or with both', async ({
  page,
  newPhone,
}) => {
  const email = await becomeAuthor(page);
  await backUp(page);
  const other = await newPhone();
  await signInFromHome(other, email);
  await restore(other, TITLE);
  const [{ id }] = await backupsOf(page);

  const expectLessons = (phone, titles) =>
    expect(button(phone, /^\d .* stages?$/)).toContainText(titles);
  async function keep(phone, choice, lessons) {
    await tap(phone, 'Back up', 'Back up now', new RegExp(`^Keep ${choice}`));
    await expect(text(sheet(phone), 'Backed up')).toBeVisible();
    await tap(phone, 'Close');
    await expectLessons(phone, lessons);
    const { course } = await (
      await callAs(phone, 'GET', `/courses/${id}/backup`)
    ).json();
    expect(course.lessons.map(({ title }) => title)).toEqual(lessons);
  }

  await addLesson(other, 'Given up');
  await backUp(other);
  await addLesson(page, 'Kept');
  await expect(statusRow(page, 'Changes not backed up')).toBeVisible();
  await keep(page, 'local', ['Parts', 'Kept']);
  await keep(other, 'cloud', ['Parts', 'Kept']);

  await addLesson(other, 'Theirs');
  await backUp(other);
  await addLesson(page, 'Mine');
  await tap(page, 'Back up', 'Back up now', 'Cancel', 'Close', 'Back');
  await expect(
    text(page, '"Valve Basics" could not be backed up.'),
  ).toBeVisible();
  await tap(page, 'Review', /^Choose a version/, 'Cancel', 'Close');
  await tap(page, 'Back up Choose a version', /^Keep both/);
  await expect(text(sheet(page), 'Backed up')).toBeVisible();
  await tap(page, 'Close');
  await expectLessons(page, ['Parts', 'Kept', 'Mine']);
  await tap(page, 'Back', /^Valve Basics \(copy\)/);
  await expectLessons(page, ['Parts', 'Kept', 'Theirs']);
  await expect(statusRow(page, 'Not backed up yet')).toBeVisible();
});

test('deleting a course keeps its backup and link, unless the author says otherwise', async ({
  page,
}) => {
  await becomeAuthor(page);
  const { code } = await share(page);
  const linkStatus = async () =>
    (await callAs(page, 'GET', `/shared/${code}`)).status;
  const confirm = () => tap(page.getByRole('dialog'), 'Delete');

  await tap(page, 'Delete');
  await confirm();
  await restore(page, TITLE);
  expect(await linkStatus()).toBe(200);

  await tap(page, 'Delete');
  await toggle(page, 'Delete its backup and stop sharing too');
  await confirm();
  await expect(text(page, 'No courses yet')).toBeVisible();
  await expect(button(page, 'Restore')).toBeHidden();
  expect(await backupsOf(page)).toEqual([]);
  expect(await linkStatus()).toBe(410);
});

test('deleting a course frees its media, and its backup can then be deleted from Home', async ({
  page,
}) => {
  await signInFromHome(page);
  await buildCourseWithPhotos(page);
  await backUp(page);
  expect(await countStoredFiles(page)).toBe(2);
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');

  await tap(page.getByRole('group', { name: TITLE }), 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(text(page, 'Backups not on this phone')).toBeHidden();
  expect(await backupsOf(page)).toEqual([]);
  expect(await countStoredFiles(page)).toBe(0);
});
