import { formatStepLength, getDistance } from '@atrio/engine';

import { DIMENSION_TEXT_RATIO } from '../plan/fitDimension';
import type { SymbolOptions } from '../plan/planOptions';
import type { DimensionPrimitive } from '../primitives/primitive';
import { type Chain, drawChain, getTicks } from './chain';

/** Leaves room for a figure on both sides of each line, as a multiple of `textSize`. */
export const CHAIN_SPACING = 2.5;

/** Returns those of `details` that divide `overall`, and then `overall`. */
export function stackChains(details: Chain[], overall: Chain): Chain[] {
  return [...details.filter((chain) => getTicks(chain).length > 2), overall];
}

/** Draws parallel `chains` from `firstOffset` to their left. The last is the overall length, which names the unit. */
export function drawChainStack(
  chains: Chain[],
  firstOffset: number,
  { displayFormat, textSize }: SymbolOptions,
): DimensionPrimitive[] {
  return chains.flatMap((chain, index) => {
    const offset = firstOffset + index * CHAIN_SPACING * textSize;
    const links = drawChain(chain, offset, displayFormat, DIMENSION_TEXT_RATIO * textSize);
    if (index < chains.length - 1 || displayFormat.unitSystem === 'imperial') return links;
    return links.map((link) => ({
      ...link,
      text: formatStepLength(getDistance(link.start, link.end), displayFormat),
    }));
  });
}
