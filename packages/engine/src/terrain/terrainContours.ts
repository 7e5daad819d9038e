import type { Point } from '../math/point';
import { roundCoordinate } from '../math/scalar';
import { interpolatePoint } from '../math/vector';
import { toPlanPoint } from '../math/vector3';
import type { Project, UnitSystem } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { METERS_PER_FOOT } from '../units/conversions';
import type { LawnMesh } from './lawnMesh';
import { getReliefs } from './reliefs';
import { getLawnMesh, getTerrainModel } from './terrainModel';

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

/** Returns the lines along which `lawn` crosses `elevation`. */
function traceLevel({ vertices, triangles }: LawnMesh, elevation: number): Point[][] {
  const isAbove = vertices.map((vertex) => vertex[2] > elevation);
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
    if (isAbove[triangle[0]] === isAbove[triangle[1]] && isAbove[triangle[1]] === isAbove[triangle[2]])
      return;
    let entryKey = 0;
    let exitKey = 0;
    triangle.forEach((start, index) => {
      const end = triangle[(index + 1) % 3];
      if (isAbove[start] && !isAbove[end]) entryKey = getEdgeKey(start, end);
      if (!isAbove[start] && isAbove[end]) exitKey = getEdgeKey(end, start);
    });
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

const computeContours = memoizeByReference((lawn: LawnMesh, unitSystem: UnitSystem): TerrainContour[] => {
  const lowest = lawn.vertices.reduce((elevation, vertex) => Math.min(elevation, vertex[2]), 0);
  const highest = lawn.vertices.reduce((elevation, vertex) => Math.max(elevation, vertex[2]), 0);
  const intervals = CONTOUR_INTERVALS[unitSystem];
  const interval =
    intervals.find((candidate) => highest - lowest <= candidate * MAX_LEVEL_COUNT) ?? Math.max(...intervals);

  const contours: TerrainContour[] = [];
  for (let level = Math.ceil(lowest / interval); level <= highest / interval; level++) {
    const elevation = roundCoordinate(level * interval);
    const lines = level === 0 ? [] : traceLevel(lawn, elevation - Math.sign(level) * PLATEAU_MARGIN);
    contours.push(...lines.map((points) => ({ elevation, points })));
  }
  return contours;
});

/** Returns the contour lines of the lawn other than level 0, at a round interval of `unitSystem`. */
export function getTerrainContours(
  project: Project,
  unitSystem: UnitSystem = project.unit,
): TerrainContour[] {
  if (getReliefs(project.terrainFeatures).length === 0) return [];
  return computeContours(getLawnMesh(getTerrainModel(project)), unitSystem);
}
