import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { toPlanPoint } from '../../foundation/math/vector3';
import { type Floor, MAX_KNEE_WALL_HEIGHT } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { ROOF_OVERLAP } from '../roofs/gableWallSolids';
import { clipFaces } from '../solids/clipFaces';
import type { Face, Solid } from '../solids/solid';
import {
  type HeightPlane,
  type RoofUnderside,
  findUndersideAt,
  getLowestRoofBase,
  getPlaneHeight,
  getRoofUndersides,
} from './roofUndersides';

/** Returns the part of the closed polyhedron `faces` that is under all `planes`. */
export function clipBelowPlanes(
  faces: Face[],
  planes: HeightPlane[],
  floorElevation: number,
  capMaterialId: string,
): Face[] {
  return planes.reduce(
    (remainder, plane) =>
      clipFaces(
        remainder,
        (vertex) => floorElevation + getPlaneHeight(plane, vertex) + ROOF_OVERLAP - vertex[2],
        capMaterialId,
      ),
    faces,
  );
}

const trimSolids = memoizeByReference(
  (solids: Solid[], undersides: RoofUnderside[], floorElevation: number): Solid[] =>
    solids.flatMap((solid) => {
      const piercedPlanes = solid.faces
        .flatMap((face) => face.vertices)
        .flatMap((vertex) => {
          const plane = findUndersideAt(undersides, toPlanPoint(vertex))?.plane;
          return plane && floorElevation + getPlaneHeight(plane, vertex) < vertex[2] ? plane : [];
        });
      const faces = clipBelowPlanes(
        solid.faces,
        [...new Set(piercedPlanes)],
        floorElevation,
        solid.faces[0].materialId,
      );
      return faces.length > 0 ? { ...solid, faces } : [];
    }),
);

/** Cuts off the `solids` of a railing or a shaft under the low roofs of `floor`, the highest floor that they reach. */
export function trimSolidsAtRoofs(project: Project, floor: Floor, solids: Solid[]): Solid[] {
  return getLowestRoofBase(project, floor.id) <= MAX_KNEE_WALL_HEIGHT
    ? trimSolids(solids, getRoofUndersides(project, floor.id), floor.elevation)
    : solids;
}
