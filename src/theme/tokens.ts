const dark = {
  page: '#141517',
  card: '#1f2124',
  raised: '#2c2f33',
  border: '#34373c',
  fieldBorder: '#4a4e55',
  text: '#f5f4f2',
  accent: '#f5a623',
  onAccent: '#1d1400',
  scrim: 'rgba(0, 0, 0, 0.7)',
  /** `ink` is readable on every ground and on its own `tint`. */
  tones: {
    quiet: { ink: '#adb1b7', tint: '#2c2f33' },
    accent: { ink: '#f7b84b', tint: '#3d311b' },
    good: { ink: '#5fd38d', tint: '#1d382a' },
    warning: { ink: '#ffb070', tint: '#41301f' },
    danger: { ink: '#ff8f87', tint: '#452626' },
    info: { ink: '#82b8ff', tint: '#213249' },
    violet: { ink: '#c4a8ff', tint: '#342b4b' },
    teal: { ink: '#5fd4d0', tint: '#1a3839' },
  },
};

export type Palette = typeof dark;
export type Tone = keyof Palette['tones'];

const light: Palette = {
  page: '#f4f3f0',
  card: '#ffffff',
  raised: '#edebe7',
  border: '#dedbd5',
  fieldBorder: '#c4c0b8',
  text: '#1a1b1d',
  accent: '#f5a623',
  onAccent: '#1d1400',
  scrim: 'rgba(20, 21, 23, 0.5)',
  tones: {
    quiet: { ink: '#585c62', tint: '#edebe7' },
    accent: { ink: '#854d00', tint: '#fdeccb' },
    good: { ink: '#146c3a', tint: '#dcf3e4' },
    warning: { ink: '#96420a', tint: '#ffe8d4' },
    danger: { ink: '#b3261e', tint: '#fde4e1' },
    info: { ink: '#1a5bb8', tint: '#e0ecfd' },
    violet: { ink: '#6438c2', tint: '#ece4fd' },
    teal: { ink: '#0b6865', tint: '#d7f2f0' },
  },
};

export const palettes = { dark, light };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const size = {
  touch: 44,
  field: 48,
  bar: 58,
  icon: 20,
  /** From this width the tabs become a side rail. */
  wideFrom: 900,
  column: 760,
  twoColumns: 1120,
} as const;

export const typeScale = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caps: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
