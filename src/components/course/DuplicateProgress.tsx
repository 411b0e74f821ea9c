import { useTranslation } from 'react-i18next';
import { ProgressDialog } from '../common/ProgressDialog';

interface DuplicateProgressProps {
  progress: number | null;
}

export function DuplicateProgress({ progress }: DuplicateProgressProps) {
  const { t } = useTranslation();
  return progress === null ? null : (
    <ProgressDialog title={t('course.duplicating')} fraction={progress} />
  );
}
