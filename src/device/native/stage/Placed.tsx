import { ViroNode } from '@reactvision/react-viro';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { GLIDE, mixTransforms, progressOf } from '../../../scene/animations';
import type { Transform } from '../../../scene/types';

interface PlacedProps {
  at: Transform;
  glideFrom?: Transform | null;
  opacity?: number;
  ref?: Ref<ViroNode>;
  children: ReactNode;
}

/**
 * Stepped here and not by Viro, which on iOS rewrites a node's starting angles,
 * and so would tumble a part that has been turned by more than a quarter.
 */
function useGlide(from: Transform | null | undefined, to: Transform) {
  const [start] = useState(from);
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (!start) {
      return;
    }
    const startedAt = Date.now();
    let frame = requestAnimationFrame(function step() {
      const reached = progressOf(GLIDE, Date.now() - startedAt);
      setShare(reached);
      if (reached < 1) {
        frame = requestAnimationFrame(step);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [start]);

  return start && share < 1 ? mixTransforms(start, to, share) : to;
}

/** Stands its children at a transform. */
export function Placed({
  at,
  glideFrom,
  opacity = 1,
  ref,
  children,
}: PlacedProps) {
  const { position, rotation, scale } = useGlide(glideFrom, at);
  return (
    <ViroNode
      ref={ref}
      position={position}
      rotation={rotation}
      scale={[scale, scale, scale]}
      opacity={opacity}
      visible={opacity > 0}
    >
      {children}
    </ViroNode>
  );
}
