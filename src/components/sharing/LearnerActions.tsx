import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/common/useToast';
import {
  useLinkCheck,
  useReceiveCourse,
} from '../../hooks/sharing/useSharedCourse';
import type { CourseLink } from '../../storage/cloud/courseLinks';
import { Typography } from '../common/Typography';
import { Banner } from '../common/Banner';
import { ConsentSwitch } from '../results/ConsentSwitch';
import { DownloadProgress } from './DownloadProgress';

interface LearnerActionsProps {
  link: CourseLink;
}

// What has become of the link, on the details of a course that was opened from one.
export function LearnerActions({ link }: LearnerActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const check = useLinkCheck(link);
  const update = useReceiveCourse();
  const onSuccess = () => toast(t('sharing.received.updated'));
  return (
    <>
      {check === 'outdated' && (
        <Banner
          icon={CircleArrowDown}
          message={t('sharing.received.newVersion')}
          action={{
            label: t('sharing.received.update'),
            onPress: () => update.start(link.code, { onSuccess }),
          }}
        />
      )}
      {check === 'revoked' ? (
        <Banner icon={Link2Off} message={t('sharing.failure.revoked')} />
      ) : (
        <ConsentSwitch courseId={link.courseId} />
      )}
      <Typography size="small" tone="secondary">
        {t('sharing.received.readOnly')}
      </Typography>
      <DownloadProgress task={update} />
    </>
  );
}
