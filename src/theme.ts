/** Every colour, size and duration. It has no imports, so that the native config can read it too. */

export const color = {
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

/** `fill` is for marks, `ink` for text, and `wash` for the ground behind that text. */
export interface Tone {
  fill: string;
  ink: string;
  wash: string;
}

const toneOf = (fill: string, ink: string = fill): Tone => ({ fill, ink, wash: `${fill}22` });

export const tone = {
  green: toneOf(color.ready),
  amber: toneOf(color.easy),
  violet: toneOf(color.rest, color.restText),
  red: toneOf(color.danger, color.dangerText),
  orange: toneOf(color.action, color.actionText),
  grey: toneOf(color.textMuted, color.textSoft),
} as const;

export const tierTone = {
  ready: tone.green,
  easy: tone.amber,
  rest: tone.violet,
  calibrating: tone.grey,
  no_data: tone.grey,
} as const;

export const statusTone = {
  ok: tone.green,
  warn: tone.amber,
  bad: tone.red,
  unknown: tone.grey,
} as const;

export const gap = {
  hair: 4,
  tight: 8,
  snug: 12,
  gutter: 16,
  wide: 24,
  far: 32,
  vast: 48,
} as const;

export const corner = { tag: 6, box: 12, card: 20, pill: 999 } as const;

export const size = {
  touch: 44,
  button: 52,
  ring: 156,
  ringStroke: 12,
  tabBar: 72,
  /** The preview keeps a phone's measure in a wide window. */
  column: 480,
} as const;

export const duration = { press: 150, enter: 220, ring: 500 } as const;

export const typeface = {
  figure: 'BarlowCondensed_600SemiBold',
  text: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const;

export const typeScale = {
  score: { fontFamily: typeface.figure, fontSize: 64, lineHeight: 70 },
  display: { fontFamily: typeface.figure, fontSize: 34, lineHeight: 38 },
  heading: { fontFamily: typeface.figure, fontSize: 26, lineHeight: 30 },
  figure: { fontFamily: typeface.figure, fontSize: 20, lineHeight: 24 },
  lead: { fontFamily: typeface.text, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: typeface.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: typeface.text, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: typeface.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.text, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: typeface.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: typeface.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;
