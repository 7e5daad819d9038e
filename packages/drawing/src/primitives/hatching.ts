import {
  getBounds,
  getRegionEdges,
  getScanlineCrossings,
  type Region,
  rotatePoint,
  type Segment,
} from '@atrio/engine';

import type { PolylinePrimitive } from './primitive';

export interface HatchPattern {
  /** Direction of the lines, in degrees. */
  angle: number;
  spacing: number;
}

/** Returns the parallel lines of `pattern` inside `regions`. The lines of adjacent regions align. */
export function drawHatching(regions: Region[], { angle, spacing }: HatchPattern): PolylinePrimitive[] {
  return regions.flatMap((region) => {
    const edges = getRegionEdges(region).map(([start, end]): Segment => [
      rotatePoint(start, -angle),
      rotatePoint(end, -angle),
    ]);
    const { minY, maxY } = getBounds(edges.flat());
    const lines: PolylinePrimitive[] = [];
    for (let row = Math.floor(minY / spacing) + 1; row * spacing < maxY; row++) {
      const y = row * spacing;
      const crossings = getScanlineCrossings(edges, y);
      for (let index = 0; index < crossings.length; index += 2) {
        const points = crossings.slice(index, index + 2).map((x) => rotatePoint([x, y], angle));
        lines.push({ type: 'polyline', layer: 'hatching', points, lineWeight: 'hairline' });
      }
    }
    return lines;
  });
}
