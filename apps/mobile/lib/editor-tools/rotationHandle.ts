import {
  type Command,
  getDotProduct,
  getUnitVector,
  getVectorAngle,
  normalizeDegrees,
  offsetPoint,
  type Point,
  rotatePoint,
  roundToStep,
  subtractVectors,
} from '@atrio/engine';

import type { EditorContext, ToolPreview } from './editorTool';
import type { ElementHandle } from './elementHandle';
import { createOutlinePreview } from './previewShapes';

export interface RotatableShape {
  center: Point;
  /** Current rotation in degrees; 0 for a shape that stores only its vertices. */
  rotation: number;
  outline: Point[];
  createCommand: (rotation: number) => Command;
  /** Replaces the preview of the rotated outline. */
  createPreview?: (rotation: number) => ToolPreview;
}

const ROTATION_STEP_DEGREES = 15;
const HANDLE_GAP_POINTS = 24;

/** Returns a handle beyond the shape's local +y edge that rotates it in 15° steps. */
export function createRotationHandle(shape: RotatableShape, context: EditorContext): ElementHandle {
  const { center, outline } = shape;
  const direction = getUnitVector(shape.rotation + 90);
  const extent = Math.max(
    ...outline.map((point) => getDotProduct(subtractVectors(point, center), direction)),
  );
  return {
    type: 'rotation',
    position: offsetPoint(center, direction, extent + HANDLE_GAP_POINTS * context.metersPerPoint),
    getDragResult: (target) => {
      const angle = getVectorAngle(subtractVectors(target, center)) - 90;
      const rotation = normalizeDegrees(roundToStep(angle, ROTATION_STEP_DEGREES));
      const rotatedOutline = outline.map((point) => rotatePoint(point, rotation - shape.rotation, center));
      return {
        command: shape.createCommand(rotation),
        preview: {
          ...(shape.createPreview?.(rotation) ?? { primitives: [createOutlinePreview(rotatedOutline)] }),
          labels: [{ text: `${rotation}°`, position: center }],
        },
      };
    },
  };
}
