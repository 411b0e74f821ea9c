import type { NumericField } from '../../course/edits/bounds';
import { useStore } from '../common/useStore';
import { shownStage, type EditorSession } from './EditorSession';
import type { LiveField } from './useLiveField';

/** One number of the selected element. It follows gestures, and renders only the control that shows it. */
export function useSelectedNumber(
  editor: EditorSession,
  field: NumericField,
): LiveField<number> {
  const value = useStore(
    editor.state,
    state =>
      shownStage(state).elements.find(
        ({ id }) => id === state.selectedIds[0],
      )?.[field] ?? 0,
  );
  return {
    value,
    onChange: (next, mergeKey) =>
      editor.changeSelection({ [field]: next }, mergeKey),
  };
}
