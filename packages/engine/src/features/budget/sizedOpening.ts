import { getBudgetItem } from './budgetItems';
import type { Measurement } from './measurement';
import { roundDecimal } from './rounding';

interface OpeningSize {
  width: number;
  height: number;
}

/** The part of a door's or window's estimate that does not depend on its area: hardware, corners and handling. */
const FIXED_PRICE_SHARE = 0.4;

/** Returns the item of `styleId` with its estimate scaled from `defaultSize` to `size`. */
export function getSizedOpening(
  styleId: string,
  size: OpeningSize,
  defaultSize: OpeningSize = size,
): Pick<Measurement, 'item' | 'size'> {
  const item = getBudgetItem('opening', styleId);
  const areaRatio = (size.width * size.height) / (defaultSize.width * defaultSize.height);
  const factor = FIXED_PRICE_SHARE + (1 - FIXED_PRICE_SHARE) * areaRatio;
  const basePrice =
    item.basePrice !== null && item.unit === 'unit' ? roundDecimal(item.basePrice * factor) : item.basePrice;
  return { item: { ...item, basePrice }, size: [size.width, size.height] };
}
