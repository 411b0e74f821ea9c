import { useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { StageHandle } from './StageHandle';

type Area = 'screen' | 'above' | 'free';

/** Gives layout handlers which tell the preview what part of the screen the controls leave free. */
export function useViewport({
  preview,
}: StageHandle): (area: Area) => (event: LayoutChangeEvent) => void {
  const areas = useRef<Partial<Record<Area, LayoutRectangle>>>({});
  return area =>
    ({ nativeEvent }) => {
      areas.current[area] = nativeEvent.layout;
      const { screen, above, free } = areas.current;
      if (screen?.width && above && free) {
        const { width, height } = screen;
        preview.setViewport({
          width,
          height,
          top: above.height,
          right: width - free.width,
          bottom: height - above.height - free.height,
        });
      }
    };
}
