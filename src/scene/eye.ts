import { add, dot, normalized, ORIGIN, scaled, subtract } from './space';
import type { Ray, ScreenPoint, Size, Vec3 } from './types';

/** A pinhole camera over a view of some size. */
export interface Eye extends Size {
  position: Vec3;
  right: Vec3;
  up: Vec3;
  forward: Vec3;
  /** Points on screen for one metre, seen from one metre away. */
  focalLength: number;
}

/** Viro's default camera: at the origin, facing -Z, with 90 degrees across the longer side. */
export function previewEye({ width, height }: Size): Eye {
  return {
    width,
    height,
    position: ORIGIN,
    right: [1, 0, 0],
    up: [0, 1, 0],
    forward: [0, 0, -1],
    focalLength: Math.max(width, height) / 2,
  };
}

/** Recovers the camera from the rays through the view's centre and the middles of its right and top edges. */
export function eyeFromRays(
  { width, height }: Size,
  center: Ray,
  rightEdge: Ray,
  topEdge: Ray,
): Eye {
  const forward = normalized(center.direction);
  const offsetOf = ({ direction }: Ray) =>
    subtract(scaled(direction, 1 / dot(direction, forward)), forward);
  const right = normalized(offsetOf(rightEdge));
  const focalLength = width / 2 / dot(offsetOf(rightEdge), right);
  return {
    width,
    height,
    position: center.origin,
    right,
    up: normalized(offsetOf(topEdge)),
    forward,
    focalLength,
  };
}

export function rayThrough(eye: Eye, { x, y }: ScreenPoint): Ray {
  const across = scaled(eye.right, (x - eye.width / 2) / eye.focalLength);
  const upward = scaled(eye.up, (eye.height / 2 - y) / eye.focalLength);
  return {
    origin: eye.position,
    direction: normalized(add(eye.forward, add(across, upward))),
  };
}

/** Null for a point behind the eye. */
export function project(eye: Eye, point: Vec3): ScreenPoint | null {
  const offset = subtract(point, eye.position);
  const zoom = eye.focalLength / dot(offset, eye.forward);
  return zoom > 0
    ? {
        x: eye.width / 2 + dot(offset, eye.right) * zoom,
        y: eye.height / 2 - dot(offset, eye.up) * zoom,
      }
    : null;
}

export function isInView(eye: Eye, point: Vec3): boolean {
  const seen = project(eye, point);
  return (
    seen !== null &&
    seen.x >= 0 &&
    seen.x <= eye.width &&
    seen.y >= 0 &&
    seen.y <= eye.height
  );
}

/** Which way to turn the phone to find the point, in radians clockwise from "to the right". */
export function bearingTo(eye: Eye, point: Vec3): number {
  const offset = subtract(point, eye.position);
  return Math.atan2(-dot(offset, eye.up), dot(offset, eye.right));
}
