import type { OnProgress } from '../../course/pacing';
import type { Course } from '../../course/types';
import type { Files } from '../../device/files';

/** Adds the course's JSON to the end of a file a lesson at a time, so that nothing stalls. */
export async function appendCourseJson(
  files: Files,
  path: string,
  { lessons, ...info }: Course,
  onProgress?: OnProgress,
): Promise<void> {
  await files.appendText(
    path,
    `${JSON.stringify(info).slice(0, -1)},"lessons":[`,
  );
  for (const [index, lesson] of lessons.entries()) {
    await files.appendText(
      path,
      (index > 0 ? ',' : '') + JSON.stringify(lesson),
    );
    onProgress?.((index + 1) / lessons.length);
  }
  await files.appendText(path, ']}');
}
