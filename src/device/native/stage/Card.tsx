import { ViroImage, ViroNode } from '@reactvision/react-viro';
import type { ReactNode } from 'react';
import type { Vec3 } from '../../../scene/types';

interface CardProps {
  uri: string;
  size: Vec3;
  /** Takes the place of the picture on the front. */
  front?: ReactNode;
}

const TURNED_AROUND: Vec3 = [0, 180, 0];

/** A picture that reads the right way round from both sides. */
export function Card({ uri, size: [width, height], front }: CardProps) {
  const face = { source: { uri }, width, height };
  return (
    <ViroNode>
      <ViroNode>{front ?? <ViroImage {...face} />}</ViroNode>
      <ViroImage {...face} rotation={TURNED_AROUND} />
    </ViroNode>
  );
}
