import earcut from 'earcut';

import type { Point, Point3, Region } from './point';
import { getRegionRings } from './polygon';

/** Triangulates an outline and its holes in the plane of the coordinates `uAxis` and `vAxis`. */
export function triangulateRings(rings: (Point | Point3)[][], uAxis: number, vAxis: number): number[] {
  const coordinates: number[] = [];
  const holeStarts: number[] = [];
  rings.forEach((ring, ringIndex) => {
    if (ringIndex > 0) holeStarts.push(coordinates.length / 2);
    for (let index = 0; index < ring.length; index++)
      coordinates.push(ring[index][uAxis], ring[index][vAxis]);
  });
  return earcut(coordinates, holeStarts);
}

/** Returns counter-clockwise triangles as index triples into the vertices of `polygon` followed by `holes`. */
export function triangulateRegion(region: Region): number[] {
  return triangulateRings(getRegionRings(region), 0, 1);
}
