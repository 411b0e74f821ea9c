import { Group } from 'three';
import type { SceneNode } from '../../../src/scene/types';
import { DrawnNode } from './DrawnNode';

/** Keeps a group's children in step with a list of scene nodes. */
export class NodeLayer extends Group {
  private readonly drawn = new Map<string, DrawnNode>();

  constructor(private readonly requestDraw: () => void) {
    super();
  }

  show(nodes: readonly SceneNode[]): void {
    const wanted = new Set(nodes.map(({ id }) => id));
    for (const [id, drawn] of this.drawn) {
      if (!wanted.has(id)) {
        drawn.release();
        this.drawn.delete(id);
      }
    }
    for (const node of nodes) {
      const drawn =
        this.drawn.get(node.id) ?? new DrawnNode(node, this.requestDraw);
      if (!drawn.parent) {
        this.drawn.set(node.id, drawn);
        this.add(drawn);
      }
      drawn.update(node);
    }
  }

  /** Tells whether anything is still moving. */
  advance(now: number): boolean {
    let isMoving = false;
    for (const drawn of this.drawn.values()) {
      isMoving = drawn.advance(now) || isMoving;
    }
    return isMoving;
  }
}
