import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      {children}
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          onPress={dialog.onClose}
        />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
