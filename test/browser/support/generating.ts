import { signIn } from './account';
import { tap, type } from './screen';

const chooseCount = (page, group, count) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name: String(count) })
    .tap();

/** From Home, signed out, to the moment when the request is on its way. */
export async function requestCourse(
  page,
  topic,
  { lessons = 2, stagesPerLesson = 3 } = {},
) {
  await tap(page, 'Generate with AI');
  await type(page, 'Topic', topic);
  await chooseCount(page, 'Lessons', lessons);
  await chooseCount(page, 'Stages per lesson', stagesPerLesson);
  await tap(page, 'Generate');
  await signIn(page);
}
