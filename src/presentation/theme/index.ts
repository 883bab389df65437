export * from './colors';
export * from './metrics';
export * from './ThemeProvider';
export * from './tones';
export * from './typography';
