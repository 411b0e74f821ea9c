import { gunzipSync, gzipSync } from 'node:zlib';
import { createInstance } from 'i18next';
import Joi from 'joi';
import type { Backup, BackupRequest } from '../../../src/course/api/backups';
import type { ErrorBody } from '../../../src/course/api/errors';
import type { SharedCourse } from '../../../src/course/api/sharing';
import { withoutUnusedAssets } from '../../../src/course/assetUse';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { SCHEMA_VERSION, type Asset } from '../../../src/course/types';
import { UserError } from '../../../src/course/UserError';
import rules from '../../../src/i18n/locales/en/rules.json';
import { ApiError } from '../http/ApiError';
import { checked } from '../http/checked';
import { parseJson } from '../http/parseJson';
import { sha256 } from '../sha256';
import type { BackupContent, PublishedStage } from './tables';

// The work that grows with a course. It takes and returns plain data, so any thread can do it.

export interface BackupInput {
  body: Uint8Array;
  courseId: string;
  /** The version that the backup will have if it is accepted. */
  version: number;
}

export interface PackedBackup extends BackupContent {
  expectedVersion: number | null;
  assets: Asset[];
}

export interface PackedSnapshot {
  /** The whole answer to `GET /shared/{code}`, gzipped. */
  document: Buffer;
  assetIds: string[];
  stages: PublishedStage[];
}

const english = createInstance();
void english.init({
  lng: 'en',
  resources: { en: { translation: { rules } } },
  interpolation: { escapeValue: false },
});

const versionSchema = Joi.number().strict().integer().min(0);

export const expectedVersionSchema = versionSchema.allow(null).default(null);

const formatSchema = Joi.object<BackupRequest>({
  schemaVersion: versionSchema.min(1).required(),
});

const requestSchema = formatSchema.keys({
  remoteVersion: expectedVersionSchema,
  course: Joi.required(),
});

async function parseRequest({ body, courseId }: BackupInput) {
  const json = parseJson(body);
  if (checked(formatSchema, json).schemaVersion > SCHEMA_VERSION) {
    throw new UserError('rules.newerVersion');
  }
  const { remoteVersion, course: unchecked } = checked(requestSchema, json);
  const course = await parseCourse(unchecked);
  if (course.id !== courseId) {
    throw new ApiError(
      'invalid_request',
      'course.id must be the id in the address',
    );
  }
  return { course, expectedVersion: remoteVersion };
}

function describeRefusal(failure: unknown): ErrorBody['error'] {
  if (failure instanceof ApiError) {
    return { code: failure.code, message: failure.message };
  }
  if (!(failure instanceof UserError)) {
    throw failure;
  }
  return failure.key === 'rules.newerVersion'
    ? {
        code: 'newer_schema',
        message: `This server reads courses up to schemaVersion ${SCHEMA_VERSION}`,
      }
    : {
        code: 'invalid_course',
        message: failure.describe((key, values) => english.t(key, values)),
      };
}

/** Returns a refusal instead of throwing it, since an error loses its code between threads. */
export async function packBackup(
  input: BackupInput,
): Promise<PackedBackup | ErrorBody> {
  try {
    const { course, expectedVersion } = await parseRequest(input);
    const { title, lessons, coverAssetId, assets } = course;
    const json = JSON.stringify(course);
    return {
      expectedVersion,
      assets,
      digest: sha256(json),
      summary: {
        title,
        lessonCount: lessons.length,
        coverAssetId,
        mediaBytes: assets.reduce((sum, { bytes }) => sum + bytes, 0),
      },
      jsonBytes: Buffer.byteLength(json),
      document: gzipSync(`{"remoteVersion":${input.version},"course":${json}}`),
    };
  } catch (failure) {
    return { error: describeRefusal(failure) };
  }
}

export function packSnapshot(backupDocument: Uint8Array): PackedSnapshot {
  const backup: Backup = JSON.parse(gunzipSync(backupDocument).toString());
  const course = withoutUnusedAssets(backup.course);
  const shared: SharedCourse = { version: backup.remoteVersion, course };
  return {
    document: gzipSync(JSON.stringify(shared)),
    assetIds: course.assets.map(({ id }) => id),
    stages: course.lessons.flatMap((lesson, lessonIndex) =>
      lesson.stages.map(({ id, title }, stageIndex) => ({
        stageId: id,
        title,
        lessonNumber: lessonIndex + 1,
        stageNumber: stageIndex + 1,
      })),
    ),
  };
}
