import { groupItems } from '../../foundation/math/collections';
import { subtractForms } from '../../foundation/math/linearSystem';
import { type Point3 } from '../../foundation/math/point';
import { areParallel, getCrossProduct, getLeftNormal } from '../../foundation/math/vector';
import { getCrossProduct3, getDotProduct3 } from '../../foundation/math/vector3';
import { findCornerEndpoint, getPiers, hasPiers } from '../walls/piers';
import { toWallCoordinates } from '../walls/wallAxis';
import type { WallBody, WallGraph } from '../walls/wallGraph';
import { getFaceGrowth, type Thicknesses } from './movingEdges';
import {
  getCenterLine,
  getExtension,
  getIntersectionShift,
  getJoint,
  getJointExtension,
  getStepChange,
  isInLine,
  type Joint,
  type OffsetForm,
} from './wallOffsets';

const MIN_DETERMINANT = 1e-6;

/** Returns the equations with which one translation takes all `bodies` to their new lines. */
function getTranslationEquations([body, ...otherBodies]: WallBody[]): OffsetForm[] {
  const isParallel = ({ direction }: WallBody): boolean => areParallel(direction, body.direction);
  const shifts = otherBodies
    .filter((other) => !isParallel(other))
    .map((other) => getIntersectionShift(getCenterLine(body), getCenterLine(other)));
  return [
    ...shifts.slice(1).map((shift) => subtractForms(shift, shifts[0])),
    ...otherBodies.filter(isParallel).map((other) => getStepChange(body, other)),
  ];
}

/** Like `getTranslationEquations`, for a translation with a uniform scaling. */
function getScalingEquations(bodies: WallBody[]): OffsetForm[] {
  // The offset of a line is the dot product of its row with (translation x, translation y, scale change).
  const getRow = ({ wall, direction }: WallBody): Point3 => [
    ...getLeftNormal(direction),
    -toWallCoordinates(wall, bodies[0].endpoints[0].point)[1],
  ];
  const basis = [0, 1, 2].map((third) => bodies[Math.floor((third * bodies.length) / 3)]);
  const rows = basis.map(getRow);
  const cofactors = rows.map((_, index) => getCrossProduct3(rows[(index + 1) % 3], rows[(index + 2) % 3]));
  const determinant = getDotProduct3(rows[0], cofactors[0]);
  if (Math.abs(determinant) < MIN_DETERMINANT) return getTranslationEquations(bodies);
  return bodies
    .filter((body) => !basis.includes(body))
    .map((body) => {
      const terms = basis.map((variable, index) => ({
        variable,
        coefficient: getDotProduct3(getRow(body), cofactors[index]) / determinant,
      }));
      return { terms: [{ variable: body, coefficient: -1 }, ...terms], constant: 0 };
    });
}

/** Returns the chords of each curved wall, with the walls at its ends. */
function getCurveBodies(joints: Joint[]): WallBody[][] {
  const getArcId = ({ endpoint }: Joint): string | undefined => endpoint.body.wall.arcId;
  return [...groupItems(joints.filter(getArcId), getArcId).values()].map((curveJoints) => {
    const bodies = curveJoints.flatMap(({ endpoint, crossWalls }) => [endpoint.body, ...crossWalls]);
    return [...new Set(bodies)];
  });
}

/** Returns the equations with which each curved wall stays an arc of the same sweep. */
export function getCurveEquations(joints: Joint[]): OffsetForm[] {
  return getCurveBodies(joints).flatMap(getScalingEquations);
}

/** Returns the equations with which each curved wall also keeps its radius. */
export function getRadiusEquations(joints: Joint[]): OffsetForm[] {
  return getCurveBodies(joints).flatMap(getTranslationEquations);
}

/** Returns the length of `pier` that the side wall of its corner covers with its new thickness. */
function getCornerGrowth(pier: WallBody, thicknesses: Thicknesses): number {
  const corner = findCornerEndpoint(pier);
  const sideWall = corner && getJoint(corner).crossWalls[0];
  if (!sideWall) return 0;
  return getFaceGrowth(sideWall, thicknesses) / Math.abs(getCrossProduct(pier.direction, sideWall.direction));
}

function getPierPairs(graph: WallGraph): { host: WallBody; pier: WallBody }[] {
  if (!hasPiers(graph)) return [];
  return graph.bodies.flatMap((host) =>
    getPiers(graph, host).map((wall) => ({ host, pier: graph.bodies[graph.walls.indexOf(wall)] })),
  );
}

/** Returns the equations with which each pier stays against its wall. */
export function getPierContactEquations(graph: WallGraph, thicknesses: Thicknesses): OffsetForm[] {
  return getPierPairs(graph).map(({ host, pier }) => {
    const sideSign = Math.sign(toWallCoordinates(host.wall, pier.endpoints[0].point)[1]);
    const growth = getFaceGrowth(host, thicknesses) + getFaceGrowth(pier, thicknesses);
    return { terms: getStepChange(host, pier).terms, constant: sideSign * growth };
  });
}

/** Returns the equations with which each pier keeps its width. */
export function getPierWidthEquations(graph: WallGraph, thicknesses: Thicknesses): OffsetForm[] {
  return getPierPairs(graph).map(({ pier }) => ({
    terms: pier.endpoints.flatMap((endpoint) => getJointExtension(getJoint(endpoint)).terms),
    constant: -getCornerGrowth(pier, thicknesses),
  }));
}

/**
 * Returns the equations without which `joint` would come apart: walls of three directions keep meeting in a point,
 * and a line of walls gets no step where no wall runs across to close it. Only a change of thickness hides a step.
 */
export function getJoinEquations(
  { endpoint, crossWalls, parallelWalls }: Joint,
  thicknesses: Thicknesses,
): OffsetForm[] {
  const { body } = endpoint;
  if (crossWalls.length === 0)
    return parallelWalls
      .filter((other) => thicknesses.get(other.wall.id) === thicknesses.get(body.wall.id))
      .map((other) => getStepChange(body, other));
  return crossWalls
    .filter(({ direction }) => !areParallel(direction, crossWalls[0].direction))
    .map((other) => subtractForms(getExtension(endpoint, other), getExtension(endpoint, crossWalls[0])));
}

/** Returns the equations that keep walls in line with those that continue them. Those of facades come first. */
export function getAlignmentEquations(joints: Joint[], innerWalls: ReadonlySet<WallBody>): OffsetForm[] {
  const pairs = joints.flatMap(({ endpoint, parallelWalls }) =>
    parallelWalls.filter((other) => isInLine(endpoint, other)).map((other) => [endpoint.body, other]),
  );
  const countInnerWalls = (pair: WallBody[]): number => pair.filter((body) => innerWalls.has(body)).length;
  return [0, 1, 2]
    .flatMap((innerWallCount) => pairs.filter((pair) => countInnerWalls(pair) === innerWallCount))
    .map((pair) => getStepChange(pair[0], pair[1]));
}
