import Box from 'lucide-react-native/icons/box';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Image from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { createElement } from '../../course/create';
import { requireWithinLimit } from '../../course/limits';
import type { Asset, StageElement } from '../../course/types';
import { useAttempt } from '../../hooks/common/useErrors';
import { useClipboard } from '../../hooks/editor/useClipboard';
import { useInsert } from '../../hooks/editor/useInsert';
import type { Workbench } from '../../hooks/editor/useWorkbench';
import { Button } from '../common/Button';
import { Shelf } from '../media/Shelf';
import { ShelfPicker } from '../media/ShelfPicker';
import { AddShapeSheet } from './AddShapeSheet';
import { Panel } from './Panel';

interface ToolbarProps {
  bench: Workbench;
}

// The ways to add something, over the course's shelf.
export function Toolbar({ bench }: ToolbarProps) {
  const { t } = useTranslation();
  const { editor } = bench;
  const attempt = useAttempt();
  const { addNew } = useInsert(bench);
  const { paste } = useClipboard(bench);
  const [sheet, setSheet] = useState<'shape' | 'media' | null>(null);

  const close = () => setSheet(null);
  const open = (name: typeof sheet) => () =>
    attempt(() =>
      requireWithinLimit('elements', editor.stage.elements.length + 1),
    ) && setSheet(name);
  const add = (elements: StageElement[]) => {
    close();
    void addNew(elements);
  };
  const addText = () =>
    add([
      createElement({
        kind: 'text',
        name: t('editor.kind.text'),
        text: t('editor.newText'),
      }),
    ]);
  const addMedia = ({
    id,
    kind,
    fileName,
  }: Pick<Asset, 'id' | 'kind' | 'fileName'>) =>
    add([
      createElement({
        kind,
        assetId: id,
        name: fileName.replace(/(.)\.\w+$/, '$1'),
      }),
    ]);

  return (
    <Panel>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.buttons}>
          <Button
            compact
            icon={Type}
            label={t('editor.addText')}
            onPress={addText}
            style={styles.button}
          />
          <Button
            compact
            icon={Box}
            label={t('editor.addShape')}
            onPress={open('shape')}
            style={styles.button}
          />
          <Button
            compact
            icon={Image}
            label={t('editor.addMedia')}
            onPress={open('media')}
            style={styles.button}
          />
          {paste && (
            <Button
              compact
              icon={ClipboardPaste}
              label={t('editor.paste')}
              onPress={paste}
              style={styles.button}
            />
          )}
        </View>
        <Shelf courseId={editor.courseId} onPlace={addMedia} />
      </ScrollView>
      {sheet === 'shape' && (
        <AddShapeSheet stage={editor.stage} onPick={add} onClose={close} />
      )}
      {sheet === 'media' && (
        <ShelfPicker
          courseId={editor.courseId}
          onPick={addMedia}
          onClose={close}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.gap,
    padding: space.gutter,
    paddingBottom: space.gap,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: 6 },
});
