import {
  addFragment,
  changeElements,
  type Fragment,
} from '../../course/edits/elements';
import type { StageElement } from '../../course/types';
import { arrange } from '../../scene/arrange';
import { findPlacementOffset, focusOf } from '../../scene/placement';
import { ORIGIN } from '../../scene/space';
import type { Vec3 } from '../../scene/types';
import { useAttempt } from '../common/useErrors';
import type { Workbench } from './useWorkbench';

const STEP_ASIDE: Vec3 = [0.05, 0, 0.05];

const isSameSpot = (a: StageElement, b: StageElement) =>
  a.posX === b.posX && a.posY === b.posY && a.posZ === b.posZ;

/** Puts elements into the stage as one undo step, and selects them. */
export function useInsert({ editor, space, nodesOf }: Workbench) {
  const attempt = useAttempt();

  const insert = (fragment: Fragment, move: Vec3) =>
    attempt(() => {
      editor.apply(stage =>
        changeElements(
          addFragment(stage, fragment),
          arrange(nodesOf(fragment.elements), { move }),
        ),
      );
      editor.select(fragment.elements.map(({ id }) => id));
    });

  return {
    /** New elements land in view, on the surface, clear of the others. */
    async addNew(elements: StageElement[]) {
      const eye = space.mode === 'ar' ? await space.handle.eye() : null;
      const focus = eye
        ? focusOf(eye)
        : (space.handle.preview.framing?.pivot ?? ORIGIN);
      if (
        insert(
          { elements, triggers: [] },
          findPlacementOffset(
            nodesOf(elements),
            nodesOf(editor.stage.elements),
            focus,
            eye,
          ),
        )
      ) {
        editor.state.update({
          tab: elements[0]?.kind === 'text' ? 'look' : 'place',
        });
      }
    },

    /** Copies keep their places, unless that would hide them in their originals. */
    addCopy(fragment: Fragment) {
      const coversOriginal = fragment.elements.some(copy =>
        editor.stage.elements.some(
          other => other.name === copy.name && isSameSpot(copy, other),
        ),
      );
      insert(fragment, coversOriginal ? STEP_ASIDE : ORIGIN);
    },
  };
}
