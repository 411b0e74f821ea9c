import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/account/useCloud';
import { useBackupState } from '../../hooks/sharing/useBackup';
import { useDeleteCourse } from '../../hooks/sharing/useDeleteCourse';
import type { CourseSummary } from '../../storage/courses/courses';
import { Typography } from '../common/Typography';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SwitchRow } from '../common/SwitchRow';

interface DeleteCourseDialogProps {
  course: CourseSummary;
  onClose(): void;
}

export function DeleteCourseDialog({
  course,
  onClose,
}: DeleteCourseDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline } = useConnection();
  const hasBackup = !!useBackupState(course.id).record?.remoteVersion;
  const [withBackup, setWithBackup] = useState(false);
  const remove = useDeleteCourse(course.id);
  return (
    <ConfirmDialog
      title={t('course.deleteQuestion', { title: course.title })}
      message={t('course.deleteWarning')}
      confirmLabel={t('common.delete')}
      destructive
      busy={remove.isPending}
      onConfirm={() =>
        remove.mutate(withBackup && isOnline, {
          onSuccess: isGone => isGone && navigation.goBack(),
        })
      }
      onClose={() => remove.isPending || onClose()}
    >
      {hasBackup && isOnline && (
        <SwitchRow
          label={t('sharing.delete.also')}
          hint={t(
            withBackup ? 'sharing.delete.alsoOn' : 'sharing.delete.alsoOff',
          )}
          value={withBackup}
          onChange={setWithBackup}
        />
      )}
      {hasBackup && !isOnline && (
        <Typography size="small" tone="accent">
          {t('sharing.delete.offline')}
        </Typography>
      )}
    </ConfirmDialog>
  );
}
