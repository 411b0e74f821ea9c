import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAssetUses, useDeleteShelfItem } from '../../hooks/media/useShelf';
import type { ShelfItem } from '../../storage/media/shelf';
import { Banner } from '../common/Banner';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteItemDialogProps {
  item: ShelfItem;
  onClose(): void;
}

// Says where an item is in use before it goes.
export function DeleteItemDialog({ item, onClose }: DeleteItemDialogProps) {
  const { t } = useTranslation();
  const uses = useAssetUses(item);
  const remove = useDeleteShelfItem(item);
  return (
    <ConfirmDialog
      title={t('course.deleteQuestion', { title: item.fileName })}
      message={t('media.delete.warning')}
      confirmLabel={t('common.delete')}
      destructive
      busy={uses.isFetching || remove.isPending}
      onConfirm={() => remove.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {(['stages', 'lessons'] as const).map(users => {
        const count = uses.data?.[users] ?? 0;
        return (
          count > 0 && (
            <Banner
              key={users}
              icon={TriangleAlert}
              message={t(`media.delete.${users}`, { count })}
            />
          )
        );
      })}
    </ConfirmDialog>
  );
}
