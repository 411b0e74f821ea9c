import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { useStore } from '../../hooks/common/useStore';
import type { EditorSession } from '../../hooks/editor/EditorSession';
import type { useStageSwitching } from '../../hooks/editor/useStageSwitching';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { AddStageSheet } from '../templates/AddStageSheet';

interface StageStripProps {
  editor: EditorSession;
  switching: ReturnType<typeof useStageSwitching>;
}

// The lesson's stages in a row, to move between them without leaving or anchoring again.
export function StageStrip({ editor, switching }: StageStripProps) {
  const { t } = useTranslation();
  const openId = useStore(editor.state, ({ history }) => history.present.id);
  const scroller = useRef<ScrollView>(null);
  const [isAdding, setAdding] = useState(false);
  const { stages } = switching;
  const revealOpenStage = () =>
    scroller.current?.scrollTo({
      x: (stages.findIndex(({ id }) => id === openId) - 1) * sizes.touch,
      animated: false,
    });

  return (
    <View style={styles.strip}>
      <Pill style={styles.numbers}>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={revealOpenStage}
        >
          <View role="tablist" style={styles.row}>
            {stages.map(({ id }, index) => (
              <Touchable
                key={id}
                role="tab"
                aria-label={t('course.stage.numbered', { number: index + 1 })}
                aria-selected={id === openId}
                onPress={() => switching.open(id)}
                style={[styles.number, id === openId && styles.open]}
              >
                <Typography
                  weight="bold"
                  tone={id === openId ? 'onLight' : 'primary'}
                >
                  {index + 1}
                </Typography>
              </Touchable>
            ))}
          </View>
        </ScrollView>
        <IconButton
          bare
          icon={Plus}
          label={t('course.stage.add')}
          onPress={() => setAdding(switching.hasRoom())}
        />
      </Pill>
      <Button
        variant="glass"
        compact
        icon={CopyPlus}
        label={t('editor.followOn')}
        disabled={switching.isAdding}
        onPress={switching.followOn}
        style={styles.followOn}
      />
      {isAdding && (
        <AddStageSheet
          defaultTitle={switching.defaultTitle}
          isSaving={switching.isAdding}
          onCreate={stage => switching.addNext(stage, () => setAdding(false))}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.tight,
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.gutter,
    paddingBottom: space.tight,
    pointerEvents: 'box-none',
  },
  numbers: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  number: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  open: { backgroundColor: colors.accent },
  followOn: { maxWidth: 150, borderRadius: radii.card },
});
