import { rejectCommand } from '../../commands/entities/editResult';
import { rejectInvalidField } from '../../commands/entities/validation';
import {
  acceptCommand,
  type Command,
  type CommandResult,
} from '../../commands/synchronization/defineCommand';
import { syncRooms } from '../../commands/synchronization/syncRooms';
import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { sumBy } from '../../foundation/math/scalar';
import {
  findActiveDesign,
  getBuilding,
  getDesigns,
  getStoredBuildings,
} from '../../model/queries/designQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { MAX_DESIGN_COUNT, MAX_STORED_ENTITY_COUNT } from '../../model/schemas/limits';
import {
  type Building,
  BUILDING_COLLECTION_NAMES,
  designSchema,
  type Project,
} from '../../model/schemas/projectSchema';
import { applyCorrection } from './applyCorrection';

/** The `number` of a design, or `existing` for the home as it is today. */
export type DesignKey = number | 'existing';

export function getActiveDesignKey(project: Project): DesignKey {
  return findActiveDesign(project)?.number ?? 'existing';
}

function hasDesign(project: Project, key: DesignKey): boolean {
  return key === 'existing'
    ? project.existingState !== undefined
    : getDesigns(project).some(({ number }) => number === key);
}

/** Stores the collections of `project` in its active design, or as the existing state, which corrects each design. */
const storeActiveBuilding = memoizeByReference((project: Project): Project => {
  const activeBuilding = getBuilding(project);
  if (findActiveDesign(project))
    return {
      ...project,
      designs: getDesigns(project).map((design) => ({ building: activeBuilding, ...design })),
    };

  const correction = { original: { ...project, ...project.existingState }, corrected: project };
  const designs = getDesigns(project).map((design) => ({
    ...design,
    building: getBuilding(applyCorrection({ ...project, ...design.building }, correction)),
  }));
  return { ...project, existingState: activeBuilding, designs };
});

/** Returns `project` with the design `key` in its collections. It is a complete project, with all of its designs. */
export const getDesignProject = memoizeByReference((project: Project, key: DesignKey): Project => {
  if (key === getActiveDesignKey(project) || !hasDesign(project, key)) return project;
  const stored = storeActiveBuilding(project);
  if (key === 'existing') return { ...stored, ...stored.existingState };
  const designs = getDesigns(stored);
  return {
    ...stored,
    ...designs.find(({ number }) => number === key)?.building,
    designs: designs.map((design) => (design.number === key ? { number: key, name: design.name } : design)),
  };
});

function acceptWithinStorageLimit(project: Project): CommandResult {
  const entityCount = sumBy(getStoredBuildings(project), (building) =>
    sumBy(BUILDING_COLLECTION_NAMES, (name) => building[name].length),
  );
  return entityCount > MAX_STORED_ENTITY_COUNT
    ? rejectCommand('countLimitExceeded', { field: 'designs', max: MAX_STORED_ENTITY_COUNT })
    : acceptCommand(project);
}

function clearSwitch<Element extends { isExisting: boolean; isRedone?: boolean }>(element: Element): Element {
  return element.isExisting || element.isRedone
    ? { ...element, isExisting: false, isRedone: undefined }
    : element;
}

/** Once the design is the home, its "Redo" work is done, and its elements exist without a switch. */
function clearMarks(project: Project): Project {
  return {
    ...project,
    rooms: project.rooms.map((room) => (room.redoneSurfaces ? { ...room, redoneSurfaces: undefined } : room)),
    walls: project.walls.map((wall) =>
      clearSwitch(wall.isFacadeRedone ? { ...wall, isFacadeRedone: undefined } : wall),
    ),
    openings: project.openings.map(clearSwitch),
    roofOpenings: project.roofOpenings.map(clearSwitch),
  };
}

/** Makes the active design the home as it is today, so that only later edits are priced. */
export function captureExistingState(project: Project): CommandResult {
  if (!findActiveDesign(project)) return acceptCommand(project);
  const design = clearMarks(project);
  return acceptWithinStorageLimit({ ...design, existingState: getBuilding(design) });
}

