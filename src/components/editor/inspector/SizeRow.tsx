import { StyleSheet, View } from 'react-native';
import { changeElements } from '../../../course/edits/elements';
import { RANGES } from '../../../course/limits';
import { useSelectedNumber } from '../../../hooks/editor/useSelectedNumber';
import { FieldRow } from '../fields/FieldRow';
import { NumberBox, type NumberBoxProps } from '../fields/NumberBox';
import { RatioSlider } from '../fields/RatioSlider';
import type { TabProps } from './TabProps';

interface SizeRowProps
  extends TabProps, Pick<NumberBoxProps, 'label' | 'mark' | 'decimals'> {
  field: 'scale' | 'fontSize';
}

// A size that can be slid by eye or typed exactly.
export function SizeRow({ editor, element, field, ...box }: SizeRowProps) {
  const number = useSelectedNumber(editor, field);
  return (
    <FieldRow label={box.label}>
      <View style={styles.slider}>
        <RatioSlider
          label={box.label}
          value={number.value}
          range={RANGES[field]}
          onSlide={value =>
            editor.state.update({
              draft: changeElements(editor.stage, {
                [element.id]: { [field]: value },
              }),
            })
          }
          onRelease={() => editor.commitDraft()}
        />
      </View>
      <NumberBox {...box} {...number} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 2, flexBasis: 6 },
});
