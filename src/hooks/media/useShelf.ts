import { useMemo } from 'react';
import {
  countUses,
  deleteShelfItem,
  listShelf,
  type ShelfItem,
} from '../../storage/media/shelf';
import { useDevice } from '../common/useDevice';
import { useCourseEdit, useCourseQuery } from '../course/useCourseData';
import { useUploadedAssetIds } from '../sharing/useUploadedAssetIds';

export interface ShelfEntry extends ShelfItem {
  /** The status that its tile shows. */
  state: ShelfItem['status'] | 'uploaded';
}

export function useShelf(courseId: string) {
  const query = useCourseQuery(courseId, ['shelf'], database =>
    listShelf(database, courseId),
  );
  const uploaded = useUploadedAssetIds(courseId);
  const entries = useMemo(
    () =>
      (query.data ?? []).map((item): ShelfEntry => ({
        ...item,
        state: uploaded.has(item.id) ? 'uploaded' : item.status,
      })),
    [query.data, uploaded],
  );
  return { query, entries };
}

export function useAssetUses(item: ShelfItem) {
  return useCourseQuery(item.courseId, ['uses', item.id], database =>
    countUses(database, item),
  );
}

export function useDeleteShelfItem(item: ShelfItem) {
  const device = useDevice();
  return useCourseEdit(item.courseId, () => deleteShelfItem(device, item));
}
