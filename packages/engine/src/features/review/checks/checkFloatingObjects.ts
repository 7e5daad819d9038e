import { offsetPoint } from '../../../foundation/math/vector';
import { getFrontDirection, getMountingType, getObjectSize } from '../../../geometry/objects/objectGeometry';
import { findWallAt } from '../../../geometry/walls/wallQueries';
import { getFloorEntities } from '../../../model/queries/entities';
import type { PlacedObject } from '../../../model/schemas/placedObjectSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

/** Brackets can bridge this distance between the back of an object and its wall. */
const MAX_BACK_GAP = 0.15;

function isFloating(project: Project, object: PlacedObject): boolean {
  const { catalogId, floorId, x, y } = object;
  if (getMountingType(catalogId) !== 'wall') return false;
  const backCenter = offsetPoint([x, y], getFrontDirection(object), -getObjectSize(object).depth / 2);
  return !findWallAt(project, floorId, backCenter, MAX_BACK_GAP);
}

/** Reports the wall-mounted objects that have no wall behind them. */
export function checkFloatingObjects(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.objects, floorId)
    .filter((object) => isFloating(project, object))
    .map(({ id, x, y }) => createIssue('floatingObject', { elementId: id, floorId, position: [x, y] }));
}
