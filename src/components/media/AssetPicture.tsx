import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, textColors } from '../../config/theme';
import { createElement } from '../../course/create';
import { useAssetMedia } from '../../hooks/media/useStageMedia';
import { elementNode, mediaKey } from '../../scene/elementNodes';
import type { ElementMedia } from '../../scene/types';
import type { PictureSize } from '../../storage/media/previews';
import { StageDrawing } from '../stage/StageDrawing';

interface AssetPictureProps {
  courseId: string;
  assetId: string;
  size?: PictureSize;
  /** Stands in for media that is missing. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

// A photo, a video's first frame, a PDF's first page or a model's outline, filling its box.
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
      {media?.type === 'model' && <ModelPicture media={media} />}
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

function ModelPicture({ media }: { media: ElementMedia }) {
  const nodes = useMemo(() => {
    const element = createElement({ kind: 'model', name: '', rotY: -25 });
    return [
      elementNode(element, {
        media: { [mediaKey(element)]: media },
        missingLabel: '',
      }),
    ];
  }, [media]);
  return <StageDrawing nodes={nodes} />;
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
});
