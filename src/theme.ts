/** Every colour, size and duration. It has no imports, so that the native config can read it too. */

export const palette = {
  page: '#0E0E0E',
  card: '#1A1A1A',
  raised: '#242424',
  edge: '#2A2A2A',
  edgeStrong: '#4A4A4A',
  text: '#FFFFFF',
  textSoft: '#E0E0E0',
  textMuted: '#9A9A9A',
  /** Text on it takes the page colour: white reaches only 3.55:1. */
  action: '#FF3D00',
  actionText: '#FF7A4D',
  actionDeep: '#4D1200',
  ready: '#00E676',
  easy: '#FFC400',
  rest: '#8B5CF6',
  restText: '#C4B5FD',
  danger: '#FF1744',
  dangerText: '#FF6B81',
} as const;

/** `fill` is for marks, `color` for text, and `background` for the background behind that text. */
export interface Tone {
  fill: string;
  color: string;
  background: string;
}

const toneOf = (fill: string, color: string = fill): Tone => ({
  fill,
  color,
  background: `${fill}22`,
});

export const tone = {
  green: toneOf(palette.ready),
  amber: toneOf(palette.easy),
  violet: toneOf(palette.rest, palette.restText),
  red: toneOf(palette.danger, palette.dangerText),
  orange: toneOf(palette.action, palette.actionText),
  grey: toneOf(palette.textMuted, palette.textSoft),
} as const;

export const tierTone = {
  ready: tone.green,
  easy: tone.amber,
  rest: tone.violet,
  calibrating: tone.grey,
  no_data: tone.grey,
} as const;

export const sessionTone = {
  race: tone.green,
  quality: tone.green,
  long: tone.green,
  easy: tone.amber,
  walk: tone.violet,
  other: tone.violet,
  off: tone.violet,
} as const;

export const statusTone = {
  ok: tone.green,
  warn: tone.amber,
  bad: tone.red,
  unknown: tone.grey,
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { sm: 6, md: 12, lg: 20, pill: 999 } as const;

export const size = {
  touch: 44,
  button: 52,
  dayCircle: 34,
  ring: 156,
  ringStroke: 12,
  tabBar: 72,
  /** The preview keeps a phone's measure in a wide window. */
  column: 480,
} as const;

export const duration = { press: 150, enter: 220, ring: 500 } as const;

export const fontFamilies = {
  figure: 'BarlowCondensed_600SemiBold',
  text: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const;

export const typography = {
  score: { fontFamily: fontFamilies.figure, fontSize: 64, lineHeight: 70 },
  display: { fontFamily: fontFamilies.figure, fontSize: 34, lineHeight: 38 },
  heading: { fontFamily: fontFamilies.figure, fontSize: 26, lineHeight: 30 },
  figure: { fontFamily: fontFamilies.figure, fontSize: 20, lineHeight: 24 },
  lead: { fontFamily: fontFamilies.text, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.text, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.text, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;
