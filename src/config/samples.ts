import fireExtinguisher from '../../assets/samples/fire-extinguisher.json';
import gateValve from '../../assets/samples/gate-valve.json';
import puncture from '../../assets/samples/puncture.json';
import { colors } from './theme';

export interface Sample {
  /** Course JSON. The stored copy is replaced when `updatedAt` changes. */
  document: { id: string; updatedAt: string };
  minutes: number;
  /** The card's border, and the ground behind its picture. */
  accent: string;
  tint: string;
}

export const SAMPLES: Sample[] = [
  { document: gateValve, minutes: 4, accent: colors.accent, tint: '#4A2E12' },
  {
    document: fireExtinguisher,
    minutes: 3,
    accent: colors.wrong,
    tint: '#4C1D2B',
  },
  { document: puncture, minutes: 6, accent: colors.right, tint: '#133F35' },
];
