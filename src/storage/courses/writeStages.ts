import { copyStage } from '../../course/copies';
import { requireWithinLimit } from '../../course/limits';
import { titleOfCopy } from '../../course/text';
import type { Stage } from '../../course/types';
import type { Database, Statement } from '../../device/database';
import type { LessonRef } from './lessons';
import { loadStage, type StageRef } from './readStages';
import { editCourse, requireRow } from './rows';
import { insertStageRow, updateStageRow } from './stageRows';

/** A place in a lesson: after the given stage, at the start for null, or else at the end. */
export interface StageSlot extends LessonRef {
  afterStageId?: string | null;
}

async function openSlot(
  database: Database,
  { courseId, lessonId, afterStageId }: StageSlot,
) {
  const stages = await database.query<{ id: string; position: number }>(
    'SELECT id, position FROM stages WHERE course_id = ? AND lesson_id = ? ORDER BY position',
    [courseId, lessonId],
  );
  requireWithinLimit('stages', stages.length + 1);
  const before = stages.find(({ id }) => id === afterStageId) ?? stages.at(-1);
  const position = before && afterStageId !== null ? before.position + 1 : 0;
  const makeRoom: Statement = [
    'UPDATE stages SET position = position + 1 WHERE course_id = ? AND lesson_id = ? AND position >= ?',
    [courseId, lessonId, position],
  ];
  return { position, makeRoom };
}

export async function addStage(
  database: Database,
  slot: StageSlot,
  stage: Stage,
): Promise<Stage> {
  const { position, makeRoom } = await openSlot(database, slot);
  await editCourse(database, slot.courseId, [
    makeRoom,
    insertStageRow(slot, stage, position),
  ]);
  return stage;
}

export async function duplicateStage(
  database: Database,
  stageId: string,
  slot: StageSlot,
): Promise<Stage> {
  const original = await loadStage(database, {
    courseId: slot.courseId,
    stageId,
  });
  return addStage(database, slot, {
    ...copyStage(original),
    title: titleOfCopy(original.title),
  });
}

/** Resolves to the slot that the stage came from. */
export async function moveStage(
  database: Database,
  stageId: string,
  slot: StageSlot,
): Promise<StageSlot> {
  const { courseId, lessonId } = slot;
  const origin = await requireRow<StageSlot>(
    database,
    `SELECT course_id AS courseId, lesson_id AS lessonId, (
       SELECT id FROM stages
       WHERE course_id = moved.course_id AND lesson_id = moved.lesson_id AND position < moved.position
       ORDER BY position DESC LIMIT 1
     ) AS afterStageId
     FROM stages AS moved WHERE course_id = ? AND id = ?`,
    [courseId, stageId],
  );
  const { position, makeRoom } = await openSlot(database, slot);
  await editCourse(database, courseId, [
    makeRoom,
    [
      'UPDATE stages SET lesson_id = ?, position = ? WHERE course_id = ? AND id = ?',
      [lessonId, position, courseId, stageId],
    ],
  ]);
  return origin;
}

export function saveStage(
  database: Database,
  courseId: string,
  stage: Stage,
): Promise<void> {
  return editCourse(database, courseId, [updateStageRow(courseId, stage)]);
}

export function deleteStage(
  database: Database,
  { courseId, stageId }: StageRef,
): Promise<void> {
  return editCourse(database, courseId, [
    ['DELETE FROM stages WHERE course_id = ? AND id = ?', [courseId, stageId]],
  ]);
}
