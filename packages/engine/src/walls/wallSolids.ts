import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { buildWallPiece } from '../building-systems/buildWallPiece';
import { findFloorAbove, getFloor } from '../floors/floorQueries';
import { SLAB_THICKNESS } from '../floors/floorSchema';
import { getSlabOutline } from '../floors/slabRegions';
import { getIntervalLength, intersectIntervals, type Interval, isInInterval } from '../math/interval';
import type { Region } from '../math/point';
import { isPointInAnyRegion } from '../math/polygon';
import { TOLERANCE } from '../math/scalar';
import { getOpeningProfile } from '../opening-models/openingProfile';
import type { Opening } from '../openings/openingSchema';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { memoizeByValue } from '../project/valueCache';
import { concatSolids } from '../solids/concatSolids';
import type { Face, Solid } from '../solids/solid';
import { getWallPoint } from './wallAxis';
import { getFloorWalls, type WallGeometry } from './wallGeometry';
import { getFloorWallGraph, hasVolume, type WallBody, type WallGraph } from './wallGraph';
import { getWallHoles } from './wallHoles';
import { buildLedges } from './wallLedges';
import { createWallPiece, getCrossingDistances, splitIntoPieces, type WallPiece } from './wallPieces';
import { getJoinIntervals } from './wallQueries';

/** The vertical extent that is available to the walls of one floor. */
interface WallLimits {
  elevation: number;
  slabAbove: Region[];
  /** Height of the underside of `slabAbove` over `elevation`. */
  ceilingHeight: number;
  /** A higher wall rises past a flat roof as its parapet, so its top is in view and has its finish. */
  roofHeight: number;
}

/** Everything other than its own geometry that shapes a wall. */
interface WallContext {
  limits: WallLimits;
  openings: Opening[];
  crossings: Interval[];
}

const NO_SLAB: Region[] = [];
const NO_CROSSINGS: Interval[] = [];

const internLimits = memoizeByReference(
  (slabAbove: Region[], elevation: number, ceilingHeight: number, roofHeight: number): WallLimits => ({
    slabAbove,
    elevation,
    ceilingHeight,
    roofHeight,
  }),
);

function getWallLimits(project: Project, floorId: string): WallLimits {
  const { elevation, height } = getFloor(project, floorId);
  const flatRoofs = getFloorEntities(project.roofs, floorId).filter((roof) => roof.type === 'flat');
  const roofHeight = Math.max(height, Math.min(...flatRoofs.map((roof) => roof.baseHeight ?? Infinity)));
  const floorAbove = findFloorAbove(project, floorId);
  if (!floorAbove) return internLimits(NO_SLAB, elevation, Infinity, roofHeight);
  const ceilingHeight = Math.max(floorAbove.elevation - SLAB_THICKNESS - elevation, TOLERANCE);
  return internLimits(getSlabOutline(project, floorAbove.id), elevation, ceilingHeight, roofHeight);
}

/** Returns the joins at which a wall leaves the building. Its top overlaps the facade's there, so both need one material. */
const getFacadeCrossings = memoizeByReference(
  (graph: WallGraph, body: WallBody, { left, right }: WallGeometry): Interval[] => {
    const indoorSpans = left.concat(right).filter((span) => !span.isExterior);
    return getJoinIntervals(graph, body).filter((join) =>
      indoorSpans.some((span) => getIntervalLength(intersectIntervals(span, join)) > -TOLERANCE),
    );
  },
);

function leavesBuilding({ left, right }: WallGeometry): boolean {
  return (
    left.length + right.length > 2 &&
    left.some((span) => span.isExterior) &&
    right.some((span) => span.isExterior)
  );
}

/** Divides a wall at each change of finish, at `crossings`, and where it passes under the edge of the slab above. */
function getWallPieces(
  geometry: WallGeometry,
  { elevation, slabAbove, ceilingHeight }: WallLimits,
  crossings: Interval[],
): WallPiece[] {
  const { wall } = geometry;
  const reachesSlab = wall.height > ceilingHeight;
  const breakDistances = reachesSlab ? getCrossingDistances(geometry, slabAbove) : [];
  crossings.forEach(({ start, end }) => breakDistances.push(start, end));
  return splitIntoPieces(geometry, breakDistances, (distance) => {
    const isCovered = reachesSlab && isPointInAnyRegion(getWallPoint(wall, distance), slabAbove);
    const piece = createWallPiece(geometry, distance, elevation, isCovered ? ceilingHeight : wall.height);
    return crossings.some((crossing) => isInInterval(distance, crossing))
      ? { ...piece, topMaterialId: FIXTURE_APPEARANCES.wallCap.id }
      : piece;
  });
}

const buildWallSolids = memoizeByValue(
  (geometry: WallGeometry, { limits, openings, crossings }: WallContext): Solid[] => {
    if (!hasVolume(geometry)) return [];
    const { wall } = geometry;
    const profiles = openings
      .map((opening) => getOpeningProfile(opening, wall))
      .filter((profile) => profile.length > 0);
    const isFacade = geometry.exteriorSide !== null;
    const solids: Solid[] = [];
    const appendSolid = (faces: Face[]): number =>
      solids.push({ elementId: wall.id, layer: 'walls', faces, isFacade });
    getWallPieces(geometry, limits, crossings).forEach((piece) => {
      const isParapet = piece.height > limits.roofHeight;
      buildWallPiece(isParapet ? { ...piece, topMaterialId: piece.edgeMaterialId } : piece, profiles).forEach(
        appendSolid,
      );
      buildLedges(piece, limits.slabAbove).forEach(appendSolid);
    });
    return solids;
  },
);

/** Builds and yields the solids of each wall of a floor. A wall is built again only if an edit affects it. */
export function* generateWallSolids(project: Project, floorId: string): Generator<Solid[]> {
  const limits = getWallLimits(project, floorId);
  const { walls } = getFloorWalls(project, floorId);
  const graph = getFloorWallGraph(project, floorId);
  for (let index = 0; index < walls.length; index++) {
    const body = graph.bodies[index];
    const geometry = walls[index];
    const crossings = leavesBuilding(geometry) ? getFacadeCrossings(graph, body, geometry) : NO_CROSSINGS;
    yield buildWallSolids(geometry, { limits, openings: getWallHoles(project, body), crossings });
  }
}

export function getWallSolids(project: Project, floorId: string): Solid[] {
  return concatSolids([...generateWallSolids(project, floorId)]);
}
