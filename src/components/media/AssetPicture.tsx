import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, textColors } from '../../config/theme';
import { useAssetMedia } from '../../hooks/media/useStageMedia';
import type { PictureSize } from '../../storage/media/previews';
import { KIND_ICONS } from './kindIcons';

interface AssetPictureProps {
  courseId: string;
  assetId: string;
  size?: PictureSize;
  /** Stands in for media that is missing. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

// A photo, a video's first frame or a PDF's first page, cropped to fill its box.
export function AssetPicture({
  courseId,
  assetId,
  size = 'stage',
  fallback = <ImageOff color={textColors.faint} />,
  style,
}: AssetPictureProps) {
  const media = useAssetMedia(courseId, assetId, size);
  return (
    <View aria-hidden style={[styles.box, style]}>
      {media?.type === 'missing' && fallback}
      {media?.type === 'model' && (
        <KIND_ICONS.model color={textColors.secondary} />
      )}
      {(media?.type === 'picture' || media?.type === 'video') && (
        <Image
          source={{ uri: media.type === 'video' ? media.posterUri : media.uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
});
