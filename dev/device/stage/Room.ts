import {
  BoxGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  Vector3,
  type Camera,
} from 'three';
import type { Vec3 } from '../../../src/scene/types';

const BENCH_TOP = 0.8;
const EYE_HEIGHT = 1.45;
const LOOKED_AT_HEIGHT = 0.66;
const STEP_RADIANS = Math.PI / 12;

type Furniture = [name: string, color: string, size: Vec3, center: Vec3];

const FURNITURE: Furniture[] = [
  ['Floor', '#4B5160', [8, 0.1, 8], [0, -0.05, 0]],
  ['Wall', '#6B7280', [8, 3, 0.1], [0, 1.5, -3]],
  ['Side wall', '#7A8190', [0.1, 3, 8], [-3.5, 1.5, 0]],
  ['Cabinet', '#334E68', [0.9, 1.8, 0.5], [-1, 0.9, -2.7]],
  ['Bench', '#8A6A48', [1.5, 0.06, 0.9], [0, BENCH_TOP - 0.03, 0]],
  // Two bolts half a metre apart, to line a lesson up with.
  ['Red bolt', '#DC2626', [0.03, 0.006, 0.03], [-0.25, BENCH_TOP, 0]],
  ['Blue bolt', '#2563EB', [0.03, 0.006, 0.03], [0.25, BENCH_TOP, 0]],
  ...[-0.68, 0.68].flatMap(x =>
    [-0.38, 0.38].map((z): Furniture => [
      'Leg',
      '#1F2937',
      [0.06, 0.74, 0.06],
      [x, 0.37, z],
    ]),
  ),
];

const furniture = new Group().add(
  ...FURNITURE.map(([name, color, size, center]) => {
    const mesh = Object.assign(
      new Mesh(new BoxGeometry(...size), new MeshLambertMaterial({ color })),
      { name },
    );
    mesh.position.fromArray(center);
    return mesh;
  }),
);

/** What the camera would see: a workshop, and someone who walks about in it with the phone. */
export class Room {
  readonly furniture = furniture;
  private bearing = 0;
  private distance = 1.1;
  private gaze = 0;

  /** Tells whether the key means anything here. */
  walk({ key, shiftKey }: KeyboardEvent): boolean {
    const sideways = { ArrowLeft: -1, ArrowRight: 1 }[key];
    const closer = { ArrowUp: 1.15, ArrowDown: 1 / 1.15 }[key];
    if (sideways) {
      this[shiftKey ? 'gaze' : 'bearing'] += sideways * STEP_RADIANS;
    } else if (closer) {
      this.approach(closer);
    }
    return Boolean(sideways ?? closer);
  }

  approach(factor: number): void {
    this.distance = MathUtils.clamp(this.distance / factor, 0.5, 2.4);
  }

  aim(camera: Camera): void {
    camera.position.setFromCylindricalCoords(
      this.distance,
      this.bearing,
      EYE_HEIGHT,
    );
    camera.lookAt(0, LOOKED_AT_HEIGHT, 0);
    camera.rotateOnWorldAxis(new Vector3(0, 1, 0), -this.gaze);
    camera.updateMatrixWorld();
  }
}
