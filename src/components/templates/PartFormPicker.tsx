import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { createElement } from '../../course/create';
import {
  PART_COLORS,
  PART_FORMS,
  type PartForm,
} from '../../course/templates/partLooks';
import { elementNode } from '../../scene/elementNodes';
import { Touchable } from '../common/Touchable';
import { StageDrawing } from '../stage/StageDrawing';

interface PartFormPickerProps {
  label: string;
  value: PartForm;
  onChange(form: PartForm): void;
}

const PICTURES = Object.entries(PART_FORMS).map(([form, { pieces }]) => ({
  form: form as PartForm,
  nodes: pieces.map(piece =>
    elementNode(
      createElement({
        id: form,
        kind: 'shape',
        name: form,
        color: PART_COLORS.steel,
        ...piece,
      }),
    ),
  ),
}));

// What a part looks like, chosen from pictures.
export function PartFormPicker({
  label,
  value,
  onChange,
}: PartFormPickerProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <View role="radiogroup" aria-label={label} style={styles.forms}>
        {PICTURES.map(({ form, nodes }) => (
          <Touchable
            key={form}
            role="radio"
            aria-label={t(`templates.forms.${form}`)}
            aria-checked={form === value}
            onPress={() => onChange(form)}
            style={[styles.form, form === value && styles.chosen]}
          >
            <StageDrawing nodes={nodes} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  forms: { flexDirection: 'row', gap: space.hair },
  form: {
    width: 56,
    height: sizes.touch,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary },
});
