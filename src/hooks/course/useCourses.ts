import { getCourse, listCourses } from '../../storage/courses/courses';
import { readOutline } from '../../storage/courses/readStages';
import { ALL_COURSES, useCourseQuery } from './useCourseData';

export function useCourseList() {
  return useCourseQuery(ALL_COURSES, ['list'], listCourses);
}

export function useCourse(courseId: string) {
  return useCourseQuery(courseId, ['summary'], database =>
    getCourse(database, courseId),
  );
}

export function useOutline(courseId: string) {
  return useCourseQuery(courseId, ['outline'], database =>
    readOutline(database, courseId),
  );
}
