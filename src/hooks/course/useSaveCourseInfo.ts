import {
  addCourse,
  saveCourseInfo,
  type CourseInfo,
} from '../../storage/courses/courses';
import { ALL_COURSES, useCourseEdit } from './useCourseData';

/** Saves a course's info, creating the course if there is no id, and gives its id. */
export function useSaveCourseInfo(courseId: string | undefined) {
  return useCourseEdit(
    courseId ?? ALL_COURSES,
    async (database, info: CourseInfo) => {
      if (!courseId) {
        return addCourse(database, info);
      }
      await saveCourseInfo(database, courseId, info);
      return courseId;
    },
  );
}
