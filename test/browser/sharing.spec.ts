import { signIn, signInFromHome } from './support/account';
import { addLesson } from './support/authoring';
import { importCourse } from './support/courses';
import {
  button,
  field,
  heading,
  setSwitch,
  tap,
  text,
  type,
} from './support/screen';
import {
  backUp,
  becomeAuthor,
  enterShareCode,
  launchWithLink,
  openLink,
  share,
  sheet,
  takeSharedLink,
  TITLE,
  valveCourse,
} from './support/sharing';
import { expect, test } from './support/test';

const REVOKED = 'This course is no longer shared';

test('a learner opens a shared course, until the author stops sharing it', async ({
  page,
  newPhone,
}) => {
  await importCourse(page, valveCourse());
  await tap(page, 'Share', 'Share link');
  await signIn(page);
  const { code, link } = await takeSharedLink(page);
  const readOut = `${code.slice(0, 4)}-${code.slice(4)}`;
  await expect(sheet(page)).toContainText(readOut);
  await expect(sheet(page)).toContainText(link);
  await expect(
    page.getByRole('img', { name: 'QR code of the link' }),
  ).toBeVisible();

  const learner = await newPhone();
  await enterShareCode(learner, ` ${readOut.toLowerCase()} `);
  await signIn(learner);
  await expect(heading(learner, TITLE)).toBeVisible();
  await expect(button(learner, 'Duplicate')).toBeVisible();
  await expect(
    button(learner, /^(Edit info|Add lesson|Back up|Share)/),
  ).toHaveCount(0);

  await tap(page, 'Stop sharing');
  await tap(
    page.getByRole('dialog', { name: 'Stop sharing this course?' }),
    'Stop sharing',
  );
  await expect(sheet(page)).not.toContainText(link);

  await tap(learner, 'Back', /^Valve Basics/);
  await expect(text(learner, REVOKED)).toBeVisible();
  await tap(learner, 'Delete');
  await tap(learner.getByRole('dialog'), 'Delete');
  await enterShareCode(learner, link);
  await expect(text(learner, REVOKED)).toBeVisible();
  await type(learner, 'Code or link', 'ZZZZ-ZZZZ');
  await tap(learner, 'Open course');
  await expect(text(learner, 'No course has this code')).toBeVisible();
  await openLink(learner, link);
  await expect(text(learner, REVOKED)).toBeVisible();
});

test('an edit after sharing stays private until it is published', async ({
  page,
  newPhone,
}) => {
  await becomeAuthor(page);
  const { code } = await share(page);
  await addLesson(page, 'Draft');
  await backUp(page);

  const learner = await newPhone();
  await signInFromHome(learner);
  await enterShareCode(learner, code);
  await expect(text(learner, 'Parts')).toBeVisible();
  await expect(text(learner, 'Draft')).toBeHidden();

  await tap(page, 'Share Unpublished edits', 'Publish changes');
  await expect(text(page, /^Learners do not see/)).toBeHidden();
  await expect(sheet(page)).toContainText(code);

  await tap(learner, 'Back', /^Valve Basics/, 'Update');
  await expect(text(learner, 'Draft')).toBeVisible();
  await expect(button(learner, 'Update')).toBeHidden();
});

test('a link survives sign-in and a restart, and later opens the same course offline', async ({
  page,
  newPhone,
}) => {
  await becomeAuthor(page);
  const { code, link } = await share(page);

  const learner = await newPhone();
  await launchWithLink(learner, `benchstep://s/${code}`);
  await expect(field(learner, 'E-mail address')).toBeVisible();
  await learner.reload();
  await signIn(learner);
  await expect(heading(learner, TITLE)).toBeVisible();

  await setSwitch(learner, 'airplane', true);
  await launchWithLink(learner, link);
  await expect(heading(learner, TITLE)).toBeVisible();
  await tap(learner, 'Back');
  await expect(button(learner, /^Valve Basics/)).toHaveCount(1);
});

test('a course can be exported offline and signed out', async ({ page }) => {
  await setSwitch(page, 'airplane', true);
  await importCourse(page, valveCourse());
  await tap(page, /^Not backed up yet/);
  await expect(button(page, 'Share link Offline')).toBeDisabled();
  const download = page.waitForEvent('download');
  await tap(page, /^Export JSON file/);
  expect((await download).suggestedFilename()).toBe('Valve Basics.json');
});
