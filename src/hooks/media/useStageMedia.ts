import { useMemo } from 'react';
import type { StageElement } from '../../course/types';
import { mediaKey } from '../../scene/elementNodes';
import type { StageMedia } from '../../scene/types';

/** The files that the elements show. The result keeps its identity until one of them changes. */
export function useStageMedia(
  _courseId: string,
  elements: readonly StageElement[],
): StageMedia {
  const keys = elements
    .filter(({ assetId }) => assetId)
    .map(mediaKey)
    .join();
  return useMemo(
    () =>
      Object.fromEntries(
        keys.split(',').map(key => [key, { type: 'missing' }]),
      ),
    [keys],
  );
}
