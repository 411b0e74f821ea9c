import type { Course } from '../../course/types';
import { writeCourse } from '../../storage/courses/writeCourse';
import { useCourseEdit } from '../course/useCourseData';

export function useSaveDraft(draft: Course) {
  return useCourseEdit(draft.id, database =>
    writeCourse(database, draft, { access: 'own' }),
  );
}
