import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { isRequested } from '../../cloud/backup/status';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import {
  useBackupActions,
  useBackupState,
} from '../../hooks/sharing/useBackup';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SettingsSection } from '../settings/SettingsSection';
import { BackupStatusRow } from './BackupStatusRow';

interface BackupSectionProps {
  courseId: string;
  isMain: boolean;
}

export function BackupSection({ courseId, isMain }: BackupSectionProps) {
  const { t } = useTranslation();
  const { status } = useBackupState(courseId);
  const { start, cancel } = useBackupActions(courseId);
  const needsConnection = useNeedsConnection();
  return (
    <SettingsSection title={t('sharing.backup.heading')}>
      <BackupStatusRow courseId={courseId} hint={t('sharing.backup.why')} />
      <ButtonRow>
        {isRequested(status) && (
          <Button label={t('sharing.backup.cancel')} onPress={cancel} />
        )}
        {status !== 'running' && (
          <Button
            variant={isMain ? 'primary' : 'secondary'}
            icon={CloudUpload}
            label={t('sharing.backup.now')}
            onPress={start}
            {...needsConnection}
          />
        )}
      </ButtonRow>
    </SettingsSection>
  );
}
