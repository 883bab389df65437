/** Arithmetic on colors written as "#RRGGBB". */

const MIN_TEXT_CONTRAST = 4.5;
const SHADING_STEP = 0.05;
const BLACK = '#000000';
const WHITE = '#FFFFFF';

function getChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
}

function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = getChannel(color, index) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function calculateContrast(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [
    calculateLuminance(firstColor),
    calculateLuminance(secondColor),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `base` at `weight` 0 and `target` at `weight` 1. */
export function mixColors(
  base: string,
  target: string,
  weight: number,
): string {
  const channels = [0, 1, 2].map(index =>
    Math.round(
      getChannel(base, index) * (1 - weight) +
        getChannel(target, index) * weight,
    ),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns black or white, whichever has more contrast with `background`. */
export function selectTextColor(background: string): string {
  return calculateContrast(background, BLACK) >
    calculateContrast(background, WHITE)
    ? BLACK
    : WHITE;
}

/** Darkens or lightens `color` until it is legible as text on `background`. */
export function ensureTextContrast(color: string, background: string): string {
  const target = selectTextColor(background);
  for (let weight = 0; weight < 1; weight += SHADING_STEP) {
    const shadedColor = mixColors(color, target, weight);
    if (calculateContrast(shadedColor, background) >= MIN_TEXT_CONTRAST) {
      return shadedColor;
    }
  }
  return target;
}
