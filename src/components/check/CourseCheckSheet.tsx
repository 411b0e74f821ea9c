import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourseCheck } from '../../hooks/check/useCourseCheck';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { Loaded } from '../common/Loaded';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { FindingList } from './FindingList';

interface CourseCheckSheetProps {
  courseId: string;
  /** Makes it a step before sharing, which a sound course passes without a tap. */
  onShare?(): void;
  onClose(): void;
}

// Runs the check and lists what it found. It stays open while the author mends a stage.
export function CourseCheckSheet({
  courseId,
  onShare,
  onClose,
}: CourseCheckSheetProps) {
  const { t } = useTranslation();
  const { query, progress } = useCourseCheck(courseId);
  const [mayPass, setMayPass] = useState(onShare !== undefined);
  const isChecking = query.isPending || query.isFetching;
  const isSound = query.isSuccess && query.data.length === 0;
  const share = useStableCallback(() => {
    onClose();
    onShare?.();
  });

  useEffect(() => {
    if (mayPass && !isChecking) {
      setMayPass(false);
      if (isSound) {
        share();
      }
    }
  }, [mayPass, isChecking, isSound, share]);

  if (mayPass && progress === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('check.title')}
      onClose={onClose}
      footer={
        onShare &&
        !isChecking && (
          <Button
            variant={isSound ? 'primary' : 'secondary'}
            label={t(isSound ? 'sharing.share' : 'check.shareAnyway')}
            onPress={share}
          />
        )
      }
    >
      {isChecking ? (
        <>
          <Typography tone="secondary">{t('check.running')}</Typography>
          <ProgressBar fraction={progress} label={t('check.running')} />
        </>
      ) : (
        <Loaded query={query}>
          {findings => <FindingList courseId={courseId} findings={findings} />}
        </Loaded>
      )}
    </Sheet>
  );
}
