import type { Alignment, Course, Stage } from './types';

export function stageAssetIds(stage: Pick<Stage, 'elements'>): string[] {
  return [...new Set(stage.elements.flatMap(({ assetId }) => assetId ?? []))];
}

function alignmentAssetIds(alignment: Alignment | null): string[] {
  return (
    alignment?.marks.flatMap(({ photoAssetId }) => photoAssetId ?? []) ?? []
  );
}

/** Leaves out the shelf items that nothing shows, as exports and links must. */
export function withoutUnusedAssets(course: Course): Course {
  const used = new Set([
    course.coverAssetId,
    ...course.lessons.flatMap(lesson => [
      ...alignmentAssetIds(lesson.alignment),
      ...lesson.stages.flatMap(stageAssetIds),
    ]),
  ]);
  return { ...course, assets: course.assets.filter(({ id }) => used.has(id)) };
}
