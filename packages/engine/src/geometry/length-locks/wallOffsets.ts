import { findMinimum } from '../../foundation/math/collections';
import {
  createVariableForm,
  evaluateForm,
  scaleForm,
  subtractForms,
  type LinearForm,
} from '../../foundation/math/linearSystem';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import {
  areParallel,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../../foundation/math/vector';
import { toWallCoordinates } from '../walls/wallAxis';
import type { Endpoint, WallBody } from '../walls/wallGraph';
import { getNeighbors } from '../walls/wallMotion';

/** A wall stands for the distance that it moves to its left, and a free end for the distance that it extends. */
export type OffsetVariable = WallBody | Endpoint;
export type OffsetForm = LinearForm<OffsetVariable>;
export type Offsets = ReadonlyMap<OffsetVariable, number>;

/** A line that keeps its `direction` and moves to its left by `offset`. */
export interface MovingLine {
  direction: Point;
  offset: OffsetForm;
}

/** An endpoint with the walls that it is joined to. */
export interface Joint {
  endpoint: Endpoint;
  crossWalls: WallBody[];
  parallelWalls: WallBody[];
}

/** A wall that ends in the side of another at a smaller sine lies along it, and would slide far to follow it. */
const MIN_ABUTMENT_SINE = 0.1;

function isAbutting(a: WallBody, b: WallBody): boolean {
  return Math.abs(getCrossProduct(a.direction, b.direction)) >= MIN_ABUTMENT_SINE;
}

function isInJunction({ junction }: Endpoint, body: WallBody): boolean {
  return junction.some((member) => member.body === body);
}

export function getJoint(endpoint: Endpoint): Joint {
  const neighbors = getNeighbors(endpoint);
  const parallelWalls = neighbors.filter((body) =>
    isInJunction(endpoint, body)
      ? areParallel(body.direction, endpoint.direction)
      : !isAbutting(endpoint.body, body),
  );
  return { endpoint, crossWalls: neighbors.filter((body) => !parallelWalls.includes(body)), parallelWalls };
}

/** Returns the center line of `body`, oriented like `heading`. */
export function getCenterLine(body: WallBody, heading: Point = body.direction): MovingLine {
  const coefficient = getDotProduct(body.direction, heading) < 0 ? -1 : 1;
  return {
    direction: scaleVector(body.direction, coefficient),
    offset: { terms: [{ variable: body, coefficient }], constant: 0 },
  };
}

/** Returns the distance that the intersection of two lines moves along `line`. */
export function getIntersectionShift(line: MovingLine, crossLine: MovingLine): OffsetForm {
  const cosine = getDotProduct(line.direction, crossLine.direction);
  const sine = getCrossProduct(crossLine.direction, line.direction);
  return scaleForm(subtractForms(crossLine.offset, scaleForm(line.offset, cosine)), 1 / sine);
}

/** Returns the distance that `endpoint` extends to follow `crossWall`. */
export function getExtension({ body, direction }: Endpoint, crossWall: WallBody): OffsetForm {
  return getIntersectionShift(getCenterLine(body, scaleVector(direction, -1)), getCenterLine(crossWall));
}

/** Returns the distance that an end without a wall across it extends. The walls that continue it give way. */
function getFreeExtension({ endpoint, parallelWalls }: Joint): OffsetForm {
  const [variable] = parallelWalls
    .flatMap(
      ({ endpoints }) => findMinimum(endpoints, ({ point }) => getDistance(point, endpoint.point)) ?? [],
    )
    .concat(endpoint)
    .sort((a, b) => (a.body.wall.id < b.body.wall.id ? -1 : 1));
  const coefficient = Math.sign(getDotProduct(variable.direction, endpoint.direction));
  return { terms: [{ variable, coefficient }], constant: 0 };
}

/** Returns the distance that the end of `joint` extends, which follows the first wall across it if there is one. */
export function getJointExtension(joint: Joint): OffsetForm {
  const { endpoint, crossWalls } = joint;
  return crossWalls.length > 0 ? getExtension(endpoint, crossWalls[0]) : getFreeExtension(joint);
}

/** Returns the change of the distance between the center lines of two parallel walls. */
export function getStepChange(body: WallBody, parallelWall: WallBody): OffsetForm {
  return subtractForms(createVariableForm(body), getCenterLine(parallelWall, body.direction).offset);
}

/** Returns true if the thinner of two joined, parallel walls lies between the faces of the thicker one. */
export function isInLine({ body, point }: Endpoint, parallelWall: WallBody): boolean {
  const step = Math.abs(toWallCoordinates(parallelWall.wall, point)[1]);
  return step <= Math.abs(body.halfThickness - parallelWall.halfThickness) + TOLERANCE;
}

/** Returns the extension with which a wall still reaches all walls across its end and all that end in its side. */
function getReachingExtension({ endpoint, crossWalls }: Joint, offsets: Offsets): number {
  const { body, point, direction } = endpoint;
  const sideContacts = body.hostedEndpoints
    .filter((hosted) => isAbutting(hosted.body, body))
    .map((hosted) => ({
      crossWall: hosted.body,
      position: getDotProduct(subtractVectors(point, hosted.point), direction),
    }));
  const contacts = crossWalls
    .filter((crossWall) => !sideContacts.some((contact) => contact.crossWall === crossWall))
    .map((crossWall) => ({ crossWall, position: 0 }))
    .concat(sideContacts);
  const nextPositions = contacts.map(
    ({ crossWall, position }) => position + evaluateForm(getExtension(endpoint, crossWall), offsets),
  );
  return Math.max(...nextPositions) - Math.max(...contacts.map(({ position }) => position));
}

function getDisplacement({ body, direction }: Endpoint, extension: number, offsets: Offsets): Point {
  return offsetPoint(
    scaleVector(getLeftNormal(body.direction), offsets.get(body) ?? 0),
    direction,
    -extension,
  );
}

/** Returns the vector by which the endpoint of `joint` moves, so that its wall keeps its direction and its joins. */
export function getJointDisplacement(joint: Joint, offsets: Offsets): Point {
  const { endpoint, crossWalls, parallelWalls } = joint;
  const { body, junction } = endpoint;
  const staysContinued = parallelWalls.some(
    (other) =>
      isInJunction(endpoint, other) &&
      Math.abs(evaluateForm(getStepChange(body, other), offsets)) < TOLERANCE,
  );
  if (crossWalls.length === 0) {
    // Walls that are only nearly parallel would drift apart if each moved along its own normal.
    const leader = staysContinued ? junction[0] : endpoint;
    return getDisplacement(leader, evaluateForm(getFreeExtension(getJoint(leader)), offsets), offsets);
  }
  const extension = staysContinued
    ? evaluateForm(getExtension(endpoint, crossWalls[0]), offsets)
    : getReachingExtension(joint, offsets);
  return getDisplacement(endpoint, extension, offsets);
}
