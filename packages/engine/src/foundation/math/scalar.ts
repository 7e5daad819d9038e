/** Distance in meters below which two positions are equal. */
export const TOLERANCE = 0.001;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `degrees` in the range [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateValue(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

const ROUNDING_FACTOR = 1e9;

/** Removes floating-point error and the sign of zero from a computed coordinate or length. */
export function roundCoordinate(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR + 0;
}

export function roundToStep(value: number, step: number): number {
  return roundCoordinate(Math.round(value / step) * step);
}
