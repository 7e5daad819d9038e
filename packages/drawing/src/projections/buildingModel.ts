import {
  type Bounds,
  createFaceCounter,
  flatMapInSteps,
  getBounds,
  getBoundsCorners,
  getFloorGeometry,
  getFloorSolids,
  getTerrainSolid,
  getUnitVector,
  type Point,
  prepareFloorSolids,
  type Project,
  rotatePoint,
  runSubtask,
  type Solid,
  type Task,
} from '@atrio/engine';

import { getPrincipalAngle } from '../dimensions/wallFaces';

/** A bounding box. Its plan bounds are in a frame whose x axis is rotated by some angle. */
export interface Box extends Bounds {
  minElevation: number;
  maxElevation: number;
}

export interface BoxedSolid {
  solid: Solid;
  box: Box;
}

export interface BuildingModel {
  /** The direction of most walls, in degrees within (-45, 45]. It is the x axis of every box. */
  angle: number;
  solids: BoxedSolid[];
  terrain: Solid;
}

/** Lower than the limit of a 3D model, because hidden-line removal doubles the memory of a face. */
const MAX_PROJECTED_FACE_COUNT = 350_000;

export function getSolidBox({ faces }: Solid, [cosine, sine]: Point): Box {
  const box = { ...getBounds([]), minElevation: Infinity, maxElevation: -Infinity };
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
    const { vertices } = faces[faceIndex];
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index];
      const x = vertex[0] * cosine + vertex[1] * sine;
      const y = vertex[1] * cosine - vertex[0] * sine;
      if (x < box.minX) box.minX = x;
      if (x > box.maxX) box.maxX = x;
      if (y < box.minY) box.minY = y;
      if (y > box.maxY) box.maxY = y;
      if (vertex[2] < box.minElevation) box.minElevation = vertex[2];
      if (vertex[2] > box.maxElevation) box.maxElevation = vertex[2];
    }
  }
  return box;
}

/** Returns the box around `solids`, which must not be empty. */
export function mergeBoxes(solids: BoxedSolid[]): Box {
  return solids
    .map(({ box }) => box)
    .reduce((a, b) => ({
      minX: Math.min(a.minX, b.minX),
      minY: Math.min(a.minY, b.minY),
      maxX: Math.max(a.maxX, b.maxX),
      maxY: Math.max(a.maxY, b.maxY),
      minElevation: Math.min(a.minElevation, b.minElevation),
      maxElevation: Math.max(a.maxElevation, b.maxElevation),
    }));
}

/** Returns `box` in a frame that is rotated counter-clockwise by `turnCount` right angles. */
export function rotateBox(box: Box, turnCount: number): Box {
  if (turnCount === 0) return box;
  const { minX, minY, maxX, maxY, minElevation, maxElevation } = box;
  return rotateBox(
    { minX: minY, maxX: maxY, minY: -maxX, maxY: -minX, minElevation, maxElevation },
    turnCount - 1,
  );
}

/** Returns the plan positions of the corners of `bounds`, which are in the frame of `model`. */
export function getPlanCorners(bounds: Bounds, { angle }: BuildingModel): Point[] {
  return getBoundsCorners(bounds).map((corner) => rotatePoint(corner, angle));
}

/** Collects the solids of every floor, and `sceneSolids`. */
export function* createBuildingModel(project: Project, sceneSolids: Solid[]): Task<BuildingModel> {
  const countFaces = createFaceCounter(MAX_PROJECTED_FACE_COUNT);
  countFaces(sceneSolids);
  yield* runSubtask(prepareFloorSolids(project, countFaces), 0, 0);
  const solids = sceneSolids.concat(...project.floors.map(({ id }) => getFloorSolids(project, id)));
  const angle = getPrincipalAngle(project.floors.flatMap(({ id }) => getFloorGeometry(project, id).walls));
  const nearestAngle = angle > 45 ? angle - 90 : angle;
  const axis = getUnitVector(nearestAngle);
  const boxTask = flatMapInSteps(solids, (solid) => [{ solid, box: getSolidBox(solid, axis) }]);
  return { angle: nearestAngle, solids: yield* boxTask, terrain: getTerrainSolid(project) };
}
