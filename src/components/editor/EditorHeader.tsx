import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../config/theme';
import { useStore } from '../../hooks/common/useStore';
import { canUndo } from '../../hooks/editor/EditorSession';
import type { Workbench } from '../../hooks/editor/useWorkbench';
import { Typography } from '../common/Typography';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { ElementListSheet } from './ElementListSheet';

interface EditorHeaderProps {
  bench: Workbench;
  /** False until the stage has been placed. */
  isEnabled: boolean;
  onPlay(): void;
}

export function EditorHeader({
  bench: { editor },
  isEnabled,
  onPlay,
}: EditorHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useStore(editor.state, ({ history }) => history.present.title);
  const mayUndo = useStore(editor.state, canUndo);
  const mayRedo = useStore(
    editor.state,
    ({ history }) => history.future.length > 0,
  );
  const [showsList, setShowsList] = useState(false);
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Touchable
        aria-label={t('editor.stage.open', { title })}
        disabled={!isEnabled}
        onPress={() => editor.showStageSettings()}
        style={styles.shrinking}
      >
        <Pill style={styles.title}>
          <Typography
            size="small"
            weight="medium"
            numberOfLines={2}
            style={styles.shrinking}
          >
            {title}
          </Typography>
          <ChevronDown size={16} color={colors.white} style={styles.chevron} />
        </Pill>
      </Touchable>
      <Pill style={styles.actions}>
        <IconButton
          bare
          icon={Undo2}
          label={t('editor.undo')}
          disabled={!mayUndo}
          onPress={() => editor.undo()}
        />
        <IconButton
          bare
          icon={Redo2}
          label={t('editor.redo')}
          disabled={!mayRedo}
          onPress={() => editor.redo()}
        />
        <IconButton
          bare
          icon={Layers}
          label={t('editor.list.title')}
          disabled={!isEnabled}
          onPress={() => setShowsList(true)}
        />
        <IconButton
          bare
          icon={Play}
          label={t('editor.play')}
          disabled={!isEnabled}
          onPress={onPlay}
        />
      </Pill>
      {showsList && (
        <ElementListSheet editor={editor} onClose={() => setShowsList(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  title: { gap: 2, paddingLeft: space.gap, paddingRight: space.tight },
  chevron: { flexShrink: 0 },
  actions: { marginLeft: 'auto' },
});
