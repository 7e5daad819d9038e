import { clampValue } from '../../foundation/math/scalar';

/** Plan width of an earth bank for each meter of its height. */
const BANK_RUN_RATIO = 2.5;
export const MIN_BANK_WIDTH = 1.5;

export function getBankWidth(height: number, minWidth: number = MIN_BANK_WIDTH): number {
  return Math.max(minWidth, BANK_RUN_RATIO * Math.abs(height));
}

/** Returns the S-shaped profile of a bank, from 0 at a `ratio` of 0 to 1 at a `ratio` of 1. */
export function getBankProfile(ratio: number): number {
  const clampedRatio = clampValue(ratio, 0, 1);
  return clampedRatio * clampedRatio * (3 - 2 * clampedRatio);
}
