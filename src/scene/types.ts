import type { LabelLayout } from '../course/labelLayout';
import type { AnimationKind, ShapeKind } from '../course/types';

export type Vec3 = [x: number, y: number, z: number];

/** Points from the stage view's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  min: Vec3;
  max: Vec3;
}

export interface Ray {
  origin: Vec3;
  direction: Vec3;
}

export interface IndexedMesh {
  positions: Vec3[];
  /** Three per triangle, in counter-clockwise winding order. */
  indices: number[];
}

/** A low-polygon version of one model primitive for thumbnails, already fitted and centred. */
export type ProxyMesh = IndexedMesh & { color: string };

export interface Transform {
  position: Vec3;
  /** Degrees about the fixed X axis, then Y, then Z: Viro's order, and `ZYX` in three.js. */
  rotation: Vec3;
  scale: number;
}

/**
 * What a node looks like, centred on its origin. Labels, pictures and videos are unlit cards
 * of the node's `size`, which face +Z and read the right way round from behind too.
 */
export type NodeBody =
  /** A lit mesh from `shapeMesh`, scaled by `stretch`. */
  | { type: 'shape'; shape: ShapeKind; stretch: Vec3; color: string }
  | { type: 'label'; layout: LabelLayout; color: string; ink: string }
  | { type: 'picture'; uri: string }
  /** Shows the poster until it first plays. */
  | { type: 'video'; uri: string; posterUri: string; isPlaying: boolean }
  /** A GLB file, fitted and centred by `fit`. */
  | { type: 'model'; uri: string; fit: Transform; proxyMeshes?: ProxyMesh[] }
  /** A thin unlit line through the points. */
  | { type: 'line'; points: Vec3[]; color: string };

export interface NodeAnimation {
  kind: Exclude<AnimationKind, 'none'>;
  loop: boolean;
  /** The animation starts again from rest whenever this changes. */
  run: number;
}

/** Drawn as three nested parts: the transform outside, then the animation, then the body. */
export interface SceneNode {
  id: string;
  name: string;
  body: NodeBody;
  /** Metres across the body, before the transform. */
  size: Vec3;
  transform: Transform;
  /** 0 hides the node, which then cannot be picked. */
  opacity: number;
  animation: NodeAnimation | null;
  /** When the node first appears, it travels from here to `transform` as `GLIDE` says. */
  glideFrom: Transform | null;
}

/** All that a stage view draws. Whatever did not change keeps its identity from frame to frame. */
export interface SceneFrame {
  /** Changes each time a stage is entered. Nodes then start afresh, even under the same ids. */
  visit: string;
  /** Where the stage origin stands in the world. Until there is one, `nodes` are not drawn. */
  root: Transform | null;
  /** In stage space. */
  nodes: readonly SceneNode[];
  /** In stage space too, beneath the nodes: the 3D preview's floor. */
  ground: readonly SceneNode[];
  /** In world space: the reticle, and the marks being lined up. */
  guides: readonly SceneNode[];
}

/** An imported file, ready to draw. `aspect` is width over height. */
export type ElementMedia =
  | { type: 'picture'; uri: string; aspect: number }
  | { type: 'video'; uri: string; posterUri: string; aspect: number }
  | { type: 'model'; uri: string; bounds: Box; proxyMeshes?: ProxyMesh[] }
  | { type: 'missing' };

/** By `mediaKey`. Media that is still loading has no entry. */
export type StageMedia = Readonly<Record<string, ElementMedia | undefined>>;
