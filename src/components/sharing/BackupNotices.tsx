import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/account/useCloud';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { useUnfinishedBackups } from '../../hooks/sharing/useBackupList';
import type { BackupRecord } from '../../storage/cloud/backups';
import { Banner } from '../common/Banner';

// Work in the background interrupts nobody, so Home says when it cannot go on without the user.
export function BackupNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, session } = useConnection();
  const unfinished = useUnfinishedBackups();
  if (user && !session) {
    return (
      <Banner
        icon={LogIn}
        message={t('account.expired')}
        action={{
          label: t('account.signIn.title'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  return unfinished.map(record => (
    <StuckBackup key={record.courseId} {...record} />
  ));
}

function StuckBackup({ courseId, title }: BackupRecord) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useBackupState(courseId);
  return status === 'conflict' || status === 'failed' ? (
    <Banner
      icon={CloudAlert}
      message={t('sharing.backup.stuck', { title })}
      action={{
        label: t('sharing.backup.review'),
        onPress: () => navigation.navigate('CourseDetail', { courseId }),
      }}
    />
  ) : null;
}
