import { useTranslation } from 'react-i18next';
import { useMediaImport } from '../../hooks/media/useMediaImport';
import { useDeleteShelfItem } from '../../hooks/media/useShelf';
import { faultOf, type ShelfItem } from '../../storage/media/shelf';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';
import { FaultNote } from './FaultNote';
import { ImportSheet } from './ImportSheet';

interface FailedItemSheetProps {
  item: ShelfItem;
  onClose(): void;
}

// Why an import failed, with Retry. A file that never arrived whole is asked for again.
export function FailedItemSheet({ item, onClose }: FailedItemSheetProps) {
  const { t } = useTranslation();
  const { retry } = useMediaImport(item.courseId);
  const remove = useDeleteShelfItem(item);
  if (retry.data === false) {
    return (
      <ImportSheet
        courseId={item.courseId}
        title={t('media.import.chooseAgain', { name: item.fileName })}
        onAdded={remove.mutate}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('media.import.failed')} onClose={onClose}>
      <FaultNote fileName={item.fileName} fault={faultOf(item)} />
      <ButtonRow>
        <Button
          label={t('common.delete')}
          busy={remove.isPending}
          onPress={() => remove.mutate(undefined, { onSuccess: onClose })}
        />
        <Button
          variant="primary"
          label={t('common.retry')}
          busy={retry.isPending}
          onPress={() =>
            retry.mutate(item, {
              onSuccess: isRunning => isRunning && onClose(),
            })
          }
        />
      </ButtonRow>
    </Sheet>
  );
}
