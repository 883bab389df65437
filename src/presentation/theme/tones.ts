import type { ColorName } from './colors';

/** The color pairs of badges, notices and icon circles. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  inverse: { foreground: 'background', background: 'text' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
