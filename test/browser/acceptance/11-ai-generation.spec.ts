import { standInModel } from '../../../dev/model/standInModel';
import { createCourseWriter } from '../../../server/src/ai/writer/createCourseWriter';
import { requestCourse } from '../support/generating';
import { playToTheEnd } from '../support/playing';
import { button, tap, text } from '../support/screen';
import { expect, test } from '../support/test';

const REQUEST = {
  topic: 'Isolating a pump',
  level: 'beginner',
  lessons: 2,
  stagesPerLesson: 3,
};

test('AI generation', async ({ page }) => {
  await requestCourse(page, REQUEST.topic, REQUEST);
  await expect(text(page, /This is an AI draft/)).toBeVisible();
  await expect(text(page, /Written by the stand-in model/)).toBeVisible();
  await tap(page, 'Create');
  await expect(button(page, /^\d .* 3 stages$/)).toHaveCount(2);

  await tap(
    page,
    /^1 Get ready/,
    /Before you start 4 elements/,
    'Add text',
    'Back',
  );
  await expect(button(page, /Before you start 5 elements/)).toBeVisible();

  await page.reload();
  await tap(page, /^Isolating a pump 2 lessons/, 'Play');
  await playToTheEnd(
    page,
    await createCourseWriter(standInModel).write(
      REQUEST,
      new AbortController().signal,
    ),
  );
});
