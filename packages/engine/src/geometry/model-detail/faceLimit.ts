import { sumBy } from '../../foundation/math/scalar';
import type { Solid } from '../solids/solid';

/** Enough for the flat faces of `MAX_WALL_COUNT` walls with their slabs and a window in each. */
const MAX_FACE_COUNT = 500_000;

export class ModelTooLargeError extends Error {
  constructor(unitName: string, maxCount: number) {
    super(`The model exceeds the limit of ${maxCount} ${unitName}`);
  }
}

/** Returns a function that adds up the faces of its solids, and throws `ModelTooLargeError` past `maxFaceCount`. */
export function createFaceCounter(maxFaceCount: number = MAX_FACE_COUNT): (solids: Solid[]) => void {
  let faceCount = 0;
  return (solids) => {
    faceCount += sumBy(solids, (solid) => solid.faces.length);
    if (faceCount > maxFaceCount) throw new ModelTooLargeError('faces', maxFaceCount);
  };
}
