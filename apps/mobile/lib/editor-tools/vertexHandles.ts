import {
  type Command,
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoint,
  type Point,
} from '@atrio/engine';

import type { EditorContext } from './editorTool';
import type { DragResult, ElementHandle } from './elementHandle';
import type { PathShape } from './pathInput';
import { createLengthLabel, createLinePreview, createOutlinePreview } from './previewShapes';
import { snapPointer } from './snapPointer';
import { getTouchRadius } from './touchTarget';

export interface EditablePath {
  points: Point[];
  shape: PathShape;
  createCommand: (points: Point[]) => Command;
}

/** An edge has a midpoint handle if it is this many touch radii long. */
const MIN_SPLIT_EDGE_RADII = 4;
/** The cosine of 15°. A path that turns by less at a vertex has no corner there. */
const MIN_CURVE_COSINE = 0.966;

function getNeighbors({ points, shape }: EditablePath, index: number): Point[] {
  if (shape === 'polygon') {
    return [points[(index + points.length - 1) % points.length], points[(index + 1) % points.length]];
  }
  return points.filter((_, otherIndex) => Math.abs(otherIndex - index) === 1);
}

/** Returns true if the vertex at `index` is no corner and both its neighbors are within the touch radius. */
function isDenseCurveVertex(path: EditablePath, index: number, context: EditorContext): boolean {
  const point = path.points[index];
  const neighbors = getNeighbors(path, index).filter(
    (neighbor) => getDistance(neighbor, point) < getTouchRadius(context),
  );
  if (neighbors.length < 2) return false;
  return (
    getDotProduct(getDirection(neighbors[0], point), getDirection(point, neighbors[1])) > MIN_CURVE_COSINE
  );
}

function dragVertex(path: EditablePath, index: number, target: Point, context: EditorContext): DragResult {
  const neighbors = getNeighbors(path, index);
  const snap = snapPointer(target, context, { origin: neighbors[0] });
  const isRemoved =
    path.points.length > (path.shape === 'polygon' ? 3 : 2) &&
    neighbors.some((neighbor) => getDistance(neighbor, target) < getTouchRadius(context) / 2);
  const points = [
    ...path.points.slice(0, index),
    ...(isRemoved ? [] : [snap.point]),
    ...path.points.slice(index + 1),
  ];
  const primitives = [path.shape === 'polygon' ? createOutlinePreview(points) : createLinePreview(points)];
  const labels = neighbors.map((neighbor) => createLengthLabel(neighbor, snap.point, context.displayFormat));
  return {
    command: path.createCommand(points),
    preview: isRemoved ? { primitives } : { primitives, labels, snap },
  };
}

/**
 * Returns a handle for each vertex and one that inserts a vertex in each long edge.
 * Dropping a vertex on its neighbor removes it. The vertices of a curve have handles only at a zoom that separates them.
 */
export function createVertexHandles(path: EditablePath, context: EditorContext): ElementHandle[] {
  const { points, shape } = path;
  const vertexHandles = points.map((position, index): ElementHandle => ({
    type: 'vertex',
    position,
    getDragResult: (target) => dragVertex(path, index, target, context),
  }));
  const edgeStarts = shape === 'polygon' ? points : points.slice(0, -1);
  const midpointHandles = edgeStarts.flatMap((start, index): ElementHandle[] => {
    const end = points[(index + 1) % points.length];
    if (getDistance(start, end) < MIN_SPLIT_EDGE_RADII * getTouchRadius(context)) return [];
    const position = interpolatePoint(start, end, 0.5);
    const splitPath = {
      ...path,
      points: [...points.slice(0, index + 1), position, ...points.slice(index + 1)],
    };
    return [
      {
        type: 'midpoint',
        position,
        getDragResult: (target) => dragVertex(splitPath, index + 1, target, context),
      },
    ];
  });
  return [
    ...vertexHandles.filter((_, index) => !isDenseCurveVertex(path, index, context)),
    ...midpointHandles,
  ];
}
