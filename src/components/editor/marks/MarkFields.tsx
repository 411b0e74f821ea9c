import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, textColors } from '../../../config/theme';
import type { AlignmentMark } from '../../../course/types';
import { Touchable } from '../../common/Touchable';
import { AssetPicture } from '../../media/AssetPicture';
import { ShelfPicker } from '../../media/ShelfPicker';
import { LiveTextField } from '../fields/LiveTextField';

interface MarkFieldsProps {
  courseId: string;
  number: number;
  mark: AlignmentMark;
  onChange(mark: AlignmentMark): void;
}

// The photo and the hint by which a learner finds one mark.
export function MarkFields({
  courseId,
  number,
  mark,
  onChange,
}: MarkFieldsProps) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const setPhoto = ({ id }: { id: string }) => {
    onChange({ ...mark, photoAssetId: id });
    setPicking(false);
  };
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('editor.marks.photo', { number })}
        onPress={() => setPicking(true)}
        style={styles.photo}
      >
        {mark.photoAssetId ? (
          <AssetPicture
            courseId={courseId}
            assetId={mark.photoAssetId}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ImagePlus color={textColors.secondary} />
        )}
      </Touchable>
      <View style={styles.hint}>
        <LiveTextField
          label={t('editor.marks.hint', { number })}
          placeholder={t('editor.marks.hintExample')}
          limitedAs="hint"
          value={mark.hint}
          onChange={hint => onChange({ ...mark, hint })}
          returnKeyType="done"
        />
      </View>
      {isPicking && (
        <ShelfPicker
          courseId={courseId}
          kinds={['image']}
          onPick={setPhoto}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  photo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  hint: { flex: 1 },
});
