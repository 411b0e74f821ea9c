import { courseOf, label, shape, stageOf } from '../support/builders';
import { importCourse } from './support/courses';
import { button, heading, tap } from './support/screen';
import { drawn, tapDrawn } from './support/stage';
import { expect, test } from './support/test';
import { drag } from './support/touch';

const fullStage = fields =>
  stageOf(
    'Full',
    Array.from({ length: 40 }, (_, index) =>
      shape(`Part ${index}`, {
        posX: (index % 8) / 10,
        posY: Math.floor(index / 8) / 10,
        scale: 0.3,
        ...fields,
      }),
    ),
  );

test('a drag changes no other element, and writes only when the finger lifts', async ({
  page,
}) => {
  await importCourse(page, courseOf([fullStage()]));
  await tap(page, /^1 Lesson 1/, /^1 Full/, 'Got it');
  await tapDrawn(page, 'Part 3');
  await expect(heading(page, 'Part 3')).toBeVisible();
  const from = await drawn(page, 'Part 3');

  await page.evaluate(() => {
    const { database } = globalThis.device;
    const { batch } = database;
    const nodes = () =>
      globalThis.stageCanvas.props.scene
        .get()
        .nodes.filter(({ name }) => name.startsWith('Part'));
    const before = nodes();
    let writes = 0;
    database.batch = statements => ++writes && batch(statements);
    globalThis.workDone = () => ({
      writes,
      changed: nodes()
        .filter(node => !before.includes(node))
        .map(({ name }) => name),
    });
  });
  const expectWork = writes =>
    expect
      .poll(() => page.evaluate(() => globalThis.workDone()))
      .toEqual({ writes, changed: ['Part 3'] });
  await drag(
    page,
    from,
    { x: from.x + 40, y: from.y },
    { beforeLifting: () => expectWork(0) },
  );
  await expectWork(1);
});

test('40 animated elements play without React rendering', async ({ page }) => {
  // React reports each commit to this hook, also in a production build.
  await page.addInitScript(() => {
    globalThis.commits = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commits++,
    };
  });
  await page.reload();
  await importCourse(page, courseOf([fullStage({ animation: 'spin' })]));
  await tap(page, 'Play');
  await expect(button(page, 'Part 0')).toBeAttached();

  const commitsAtFrame = async frame => {
    await page.waitForFunction(
      count => globalThis.stageCanvas.renderer.info.render.frame >= count,
      frame,
    );
    return page.evaluate(() => globalThis.commits);
  };
  const settled = await commitsAtFrame(20);
  expect(settled).toBeGreaterThan(0);
  expect(await commitsAtFrame(50)).toBe(settled);
});

test('textures and geometries do not pile up over stage changes and visits', async ({
  page,
}) => {
  await importCourse(
    page,
    courseOf(
      ['One', 'Two'].map(title =>
        stageOf(title, [label(title), shape('Cube')]),
      ),
    ),
  );
  const held = [];
  for (let visit = 0; visit < 3; visit++) {
    await tap(page, 'Play');
    for (const [name, way] of [
      ['One', 'Next'],
      ['Two', 'Previous'],
      ['One', 'Exit'],
    ]) {
      await drawn(page, name);
      held.push(
        await page.evaluate(() => globalThis.stageCanvas.renderer.info.memory),
      );
      await tap(page, way);
    }
  }
  expect(held).toEqual(Array(9).fill(held[0]));
});
