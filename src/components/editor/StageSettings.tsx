import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { cleanTitle } from '../../course/text';
import type { Stage } from '../../course/types';
import { useStore } from '../../hooks/common/useStore';
import {
  savedStage,
  type EditorSession,
} from '../../hooks/editor/EditorSession';
import { useSnapping } from '../../hooks/editor/useWorkbench';
import { Field } from '../common/Field';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { LiveTextField } from './fields/LiveTextField';
import { FormPanel } from './FormPanel';
import { TriggerList } from './triggers/TriggerList';

interface StageSettingsProps {
  editor: EditorSession;
  hasMarks: boolean;
  onEditMarks(): void;
}

export function StageSettings({
  editor,
  hasMarks,
  onEditMarks,
}: StageSettingsProps) {
  const { t } = useTranslation();
  const stage = useStore(editor.state, savedStage);
  const [isSnapping = true, setSnapping] = useSnapping();
  const change = (changes: Partial<Stage>, mergeKey?: unknown) =>
    editor.apply(current => ({ ...current, ...changes }), mergeKey);
  const bind = (field: 'title' | 'instruction') => ({
    limitedAs: field,
    value: stage[field],
    onChange: (value: string, mergeKey: unknown) =>
      change({ [field]: value }, mergeKey),
  });

  return (
    <FormPanel
      title={t('editor.stage.title')}
      height={440}
      onClose={() => editor.select([])}
    >
      <LiveTextField
        {...bind('title')}
        label={t('common.title')}
        read={cleanTitle}
        selectTextOnFocus
        returnKeyType="done"
      />
      <LiveTextField
        {...bind('instruction')}
        label={t('editor.stage.instruction')}
        placeholder={t('editor.stage.instructionHint')}
        multiline
      />
      <SwitchRow
        label={t('editor.stage.triggerOnly')}
        hint={t('editor.stage.triggerOnlyHint')}
        value={stage.advanceMode === 'triggerOnly'}
        onChange={isOn =>
          change({ advanceMode: isOn ? 'triggerOnly' : 'buttons' })
        }
      />
      <Field label={t('editor.tab.triggers')}>
        <TriggerList editor={editor} ownerType="stage" ownerId={stage.id} />
      </Field>
      <SwitchRow
        label={t('editor.stage.snapping')}
        hint={t('editor.stage.snappingHint')}
        value={isSnapping}
        onChange={setSnapping}
      />
      <ListRow
        icon={Crosshair}
        title={t('editor.marks.title')}
        subtitle={t(hasMarks ? 'editor.marks.set' : 'editor.marks.unset')}
        onPress={onEditMarks}
      />
    </FormPanel>
  );
}
