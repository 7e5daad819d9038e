import type { Project } from '../schemas/projectSchema';
import type { DocumentPath } from './projectDocument';
import { ProjectFileError } from './projectFileError';

const FLOOR_ENTITY_KEYS = ['walls', 'rooms', 'detachedRooms', 'stairs', 'ramps', 'roofs', 'objects'] as const;
const ENTITY_KEYS = ['floors', ...FLOOR_ENTITY_KEYS, 'openings', 'elevators', 'terrainFeatures'] as const;

function assertUniqueField<Field extends string>(
  entities: readonly Record<NoInfer<Field>, unknown>[],
  field: Field,
  path: DocumentPath,
  usedValues = new Set<unknown>(),
): void {
  entities.forEach(({ [field]: value }, index) => {
    if (usedValues.has(value))
      throw new ProjectFileError('duplicateId', { path: [...path, index, field], value });
    usedValues.add(value);
  });
}

function assertKnownIds(
  ids: string[],
  knownIds: Set<string>,
  getPath: (index: number) => DocumentPath,
): void {
  const index = ids.findIndex((id) => !knownIds.has(id));
  if (index !== -1)
    throw new ProjectFileError('danglingReference', { path: getPath(index), value: ids[index] });
}

/** Ids are unique across all entity kinds, because derived geometry and review issues refer to an id alone. */
export function assertUniqueIds(project: Project, path: DocumentPath): void {
  const usedIds = new Set<unknown>();
  for (const key of ENTITY_KEYS) assertUniqueField(project[key], 'id', [...path, key], usedIds);
  assertUniqueField(project.floors, 'index', [...path, 'floors']);
  assertUniqueField(project.priceOverrides, 'materialOrItemId', [...path, 'priceOverrides']);
}

export function assertReferences(project: Project, path: DocumentPath): void {
  const floorIds = new Set(project.floors.map((floor) => floor.id));
  const wallIds = new Set(project.walls.map((wall) => wall.id));

  for (const key of FLOOR_ENTITY_KEYS) {
    const entityFloorIds = project[key].map((entity) => entity.floorId);
    assertKnownIds(entityFloorIds, floorIds, (index) => [...path, key, index, 'floorId']);
  }

  const openingWallIds = project.openings.map((opening) => opening.wallId);
  assertKnownIds(openingWallIds, wallIds, (index) => [...path, 'openings', index, 'wallId']);

  const stairFloorIds = project.stairs.map((stair) => stair.toFloorId);
  assertKnownIds(stairFloorIds, floorIds, (index) => [...path, 'stairs', index, 'toFloorId']);

  project.elevators.forEach((elevator, elevatorIndex) => {
    assertKnownIds(elevator.floorIds, floorIds, (index) => [
      ...path,
      'elevators',
      elevatorIndex,
      'floorIds',
      index,
    ]);
  });
}
