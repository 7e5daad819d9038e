import {
  addVectors,
  clampValue,
  getAxisScale,
  getDotProduct,
  getObjectSize,
  MAX_OBJECT_SCALE,
  MIN_OBJECT_SCALE,
  type PlacedObject,
  type Point,
  rotatePoint,
  roundPoint,
  roundToStep,
  subtractVectors,
} from '@atrio/engine';

import { formatFootprint } from '@/lib/catalog/formatFootprint';

import type { EditorContext } from '../editorTool';
import type { ElementHandle } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createObjectDragResult } from './objectPreview';

type ScaleChanges = Partial<Pick<PlacedObject, 'scale' | 'axisScale'>>;

/** Directions in the frame of an object. */
const LEFT: Point = [-1, 0];
const RIGHT: Point = [1, 0];
const FRONT: Point = [0, -1];
const FRONT_RIGHT: Point = [1, -1];

/** Handles stand off the outline, so that a drag inside it moves the object. */
const HANDLE_GAP_POINTS = 14;
/** An edge has a handle only if the object's width and depth are both this long on screen. */
const MIN_STRETCH_POINTS = 44;

/** Returns a handle on the edge or corner at `direction`. A drag leaves the opposite edge or corner in place. */
function createSizeHandle(
  object: PlacedObject,
  direction: Point,
  getScaleChanges: (growth: Point) => ScaleChanges,
  context: EditorContext,
): ElementHandle {
  const size = getObjectSize(object);
  const gap = HANDLE_GAP_POINTS * context.metersPerPoint;
  const getPlanPoint = (widthOffset: number, depthOffset: number): Point =>
    addVectors(
      [object.x, object.y],
      rotatePoint([direction[0] * widthOffset, direction[1] * depthOffset], object.rotation),
    );
  const position = getPlanPoint(size.width / 2 + gap, size.depth / 2 + gap);
  return {
    type: 'size',
    position,
    getDragResult: (target) => {
      const offset = rotatePoint(subtractVectors(target, position), -object.rotation);
      const changes = getScaleChanges([offset[0] * direction[0], offset[1] * direction[1]]);
      const nextSize = getObjectSize({ ...object, ...changes });
      const center = roundPoint(
        getPlanPoint((nextSize.width - size.width) / 2, (nextSize.depth - size.depth) / 2),
      );
      const labels = [{ text: formatFootprint(nextSize, context.displayFormat), position: center }];
      return createObjectDragResult(object, { ...changes, x: center[0], y: center[1] }, { labels }, context);
    },
  };
}

/** Returns a corner handle that scales `object` in proportion and, at a close zoom, edge handles that stretch it. */
export function createSizeHandles(object: PlacedObject, context: EditorContext): ElementHandle[] {
  const { width, depth } = getObjectSize(object);
  const step = getSnapStep(context.displayFormat.unitSystem, context.metersPerPoint);
  const snapLength = (length: number): number => Math.max(step, roundToStep(length, step));
  const scaleUniformly = (growth: Point): ScaleChanges => {
    const ratio = 1 + getDotProduct(growth, [width, depth]) / (width ** 2 + depth ** 2);
    const longestSide = Math.max(width, depth);
    const scale = (object.scale * snapLength(ratio * longestSide)) / longestSide;
    return { scale: clampValue(scale, MIN_OBJECT_SCALE, MAX_OBJECT_SCALE) };
  };
  const stretchWidth = (growth: Point): ScaleChanges => ({
    axisScale: getAxisScale(object, { width: snapLength(width + growth[0]) }),
  });
  const stretchDepth = (growth: Point): ScaleChanges => ({
    axisScale: getAxisScale(object, { depth: snapLength(depth + growth[1]) }),
  });

  const cornerHandle = createSizeHandle(object, FRONT_RIGHT, scaleUniformly, context);
  if (Math.min(width, depth) < MIN_STRETCH_POINTS * context.metersPerPoint) return [cornerHandle];
  return [
    cornerHandle,
    createSizeHandle(object, LEFT, stretchWidth, context),
    createSizeHandle(object, RIGHT, stretchWidth, context),
    createSizeHandle(object, FRONT, stretchDepth, context),
  ];
}
