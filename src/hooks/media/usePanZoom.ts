import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import {
  AT_REST,
  fitPicture,
  moved,
  visiblePart,
  zoomed,
  type Fit,
} from '../../scene/framing';
import type { Size } from '../../scene/types';

const DOUBLE_TAP_ZOOM = 2.5;

/** Drags and zooms a picture within a frame, on the UI thread. */
export function usePanZoom(aspect: number, fit: Fit) {
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const layout = { frame, picture: fitPicture(frame, aspect, fit) };
  const framing = useSharedValue(AT_REST);
  useEffect(() => framing.set(AT_REST), [framing, frame.width, frame.height]);

  const gesture = useSimultaneousGestures(
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        framing.set(moved(layout, framing.get(), changeX, changeY));
      },
    }),
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet';
        framing.set(
          zoomed(layout, framing.get(), scaleChange, { x: focalX, y: focalY }),
        );
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: ({ x, y }) => {
        'worklet';
        const now = framing.get();
        framing.set(
          now.zoom > 1
            ? AT_REST
            : zoomed(layout, now, DOUBLE_TAP_ZOOM, { x, y }),
        );
      },
    }),
  );
  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = framing.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  return {
    gesture,
    pictureStyle: [layout.picture, placement],
    onLayout({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) {
      setFrame({ width, height });
    },
    zoomBy: (factor: number) =>
      framing.set(
        zoomed(layout, framing.get(), factor, {
          x: frame.width / 2,
          y: frame.height / 2,
        }),
      ),
    moveBy: (x: number, y: number) =>
      framing.set(moved(layout, framing.get(), x, y)),
    visiblePart: (pixels: Size) => visiblePart(layout, framing.get(), pixels),
  };
}

export type PanZoom = ReturnType<typeof usePanZoom>;
