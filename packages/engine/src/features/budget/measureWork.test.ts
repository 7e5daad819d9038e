import { buildFittedKitchen } from '@test/builders/kitchens';
import { buildDoor, buildGardenHouse, GROUND_FLOOR_ID } from '@test/builders/projects';
import {
  applyCommands,
  buildExistingFlat,
  buildFlat,
  getWorkQuantities,
  removePartition,
} from '@test/builders/renovations';

import * as engine from '../..';

const { captureExistingState } = engine;
const PARTITION = { kind: 'wall', id: 'partition' } as const;

const getWork = (...commands: engine.Command[]) => getWorkQuantities(buildExistingFlat(...commands));
const removeDoor: engine.Command = (project) =>
  engine.deleteElement(project, { kind: 'opening', id: 'door' });
const addItem =
  (catalogId: string, x: number, y: number): engine.Command =>
  (project) =>
    engine.addObject(project, { floorId: GROUND_FLOOR_ID, catalogId, x, y });
const changeObject =
  (changes: engine.ObjectChanges): engine.Command =>
  (project) =>
    engine.updateObject(project, project.objects[0].id, changes);
const changeStudy =
  (changes: Partial<engine.RoomProperties>): engine.Command =>
  (project) =>
    engine.updateRoom(project, 'west', changes);

describe('the home as it is today', () => {
  it.each([buildFlat, buildGardenHouse, buildFittedKitchen])('costs nothing: %p', (buildProject) => {
    expect(engine.computeBudget(applyCommands(buildProject(), captureExistingState)).total).toBe(0);
  });
});

describe('work on walls', () => {
  it('prices a removed partition with its door and the strip that it leaves', () => {
    expect(getWork(removePartition)).toEqual({
      'demolition:wall-demolition': 8.91, // 4 × 2.7 − 0.9 × 2.1
      'demolition:rubble-disposal': 1.78, // 8.91 × 0.2
      'demolition:door-removal': 1,
      'demolition:floor-repair': 0.76, // 3.8 × 0.2
      'demolition:plaster-repair': 1.84, // 0.76 + 2 × 0.2 × 2.7
      'floors:oak-boards': 0.76,
      'ceilings:paint-white': 0.15, // 0.76 ÷ 10 × 2
      'finishes:paint-white': 0.22, // 2 × 0.2 × 2.7 ÷ 10 × 2
      'finishes:skirting-standard': 0.4, // 2 × 0.2
    });
  });

  it('tiles the strips that a removed partition leaves on tiled walls', () => {
    const tiles = { wallPaintId: 'porcelain-tile' };
    const work = getWork(
      changeStudy(tiles),
      (project) => engine.updateRoom(project, 'east', tiles),
      captureExistingState,
      removePartition,
    );

    expect(work['finishes:porcelain-tile']).toBe(1.08); // 2 × 0.2 × 2.7
  });

  it('prices the paint of the strips once in a room that is repainted', () => {
    const repaintRoom: engine.Command = (project) =>
      engine.updateRoom(project, project.rooms[0].id, { wallPaintId: 'paint-sage' });
    const expected = getWork(removePartition, captureExistingState, repaintRoom)['finishes:paint-sage'];

    expect(getWork(removePartition, repaintRoom)['finishes:paint-sage']).toBeCloseTo(expected);
  });

  it('prices nothing for a split wall', () => {
    expect(getWork((project) => engine.splitWall(project, 'north', 2))).toEqual({});
  });

  it('prices nothing for a wall and its door that are drawn again in the other direction', () => {
    const work = getWork(
      removePartition,
      (project) => engine.addWall(project, { floorId: GROUND_FLOOR_ID, start: [3, 4], end: [3, 0] }),
      (project) =>
        engine.addOpening(project, {
          ...buildDoor({ wallId: project.walls[4].id, offset: 2.1, width: 0.9, height: 2.1 }),
          hingeSide: 'end',
          swingSide: 'right',
        }),
    );

    expect(work).toEqual({});
  });

  it('prices a moved wall as a demolition and a new wall, and refits its door', () => {
    expect(getWork((project) => engine.moveWall(project, 'partition', [1, 0]))).toMatchObject({
      'demolition:wall-demolition': 8.91,
      'walls:brick': 8.91,
      'finishes:paint-white': 3.78, // (8.91 + 0.2 × 2.7) × 2 ÷ 10 × 2
      'finishes:skirting-standard': 6.2, // 2 × (3.8 − 0.9 + 0.2)
      'demolition:opening-relocation': 1,
    });
  });

  it('prices the added area of an extension, and not the rest of the home', () => {
    expect(getWork((project) => engine.moveWall(project, 'east-wall', [2, 0]))).toMatchObject({
      'demolition:wall-demolition': 10.8,
      'walls:brick': 21.6, // (2 + 4 + 2) × 2.7
      'structure:foundations': 8,
      'floors:oak-boards': 7.6, // 2 × 3.8
      'services:allowance-heating': 8.4, // 2 × 4.2
    });
  });

  it('demolishes only the top of a lowered wall', () => {
    expect(getWork((project) => engine.updateWall(project, 'partition', { height: 2.2 }))).toEqual({
      'demolition:wall-demolition': 2,
      'demolition:rubble-disposal': 0.4,
    });
  });
});

