import * as engine from '@atrio/engine';
import type { PlacedObject, Point, Project, Wall } from '@atrio/engine';

import { LENGTH_TOLERANCE } from './appliedEdit';

export function getCenter({ x, y }: { x: number; y: number }): Point {
  return [x, y];
}

export function getBackCenter(object: PlacedObject): Point {
  return engine.offsetPoint(
    getCenter(object),
    engine.getFrontDirection(object),
    -engine.getObjectSize(object).depth / 2,
  );
}

/** Returns the distance from `point` to the nearest face or end of `wall`, which is negative outside it. */
export function getDepthInWall(wall: Wall, point: Point): number {
  const [distance, leftOffset] = engine.toWallCoordinates(wall, point);
  return Math.min(distance, engine.getWallLength(wall) - distance, wall.thickness / 2 - Math.abs(leftOffset));
}

/** Returns the walls whose faces the back of a wall-mounted `object` is flush with. */
export function getHostWalls(project: Project, object: PlacedObject): Wall[] {
  if (engine.getMountingType(object.catalogId) !== 'wall') return [];
  const backCenter = getBackCenter(object);
  return engine.getFloorEntities(project.walls, object.floorId).filter((wall) => {
    const [distance, leftOffset] = engine.toWallCoordinates(wall, backCenter);
    const normal = engine.scaleVector(
      engine.getLeftNormal(engine.getWallDirection(wall)),
      Math.sign(leftOffset),
    );
    return (
      Math.abs(Math.abs(leftOffset) - wall.thickness / 2) < engine.TOLERANCE &&
      distance >= 0 &&
      distance <= engine.getWallLength(wall) &&
      engine.getDistance(normal, engine.getFrontDirection(object)) < LENGTH_TOLERANCE
    );
  });
}

/** Returns the walls that are within `maxGap` of the back of `object`. */
export function getWallsBehind(project: Project, object: PlacedObject, maxGap: number): Wall[] {
  const backCenter = getBackCenter(object);
  return engine
    .getFloorEntities(project.walls, object.floorId)
    .filter(
      (wall) =>
        engine.getSegmentDistance(backCenter, ...engine.getWallSegment(wall)) <= wall.thickness / 2 + maxGap,
    );
}
