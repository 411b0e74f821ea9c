import { newId } from './ids';
import { createPacer } from './pacing';
import { ACTION_TARGETS } from './triggerRules';
import type { AlignmentMark, Course, Lesson, Stage } from './types';

type Renamer = <Id extends string | null>(id: Id) => Id;

const keepId: Renamer = id => id;

/** Gives each id a fresh one, and the same one every time it is asked. */
function createRenamer(): Renamer {
  const renamed = new Map<string | null, string | null>([[null, null]]);
  return id => {
    if (!renamed.has(id)) {
      renamed.set(id, newId());
    }
    return renamed.get(id) as typeof id;
  };
}

/** `outside` renames what the stage refers to beyond itself: stages, assets and parts. */
function renameStage(stage: Stage, id: string, outside: Renamer): Stage {
  const inside = createRenamer();
  return {
    ...stage,
    id,
    elements: stage.elements.map(element => ({
      ...element,
      id: inside(element.id),
      assetId: outside(element.assetId),
      partId: outside(element.partId),
    })),
    triggers: stage.triggers.map(trigger => ({
      ...trigger,
      id: newId(),
      ownerId: trigger.ownerType === 'stage' ? id : inside(trigger.ownerId),
      targetId: (ACTION_TARGETS[trigger.action].target === 'stage'
        ? outside
        : inside)(trigger.targetId),
    })),
  };
}

function renameLesson(
  { id, title, alignment, stages }: Lesson,
  rename: Renamer,
): Lesson {
  const renameMark = (mark: AlignmentMark) => ({
    ...mark,
    photoAssetId: rename(mark.photoAssetId),
  });
  return {
    id: rename(id),
    title,
    alignment: alignment && {
      ...alignment,
      marks: [renameMark(alignment.marks[0]), renameMark(alignment.marks[1])],
    },
    stages: stages.map(stage => renameStage(stage, rename(stage.id), rename)),
  };
}

/** A copy for the same course: it keeps its media, its parts and the stages it jumps to. */
export function copyStage(stage: Stage): Stage {
  return renameStage(stage, newId(), keepId);
}

/** A deep copy with new ids throughout, whose references all point into the copy. */
export async function copyCourse(course: Course): Promise<Course> {
  const rename = createRenamer();
  const pace = createPacer();
  const lessons: Lesson[] = [];
  for (const lesson of course.lessons) {
    lessons.push(renameLesson(lesson, rename));
    await pace();
  }
  return {
    ...course,
    id: newId(),
    coverAssetId: rename(course.coverAssetId),
    assets: course.assets.map(asset => ({ ...asset, id: rename(asset.id) })),
    lessons,
  };
}
