/** The digits of a double that remain reliable after a few operations. */
const SIGNIFICANT_DIGITS = 14;

export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Rounds half up in decimal: 1.005 gives 1.01, where `toFixed` gives 1.00. */
export function roundDecimal(value: number, fractionDigits: number = 2): number {
  const factor = 10 ** fractionDigits;
  return Math.round(removeFloatError(value * factor)) / factor;
}
