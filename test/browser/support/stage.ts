import { button, tap } from './screen';
import { expect } from './test';

/** Where the named thing is drawn now, or null if it is not. */
export function locate(page, name) {
  return page.evaluate(async sought => {
    // The view draws on the next frame, and the layout that frames it takes one more.
    for (let frame = 0; frame < 2; frame++) {
      await new Promise(requestAnimationFrame);
    }
    return globalThis.stageCanvas?.locate(sought) ?? null;
  }, name);
}

/** Waits until the named thing is drawn and has come to rest, and gives its place. */
export async function drawn(page, name) {
  let place = null;
  await expect(async () => {
    const before = await locate(page, name);
    place = await locate(page, name);
    expect(place, `"${name}" is drawn`).not.toBeNull();
    expect(place).toEqual(before);
  }).toPass({ timeout: 20_000, intervals: [20] });
  return place;
}

export const expectNotDrawn = (page, name) =>
  expect.poll(() => locate(page, name)).toBeNull();

/** A real tap where the renderer has drawn the named thing. */
export async function tapDrawn(page, name) {
  const { x, y } = await drawn(page, name);
  await page.touchscreen.tap(x, y);
}

/** Activates an element in the Player by its name, as a screen reader does. */
export const activate = (page, name) => button(page, name).press('Enter');

export const openTab = (page, name) => page.getByRole('tab', { name }).tap();

export async function selectFromList(page, name) {
  await tap(page, 'Elements');
  await page
    .getByRole('dialog')
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .tap();
}

/** With the camera on: waits for the coaching to find the bench, and taps it. */
export async function anchorOnBench(page) {
  await expect(button(page, 'Place at the ring')).toBeEnabled();
  await tapDrawn(page, 'Bench');
}
