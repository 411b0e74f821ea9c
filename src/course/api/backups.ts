import { MEGABYTE } from '../limits';
import type { Course } from '../types';
import type { Share } from './sharing';

export const UPLOAD_PART_BYTES = 8 * MEGABYTE;

/** The body of `PUT /courses/{id}/backup`. */
export interface BackupRequest {
  schemaVersion: number;
  /** The version that this one replaces; null at first. */
  remoteVersion: number | null;
  course: Course;
}

/** The answer to `GET /courses/{id}/backup`. */
export interface Backup {
  remoteVersion: number;
  course: Course;
}

/** One of the `courses` of `GET /courses`. */
export interface BackupSummary {
  id: string;
  title: string;
  lessonCount: number;
  coverAssetId: string | null;
  mediaBytes: number;
  remoteVersion: number;
  backedUpAt: string;
  share: Share | null;
}

/** The answer to `PUT /assets/{id}`: 200 when the file is whole, else 202. */
export type UploadState = { remoteKey: string } | { received: number };
