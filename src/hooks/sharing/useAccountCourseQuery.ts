import type { Database } from '../../device/database';
import type { AccountCourse } from '../../storage/cloud/AccountCourse';
import { useConnection } from '../account/useCloud';
import { useCourseQuery } from '../course/useCourseData';

/** Reads what the phone keeps about a course for the current account; null without one. */
export function useAccountCourseQuery<Data>(
  courseId: string,
  name: string,
  read: (database: Database, key: AccountCourse) => Promise<Data>,
) {
  const accountId = useConnection().user?.id;
  return useCourseQuery(courseId, ['cloud', name, accountId], async database =>
    accountId ? read(database, { accountId, courseId }) : null,
  );
}
