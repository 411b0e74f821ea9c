import { elementTargets } from '../../course/triggerRules';
import type { StageElement } from '../../course/types';
import { dragOnPlane } from '../../scene/arrange';
import { pickNode } from '../../scene/picking';
import type { Ray, ScreenPoint } from '../../scene/types';
import type { Grip, Squeeze } from '../stage/StageHandle';
import { useStageInput } from '../stage/useStageSpace';
import type { Workbench } from './useWorkbench';

/** Tap selects, or picks a trigger's target; hold adds to the selection; drag, pinch and twist arrange it. */
export function useEditorInput(
  { editor, space, nodesOf, gripSelection }: Workbench,
  isEnabled: boolean,
): void {
  const pick = (elements: readonly StageElement[], ray: Ray | null) =>
    ray && pickNode(nodesOf(elements), ray);
  const unlocked = (elements: StageElement[]) =>
    elements.filter(({ locked }) => !locked);
  const openTrigger = () => editor.state.get().trigger;

  const touch =
    (onElement: (id: string) => void) => async (point: ScreenPoint) => {
      const ray = await space.handle.rayAt(point);
      const trigger = openTrigger();
      const node = pick(
        trigger
          ? elementTargets(editor.stage, trigger.action)
          : unlocked(editor.stage.elements),
        ray,
      );
      if (trigger) {
        editor.state.update({
          trigger: { ...trigger, targetId: node?.id ?? trigger.targetId },
        });
      } else if (node) {
        onElement(node.id);
      } else {
        editor.select([]);
      }
    };

  function grab(firstRay: Ray): Grip<Ray> | null {
    // The selection comes first, so that an element inside another can be dragged out.
    const selected = pick(unlocked(editor.selection), firstRay);
    const node = selected ?? pick(unlocked(editor.stage.elements), firstRay);
    if (!node || openTrigger()) {
      return null;
    }
    if (!selected) {
      editor.select([node.id]);
    }
    const grip = gripSelection();
    const moveFor = dragOnPlane(node.transform.position, firstRay);
    const follow = (ray: Ray) => {
      const move = moveFor(ray);
      return move && grip?.move({ move });
    };
    return grip && { ...grip, move: follow };
  }

  function squeeze(): Grip<Squeeze> | null {
    const grip = openTrigger() ? null : gripSelection();
    return (
      grip && {
        ...grip,
        move: ({ scale, twist }) => grip.move({ grow: scale, turn: -twist }),
      }
    );
  }

  const input = {
    tap: touch(id => editor.select([id])),
    longPress: touch(id => editor.toggle(id)),
    grab,
    squeeze,
  };
  useStageInput(space.handle, isEnabled ? input : null);
}
