import { EntitySchema } from 'typeorm';
import type { CourseKey } from '../backups/tables';
import { BACKUP_REFERENCE, reference } from '../database/references';

export interface Run extends CourseKey {
  id: string;
  learnerId: string;
  version: number;
  startedAt: Date;
  finishedAt: Date | null;
  activeMs: number;
  right: number;
  asked: number;
  /** With the next two, one entry for each stage reached. */
  stageIds: string[];
  stageActiveMs: number[];
  stageWrongTaps: number[];
}

export const Runs = new EntitySchema<Run>({
  name: 'runs',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: { type: 'uuid' },
    courseId: { type: 'uuid' },
    learnerId: { type: 'uuid' },
    version: { type: 'integer' },
    startedAt: { type: 'timestamptz' },
    finishedAt: { type: 'timestamptz', nullable: true },
    activeMs: { type: 'integer' },
    right: { type: 'integer' },
    asked: { type: 'integer' },
    stageIds: { type: 'uuid', array: true },
    stageActiveMs: { type: 'integer', array: true },
    stageWrongTaps: { type: 'integer', array: true },
  },
  foreignKeys: [BACKUP_REFERENCE, reference('learnerId', 'users')],
  indices: [
    { columns: ['ownerId', 'courseId', 'startedAt', 'id'] },
    { columns: ['learnerId'] },
  ],
});
