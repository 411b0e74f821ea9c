import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { newReport } from '../server/support/fixtures';
import { newAddress, signIn } from './support/account';
import { button, heading, setSwitch, tap, text } from './support/screen';
import {
  backupsOf,
  becomeAuthor,
  callAs,
  enterShareCode,
  share,
} from './support/sharing';
import { activate } from './support/stage';
import { expect, test } from './support/test';

const runRows = page => page.getByRole('article');

async function answer(page, ...taps) {
  await tap(page, 'Next');
  for (const name of taps) {
    await activate(page, name);
  }
  await tap(page, 'Next');
  await expect(heading(page, 'Course completed')).toBeVisible();
}

test('the author sees the runs of the learners who agreed, and nobody else sees any', async ({
  page,
  newPhone,
}) => {
  await becomeAuthor(page);
  const { code } = await share(page);
  await tap(page, /^Results/);
  await expect(text(page, 'No results yet')).toBeVisible();

  async function newLearner(name) {
    const phone = await newPhone();
    await enterShareCode(phone, code);
    const email = await signIn(phone, newAddress(name));
    await expect(button(phone, 'Play')).toBeEnabled();
    return [phone, email];
  }

  const [ana, anaEmail] = await newLearner('ana');
  await tap(ana, 'Play', 'Send results');
  await answer(ana, 'Inlet');

  const [ben, benEmail] = await newLearner('=ben');
  await setSwitch(ben, 'airplane', true);
  await tap(ben, 'Play', 'Send results');
  await answer(ben, 'Outlet', 'Outlet', 'Inlet');
  await tap(ben, 'Done');

  const [cem] = await newLearner('cem');
  await tap(cem, 'Play', "Don't send");
  await answer(cem, 'Outlet', 'Inlet');
  // The question would cover the second run's buttons.
  await tap(cem, 'Play again');
  await answer(cem, 'Inlet');

  const row = (email, score) =>
    new RegExp(`^${email}Completed.*Version 1 · Score ${score} of 1`, 's');
  const expectRows = rows =>
    expect(async () => {
      await tap(page, 'Refresh');
      await expect(runRows(page)).toHaveText(rows, { timeout: 2000 });
    }).toPass();
  await expectRows([row(anaEmail, 1)]);

  await ben.reload();
  await setSwitch(ben, 'airplane', false);
  await expectRows([row(benEmail, 0), row(anaEmail, 1)]);
  await expect(text(page, '50%')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /^1\.1 Look.*0 wrong taps/,
    /^Hardest step1\.2 Find the inlet.*2 wrong taps/,
  ]);

  const downloading = page.waitForEvent('download');
  await tap(page, 'Export CSV');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Valve Basics results.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(
    parse(csv, { bom: true, from: 2 }).map(cells => [cells[0], cells.at(-1)]),
  ).toEqual([
    [`'${benEmail}`, '2'],
    [anaEmail, '0'],
  ]);

  const [{ id }] = await backupsOf(page);
  for (const route of ['results', 'results/runs', 'results.csv']) {
    expect((await callAs(ana, 'GET', `/courses/${id}/${route}`)).status).toBe(
      404,
    );
  }
});

test('runs come a page at a time, and need a connection', async ({ page }) => {
  await becomeAuthor(page);
  const { code } = await share(page);
  for (let run = 0; run < 53; run++) {
    await callAs(
      page,
      'PUT',
      `/shared/${code}/runs/${randomUUID()}`,
      newReport(),
    );
  }

  await setSwitch(page, 'airplane', true);
  await tap(page, /^Results/);
  await expect(text(page, /^Results need a connection/)).toBeVisible();
  await setSwitch(page, 'airplane', false);
  await expect(heading(page, '53 runs')).toBeVisible();
  await expect(runRows(page)).toHaveCount(50);
  await tap(page, 'Show more');
  await expect(runRows(page)).toHaveCount(53);
  await expect(button(page, 'Show more')).toBeHidden();
});
