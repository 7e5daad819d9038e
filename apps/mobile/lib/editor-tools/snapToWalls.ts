import {
  addVectors,
  doBoundsIntersect,
  expandBounds,
  findMinimum,
  getBounds,
  getDotProduct,
  getFloorEntities,
  getLeftNormal,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallStart,
  MAX_WALL_THICKNESS,
  offsetPoint,
  type Point,
  snapToGrid,
  TOLERANCE,
  toWallCoordinates,
  type Wall,
} from '@atrio/engine';

import type { EditorContext } from './editorTool';
import { getSnapStep } from './grid';

/** The translation that brings an outline against a wall's face. */
interface WallContact {
  normal: Point;
  distance: number;
}

const MAX_SNAP_DISTANCE = 0.3;

function getWallContacts(outline: Point[], wall: Wall): WallContact[] {
  const { minX, maxX, minY, maxY } = getBounds(outline.map((point) => toWallCoordinates(wall, point)));
  if (maxX < 0 || minX > getWallLength(wall)) return [];
  const distance = minY + maxY > 0 ? wall.thickness / 2 - minY : -wall.thickness / 2 - maxY;
  return [{ normal: getLeftNormal(getWallDirection(wall)), distance }];
}

function findNearestContact(contacts: WallContact[]): WallContact | undefined {
  return findMinimum(contacts, ({ distance }) => Math.abs(distance), MAX_SNAP_DISTANCE);
}

/** Rounds the translation `offset` to the grid, then adjusts it to rest `outline` against a nearby wall or corner. */
export function snapToWalls(outline: Point[], offset: Point, context: EditorContext): Point {
  const step = getSnapStep(context.displayFormat.unitSystem, context.metersPerPoint);
  const gridOffset = snapToGrid(offset, step);
  const movedOutline = outline.map((point) => addVectors(point, gridOffset));
  const searchBounds = expandBounds(getBounds(movedOutline), MAX_SNAP_DISTANCE + MAX_WALL_THICKNESS / 2);
  const contacts = getFloorEntities(context.project.walls, context.floorId)
    .filter((wall) => doBoundsIntersect(searchBounds, getBounds([getWallStart(wall), getWallEnd(wall)])))
    .flatMap((wall) => getWallContacts(movedOutline, wall));

  const first = findNearestContact(contacts);
  if (!first) return gridOffset;
  const second = findNearestContact(
    contacts.filter(({ normal }) => Math.abs(getDotProduct(normal, first.normal)) < TOLERANCE),
  );
  const wallOffset = offsetPoint(gridOffset, first.normal, first.distance);
  return second ? offsetPoint(wallOffset, second.normal, second.distance) : wallOffset;
}
