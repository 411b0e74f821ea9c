import { useTranslation } from 'react-i18next';
import { ProgressDialog } from '../common/ProgressDialog';

interface DownloadProgressProps {
  task: { progress: number | null; cancel(): void };
}

export function DownloadProgress({ task }: DownloadProgressProps) {
  const { t } = useTranslation();
  return task.progress === null ? null : (
    <ProgressDialog
      title={t('sharing.downloading')}
      fraction={task.progress}
      onCancel={task.cancel}
    />
  );
}
