import { type BomGroup, type Budget, sumBy } from '@atrio/engine';

interface BreakdownSegment {
  /** Null for the sum of the smaller groups. */
  group: BomGroup | null;
  amount: number;
  /** An integer. The percentages of all segments sum to 100. */
  percent: number;
}

/** Returns the most expensive groups in descending order, and their remainder if they exceed `maxSegmentCount`. */
export function getBreakdown({ groups, total }: Budget, maxSegmentCount: number): BreakdownSegment[] {
  const parts: Omit<BreakdownSegment, 'percent'>[] = groups
    .filter((group) => group.subtotal > 0)
    .map((group) => ({ group, amount: group.subtotal }))
    .sort((a, b) => b.amount - a.amount);
  if (parts.length > maxSegmentCount) {
    const smallerParts = parts.splice(maxSegmentCount - 1);
    parts.push({ group: null, amount: sumBy(smallerParts, (part) => part.amount) });
  }
  const getCumulativePercent = (partCount: number): number =>
    Math.round((100 * sumBy(parts.slice(0, partCount), (part) => part.amount)) / total);
  return parts.map((part, index) => ({
    ...part,
    percent: getCumulativePercent(index + 1) - getCumulativePercent(index),
  }));
}
