export const palette = {
  screen: '#112044',
  card: '#0D1E3A',
  raised: '#162A4A',
  bar: '#0A1628',
  border: '#1E3A5F',
  borderStrong: '#34557F',
  divider: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(3, 8, 20, 0.62)',
  primary: '#1A56DB',
  danger: '#DC2626',
  link: '#60A5FA',
  text: '#FFFFFF',
  textSecondary: '#94A3B8',
  textFaint: '#8394AD',
  clear: 'transparent',
} as const;

interface ToneColors {
  /** Readable as text on every surface, and on its own tint. */
  text: string;
  /** For bars, lines and rings. */
  fill: string;
  tint: string;
}

const FIFTEEN_PERCENT = '26';

function tone(text: string, fill = text): ToneColors {
  return { text, fill, tint: text + FIFTEEN_PERCENT };
}

/** Colours by what they mean for the user. */
export const tones = {
  accent: tone(palette.link, '#3B82F6'),
  good: tone('#10B981'),
  waiting: tone('#F59E0B'),
  bad: tone('#F87171', '#EF4444'),
  info: tone('#06B6D4'),
  manual: tone('#B49CFC', '#8B5CF6'),
  neutral: tone(palette.textSecondary, '#64748B'),
} as const;
export type Tone = keyof typeof tones;
