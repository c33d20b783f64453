/** The one source of the look: it feeds Tailwind, Paper and the drawn assets. See LOOK.md. */
export const colors = {
  primary: '#CA251B',
  primaryTint: '#FDE7E5',
  /** For text on `primaryTint`, where `primary` is too faint. */
  onPrimaryTint: '#B01E16',
  /** Text, second actions and dark grounds. */
  ink: '#17213A',
  /** Text on `primary` or `ink`. */
  onDark: '#FFFFFF',
  /** The stage: the light behind the wheel, the wheel's rim, and quiet text on `ink`. */
  spotlight: '#2E3E6E',
  rim: '#0B1120',
  mutedOnDark: '#C3C9D6',
  accent: '#FACC15',
  accentTint: '#FEF3C7',
  muted: '#6B7280',
  mutedOnTint: '#4B5563',
  line: '#E2E8F0',
  surface: '#FFFFFF',
  surfaceDim: '#F1F2F4',
  success: '#0F766E',
  scrim: 'rgba(23, 33, 58, 0.35)',
} as const;

export type Tone = keyof typeof colors;

/** Grounds for initials; each keeps a contrast of 4.5 with white. */
export const avatarColors = ['#CA251B', '#0F766E', '#7C3AED', '#B45309', '#1D4ED8', '#BE185D'];
/** Grounds behind food pictures. */
export const pastelColors = ['#FEF3C7', '#E0F2FE', '#DCFCE7', '#FDE7E5', '#EDE9FE', '#FFEDD5'];

export const radii = { field: 12, card: 20, sheet: 24 } as const;
export const cardShadow = '0 2px 10px rgba(23, 33, 58, 0.10)';

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

/** Size and line height, in points at the default text size. */
export const typeScale = {
  display: [28, 34],
  title: [22, 28],
  heading: [18, 24],
  body: [16, 22],
  small: [14, 20],
  caption: [12, 16],
} as const;

export const MIN_TARGET = 44;
/** On a wide window the app keeps to a centred column of this width. */
export const COLUMN_WIDTH = 480;
