import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import { useMediaImport } from '../../hooks/media/useMediaImport';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FaultNote } from './FaultNote';
import { SourceSheet } from './SourceSheet';

interface ImportSheetProps {
  courseId: string;
  title?: string;
  photosOnly?: boolean;
  /** At least one file got a place on the shelf. */
  onAdded?(): void;
  onClose(): void;
}

// Brings files onto the shelf, and then names any that were turned away.
export function ImportSheet({
  courseId,
  title,
  photosOnly,
  onAdded,
  onClose,
}: ImportSheetProps) {
  const { t } = useTranslation();
  const { add } = useMediaImport(courseId);

  const addAll = (picked: PickedFile[]) =>
    add.mutate(picked, {
      onSuccess(refusals) {
        if (refusals.length < picked.length) {
          onAdded?.();
        }
        if (refusals.length === 0) {
          onClose();
        }
      },
    });

  return add.data?.length ? (
    <Dialog
      title={t('media.import.refused', { count: add.data.length })}
      onClose={onClose}
    >
      {add.data.map((refusal, index) => (
        <FaultNote key={index} {...refusal} />
      ))}
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  ) : (
    <SourceSheet
      title={title ?? t('media.import.title')}
      videos={!photosOnly}
      multiple
      busy={add.isPending}
      onPicked={addAll}
      onClose={onClose}
    />
  );
}
