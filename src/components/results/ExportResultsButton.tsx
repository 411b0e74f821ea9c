import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { exportResults } from '../../cloud/results/authorResults';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useCloudTask } from '../../hooks/account/useCloudTask';
import { Button } from '../common/Button';

interface ExportResultsButtonProps {
  courseId: string;
  title: string;
}

export function ExportResultsButton({
  courseId,
  title,
}: ExportResultsButtonProps) {
  const { t } = useTranslation();
  const { start, isBusy } = useCloudTask(session =>
    exportResults(session, courseId, t('results.fileName', { title })),
  );
  return (
    <Button
      compact
      icon={FileSpreadsheet}
      label={t('results.export')}
      busy={isBusy}
      onPress={start}
      {...useNeedsConnection()}
    />
  );
}
