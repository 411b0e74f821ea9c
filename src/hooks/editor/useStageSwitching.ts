import { useTranslation } from 'react-i18next';
import { copyStage } from '../../course/copies';
import { withPartIds } from '../../course/edits/fragments';
import { requireWithinLimit } from '../../course/limits';
import type { Stage } from '../../course/types';
import { useAttempt, useShowError } from '../common/useErrors';
import { useAutosave } from '../course/useAutosave';
import { useCourseChanged } from '../course/useCourseData';
import { useStageListEdits, useStages } from '../course/useStages';
import type { EditorSession } from './EditorSession';

/** Moves the editor between the lesson's stages, and adds to them. */
export function useStageSwitching(editor: EditorSession) {
  const { t } = useTranslation();

  const attempt = useAttempt();
  const showError = useShowError();
  const autosave = useAutosave();
  const courseChanged = useCourseChanged();
  const edits = useStageListEdits(editor);
  const stages = useStages(editor).data ?? [];
  const defaultTitle = t('course.stage.numbered', {
    number: stages.length + 1,
  });
  const hasRoom = () =>
    attempt(() => requireWithinLimit('stages', stages.length + 1));

  async function open(stageId: string) {
    editor.open(await autosave.load({ courseId: editor.courseId, stageId }));
    // The stage just left may have a new title.
    await courseChanged(editor.courseId);
  }

  function addNext(stage: Stage, onOpened?: () => void) {
    const afterStageId = editor.stage.id;
    const takeBack = () =>
      open(afterStageId).then(() => edits.remove(stage.id), showError);
    const onSuccess = () => {
      editor.open(stage, { stage, run: takeBack });
      onOpened?.();
    };
    edits.add({ stage, afterStageId }, { onSuccess });
  }

  function followOn() {
    if (hasRoom()) {
      editor.apply(withPartIds);
      addNext(
        { ...copyStage(editor.stage), title: defaultTitle, instruction: '' },
        () => editor.showStageSettings(),
      );
    }
  }

  return {
    stages,
    isAdding: edits.isAdding,
    defaultTitle,
    hasRoom,
    addNext,
    followOn,
    open: (stageId: string) => open(stageId).catch(showError),
  };
}
