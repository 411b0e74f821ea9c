import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../config/theme';
import { createElement } from '../../course/create';
import { Touchable } from '../common/Touchable';
import { AssetPicture } from '../media/AssetPicture';
import { MediaViewer } from '../media/MediaViewer';

interface MarkPhotoProps {
  courseId: string;
  assetId: string;
}

// A mark's reference photo, which opens full screen for a closer look.
export function MarkPhoto({ courseId, assetId }: MarkPhotoProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = t('stage.marks.photo');
  return (
    <>
      <Touchable aria-label={name} onPress={() => setOpen(true)}>
        <AssetPicture
          courseId={courseId}
          assetId={assetId}
          style={styles.photo}
        />
      </Touchable>
      {isOpen && (
        <MediaViewer
          courseId={courseId}
          element={createElement({ id: assetId, kind: 'image', name, assetId })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 104, height: 104, borderRadius: radii.field },
});
