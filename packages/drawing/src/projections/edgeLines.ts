import {
  type Bounds,
  getBoundsCorners,
  intersectIntervals,
  type Interval,
  type Layer,
  type Point,
  runSubtask,
  type Task,
} from '@atrio/engine';

import type { LineWeight, PolylinePrimitive } from '../primitives/primitive';
import { createHalfPlanes, getCoveredInterval } from './convexPolygon';
import type { DepthBuffer } from './depthBuffer';
import { collectEdges, type Edge } from './facetEdges';
import { LineMerger } from './lineMerger';
import { getProjectedDistance, interpolateViewPoint } from './viewPlane';
import { findVisibleParts } from './visibleEdges';
import type { VisibleFacets } from './visibleFacets';

const SILHOUETTE_LAYERS: ReadonlySet<Layer> = new Set([
  'walls',
  'slabs',
  'roofs',
  'ramps',
  'elevators',
  'objects',
]);
const STRUCTURE_LAYERS: ReadonlySet<Layer> = new Set([
  'walls',
  'slabs',
  'roofs',
  'ramps',
  'stairs',
  'elevators',
  'terrain',
]);
/** An edge is a silhouette if the surface beyond it is at least this much farther away, in meters. */
const MIN_SILHOUETTE_DEPTH = 1;
const EDGES_PER_STEP = 40;
/** The progress at which each stage ends. */
const STAGE_ENDS = { collection: 0.3, clipping: 0.9 };

/** Tests the middle of `part`, which is in meters from the start of `edge`. */
function isSilhouette({ start, end, twin }: Edge, part: Interval, depthBuffer: DepthBuffer): boolean {
  if (twin) return false;
  const length = getProjectedDistance(start, end);
  const { 0: x, 1: y, 2: depth } = interpolateViewPoint(start, end, (part.start + part.end) / 2 / length);
  const factor = depthBuffer.spacing / length;
  const outsidePoint: Point = [x + (end[1] - start[1]) * factor, y - (end[0] - start[0]) * factor];
  return depthBuffer.getDepth(outsidePoint) > depth + MIN_SILHOUETTE_DEPTH;
}

/** An edge between structure and something else belongs to the structure. */
function getEdgeLayer({ facet, twin }: Edge): Layer {
  return twin && !STRUCTURE_LAYERS.has(facet.solid.layer) ? twin.solid.layer : facet.solid.layer;
}

function getLineWeight(edge: Edge, part: Interval, depthBuffer: DepthBuffer): LineWeight {
  const layer = getEdgeLayer(edge);
  if (SILHOUETTE_LAYERS.has(layer) && isSilhouette(edge, part, depthBuffer)) return 'medium';
  return STRUCTURE_LAYERS.has(layer) ? 'thin' : 'hairline';
}

/** Returns the visible edges within `bounds`. Silhouettes are heavier than creases, and structure than joinery. */
export function* drawEdges(
  { facets, depthBuffer }: VisibleFacets,
  bounds: Bounds,
): Task<PolylinePrimitive[]> {
  const frame = createHalfPlanes(getBoundsCorners(bounds));
  const merger = new LineMerger();

  function addParts(edge: Edge, parts: Interval[]): void {
    const { start, end } = edge;
    const inside = getCoveredInterval(start, end, frame);
    if (!inside) return;
    const length = getProjectedDistance(start, end);
    const limits = { start: inside.start * length, end: inside.end * length };
    parts.forEach((part) => {
      const style = { layer: getEdgeLayer(edge), lineWeight: getLineWeight(edge, part, depthBuffer) };
      merger.addPart(start, end, intersectIntervals(part, limits), style);
    });
  }

  const { collection, clipping } = STAGE_ENDS;
  const edges = yield* runSubtask(collectEdges(facets), 0, collection);
  for (let index = 0; index < edges.length; index++) {
    const parts = findVisibleParts(edges[index]);
    if (parts.length > 0) addParts(edges[index], parts);
    if (index % EDGES_PER_STEP === 0) yield collection + ((clipping - collection) * index) / edges.length;
  }
  return yield* runSubtask(merger.drawLines(), clipping, 1);
}
