import earcut from 'earcut';

import type { Region } from './point';
import { getRegionRings } from './polygon';

/** Returns counter-clockwise triangles as index triples into the vertices of `polygon` followed by `holes`. */
export function triangulateRegion(region: Region): number[] {
  const coordinates: number[] = [];
  const ringStarts: number[] = [];
  for (const ring of getRegionRings(region)) {
    ringStarts.push(coordinates.length / 2);
    ring.forEach((point) => coordinates.push(point[0], point[1]));
  }
  return earcut(coordinates, ringStarts.slice(1));
}
