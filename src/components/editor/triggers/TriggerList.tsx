import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { deleteTrigger, draftTrigger } from '../../../course/edits/triggers';
import type { Trigger } from '../../../course/types';
import { useAttempt } from '../../../hooks/common/useErrors';
import { useStore } from '../../../hooks/common/useStore';
import {
  savedStage,
  type EditorSession,
} from '../../../hooks/editor/EditorSession';
import { useTriggerSentence } from '../../../hooks/editor/useTriggerSentence';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';

interface TriggerListProps extends Pick<Trigger, 'ownerType' | 'ownerId'> {
  editor: EditorSession;
}

// An element's or a stage's triggers, as sentences, in the order in which they run.
export function TriggerList({ editor, ownerType, ownerId }: TriggerListProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { triggers } = useStore(editor.state, savedStage);
  const describe = useTriggerSentence(editor);

  const startNew = () =>
    editor.state.update({
      trigger: draftTrigger(editor.stage, { ownerType, ownerId }),
    });

  return (
    <>
      {triggers
        .filter(trigger => trigger.ownerId === ownerId)
        .map(trigger => {
          const { sentence, isBroken } = describe(trigger);
          return (
            <ListRow
              key={trigger.id}
              icon={Zap}
              title={sentence}
              {...(isBroken && {
                icon: TriangleAlert,
                tone: 'wrong',
                subtitle: t('editor.trigger.broken'),
              })}
              onPress={() => editor.state.update({ trigger })}
              trailing={
                <IconButton
                  bare
                  icon={Trash}
                  label={t('editor.trigger.delete', { sentence })}
                  onPress={() =>
                    editor.apply(stage => deleteTrigger(stage, trigger.id))
                  }
                />
              }
            />
          );
        })}
      <Button
        compact
        icon={Plus}
        label={t('editor.trigger.add')}
        onPress={() => attempt(startNew)}
      />
    </>
  );
}
