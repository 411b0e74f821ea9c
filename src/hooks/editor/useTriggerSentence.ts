import { useTranslation } from 'react-i18next';
import { ACTION_TARGETS } from '../../course/triggerRules';
import type { Trigger } from '../../course/types';
import { useStore } from '../common/useStore';
import { useOutline } from '../course/useCourses';
import { savedStage, type EditorSession } from './EditorSession';

/** Puts a trigger into words, and tells whether it goes to a stage that was deleted. */
export function useTriggerSentence(editor: EditorSession) {
  const { t } = useTranslation();
  const stage = useStore(editor.state, savedStage);
  const { data: outline } = useOutline(editor.courseId);
  const stages = [stage, ...(outline ?? []).flatMap(lesson => lesson.stages)];
  const elementName = (id: string | null) =>
    stage.elements.find(element => element.id === id)?.name;

  return ({ ownerId, event, timerSec, action, targetId }: Trigger) => {
    const target =
      ACTION_TARGETS[action].target === 'stage'
        ? stages.find(({ id }) => id === targetId)?.title
        : elementName(targetId);
    const isBroken =
      outline !== undefined && targetId !== null && target === undefined;
    const when = t(`editor.trigger.when.${event}`, {
      owner: elementName(ownerId),
      seconds: timerSec,
    });
    const then = isBroken
      ? t('editor.trigger.thenDeleted')
      : t(`editor.trigger.then.${action}`, { target: target ?? '…' });
    return { sentence: `${when}, ${then}`, isBroken };
  };
}
