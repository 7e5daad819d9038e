import {
  addDivider,
  addOpening,
  addStair,
  addWall,
  furnishRoom,
  updateRoom,
  type Command,
  type Opening,
  type Point,
  type Project,
  type Room,
  type RoomProperties,
  type Wall,
  addAttic,
  findRoomAt,
  findWallAt,
  getSortedFloors,
  updateRoof,
} from '@atrio/engine';

import { addDividerPath } from './openPlans';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from './projects';

export function getAtticId(project: Project): string {
  return getSortedFloors(project).at(-1)!.id;
}

/** A 10 × 8 m house whose attic has a 45° gable roof. Its ridge runs along y = 4, 4 m above the knee walls. */
export function buildAtticHouse(kneeWallHeight = 1): Project {
  const project = unwrapProject(addAttic(buildRectangleProject({ width: 10, depth: 8 }), kneeWallHeight));
  return setPitch(project, 45);
}

export function setPitch(project: Project, pitch: number): Project {
  return unwrapProject(updateRoof(project, project.roofs[0].id, { pitch }));
}

export function getAtticWall(project: Project, point: Point): Wall {
  return findWallAt(project, getAtticId(project), point, 0)!;
}

export function getAtticRoom(project: Project, point: Point = [2, 4]): Room {
  return findRoomAt(project, getAtticId(project), point)!;
}

/** The attic house, open to below west of a divider at x = 6. */
export function buildGalleryHouse(): Project {
  const house = buildAtticHouse();
  const project = addDividerPath(house, getAtticId(house), [6, 0], [6, 8]);
  return unwrapProject(updateRoom(project, getAtticRoom(project).id, { isOpenToBelow: true }));
}

/** The gallery house with a sunken living room under its void, a raised study and an attic bedroom. */
export function buildSplitLevelHouse(): Project {
  const house = buildGalleryHouse();
  const atticId = getAtticId(house);
  const addWallOpening =
    (floorId: string, point: Point, fields: Pick<Opening, 'kind' | 'offset'> & Partial<Opening>): Command =>
    (project) =>
      addOpening(project, { wallId: findWallAt(project, floorId, point, 0)!.id, ...fields });
  const changeRoom =
    (floorId: string, point: Point, changes: Partial<RoomProperties>): Command =>
    (project) =>
      updateRoom(project, findRoomAt(project, floorId, point)!.id, changes);
  const commands: Command[] = [
    (project) => addWall(project, { floorId: atticId, start: [7.2, 0], end: [7.2, 8], thickness: 0.1 }),
    (project) =>
      addWall(project, { floorId: GROUND_FLOOR_ID, start: [7.8, 0], end: [7.8, 8], thickness: 0.1 }),
    (project) => addDivider(project, { floorId: GROUND_FLOOR_ID, start: [6, 0], end: [6, 8] }),
    addWallOpening(GROUND_FLOOR_ID, [5, 0], { kind: 'door', offset: 6.4 }),
    addWallOpening(GROUND_FLOOR_ID, [5, 0], { kind: 'window', offset: 1.5, width: 2.4 }),
    addWallOpening(GROUND_FLOOR_ID, [10, 4], { kind: 'window', offset: 3.4 }),
    addWallOpening(GROUND_FLOOR_ID, [7.8, 4], { kind: 'door', offset: 2, swingSide: 'right' }),
    addWallOpening(atticId, [7.2, 4], { kind: 'door', offset: 2.5, swingSide: 'right' }),
    addWallOpening(atticId, [10, 4], { kind: 'window', offset: 3.4 }),
    addWallOpening(atticId, [0, 4], { kind: 'window', offset: 3, width: 2, sill: 0.6, height: 2 }),
    changeRoom(GROUND_FLOOR_ID, [2, 4], { templateType: 'livingRoom', level: -0.45 }),
    changeRoom(GROUND_FLOOR_ID, [7, 4], { templateType: 'hall', floorMaterialId: 'porcelain-tile' }),
    changeRoom(GROUND_FLOOR_ID, [9, 4], { templateType: 'office', level: 0.36 }),
    changeRoom(atticId, [9, 4], { templateType: 'bedroom' }),
    (project) =>
      addStair(project, {
        floorId: GROUND_FLOOR_ID,
        shape: 'straight',
        x: 1.14,
        y: 6,
        tread: 0.27,
        rotation: -90,
      }),
    (project) => furnishRoom(project, findRoomAt(project, GROUND_FLOOR_ID, [2, 4])!.id),
    (project) => furnishRoom(project, getAtticRoom(project, [9, 4]).id),
  ];
  return commands.reduce((project, runCommand) => unwrapProject(runCommand(project)), house);
}
