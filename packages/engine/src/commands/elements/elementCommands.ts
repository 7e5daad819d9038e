import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import {
  createRotation,
  createTranslation,
  transformAngle,
  transformPoint,
  transformPose,
  type PlanTransform,
} from '../../foundation/math/transform';
import { getDotProduct } from '../../foundation/math/vector';
import { getElementOutline } from '../../geometry/elements/elementOutline';
import { ELEMENT_COLLECTIONS, resolveElement } from '../../geometry/elements/elementQueries';
import { placeOpening } from '../../geometry/openings/openingPlacement';
import { getOpeningCenter } from '../../geometry/openings/openingQueries';
import { getWallDirection } from '../../geometry/walls/wallAxis';
import { findWallBody } from '../../geometry/walls/wallGraph';
import { computeEndpointMove } from '../../geometry/walls/wallMotion';
import type { ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptCommand, chainCommands, rejectCommand, type CommandResult } from '../entities/commandResult';
import { addEntity, removeEntity, updateEntity } from '../entities/entityCommands';
import { duplicateObject, updateObject } from '../objects/objectCommands';
import { duplicateOpening, updateOpening } from '../openings/openingCommands';
import { updateRoof } from '../roofs/roofCommands';
import { deleteRoom, duplicateRoom, transformRoom } from '../rooms/roomLayoutCommands';
import { syncBuilding } from '../synchronization/syncBuilding';
import { updateTerrainFeature } from '../terrain/terrainCommands';
import { deleteWall, getParallelWall } from '../walls/wallCommands';
import { addFragment, getWallFragment } from '../walls/wallFragments';
import { applyWallAxes, moveWall } from '../walls/wallMoveCommands';

/** Clear distance between an element and its duplicate. */
const DUPLICATE_GAP = 0.2;
const DUPLICATE_WALL_GAP = 0.8;

function transformWall(project: Project, wall: Wall, transform: PlanTransform): CommandResult {
  if (transform.degrees === 0) return moveWall(project, wall.id, transform.translation);
  const endpoints = findWallBody(project, wall.id)?.endpoints ?? [];
  return syncBuilding(
    project,
    applyWallAxes(
      project,
      computeEndpointMove(endpoints, (point) => transformPoint(point, transform)),
    ),
  );
}

/** Slides `opening` along its wall. An opening does not rotate. */
function transformOpening(
  project: Project,
  opening: Opening,
  { degrees, translation }: PlanTransform,
): CommandResult {
  const wall = findEntity(project, 'walls', opening.wallId);
  if (!wall || degrees !== 0) return acceptCommand(project);
  const centerDistance = getOpeningCenter(opening) + getDotProduct(translation, getWallDirection(wall));
  const placement = placeOpening(project, wall.id, centerDistance, { ...opening, openingId: opening.id });
  return updateOpening(project, opening.id, { ...placement?.position });
}

function transformElement(project: Project, element: ElementRef, transform: PlanTransform): CommandResult {
  const resolved = resolveElement(project, element);
  if (!resolved) return rejectCommand('elementNotFound');
  if (transform.degrees === 0 && transform.translation.every((value) => value === 0))
    return acceptCommand(project);
  const { kind, entity } = resolved;
  const transformRing = (ring: Point[]): Point[] => ring.map((point) => transformPoint(point, transform));
  const transformDirection = (direction?: number): number | undefined =>
    direction === undefined ? undefined : transformAngle(direction, transform);
  switch (kind) {
    case 'wall':
      return transformWall(project, entity, transform);
    case 'opening':
      return transformOpening(project, entity, transform);
    case 'room':
      return transformRoom(project, entity, transform);
    case 'ramp':
      return updateEntity(project, 'ramps', entity.id, { path: transformRing(entity.path) });
    case 'roof':
      return updateRoof(project, entity.id, {
        outline: transformRing(entity.outline),
        holes: entity.holes?.map(transformRing),
        direction: transformDirection(entity.direction),
      });
    case 'terrainFeature':
      return updateTerrainFeature(project, entity.id, {
        polygon: transformRing(entity.polygon),
        direction: transformDirection(entity.direction),
      });
    case 'object':
      return updateObject(project, entity.id, transformPose(entity, transform));
    default:
      return updateEntity(project, ELEMENT_COLLECTIONS[kind], entity.id, transformPose(entity, transform));
  }
}

export function moveElement(project: Project, element: ElementRef, delta: Point): CommandResult {
  return transformElement(project, element, createTranslation(delta));
}

/** Rotates `element` counter-clockwise by `degrees` around `center`, which defaults to the center of its bounds. */
export function rotateElement(
  project: Project,
  element: ElementRef,
  degrees: number,
  center?: Point,
): CommandResult {
  const pivot = center ?? getBoundsCenter(getBounds(getElementOutline(project, element)));
  return transformElement(project, element, createRotation(degrees, pivot));
}

function duplicateWall(project: Project, wall: Wall): CommandResult {
  const copy = getParallelWall(wall, { distance: DUPLICATE_WALL_GAP, side: 'right', isClearDistance: true });
  return syncBuilding(project, addFragment(project, getWallFragment(project, copy)));
}

/** Adds a copy beside `element`. `createdId` identifies the copy, which has the same kind. */
export function duplicateElement(project: Project, element: ElementRef): CommandResult {
  const resolved = resolveElement(project, element);
  if (!resolved) return rejectCommand('elementNotFound');
  const { kind, entity } = resolved;
  if (kind === 'wall') return duplicateWall(project, entity);
  if (kind === 'opening') return duplicateOpening(project, entity);
  if (kind === 'object') return duplicateObject(project, entity);
  if (kind === 'room') return duplicateRoom(project, entity);

  const copy = kind === 'roof' ? { ...entity, followsWalls: false } : entity;
  const added = addEntity(project, ELEMENT_COLLECTIONS[kind], copy);
  if (!added.ok) return added;
  const { minX, maxX } = getBounds(getElementOutline(project, element));
  return chainCommands(added, (next) =>
    moveElement(next, { kind, id: added.createdId ?? '' }, [maxX - minX + DUPLICATE_GAP, 0]),
  );
}

export function deleteElement(project: Project, element: ElementRef): CommandResult {
  const resolved = resolveElement(project, element);
  if (resolved?.kind === 'wall') return deleteWall(project, element.id);
  if (resolved?.kind === 'room') return deleteRoom(project, resolved.entity);
  return syncBuilding(project, removeEntity(project, ELEMENT_COLLECTIONS[element.kind], element.id));
}
