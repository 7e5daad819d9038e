import type { Region } from '../../foundation/math/point';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getFaceNormal } from './faces';
import type { Face } from './solid';

/** A plane over a region of the plan. */
export interface PlanSurface {
  region: Region;
  getElevation: (x: number, y: number) => number;
}

/** Includes the 70° slope of a mansard roof. */
const MIN_UPWARD_NORMAL_Z = 0.2;

export function isUpwardFace(face: Face): boolean {
  return getFaceNormal(face)[2] > MIN_UPWARD_NORMAL_Z;
}

/** Projects a face that is not vertical onto the plan. */
export function projectFace({ vertices, holes = [] }: Pick<Face, 'vertices' | 'holes'>): PlanSurface {
  const [normalX, normalY, normalZ] = getFaceNormal({ vertices });
  const [originX, originY, originZ] = vertices[0];
  return {
    region: { polygon: vertices.map(toPlanPoint), holes: holes.map((hole) => hole.map(toPlanPoint)) },
    getElevation: (x, y) => originZ - ((x - originX) * normalX + (y - originY) * normalY) / normalZ,
  };
}
