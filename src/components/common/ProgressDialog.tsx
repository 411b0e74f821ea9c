import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  message?: string;
  fraction: number;
  onCancel?(): void;
}

// Holds the screen while long work runs; Back does not close it.
export function ProgressDialog({
  title,
  message,
  fraction,
  onCancel,
}: ProgressDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={() => {}}>
      <ProgressBar fraction={fraction} label={title} />
      {onCancel && <Button label={t('common.cancel')} onPress={onCancel} />}
    </Dialog>
  );
}
