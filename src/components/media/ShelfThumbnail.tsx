import Box from 'lucide-react-native/icons/box';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, space, textColors } from '../../config/theme';
import type { ShelfItem } from '../../storage/media/shelf';
import { AssetPicture } from './AssetPicture';

interface ShelfThumbnailProps {
  item: ShelfItem;
}

const KIND_ICONS = {
  image: null,
  video: Video,
  document: FileText,
  model: Box,
};

export const TILE_FACE = {
  width: 76,
  height: 60,
  borderRadius: radii.field,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

// An item's picture with a mark for its kind, or else the state that it is in.
export function ShelfThumbnail(props: ShelfThumbnailProps) {
  return (
    <View aria-hidden style={styles.face}>
      <Face {...props} />
    </View>
  );
}

function Face({ item: { courseId, id, kind, status } }: ShelfThumbnailProps) {
  const KindIcon = KIND_ICONS[kind];
  if (status === 'processing') {
    return <ActivityIndicator color={textColors.accent} />;
  }
  if (status === 'failed') {
    return <CircleAlert color={textColors.wrong} />;
  }
  return (
    <>
      <AssetPicture
        courseId={courseId}
        assetId={id}
        size="thumbnail"
        style={StyleSheet.absoluteFill}
      />
      {KindIcon && (
        <View style={styles.mark}>
          <KindIcon size={14} color={textColors.primary} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { ...TILE_FACE, overflow: 'hidden', backgroundColor: colors.surface },
  mark: {
    position: 'absolute',
    left: space.hair,
    bottom: space.hair,
    padding: space.hair,
    borderRadius: radii.round,
    backgroundColor: colors.glassDense,
  },
});
