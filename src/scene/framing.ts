import { clamp } from '../course/limits';
import type { ScreenPoint, Size } from './types';

/** How a flat picture lies behind a frame: its zoom, and its centre's offset from the frame's. */
interface Framing extends ScreenPoint {
  zoom: number;
}

interface Layout {
  frame: Size;
  /** At zoom 1. */
  picture: Size;
}

export type Fit = 'cover' | 'contain';

export const AT_REST: Framing = { x: 0, y: 0, zoom: 1 };

const MAX_ZOOM = 6;

export function fitPicture(frame: Size, aspect: number, fit: Fit): Size {
  const width = (fit === 'cover' ? Math.max : Math.min)(
    frame.width,
    frame.height * aspect,
  );
  return { width, height: width / aspect };
}

/** A picture moves only as far as it overhangs the frame. */
export function moved(
  { frame, picture }: Layout,
  { x, y, zoom }: Framing,
  byX: number,
  byY: number,
): Framing {
  'worklet';
  const limited = (offset: number, side: keyof Size) => {
    const overhang = Math.max(0, picture[side] * zoom - frame[side]) / 2;
    return Math.min(overhang, Math.max(-overhang, offset));
  };
  return { x: limited(x + byX, 'width'), y: limited(y + byY, 'height'), zoom };
}

/** What lies under `focus`, a point of the frame, stays there. */
export function zoomed(
  layout: Layout,
  { x, y, zoom }: Framing,
  factor: number,
  focus: ScreenPoint,
): Framing {
  'worklet';
  const next = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
  const growth = next / zoom - 1;
  return moved(
    layout,
    { x, y, zoom: next },
    (x + layout.frame.width / 2 - focus.x) * growth,
    (y + layout.frame.height / 2 - focus.y) * growth,
  );
}

/** What the frame shows of a picture that covers it, in whole pixels. */
export function visiblePart(
  { frame, picture }: Layout,
  { x, y, zoom }: Framing,
  pixels: Size,
): ScreenPoint & Size {
  const perPoint = pixels.width / (picture.width * zoom);
  const cut = (offset: number, side: keyof Size) => {
    const length = Math.min(
      pixels[side],
      Math.max(1, Math.round(frame[side] * perPoint)),
    );
    const slack = pixels[side] - length;
    return {
      length,
      start: clamp(Math.round(slack / 2 - offset * perPoint), {
        min: 0,
        max: slack,
      }),
    };
  };
  const across = cut(x, 'width');
  const down = cut(y, 'height');
  return {
    x: across.start,
    y: down.start,
    width: across.length,
    height: down.length,
  };
}
