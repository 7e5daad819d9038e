import { getBounds, getRegionEdges, type Point, type Region, rotatePoint } from '@atrio/engine';

import type { PolylinePrimitive } from '../primitives/primitive';

export interface HatchPattern {
  /** Direction of the lines, in degrees. */
  angle: number;
  spacing: number;
}

/** Returns the parallel lines of `pattern` inside `regions`. The lines of adjacent regions align. */
export function drawHatching(regions: Region[], { angle, spacing }: HatchPattern): PolylinePrimitive[] {
  return regions.flatMap((region) => {
    const edges = getRegionEdges(region).map((edge) => edge.map((point) => rotatePoint(point, -angle)));
    const { minY, maxY } = getBounds(edges.flat());
    const lines: PolylinePrimitive[] = [];
    for (let row = Math.floor(minY / spacing) + 1; row * spacing < maxY; row++) {
      const y = row * spacing;
      const crossings = edges
        .filter((edge) => edge[0][1] > y !== edge[1][1] > y)
        .map(([start, end]): Point => [
          start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]),
          y,
        ])
        .sort((a, b) => a[0] - b[0]);
      for (let index = 0; index < crossings.length; index += 2) {
        const points = crossings.slice(index, index + 2).map((point) => rotatePoint(point, angle));
        lines.push({ type: 'polyline', layer: 'hatching', points, lineWeight: 'hairline' });
      }
    }
    return lines;
  });
}
