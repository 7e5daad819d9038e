import {
  getFloorGeometry,
  getTerrainHeight,
  getVectorAngle,
  offsetPoint,
  scaleVector,
  toPoint3,
  type Point,
  type Point3,
} from '@atrio/engine';
import type { Box3 } from 'three';

import { getEntrances, NORTH_HEADING } from './entrances';
import { WALKER_RADIUS, type WalkWorld } from './walkWorld';

export interface WalkStart {
  /** Position of the feet. */
  position: Point3;
  heading: number;
}

/** Far enough to see the entrance, and for its door to be closed. */
const APPROACH_DISTANCE = 5;

function findEntranceStart(world: WalkWorld): WalkStart | null {
  for (const { position, elevation, outwardDirection } of getEntrances(world.project)) {
    const doorstep = world.findFreePosition(
      offsetPoint(position, outwardDirection, WALKER_RADIUS),
      elevation,
    );
    if (!doorstep) continue;
    return {
      position: world.moveWalker(doorstep, scaleVector(outwardDirection, APPROACH_DISTANCE)),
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
    for (const { labelPosition } of rooms) {
      const position = world.findFreePosition(labelPosition, floor.elevation);
      if (position) return { position, heading: NORTH_HEADING };
    }
  }
  return null;
}

/** Returns a position in front of the entrance, else in the largest room, else south of `buildingBounds`. */
export function getWalkStart(world: WalkWorld, buildingBounds: Box3): WalkStart {
  const { min, max } = buildingBounds;
  const southPoint: Point = [(min.x + max.x) / 2, -max.z - Math.max(APPROACH_DISTANCE, max.y)];
  const southPosition = toPoint3(southPoint, getTerrainHeight(world.project, southPoint));
  return (
    findEntranceStart(world) ?? findRoomStart(world) ?? { position: southPosition, heading: NORTH_HEADING }
  );
}
