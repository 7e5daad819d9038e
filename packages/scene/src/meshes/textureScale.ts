import { getAppearance } from '@atrio/catalog';

/** Returns the number of UV units in a meter of the appearance with `materialId`. */
export function getTilesPerMeter(materialId: string): number {
  return 1 / (getAppearance(materialId).texture?.tileSize ?? 1);
}
