import { toDegrees } from '../../scene/space';
import type { ScreenPoint } from '../../scene/types';
import type { Grip, Squeeze, StageHandle } from './StageHandle';

/** Rays come late, so a drag asks for one at a time and skips to where the finger is by then. */
function beginDrag(handle: StageHandle, start: ScreenPoint): Grip<ScreenPoint> {
  const letGo = handle.preview.holdStill();
  let latest = start;
  let handled = start;
  let grip = handle
    .rayAt(start)
    .then(ray => (ray && handle.input?.grab?.(ray)) ?? null);
  return {
    move(point) {
      latest = point;
      grip = grip.then(async held => {
        if (point !== latest) {
          return held;
        }
        const ray = held && (await handle.rayAt(point));
        if (ray) {
          held.move(ray);
        } else if (!held) {
          handle.preview.turn(point.x - handled.x, point.y - handled.y);
        }
        handled = point;
        return held;
      });
    },
    release() {
      void grip.then(held => held?.release()).finally(letGo);
    },
  };
}

function beginZoom({ preview }: StageHandle): Grip<Squeeze> {
  let applied = 1;
  return {
    move({ scale }) {
      preview.zoom(scale / applied);
      applied = scale;
    },
    release() {},
  };
}

/** The callbacks for each of the stage's gesture recognisers. */
export function stageTouches(handle: StageHandle) {
  let touchedAt: ScreenPoint = { x: 0, y: 0 };
  let drag: Grip<ScreenPoint> | null = null;

  // A pinch and a twist are recognised apart, but are one movement of two fingers, and one edit.
  let squeeze: {
    grip: Grip<Squeeze>;
    movement: Squeeze;
    recognisers: number;
  } | null = null;
  const twoFingers = <Event>(read: (event: Event) => Partial<Squeeze>) => ({
    onActivate() {
      squeeze ??= {
        grip: handle.input?.squeeze?.() ?? beginZoom(handle),
        movement: { scale: 1, twist: 0 },
        recognisers: 0,
      };
      squeeze.recognisers++;
    },
    onUpdate(event: Event) {
      squeeze?.grip.move(Object.assign(squeeze.movement, read(event)));
    },
    onDeactivate() {
      if (squeeze && --squeeze.recognisers === 0) {
        squeeze.grip.release();
        squeeze = null;
      }
    },
  });

  return {
    tap: { onActivate: ({ x, y }: ScreenPoint) => handle.input?.tap({ x, y }) },
    longPress: {
      onActivate: ({ x, y }: ScreenPoint) =>
        (handle.input?.longPress ?? handle.input?.tap)?.({ x, y }),
    },
    pan: {
      onBegin({ x, y }: ScreenPoint) {
        touchedAt = { x, y };
      },
      onActivate() {
        drag = beginDrag(handle, touchedAt);
      },
      onUpdate: ({ x, y }: ScreenPoint) => drag?.move({ x, y }),
      onDeactivate: () => drag?.release(),
    },
    pinch: twoFingers(({ scale }: { scale: number }) => ({ scale })),
    rotation: twoFingers(({ rotation }: { rotation: number }) => ({
      twist: toDegrees(rotation),
    })),
  };
}
