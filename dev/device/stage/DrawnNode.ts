import { Group } from 'three';
import {
  ANIMATIONS,
  GLIDE,
  mixTransforms,
  progressOf,
} from '../../../src/scene/animations';
import { IDENTITY } from '../../../src/scene/space';
import type {
  NodeAnimation,
  SceneNode,
  Transform,
} from '../../../src/scene/types';
import { disposeBody, drawBody, fadeBody, type DrawnBody } from './bodies';
import { place } from './world';

/** Null once an animation that does not loop has ended. */
function animatedPose(
  { kind, loop }: NodeAnimation,
  elapsedMs: number,
): Transform | null {
  const keyframes = ANIMATIONS[kind];
  let ms = loop
    ? elapsedMs % keyframes.reduce((sum, keyframe) => sum + keyframe.ms, 0)
    : elapsedMs;
  let from = IDENTITY;
  for (const keyframe of keyframes) {
    if (ms <= keyframe.ms) {
      return mixTransforms(from, keyframe.to, progressOf(keyframe, ms));
    }
    ms -= keyframe.ms;
    from = keyframe.to;
  }
  return null;
}

const isPlaying = ({ body }: SceneNode) =>
  body.type === 'video' && body.isPlaying;
const lookOf = ({ body, size }: SceneNode) =>
  JSON.stringify({ ...body, isPlaying: undefined, size });

/** One scene node in three.js. */
export class DrawnNode extends Group {
  private readonly animated = new Group();
  private readonly appearedAt = performance.now();
  private animatedSince = this.appearedAt;
  private body: DrawnBody;

  constructor(
    public node: SceneNode,
    private readonly requestDraw: () => void,
  ) {
    super();
    this.add(this.animated);
    this.body = this.buildBody();
    this.applyNode();
  }

  update(node: SceneNode): void {
    const old = this.node;
    if (node === old) {
      return;
    }
    this.node = node;
    if (node.body !== old.body && lookOf(node) !== lookOf(old)) {
      disposeBody(this.body);
      this.body = this.buildBody();
    }
    if (node.opacity !== old.opacity) {
      fadeBody(this.body, node.opacity);
    }
    if (isPlaying(node) !== isPlaying(old)) {
      this.body.setPlaying?.(isPlaying(node));
    }
    if (JSON.stringify(node.animation) !== JSON.stringify(old.animation)) {
      this.animatedSince = performance.now();
    }
    this.applyNode();
  }

  /** Moves the node to where it is at this time, and tells whether it is still moving. */
  advance(now: number): boolean {
    const { animation, glideFrom, transform } = this.node;
    const pose = animation && animatedPose(animation, now - this.animatedSince);
    place(this.animated, pose ?? IDENTITY);
    const glided = glideFrom ? progressOf(GLIDE, now - this.appearedAt) : 1;
    if (glideFrom) {
      place(this, mixTransforms(glideFrom, transform, glided));
    }
    return pose !== null || glided < 1 || isPlaying(this.node);
  }

  release(): void {
    disposeBody(this.body);
    this.removeFromParent();
  }

  private applyNode(): void {
    this.name = this.node.name;
    this.visible = this.node.opacity > 0;
    place(this, this.node.transform);
  }

  private buildBody(): DrawnBody {
    const body = drawBody(this.node, () => {
      fadeBody(body, this.node.opacity);
      this.requestDraw();
    });
    fadeBody(body, this.node.opacity);
    body.setPlaying?.(isPlaying(this.node));
    this.animated.add(body.object);
    return body;
  }
}
