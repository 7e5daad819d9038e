import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBoundsCorners } from '../../foundation/math/bounds';
import { clipPolyline } from '../../foundation/math/clipPolyline';
import type { Point, Point3 } from '../../foundation/math/point';
import { isPointInPolygon } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import { interpolatePoint } from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import { METERS_PER_FOOT } from '../../foundation/units/conversions';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import type { Project } from '../../model/schemas/projectSchema';
import type { GroundMesh, Triangle } from './groundMesh';
import type { Relief } from './relief';
import { getReliefs } from './reliefs';
import { getLawnMesh } from './terrainModel';

export interface TerrainContour {
  elevation: number;
  /** A closed contour repeats its first point. An open one ends at a cut. */
  points: Point[];
}

const CONTOUR_INTERVALS: Record<UnitSystem, number[]> = {
  metric: [0.25, 0.5, 1, 2, 5, 10, 25],
  imperial: [1, 2, 5, 10, 20, 50, 100].map((feet) => feet * METERS_PER_FOOT),
};
const MAX_LEVEL_COUNT = 10;
/** Each contour is traced this much nearer to level 0, so that it outlines a plateau at exactly its elevation. */
const PLATEAU_MARGIN = 0.002;

/** Returns the triangles of `lawn` that cross each of the ascending `elevations`. */
function findCrossingTriangles({ vertices, triangles }: GroundMesh, elevations: number[]): Triangle[][] {
  const bands = vertices.map((vertex) => {
    let band = 0;
    while (band < elevations.length && vertex[2] > elevations[band]) band++;
    return band;
  });
  const trianglesByLevel = elevations.map((): Triangle[] => []);
  triangles.forEach((triangle) => {
    const a = bands[triangle[0]];
    const b = bands[triangle[1]];
    const c = bands[triangle[2]];
    if (a === b && b === c) return;
    for (let index = Math.min(a, b, c); index < Math.max(a, b, c); index++)
      trianglesByLevel[index].push(triangle);
  });
  return trianglesByLevel;
}

/** Returns the lines at `elevation` through `triangles`, all of which cross it. */
function traceLevel(vertices: Point3[], triangles: Triangle[], elevation: number): Point[][] {
  const getEdgeKey = (upperIndex: number, lowerIndex: number): number =>
    upperIndex * vertices.length + lowerIndex;
  const getCrossing = (edgeKey: number): Point => {
    const upper = vertices[Math.floor(edgeKey / vertices.length)];
    const lower = vertices[edgeKey % vertices.length];
    return interpolatePoint(
      toPlanPoint(lower),
      toPlanPoint(upper),
      (elevation - lower[2]) / (upper[2] - lower[2]),
    );
  };

  // A line enters a triangle through its descending edge and leaves it through its ascending edge.
  const exitsByEntry = new Map<number, number>();
  triangles.forEach((triangle) => {
    let entryKey = 0;
    let exitKey = 0;
    for (let index = 0; index < 3; index++) {
      const start = triangle[index];
      const end = triangle[(index + 1) % 3];
      const isStartAbove = vertices[start][2] > elevation;
      const isEndAbove = vertices[end][2] > elevation;
      if (isStartAbove && !isEndAbove) entryKey = getEdgeKey(start, end);
      if (!isStartAbove && isEndAbove) exitKey = getEdgeKey(end, start);
    }
    exitsByEntry.set(entryKey, exitKey);
  });

  const entryKeys = [...exitsByEntry.keys()];
  const exitKeys = new Set(exitsByEntry.values());
  const openStartKeys = entryKeys.filter((key) => !exitKeys.has(key));
  return [...openStartKeys, ...entryKeys].flatMap((startKey) => {
    if (!exitsByEntry.has(startKey)) return [];
    const points: Point[] = [];
    for (let key: number | undefined = startKey; key !== undefined;) {
      points.push(getCrossing(key));
      const exitKey: number | undefined = exitsByEntry.get(key);
      exitsByEntry.delete(key);
      key = exitKey;
    }
    return [points];
  });
}

const computeContours = memoizeByReference((lawn: GroundMesh, unitSystem: UnitSystem): TerrainContour[] => {
  const lowest = lawn.vertices.reduce((elevation, vertex) => Math.min(elevation, vertex[2]), 0);
  const highest = lawn.vertices.reduce((elevation, vertex) => Math.max(elevation, vertex[2]), 0);
  const intervals = CONTOUR_INTERVALS[unitSystem];
  const interval =
    intervals.find((candidate) => highest - lowest <= candidate * MAX_LEVEL_COUNT) ?? Math.max(...intervals);

  const elevations: number[] = [];
  for (let level = Math.ceil(lowest / interval); level <= highest / interval; level++) {
    elevations.push(roundCoordinate(level * interval));
  }
  const tracedElevations = elevations.map((elevation) => elevation - Math.sign(elevation) * PLATEAU_MARGIN);
  const isAcrossLevelZero = (triangle: Triangle): boolean =>
    [-1, 1].every((sign) => triangle.some((index) => sign * lawn.vertices[index][2] > PLATEAU_MARGIN));
  return findCrossingTriangles(lawn, tracedElevations).flatMap((triangles, index) =>
    traceLevel(
      lawn.vertices,
      elevations[index] === 0 ? triangles.filter(isAcrossLevelZero) : triangles,
      tracedElevations[index],
    ).map((points) => ({
      elevation: elevations[index],
      points,
    })),
  );
});

/** The wide bank of a slope with a datum only joins it to the horizon, so it has no contours. */
const removeBankContours = memoizeByReference((contours: TerrainContour[], reliefs: Relief[]) => {
  if (!reliefs.some(({ feature }) => feature.datum)) return contours;
  const areas = reliefs.map(({ feature, grid }) =>
    feature.datum ? feature.polygon : getBoundsCorners(grid.bounds),
  );
  const isInside = (point: Point): boolean => areas.some((area) => isPointInPolygon(point, area));
  return contours.flatMap(({ elevation, points }) =>
    clipPolyline(points, isInside).map((part) => ({ elevation, points: part })),
  );
});

/** Returns the contour lines of the lawn at a round interval of `unitSystem`. Flat ground at level 0 has no outline. */
export function getTerrainContours(
  project: Project,
  unitSystem: UnitSystem = project.unit,
): TerrainContour[] {
  const reliefs = getReliefs(project.terrainFeatures);
  if (reliefs.length === 0) return [];
  return removeBankContours(computeContours(getLawnMesh(project), unitSystem), reliefs);
}
