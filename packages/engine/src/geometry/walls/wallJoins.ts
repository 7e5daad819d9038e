import { normalizeDegrees, roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import {
  getCrossProduct,
  getDotProduct,
  getVectorAngle,
  subtractVectors,
} from '../../foundation/math/vector';
import type { Endpoint, WallBody } from './wallGraph';

/** An outer corner is beveled when its miter is longer than this many half thicknesses. */
const MITER_LIMIT = 4;
const ANGLE_STEP = 0.001;
const COLLINEAR_SINE = 1e-5;
/** A wall that meets another at a smaller sine keeps its square end. */
const MIN_ABUTMENT_SINE = 0.25;

function setCut(endpoint: Endpoint, left: number, right: number): void {
  endpoint.left = left;
  endpoint.center = (left + right) / 2;
  endpoint.right = right;
}

/** Cuts both walls along the line through their junction that is perpendicular to the bisector of their angle. */
function bevelCorner(first: Endpoint, second: Endpoint, sine: number, cosine: number): void {
  const halfAngleTangent = Math.abs(sine) / (1 + cosine);
  first.left = first.body.halfThickness * halfAngleTangent;
  second.right = second.body.halfThickness * halfAngleTangent;
}

/** Joins the left face of `first` to the right face of `second`, the next wall counter-clockwise. */
function miterCorner(first: Endpoint, second: Endpoint): void {
  const sine = getCrossProduct(first.direction, second.direction);
  if (Math.abs(sine) < COLLINEAR_SINE) return;
  const cosine = getDotProduct(first.direction, second.direction);
  const firstHalf = first.body.halfThickness;
  const secondHalf = second.body.halfThickness;
  const firstDistance = (secondHalf + firstHalf * cosine) / sine;
  const secondDistance = (firstHalf + secondHalf * cosine) / sine;

  if (firstDistance * secondDistance < 0) {
    // The walls are almost collinear, so the face of the thinner wall meets the square end of the thicker one.
    if (firstHalf < secondHalf) first.left = (-firstHalf * sine) / cosine;
    else second.right = (-secondHalf * sine) / cosine;
  } else if (Math.min(firstDistance, secondDistance) < -MITER_LIMIT * Math.max(firstHalf, secondHalf)) {
    bevelCorner(first, second, sine, cosine);
  } else if (firstDistance <= first.body.length / 2 && secondDistance <= second.body.length / 2) {
    first.left = firstDistance;
    second.right = secondDistance;
  }
}

/** Returns true if `host` has a flat face as high as `body` and is not itself cut off at `body`. */
function canCoverEnd(host: WallBody, body: WallBody): boolean {
  return (
    host.wall.buildingSystem !== 'log' &&
    host.wall.height >= body.wall.height - TOLERANCE &&
    host.endpoints[0].abuttedBody !== body &&
    host.endpoints[1].abuttedBody !== body
  );
}

/** Cuts `endpoint` off at the near face of `host`, if that face extended by `margin` covers the whole cut. */
function abutEndpoint(endpoint: Endpoint, host: WallBody, margin: number): boolean {
  const { body, direction } = endpoint;
  const sine = getCrossProduct(host.direction, direction);
  if (Math.abs(sine) < MIN_ABUTMENT_SINE || !canCoverEnd(host, body)) return false;

  const cosine = getDotProduct(host.direction, direction);
  const position = subtractVectors(endpoint.point, host.endpoints[0].point);
  const hostDistance = getDotProduct(host.direction, position);
  const hostOffset = getCrossProduct(host.direction, position);
  const center = (Math.sign(sine) * host.halfThickness - hostOffset) / sine;
  const skew = (body.halfThickness * cosine) / sine;
  const contactCenter = hostDistance + center * cosine;
  const contactRadius = body.halfThickness / Math.abs(sine);
  const isOnFace =
    contactCenter - contactRadius >= -margin && contactCenter + contactRadius <= host.length + margin;
  if (!isOnFace || center + Math.abs(skew) > body.length / 2) return false;

  setCut(endpoint, center - skew, center + skew);
  endpoint.abuttedBody = host;
  return true;
}

function isContinuation(first: Endpoint, second: Endpoint): boolean {
  return (
    first.body.halfThickness === second.body.halfThickness &&
    getDotProduct(first.direction, second.direction) < 0 &&
    Math.abs(getCrossProduct(first.direction, second.direction)) < COLLINEAR_SINE
  );
}

/** Lets the first collinear pair of `endpoints` run through the junction with square ends, and returns one of the two. */
function linkCollinearPair(endpoints: Endpoint[]): Endpoint | null {
  for (let firstIndex = 0; firstIndex < endpoints.length; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < endpoints.length; secondIndex++) {
      const first = endpoints[firstIndex];
      const second = endpoints[secondIndex];
      if (!isContinuation(first, second)) continue;
      first.continuation = second;
      second.continuation = first;
      return first;
    }
  }
  return null;
}

