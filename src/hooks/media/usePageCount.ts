import { skipToken, useQuery } from '@tanstack/react-query';
import { mediaPath } from '../../storage/media/mediaFiles';
import { useDevice } from '../common/useDevice';
import { MEDIA_KEY, useMediaFile } from './useMediaFiles';

/** Undefined while the PDF is being read, and if it is missing. */
export function usePageCount(
  courseId: string,
  assetId: string | null,
): number | undefined {
  const { files, mediaTools } = useDevice();
  const file = useMediaFile(courseId, assetId);
  return useQuery({
    queryKey: [MEDIA_KEY, 'pageCount', file],
    queryFn:
      file?.kind === 'document'
        ? () => mediaTools.countPdfPages(mediaPath(files, file))
        : skipToken,
  }).data;
}
