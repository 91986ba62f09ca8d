export const colors = {
  page: '#0d1117',
  sheet: '#161b22',
  input: '#21262d',
  card: '#13181f',
  border: 'rgba(139,148,158,0.2)',
  scrim: 'rgba(0,0,0,0.7)',
  text: '#e6edf3',
  textSecondary: '#9ea7b3',
  /** Secondary text in Live Mode, which needs 7:1. */
  textSoft: '#bcc5cf',
  /** Under 4.5:1, so for decoration and outlines only. */
  faint: '#6e7681',
  onFill: '#ffffff',
  /** For strokes and shapes. Text takes `tones.accent.text`, and fills under white take `accentFill`. */
  accent: '#a855f7',
  accentFill: '#9333ea',
  accentDeep: '#7e22ce',
  /** Over 7:1 under white, for Live Mode. */
  accentDarkest: '#6b21a8',
} as const;

const tone = (rgb: string, text: string): { text: string; solid: string; tint: string; border: string } => ({
  text,
  solid: `rgb(${rgb})`,
  tint: `rgba(${rgb},0.14)`,
  border: `rgba(${rgb},0.35)`,
});

/** Each tone's `text` passes 4.5:1 on every background, its own tint included. */
export const tones = {
  neutral: tone('139,148,158', colors.textSecondary),
  accent: tone('168,85,247', '#c084fc'),
  info: tone('59,130,246', '#60a5fa'),
  success: tone('16,185,129', '#34d399'),
  warning: tone('245,158,11', '#fbbf24'),
  error: tone('239,68,68', '#f87171'),
} as const;

export type Tone = keyof typeof tones;
