import { findCatalogItem } from '@atrio/catalog';
import {
  getFloorEntities,
  getFloorGeometry,
  getGroundFloor,
  getMountingType,
  getObjectOutline,
  getObjectSize,
  getPolygonDistance,
  getRoomLevel,
  getTerrainHeight,
  getUnitVector,
  getVectorAngle,
  isFloorCovering,
  isPointInAnyRegion,
  offsetPoint,
  type Point,
  type Point3,
  type Project,
  reviewProject,
  scaleVector,
  toPlanPoint,
  toPoint3,
  toRegion,
} from '@atrio/engine';
import type { Box3 } from 'three';

import { getEntrances, isElevatorLanding, NORTH_HEADING } from './entrances';
import { WALKER_RADIUS, type WalkWorld } from './walkWorld';

export interface WalkStart {
  /** Position of the feet. */
  position: Point3;
  heading: number;
}

/** Far enough to see the entrance, and for its door to be closed. */
const APPROACH_DISTANCE = 5;
const APPROACH_STEP = 0.25;
/** The walker sees the entrance over an object up to this height. */
const MAX_OVERLOOKED_HEIGHT = 1.1;
/** A surface within this height of the terrain, such as paving, counts as ground. */
const MAX_GROUND_HEIGHT = 0.1;
const GROUND_SEARCH_STEP = 1;
const MAX_GROUND_SEARCH_DISTANCE = 150;

function isOnGround(project: Project, position: Point3): boolean {
  return position[2] - getTerrainHeight(project, toPlanPoint(position)) <= MAX_GROUND_HEIGHT;
}

/** Returns the first position from `origin` along `direction` that is on the ground, outside all floors and objects. */
function findOpenGround(world: WalkWorld, origin: Point, direction: Point): Point3 | null {
  const { project } = world;
  const occupiedRegions = [
    ...project.floors.flatMap(({ id }) => getFloorGeometry(project, id).footprint),
    ...project.objects
      .filter(({ catalogId }) => !isFloorCovering(catalogId))
      .map((object) => toRegion(getObjectOutline(object))),
  ];
  for (let distance = 0; distance <= MAX_GROUND_SEARCH_DISTANCE; distance += GROUND_SEARCH_STEP) {
    const point = offsetPoint(origin, direction, distance);
    if (isPointInAnyRegion(point, occupiedRegions)) continue;
    const position = world.findFreePosition(point, getTerrainHeight(project, point));
    if (position && isOnGround(project, position)) return position;
  }
  return null;
}

/** Moves a `start` on a podium, deck or courtyard out to the ground, provided that every room is reachable from there. */
function moveToGround(world: WalkWorld, start: WalkStart, viewDistance: number): WalkStart {
  const { project } = world;
  if (isOnGround(project, start.position) || isElevatorLanding(project, start.position[2])) return start;
  if (
    reviewProject(project).some(({ code }) => code === 'roomWithoutAccess' || code === 'floorWithoutAccess')
  )
    return start;
  const backward = getUnitVector(start.heading + 180);
  const nearestGround = findOpenGround(world, toPlanPoint(start.position), backward);
  if (!nearestGround) return start;
  const viewPoint = offsetPoint(toPlanPoint(nearestGround), backward, viewDistance);
  return { ...start, position: findOpenGround(world, viewPoint, backward) ?? nearestGround };
}

/** Returns how far a walker can go from `doorstep` along `direction`, up to `APPROACH_DISTANCE`, before a car or a shed hides the door. */
function getApproachDistance(project: Project, doorstep: Point3, direction: Point): number {
  const outlines = getFloorEntities(project.objects, getGroundFloor(project).id)
    .filter(
      (object) =>
        findCatalogItem(object.catalogId)?.traits.obstacle === 'body' &&
        getMountingType(object.catalogId) === 'floor' &&
        getObjectSize(object).height > MAX_OVERLOOKED_HEIGHT,
    )
    .map(getObjectOutline);
  const isClear = (distance: number): boolean =>
    outlines.every(
      (outline) =>
        getPolygonDistance(offsetPoint(toPlanPoint(doorstep), direction, distance), outline) > WALKER_RADIUS,
    );
  let distance = 0;
  while (distance < APPROACH_DISTANCE && isClear(distance + APPROACH_STEP)) distance += APPROACH_STEP;
  return distance;
}

function findEntranceStart(world: WalkWorld): WalkStart | null {
  for (const { position, elevation, outwardDirection } of getEntrances(world.project)) {
    const doorstep = world.findFreePosition(
      offsetPoint(position, outwardDirection, WALKER_RADIUS),
      elevation,
    );
    if (!doorstep) continue;
    const distance = getApproachDistance(world.project, doorstep, outwardDirection);
    return {
      position: world.moveWalker(doorstep, scaleVector(outwardDirection, distance)),
      heading: getVectorAngle(outwardDirection) + 180,
    };
  }
  return null;
}

function findRoomStart(world: WalkWorld): WalkStart | null {
  const { project } = world;
  const floors = [...project.floors].sort((a, b) => Math.abs(a.elevation) - Math.abs(b.elevation));
  for (const floor of floors) {
    const rooms = [...getFloorGeometry(project, floor.id).rooms].sort((a, b) => b.area - a.area);
    for (const { room, labelPosition } of rooms) {
      const position = world.findFreePosition(labelPosition, floor.elevation + getRoomLevel(room));
      if (position) return { position, heading: NORTH_HEADING };
    }
  }
  return null;
}

/** Returns a position in front of a house's entrance, else in the largest room, else south of `buildingBounds`. */
export function getWalkStart(world: WalkWorld, buildingBounds: Box3): WalkStart {
  const { min, max } = buildingBounds;
  const viewDistance = Math.max(APPROACH_DISTANCE, max.y - min.y);
  const entranceStart = world.project.isPartOfBuilding ? null : findEntranceStart(world);
  if (entranceStart) return moveToGround(world, entranceStart, viewDistance);
  const southPoint: Point = [(min.x + max.x) / 2, -max.z - viewDistance];
  const southPosition = toPoint3(southPoint, getTerrainHeight(world.project, southPoint));
  return findRoomStart(world) ?? { position: southPosition, heading: NORTH_HEADING };
}
