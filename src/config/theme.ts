export const colors = {
  sheet: '#0F172A',
  stage: '#262B52',
  floorLine: '#3A4174',
  thumbnail: '#2B3068',
  surface: 'rgba(255,255,255,0.08)',
  surfaceRaised: 'rgba(255,255,255,0.12)',
  border: 'rgba(255,255,255,0.18)',
  borderStrong: 'rgba(255,255,255,0.4)',
  /** Under buttons and pills that lie over the camera. */
  glass: 'rgba(0,0,0,0.45)',
  /** Under running text over the camera, which may show a white wall. */
  glassDense: 'rgba(15,23,42,0.9)',
  scrim: 'rgba(2,6,23,0.62)',
  primary: '#7C3AED',
  accent: '#F59E0B',
  right: '#22C55E',
  wrong: '#EF4444',
  dangerFill: '#B91C1C',
  white: '#FFFFFF',
  clear: 'transparent',
} as const;

/** Each reads at 4.5:1 or better on the backdrop, sheets and surfaces; `onLight` on amber and white. */
export const textColors = {
  primary: '#FFFFFF',
  secondary: '#C7D2FE',
  faint: '#A5B0D6',
  link: '#D8B4FE',
  accent: '#FBBF24',
  right: '#4ADE80',
  wrong: '#FCA5A5',
  onLight: '#1E1B4B',
} as const;

export type Tone = keyof typeof textColors;

export const axisColors = { X: '#F87171', Y: '#4ADE80', Z: '#60A5FA' } as const;

export const gradients = {
  backdrop: { colors: ['#312E81', '#1E1B4B', '#0F172A'], angle: 170 },
  primary: { colors: ['#7C3AED', '#4338CA'], angle: 135 },
} as const;

export const fonts = {
  regular: 'Fredoka-Regular',
  medium: 'Fredoka-Medium',
  bold: 'Fredoka-SemiBold',
} as const;

export const fontSizes = {
  caption: 13,
  small: 14,
  body: 16,
  large: 18,
  title: 22,
  display: 28,
} as const;

export const radii = {
  field: 12,
  button: 16,
  card: 22,
  sheet: 28,
  round: 999,
} as const;

export const space = {
  hair: 4,
  tight: 8,
  gap: 12,
  gutter: 16,
  section: 24,
} as const;

export const sizes = {
  touch: 44,
  button: 52,
  icon: 20,
  border: 2,
  /** Forms and sheets stop growing here on a tablet. */
  column: 560,
  sidebar: 360,
} as const;

export const motion = {
  fadeMs: 220,
  spring: { damping: 26, stiffness: 320, mass: 0.8 },
} as const;
