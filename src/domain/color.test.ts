import {
  calculateContrast,
  ensureTextContrast,
  selectTextColor,
} from './color';

it('gives black on white a contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each([
  ['#FFF3B0', '#000000'],
  ['#C2410C', '#FFFFFF'],
])(
  'selects for the background %s the text color %s',
  (background, expected) => {
    expect(selectTextColor(background)).toBe(expected);
  },
);

it('keeps a color that is already legible', () => {
  expect(ensureTextContrast('#3324F0', '#FFFFFF')).toBe('#3324F0');
});

it.each([
  ['#FFF3B0', '#FFFFFF'],
  ['#10152E', '#0C1022'],
])('shades %s until it is legible on %s', (color, background) => {
  expect(
    calculateContrast(ensureTextContrast(color, background), background),
  ).toBeGreaterThanOrEqual(4.5);
});
