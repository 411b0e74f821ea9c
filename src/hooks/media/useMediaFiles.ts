import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MediaFile } from '../../storage/media/mediaFiles';
import { findMediaFiles } from '../../storage/media/shelf';
import { useDevice } from '../common/useDevice';
import { courseKey } from '../course/useCourseData';

/** Starts the key of whatever is read from a media file. No edit makes such a read stale. */
export const MEDIA_KEY = 'media';

/** By asset id: null for media that is missing, and undefined while it is being looked up. */
type MediaFiles = Record<string, MediaFile | null | undefined>;

export function useMediaFiles(
  courseId: string,
  assetIds: readonly string[],
): MediaFiles {
  const { database } = useDevice();
  const { data = {} } = useQuery({
    queryKey: courseKey(courseId, 'mediaFiles', ...assetIds),
    queryFn: () => findMediaFiles(database, courseId, assetIds),
    // What is on show stays while one more asset is looked up.
    placeholderData: keepPreviousData,
    enabled: assetIds.length > 0,
    subscribed: useIsFocused(),
  });
  return data;
}

export function useMediaFile(
  courseId: string,
  assetId: string | null,
): MediaFiles[string] {
  const found = useMediaFiles(courseId, assetId ? [assetId] : []);
  return assetId ? found[assetId] : null;
}
