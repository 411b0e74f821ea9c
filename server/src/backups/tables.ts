import { EntitySchema } from 'typeorm';
import type { BackupSummary } from '../../../src/course/api/backups';
import type { StageFigures } from '../../../src/course/api/results';
import { reference } from '../database/references';

/** A course id means nothing without its account. */
export interface CourseKey {
  ownerId: string;
  courseId: string;
}

interface CourseVersion extends CourseKey {
  version: number;
}

const versionColumns = {
  ownerId: { type: 'uuid', primary: true },
  courseId: { type: 'uuid', primary: true },
  version: { type: 'integer' },
} as const;

/** The last version given out. It outlives the backup, so that none is given out twice. */
export const CourseVersions = new EntitySchema<CourseVersion>({
  name: 'course_versions',
  columns: versionColumns,
  foreignKeys: [reference('ownerId', 'users')],
});

export type PublishedStage = Pick<
  StageFigures,
  'stageId' | 'title' | 'lessonNumber' | 'stageNumber'
>;

export interface BackupContent {
  /** The SHA-256 of the course's JSON. */
  digest: string;
  summary: Pick<
    BackupSummary,
    'title' | 'lessonCount' | 'coverAssetId' | 'mediaBytes'
  >;
  jsonBytes: number;
  /** The whole answer to `GET /courses/{id}/backup`, gzipped. */
  document: Buffer;
}

export interface BackupRow extends CourseVersion, BackupContent {
  assetIds: string[];
  /** Names the stages in the results, also after sharing has stopped. */
  publishedStages: PublishedStage[] | null;
  savedAt: Date;
}

// Titles are kept as JSON text, because a text column refuses some characters that JSON allows.
export const Backups = new EntitySchema<BackupRow>({
  name: 'backups',
  columns: {
    ...versionColumns,
    digest: { type: 'text' },
    summary: { type: 'simple-json' },
    assetIds: { type: 'uuid', array: true, select: false },
    jsonBytes: { type: 'integer' },
    document: { type: 'bytea', select: false },
    publishedStages: { type: 'simple-json', nullable: true, select: false },
    savedAt: { type: 'timestamptz' },
  },
  foreignKeys: [reference('ownerId', 'users')],
});
