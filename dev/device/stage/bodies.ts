import {
  BufferGeometry,
  CanvasTexture,
  Float32BufferAttribute,
  Group,
  Line,
  LineBasicMaterial,
  Mesh,
  MeshBasicMaterial,
  MeshPhongMaterial,
  PlaneGeometry,
  SRGBColorSpace,
  Texture,
  TextureLoader,
  VideoTexture,
  type Material,
  type Object3D,
} from 'three';
import type { ShapeKind } from '../../../src/course/types';
import { shapeMesh } from '../../../src/scene/shapes';
import type { NodeBody, SceneNode, Vec3 } from '../../../src/scene/types';
import { labelCanvas } from './labelCanvas';
import { place } from './world';

export interface DrawnBody {
  object: Object3D;
  /** For a video. */
  setPlaying?(isPlaying: boolean): void;
  /** Frees what the object's own materials do not hold. */
  release?(): void;
}

const attribute = (points: Vec3[]) =>
  new Float32BufferAttribute(points.flat(), 3);
const shapeGeometries = new Map<ShapeKind, BufferGeometry>();

function shapeGeometry(shape: ShapeKind): BufferGeometry {
  if (!shapeGeometries.has(shape)) {
    const { positions, normals, indices } = shapeMesh(shape);
    shapeGeometries.set(
      shape,
      new BufferGeometry()
        .setAttribute('position', attribute(positions))
        .setAttribute('normal', attribute(normals))
        .setIndex(indices),
    );
  }
  return shapeGeometries.get(shape)!;
}

const inColor = (texture: Texture) =>
  Object.assign(texture, { colorSpace: SRGBColorSpace });
const showing = (texture: Texture) =>
  new MeshBasicMaterial({ map: inColor(texture), alphaTest: 0.1 });

function card([width, height]: Vec3, material: Material): Object3D {
  const face = new Mesh(new PlaneGeometry(width, height), material);
  return new Group().add(face, face.clone().rotateY(Math.PI));
}

function videoBody(
  { uri, posterUri }: Extract<NodeBody, { type: 'video' }>,
  size: Vec3,
  onLoad: () => void,
): DrawnBody {
  const video = Object.assign(document.createElement('video'), {
    src: uri,
    playsInline: true,
    preload: 'none',
  });
  const poster = new TextureLoader().load(posterUri, onLoad);
  const material = showing(poster);
  video.addEventListener(
    'playing',
    () => (material.map = inColor(new VideoTexture(video))),
    { once: true },
  );
  return {
    object: Object.assign(card(size, material), { userData: { video } }),
    // Pausing before playback has begun rejects the play.
    setPlaying: isPlaying =>
      isPlaying ? video.play().catch(() => {}) : video.pause(),
    release() {
      video.pause();
      poster.dispose();
    },
  };
}

function modelBody(
  { uri, fit }: Extract<NodeBody, { type: 'model' }>,
  onLoad: () => void,
): DrawnBody {
  const object = new Group();
  place(object, fit);
  import('three/addons/loaders/GLTFLoader.js')
    .then(({ GLTFLoader }) => new GLTFLoader().loadAsync(uri))
    .then(({ scene }) => object.add(scene))
    .then(onLoad, console.warn);
  return { object };
}

/** `onLoad` hears when a picture or model has arrived. */
export function drawBody(
  { body, size }: SceneNode,
  onLoad: () => void,
): DrawnBody {
  switch (body.type) {
    case 'shape': {
      const object = new Mesh(
        shapeGeometry(body.shape),
        new MeshPhongMaterial({ color: body.color }),
      );
      object.scale.fromArray(body.stretch);
      return { object };
    }
    case 'label':
      return {
        object: card(size, showing(new CanvasTexture(labelCanvas(body)))),
      };
    case 'picture':
      return {
        object: card(size, showing(new TextureLoader().load(body.uri, onLoad))),
      };
    case 'video':
      return videoBody(body, size, onLoad);
    case 'model':
      return modelBody(body, onLoad);
    case 'line':
      return {
        object: new Line(
          new BufferGeometry().setAttribute('position', attribute(body.points)),
          new LineBasicMaterial({ color: body.color }),
        ),
      };
  }
}

function forEachMaterial(
  object: Object3D,
  visit: (material: Material, geometry: BufferGeometry) => void,
): void {
  object.traverse(part => {
    if (part instanceof Mesh || part instanceof Line) {
      [part.material]
        .flat()
        .forEach(material => visit(material, part.geometry));
    }
  });
}

export function fadeBody({ object }: DrawnBody, opacity: number): void {
  forEachMaterial(object, material => {
    const own = (material.userData.own ??= {
      opacity: material.opacity,
      transparent: material.transparent || material.alphaTest > 0,
    });
    Object.assign(material, {
      opacity: own.opacity * opacity,
      transparent: own.transparent || opacity < 1,
      needsUpdate: true,
    });
  });
}

export function disposeBody({ object, release }: DrawnBody): void {
  release?.();
  object.removeFromParent();
  forEachMaterial(object, (material, geometry) => {
    Object.values(material).forEach(
      value => value instanceof Texture && value.dispose(),
    );
    material.dispose();
    if (![...shapeGeometries.values()].includes(geometry)) {
      geometry.dispose();
    }
  });
}
