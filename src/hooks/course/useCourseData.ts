import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Database } from '../../device/database';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';

/** Stands for a course id in reads that span all courses. */
export const ALL_COURSES = 'all';

export const courseKey = (courseId: string, ...part: readonly unknown[]) => [
  'course',
  courseId,
  ...part,
];

/** Reads part of a course. Screens that are covered do not read again until they are back on top. */
export function useCourseQuery<Data>(
  courseId: string,
  part: readonly unknown[],
  read: (database: Database) => Promise<Data>,
) {
  const { database } = useDevice();
  return useQuery({
    queryKey: courseKey(courseId, ...part),
    queryFn: () => read(database),
    subscribed: useIsFocused(),
  });
}

/** Call it after writing to a course, so that whatever shows the course reads it again. */
export function useCourseChanged(): (courseId: string) => Promise<unknown> {
  const client = useQueryClient();
  return useCallback(
    courseId =>
      Promise.all(
        [courseId, ALL_COURSES].map(id =>
          client.invalidateQueries({ queryKey: courseKey(id) }),
        ),
      ),
    [client],
  );
}

/** A write to a course. Writes to one course run in turn, and a failure shows as a toast. */
export function useCourseEdit<Input = void, Result = void>(
  courseId: string,
  write: (database: Database, input: Input) => Promise<Result>,
) {
  const { database } = useDevice();
  const courseChanged = useCourseChanged();
  return useMutation({
    scope: { id: courseId },
    mutationFn: (input: Input) => write(database, input),
    onError: useShowError(),
    onSettled: () => courseChanged(courseId),
  });
}
