import { listUploadedAssetIds } from '../../storage/cloud/uploads';
import { useAccountCourseQuery } from './useAccountCourseQuery';

const NONE: ReadonlySet<string> = new Set();

/** The shelf items that the current account holds on the server. */
export function useUploadedAssetIds(courseId: string): ReadonlySet<string> {
  return (
    useAccountCourseQuery(courseId, 'uploads', listUploadedAssetIds).data ??
    NONE
  );
}
