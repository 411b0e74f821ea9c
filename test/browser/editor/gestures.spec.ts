import { openNewStage } from '../support/authoring';
import { addElement, numberIn, slideUp } from '../support/editing';
import { button, field, heading, tap, toggle } from '../support/screen';
import { drawn, selectFromList, tapDrawn } from '../support/stage';
import { expect, test } from '../support/test';
import { drag, gesture, pinch } from '../support/touch';

const EMPTY_SPACE = { x: 195, y: 140 };

const gapBetween = async (page, first, second) =>
  (await drawn(page, second)).x - (await drawn(page, first)).x;

test.beforeEach(async ({ page }) => {
  await openNewStage(page);
  await addElement(page, 'Cube');
});

test('a tap selects and moves nothing; a drag follows the finger as one undo step', async ({
  page,
}) => {
  await tap(page, 'Close');
  await tapDrawn(page, 'Cube');
  await expect(field(page, 'Position X')).toHaveValue('0.00');

  const from = await drawn(page, 'Cube');
  await drag(page, from, { x: from.x + 60, y: from.y });
  await expect
    .poll(async () => Math.abs((await drawn(page, 'Cube')).x - from.x - 60))
    .toBeLessThan(5);
  await expect(field(page, 'Position Y')).toHaveValue('0.10');
  const moved = await field(page, 'Position X').inputValue();
  expect(moved).toMatch(/^0\.\d\d$/);

  await tap(page, 'Undo');
  await expect(field(page, 'Position X')).toHaveValue('0.00');
  await tap(page, 'Redo');
  await expect(field(page, 'Position X')).toHaveValue(moved);
});

test('a twist with a pinch is one undo step, and the handle lifts', async ({
  page,
}) => {
  await pinch(page, { x: 195, y: 300 }, { from: 100, to: 240, twist: 90 });
  await expect(field(page, 'Rotation Y')).toHaveValue('270');
  expect(await numberIn(page, 'Scale')).toBeGreaterThan(1.3);
  await tap(page, 'Undo');
  await expect(field(page, 'Rotation Y')).toHaveValue('0');
  await expect(field(page, 'Scale')).toHaveValue('1.00');

  await slideUp(page, 'Height handle', 100);
  await expect(field(page, 'Position Y')).toHaveValue('0.30');
});

test('a mouse is enough to move, turn, resize and zoom', async ({ page }) => {
  async function dragWithMouse({ x, y }, byX, byY) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + byX, y + byY, { steps: 8 });
    await page.mouse.up();
  }
  await dragWithMouse(await drawn(page, 'Cube'), 50, 0);
  await expect.poll(() => numberIn(page, 'Position X')).toBeGreaterThan(0.04);
  for (const name of ['Turn handle', 'Size handle']) {
    const { x, y } = await page.getByRole('slider', { name }).boundingBox();
    await dragWithMouse({ x: x + 20, y: y + 20 }, 0, -45);
  }
  await expect(field(page, 'Rotation Y')).toHaveValue('45');
  await expect(field(page, 'Scale')).toHaveValue('1.431');

  const distance = async () => -(await drawn(page, 'Cube')).world[2];
  const before = await distance();
  await page.mouse.move(EMPTY_SPACE.x, EMPTY_SPACE.y);
  await page.mouse.wheel(0, 500);
  await expect.poll(distance).toBeGreaterThan(before * 1.2);
});

test('dragging empty space orbits, and a pinch with nothing selected zooms', async ({
  page,
}) => {
  await tap(page, 'Close');
  await addElement(page, 'Sphere');
  await tap(page, 'Close');
  const framed = await gapBetween(page, 'Cube', 'Sphere');

  await pinch(page, EMPTY_SPACE, { from: 300, to: 100 });
  await expect
    .poll(() => gapBetween(page, 'Cube', 'Sphere'))
    .toBeLessThan(framed * 0.7);
  await drag(page, { x: 20, y: 140 }, { x: 370, y: 140 });
  await expect.poll(() => gapBetween(page, 'Cube', 'Sphere')).toBeLessThan(0);
});

test('a locked element ignores gestures', async ({ page }) => {
  await toggle(page, 'Lock');
  const from = await drawn(page, 'Cube');
  await drag(page, from, { x: from.x + 60, y: from.y });
  await pinch(page, from, { from: 100, to: 240 });
  await expect(field(page, 'Position X')).toHaveValue('0.00');
  await expect(field(page, 'Scale')).toHaveValue('1.00');
});

test('several elements are selected by holding, and lift together as one undo step', async ({
  page,
}) => {
  await tap(page, 'Close');
  await addElement(page, 'Sphere');
  const cube = await drawn(page, 'Cube');
  await gesture(page, () => [cube], {
    beforeLifting: () => expect(heading(page, '2 elements')).toBeVisible(),
  });
  await slideUp(page, 'Height handle', 50);

  for (const height of ['0.20', '0.10']) {
    for (const name of ['Cube', 'Sphere']) {
      await selectFromList(page, name);
      await expect(field(page, 'Position Y')).toHaveValue(height);
    }
    await button(page, 'Undo').tap();
  }
});
