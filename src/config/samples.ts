export interface Sample {
  /** Course JSON. The stored copy is replaced when `updatedAt` changes. */
  document: { id: string; updatedAt: string };
  minutes: number;
  /** The card's border, and the ground behind its picture. */
  accent: string;
  tint: string;
}

export const SAMPLES: Sample[] = [];
