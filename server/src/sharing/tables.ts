import { EntitySchema } from 'typeorm';
import type { CourseKey } from '../backups/tables';
import { BACKUP_REFERENCE } from '../database/references';

/** Every code ever given out. One without a snapshot is revoked, and names nobody. */
export const ShareLinks = new EntitySchema<{ code: string; createdAt: Date }>({
  name: 'share_links',
  columns: {
    code: { type: 'text', primary: true },
    createdAt: { type: 'timestamptz' },
  },
});

export interface Snapshot extends CourseKey {
  code: string;
  version: number;
  assetIds: string[];
  /** The whole answer to `GET /shared/{code}`, gzipped. */
  document: Buffer;
}

export const Snapshots = new EntitySchema<Snapshot>({
  name: 'snapshots',
  columns: {
    code: { type: 'text', primary: true },
    ownerId: { type: 'uuid' },
    courseId: { type: 'uuid' },
    version: { type: 'integer' },
    assetIds: { type: 'uuid', array: true, select: false },
    document: { type: 'bytea', select: false },
  },
  foreignKeys: [BACKUP_REFERENCE],
  uniques: [{ columns: ['ownerId', 'courseId'] }],
});
