import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  countTriggersAimedAt,
  deleteElements,
} from '../../../course/edits/elements';
import { useToast } from '../../../hooks/common/useToast';
import { useClipboard } from '../../../hooks/editor/useClipboard';
import type { Workbench } from '../../../hooks/editor/useWorkbench';
import { IconButton } from '../../common/IconButton';

interface SelectionActionsProps {
  bench: Workbench;
}

export function SelectionActions({ bench }: SelectionActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { copy, duplicate } = useClipboard(bench);

  function remove() {
    const { editor } = bench;
    const { selectedIds } = editor.state.get();
    const count = countTriggersAimedAt(editor.stage, selectedIds);
    editor.apply(stage => deleteElements(stage, selectedIds));
    if (count > 0) {
      toast(t('editor.triggersRemoved', { count }));
    }
  }

  return (
    <>
      <IconButton
        bare
        icon={ClipboardCopy}
        label={t('editor.copy')}
        onPress={copy}
      />
      <IconButton
        bare
        icon={Copy}
        label={t('common.duplicate')}
        onPress={duplicate}
      />
      <IconButton
        bare
        icon={Trash}
        tone="wrong"
        label={t('common.delete')}
        onPress={remove}
      />
    </>
  );
}
