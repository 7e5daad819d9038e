import {
  addDesign,
  addObject,
  addOpening,
  addTemplateFurniture,
  addWall,
  captureExistingState,
  type Command,
  computeBom,
  deleteElement,
  moveWall,
  type Project,
  setRoomType,
  syncRooms,
  updateRoom,
} from '@atrio/engine';

import {
  buildDoor,
  buildEmptyProject,
  buildGardenHouse,
  buildWall,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
} from './projects';

export function applyCommands(project: Project, ...commands: Command[]): Project {
  return commands.reduce((current, command) => unwrapProject(command(current)), project);
}

/** An 8 × 4 m flat of 0.2 × 2.7 m walls. A partition with a 0.9 × 2.1 m door at x = 3 parts `west` from `east`. */
export function buildFlat(): Project {
  const fields = { thickness: 0.2, height: 2.7 };
  const project = syncRooms({
    ...buildEmptyProject(),
    walls: [
      buildWall([0, 0], [8, 0], { ...fields, id: 'south' }),
      buildWall([8, 0], [8, 4], { ...fields, id: 'east-wall' }),
      buildWall([8, 4], [0, 4], { ...fields, id: 'north' }),
      buildWall([0, 4], [0, 0], { ...fields, id: 'west-wall' }),
      buildWall([3, 0], [3, 4], { ...fields, id: 'partition' }),
    ],
    openings: [
      buildDoor({ id: 'door', wallId: 'partition', offset: 1, width: 0.9, height: 2.1 }),
      buildWindow({ id: 'window', wallId: 'south', offset: 5, width: 1.2, height: 1, sill: 1 }),
    ],
  });
  const rooms = project.rooms.map((room) => {
    const id = room.polygon.every(([x]) => x < 3) ? 'west' : 'east';
    return { ...room, id, name: id === 'west' ? 'Study' : 'Lounge', number: undefined };
  });
  return { ...project, rooms };
}

export function buildExistingFlat(...commands: Command[]): Project {
  return applyCommands(buildFlat(), captureExistingState, ...commands);
}

export const removePartition: Command = (project) =>
  deleteElement(project, { kind: 'wall', id: 'partition' });

/** Design 1 removes the partition. The active design 2 adds one at x = 6.5, a back door and a tiled study. */
export function buildFlatWithTwoDesigns(): Project {
  return buildExistingFlat(
    removePartition,
    addDesign,
    (project) =>
      addWall(project, { floorId: GROUND_FLOOR_ID, start: [6.5, 0], end: [6.5, 4], thickness: 0.1 }),
    (project) => addOpening(project, buildDoor({ wallId: 'north', offset: 3, width: 0.9, height: 2.1 })),
    (project) => updateRoom(project, 'west', { floorMaterialId: 'porcelain-tile' }),
  );
}

/** The garden house. Design 1 opens a bedroom to the living room, and the active design 2 widens the bath. */
export function buildHouseWithTwoDesigns(): Project {
  return applyCommands(
    buildGardenHouse(),
    (project) => setRoomType(project, 'room-2', 'bathroom'),
    (project) => addTemplateFurniture(project, 'room-2'),
    captureExistingState,
    (project) => deleteElement(project, { kind: 'wall', id: 'wall-4', stretchIndex: 0 }),
    addDesign,
    (project) => addObject(project, { floorId: GROUND_FLOOR_ID, catalogId: 'sofa-loveseat', x: 2, y: 2 }),
    (project) => moveWall(project, 'wall-6', [0, 0.6]),
    (project) => deleteElement(project, { kind: 'opening', id: 'opening-6' }),
    (project) =>
      addWall(project, { floorId: GROUND_FLOOR_ID, start: [0, 4.5], end: [3, 4.5], thickness: 0.12 }),
    (project) =>
      updateRoom(project, 'room-1', { floorMaterialId: 'porcelain-tile', wallPaintId: 'paint-sage' }),
  );
}

/** Returns the quantity of each line of work by its key, without the labor and the percentages that follow from it. */
export function getWorkQuantities(project: Project): Record<string, number> {
  const lines = computeBom(project).filter(({ groupId }) => groupId !== 'labor' && groupId !== 'extras');
  return Object.fromEntries(lines.map(({ key, quantity }) => [key, quantity]));
}
