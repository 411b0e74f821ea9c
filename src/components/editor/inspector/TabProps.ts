import type { StageElement } from '../../../course/types';
import type { EditorSession } from '../../../hooks/editor/EditorSession';

export interface TabProps {
  editor: EditorSession;
  element: StageElement;
}