/** Returns `project` with a design in its collections: the active one, or else the first. */
export function getPlannedProject(project: Project): Project {
  return getDesignProject(project, (findActiveDesign(project) ?? getDesigns(project)[0]).number);
}

/** Returns the active design, and each other design or existing state that shares a wall of `floorId` with it. */
function getKeysSharingFloor(project: Project, floorId: string): DesignKey[] {
  const keys: DesignKey[] = ['existing', ...getDesigns(project).map(({ number }) => number)];
  const sharesWall = (key: DesignKey): boolean =>
    getFloorEntities(project.walls, floorId).some(({ id }) =>
      findEntity(getDesignProject(project, key), 'walls', id),
    );
  return keys.filter(
    (key) => key === getActiveDesignKey(project) || (hasDesign(project, key) && sharesWall(key)),
  );
}

/**
 * Runs a `command` that corrects the measurements of a floor in every building that has this floor. In one design alone
 * it would count as rebuilding the floor, and in the existing state alone it would miss what each design added.
 */
export function correctFloor(project: Project, floorId: string, command: Command): CommandResult {
  const buildings = new Map<DesignKey, Building>();
  for (const key of getKeysSharingFloor(project, floorId)) {
    const result = command(getDesignProject(project, key));
    if (!result.ok) return result;
    buildings.set(key, getBuilding(result.project));
  }
  const activeKey = getActiveDesignKey(project);
  const stored = storeActiveBuilding(project);
  const designs = getDesigns(stored).map(({ building, ...design }) =>
    design.number === activeKey ? design : { ...design, building: buildings.get(design.number) ?? building },
  );
  return acceptCommand({
    ...project,
    ...buildings.get(activeKey),
    existingState: buildings.get('existing') ?? stored.existingState,
    designs,
  });
}

/** Adds a copy of the design `sourceKey` and makes it active. */
export function duplicateDesign(project: Project, sourceKey: DesignKey): CommandResult {
  if (!hasDesign(project, sourceKey)) return rejectCommand('elementNotFound');
  const numbers = Array.from({ length: MAX_DESIGN_COUNT }, (_, index) => index + 1);
  const number = numbers.find((candidate) => !hasDesign(project, candidate));
  if (!number) return rejectCommand('countLimitExceeded', { field: 'designs', max: MAX_DESIGN_COUNT });
  const stored = storeActiveBuilding(getDesignProject(project, sourceKey));
  const designs = [...getDesigns(stored), { number, name: '' }];
  // An existing state that was migrated from version 1 has no rooms.
  return acceptWithinStorageLimit(syncRooms({ ...stored, designs }));
}

/** Adds an active design that starts from the home as it is today, or else from the active design. */
export function addDesign(project: Project): CommandResult {
  return duplicateDesign(project, project.existingState ? 'existing' : getActiveDesignKey(project));
}

/** An empty `name` restores the default name. */
export function renameDesign(project: Project, designNumber: number, name: string): CommandResult {
  if (!hasDesign(project, designNumber)) return rejectCommand('elementNotFound');
  const { data, error } = designSchema.safeParse({ number: designNumber, name: name.trim() });
  if (error) return rejectInvalidField(designSchema, error);
  const designs = getDesigns(project).map((design) =>
    design.number === designNumber ? { ...design, ...data } : design,
  );
  return acceptCommand({ ...project, designs });
}

/** Deletes a design other than the last one. Without the existing state, the designs are priced as new buildings. */
export function deleteDesign(project: Project, key: DesignKey): CommandResult {
  if (!hasDesign(project, key)) return rejectCommand('elementNotFound');
  if (key === 'existing') return acceptCommand({ ...getPlannedProject(project), existingState: undefined });
  const otherDesign = getDesigns(project).find(({ number }) => number !== key);
  if (!otherDesign)
    return rejectCommand('valueOutOfRange', { field: 'designs', min: 1, max: MAX_DESIGN_COUNT });
  const next = key === getActiveDesignKey(project) ? getDesignProject(project, otherDesign.number) : project;
  return acceptCommand({ ...next, designs: getDesigns(next).filter(({ number }) => number !== key) });
}
