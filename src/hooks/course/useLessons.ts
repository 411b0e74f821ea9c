import type { Alignment } from '../../course/types';
import {
  addLesson,
  deleteLesson,
  listLessons,
  renameLesson,
  saveAlignment,
  type LessonRef,
} from '../../storage/courses/lessons';
import { reorder } from '../../storage/courses/rows';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import {
  useCourseChanged,
  useCourseEdit,
  useCourseQuery,
} from './useCourseData';

export function useLessons(courseId: string) {
  return useCourseQuery(courseId, ['lessons'], database =>
    listLessons(database, courseId),
  );
}

export function useLessonEdits(courseId: string) {
  return {
    add: useCourseEdit(courseId, (database, title: string) =>
      addLesson(database, courseId, title),
    ).mutateAsync,
    rename: useCourseEdit(
      courseId,
      (database, { lessonId, title }: { lessonId: string; title: string }) =>
        renameLesson(database, { courseId, lessonId }, title),
    ).mutateAsync,
    reorder: useCourseEdit(courseId, (database, ids: string[]) =>
      reorder(database, 'lessons', courseId, ids),
    ).mutate,
    remove: useCourseEdit(courseId, (database, lessonId: string) =>
      deleteLesson(database, { courseId, lessonId }),
    ).mutate,
  };
}

/** Called at each keystroke of a hint, so it goes straight to the database instead of waiting its turn. */
export function useSaveAlignment(
  lesson: LessonRef,
): (alignment: Alignment | null) => void {
  const { database } = useDevice();
  const courseChanged = useCourseChanged();
  const showError = useShowError();
  return alignment =>
    saveAlignment(database, lesson, alignment).then(
      () => courseChanged(lesson.courseId),
      showError,
    );
}
