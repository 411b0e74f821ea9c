import { randomInt } from 'node:crypto';
import { codeSentTo } from '../../dev/backend/scratchBackend';
import {
  enterCode,
  newAddress,
  signIn,
  signInFromHome,
} from './support/account';
import { button, field, setSwitch, tap, text, type } from './support/screen';
import {
  backUp,
  backupsOf,
  becomeAuthor,
  callAs,
  sheet,
  statusRow,
} from './support/sharing';
import { expect, test } from './support/test';

test('Sign-in needs a connection, a real address and the right code', async ({
  page,
}) => {
  await setSwitch(page, 'airplane', true);
  await tap(page, 'Settings', /^Sign in/);
  await expect(text(page, 'Sign-in needs a connection.')).toBeVisible();
  await expect(button(page, 'E-mail me a code')).toBeDisabled();
  await setSwitch(page, 'airplane', false);

  await type(page, 'E-mail address', 'ana at the shop');
  await tap(page, 'E-mail me a code');
  await expect(text(page, /^Enter an address such as/)).toBeVisible();

  const email = newAddress('ana');
  await type(page, 'E-mail address', ` ${email.toUpperCase()} `);
  await tap(page, 'E-mail me a code');
  await expect(text(page, `We sent a code to ${email}.`)).toBeVisible();
  const code = await codeSentTo(email, process.env.MAIL_URL);
  await type(page, 'Code', code === '000000' ? '111111' : '000000');
  await tap(page, 'Sign in');
  await expect(text(page, 'That code is wrong or has expired')).toBeVisible();

  await type(page, 'Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await tap(page, 'Sign in');
  await expect(text(page, email)).toBeVisible();
  await page.reload();
  await tap(page, 'Settings');
  await expect(text(page, email)).toBeVisible();
});

test('a confirmed mobile number gets sign-in codes by text', async ({
  page,
}) => {
  const email = await signInFromHome(page);
  const digits = randomInt(1e7, 1e8);
  const number = `+49151${digits}`;
  await tap(page, 'Settings', /^Mobile number/);
  await type(page, 'Mobile number', `0049 (0)151 ${digits}`);
  await tap(page, 'Text me a code');
  await enterCode(page, number);
  await tap(page, 'Confirm number');
  await expect(button(page, `Mobile number ${number}`)).toBeVisible();

  await tap(page, /^Sign out/, /^Sign in/);
  await type(page, 'E-mail address', email);
  await tap(page, 'Text me the code');
  await enterCode(page, number);
  await tap(page, 'Sign in', /^Mobile number/, 'Remove number');
  await expect(button(page, /^Mobile number Add one/)).toBeVisible();
});

/** Holds the next backup request until the returned function has ended the session on the server. */
async function expireDuringBackup(page) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/api/courses/*/backup', route => release(route), {
    times: 1,
  });
  await tap(page, 'Back up', 'Back up now');
  const route = await held;
  return async () => {
    await callAs(page, 'POST', '/auth/logout');
    await route.continue();
    await route.request().response();
  };
}

test('a 401 opens Sign-in, and then the backup goes on', async ({ page }) => {
  const email = await becomeAuthor(page);
  const expire = await expireDuringBackup(page);
  await expire();
  await expect(field(page, 'E-mail address')).toHaveValue(email);
  await signIn(page, email);
  await expect(text(sheet(page), 'Backed up')).toBeVisible();
});

test('a 401 waits until the learner has left the Player', async ({ page }) => {
  const email = await becomeAuthor(page);
  const expire = await expireDuringBackup(page);
  await tap(page, 'Close', 'Play');
  await expect(text(page, 'Stage 1 of 2')).toBeVisible();
  await expire();
  await tap(page, 'Next');
  await expect(text(page, 'Stage 2 of 2')).toBeVisible();

  await tap(page, 'Exit');
  await signIn(page, email);
  await expect(statusRow(page, 'Backed up')).toBeVisible();
});

test('deleting the account erases its backups, and keeps the courses on the phone', async ({
  page,
}) => {
  const email = await becomeAuthor(page);
  await backUp(page);
  await tap(page, 'Back', 'Settings', 'Delete account');
  await tap(page.getByRole('dialog'), 'Delete account');

  await tap(page, /^Sign in/);
  await signIn(page, email);
  expect(await backupsOf(page)).toEqual([]);
  await tap(page, 'Back', /^Valve Basics/);
  await expect(statusRow(page, 'Not backed up yet')).toBeVisible();
});
