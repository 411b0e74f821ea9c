import { useMemo } from 'react';
import type { Stage } from '../../course/types';
import { useStage } from '../../hooks/course/useStages';
import { useMaterials } from '../../hooks/stage/useMaterials';
import { elementNode } from '../../scene/elementNodes';
import type { StageRef } from '../../storage/courses/readStages';
import { StageDrawing } from './StageDrawing';

interface StageThumbnailProps {
  courseId: string;
  stage: Stage;
}

// A picture of a stage as it starts, which fills its parent.
export function StageThumbnail({ courseId, stage }: StageThumbnailProps) {
  const materials = useMaterials(courseId, stage, 'thumbnail');
  const nodes = useMemo(
    () => stage.elements.map(element => elementNode(element, materials)),
    [stage.elements, materials],
  );
  return <StageDrawing nodes={nodes} />;
}

export function StoredStageThumbnail(ref: StageRef) {
  const { data: stage } = useStage(ref);
  return stage ? (
    <StageThumbnail courseId={ref.courseId} stage={stage} />
  ) : null;
}
