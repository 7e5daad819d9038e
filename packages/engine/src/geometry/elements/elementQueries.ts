import type { ElementKind, ElementRef } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities, type CollectionName, type Entity } from '../../model/queries/entities';
import { getFloor, getGroundFloor, getSortedFloors } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorElevators } from '../elevators/elevatorGeometry';
import { getWallOpenings } from '../openings/openingQueries';
import { getRampGeometry } from '../ramps/rampGeometry';

export const ELEMENT_COLLECTIONS = {
  wall: 'walls',
  opening: 'openings',
  room: 'rooms',
  stair: 'stairs',
  ramp: 'ramps',
  elevator: 'elevators',
  roof: 'roofs',
  terrainFeature: 'terrainFeatures',
  object: 'objects',
} as const satisfies Record<ElementKind, CollectionName>;

/** An entity with the kind that discriminates its type. */
type ResolvedElement = {
  [Kind in ElementKind]: { kind: Kind; entity: Entity<(typeof ELEMENT_COLLECTIONS)[Kind]> };
}[ElementKind];

export function resolveElement(project: Project, { kind, id }: ElementRef): ResolvedElement | undefined {
  const entity = findEntity(project, ELEMENT_COLLECTIONS[kind], id);
  return entity && ({ kind, entity } as ResolvedElement);
}

/** Returns the floor whose plan shows `element`: the lowest one for an elevator, the ground floor for terrain. */
export function getElementFloorId(project: Project, element: ElementRef): string | undefined {
  const resolved = resolveElement(project, element);
  if (!resolved) return undefined;
  switch (resolved.kind) {
    case 'opening':
      return findEntity(project, 'walls', resolved.entity.wallId)?.floorId;
    case 'elevator':
      return getSortedFloors(project).find((floor) => resolved.entity.floorIds.includes(floor.id))?.id;
    case 'terrainFeature':
      return getGroundFloor(project).id;
    default:
      return resolved.entity.floorId;
  }
}

function toElementRefs(kind: ElementKind, entities: { id: string }[]): ElementRef[] {
  return entities.map(({ id }) => ({ kind, id }));
}

/** Returns the elements in a floor's plan, including the stairs, ramps and elevators that reach it. */
export function getFloorElements(project: Project, floorId: string): ElementRef[] {
  const walls = getFloorEntities(project.walls, floorId);
  const isAboveGround = getFloor(project, floorId).index > getGroundFloor(project).index;
  return [
    ...toElementRefs('wall', walls),
    ...toElementRefs(
      'opening',
      walls.flatMap((wall) => getWallOpenings(project, wall.id)),
    ),
    ...toElementRefs('room', getFloorEntities(project.rooms, floorId)),
    ...toElementRefs(
      'stair',
      project.stairs.filter((stair) => stair.floorId === floorId || stair.toFloorId === floorId),
    ),
    ...toElementRefs(
      'ramp',
      project.ramps.filter(
        (ramp) => ramp.floorId === floorId || getRampGeometry(project, ramp).toFloor?.id === floorId,
      ),
    ),
    ...toElementRefs('elevator', getFloorElevators(project, floorId)),
    ...toElementRefs('roof', getFloorEntities(project.roofs, floorId)),
    ...toElementRefs('terrainFeature', isAboveGround ? [] : project.terrainFeatures),
    ...toElementRefs('object', getFloorEntities(project.objects, floorId)),
  ];
}

export function isElementOnFloor(project: Project, element: ElementRef, floorId: string): boolean {
  if (getElementFloorId(project, element) === floorId) return true;
  return (
    findEntity(project, 'floors', floorId) !== undefined &&
    getFloorElements(project, floorId).some(({ kind, id }) => kind === element.kind && id === element.id)
  );
}
