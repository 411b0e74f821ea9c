import { createCourse, createLesson } from '../create';
import { createPacer, type OnProgress } from '../pacing';
import {
  SCHEMA_VERSION,
  type Asset,
  type Course,
  type Lesson,
  type Stage,
} from '../types';
import { UserError } from '../UserError';
import { checkFields, isRecord } from './checkFields';
import { CourseFault, type Place } from './CourseFault';
import { claimId, parseStage } from './parseStage';
import { assetSchema, courseSchema, lessonSchema } from './schema';

function requireKnownVersion(input: unknown): void {
  if (!isRecord(input) || input.schemaVersion === undefined) {
    throw new UserError('rules.notACourse');
  }
  if (typeof input.schemaVersion !== 'number') {
    throw new CourseFault([], 'rules.fault.notNumber', {
      field: 'schemaVersion',
    });
  }
  if (input.schemaVersion > SCHEMA_VERSION) {
    throw new UserError('rules.newerVersion');
  }
}

function parseAsset(input: unknown, place: Place): Asset {
  const { id, kind, fileName, mime, bytes, sha256, createdAt } =
    checkFields<Asset>(assetSchema, input, place);
  return { id, kind, fileName, mime, bytes, sha256, createdAt };
}

/**
 * Validates parsed course JSON and fills in its defaults, a stage at a time so that nothing
 * stalls. Rejects with a UserError that names the first fault.
 */
export async function parseCourse(
  input: unknown,
  onProgress?: OnProgress,
): Promise<Course> {
  requireKnownVersion(input);
  const usedIds = new Set<string>();
  const pace = createPacer();
  const course = claimId(
    createCourse(checkFields(courseSchema, input, [])),
    [],
    usedIds,
  );

  const assets: Asset[] = [];
  for (const unchecked of course.assets) {
    const place: Place = [['asset', assets.length + 1]];
    assets.push(claimId(parseAsset(unchecked, place), place, usedIds));
    await pace();
  }

  const lessons: Lesson[] = [];
  for (const unchecked of course.lessons) {
    const place: Place = [['lesson', lessons.length + 1]];
    const lesson = claimId(
      createLesson(checkFields(lessonSchema, unchecked, place)),
      place,
      usedIds,
    );
    const stages: Stage[] = [];
    for (const stage of lesson.stages) {
      stages.push(
        parseStage(stage, [...place, ['stage', stages.length + 1]], usedIds),
      );
      await pace();
    }
    lessons.push({ ...lesson, stages });
    onProgress?.(lessons.length / course.lessons.length);
  }
  return { ...course, assets, lessons };
}
