import {
  findEntity,
  getFloor,
  getLabelPosition,
  getLitRooms,
  getRoofCuts,
  getWallPoint,
  intersectShapes,
  toPoint3,
  type PlacedObject,
  type Point3,
  type Project,
} from '@atrio/engine';

import { getKnownObjects, transformItemPosition } from '../objects/objectPlacement';

/** Distance from a wall's face at which a window's light is centered. */
const WINDOW_LIGHT_OFFSET = 0.5;

export interface WindowLight {
  floorId: string;
  position: Point3;
  /** Glazed area in m². */
  area: number;
}

/** Returns one light on each side of every window. */
function getWallWindowLights(project: Project): WindowLight[] {
  return project.openings.flatMap(({ kind, wallId, offset, width, height, sill }) => {
    const wall = findEntity(project, 'walls', wallId);
    if (!wall || kind !== 'window') return [];
    const elevation = getFloor(project, wall.floorId).elevation + sill;
    const distance = wall.thickness / 2 + WINDOW_LIGHT_OFFSET;
    return [distance, -distance].map((leftOffset) => ({
      floorId: wall.floorId,
      position: toPoint3(getWallPoint(wall, offset + width / 2, leftOffset), elevation),
      area: width * height,
    }));
  });
}

/** Returns one light in each room beneath a roof window or dormer. */
function getRoofWindowLights(project: Project): WindowLight[] {
  return project.floors.flatMap(({ id: floorId, elevation }) =>
    getRoofCuts(project, floorId).flatMap((cut) =>
      intersectShapes([cut.hole], getLitRooms(project, cut)).map((region) => ({
        floorId,
        position: toPoint3(getLabelPosition(region), elevation),
        area: cut.opening.width * cut.opening.height,
      })),
    ),
  );
}

export function getWindowLights(project: Project): WindowLight[] {
  return [...getWallWindowLights(project), ...getRoofWindowLights(project)];
}

export function getLampPositions(project: Project, objects: readonly PlacedObject[]): Point3[] {
  return getKnownObjects(objects).flatMap(({ object, item }) =>
    item.lightPosition ? [transformItemPosition(project, object, item.lightPosition)] : [],
  );
}
