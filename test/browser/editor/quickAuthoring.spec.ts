import { addQuestion, openNewStage } from '../support/authoring';
import { addElement, slideUp } from '../support/editing';
import { button, choose, heading, tap, text, type } from '../support/screen';
import { activate, drawn, openTab, tapDrawn } from '../support/stage';
import { expect, test } from '../support/test';
import { drag } from '../support/touch';

// Built from the top down, so that each new shape finds the middle free.
const VALVE = [
  ['Ring', { 'Position Y': 0.38 }],
  ['Cube', { 'Position Y': 0.38, Scale: 0.12, 'Stretch X': 7 }],
  ['Cylinder', { 'Position Y': 0.31, Scale: 0.1, 'Stretch Y': 7 }],
  ['Cone', { 'Position Y': 0.23, Scale: 0.6 }],
  ['Sphere', { 'Position X': 0 }],
  [
    'Cylinder',
    { 'Position X': 0, 'Rotation Z': 90, Scale: 0.45, 'Stretch Y': 5 },
  ],
];

const STEPS = [
  'This is the gate valve.',
  'Check the gland for leaks.',
  'Lift the wheel off.',
  'Turn the bar a quarter turn.',
  'Look at the outlet.',
  'Lock and tag the valve.',
];

async function select(page, name) {
  await tapDrawn(page, name);
  await expect(heading(page, name)).toBeVisible();
}

/** Whether the part travels into this stage, and where it has arrived. */
const arrivalOf = (page, name) =>
  page.evaluate(sought => {
    const { glideFrom, transform } =
      globalThis.stageCanvas.world.getObjectByName(sought).node;
    return { from: glideFrom, to: transform };
  }, name);

test('a six-step lesson with a question takes at most 120 touches, and plays to its end', async ({
  page,
}) => {
  await page.evaluate(() => {
    globalThis.touches = 0;
    addEventListener('pointerdown', () => globalThis.touches++, true);
  });
  const touches = () => page.evaluate(() => globalThis.touches);

  await openNewStage(page);
  for (const [kind, place] of VALVE) {
    await addElement(page, kind, { place });
    if (kind === 'Ring') {
      await openTab(page, 'Look');
      await choose(page, 'Red');
    }
    await tap(page, 'Close');
  }
  await addElement(page, 'Arrow', {
    place: { 'Position X': -0.2, 'Position Y': 0.55 },
  });

  for (const [index, instruction] of STEPS.entries()) {
    await tap(
      page,
      index === 0 ? /^Stage settings/ : 'Next stage from this one',
    );
    await type(page, 'Instruction', instruction);
    const pointer = await drawn(page, 'Arrow');
    await drag(page, pointer, { x: pointer.x + 25, y: pointer.y });
    await expect(heading(page, 'Arrow')).toBeVisible();
    if (index === 2) {
      await tap(page, 'Elements', /^Ring/);
      await slideUp(page, 'Height handle', 40);
    } else if (index === 3) {
      await select(page, 'Cube');
      await slideUp(page, 'Turn handle', 90);
    }
    await tap(page, 'Close');
  }

  const beforeQuestion = await touches();
  await addQuestion(
    page,
    'Which way closes it?',
    [
      ['Left', 'That opens it.'],
      ['Clockwise', 'Yes.'],
      ['Up', 'It turns.'],
      ['Down', 'Do not push.'],
    ],
    2,
  );
  await expect(button(page, 'Add text')).toBeVisible();
  const total = await touches();
  console.log(
    `Built in ${total} touches, of which the question took ${total - beforeQuestion}`,
  );
  expect(total).toBeLessThanOrEqual(120);
  expect(total - beforeQuestion).toBeLessThanOrEqual(15);

  await tap(page, 'Back', 'Play');
  for (const [index, instruction] of STEPS.entries()) {
    await expect(text(page, instruction)).toBeVisible();
    await drawn(page, 'Arrow');
    if (index === 2) {
      expect(await arrivalOf(page, 'Ring')).toMatchObject({
        from: { position: [0, 0.38, 0] },
        to: { position: [0, 0.46, 0] },
      });
    } else if (index === 3) {
      expect(await arrivalOf(page, 'Cube')).toMatchObject({
        from: { rotation: [0, 0, 0] },
        to: { rotation: [0, 90, 0] },
      });
    }
    await tap(page, 'Next');
  }
  await activate(page, /Clockwise/);
  await expect(heading(page, 'Course completed')).toBeVisible();
  await expect(text(page, '1 of 1')).toBeVisible();
});
