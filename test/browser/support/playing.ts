import { playThrough } from '../../support/playThrough';
import { heading, tap, text } from './screen';
import { activate } from './stage';
import { expect } from './test';

/** In the Player, from the course's first stage to its completion card, without a mistake. */
export async function playToTheEnd(page, course) {
  const stages = course.lessons.flatMap(lesson => lesson.stages);
  for (const [index, stage] of stages.entries()) {
    await expect(
      text(page, `Stage ${index + 1} of ${stages.length}`),
    ).toBeVisible();
    await expect(heading(page, stage.title)).toBeVisible();
    const steps = playThrough(stage);
    for (const { name } of steps.flatMap(({ tapped }) => tapped ?? [])) {
      await activate(page, name);
    }
    if (!steps.at(-1).play.exit) {
      await tap(page, 'Next');
    }
  }
  await expect(heading(page, 'Course completed')).toBeVisible();
}
