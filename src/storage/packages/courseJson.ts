import { parseCourse } from '../../course/format/parseCourse';
import { MAX_COURSE_BYTES, MEGABYTE } from '../../course/limits';
import { createPacer, type OnProgress } from '../../course/pacing';
import type { Course } from '../../course/types';
import { UserError } from '../../course/UserError';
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

export function requireJsonWithinLimit(bytes: number): void {
  if (bytes > MAX_COURSE_BYTES) {
    throw new UserError('media.file.jsonTooLarge', {
      limit: MAX_COURSE_BYTES / MEGABYTE,
    });
  }
}

function parseJson(text: string): unknown {
  // Trimming drops a byte-order mark too.
  const json = text.trimStart();
  try {
    return JSON.parse(json);
  } catch {
    throw new UserError(
      /^{|schemaVersion/.test(json)
        ? 'media.file.brokenJson'
        : 'rules.notACourse',
    );
  }
}

/** Reads and validates a course file. Its longest step is the one `JSON.parse`. */
export async function readCourseJson(
  files: Files,
  path: string,
  onProgress?: OnProgress,
): Promise<Course> {
  requireJsonWithinLimit((await files.size(path)) ?? 0);
  const pace = createPacer();
  const text = await files.readText(path).catch(() => {
    throw new UserError('media.file.notUtf8');
  });
  await pace();
  const document = parseJson(text);
  await pace();
  return parseCourse(document, onProgress);
}
