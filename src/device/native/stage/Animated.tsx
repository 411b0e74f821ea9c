import { ViroAnimations, ViroNode } from '@reactvision/react-viro';
import { useState, type ReactNode } from 'react';
import { ANIMATIONS, type Keyframe } from '../../../scene/animations';
import { IDENTITY, subtract } from '../../../scene/space';
import type { NodeAnimation } from '../../../scene/types';

interface AnimatedProps {
  animation: NodeAnimation | null;
  children: ReactNode;
}

const EASINGS = { linear: 'Linear', easeInOut: 'EaseInEaseOut' };

function toViroStep(
  { ms, easing, to }: Keyframe,
  index: number,
  keyframes: Keyframe[],
) {
  const [positionX, positionY, positionZ] = to.position;
  // Turns are relative, because Viro wraps a node's angles at each full turn.
  const from = keyframes[index - 1]?.to ?? IDENTITY;
  const [rotateX, rotateY, rotateZ] = subtract(to.rotation, from.rotation).map(
    degrees => `+=${degrees}`,
  );
  return {
    duration: ms,
    easing: EASINGS[easing],
    properties: {
      ...{ positionX, positionY, positionZ },
      ...{ rotateX, rotateY, rotateZ },
      ...{ scaleX: to.scale, scaleY: to.scale, scaleZ: to.scale },
    },
  };
}

export function registerAnimations() {
  const entries = Object.entries(ANIMATIONS).flatMap(([kind, keyframes]) => {
    const steps = keyframes
      .map(toViroStep)
      .map((step, index) => [`${kind} ${index}`, step]);
    // A list runs all at once, and a list inside a list one after another.
    return [...steps, [kind, [steps.map(([name]) => name)]]];
  });
  ViroAnimations.registerAnimations(Object.fromEntries(entries));
}

/** Runs an animation in the renderer, on a node of its own, since it overwrites that node's pose. */
export function Animated({ animation, children }: AnimatedProps) {
  // Only a new node is back at rest. That reloads its media, so a node still at rest is kept.
  const wanted =
    animation && `${animation.kind} ${animation.loop} ${animation.run}`;
  const [{ playing, resets }, setState] = useState({
    playing: wanted,
    resets: 0,
  });
  if (wanted !== playing) {
    setState({ playing: wanted, resets: playing ? resets + 1 : resets });
  }

  return (
    <ViroNode
      key={resets}
      animation={
        animation
          ? { name: animation.kind, loop: animation.loop, run: true }
          : undefined
      }
    >
      {children}
    </ViroNode>
  );
}
