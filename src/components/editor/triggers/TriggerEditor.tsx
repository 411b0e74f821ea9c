import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { boundTimer } from '../../../course/edits/bounds';
import {
  putTrigger,
  withAction,
  withEvent,
} from '../../../course/edits/triggers';
import {
  ACTION_TARGETS,
  actionsFor,
  elementTargets,
  eventsFor,
} from '../../../course/triggerRules';
import type { Trigger } from '../../../course/types';
import { useAttempt } from '../../../hooks/common/useErrors';
import { useStore } from '../../../hooks/common/useStore';
import {
  savedStage,
  type EditorSession,
} from '../../../hooks/editor/EditorSession';
import { useTriggerSentence } from '../../../hooks/editor/useTriggerSentence';
import { Typography } from '../../common/Typography';
import { Button } from '../../common/Button';
import { ChoiceChips } from '../../common/ChoiceChips';
import { FieldRow } from '../fields/FieldRow';
import { NumberBox } from '../fields/NumberBox';
import { FormPanel } from '../FormPanel';
import { StageTargetChoice } from './StageTargetChoice';

interface TriggerEditorProps {
  editor: EditorSession;
}

// Builds a trigger from the choices that are valid here, and reads it back as a sentence.
export function TriggerEditor({ editor }: TriggerEditorProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const stage = useStore(editor.state, savedStage);
  const draft = useStore(editor.state, ({ trigger }) => trigger);
  const describe = useTriggerSentence(editor);
  if (!draft) {
    return null;
  }
  const setDraft = (trigger: Trigger | null) =>
    editor.state.update({ trigger });
  const setTarget = (targetId: string) => setDraft({ ...draft, targetId });
  const save = () =>
    attempt(() => editor.apply(current => putTrigger(current, draft))) &&
    setDraft(null);
  const { sentence, isBroken } = describe(draft);
  const { target } = ACTION_TARGETS[draft.action];

  return (
    <FormPanel
      title={t('editor.trigger.title')}
      height={440}
      actions={
        <Button
          variant="primary"
          compact
          label={t('common.save')}
          onPress={save}
          style={styles.save}
        />
      }
      pinned={
        <Typography
          weight="medium"
          tone={isBroken ? 'wrong' : 'accent'}
          aria-live="polite"
          numberOfLines={3}
        >
          {sentence}
        </Typography>
      }
      onClose={() => setDraft(null)}
    >
      <ChoiceChips
        label={t('editor.trigger.event.label')}
        choices={eventsFor(draft.ownerType).map(value => ({
          value,
          label: t(`editor.trigger.event.${value}`),
        }))}
        value={draft.event}
        onChange={event => setDraft(withEvent(draft, event))}
      />
      {draft.event === 'timer' && (
        <FieldRow label={t('editor.trigger.seconds')}>
          <NumberBox
            label={t('editor.trigger.seconds')}
            value={draft.timerSec ?? 0}
            onChange={seconds =>
              setDraft({ ...draft, timerSec: boundTimer(seconds) })
            }
          />
        </FieldRow>
      )}
      <ChoiceChips
        label={t('editor.trigger.action.label')}
        choices={actionsFor(stage).map(value => ({
          value,
          label: t(`editor.trigger.action.${value}`),
        }))}
        value={draft.action}
        onChange={action => setDraft(withAction(stage, draft, action))}
      />
      {target === 'element' && (
        <ChoiceChips
          label={t('editor.trigger.targetElement')}
          choices={elementTargets(stage, draft.action).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={draft.targetId}
          onChange={setTarget}
        />
      )}
      {target === 'stage' && (
        <StageTargetChoice
          editor={editor}
          targetId={draft.targetId}
          onChange={setTarget}
        />
      )}
    </FormPanel>
  );
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: space.section },
});
