import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { PanZoom } from '../../hooks/media/usePanZoom';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';

interface ZoomButtonsProps {
  panZoom: PanZoom;
  style?: StyleProp<ViewStyle>;
}

interface FramedPictureProps extends ZoomButtonsProps {
  uri: string;
  label: string;
}

const ZOOM_STEP = 1.5;

// A picture that fingers drag and pinch behind a frame.
export function FramedPicture({
  uri,
  label,
  panZoom,
  style,
}: FramedPictureProps) {
  return (
    <GestureDetector gesture={panZoom.gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={panZoom.onLayout}
        style={[styles.frame, style]}
      >
        <Animated.View style={panZoom.pictureStyle}>
          {/* Android would otherwise decode no more pixels than it shows before any zoom. */}
          <Image
            source={{ uri }}
            resizeMethod="none"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

// For a hand in a glove, or with a tool in it.
export function ZoomButtons({ panZoom: { zoomBy }, style }: ZoomButtonsProps) {
  const { t } = useTranslation();
  return (
    <Pill style={style}>
      <IconButton
        bare
        icon={ZoomOut}
        label={t('media.viewer.zoomOut')}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        bare
        icon={ZoomIn}
        label={t('media.viewer.zoomIn')}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </Pill>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
