import { useTranslation } from 'react-i18next';
import { useStore } from '../../../hooks/common/useStore';
import type { Workbench } from '../../../hooks/editor/useWorkbench';
import { Typography } from '../../common/Typography';
import { SwitchRow } from '../../common/SwitchRow';
import { FormPanel } from '../FormPanel';
import { SelectionActions } from './SelectionActions';

interface GroupInspectorProps {
  bench: Workbench;
}

// What can be done to several elements at once.
export function GroupInspector({ bench }: GroupInspectorProps) {
  const { t } = useTranslation();
  const { editor } = bench;
  const count = useStore(editor.state, ({ selectedIds }) => selectedIds.length);
  const areVisible = useStore(editor.state, () =>
    editor.selection.every(({ visible }) => visible),
  );
  const areLocked = useStore(editor.state, () =>
    editor.selection.every(({ locked }) => locked),
  );
  return (
    <FormPanel
      title={t('course.stage.elements', { count })}
      height={216}
      actions={<SelectionActions bench={bench} />}
      onClose={() => editor.select([])}
    >
      <Typography size="small" tone="secondary">
        {t('editor.groupHint')}
      </Typography>
      <SwitchRow
        label={t('editor.look.visible')}
        value={areVisible}
        onChange={visible => editor.changeSelection({ visible })}
      />
      <SwitchRow
        label={t('editor.place.lock')}
        value={areLocked}
        onChange={locked => editor.changeSelection({ locked })}
      />
    </FormPanel>
  );
}
