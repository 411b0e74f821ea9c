import { useEffect } from 'react';
import { queueRun } from '../../cloud/results/queueRun';
import type { Run } from '../../playback/run';
import type { CourseLink } from '../../storage/cloud/courseLinks';
import { useCloud, useConnection } from '../account/useCloud';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import { useConsent } from './useConsent';

/** With the learner's consent, queues a report whenever the run changes, and sends it if it can. */
export function useRunReports(link: CourseLink, run: Run): void {
  const { database } = useDevice();
  const { reports } = useCloud();
  const { user } = useConnection();
  const { consent } = useConsent(link.courseId);
  const showError = useShowError();
  useEffect(() => {
    if (user && consent === 'given') {
      queueRun(database, user.id, link, run).then(reports.resume, showError);
    }
  }, [database, reports, user, consent, link, run, showError]);
}
