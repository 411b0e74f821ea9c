import { SAMPLES } from '../../src/config/samples';
import { parseCourse } from '../../src/course/format/parseCourse';
import { playToTheEnd } from './support/playing';
import { tap } from './support/screen';
import { expect, test } from './support/test';

for (const { document } of SAMPLES) {
  test(`"${document.title}" plays to the completion card, with every star`, async ({
    page,
  }) => {
    await tap(page, new RegExp(`^${document.title}`));
    await playToTheEnd(page, await parseCourse(document));
    await expect(page.getByLabel('3 of 3 stars')).toBeVisible();
  });
}
