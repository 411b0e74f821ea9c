import { NO_MATERIALS } from '../../../src/scene/elementNodes';
import { previewEye, project, rayThrough } from '../../../src/scene/eye';
import {
  DEFAULT_ORBIT,
  frameContent,
  previewRoot,
} from '../../../src/scene/orbit';
import { pickNode } from '../../../src/scene/picking';
import { playNodes } from '../../../src/scene/playNodes';
import {
  cornersOf,
  matrixOf,
  rayInto,
  transformed,
} from '../../../src/scene/space';
import { playThrough } from '../../support/playThrough';

/** A phone, less the Player's header and caption. */
const VIEWPORT = { width: 390, height: 844, top: 70, right: 0, bottom: 210 };
const EYE = previewEye(VIEWPORT);
const SHARES = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

function rectOf(node, root) {
  const points = cornersOf(node).map(corner =>
    project(EYE, transformed(corner, matrixOf(root))),
  );
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function overlappingTexts(nodes, root) {
  const texts = nodes
    .filter(({ body, opacity }) => body.type === 'label' && opacity > 0)
    .map(node => ({ name: node.name, ...rectOf(node, root) }));
  return texts.flatMap((a, index) =>
    texts
      .slice(index + 1)
      .filter(
        b =>
          a.left < b.right &&
          b.left < a.right &&
          a.top < b.bottom &&
          b.top < a.bottom,
      )
      .map(b => `"${a.name}" overlaps "${b.name}"`),
  );
}

function canBeTapped(id, nodes, root) {
  const { left, right, top, bottom } = rectOf(
    nodes.find(node => node.id === id),
    root,
  );
  return SHARES.some(down =>
    SHARES.some(across => {
      const point = {
        x: left + (right - left) * across,
        y: top + (bottom - top) * down,
      };
      return pickNode(nodes, rayInto(root, rayThrough(EYE, point)))?.id === id;
    }),
  );
}

/** Plays the stage before the default camera, and names texts that overlap and taps that are covered. */
export function faultsOnScreen(stage) {
  const steps = playThrough(stage);
  const frames = steps.map(({ play }) =>
    playNodes(stage, play, null, NO_MATERIALS),
  );
  const root = previewRoot(frameContent(frames[0], VIEWPORT), DEFAULT_ORBIT);
  return frames.flatMap((nodes, index) => {
    const next = steps[index + 1]?.tapped;
    const isCovered = next && !canBeTapped(next.id, nodes, root);
    return [
      ...overlappingTexts(nodes, root),
      ...(isCovered ? [`"${next.name}" is covered`] : []),
    ];
  });
}
