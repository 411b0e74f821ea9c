import { newCourse } from './fixtures';

/** Publishes a course, and gives the ways to report on it and to read its results. */
export async function openClass(author, options) {
  const course = newCourse(options);
  const code = await author.publish(course);
  const path = `/courses/${course.id}/results`;
  const stageIds = course.lessons[0].stages.map(({ id }) => id);
  return {
    course,
    code,
    path,
    results: async () => (await author.get(path)).body,
    visits: (...figures) =>
      figures.map(([activeMs, wrongTaps], n) => ({
        stageId: stageIds[n],
        activeMs,
        wrongTaps,
      })),
  };
}
