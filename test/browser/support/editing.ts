import { button, choose, field, tap, toggle, type } from './screen';
import { openTab, tapDrawn } from './stage';
import { expect } from './test';
import { centerOf, drag } from './touch';

export async function fillIn(page, fields) {
  for (const [name, value] of Object.entries(fields)) {
    await type(page, name, String(value));
  }
}

export const numberIn = async (page, name) =>
  Number(await field(page, name).inputValue());

/** Adds text or a shape, and fills in the Inspector's Place and Look tabs. It stays selected. */
export async function addElement(page, kind, { place, look } = {}) {
  await tap(page, ...(kind === 'Text' ? ['Add text'] : ['Add shape', kind]));
  for (const [tab, fields] of Object.entries({ Place: place, Look: look })) {
    if (fields) {
      await openTab(page, tab);
      await fillIn(page, fields);
    }
  }
  await expect(button(page, 'Duplicate')).toBeVisible();
}

/** From a list of triggers: adds one by making each of the choices. */
export async function addTrigger(page, ...choices) {
  await tap(page, 'Add trigger');
  for (const choice of choices) {
    await choose(page, choice);
  }
  await tap(page, 'Save');
}

export async function slideUp(page, name, points) {
  const { x, y } = await centerOf(
    page.getByRole('slider', { name, exact: true }),
  );
  await drag(page, { x, y }, { x, y: y - points });
}

/** Holds a card until it lifts, and drags it onto another until that one has made way. */
export async function dragCard(page, card, onto) {
  const [from, to] = [await centerOf(card), await centerOf(onto)];
  const cell = card.locator('..');
  const [resting, taken] = [await cell.boundingBox(), await onto.boundingBox()];
  await drag(page, from, to, {
    beforeMoving: () =>
      expect
        .poll(async () => (await cell.boundingBox()).width)
        .toBeGreaterThan(resting.width),
    beforeLifting: () =>
      expect.poll(() => onto.boundingBox()).not.toEqual(taken),
  });
}

/** A restart. The pause is the second that autosave is allowed. */
export async function restartApp(page) {
  await page.waitForTimeout(1000);
  await page.reload();
}

/** In an empty stage: a hidden sphere B, and a cube A whose tap shows it. A stays selected. */
export async function wireAToShowB(page) {
  await addElement(page, 'Sphere', { look: { Name: 'B' } });
  await toggle(page, 'Visible at start');
  await tap(page, 'Close');
  await addElement(page, 'Cube', { look: { Name: 'A' } });
  await openTab(page, 'Triggers');
  await tap(page, 'Add trigger');
  await tapDrawn(page, 'B');
  await expect(
    page.getByRole('radio', { name: 'B', exact: true }),
  ).toBeChecked();
  await tap(page, 'Save');
  await expect(button(page, 'When A is tapped, show B')).toBeVisible();
}
