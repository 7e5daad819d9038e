import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';

import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsCorners,
  isPointInBounds,
} from '../../foundation/math/bounds';
import type { Point, Point3, Region } from '../../foundation/math/point';
import { getPolygonEdges, getRegionRings, isPointInAnyRegion } from '../../foundation/math/polygon';
import { getDistance, interpolatePoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { HeightField } from './relief';
import type { SampleGrid } from './sampleGrid';

/** Indices of three vertices, counter-clockwise. */
export type Triangle = readonly [number, number, number];

/** A triangulated part of the ground. */
export interface GroundMesh {
  vertices: Point3[];
  triangles: Triangle[];
  /** Vertex indices of each connected area: its outer ring, then its holes. The mesh lies to their left. */
  areas: number[][][];
}

/** Minimum distance of a sample from an edge or a finer grid, as a fraction of the grid step. */
export const SAMPLE_CLEARANCE_RATIO = 0.4;
const FRAME_MARGIN = 10;

export function getCornerValues<Value>(triangle: Triangle, vertexValues: Value[]): Value[] {
  return [vertexValues[triangle[0]], vertexValues[triangle[1]], vertexValues[triangle[2]]];
}

/** Divides each edge of `ring` at the step of the first of `grids` that it enters. */
function subdivideRing(ring: Point[], grids: SampleGrid[]): Point[] {
  return getPolygonEdges(ring).flatMap((edge) => {
    const edgeBounds = getBounds(edge);
    const grid = grids.find(({ bounds }) => doBoundsIntersect(bounds, edgeBounds));
    const partCount = grid ? Math.ceil(getDistance(...edge) / grid.step) : 1;
    return Array.from({ length: partCount }, (_, index) => interpolatePoint(...edge, index / partCount));
  });
}

function removeFinerAreas(points: Point[], grid: SampleGrid, finerGrids: SampleGrid[]): Point[] {
  const reach = expandBounds(grid.bounds, 2 * grid.step);
  const finerBounds = finerGrids
    .map(({ bounds, step }) => expandBounds(bounds, step * (1 + SAMPLE_CLEARANCE_RATIO)))
    .filter((bounds) => doBoundsIntersect(bounds, reach));
  return points.filter((point) => !finerBounds.some((bounds) => isPointInBounds(point, bounds)));
}

/** `getInteriorPoints` returns the points of a grid that are inside `regions` and clear of their edges. */
export function createGroundMesh(
  regions: Region[],
  grids: SampleGrid[],
  getHeight: HeightField,
  getInteriorPoints: (grid: SampleGrid) => Point[],
): GroundMesh {
  if (regions.length === 0) return { vertices: [], triangles: [], areas: [] };
  const sortedGrids = [...grids].sort((a, b) => a.step - b.step);
  const ringPoints: Point[] = [];
  const areas = regions.map((region) =>
    getRegionRings(region).map((ring) =>
      subdivideRing(ring, sortedGrids).map((point) => ringPoints.push(point) - 1),
    ),
  );
  const points = ringPoints.concat(
    sortedGrids.flatMap((grid, index) =>
      removeFinerAreas(getInteriorPoints(grid), grid, sortedGrids.slice(0, index)),
    ),
  );

  // The frame keeps the subdivided edges off the convex hull, where collinear points form degenerate triangles.
  const frame = getBoundsCorners(expandBounds(getBounds(ringPoints), FRAME_MARGIN));
  const triangulation = Delaunator.from(points.concat(frame));
  const ringEdges = areas
    .flat()
    .flatMap((ring) =>
      ring.map((start, index): [number, number] => [start, ring[(index + 1) % ring.length]]),
    );
  new Constrainautor(triangulation).constrainAll(ringEdges);

  const isInside = (a: number, b: number, c: number): boolean => {
    const lastIndex = Math.max(a, b, c);
    if (lastIndex >= ringPoints.length) return lastIndex < points.length;
    const centroid = interpolatePoint(interpolatePoint(points[a], points[b], 1 / 2), points[c], 1 / 3);
    return isPointInAnyRegion(centroid, regions);
  };
  const triangles: Triangle[] = [];
  const clockwiseIndices = triangulation.triangles;
  for (let index = 0; index < clockwiseIndices.length; index += 3) {
    const a = clockwiseIndices[index];
    const b = clockwiseIndices[index + 2];
    const c = clockwiseIndices[index + 1];
    if (isInside(a, b, c)) triangles.push([a, b, c]);
  }
  return { vertices: points.map((point) => toPoint3(point, getHeight(point))), triangles, areas };
}
