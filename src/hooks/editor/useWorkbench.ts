import { useMemo } from 'react';
import { changeElements } from '../../course/edits/elements';
import { arrange, type Adjustment } from '../../scene/arrange';
import { editNodeMaker } from '../../scene/editNodes';
import { usePreference } from '../common/usePreference';
import { useStore } from '../common/useStore';
import type { Grip } from '../stage/StageHandle';
import { useMaterials } from '../stage/useMaterials';
import type { StageSpace } from '../stage/useStageSpace';
import { savedStage, type EditorSession } from './EditorSession';

export type Workbench = ReturnType<typeof useWorkbench>;

export function useSnapping() {
  return usePreference('snapping', true);
}

/** Joins an editor session to the space in which its stage is drawn and handled. */
export function useWorkbench(editor: EditorSession, space: StageSpace) {
  const materials = useMaterials(
    editor.courseId,
    useStore(editor.state, savedStage),
  );
  const nodesOf = useMemo(() => editNodeMaker(materials), [materials]);
  const [isSnapping] = useSnapping();

  /** Takes hold of the selected elements that are not locked, if there are any. */
  function gripSelection(): Grip<Adjustment> | null {
    const held = nodesOf(editor.selection.filter(({ locked }) => !locked));
    return held.length === 0
      ? null
      : {
          move: adjustment =>
            editor.state.update({
              draft: changeElements(
                editor.stage,
                arrange(held, adjustment, isSnapping),
              ),
            }),
          release: () => editor.commitDraft(),
        };
  }

  return { editor, space, nodesOf, gripSelection };
}
