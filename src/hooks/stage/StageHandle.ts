import { replaceEqualDeep } from '@tanstack/react-query';
import { createRef } from 'react';
import type { StageProbe } from '../../device/stageRenderer';
import { eyeFromRays, type Eye } from '../../scene/eye';
import { rayInto } from '../../scene/space';
import { createStore } from '../../scene/store';
import type {
  Ray,
  SceneFrame,
  SceneNode,
  ScreenPoint,
} from '../../scene/types';
import type { PreviewRig } from './PreviewRig';

/** Follows a gesture that has taken hold of something. */
export interface Grip<Movement> {
  move(movement: Movement): void;
  release(): void;
}

/** Since the fingers came down. `twist` is in degrees, clockwise on the screen. */
export interface Squeeze {
  scale: number;
  twist: number;
}

/** What touches on the stage mean. Those that nothing takes orbit and zoom the preview. */
export interface StageInput {
  tap(point: ScreenPoint): void | Promise<void>;
  longPress?(point: ScreenPoint): void | Promise<void>;
  grab?(ray: Ray): Grip<Ray> | null;
  squeeze?(): Grip<Squeeze> | null;
}

/** The app's side of one stage view: what it draws, and answers about it in stage space. */
export class StageHandle {
  readonly scene = createStore<SceneFrame>({
    visit: '',
    root: null,
    nodes: [],
    ground: [],
    guides: [],
  });
  readonly probe = createRef<StageProbe>();
  input: StageInput | null = null;

  constructor(readonly preview: PreviewRig) {}

  /** A node that looks as it did keeps its identity, so the renderer passes over it. */
  draw(visit: string, nodes: readonly SceneNode[]): void {
    const drawn = new Map(this.scene.get().nodes.map(node => [node.id, node]));
    this.scene.update({
      visit,
      nodes: nodes.map(node => replaceEqualDeep(drawn.get(node.id), node)),
    });
  }

  /** The middle of the part of the view that no control covers. */
  aimingPoint(): ScreenPoint {
    const {
      width = 0,
      height = 0,
      top = 0,
      right = 0,
      bottom = 0,
    } = this.preview.viewport ?? {};
    return { x: (width - right) / 2, y: (top + height - bottom) / 2 };
  }

  async rayAt(point: ScreenPoint): Promise<Ray | null> {
    const ray = await this.probe.current?.rayAt(point);
    const { root } = this.scene.get();
    return ray && root ? rayInto(root, ray) : null;
  }

  async eye(): Promise<Eye | null> {
    const { width = 0, height = 0 } = this.preview.viewport ?? {};
    const [center, rightEdge, topEdge] = await Promise.all([
      this.rayAt({ x: width / 2, y: height / 2 }),
      this.rayAt({ x: width, y: height / 2 }),
      this.rayAt({ x: width / 2, y: 0 }),
    ]);
    return width > 0 && center && rightEdge && topEdge
      ? eyeFromRays({ width, height }, center, rightEdge, topEdge)
      : null;
  }
}
