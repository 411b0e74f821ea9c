import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Database } from '../../device/database';
import type { AccountCourse } from '../../storage/cloud/AccountCourse';
import { useConnection } from '../account/useCloud';
import { useCourseQuery } from '../course/useCourseData';

const RECORDS = 'cloud records';

/** Reads what the phone keeps about a course for the current account; null without one. */
export function useAccountCourseQuery<Data>(
  courseId: string,
  name: string,
  read: (database: Database, key: AccountCourse) => Promise<Data>,
) {
  const accountId = useConnection().user?.id;
  return useCourseQuery(courseId, [RECORDS, name, accountId], async database =>
    accountId ? read(database, { accountId, courseId }) : null,
  );
}

/** Has those reads run again, and no other read of a course. */
export function useCloudRecordsChanged(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    () =>
      client.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.includes(RECORDS),
      }),
    [client],
  );
}
