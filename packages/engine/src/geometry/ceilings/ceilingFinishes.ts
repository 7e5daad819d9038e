import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { removeSlivers } from '../../foundation/math/regionEdges';
import { toPoint3 } from '../../foundation/math/vector3';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, getFloor } from '../../model/queries/floorQueries';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getPlaneHeight, getRoofUndersides, type HeightPlane } from '../headroom/roofUndersides';
import { getRegionsClearOfRoof } from '../headroom/roomHeadroom';
import { getRoomCeilings } from '../object-placement/ceilingHeight';
import { getRoofCuts } from '../roofs/placedRoof';
import { getSlabRegions } from '../slabs/slabRegions';
import { createRegionFace, reverseFace } from '../solids/faces';
import type { Solid } from '../solids/solid';

/** One planar part of what a room sees overhead. */
export interface CeilingPart {
  region: Region;
  plane: HeightPlane;
}

/** Keeps a finish clear of the slab or roof above it in a 16-bit depth buffer. */
const FINISH_DROP = 0.01;
const MIN_PART_WIDTH = 0.01;

function createParts(regions: Region[], plane: HeightPlane): CeilingPart[] {
  return removeSlivers(regions, MIN_PART_WIDTH).map((region) => ({ region, plane }));
}

function createLevelParts(regions: Region[], height: number): CeilingPart[] {
  return createParts(regions, { originHeight: height, gradient: [0, 0] });
}

function getSlabParts(project: Project, room: Room): CeilingPart[] {
  const floorAbove = findFloorAbove(project, room.floorId);
  if (!floorAbove) return [];
  return createLevelParts(
    intersectShapes([room], getSlabRegions(project, floorAbove.id)),
    floorAbove.elevation - SLAB_THICKNESS - getFloor(project, room.floorId).elevation,
  );
}

/** Returns the slab above `room` without its voids, then its level ceiling, then the roof where that is lower. */
export function getCeilingParts(project: Project, room: Room): CeilingPart[] {
  const floor = getFloor(project, room.floorId);
  const floorAbove = findFloorAbove(project, floor.id);
  const extentAbove = floorAbove ? getFloorExtent(project, floorAbove.id) : [];
  const cuts = getRoofCuts(project, floor.id);
  const levelParts = getRoomCeilings(project, floor)
    .filter((ceiling) => ceiling.room.id === room.id)
    .flatMap(({ elevation }) => {
      const height = elevation - floor.elevation;
      return createLevelParts(
        subtractShapes(getRegionsClearOfRoof(project, room, height), [
          ...extentAbove,
          ...cuts.map(({ hole }) => hole),
        ]),
        height,
      );
    });
  const roofWindows = cuts.filter(({ dormerPlanes }) => dormerPlanes.length === 0).map(({ hole }) => hole);
  const openRegions = subtractShapes(
    [room],
    [...extentAbove, ...roofWindows, ...levelParts.map(({ region }) => region)],
  );
  const roofParts = getRoofUndersides(project, floor.id).flatMap(({ region, plane }) =>
    createParts(intersectShapes(openRegions, [region]), plane),
  );
  return [...getSlabParts(project, room), ...levelParts, ...roofParts];
}

/** Returns the rooms of `rooms` whose ceiling has a finish, each with its id. */
function getFinishedCeilings(rooms: Room[]): { room: Room; materialId: string }[] {
  return rooms.flatMap((room) =>
    room.ceilingMaterialId && !room.isVoid ? { room, materialId: room.ceilingMaterialId } : [],
  );
}

/** Returns the finished ceilings of a floor as single faces, which are invisible from above. */
export function getCeilingFinishSolids(project: Project, floorId: string): Solid[] {
  const baseElevation = getFloor(project, floorId).elevation - FINISH_DROP;
  return getFinishedCeilings(getFloorEntities(project.rooms, floorId)).map(({ room, materialId }) => ({
    elementId: room.id,
    layer: 'rooms',
    faces: getCeilingParts(project, room).map(({ region, plane }) =>
      reverseFace(
        createRegionFace(region, materialId, (point) =>
          toPoint3(point, baseElevation + getPlaneHeight(plane, point)),
        ),
      ),
    ),
  }));
}

/** Returns false for a room that is open to the sky or to the floor above. */
export function hasCeiling(project: Project, room: Room): boolean {
  return getCeilingParts(project, room).length > 0;
}