/** Cuts `endpoint` square if it is part of the collinear pair of `throughEnd`, or else at the pair's face. */
function cutAtPair(endpoint: Endpoint, throughEnd: Endpoint): boolean {
  if (!endpoint.continuation)
    return abutEndpoint(endpoint, throughEnd.body, throughEnd.continuation?.body.length ?? 0);
  setCut(endpoint, 0, 0);
  return true;
}

/** Returns the counter-clockwise angle in degrees, rounded so that walls inside each other keep their order. */
function getAngleFrom(reference: Endpoint, { direction }: Endpoint): number {
  return normalizeDegrees(
    roundToStep(getVectorAngle(direction) - getVectorAngle(reference.direction), ANGLE_STEP),
  );
}

function miterEndpoints(endpoints: Endpoint[]): void {
  const [reference] = endpoints;
  if (endpoints.length > 2) endpoints.sort((a, b) => getAngleFrom(reference, a) - getAngleFrom(reference, b));
  endpoints.forEach((endpoint) => setCut(endpoint, 0, 0));
  endpoints.forEach((endpoint, index) => miterCorner(endpoint, endpoints[(index + 1) % endpoints.length]));
}

function joinEqualHeights(endpoints: Endpoint[]): void {
  const throughEnd = linkCollinearPair(endpoints);
  if (throughEnd && endpoints.every((endpoint) => cutAtPair(endpoint, throughEnd))) return;
  miterEndpoints(endpoints);
  if (throughEnd) endpoints.forEach((endpoint) => cutAtPair(endpoint, throughEnd));
}

/** Joins `endpoints` so that the highest walls form the corner and no miter shows above a lower wall. */
function joinEndpoints(endpoints: Endpoint[]): void {
  const maxHeight = endpoints.reduce((height, { body }) => Math.max(height, body.wall.height), 0);
  const isLower = ({ body }: Endpoint): boolean => body.wall.height < maxHeight - TOLERANCE;
  if (!endpoints.some(isLower)) return joinEqualHeights(endpoints);

  miterEndpoints(endpoints);
  const highest = endpoints.filter((endpoint) => !isLower(endpoint));
  if (highest.length > 1) return joinEqualHeights(highest);
  const cutDistance = Math.min(highest[0].left, highest[0].center, highest[0].right);
  setCut(highest[0], cutDistance, cutDistance);
  endpoints
    .filter(isLower)
    .forEach((endpoint) => abutEndpoint(endpoint, highest[0].body, TOLERANCE - cutDistance));
}

/** Sets the end cut of each endpoint of `junction`, which lies in the bodies of `hosts`. */
export function cutJunction(junction: Endpoint[], hosts: WallBody[]): void {
  const uncutEndpoints = hosts.reduce(
    (endpoints, host) => endpoints.filter((endpoint) => !abutEndpoint(endpoint, host, TOLERANCE)),
    junction,
  );
  if (uncutEndpoints.length > 1) joinEndpoints(uncutEndpoints);
}
