import type { Stage } from '../../course/types';
import type { LessonRef } from '../../storage/courses/lessons';
import {
  listStages,
  loadStage,
  type StageRef,
} from '../../storage/courses/readStages';
import { reorder } from '../../storage/courses/rows';
import {
  addStage,
  deleteStage,
  duplicateStage,
  moveStage,
  type StageSlot,
} from '../../storage/courses/writeStages';
import { useCourseEdit, useCourseQuery } from './useCourseData';

interface Transfer {
  stageId: string;
  to: StageSlot;
}

export function useStage(ref: StageRef) {
  return useCourseQuery(ref.courseId, ['stage', ref.stageId], database =>
    loadStage(database, ref),
  );
}

export function useStages(lesson: LessonRef) {
  return useCourseQuery(
    lesson.courseId,
    ['stages', lesson.lessonId],
    database => listStages(database, lesson),
  );
}

export function useStageListEdits({ courseId, lessonId }: LessonRef) {
  const adding = useCourseEdit(
    courseId,
    (
      database,
      { stage, afterStageId }: { stage: Stage; afterStageId?: string },
    ) => addStage(database, { courseId, lessonId, afterStageId }, stage),
  );
  return {
    add: adding.mutate,
    isAdding: adding.isPending,
    copy: useCourseEdit(courseId, (database, { stageId, to }: Transfer) =>
      duplicateStage(database, stageId, to),
    ).mutate,
    move: useCourseEdit(courseId, (database, { stageId, to }: Transfer) =>
      moveStage(database, stageId, to),
    ).mutate,
    reorder: useCourseEdit(courseId, (database, ids: string[]) =>
      reorder(database, 'stages', courseId, ids),
    ).mutate,
    remove: useCourseEdit(courseId, (database, stageId: string) =>
      deleteStage(database, { courseId, stageId }),
    ).mutate,
  };
}
