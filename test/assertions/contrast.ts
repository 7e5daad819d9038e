/** WCAG 2 level AA for normal text. */
export const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color: string): number[] {
  return color.startsWith('#')
    ? color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16))
    : color.match(/\d+/g)!.map(Number);
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio of two colors in `#RRGGBB` or `rgb(r, g, b)` notation. */
export function getContrastRatio(...colors: string[]): number {
  const luminances = colors.map((color) => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
