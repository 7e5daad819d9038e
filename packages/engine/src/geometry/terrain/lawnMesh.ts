import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';

import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsCorners,
  isPointInBounds,
} from '../../foundation/math/bounds';
import { applyOffsets, subtractShapes } from '../../foundation/math/clipping';
import type { Bounds, Point, Point3, Region } from '../../foundation/math/point';
import {
  getOutlineDistance,
  getPolygonEdges,
  getRegionRings,
  isPointInAnyRegion,
  isPointInRegion,
} from '../../foundation/math/polygon';
import { getDistance, interpolatePoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { HeightField } from './reliefs';
import { getGridPoints, type SampleGrid } from './sampleGrid';
import type { TerrainCut } from './terrainCuts';

/** Indices of three vertices, counter-clockwise. */
export type Triangle = readonly [number, number, number];

/** The triangulated ground outside all cuts. */
export interface LawnMesh {
  vertices: Point3[];
  triangles: Triangle[];
  /** Vertex indices of each connected area: its outer ring, then its holes. The lawn lies to their left. */
  areas: number[][][];
}

/** Cuts that are less than twice this far apart merge, so that no blade of earth stands between them. */
const CUT_MERGE_DISTANCE = 0.005;
/** The lawn overlaps each cut by this much, which separates the rings of cuts that touch at a point. */
const LAWN_OVERLAP = 0.001;
/** Minimum distance of a sample from a cut or a finer grid, as a fraction of the grid step. */
const SAMPLE_CLEARANCE_RATIO = 0.4;

export function getCornerValues<Value>(triangle: Triangle, vertexValues: Value[]): Value[] {
  return [vertexValues[triangle[0]], vertexValues[triangle[1]], vertexValues[triangle[2]]];
}

function getLawnRegions(bounds: Bounds, cuts: TerrainCut[]): Region[] {
  const mergedCuts = applyOffsets(
    cuts.flatMap((cut) => cut.regions),
    [CUT_MERGE_DISTANCE, -CUT_MERGE_DISTANCE - LAWN_OVERLAP],
  );
  return subtractShapes([getBoundsCorners(bounds)], mergedCuts);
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

function getSamplePoints(grid: SampleGrid, finerGrids: SampleGrid[], cuts: TerrainCut[]): Point[] {
  const clearance = grid.step * SAMPLE_CLEARANCE_RATIO;
  const reach = expandBounds(grid.bounds, 2 * grid.step);
  const finerBounds = finerGrids
    .map(({ bounds, step }) => expandBounds(bounds, step * (1 + SAMPLE_CLEARANCE_RATIO)))
    .filter((bounds) => doBoundsIntersect(bounds, reach));
  const nearbyCuts = cuts
    .filter((cut) => doBoundsIntersect(cut.bounds, reach))
    .map(({ bounds, regions }) => ({ bounds: expandBounds(bounds, clearance), regions }));
  const isNearRegion = (point: Point, region: Region): boolean =>
    isPointInRegion(point, region) ||
    getRegionRings(region).some((ring) => getOutlineDistance(point, ring) < clearance);
  return getGridPoints(grid).filter(
    (point) =>
      !finerBounds.some((bounds) => isPointInBounds(point, bounds)) &&
      !nearbyCuts.some(
        (cut) =>
          isPointInBounds(point, cut.bounds) && cut.regions.some((region) => isNearRegion(point, region)),
      ),
  );
}

export function createLawnMesh(
  bounds: Bounds,
  grids: SampleGrid[],
  cuts: TerrainCut[],
  getHeight: HeightField,
): LawnMesh {
  const sortedGrids = [...grids].sort((a, b) => a.step - b.step);
  const regions = getLawnRegions(bounds, cuts);
  const ringPoints: Point[] = [];
  const areas = regions.map((region) =>
    getRegionRings(region).map((ring) =>
      subdivideRing(ring, sortedGrids).map((point) => ringPoints.push(point) - 1),
    ),
  );
  const interiorBounds = expandBounds(bounds, -1);
  const points = ringPoints.concat(
    sortedGrids
      .flatMap((grid, index) => getSamplePoints(grid, sortedGrids.slice(0, index), cuts))
      .filter((point) => isPointInBounds(point, interiorBounds)),
  );

  const triangulation = Delaunator.from(points);
  const ringEdges = areas
    .flat()
    .flatMap((ring) =>
      ring.map((start, index): [number, number] => [start, ring[(index + 1) % ring.length]]),
    );
  new Constrainautor(triangulation).constrainAll(ringEdges);

  // Every sample lies on the lawn, so only a triangle of three ring points can lie in a cut.
  const isOnLawn = (a: number, b: number, c: number): boolean => {
    if (Math.max(a, b, c) >= ringPoints.length) return true;
    const centroid = interpolatePoint(interpolatePoint(points[a], points[b], 1 / 2), points[c], 1 / 3);
    return isPointInAnyRegion(centroid, regions);
  };
  const triangles: Triangle[] = [];
  const clockwiseIndices = triangulation.triangles;
  for (let index = 0; index < clockwiseIndices.length; index += 3) {
    const a = clockwiseIndices[index];
    const b = clockwiseIndices[index + 2];
    const c = clockwiseIndices[index + 1];
    if (isOnLawn(a, b, c)) triangles.push([a, b, c]);
  }
  return { vertices: points.map((point) => toPoint3(point, getHeight(point))), triangles, areas };
}
