import { stageAssetIds } from '../../course/assetUse';
import { jumpTargets } from '../../course/triggerRules';
import type { Stage } from '../../course/types';
import { UserError } from '../../course/UserError';
import type { SqlValue, Statement } from '../../device/database';
import type { LessonRef } from './lessons';

export interface StageRow {
  title: string;
  document: string;
}

// Beside its document, a row holds what lists and look-ups need, so that they never parse one.
function columnsOf(stage: Stage): SqlValue[] {
  return [
    stage.title,
    stage.elements.length,
    stage.triggers.length,
    jumpTargets(stage).join(' '),
    stageAssetIds(stage).join(' '),
    JSON.stringify(stage),
  ];
}

export function insertStageRow(
  { courseId, lessonId }: LessonRef,
  stage: Stage,
  position: number,
): Statement {
  return [
    `INSERT INTO stages (title, element_count, trigger_count, jump_targets, asset_ids, document,
       course_id, id, lesson_id, position)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...columnsOf(stage), courseId, stage.id, lessonId, position],
  ];
}

export function updateStageRow(courseId: string, stage: Stage): Statement {
  return [
    `UPDATE stages SET title = ?, element_count = ?, trigger_count = ?, jump_targets = ?,
       asset_ids = ?, document = ?
     WHERE course_id = ? AND id = ?`,
    [...columnsOf(stage), courseId, stage.id],
  ];
}

export function decodeStageRow(
  { title, document }: StageRow,
  check: (parsed: unknown) => Stage,
): Stage {
  try {
    return check(JSON.parse(document));
  } catch {
    throw new UserError('rules.damagedStage', { title });
  }
}
