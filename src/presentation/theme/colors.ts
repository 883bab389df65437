export const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F5FB',
  card: '#FFFFFF',
  border: '#E4E7F2',
  inputBorder: '#F4F5FB',
  text: '#10152E',
  textSecondary: '#5A6580',
  primary: '#3324F0',
  onPrimary: '#FFFFFF',
  /** `primary` for text and icons. It differs from `primary` when a shop's accent lacks contrast. */
  primaryText: '#3324F0',
  primaryContainer: '#ECEBFF',
  success: '#13733A',
  successContainer: '#E8F8EE',
  warning: '#9A5200',
  warningContainer: '#FFF4E0',
  error: '#C01F2F',
  errorContainer: '#FDEDEE',
  chartSecondary: '#DDA0EE',
  onGradient: '#FFFFFF',
  shadow: '#10152E29',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0C1022',
  surface: '#161C36',
  card: '#161C36',
  border: '#262E4F',
  // Outlines an input on a card, which has the same fill.
  inputBorder: '#343E68',
  text: '#F6F7FC',
  textSecondary: '#9BA6C0',
  primary: '#A5A1FF',
  onPrimary: '#0C1022',
  primaryText: '#A5A1FF',
  primaryContainer: '#24265A',
  success: '#5BD68B',
  successContainer: '#12301F',
  warning: '#FFBE5C',
  warningContainer: '#38280C',
  error: '#FF8C96',
  errorContainer: '#3C161C',
  chartSecondary: '#A25CC4',
  onGradient: '#FFFFFF',
  shadow: '#00000066',
};

export const brandGradient = ['#2F45F5', '#6D2BF2', '#B81FD9'] as const;
