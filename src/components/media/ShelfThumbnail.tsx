import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, space, textColors } from '../../config/theme';
import type { ShelfItem } from '../../storage/media/shelf';
import { AppText } from '../common/AppText';
import { AssetPicture } from './AssetPicture';
import { KIND_ICONS } from './kindIcons';

interface ShelfThumbnailProps {
  item: ShelfItem;
  /** For a tile with no name beside it, where models would all look alike. */
  namesModel?: boolean;
}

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

function Face({
  item: { courseId, id, kind, status, fileName },
  namesModel,
}: ShelfThumbnailProps) {
  const KindIcon = KIND_ICONS[kind];
  if (status === 'processing') {
    return <ActivityIndicator color={textColors.accent} />;
  }
  if (status === 'failed') {
    return <CircleAlert color={textColors.wrong} />;
  }
  if (kind === 'model') {
    return (
      <>
        <KindIcon color={textColors.secondary} />
        {namesModel && (
          <AppText
            size="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {fileName.replace(/\.glb$/i, '')}
          </AppText>
        )}
      </>
    );
  }
  return (
    <>
      <AssetPicture
        courseId={courseId}
        assetId={id}
        size="thumbnail"
        style={StyleSheet.absoluteFill}
      />
      {kind !== 'image' && (
        <View style={styles.mark}>
          <KindIcon size={14} color={textColors.primary} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { ...TILE_FACE, overflow: 'hidden', backgroundColor: colors.surface },
  name: { maxWidth: '100%', paddingHorizontal: space.hair },
  mark: {
    position: 'absolute',
    left: space.hair,
    bottom: space.hair,
    padding: space.hair,
    borderRadius: radii.round,
    backgroundColor: colors.glassDense,
  },
});
