import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../course/types';
import type { Materials } from '../../scene/elementNodes';
import { useStageMedia } from '../media/useStageMedia';

export function useMaterials(
  courseId: string,
  stage: Stage,
  size?: Parameters<typeof useStageMedia>[2],
): Materials {
  const { t } = useTranslation();
  const media = useStageMedia(courseId, stage.elements, size);
  return useMemo(
    () => ({ media, missingLabel: t('stage.missingMedia') }),
    [media, t],
  );
}
