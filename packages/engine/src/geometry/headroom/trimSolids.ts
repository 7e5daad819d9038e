import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { TOLERANCE } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { RAILING_HEIGHT } from '../railings/railing';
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

/** A trimmed solid reaches this far into the roof, so that no light shows between them. */
export const ROOF_OVERLAP = 2 * TOLERANCE;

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

/** Cuts the `solids` of a railing off under the roofs of `floor`, the highest floor that the railing reaches. */
export function trimRailingSolids(project: Project, floor: Floor, solids: Solid[]): Solid[] {
  return getLowestRoofBase(project, floor.id) < RAILING_HEIGHT
    ? trimSolids(solids, getRoofUndersides(project, floor.id), floor.elevation)
    : solids;
}
