import {
  Group,
  MathUtils,
  PerspectiveCamera,
  Raycaster,
  Vector2,
  Vector3,
} from 'three';
import type {
  StageViewProps,
  Tracking,
} from '../../../src/device/stageRenderer';
import { previewEye } from '../../../src/scene/eye';
import type { Ray, ScreenPoint, Vec3 } from '../../../src/scene/types';
import { NodeLayer } from './NodeLayer';
import { Room } from './Room';
import { litWorld, place, sharedRenderer } from './world';

const TRACKING_STARTS_MS = 500;
const ZOOM_PER_WHEEL_PIXEL = 0.999;

declare global {
  /** The stage on screen, so that browser tests and benchmarks can look at what is drawn. */
  var stageCanvas: StageCanvas | undefined;
}

/** Draws a scene with three.js, and only when something has changed or moves. */
export class StageCanvas {
  readonly renderer = sharedRenderer();
  readonly world = litWorld();
  private readonly camera = new PerspectiveCamera(90, 1, 0.02, 500);
  private readonly root = new Group();
  private readonly layers;
  private readonly room: Room | null;
  private readonly lifetime = new AbortController();
  private tracking: Tracking = 'starting';
  private visit = '';
  private pendingDraw = 0;

  constructor(
    private readonly holder: HTMLElement,
    readonly props: Omit<StageViewProps, 'ref'>,
  ) {
    const layer = () => new NodeLayer(this.requestDraw);
    this.layers = { nodes: layer(), ground: layer(), guides: layer() };
    this.world.add(
      this.root.add(this.layers.nodes, this.layers.ground),
      this.layers.guides,
    );
    this.room = props.mode === 'ar' ? this.enterRoom() : null;

    const resizing = new ResizeObserver(() => this.resize());
    resizing.observe(holder);
    const { signal } = this.lifetime;
    signal.addEventListener('abort', () => resizing.disconnect());
    signal.addEventListener('abort', props.scene.subscribe(this.requestDraw));
    holder.parentElement?.addEventListener(
      'wheel',
      ({ deltaY }) => this.zoom(ZOOM_PER_WHEEL_PIXEL ** deltaY),
      { signal, passive: true },
    );
    globalThis.stageCanvas = this;
  }

  rayAt(point: ScreenPoint): Ray {
    const { origin, direction } = this.casterAt(point).ray;
    return { origin: origin.toArray(), direction: direction.toArray() };
  }

  surfaceAt(point: ScreenPoint): Vec3 | null {
    const hits =
      this.room && this.tracking === 'normal'
        ? this.casterAt(point).intersectObject(this.room.furniture)
        : [];
    return hits[0]?.point.toArray() ?? null;
  }

  /** Where something that is drawn stands, in the world and on the page. */
  locate(name: string): (ScreenPoint & { world: Vec3 }) | null {
    let found: Vector3 | undefined;
    this.world.traverseVisible(object => {
      found ??=
        object.name === name
          ? object.getWorldPosition(new Vector3())
          : undefined;
    });
    if (!found) {
      return null;
    }
    const { left, top, width, height } = this.holder.getBoundingClientRect();
    const { x, y } = found.clone().project(this.camera);
    return {
      x: left + ((x + 1) * width) / 2,
      y: top + ((1 - y) * height) / 2,
      world: found.toArray(),
    };
  }

  dispose(): void {
    this.lifetime.abort();
    cancelAnimationFrame(this.pendingDraw);
    Object.values(this.layers).forEach(layer => layer.show([]));
    this.room?.furniture.removeFromParent();
    this.holder.replaceChildren();
    globalThis.stageCanvas = undefined;
  }

  private readonly requestDraw = (): void => {
    if (!this.lifetime.signal.aborted) {
      this.pendingDraw ||= requestAnimationFrame(now => this.draw(now));
    }
  };

  private draw(now: number): void {
    this.pendingDraw = 0;
    const frame = this.props.scene.get();
    if (frame.visit !== this.visit) {
      this.visit = frame.visit;
      this.layers.nodes.show([]);
    }
    this.layers.nodes.show(frame.root ? frame.nodes : []);
    this.layers.ground.show(frame.root ? frame.ground : []);
    this.layers.guides.show(frame.guides);
    if (frame.root) {
      place(this.root, frame.root);
    }
    if (this.layers.nodes.advance(now)) {
      this.requestDraw();
    }
    this.room?.aim(this.camera);
    this.renderer.render(this.world, this.camera);
  }

  private resize(): void {
    const { clientWidth: width, clientHeight: height } = this.holder;
    if (width > 0 && height > 0) {
      this.camera.aspect = width / height;
      this.camera.fov = MathUtils.radToDeg(
        2 * Math.atan(height / 2 / previewEye({ width, height }).focalLength),
      );
      this.camera.updateProjectionMatrix();
      this.holder.append(this.renderer.domElement);
      this.renderer.setPixelRatio(Math.min(2, devicePixelRatio));
      this.renderer.setSize(width, height);
      this.requestDraw();
    }
  }

  private casterAt({ x, y }: ScreenPoint): Raycaster {
    const size = this.renderer.getSize(new Vector2());
    const caster = new Raycaster();
    caster.setFromCamera(
      new Vector2((2 * x) / size.width - 1, 1 - (2 * y) / size.height),
      this.camera,
    );
    return caster;
  }

  private zoom(factor: number): void {
    this.room?.approach(factor);
    this.props.onZoom(factor);
    this.requestDraw();
  }

  private enterRoom(): Room {
    const room = new Room();
    const { signal } = this.lifetime;
    const track = (tracking: Tracking) => {
      this.tracking = tracking;
      this.props.onTracking(tracking);
    };
    const onKey = (event: KeyboardEvent) => {
      if (
        event.target instanceof HTMLInputElement ||
        event.target instanceof HTMLTextAreaElement
      ) {
        return;
      }
      if (event.key === 'c') {
        track(event.type === 'keydown' ? 'lost' : 'normal');
      } else if (event.type === 'keydown' && room.walk(event)) {
        this.requestDraw();
      }
    };
    addEventListener('keydown', onKey, { signal });
    addEventListener('keyup', onKey, { signal });
    setTimeout(() => signal.aborted || track('normal'), TRACKING_STARTS_MS);
    this.world.add(room.furniture);
    return room;
  }
}
