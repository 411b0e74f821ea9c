import { createTrigger } from '../../../src/course/create';
import { expectEdgeColors, importMediaCourse } from '../support/media';
import { button, tap, text } from '../support/screen';
import { tapDrawn } from '../support/stage';
import { expect, test } from '../support/test';
import { pinch } from '../support/touch';

/** An element opens once its media has loaded. */
const open = (page, name) =>
  expect(async () => {
    const viewer = page.getByRole('dialog', { name });
    if (!(await viewer.isVisible())) {
      await tapDrawn(page, name);
    }
    await expect(viewer).toBeVisible({ timeout: 1000 });
  }).toPass();

test('in the Player, media opens full screen to zoom, scrub and page', async ({
  page,
}) => {
  await importMediaCourse(page, course => {
    course.lessons[0].stages[0].elements[2].docPage = 2;
  });
  await tap(page, 'Play');

  await open(page, 'Pump.jpg');
  const photo = page.getByRole('img', { name: 'Photo' });
  await expectEdgeColors(photo, ['red', 'blue']);
  await pinch(page, { x: 90, y: 420 }, { from: 30, to: 600, twist: 90 });
  await expectEdgeColors(photo, ['red', 'red']);
  await page.keyboard.press('Escape');

  await open(page, 'Clip.mp4');
  await expect(page.locator('video[controls]')).toHaveJSProperty('duration', 4);
  await tap(page, 'Close');

  await open(page, 'Manual.pdf');
  await expect(text(page, 'Page 2 of 3')).toBeVisible();
  await tap(page, 'Next page');
  await expect(page.getByRole('img', { name: 'Page 3' })).toBeVisible();
  await expect(button(page, 'Next page')).toBeDisabled();
});

test('triggers play and pause a video on the stage', async ({ page }) => {
  await importMediaCourse(
    page,
    ({
      lessons: [
        {
          stages: [stage],
        },
      ],
    }) => {
      const [pump, clip, manual] = stage.elements;
      const onTap = ({ id }, action) =>
        createTrigger({
          ownerType: 'element',
          ownerId: id,
          event: 'tap',
          action,
          targetId: clip.id,
        });
      stage.triggers = [onTap(pump, 'playVideo'), onTap(manual, 'pauseVideo')];
    },
  );
  // The stage's video is no part of the page. Looping it keeps it from pausing by itself.
  await page.evaluate(() => {
    const { play } = HTMLVideoElement.prototype;
    HTMLVideoElement.prototype.play = function () {
      window.clip = Object.assign(this, { loop: true });
      return play.call(this);
    };
  });
  await tap(page, 'Play');

  await tapDrawn(page, 'Pump.jpg');
  await expect
    .poll(() => page.evaluate(() => window.clip?.played.length))
    .toBe(1);
  await tapDrawn(page, 'Manual.pdf');
  await expect.poll(() => page.evaluate(() => window.clip.paused)).toBe(true);
});
