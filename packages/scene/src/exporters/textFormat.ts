export const ROUNDING_FACTOR = 10_000;

/** Rounds `value` to four decimals, at which it converts to text without an exponent. */
export function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

/** Returns the line "`keyword` x y" or "`keyword` x y z" for each vector of `values`. */
export function formatVectorLines(keyword: string, values: ArrayLike<number>, itemSize: 2 | 3): string[] {
  const lines: string[] = [];
  for (let index = 0, end = values.length; index < end; index += itemSize) {
    const start = `${keyword} ${roundValue(values[index])} ${roundValue(values[index + 1])}`;
    lines.push(itemSize === 2 ? `${start}\n` : `${start} ${roundValue(values[index + 2])}\n`);
  }
  return lines;
}