describe('work on openings', () => {
  it('cuts the hole of a new door in a wall that stays', () => {
    const door = buildDoor({ wallId: 'north', offset: 1, width: 0.9, height: 2.1 });

    expect(getWork((project) => engine.addOpening(project, door))).toEqual({
      'demolition:opening-cutting': 1.89,
      'demolition:rubble-disposal': 0.38,
      'openings:door-hinged': 1,
    });
  });

  it('closes the hole of a removed window', () => {
    expect(getWork((project) => engine.deleteElement(project, { kind: 'opening', id: 'window' }))).toEqual({
      'demolition:opening-closing': 1.2,
      'demolition:window-removal': 1,
      'finishes:paint-white': 0.48, // 1.2 × 2 sides ÷ 10 × 2
    });
  });

  it('tiles, paints and skirts a closed doorway like the wall around it', () => {
    expect(
      getWork(changeStudy({ wallPaintId: 'porcelain-tile' }), captureExistingState, removeDoor),
    ).toMatchObject({
      'finishes:porcelain-tile': 1.89,
      'finishes:paint-white': 0.38,
      'finishes:skirting-standard': 0.9,
    });
  });

  it('paints a closed doorway once in a room that is repainted', () => {
    expect(getWork(removeDoor, changeStudy({ wallPaintId: 'paint-sage' }))).toMatchObject({
      'finishes:paint-sage': 7.47, // (14 × 2.7 − 3/8 of the south window) ÷ 10 × 2
      'finishes:skirting-standard': 1.8,
    });
  });

  it('cuts and closes only the strips by which a window moves', () => {
    expect(getWork((project) => engine.updateOpening(project, 'window', { offset: 5.5 }))).toEqual({
      'demolition:opening-cutting': 0.5,
      'demolition:rubble-disposal': 0.1,
      'demolition:opening-closing': 0.5,
      'finishes:paint-white': 0.2,
      'demolition:opening-relocation': 1,
    });
  });

  it('replaces a door in its hole', () => {
    expect(
      getWork((project) => engine.updateOpening(project, 'door', { leafMaterialId: 'paint-sage' })),
    ).toEqual({
      'demolition:door-removal': 1,
      'openings:door-hinged': 1,
    });
  });
});

