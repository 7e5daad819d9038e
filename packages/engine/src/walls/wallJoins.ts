import { TOLERANCE } from '../math/scalar';
import { getCrossProduct, getDotProduct } from '../math/vector';
import { toWallCoordinates } from './wallAxis';
import type { Endpoint, WallBody } from './wallGraph';

/** An outer corner is beveled when its miter is longer than this many half thicknesses. */
const MITER_LIMIT = 4;
const COLLINEAR_SINE = 1e-5;
/** A wall that meets another at a smaller sine keeps its square end. */
const MIN_ABUTMENT_SINE = 0.25;

function setCut(endpoint: Endpoint, left: number, right: number): void {
  endpoint.left = left;
  endpoint.center = (left + right) / 2;
  endpoint.right = right;
}

/** Cuts both walls along one line that is perpendicular to the bisector of their acute angle. */
function bevelCorner(first: Endpoint, second: Endpoint, cosine: number): void {
  const halfAngle = Math.acos(Math.min(cosine, 1)) / 2;
  const center = -Math.max(first.body.halfThickness, second.body.halfThickness) / Math.cos(halfAngle);
  first.center = center;
  second.center = center;
  first.left = center + first.body.halfThickness * Math.tan(halfAngle);
  second.right = center + second.body.halfThickness * Math.tan(halfAngle);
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
    bevelCorner(first, second, cosine);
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
  const [hostDistance, hostOffset] = toWallCoordinates(host.wall, endpoint.point);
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

/** Lets the first collinear pair of the mitered `endpoints` run through the junction with square ends. */
function joinCollinearPair(endpoints: Endpoint[]): void {
  for (let firstIndex = 0; firstIndex < endpoints.length; firstIndex++) {
    const first = endpoints[firstIndex];
    const second = endpoints.find((endpoint) => isContinuation(first, endpoint));
    if (!second) continue;
    setCut(first, 0, 0);
    setCut(second, 0, 0);
    first.continuation = second;
    second.continuation = first;
    endpoints.forEach((endpoint) => {
      if (!endpoint.continuation) abutEndpoint(endpoint, first.body, second.body.length);
    });
    return;
  }
}

function miterEndpoints(endpoints: Endpoint[]): void {
  endpoints.forEach((endpoint) => setCut(endpoint, 0, 0));
  endpoints.forEach((endpoint, index) => miterCorner(endpoint, endpoints[(index + 1) % endpoints.length]));
}

/** Joins `endpoints`, sorted counter-clockwise. The highest walls form the corner, so no miter shows above a lower wall. */
function joinEndpoints(endpoints: Endpoint[]): void {
  miterEndpoints(endpoints);
  const maxHeight = endpoints.reduce((height, { body }) => Math.max(height, body.wall.height), 0);
  const lower = endpoints.filter(({ body }) => body.wall.height < maxHeight - TOLERANCE);
  if (lower.length === 0) return joinCollinearPair(endpoints);

  const highest = endpoints.filter((endpoint) => !lower.includes(endpoint));
  if (highest.length > 1) return joinEndpoints(highest);
  const cutDistance = Math.min(highest[0].left, highest[0].center, highest[0].right);
  setCut(highest[0], cutDistance, cutDistance);
  lower.forEach((endpoint) => abutEndpoint(endpoint, highest[0].body, TOLERANCE - cutDistance));
}

function getEndpointAngle({ direction }: Endpoint): number {
  return Math.atan2(direction[1], direction[0]);
}

/** Sets the end cut of each endpoint of `junction`. */
export function cutJunction(junction: Endpoint[]): void {
  const uncutEndpoints = junction.filter(
    (endpoint) => !endpoint.hosts.some((host) => abutEndpoint(endpoint, host, TOLERANCE)),
  );
  if (uncutEndpoints.length > 1) {
    joinEndpoints(uncutEndpoints.sort((a, b) => getEndpointAngle(a) - getEndpointAngle(b)));
  }
}
