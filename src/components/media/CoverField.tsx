import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet } from 'react-native';
import { colors, radii, sizes, space, textColors } from '../../config/theme';
import type { CoverDraft, InfoWithCover } from '../../storage/media/cover';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Field } from '../common/Field';
import { Touchable } from '../common/Touchable';
import { COVER_ASPECT } from '../course/CourseCover';
import { AssetPicture } from './AssetPicture';
import { CoverPicker } from './CoverPicker';

interface CoverFieldProps {
  /** Absent for a course that has not been saved yet. */
  courseId?: string;
  control: Control<InfoWithCover>;
}

// The cover in the course's form. Like the other fields, it changes nothing until Save.
export function CoverField({ courseId, control }: CoverFieldProps) {
  const { t } = useTranslation();
  const { field: saved } = useController({ control, name: 'coverAssetId' });
  const { field: draft } = useController({ control, name: 'newCover' });
  const [isPicking, setPicking] = useState(false);

  function pick() {
    Keyboard.dismiss();
    setPicking(true);
  }

  function replaceWith(cover: CoverDraft | null) {
    saved.onChange(null);
    draft.onChange(cover);
    setPicking(false);
  }

  const picture = draft.value ? (
    <Image source={{ uri: draft.value.uri }} style={styles.picture} />
  ) : (
    courseId &&
    saved.value && (
      <AssetPicture
        courseId={courseId}
        assetId={saved.value}
        style={styles.picture}
      />
    )
  );
  return (
    <Field
      label={t('media.cover.label')}
      hint={picture ? undefined : t('media.cover.hint')}
    >
      {picture ? (
        <>
          {picture}
          <ButtonRow>
            <Button
              compact
              icon={ImagePlus}
              label={t('media.cover.change')}
              onPress={pick}
            />
            <Button
              compact
              icon={Trash}
              label={t('media.cover.remove')}
              onPress={() => replaceWith(null)}
            />
          </ButtonRow>
        </>
      ) : (
        <Touchable onPress={pick} style={[styles.picture, styles.empty]}>
          <ImagePlus size={28} color={textColors.secondary} />
          <Typography weight="bold">{t('media.cover.choose')}</Typography>
        </Touchable>
      )}
      {isPicking && (
        <CoverPicker onChosen={replaceWith} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: COVER_ASPECT,
    borderRadius: radii.button,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