describe('work on finishes', () => {
  it('lifts the old flooring and lays the new one', () => {
    expect(getWork(changeStudy({ floorMaterialId: 'porcelain-tile' }))).toEqual({
      'demolition:flooring-removal': 10.64, // 2.8 × 3.8
      'floors:porcelain-tile': 10.64,
    });
  });

  it('refloors only the part of two joined rooms that differs', () => {
    const project = applyCommands(
      buildFlat(),
      changeStudy({ floorMaterialId: 'porcelain-tile' }),
      captureExistingState,
      removePartition,
    );

    expect(getWorkQuantities(project)).toMatchObject({
      'demolition:flooring-removal': 10.64,
      'floors:oak-boards': 11.4,
    });
  });

  it('prices white paint over white paint once it is marked "Redo"', () => {
    // (14 × 2.7 − 0.9 × 2.1 − 3/8 of the south wall's 1.2 m² window) ÷ 10 × 2
    expect(getWork(changeStudy({ redoneSurfaces: ['walls'] }))).toEqual({ 'finishes:paint-white': 7.09 });
  });

  it('strips a wainscot and paints only its band', () => {
    const wainscot = { materialId: 'subway-white', height: 1 };
    const project = applyCommands(
      buildFlat(),
      changeStudy({ wainscot }),
      captureExistingState,
      changeStudy({ wainscot: undefined }),
    );

    expect(getWorkQuantities(project)).toEqual({
      'demolition:cladding-removal': 12.3, // 13.2 − 0.9
      'finishes:paint-white': 2.62, // (14 − 0.9) ÷ 10 × 2
      'finishes:skirting-standard': 12.3,
    });
  });

  it('changes the covering of a roof and keeps its structure', () => {
    const project = applyCommands(buildGardenHouse(), captureExistingState, (house) =>
      engine.updateRoof(house, house.roofs[0].id, { materialId: 'porcelain-tile' }),
    );

    expect(getWorkQuantities(project)).toEqual({
      'demolition:roofing-removal': 114.32,
      'roof:porcelain-tile': 114.32,
    });
  });
});

describe('work on objects', () => {
  it.each([
    ['sofa-loveseat', {}],
    ['toilet', { 'demolition:fixture-relocation': 1 }],
    ['socket-double', { 'demolition:service-point-relocation': 1 }],
  ])('prices a moved %s', (catalogId, expectedWork) => {
    const project = applyCommands(
      buildFlat(),
      addItem(catalogId, 5, 3.5),
      captureExistingState,
      changeObject({ x: 6 }),
    );

    expect(getWorkQuantities(project)).toEqual(expectedWork);
  });

  it('buys new furniture', () => {
    expect(getWork(addItem('sofa-loveseat', 5, 2))).toEqual({ 'furniture:sofa-loveseat': 1 });
  });

  it('does not buy what the user already owns', () => {
    expect(getWork(addItem('sofa-loveseat', 5, 2), changeObject({ isOwned: true }))).toEqual({});
  });

  it('buys the copy of an object that the user owns', () => {
    const work = getWork(addItem('sofa-loveseat', 5, 2), changeObject({ isOwned: true }), (project) =>
      engine.duplicateElements(project, [{ kind: 'object', id: project.objects[0].id }]),
    );

    expect(work).toEqual({ 'furniture:sofa-loveseat': 1 });
  });
});

describe('the "Existing" switch in a renovation', () => {
  it('is on for a wall that stands today', () => {
    expect(engine.isElementExisting(buildExistingFlat(), PARTITION)).toBe(true);
  });

  it('prices a wall as new once it is off', () => {
    expect(getWork((project) => engine.setElementExisting(project, PARTITION, false))).toMatchObject({
      'walls:brick': 8.91,
    });
  });

  it('prices no floor, slab or services when it is off for an outer wall', () => {
    const work = getWork((project) =>
      engine.setElementExisting(project, { kind: 'wall', id: 'north' }, false),
    );

    expect(Object.keys(work).filter((key) => /floors|slab|services/.test(key))).toEqual([]);
  });

  it('replaces a door in its hole once it is off', () => {
    expect(
      getWork((project) => engine.setElementExisting(project, { kind: 'opening', id: 'door' }, false)),
    ).toEqual({
      'demolition:door-removal': 1,
      'openings:door-hinged': 1,
    });
  });

  it('prices nothing for a moved outer wall once it is on', () => {
    const work = getWork(
      (project) => engine.moveWall(project, 'west-wall', [-0.5, 0]),
      (project) => engine.setElementExisting(project, { kind: 'wall', id: 'west-wall' }, true),
    );

    expect(work).toEqual({});
  });

  it('has no effect once the drawing is the home', () => {
    const project = applyCommands(
      buildFlat(),
      (flat) => engine.setElementExisting(flat, PARTITION, true),
      captureExistingState,
      removePartition,
    );

    expect(getWorkQuantities(project)).toEqual(getWork(removePartition));
  });

  it('neither demolishes nor builds a moved wall once it is on', () => {
    const work = getWork(
      (project) => engine.moveWall(project, 'partition', [1, 0]),
      (project) => engine.setElementExisting(project, PARTITION, true),
    );

    expect([work['demolition:wall-demolition'], work['walls:brick']]).toEqual([undefined, undefined]);
  });
});
