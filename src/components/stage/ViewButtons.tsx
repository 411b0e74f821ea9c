import Camera from 'lucide-react-native/icons/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space as spacing } from '../../config/theme';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';

interface ViewButtonsProps {
  space: StageSpace;
}

// Re-anchor, and the switch between the room and the 3D preview.
export function ViewButtons({
  space: { access, mode, anchor, setAnchor, setMode },
}: ViewButtonsProps) {
  const { t } = useTranslation();
  if (access !== 'granted') {
    return null;
  }
  return (
    <Pill style={styles.corner}>
      {anchor && (
        <IconButton
          bare
          icon={LocateFixed}
          label={t('stage.reanchor')}
          onPress={() => setAnchor(null)}
        />
      )}
      {mode === 'ar' ? (
        <IconButton
          bare
          icon={Rotate3d}
          label={t('stage.toPreview')}
          onPress={() => setMode('preview')}
        />
      ) : (
        <IconButton
          bare
          icon={Camera}
          label={t('stage.toAr')}
          onPress={() => setMode('ar')}
        />
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.tight, right: spacing.gutter },
});
