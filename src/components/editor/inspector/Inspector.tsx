import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../../config/theme';
import { useStore } from '../../../hooks/common/useStore';
import {
  INSPECTOR_TABS,
  savedStage,
} from '../../../hooks/editor/EditorSession';
import type { Workbench } from '../../../hooks/editor/useWorkbench';
import { Typography } from '../../common/Typography';
import { Touchable } from '../../common/Touchable';
import { FormPanel } from '../FormPanel';
import { AnimationTab } from './AnimationTab';
import { LookTab } from './LookTab';
import { PlaceTab } from './PlaceTab';
import { SelectionActions } from './SelectionActions';
import { TriggersTab } from './TriggersTab';

interface InspectorProps {
  bench: Workbench;
}

const TABS = {
  place: PlaceTab,
  look: LookTab,
  animation: AnimationTab,
  triggers: TriggersTab,
};

// Everything about the one selected element.
export function Inspector({ bench }: InspectorProps) {
  const { t } = useTranslation();
  const { editor } = bench;
  const element = useStore(editor.state, () => editor.selection[0]);
  const openTab = useStore(editor.state, ({ tab }) => tab);
  const triggerCount = useStore(
    editor.state,
    state =>
      savedStage(state).triggers.filter(
        ({ ownerId }) => ownerId === element?.id,
      ).length,
  );
  if (!element) {
    return null;
  }
  const Tab = TABS[openTab];
  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {INSPECTOR_TABS.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === openTab}
          onPress={() => editor.state.update({ tab })}
          style={[styles.tab, tab === openTab && styles.open]}
        >
          <Typography
            size="small"
            weight="medium"
            tone={tab === openTab ? 'primary' : 'secondary'}
            centered
          >
            {t(`editor.tab.${tab}`)}
            {tab === 'triggers' && triggerCount > 0 && ` ${triggerCount}`}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
  return (
    <FormPanel
      title={element.name}
      height={336}
      actions={<SelectionActions bench={bench} />}
      pinned={tabs}
      scrollKey={openTab}
      onClose={() => editor.select([])}
    >
      <Tab key={element.id} editor={editor} element={element} />
    </FormPanel>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radii.button,
  },
  open: { backgroundColor: colors.primary },
});
