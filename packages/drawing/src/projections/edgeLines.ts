import {
  type Bounds,
  flatMapInSteps,
  getBoundsCorners,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getOutwardNormal,
  groupItems,
  interpolatePoint,
  type Layer,
  offsetPoint,
  type Point,
  runSubtask,
  type Segment,
  splitIntoBatches,
  type Task,
  toPoint3,
} from '@atrio/engine';

import type { LineWeight, PolylinePrimitive } from '../primitives/primitive';
import type { DepthBuffer } from './depthBuffer';
import { type Facet, getCoveredInterval, getPlaneDistance } from './facet';
import { getVisibleEdges } from './visibleEdges';
import type { VisibleFacets } from './visibleFacets';

const SILHOUETTE_LAYERS: ReadonlySet<Layer> = new Set(['walls', 'slabs', 'roofs', 'ramps', 'objects']);
const STRUCTURE_LAYERS: ReadonlySet<Layer> = new Set([
  'walls',
  'slabs',
  'roofs',
  'ramps',
  'stairs',
  'terrain',
]);
/** An edge is a silhouette if the surface beyond it is at least this much farther away, in meters. */
const MIN_SILHOUETTE_DEPTH = 1;
/** Collinear lines join across a gap of this length, and shorter lines are omitted. In meters. */
const MIN_LINE_LENGTH = 0.004;
/** Lines are collinear if their directions and their offsets agree when multiplied by this factor and rounded. */
const LINE_KEY_FACTOR = 500;
/** Lines point along this vector, to which no common roof pitch is perpendicular. */
const SORT_DIRECTION: Point = [1, 0.123];
const ITEMS_PER_STEP = 20;

function isSilhouette(edge: Segment, facet: Facet, depthBuffer: DepthBuffer): boolean {
  const midpoint = interpolatePoint(edge[0], edge[1], 0.5);
  const depth = -getPlaneDistance(toPoint3(midpoint, 0), facet) / facet.normal[2];
  const outsidePoint = offsetPoint(midpoint, getOutwardNormal(edge), depthBuffer.spacing);
  return depthBuffer.getDepth(outsidePoint) > depth + MIN_SILHOUETTE_DEPTH;
}

function getLineWeight(edge: Segment, facet: Facet, depthBuffer: DepthBuffer): LineWeight {
  const { layer } = facet.solid;
  if (SILHOUETTE_LAYERS.has(layer) && isSilhouette(edge, facet, depthBuffer)) return 'medium';
  return STRUCTURE_LAYERS.has(layer) ? 'thin' : 'hairline';
}

function getLineKey({ points: [start, end], layer, lineWeight }: PolylinePrimitive): string {
  const direction = getDirection(start, end);
  const values = [direction[0], direction[1], getCrossProduct(direction, start)];
  return `${layer} ${lineWeight} ${values.map((value) => Math.round(value * LINE_KEY_FACTOR))}`;
}

/** Joins those of the collinear `lines` that overlap or touch. */
function joinLines(lines: PolylinePrimitive[]): PolylinePrimitive[] {
  const direction = getDirection(lines[0].points[0], lines[0].points[1]);
  const getPosition = (point: Point): number => getDotProduct(point, direction);
  const joinedLines: PolylinePrimitive[] = [];
  for (const line of lines.sort((a, b) => getPosition(a.points[0]) - getPosition(b.points[0]))) {
    const [start, end] = line.points;
    const previous = joinedLines.at(-1);
    if (!previous || getPosition(start) > getPosition(previous.points[1]) + MIN_LINE_LENGTH)
      joinedLines.push(line);
    else if (getPosition(end) > getPosition(previous.points[1])) previous.points[1] = end;
  }
  return joinedLines.filter(({ points }) => getDistance(points[0], points[1]) >= MIN_LINE_LENGTH);
}

/** Returns the visible edges within `bounds`. Silhouettes are heavier than creases, and structure than joinery. */
export function* drawEdges(
  { facets, depthBuffer, findNeighbors }: VisibleFacets,
  bounds: Bounds,
): Task<PolylinePrimitive[]> {
  const frame = { points: getBoundsCorners(bounds).map((corner) => toPoint3(corner, 0)) };
  const linesByKey = new Map<string, PolylinePrimitive[]>();

  function addEdge(edge: Segment, facet: Facet): void {
    const inside = getCoveredInterval(toPoint3(edge[0], 0), toPoint3(edge[1], 0), frame);
    if (!inside) return;
    const points = [inside.start, inside.end].map((ratio) => interpolatePoint(edge[0], edge[1], ratio));
    if (getDotProduct(getDirection(edge[0], edge[1]), SORT_DIRECTION) < 0) points.reverse();
    const lineWeight = getLineWeight(edge, facet, depthBuffer);
    const line: PolylinePrimitive = { type: 'polyline', layer: facet.solid.layer, points, lineWeight };
    const key = getLineKey(line);
    const lines = linesByKey.get(key) ?? [];
    lines.push(line);
    linesByKey.set(key, lines);
  }

  for (let index = 0; index < facets.length; index++) {
    const facet = facets[index];
    getVisibleEdges(facet, findNeighbors(facet)).forEach((edge) => addEdge(edge, facet));
    if (index % ITEMS_PER_STEP === 0) yield index / facets.length;
  }
  const batches = splitIntoBatches([...linesByKey.values()], ITEMS_PER_STEP);
  const lines = yield* runSubtask(
    flatMapInSteps(batches, (batch) => batch.flatMap(joinLines)),
    1,
    1,
  );
  // Renderers draw consecutive lines of one style as one path.
  return [...groupItems(lines, ({ layer, lineWeight }) => layer + lineWeight).values()].flat();
}
