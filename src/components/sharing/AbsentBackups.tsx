import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { BackupSummary } from '../../course/api/backups';
import { useToast } from '../../hooks/common/useToast';
import {
  useBackupList,
  useDeleteBackup,
  useRestore,
} from '../../hooks/sharing/useBackupList';
import type { CourseSummary } from '../../storage/courses/courses';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Heading } from '../common/Heading';
import { BackupCard } from './BackupCard';
import { DownloadProgress } from './DownloadProgress';

interface AbsentBackupsProps {
  onPhone: CourseSummary[];
}

const SHOWN_AT_FIRST = 4;
const MORE_PER_TAP = 20;

// The account's backups that are not on this phone, to restore or delete.
export function AbsentBackups({ onPhone }: AbsentBackupsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const list = useBackupList();
  const restore = useRestore();
  const remove = useDeleteBackup();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [doomed, askToDelete] = useState<BackupSummary | null>(null);
  const here = new Set(onPhone.map(({ id }) => id));
  const absent = list.data?.filter(({ id }) => !here.has(id)) ?? [];
  const stopAsking = () => askToDelete(null);
  const startRestoring = ({ id, title }: BackupSummary) =>
    restore.start(id, {
      onSuccess: () => toast(t('sharing.restore.done', { title })),
      onError: () => list.refetch(),
    });

  return (
    <>
      {list.isEnabled && list.isError && (
        <View style={styles.section}>
          <Banner
            icon={CloudAlert}
            message={t('sharing.restore.unavailable')}
            action={{ label: t('common.retry'), onPress: list.refetch }}
          />
        </View>
      )}
      {absent.length > 0 && (
        <View style={styles.section}>
          <Heading>{t('sharing.restore.heading')}</Heading>
          {absent.slice(0, shown).map(backup => (
            <BackupCard
              key={backup.id}
              backup={backup}
              onRestore={() => startRestoring(backup)}
              onDelete={() => askToDelete(backup)}
            />
          ))}
          {absent.length > shown && (
            <Button
              variant="link"
              compact
              label={t('sharing.restore.more')}
              onPress={() => setShown(shown + MORE_PER_TAP)}
            />
          )}
        </View>
      )}
      <DownloadProgress task={restore} />
      {doomed && (
        <ConfirmDialog
          title={t('sharing.delete.question', { title: doomed.title })}
          message={t('sharing.delete.warning')}
          confirmLabel={t('common.delete')}
          destructive
          busy={remove.isBusy}
          onConfirm={() => remove.start(doomed.id, { onSuccess: stopAsking })}
          onClose={stopAsking}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight, paddingVertical: space.tight },
});
