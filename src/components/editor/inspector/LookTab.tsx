import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { readName } from '../../../course/edits/typedValues';
import { SwitchRow } from '../../common/SwitchRow';
import { ColorCodeField, ColorSwatches } from '../fields/ColorField';
import { LiveTextField } from '../fields/LiveTextField';
import { PageRow } from './PageRow';
import { SizeRow } from './SizeRow';
import type { TabProps } from './TabProps';

export function LookTab({ editor, element }: TabProps) {
  const { t } = useTranslation();
  const hasColor = element.assetId === null;
  const bind = (field: 'name' | 'text' | 'color') => ({
    value: element[field] ?? '',
    onChange: (value: string, mergeKey: unknown) =>
      editor.changeSelection({ [field]: value }, mergeKey),
  });
  return (
    <>
      {element.kind === 'text' && (
        <>
          <LiveTextField
            {...bind('text')}
            label={t('editor.kind.text')}
            limitedAs="text"
            multiline
            selectTextOnFocus={element.text === t('editor.newText')}
            style={styles.text}
          />
          <SizeRow
            editor={editor}
            element={element}
            field="fontSize"
            label={t('editor.look.fontSize')}
          />
        </>
      )}
      {element.kind === 'document' && (
        <PageRow editor={editor} element={element} />
      )}
      {hasColor && <ColorSwatches {...bind('color')} />}
      <View style={styles.pair}>
        <View style={styles.wide}>
          <LiveTextField
            {...bind('name')}
            label={t('editor.look.name')}
            limitedAs="name"
            read={readName}
            selectTextOnFocus
            returnKeyType="done"
          />
        </View>
        {hasColor && (
          <View style={styles.narrow}>
            <ColorCodeField {...bind('color')} />
          </View>
        )}
      </View>
      <SwitchRow
        label={t('editor.look.visible')}
        hint={t('editor.look.visibleHint')}
        value={element.visible}
        onChange={visible => editor.changeSelection({ visible })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 64 },
  pair: { flexDirection: 'row', gap: space.tight },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
