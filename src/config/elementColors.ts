/** The swatches that the Inspector offers, and that new elements start from. */
export const ELEMENT_COLORS = {
  white: '#FFFFFF',
  steel: '#94A3B8',
  black: '#1F2937',
  red: '#EF4444',
  amber: '#F59E0B',
  green: '#22C55E',
  blue: '#3B82F6',
} as const;
