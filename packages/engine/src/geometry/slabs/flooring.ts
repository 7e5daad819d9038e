import { getUnitVector } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { Room } from '../../model/schemas/roomSchema';
import type { Face } from '../solids/solid';

/** Turns the texture on top of a prism, which is the first of its faces, to the flooring direction of `room`. */
export function orientFlooring({ floorAngle }: Room, [top, ...otherFaces]: Face[]): Face[] {
  return [floorAngle ? { ...top, textureAxis: toPoint3(getUnitVector(floorAngle), 0) } : top, ...otherFaces];
}
