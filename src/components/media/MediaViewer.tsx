import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '../../config/theme';
import type { StageElement } from '../../course/types';
import { useDevice } from '../../hooks/common/useDevice';
import { useEntrance } from '../../hooks/common/useEntrance';
import { useOverlayLayer } from '../../hooks/common/useOverlays';
import { useMediaFile } from '../../hooks/media/useMediaFiles';
import { usePageCount } from '../../hooks/media/usePageCount';
import { usePanZoom } from '../../hooks/media/usePanZoom';
import { useAssetMedia } from '../../hooks/media/useStageMedia';
import { mediaPath } from '../../storage/media/mediaFiles';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { StateMessage } from '../common/StateMessage';
import { FramedPicture, ZoomButtons } from './FramedPicture';
import { PdfPages } from './PdfPages';

interface MediaViewerProps {
  courseId: string;
  element: Pick<StageElement, 'name' | 'kind' | 'assetId' | 'docPage'>;
  onClose(): void;
}

interface PhotoProps {
  uri: string;
  aspect: number;
  label: string;
}

// An element's photo, video or PDF over the whole screen. As an overlay, it leaves the anchor alone.
export function MediaViewer(props: MediaViewerProps) {
  useOverlayLayer(props.onClose, <ViewerFrame {...props} />);
  return null;
}

function ViewerFrame({ onClose, ...shown }: MediaViewerProps) {
  const { t } = useTranslation();
  const title = shown.element.name || t('media.viewer.untitled');
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.viewer, useEntrance()]}
    >
      <SafeAreaView style={styles.fill}>
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Heading size="large" numberOfLines={2} style={styles.fill}>
            {title}
          </Heading>
        </View>
        <View style={styles.content}>
          <Content {...shown} />
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}

function Content({
  courseId,
  element: { kind, assetId, docPage },
}: Omit<MediaViewerProps, 'onClose'>) {
  const { t } = useTranslation();
  const { files, VideoView } = useDevice();
  const file = useMediaFile(courseId, assetId);
  // A video or a PDF needs its preview only as proof that the file is sound.
  const media = useAssetMedia(
    courseId,
    assetId,
    kind === 'image' ? 'screen' : 'thumbnail',
  );
  const pageCount = usePageCount(courseId, assetId);
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed || media?.type === 'missing' || media?.type === 'model') {
    return (
      <StateMessage
        icon={ImageOff}
        tone="wrong"
        title={t('stage.missingMedia')}
        message={t('media.viewer.missingHint')}
      />
    );
  }
  if (file && media) {
    const source = {
      path: mediaPath(files, file),
      onError: () => setFailed(true),
    };
    if (file.kind === 'image') {
      return (
        <Photo
          uri={media.uri}
          aspect={media.aspect}
          label={t('media.kind.image')}
        />
      );
    }
    if (file.kind === 'video') {
      return <VideoView {...source} style={styles.fill} />;
    }
    if (pageCount) {
      return (
        <PdfPages {...source} firstPage={docPage ?? 1} pageCount={pageCount} />
      );
    }
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
    />
  );
}

function Photo({ aspect, ...picture }: PhotoProps) {
  const panZoom = usePanZoom(aspect, 'contain');
  return (
    <>
      <FramedPicture {...picture} panZoom={panZoom} style={styles.fill} />
      <ZoomButtons panZoom={panZoom} style={styles.zoom} />
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.sheet },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
  },
  content: { flex: 1, justifyContent: 'center' },
  zoom: { alignSelf: 'center', margin: space.gap },
});
