import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../course/types';
import type { Materials } from '../../scene/elementNodes';
import { useStageMedia } from '../media/useStageMedia';

export function useMaterials(courseId: string, stage: Stage): Materials {
  const { t } = useTranslation();
  const media = useStageMedia(courseId, stage.elements);
  return useMemo(
    () => ({ media, missingLabel: t('stage.missingMedia') }),
    [media, t],
  );
}
