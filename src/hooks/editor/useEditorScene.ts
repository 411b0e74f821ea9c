import { useLayoutEffect, useRef } from 'react';
import type { Stage } from '../../course/types';
import { outlineNode } from '../../scene/guides';
import { shownStage } from './EditorSession';
import type { Workbench } from './useWorkbench';

/** Keeps the stage view in step with the editor. It listens to the session directly, so a drag renders no React. */
export function useEditorScene({
  editor,
  space: { handle },
  nodesOf,
}: Workbench): void {
  const framed = useRef<Stage>(null);
  useLayoutEffect(() => {
    function draw() {
      const state = editor.state.get();
      const stage = shownStage(state);
      const { selectedIds, tab, trigger, draft } = state;
      const nodes = nodesOf(
        stage.elements,
        tab === 'animation' && selectedIds.length === 1
          ? selectedIds[0]
          : undefined,
      );
      const outlined = nodes.filter(({ id }) =>
        trigger ? id === trigger.targetId : selectedIds.includes(id),
      );
      handle.draw(`edit ${stage.id}`, [...nodes, ...outlined.map(outlineNode)]);

      if (!draft && stage !== framed.current) {
        const hasNewContent =
          stage.id !== framed.current?.id ||
          stage.elements.length > framed.current.elements.length;
        handle.preview[hasNewContent ? 'frame' : 'follow'](nodes);
        framed.current = stage;
      }
    }
    draw();
    return editor.state.subscribe(draw);
  }, [editor, handle, nodesOf]);
}
