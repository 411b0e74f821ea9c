import { useQueries } from '@tanstack/react-query';
import type { StageElement } from '../../course/types';
import { mediaKey } from '../../scene/elementNodes';
import type { ElementMedia, StageMedia } from '../../scene/types';
import { loadMedia, type PictureSize } from '../../storage/media/previews';
import { useDevice } from '../common/useDevice';
import { MEDIA_KEY, useMediaFiles } from './useMediaFiles';

type Shown = Pick<StageElement, 'assetId' | 'docPage'>;

const MISSING: ElementMedia = { type: 'missing' };

/** The files that the elements show. The result keeps its identity until one of them changes. */
export function useStageMedia(
  courseId: string,
  elements: readonly Shown[],
  size: PictureSize = 'stage',
): StageMedia {
  const device = useDevice();
  const wanted = [
    ...new Map(
      elements.flatMap(({ assetId, docPage }) =>
        assetId
          ? [
              [
                mediaKey({ assetId, docPage }),
                { assetId, page: docPage ?? 1 },
              ] as const,
            ]
          : [],
      ),
    ),
  ];
  const files = useMediaFiles(
    courseId,
    wanted.map(([, { assetId }]) => assetId),
  );
  return useQueries({
    queries: wanted.map(([key, { assetId, page }]) => {
      const file = files[assetId];
      return {
        queryKey: [MEDIA_KEY, key, size, { file }],
        queryFn: () =>
          file ? loadMedia(device, file, { size, page }) : MISSING,
        enabled: file !== undefined,
      };
    }),
    combine: results =>
      Object.fromEntries(
        wanted.map(([key], index) => [
          key,
          results[index]?.isError ? MISSING : results[index]?.data,
        ]),
      ),
  });
}

/** One asset, or a PDF's first page. Undefined while it loads. */
export function useAssetMedia(
  courseId: string,
  assetId: string | null,
  size: PictureSize,
): ElementMedia | undefined {
  const shown = { assetId, docPage: null };
  const media = useStageMedia(courseId, [shown], size);
  return assetId ? media[mediaKey(shown)] : MISSING;
}
