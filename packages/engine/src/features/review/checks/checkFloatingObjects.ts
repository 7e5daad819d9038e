import { findCatalogItem } from '@atrio/catalog';

import { groupItems } from '../../../foundation/math/collections';
import type { Point } from '../../../foundation/math/point';
import { isPointInAnyRegion, isPointInPolygon } from '../../../foundation/math/polygon';
import { TOLERANCE } from '../../../foundation/math/scalar';
import { offsetPoint } from '../../../foundation/math/vector';
import { RESTING_TOLERANCE } from '../../../geometry/object-placement/objectSupport';
import {
  getFrontDirection,
  getMountingType,
  getObjectOutline,
  getObjectSize,
  isArchitecturePiece,
} from '../../../geometry/objects/objectGeometry';
import { getGableWalls } from '../../../geometry/roofs/gableWalls';
import { getRoofElevation } from '../../../geometry/roofs/roofElevation';
import { getLevelAt } from '../../../geometry/rooms/roomLevels';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { getSlabOutline } from '../../../geometry/slabs/slabRegions';
import type { HeightField } from '../../../geometry/terrain/relief';
import { createTerrainHeightField } from '../../../geometry/terrain/terrainHeight';
import { MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getFloorWallGraph, searchWallBodies } from '../../../geometry/walls/wallGraph';
import { getWallFaceDistance } from '../../../geometry/walls/wallQueries';
import { getFloorEntities } from '../../../model/queries/entities';
import { getFloor } from '../../../model/queries/floorQueries';
import type { PlacedObject } from '../../../model/schemas/placedObjectSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { hasFooting } from '../footing';
import { createIssue, type ReviewCode, type ReviewIssue } from '../reviewIssue';

/** Brackets can bridge this distance between the back of an object and its wall. */
const MAX_BACK_GAP = 0.15;

function getBottomElevation(project: Project, { floorId, z }: PlacedObject): number {
  return getFloor(project, floorId).elevation + z;
}

/** Returns true if `wall`, or the gable on it, rises above `elevation` at `point`. */
function reachesElevation(project: Project, wall: Wall, point: Point, elevation: number): boolean {
  if (getFloor(project, wall.floorId).elevation + wall.height > elevation - TOLERANCE) return true;
  return (
    getGableWalls(project, wall.floorId).some(({ wallGeometry }) => wallGeometry.wall.id === wall.id) &&
    (getRoofElevation(project, point) ?? Infinity) > elevation
  );
}

function hasWallBehind(project: Project, object: PlacedObject): boolean {
  const { depth, height } = getObjectSize(object);
  const backCenter = offsetPoint([object.x, object.y], getFrontDirection(object), -depth / 2);
  const elevation = getBottomElevation(project, object);
  return project.floors
    .filter((floor) => floor.id === object.floorId || floor.elevation < elevation + height)
    .flatMap(({ id }) => searchWallBodies(getFloorWallGraph(project, id), backCenter, MAX_BACK_GAP))
    .some(
      ({ wall }) =>
        getWallFaceDistance(wall, backCenter) <= MAX_BACK_GAP &&
        reachesElevation(project, wall, backCenter, elevation),
    );
}

/** Returns true in an indoor room, and under a roof, a slab or a taller object such as a pergola. */
function hasCeilingAbove(project: Project, object: PlacedObject): boolean {
  const point: Point = [object.x, object.y];
  const elevation = getBottomElevation(project, object);
  return (
    findRoomAt(project, object.floorId, point)?.isOutdoor === false ||
    (getRoofElevation(project, point) ?? -Infinity) > elevation ||
    project.floors.some(
      (floor) => floor.elevation > elevation && isPointInAnyRegion(point, getSlabOutline(project, floor.id)),
    ) ||
    project.objects.some(
      (other) =>
        getMountingType(other.catalogId) === 'floor' &&
        getBottomElevation(project, other) + getObjectSize(other).height >=
          elevation + getObjectSize(object).height &&
        isPointInPolygon(point, getObjectOutline(other)),
    )
  );
}

/** Returns false for an object at floor level with nothing there. A height that the user typed is not questioned. */
function hasFloorBelow(project: Project, object: PlacedObject): boolean {
  const { id, floorId, x, y, z } = object;
  return (
    Math.abs(z - getLevelAt(project, floorId, [x, y])) > RESTING_TOLERANCE ||
    hasFooting(project, [x, y, getBottomElevation(project, object)], id)
  );
}

function findSupportFault(
  project: Project,
  object: PlacedObject,
  getGroundHeight: HeightField,
): ReviewCode | null {
  const { mounting, groundCut, walkableSurfaces } = findCatalogItem(object.catalogId) ?? {};
  if (mounting?.type === 'wall' && !hasWallBehind(project, object)) return 'floatingObject';
  if (groundCut || isArchitecturePiece(object)) return null;
  if (getGroundHeight([object.x, object.y]) > getBottomElevation(project, object) + MAX_STEP_HEIGHT)
    return 'buriedObject';
  if (mounting?.type === 'ceiling') return hasCeilingAbove(project, object) ? null : 'objectWithoutCeiling';
  // A bridge or a jetty spans what is under it.
  return mounting?.type === 'wall' || walkableSurfaces || hasFloorBelow(project, object)
    ? null
    : 'objectWithoutFloor';
}

/**
 * Reports the objects that are buried, or lack their wall, ceiling or floor. One open wall leaves a whole room without
 * a floor or a ceiling, so the first object of a floor represents the others.
 */
export function checkFloatingObjects(project: Project, floorId: string): ReviewIssue[] {
  const getGroundHeight = createTerrainHeightField(project);
  const objectsByCode = groupItems(getFloorEntities(project.objects, floorId), (object) =>
    findSupportFault(project, object, getGroundHeight),
  );
  return [...objectsByCode].flatMap(([code, objects]) => {
    if (!code) return [];
    const reportedObjects = code === 'floatingObject' ? objects : objects.slice(0, 1);
    return reportedObjects.map(({ id, x, y }) => {
      const isInVoid = code === 'objectWithoutFloor' && findRoomAt(project, floorId, [x, y])?.isOpenToBelow;
      return createIssue(code, {
        elementId: id,
        floorId,
        position: [x, y],
        messageKey: isInVoid ? 'objectAboveVoid' : code,
      });
    });
  });
}
