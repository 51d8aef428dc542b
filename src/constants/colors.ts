import palettes from '@/constants/palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorName = keyof typeof palettes.light;
export type Palette = Record<ColorName, string>;

/** A status colour. Each has a matching `<tone>Fill` background with a contrast of at least 4.5. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'leave' | 'neutral';

export const PALETTES: Record<ColorScheme, Palette> = palettes;

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  success: 'bg-successFill',
  warning: 'bg-warningFill',
  danger: 'bg-dangerFill',
  info: 'bg-infoFill',
  leave: 'bg-leaveFill',
  neutral: 'bg-neutralFill',
};

export const HERO_GRADIENT = ['#E4F386', '#CDE052'] as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(9, 9, 11, 0.04)' },
  raised: { boxShadow: '0 1px 3px rgba(9, 9, 11, 0.14)' },
  floating: { boxShadow: '0 6px 20px rgba(9, 9, 11, 0.14)' },
} as const;
