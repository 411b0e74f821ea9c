import {
  AmbientLight,
  Color,
  DirectionalLight,
  MathUtils,
  Scene,
  WebGLRenderer,
  type Object3D,
} from 'three';
import { colors } from '../../../src/config/theme';
import { LIGHTING } from '../../../src/scene/lighting';
import type { Transform } from '../../../src/scene/types';

let renderer: WebGLRenderer | undefined;

/** One renderer serves every view in turn, since browsers allow few WebGL contexts. */
export function sharedRenderer(): WebGLRenderer {
  return (renderer ??= new WebGLRenderer({ antialias: true }));
}

export function litWorld(): Scene {
  // three.js divides light by π on a matt surface.
  const sun = new DirectionalLight(colors.white, LIGHTING.sun * Math.PI);
  sun.position.fromArray(LIGHTING.towardsSun);
  const world = new Scene().add(
    sun,
    new AmbientLight(colors.white, LIGHTING.ambient * Math.PI),
  );
  world.background = new Color(colors.stage);
  return world;
}

export function place(
  object: Object3D,
  { position, rotation: [x, y, z], scale }: Transform,
): void {
  object.position.fromArray(position);
  object.rotation.set(
    MathUtils.degToRad(x),
    MathUtils.degToRad(y),
    MathUtils.degToRad(z),
    'ZYX',
  );
  object.scale.setScalar(scale);
}
