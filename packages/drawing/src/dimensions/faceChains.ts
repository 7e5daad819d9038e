import {
  findMinimum,
  flatMapInSteps,
  getClippedOpeningSize,
  getDistance,
  getOppositeSide,
  getSegmentDistance,
  getSideSign,
  getWallPoint,
  groupItems,
  interpolatePoint,
  type Opening,
  type Point,
  sumBy,
  type Task,
  type Wall,
  type WallGeometry,
  type WallSide,
} from '@atrio/engine';

import { type InsideChain, TICK_TOLERANCE } from './chain';
import type { WallFace } from './wallFaces';

export interface HostedOpening {
  opening: Opening;
  geometry: WallGeometry;
}

/** Returns the two jambs of `opening` on one face of `wall`, or none if it lies outside the wall. */
export function getJambs(opening: Opening, wall: Wall, side: WallSide): Point[] {
  const { width } = getClippedOpeningSize(opening, wall);
  return (width > 0 ? [opening.offset, opening.offset + width] : []).map((distance) =>
    getWallPoint(wall, distance, (getSideSign(side) * wall.thickness) / 2),
  );
}

/** Returns the jambs on the face that their chain follows: outside a facade, or where the door does not swing. */
function findJambFace(
  { opening, geometry: { wall, exteriorSide } }: HostedOpening,
  faces: WallFace[],
): { face: WallFace; jambs: Point[] }[] {
  const preferredSide = exteriorSide ?? getOppositeSide(opening.swingSide);
  for (const side of [preferredSide, getOppositeSide(preferredSide)]) {
    const jambs = getJambs(opening, wall, side);
    if (jambs.length === 0) break;
    const center = interpolatePoint(jambs[0], jambs[1], 0.5);
    const face = faces.find(({ start, end }) => getSegmentDistance(center, start, end) < TICK_TOLERANCE);
    if (face) return [{ face, jambs }];
  }
  return [];
}

/**
 * Returns the chains along straight faces. Each of `measuredFaces` has one from corner to corner.
 * On any other face, the jambs of `openings` are measured from their nearest corner.
 */
export function* createFaceChains(
  faces: WallFace[],
  measuredFaces: ReadonlySet<WallFace>,
  openings: HostedOpening[],
): Task<InsideChain[]> {
  const jambFaces = yield* flatMapInSteps(openings, (opening) => findJambFace(opening, faces));
  const groups = groupItems(jambFaces, ({ face }) => face);
  return faces.flatMap((face): InsideChain[] => {
    const { start, end, direction } = face;
    const jambPairs = (groups.get(face) ?? []).map(({ jambs }) => jambs);
    const getNearestCorner = (jambs: Point[]): Point =>
      findMinimum([start, end], (corner) => sumBy(jambs, (jamb) => getDistance(jamb, corner))) ?? start;
    const pointGroups = measuredFaces.has(face)
      ? [[start, end, ...jambPairs.flat()]]
      : Array.from(groupItems(jambPairs, getNearestCorner), ([corner, pairs]) => [corner, ...pairs.flat()]);
    return pointGroups.map((points) => ({ points, direction, origin: start, side: 'right' }));
  });
}
