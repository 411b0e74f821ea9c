import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alignment } from '../../course/types';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import {
  anchorBetween,
  requireMatchingMarks,
  type MarkPoints,
} from '../../scene/anchor';
import { AnchorNudging } from './AnchorNudging';
import { MarkTapping } from './MarkTapping';
import { SurfaceAnchoring } from './SurfaceAnchoring';

interface AnchoringProps {
  space: StageSpace;
  courseId: string;
  alignment: Alignment | null;
}

// Gets a stage placed in the room: by the lesson's marks if it has any, or else on any surface.
export function Anchoring({ space, courseId, alignment }: AnchoringProps) {
  const { t } = useTranslation();
  const [isAwayFromEquipment, setAway] = useState(false);
  if (space.mode !== 'ar') {
    return null;
  }
  if (space.anchor) {
    return <AnchorNudging space={space} />;
  }
  if (!alignment || isAwayFromEquipment) {
    return <SurfaceAnchoring space={space} />;
  }
  const lineUp = (points: MarkPoints) => {
    requireMatchingMarks(points, alignment.distance);
    space.setAnchor({ transform: anchorBetween(points), isConfirmed: false });
  };
  return (
    <MarkTapping
      handle={space.handle}
      courseId={courseId}
      marks={alignment.marks}
      onPoints={lineUp}
      leave={{ label: t('stage.marks.skip'), onPress: () => setAway(true) }}
    />
  );
}
