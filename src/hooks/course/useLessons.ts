import {
  addLesson,
  deleteLesson,
  listLessons,
  renameLesson,
} from '../../storage/courses/lessons';
import { reorder } from '../../storage/courses/rows';
import { useCourseEdit, useCourseQuery } from './useCourseData';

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
