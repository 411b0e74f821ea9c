import {
  createCourse,
  createElement,
  createLesson,
  createStage,
} from '../../../src/course/create';
import { newAddress, signInFromHome } from './account';
import { importCourse } from './courses';
import { button, heading, tap, text, type } from './screen';
import { expect } from './test';

export const TITLE = 'Valve Basics';

const part = (name, posX, tapRole = 'none') =>
  createElement({
    kind: 'shape',
    shape: 'cube',
    name,
    posX,
    posY: 0.1,
    tapRole,
  });

/** A stage to look at, and then a question whose answer is the inlet. */
export function valveCourse(title = TITLE) {
  const stages = [
    createStage({
      title: 'Look',
      instruction: 'This is the valve.',
      elements: [part('Valve', 0)],
    }),
    createStage({
      title: 'Find the inlet',
      instruction: 'Which is the inlet?',
      elements: [part('Inlet', -0.2, 'required'), part('Outlet', 0.2, 'wrong')],
    }),
  ];
  return createCourse({
    title,
    lessons: [createLesson({ title: 'Parts', stages })],
  });
}

/** From Home to the details of the valve course, signed in. Gives the account's address. */
export async function becomeAuthor(page, title) {
  const email = await signInFromHome(page, newAddress('author'));
  await importCourse(page, valveCourse(title));
  return email;
}

export const sheet = page =>
  page.getByRole('dialog', { name: 'Share and back up' });

/** The row on a course's details that tells how its backup stands. */
export const statusRow = (page, status) =>
  button(page, new RegExp(`^${status}`));

/** On a course's details, signed in. */
export async function backUp(page) {
  await tap(page, 'Back up', 'Back up now');
  await expect(text(sheet(page), 'Backed up')).toBeVisible();
  await tap(page, 'Close');
}

/** Closes the system's share sheet, and gives the code and link that it was handed. */
export async function takeSharedLink(page) {
  const message = await page
    .getByRole('dialog', { name: 'System share sheet' })
    .innerText();
  await tap(page, 'Back to Benchstep');
  const [link, code] = message.match(/http\S+\/s\/(\w{8})/);
  return { link, code };
}

/** On a course's details, signed in. */
export async function share(page) {
  await tap(page, 'Share', 'Share link');
  const shared = await takeSharedLink(page);
  await tap(page, 'Close');
  return shared;
}

/** From Home, signed in, to the details of the restored course. */
export async function restore(page, title) {
  await tap(page.getByRole('group', { name: title }), 'Restore');
  await tap(page, new RegExp(`^${title}`));
  await expect(heading(page, title)).toBeVisible();
}

/** From Home. */
export async function enterShareCode(page, typed) {
  await tap(page, 'Import shared course');
  await type(page, 'Code or link', typed);
  await tap(page, 'Open course');
}

/** As when the link is tapped in another app. */
export const openLink = (page, url) =>
  page.evaluate(
    link => new BroadcastChannel('benchstep links').postMessage(link),
    url,
  );

export const launchWithLink = (page, url) =>
  page.goto(`/?link=${encodeURIComponent(url)}`);

/** Calls the API with the token that this phone holds. */
export async function callAs(page, method, route, body) {
  const { accessToken } = await page.evaluate(() =>
    JSON.parse(localStorage['secret:account']),
  );
  return fetch(process.env.API_URL + route, {
    method,
    headers: { Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
}

export async function backupsOf(page) {
  return (await (await callAs(page, 'GET', '/courses')).json()).courses;
}
