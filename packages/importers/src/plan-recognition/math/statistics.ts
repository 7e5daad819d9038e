import { sumBy } from '@atrio/engine';

export interface WeightedValue {
  value: number;
  weight: number;
}

/** Returns the lowest value at or below which lies `fraction` of the total weight, or 0 without `samples`. */
export function getWeightedQuantile(samples: readonly WeightedValue[], fraction: number): number {
  let remainingWeight = fraction * sumBy(samples, (sample) => sample.weight);
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}

/** Returns the value at `fraction` of the sorted `values`, which must not be empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}
