import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { BackupStatus } from '../../cloud/backup/status';
import { failedWith } from '../../cloud/CloudError';
import type { Tone } from '../../config/theme';
import { useErrorText } from '../../hooks/common/useErrors';
import { useFormats } from '../../hooks/common/useFormats';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

interface BackupStatusRowProps {
  courseId: string;
  /** Shown while there is nothing else to say. */
  hint: string;
  onPress?(): void;
}

const LOOKS: Record<BackupStatus, { icon: LucideIcon; tone?: Tone }> = {
  none: { icon: Cloud },
  running: { icon: CloudUpload },
  pending: { icon: Clock, tone: 'accent' },
  failed: { icon: CloudAlert, tone: 'wrong' },
  conflict: { icon: CloudAlert, tone: 'accent' },
  changed: { icon: Cloud, tone: 'accent' },
  current: { icon: CloudCheck, tone: 'right' },
};

export function BackupStatusRow({
  courseId,
  hint,
  onPress,
}: BackupStatusRowProps) {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const errorText = useErrorText();
  const { record, status, progress, error } = useBackupState(courseId);
  const title = t(`sharing.backup.status.${status}`);
  const remarks = [
    error && !failedWith(error, 'offline') && errorText(error),
    status === 'pending' && t('sharing.backup.resumes'),
    record?.backedUpAt &&
      t('sharing.backup.last', { time: dayAndTime(record.backedUpAt) }),
  ];
  return (
    <>
      <ListRow
        {...LOOKS[status]}
        title={title}
        subtitle={remarks.filter(Boolean).join('\n') || hint}
        onPress={onPress}
      />
      {progress !== undefined && (
        <ProgressBar fraction={progress} label={title} />
      )}
    </>
  );
}
