import * as engine from '@atrio/engine';
import type { ElementKind, PlanTransform, Project, Room } from '@atrio/engine';

import type { EditInvariants } from './appliedEdit';

type ElementCollectionName = (typeof engine.ELEMENT_COLLECTIONS)[ElementKind];
type ElementEntity = Project[ElementCollectionName][number];

/** The bill rounds both quantities to 0.01. */
const ABSOLUTE_TOLERANCE = 0.02;
/** Room detection finds a shallow corner to within 1 cm, which is this share of an edge of 4 m. */
const RELATIVE_TOLERANCE = 0.0025;
/** Cut and fill are one numerical integral, which is exact to this share of their sum. */
const EARTHWORK_TOLERANCE = 0.01;
const EARTHWORK_KEYS = ['earthworks:earthwork-cut', 'earthworks:earthwork-fill'];

function getQuantities(project: Project): Map<string, number> {
  return new Map(engine.computeBom(project).map(({ key, quantity }) => [key, quantity]));
}

function compareQuantities(project: Project, transformedProject: Project): string[] {
  const [expectedQuantities, quantities] = [project, transformedProject].map(getQuantities);
  const earthVolume = engine.sumBy(EARTHWORK_KEYS, (key) => expectedQuantities.get(key) ?? 0);
  return [...new Set([...expectedQuantities.keys(), ...quantities.keys()])].flatMap((key) => {
    const [expected, actual] = [expectedQuantities.get(key) ?? 0, quantities.get(key) ?? 0];
    const tolerance = EARTHWORK_KEYS.includes(key)
      ? EARTHWORK_TOLERANCE * earthVolume
      : RELATIVE_TOLERANCE * expected;
    const isEqual = Math.abs(actual - expected) <= ABSOLUTE_TOLERANCE + tolerance;
    return isEqual ? [] : `${key} is ${actual} instead of ${expected}`;
  });
}

const transformEntity = engine.memoizeByReference(
  (entity: ElementEntity, name: ElementCollectionName, transform: PlanTransform) =>
    engine.transformEntity(name, entity, transform),
);

/** Holds the latest result of room detection for each transformed room. */
const detectedRooms = new WeakMap<Room, Room>();

function internRoom(project: Project, room: Room): Room {
  const key = engine.findEntity(project, 'rooms', room.id) ?? room;
  if (!engine.isDeepEqual(detectedRooms.get(key), room)) detectedRooms.set(key, room);
  return detectedRooms.get(key)!;
}

/**
 * Moves every element and detects the rooms again. An element that an edit leaves unchanged keeps its transformed
 * copy, so that the engine's caches apply. That is several times faster than `transformElements`.
 */
function transformProject(project: Project, transform: PlanTransform): Project {
  const collections = Object.values(engine.ELEMENT_COLLECTIONS).map((name) => [
    name,
    engine.internArray(project[name].map((entity) => transformEntity(entity, name, transform))),
  ]);
  const movedProject: Project = { ...project, ...Object.fromEntries(collections), detachedRooms: [] };
  return {
    ...movedProject,
    rooms: engine.syncRooms(movedProject).rooms.map((room) => internRoom(movedProject, room)),
  };
}

export function findQuantityChanges(project: Project, transform: PlanTransform): string[] {
  return compareQuantities(project, transformProject(project, transform));
}

export const QUANTITY_INVARIANTS: EditInvariants = {
  'quantities are independent of the position and rotation of the house': ({
    editedProject,
    siteTransform,
  }) => findQuantityChanges(editedProject, siteTransform),
  'rotating or mirroring the whole house keeps its quantities': ({ command, project, editedProject }) =>
    command.keepsQuantities ? compareQuantities(project, editedProject) : [],
};
