import { courseOf, label, shape, stageOf, wire } from '../../support/builders';
import { importCourse } from '../support/courses';
import {
  button,
  field,
  heading,
  setSwitch,
  tap,
  text,
  type,
} from '../support/screen';
import {
  anchorOnBench,
  drawn,
  expectNotDrawn,
  selectFromList,
  tapDrawn,
} from '../support/stage';
import { expect, test } from '../support/test';

test.use({ switches: { camera: true } });

async function walk(page, key, steps) {
  for (let step = 0; step < steps; step++) {
    await page.keyboard.press(key);
  }
}

async function tapMarks(page, ...names) {
  for (const [index, name] of names.entries()) {
    await expect(heading(page, `Tap mark ${index + 1} of 2`)).toBeVisible();
    await expect(button(page, 'Mark at the ring')).toBeEnabled();
    await tapDrawn(page, name);
  }
}

async function metresBetween(page, first, second) {
  const [a, b] = [await drawn(page, first), await drawn(page, second)];
  return Math.hypot(...a.world.map((metres, axis) => metres - b.world[axis]));
}

test('timers wait for the anchor, which lasts for one lesson', async ({
  page,
}) => {
  await importCourse(
    page,
    courseOf(
      [
        wire(stageOf('Timed'), 1, 'nextStage'),
        stageOf('Second', [label('Note')]),
      ],
      [stageOf('Elsewhere')],
    ),
  );
  await tap(page, 'Play');
  await drawn(page, 'reticle');
  await page.waitForTimeout(1500);
  await expect(text(page, 'Stage 1 of 3')).toBeVisible();

  await anchorOnBench(page);
  await drawn(page, 'Note');
  await tap(page, 'Next');
  await expectNotDrawn(page, 'Note');
  await tap(page, 'Place at the ring');
  await expect(heading(page, 'Elsewhere')).toBeVisible();
});

test('re-anchoring moves the stage in the room, and nothing in the data', async ({
  page,
}) => {
  await importCourse(
    page,
    courseOf([stageOf('Stage', [shape('Cube', { posX: 0.05 })])]),
  );
  await tap(page, /^1 Lesson 1/, /^1 Stage/);
  await anchorOnBench(page);
  expect(await metresBetween(page, 'Cube', 'Red bolt')).toBeGreaterThan(0.25);

  await tap(page, 'Re-anchor');
  await expect(button(page, 'Place at the ring')).toBeEnabled();
  await tapDrawn(page, 'Red bolt');
  expect(await metresBetween(page, 'Cube', 'Red bolt')).toBeLessThan(0.13);
  await selectFromList(page, 'Cube');
  await expect(field(page, 'Position X')).toHaveValue('0.05');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('lost tracking is announced, and an arrow points to a stage that is out of view', async ({
  page,
}) => {
  await tap(page, /^Isolate a gate valve/);
  await anchorOnBench(page);
  await expect(button(page, 'Re-anchor')).toBeVisible();
  await page.keyboard.down('c');
  await expect(text(page, /^Tracking lost/)).toBeVisible();
  await page.keyboard.up('c');
  await expect(text(page, /^Tracking lost/)).toHaveCount(0);

  const arrow = page.getByRole('img', { name: 'The stage is this way' });
  await walk(page, 'Shift+ArrowLeft', 6);
  await expect
    .poll(async () => (await arrow.boundingBox()).x)
    .toBeGreaterThan(300);
  await walk(page, 'Shift+ArrowRight', 6);
  await expect(arrow).toHaveCount(0);
});

test('the 3D preview serves by choice, and while the camera is denied', async ({
  page,
}) => {
  await tap(page, /^Isolate a gate valve/, 'Use 3D preview');
  await drawn(page, 'floor');
  await tap(page, 'Switch to the camera');
  await drawn(page, 'Bench');

  await setSwitch(page, 'camera', false);
  await expect(
    text(page, 'Camera is off. Showing a 3D preview.'),
  ).toBeVisible();
  await tap(page, 'Settings');
  await page.getByRole('switch', { name: 'Camera permission' }).check();
  await drawn(page, 'Bench');
});

test('a learner lines a lesson up from two sides of the bench', async ({
  page,
}) => {
  await importCourse(
    page,
    courseOf([
      stageOf('Stage', [shape('Inlet', { posX: -0.25, posY: 0, scale: 0.2 })]),
    ]),
  );
  await tap(page, /^1 Lesson 1/, /^1 Stage/);
  await anchorOnBench(page);
  await tap(
    page,
    /^Stage settings/,
    /^Line up with equipment/,
    'Tap the two marks',
  );
  await tapMarks(page, 'Red bolt', 'Bench');
  await expect(text(page, /at least 30 cm apart/)).toBeVisible();
  await tapMarks(page, 'Red bolt', 'Blue bolt');
  await expect(text(page, /^The marks are 50 cm apart/)).toBeVisible();
  await type(page, 'Hint for mark 1', '');
  await page.keyboard.type('The red bolt');
  await tap(page, 'Done', 'Back');

  for (const stepsRoundBench of [2, 11]) {
    await tap(page, 'Play');
    await expect(text(page, 'The red bolt')).toBeVisible();
    await walk(page, 'ArrowRight', stepsRoundBench);
    await tapMarks(page, 'Red bolt', 'Bench');
    await expect(text(page, /but the marks are 50 cm apart/)).toBeVisible();

    await tapMarks(page, 'Red bolt', 'Blue bolt');
    await expect(heading(page, 'Does it line up?')).toBeVisible();
    expect(await metresBetween(page, 'Inlet', 'Red bolt')).toBeLessThan(0.015);
    const height = async () => (await drawn(page, 'Inlet')).world[1];
    const before = await height();
    await tap(page, 'Nudge up');
    await expect.poll(height).toBeCloseTo(before + 0.005, 4);
    await tap(page, 'It lines up');
    await expect(button(page, 'Next')).toBeVisible();
    await tap(page, 'Exit');
  }
});
