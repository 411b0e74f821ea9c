import type { ShelfItem } from '../../storage/media/shelf';
import { DeleteItemDialog } from './DeleteItemDialog';
import { FailedItemSheet } from './FailedItemSheet';
import { ImportSheet } from './ImportSheet';

export type ShelfDialog =
  | { name: 'import'; photosOnly?: boolean }
  | { name: 'failure' | 'delete'; item: ShelfItem };

interface ShelfDialogsProps {
  courseId: string;
  dialog: ShelfDialog | null;
  onClose(): void;
}

// What both the strip and the sheet of the shelf can open.
export function ShelfDialogs({ courseId, dialog, onClose }: ShelfDialogsProps) {
  switch (dialog?.name) {
    case 'import':
      return (
        <ImportSheet
          courseId={courseId}
          photosOnly={dialog.photosOnly}
          onClose={onClose}
        />
      );
    case 'failure':
      return <FailedItemSheet item={dialog.item} onClose={onClose} />;
    case 'delete':
      return <DeleteItemDialog item={dialog.item} onClose={onClose} />;
    default:
      return null;
  }
}
