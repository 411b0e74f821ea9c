import { courseOf, shape, stageOf, wire } from '../../support/builders';
import { importCourse } from '../support/courses';
import { button, heading, tap, text } from '../support/screen';
import { activate, drawn, locate } from '../support/stage';
import { expect, test } from '../support/test';
import { centerOf } from '../support/touch';

async function play(page, ...lessons) {
  await importCourse(page, courseOf(...lessons));
  await tap(page, 'Play');
  await expect(heading(page, lessons[0][0].title)).toBeVisible();
}

function listen(page, prefix) {
  const heard = [];
  page.on(
    'console',
    message =>
      message.text().startsWith(prefix) &&
      heard.push(message.text().slice(prefix.length)),
  );
  return heard;
}

test('20 fast taps on Next complete the course once', async ({ page }) => {
  const cues = listen(page, 'Cue: ');
  await play(page, [stageOf('First'), stageOf('Last')]);
  await tap(page, 'Next');
  await expect(heading(page, 'Last')).toBeVisible();
  const { x, y } = await centerOf(button(page, 'Next'));
  for (let taps = 0; taps < 20; taps++) {
    await page.touchscreen.tap(x, y);
  }
  await expect(heading(page, 'Course completed')).toHaveCount(1);
  await tap(page, 'Done', 'Back');
  await expect(button(page, /^Test course .* Completed$/)).toBeVisible();
  expect(cues).toEqual(['finished']);
});

test('a wrong answer gets a flash, a cue and its feedback, and costs the first try', async ({
  page,
}) => {
  const cues = listen(page, 'Cue: ');
  const answers = [
    shape('Water', { tapRole: 'wrong', feedback: 'Water conducts.' }),
    shape('CO2', { posX: 0.3, tapRole: 'required' }),
  ];
  await play(page, [stageOf('Question', answers)]);

  const flashed = page.waitForFunction(() =>
    document.querySelector('[data-testid=edge-flash]'),
  );
  await activate(page, 'Water');
  await flashed;
  await expect(text(page, 'Water conducts.')).toBeVisible();
  await activate(page, 'CO2');
  await expect(text(page, 'Correct')).toBeVisible();

  await tap(page, 'Next');
  await expect(text(page, '0 of 1')).toBeVisible();
  await expect(page.getByRole('img', { name: '1 of 3 stars' })).toBeVisible();
  await expect.poll(() => cues).toEqual(['wrong', 'right', 'finished']);
});

test('a timer counts down, and a hint points to the next required tap, but not in a question', async ({
  page,
}) => {
  const steps = ['Pin', 'Lever'].map((name, index) =>
    shape(name, { posX: index / 3, tapRole: 'required', tapOrder: index + 1 }),
  );
  const answers = [
    shape('Yes', { tapRole: 'required' }),
    shape('No', { posX: 0.3, tapRole: 'wrong' }),
  ];
  await play(page, [
    wire(stageOf('Steps', steps), 'allTapsDone', 'nextStage'),
    wire(stageOf('Question', answers), 129, 'nextStage'),
  ]);

  await activate(page, 'Lever');
  await expect(text(page, /^Not yet/)).toBeVisible();
  await activate(page, 'Pin');
  await expect(text(page, /green arrow points: Lever$/)).toBeVisible();
  expect(await locate(page, 'hint')).not.toBeNull();

  await activate(page, 'Lever');
  await expect(page.getByRole('timer')).toHaveText(/^1:/);
  expect(await locate(page, 'hint')).toBeNull();
});

test('the caption is read aloud, and a mute is remembered', async ({
  page,
}) => {
  const spoken = listen(page, 'Spoken: ');
  await play(page, [
    stageOf('One', [], { instruction: 'Close the valve.' }),
    stageOf('Two'),
  ]);
  await expect.poll(() => spoken).toEqual(['Close the valve.']);
  await tap(page, 'Mute');

  await page.reload();
  await tap(page, /^Test course/, 'Play', 'Next');
  await expect(heading(page, 'Two')).toBeVisible();
  await tap(page, 'Unmute');
  await expect.poll(() => spoken).toEqual(['Close the valve.', 'Two']);
});

test('Home shows how far a course was played, and the Player offers the ways back in', async ({
  page,
}) => {
  await play(
    page,
    [stageOf('One'), stageOf('Two')],
    [stageOf('Three'), stageOf('Four')],
  );
  await tap(page, 'Next');
  await expect(heading(page, 'Two')).toBeVisible();
  await tap(page, 'Exit', 'Back');
  await expect(button(page, /^Test course .* 25%$/)).toBeVisible();

  await page.reload();
  await tap(page, /^Test course/);
  for (const [choice, position] of [
    ['Continue', 2],
    [/^2 Lesson 2/, 3],
    ['Start over', 1],
  ]) {
    await tap(page, 'Play', choice);
    await expect(
      button(page, `Stage ${position} of 4. Show lessons`),
    ).toBeVisible();
    await tap(page, 'Exit');
  }
});

test('a part that moved between stages is drawn on its way', async ({
  page,
}) => {
  const partId = crypto.randomUUID();
  await play(
    page,
    [0.1, 0.3].map(posY => stageOf('Lid', [shape('Lid', { partId, posY })])),
  );
  await drawn(page, 'Lid');
  await page.evaluate(() => {
    const { world } = globalThis.stageCanvas;
    globalThis.heights = [];
    world.onAfterRender = () =>
      globalThis.heights.push(world.getObjectByName('Lid').position.y);
  });
  await tap(page, 'Next');
  await page.waitForFunction(() => globalThis.heights.at(-1) > 0.2999);
  const heights = await page.evaluate(() => globalThis.heights);
  expect(heights.some(height => height > 0.1 && height < 0.2999)).toBe(true);
  expect(heights).toEqual(heights.toSorted((a, b) => a - b));
});
