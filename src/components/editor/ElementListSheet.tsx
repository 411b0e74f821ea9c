import Shapes from 'lucide-react-native/icons/shapes';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, textColors } from '../../config/theme';
import type { StageElement } from '../../course/types';
import { useStore } from '../../hooks/common/useStore';
import {
  savedStage,
  type EditorSession,
} from '../../hooks/editor/EditorSession';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { StateMessage } from '../common/StateMessage';
import { Touchable } from '../common/Touchable';

interface ElementListSheetProps {
  editor: EditorSession;
  onClose(): void;
}

// Reaches what a finger cannot: elements that are enclosed, locked or out of view, and several at once.
export function ElementListSheet({ editor, onClose }: ElementListSheetProps) {
  const { t } = useTranslation();
  const { elements } = useStore(editor.state, savedStage);
  const selectedIds = useStore(editor.state, state => state.selectedIds);
  const choose = (chosen: StageElement[]) => {
    editor.select(chosen.map(({ id }) => id));
    onClose();
  };
  const describe = ({ kind, shape, visible, locked }: StageElement) =>
    [
      shape ? t(`editor.shape.${shape}`) : t(`editor.kind.${kind}`),
      !visible && t('editor.list.hidden'),
      locked && t('editor.list.locked'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet
      title={t('editor.list.title')}
      onClose={onClose}
      footer={
        elements.length > 1 && (
          <ButtonRow>
            <Button
              label={t('editor.list.selectAll')}
              onPress={() => choose(elements)}
            />
            <Button
              variant="primary"
              label={t('common.done')}
              onPress={onClose}
            />
          </ButtonRow>
        )
      }
    >
      {elements.length === 0 && (
        <StateMessage
          icon={Shapes}
          title={t('editor.list.empty')}
          message={t('editor.list.emptyHint')}
        />
      )}
      <View style={styles.rows}>
        {elements.map(element => (
          <ListRow
            key={element.id}
            leading={
              <View
                style={[styles.swatch, { backgroundColor: element.color }]}
              />
            }
            title={element.name}
            subtitle={describe(element)}
            onPress={() => choose([element])}
            trailing={
              <Touchable
                role="checkbox"
                aria-label={element.name}
                aria-checked={selectedIds.includes(element.id)}
                onPress={() => editor.toggle(element.id)}
                style={styles.check}
              >
                {selectedIds.includes(element.id) ? (
                  <SquareCheck color={colors.accent} />
                ) : (
                  <Square color={textColors.faint} />
                )}
              </Touchable>
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.tight },
  swatch: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  check: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
