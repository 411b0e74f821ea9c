import { progressOf, type Timing } from '../../scene/animations';
import {
  DEFAULT_ORBIT,
  frameContent,
  isFramed,
  mixFramings,
  previewRoot,
  turnOrbit,
  zoomOrbit,
  type Framing,
  type Viewport,
} from '../../scene/orbit';
import type { Solid } from '../../scene/space';
import { createStore } from '../../scene/store';
import type { Transform } from '../../scene/types';

const REFRAMING: Timing = { ms: 350, easing: 'easeInOut' };

/** Points the 3D preview at the content, and lets the user orbit and zoom. It never makes React render. */
export class PreviewRig {
  readonly placement = createStore<{ root: Transform | null }>({ root: null });
  viewport: Viewport | null = null;
  framing: Framing | null = null;
  private orbit = DEFAULT_ORBIT;
  private content: readonly Solid[] = [];
  private hold: { owesReframing: boolean } | null = null;
  private animation = 0;

  constructor(private readonly isMotionReduced: boolean) {}

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.reframe();
  }

  /** Fits the content into the view. */
  frame(content: readonly Solid[]): void {
    this.content = content;
    this.orbit = { ...this.orbit, zoom: DEFAULT_ORBIT.zoom };
    this.reframe();
  }

  /** Leaves the view alone, unless the content has outgrown a frame that the user has not zoomed. */
  follow(content: readonly Solid[]): void {
    const { root } = this.placement.get();
    this.content = content;
    if (
      root &&
      this.viewport &&
      this.orbit.zoom === DEFAULT_ORBIT.zoom &&
      !isFramed(content, root, this.viewport)
    ) {
      this.reframe();
    }
  }

  turn(byX: number, byY: number): void {
    this.orbit = turnOrbit(this.orbit, byX, byY);
    this.show(this.framing);
  }

  zoom(factor: number): void {
    this.orbit = zoomOrbit(this.orbit, factor);
    this.show(this.framing);
  }

  /** Keeps the view still under a dragging finger, until the returned function is called. */
  holdStill(): () => void {
    const hold = { owesReframing: this.animation !== 0 };
    this.hold = hold;
    this.stopMoving();
    return () => {
      this.hold = null;
      if (hold.owesReframing) {
        this.reframe();
      }
    };
  }

  private reframe(): void {
    if (this.hold) {
      this.hold.owesReframing = true;
    } else if (this.viewport) {
      const goal = frameContent(this.content, this.viewport);
      this.stopMoving();
      if (this.framing && !this.isMotionReduced) {
        this.travel(this.framing, goal, Date.now());
      } else {
        this.show(goal);
      }
    }
  }

  private travel(from: Framing, to: Framing, startedAt: number): void {
    const share = progressOf(REFRAMING, Date.now() - startedAt);
    this.show(mixFramings(from, to, share));
    this.animation =
      share < 1
        ? requestAnimationFrame(() => this.travel(from, to, startedAt))
        : 0;
  }

  private stopMoving(): void {
    cancelAnimationFrame(this.animation);
    this.animation = 0;
  }

  private show(framing: Framing | null): void {
    this.framing = framing;
    this.placement.update({
      root: framing && previewRoot(framing, this.orbit),
    });
  }
}
