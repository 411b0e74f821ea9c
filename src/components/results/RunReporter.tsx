import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsent } from '../../hooks/results/useConsent';
import { useRunReports } from '../../hooks/results/useRunReports';
import { useCourseLink } from '../../hooks/sharing/useSharedCourse';
import type { Run } from '../../playback/run';
import type { CourseLink } from '../../storage/cloud/courseLinks';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';

interface RunReporterProps {
  courseId: string;
  run: Run;
}

// Asks once whether the author may see the learner's results, and then reports each run.
// A course that did not come from a link has nobody to report to.
export function RunReporter({ courseId, run }: RunReporterProps) {
  const link = useCourseLink(courseId);
  return link && <LinkedRunReporter link={link} run={run} />;
}

function LinkedRunReporter({ link, run }: { link: CourseLink; run: Run }) {
  const { t } = useTranslation();
  const { consent, email, answer } = useConsent(link.courseId);
  const [isPutOff, setPutOff] = useState(false);
  useRunReports(link, run);
  if (consent !== 'unasked' || isPutOff) {
    return null;
  }
  return (
    <Dialog
      title={t('results.consent.question')}
      message={t('results.consent.what', { email })}
      ignoresOutsideTaps
      onClose={() => setPutOff(true)}
    >
      <Typography size="caption" tone="faint">
        {t('results.consent.later')}
      </Typography>
      <ButtonRow>
        <Button
          label={t('results.consent.decline')}
          onPress={() => answer(false)}
        />
        <Button
          variant="primary"
          label={t('results.consent.agree')}
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
