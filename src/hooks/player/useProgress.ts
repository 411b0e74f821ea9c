import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '../../playback/session';
import { readProgress, saveProgress } from '../../storage/progress';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import { courseKey, useCourseQuery } from '../course/useCourseData';

export function useProgress(courseId: string) {
  return useCourseQuery(courseId, ['progress'], database =>
    readProgress(database, courseId),
  );
}

/** Remembers where the learner is, so that Home can show it and the Player can continue there. */
export function useKeepProgress(
  courseId: string,
  { route, run }: Session,
): void {
  const { database } = useDevice();
  const client = useQueryClient();
  const showError = useShowError();
  useEffect(() => {
    const fraction = run.finishedAt
      ? 1
      : route.indexOf(run.stageId) / route.length;
    saveProgress(database, courseId, { run, fraction }).then(
      () =>
        client.invalidateQueries({ queryKey: courseKey(courseId, 'progress') }),
      showError,
    );
  }, [database, client, showError, courseId, route, run]);
}
