import {
  type Command,
  findMinimum,
  getDirection,
  getDotProduct,
  getOutwardNormal,
  getPolygonEdges,
  getUnitVector,
  getVectorAngle,
  normalizeDegrees,
  offsetPoint,
  orientCounterClockwise,
  type Point,
  roundCoordinate,
  roundToStep,
  toRadians,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { ElementHandle } from '../elementHandle';
import { createLinePreview } from '../previewShapes';

interface SlopedShape {
  center: Point;
  outline: Point[];
  /** Downhill direction in degrees from +x. */
  direction: number;
  createCommand: (direction: number) => Command;
}

const HANDLE_DISTANCE_POINTS = 40;
const DIRECTION_STEP_DEGREES = 15;
const MIN_EDGE_SNAP_COSINE = Math.cos(toRadians(DIRECTION_STEP_DEGREES / 2));

/** Snaps to the normal of an edge of `outline`, or else to a 15° step. */
function snapDirection(vector: Point, outline: Point[]): number {
  const normals = getPolygonEdges(orientCounterClockwise(outline)).map(getOutwardNormal);
  const normal = findMinimum(
    normals,
    (candidate) => -getDotProduct(candidate, vector),
    -MIN_EDGE_SNAP_COSINE,
  );
  return normalizeDegrees(
    normal
      ? roundCoordinate(getVectorAngle(normal))
      : roundToStep(getVectorAngle(vector), DIRECTION_STEP_DEGREES),
  );
}

/** Returns a handle downhill of the shape's center that turns its slope. */
export function createDirectionHandle(shape: SlopedShape, context: EditorContext): ElementHandle {
  const { center, outline } = shape;
  const getPosition = (direction: number): Point =>
    offsetPoint(center, getUnitVector(direction), HANDLE_DISTANCE_POINTS * context.metersPerPoint);
  return {
    type: 'rotation',
    position: getPosition(shape.direction),
    getDragResult: (target) => {
      const direction = snapDirection(getDirection(center, target), outline);
      const position = getPosition(direction);
      return {
        command: shape.createCommand(direction),
        preview: { primitives: [createLinePreview([center, position])], vertices: [position] },
      };
    },
  };
}
