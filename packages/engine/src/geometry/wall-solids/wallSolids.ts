import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { memoizeByValue } from '../../foundation/caches/valueCache';
import { type Arc } from '../../foundation/math/arc';
import { isInInterval } from '../../foundation/math/interval';
import type { Region, Point } from '../../foundation/math/point';
import { isPointInAnyRegion, isPointInRegion } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { buildWallPiece } from '../building-systems/buildWallPiece';
import { hasDetail } from '../model-detail/modelDetail';
import { getSunkenRooms } from '../rooms/roomLevels';
import { getSlabOutline } from '../slabs/slabRegions';
import { concatSolids } from '../solids/concatSolids';
import type { Face, Solid } from '../solids/solid';
import {
  createWallPiece,
  finishParapet,
  getCrossingDistances,
  splitIntoPieces,
  type WallPiece,
} from '../wall-pieces/wallPieces';
import { type WallTrim, findWallTrim, trimWallFaces } from '../wall-tops/wallTrim';
import { getWallPoint } from '../walls/wallAxis';
import { findBodyCurve } from '../walls/wallCurves';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { getFloorWallGraph, hasVolume } from '../walls/wallGraph';
import { smoothChordFaces } from './smoothChordFaces';
import { buildWallBands } from './wallBands';
import { getWallCrossings, type WallCrossing } from './wallCrossings';
import { getHoleProfiles } from './wallHoles';
import { buildLedges } from './wallLedges';

/** The vertical extent that is available to the walls of one floor. */
interface WallLimits {
  elevation: number;
  slabAbove: Region[];
  /** The rooms of the floor above whose slabs are lower than the rest of it. */
  sunkenRooms: Room[];
  /** Height of the underside of `slabAbove` over `elevation`. */
  ceilingHeight: number;
  /** A higher wall is the parapet of a flat roof. */
  roofHeight: number;
}

/** Everything other than its own geometry that shapes a wall. */
interface WallContext {
  limits: WallLimits;
  /** The holes of its openings. */
  profiles: Point[][];
  trim: WallTrim | undefined;
  crossings: WallCrossing[];
  isDetailed: boolean;
  /** The curve that the wall is a chord of. */
  arc: Arc | undefined;
}

const NO_SLAB: Region[] = [];

const internLimits = memoizeByReference(
  (
    slabAbove: Region[],
    sunkenRooms: Room[],
    elevation: number,
    ceilingHeight: number,
    roofHeight: number,
  ): WallLimits => ({
    slabAbove,
    sunkenRooms,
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
  if (!floorAbove) return internLimits(NO_SLAB, internArray([]), elevation, Infinity, roofHeight);
  const ceilingHeight = Math.max(floorAbove.elevation - SLAB_THICKNESS - elevation, TOLERANCE);
  return internLimits(
    getSlabOutline(project, floorAbove.id),
    getSunkenRooms(project, floorAbove.id),
    elevation,
    ceilingHeight,
    roofHeight,
  );
}

/** Divides a wall at each change of finish, at `crossings`, and where it passes under the edge of the slab above. */
function getWallPieces(
  geometry: WallGeometry,
  { elevation, slabAbove, sunkenRooms, ceilingHeight, roofHeight }: WallLimits,
  crossings: WallCrossing[],
): WallPiece[] {
  const { wall } = geometry;
  const reachesSlab = wall.height > ceilingHeight;
  const breakDistances = reachesSlab ? getCrossingDistances(geometry, slabAbove) : [];
  if (sunkenRooms.length > 0) breakDistances.push(...getCrossingDistances(geometry, sunkenRooms));
  crossings.forEach(({ start, end }) => breakDistances.push(start, end));
  return splitIntoPieces(geometry, breakDistances, (distance) => {
    const point = getWallPoint(wall, distance);
    const slabHeight = ceilingHeight + getRoomLevel(sunkenRooms.find((room) => isPointInRegion(point, room)));
    const isCovered = wall.height > slabHeight && isPointInAnyRegion(point, slabAbove);
    const piece = createWallPiece(
      geometry,
      distance,
      elevation,
      isCovered ? Math.max(slabHeight, TOLERANCE) : wall.height,
    );
    const crossing = crossings.find((candidate) => isInInterval(distance, candidate));
    return crossing ? { ...piece, topMaterialId: crossing.topMaterialId } : finishParapet(piece, roofHeight);
  });
}

const buildWallSolids = memoizeByValue(
  (geometry: WallGeometry, { limits, profiles, trim, crossings, isDetailed, arc }: WallContext): Solid[] => {
    if (!hasVolume(geometry)) return [];
    const { wall } = geometry;
    const isFacade = geometry.exteriorSide !== null;
    const solids: Solid[] = [];
    const appendPart = (faces: Face[]): number =>
      solids.push({
        elementId: wall.id,
        layer: 'walls',
        faces: arc ? smoothChordFaces(faces, geometry, arc) : faces,
        isFacade,
      });
    const appendSolid = (faces: Face[]): void =>
      (trim ? trimWallFaces(faces, wall, trim, limits.elevation) : [faces]).forEach(appendPart);
    const untrimmedGeometry = trim ? { ...geometry, wall: { ...wall, height: trim.height } } : geometry;
    const pieces = getWallPieces(untrimmedGeometry, limits, crossings);
    pieces.forEach((piece) => {
      buildWallPiece(piece, profiles, isDetailed).forEach(appendSolid);
      buildLedges(piece, limits.slabAbove).forEach(appendSolid);
    });
    buildWallBands(geometry, pieces, profiles).forEach(appendSolid);
    return solids;
  },
);

/** Builds and yields the solids of each wall of a floor. A wall is built again only if an edit affects it. */
export function* generateWallSolids(project: Project, floorId: string): Generator<Solid[]> {
  const limits = getWallLimits(project, floorId);
  const floorWalls = getFloorWalls(project, floorId);
  const graph = getFloorWallGraph(project, floorId);
  const crossingContext = { graph, floorWalls, roofHeight: limits.roofHeight };
  const isDetailed = hasDetail(project, 'buildingSystems');
  for (let index = 0; index < graph.bodies.length; index++) {
    yield buildWallSolids(floorWalls.walls[index], {
      limits,
      profiles: getHoleProfiles(project, graph.bodies[index]),
      trim: findWallTrim(project, graph.walls[index]),
      crossings: getWallCrossings(crossingContext, index),
      isDetailed,
      arc: findBodyCurve(graph.bodies[index])?.arc,
    });
  }
}

export function getWallSolids(project: Project, floorId: string): Solid[] {
  return concatSolids([...generateWallSolids(project, floorId)]);
}
