import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CONFLICT_CHOICES,
  type ConflictChoice,
} from '../../cloud/backup/restore';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { useResolveConflict } from '../../hooks/sharing/useResolveConflict';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { DownloadProgress } from './DownloadProgress';

interface ConflictDialogProps {
  courseId: string;
  /** Null when the user puts the choice off. */
  onAnswered(choice: ConflictChoice | null): void;
}

const ICONS = { both: Copy, local: Smartphone, cloud: Cloud };

// Asks which version to keep, each time that the course's backup meets a newer one.
export function ConflictDialog({ courseId, onAnswered }: ConflictDialogProps) {
  const { t } = useTranslation();
  const { record, status } = useBackupState(courseId);
  const resolve = useResolveConflict();
  const [isPutOff, setPutOff] = useState(false);
  const version = status === 'conflict' && record?.conflictVersion;
  if (isPutOff && !version) {
    setPutOff(false);
  }
  if (!version || isPutOff || resolve.isBusy) {
    return <DownloadProgress task={resolve} />;
  }

  const putOff = () => {
    setPutOff(true);
    onAnswered(null);
  };
  return (
    <Dialog
      title={t('sharing.conflict.title')}
      message={t('sharing.conflict.message')}
      onClose={putOff}
    >
      {CONFLICT_CHOICES.map(choice => (
        <ListRow
          key={choice}
          icon={ICONS[choice]}
          title={t(`sharing.conflict.${choice}.title`)}
          subtitle={t(`sharing.conflict.${choice}.effect`)}
          trailing={null}
          onPress={() =>
            resolve.start(
              { courseId, version, choice },
              { onSuccess: () => onAnswered(choice) },
            )
          }
        />
      ))}
      <Button label={t('common.cancel')} onPress={putOff} />
    </Dialog>
  );
}
