import fc from 'fast-check';

import * as engine from '@atrio/engine';
import type { Command, CommandResult, ElementRef, Point, Project } from '@atrio/engine';

const gridCoordinate = fc.integer({ min: -4, max: 24 }).map((value) => value / 2);
const offGridCoordinate = fc.integer({ min: -2000, max: 12_000 }).map((value) => value / 1000);
const coordinate = fc.oneof({ arbitrary: gridCoordinate, weight: 3 }, offGridCoordinate);
const point: fc.Arbitrary<Point> = fc.tuple(coordinate, coordinate);

/** The random values of one command. `index` selects among the entities that exist when it runs. */
const commandInput = fc.record({
  index: fc.noBias(fc.nat(1000)),
  start: point,
  end: point,
  delta: point.map(([x, y]): Point => [(x - 5) / 2, (y - 5) / 2]),
  length: fc.integer({ min: 0, max: 120 }).map((value) => value / 20),
  degrees: fc.constantFrom(90, 180, 15, -33.3),
  flag: fc.boolean(),
});
type CommandInput = typeof commandInput extends fc.Arbitrary<infer Input> ? Input : never;

export interface CommandContext extends CommandInput {
  project: Project;
  floorId: string;
  wallId: string;
  roomId: string;
  openingId: string;
  element: ElementRef;
  /** Every third element of the floor. */
  elements: ElementRef[];
  selectItem: <Item>(items: readonly Item[]) => Item;
}

export function createContext(project: Project, input: CommandInput): CommandContext {
  const selectItem = <Item>(items: readonly Item[]) => items[input.index % items.length];
  const selectId = (entities: { id: string }[]) => selectItem(entities)?.id ?? 'missing';
  const floorId = selectId(project.floors);
  const elementsByKind = engine.groupItems(engine.getFloorElements(project, floorId), ({ kind }) => kind);
  return {
    ...input,
    project,
    floorId,
    wallId: selectId(project.walls),
    roomId: selectId(project.rooms),
    openingId: selectId(project.openings),
    element: selectItem(selectItem([...elementsByKind.values()]) ?? [{ kind: 'wall', id: 'missing' }]),
    elements: engine.getFloorElements(project, floorId).filter((_, index) => (index + input.index) % 3 === 0),
    selectItem,
  };
}

const COMMANDS: Record<string, (context: CommandContext) => CommandResult> = {
  addWall: ({ project, floorId, start, end }) => engine.addWall(project, { floorId, start, end }),
  addSnappedWall: ({ project, floorId, start, end }) =>
    engine.addWall(project, {
      floorId,
      start: engine.snapPoint(project, floorId, start, { tolerance: 1.5 }).point,
      end: engine.snapPoint(project, floorId, end, { tolerance: 1.5, origin: start }).point,
    }),
  addDivider: ({ project, floorId, start, end }) => engine.addDivider(project, { floorId, start, end }),
  moveDividers: ({ project, delta }) =>
    engine.moveDividers(
      project,
      project.dividers.slice(0, 1).map((divider) => engine.previewDividerMove(project, divider, delta)),
    ),
  addNote: ({ project, floorId, start, end }) =>
    engine.addNote(project, { floorId, position: start, arrowTip: end, text: 'Socket' }),
  addDimension: ({ project, floorId, start, end }) => {
    const [from, to] = engine.snapMeasurement(project, floorId, [start, end], {
      tolerance: 1,
      gridSize: 0.1,
    });
    return engine.addDimension(project, { floorId, start: from.point, end: to.point });
  },
  setWallThickness: ({ project, wallId, length }) =>
    engine.updateWall(project, wallId, { thickness: length / 5 }),
  setWallHeight: ({ project, wallId, length }) => engine.updateWall(project, wallId, { height: length }),
  setWallLength: ({ project, wallId, length }) => engine.setWallLength(project, wallId, 2 * length),
  setBuildingSystem: ({ project, wallId, length }) =>
    engine.setBuildingSystem(project, { wallId }, engine.BUILDING_SYSTEMS[Math.round(length)]),
  moveWall: ({ project, wallId, delta }) => engine.moveWall(project, wallId, delta),
  moveCorner: ({ project, wallId, flag, start }) =>
    engine.moveCorner(project, wallId, flag ? 'start' : 'end', start),
  splitWall: ({ project, wallId, length }) => engine.splitWall(project, wallId, length),
  deleteStretch: ({ project, wallId, flag }) =>
    engine.deleteElement(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  openUpStretch: ({ project, wallId, flag }) =>
    engine.openUpStretch(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  separateStretch: ({ project, wallId, flag }) =>
    engine.separateStretch(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  addBay: ({ project, wallId, flag, delta }) => {
    const wall = engine.findEntity(project, 'walls', wallId);
    if (!wall) return engine.rejectCommand('elementNotFound');
    return engine.addBay(project, wallId, engine.getBayInterval(project, wall, Number(flag)), delta[0]);
  },
  addPier: ({ project, wallId, flag, length }) =>
    engine.addPier(
      project,
      { kind: 'wall', id: wallId },
      { side: flag ? 'left' : 'right', width: 0.6, depth: 0.3, cornerDistance: length / 2 },
    ),
  addCurvedWall: ({ project, floorId, start, end, length }) =>
    engine.addCurvedWall(project, { floorId, start, end }, length),
  bendWall: ({ project, wallId, flag, delta }) =>
    engine.bendWall(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }, delta[0]),
  straightenWall: ({ project, wallId }) => engine.bendWall(project, { kind: 'wall', id: wallId }, 0),
  setWallRadius: ({ project, wallId, length }) =>
    engine.setWallRadius(project, { kind: 'wall', id: wallId }, 2 * length),
  addParallelWall: ({ project, wallId, length, flag }) =>
    engine.addParallelWall(project, wallId, { distance: length, side: 'left', isClearDistance: flag }),
  addOpening: ({ project, wallId, length, flag }) =>
    engine.addOpening(project, { wallId, kind: flag ? 'door' : 'window', offset: length }),
  setOpeningWidth: ({ project, openingId, length }) =>
    engine.updateOpening(project, openingId, { width: length }),
  setOpeningStyle: ({ project, openingId, flag }) =>
    engine.setOpeningStyle(project, openingId, flag ? 'door-arched' : 'window-round'),
  addRoomTemplate: ({ project, floorId, start, flag, selectItem }) => {
    const roomType = selectItem(engine.ROOM_TYPES);
    const outline = engine.getRoomPresetOutline(
      project,
      floorId,
      flag ? roomType : selectItem(engine.ROOM_SHAPES),
      start,
      0.1,
    );
    return engine.addRoomTemplate(project, { floorId, outline, roomType });
  },
  updateRoom: ({ project, roomId, flag }) =>
    engine.updateRoom(project, roomId, { isOutdoor: flag, wallPaintId: 'paint-sage' }),
  setRoomEdgeLength: ({ project, roomId, flag, length }) =>
    engine.setRoomEdgeLength(project, roomId, Number(flag), length),
  addFloor: ({ project, flag, length }) =>
    engine.addFloor(project, { position: flag ? 'above' : 'basement', copiesOuterWalls: length > 1 }),
  setFloorHeight: ({ project, floorId, length }) => engine.updateFloor(project, floorId, { height: length }),
  deleteFloor: ({ project, floorId }) => engine.deleteFloor(project, floorId),
  addStair: ({ project, floorId, start: [x, y], selectItem }) =>
    engine.addStair(project, { floorId, x, y, shape: selectItem(engine.STAIR_SHAPES) }),
  addRamp: ({ project, floorId, start, end }) => engine.addRamp(project, { floorId, path: [start, end] }),
  addElevator: ({ project, start: [x, y] }) => engine.addElevator(project, { x, y }),
  coverFloor: ({ project, floorId, selectItem }) =>
    engine.coverFloor(project, { floorId, type: selectItem(engine.ROOF_TYPES) }),
  addTerrainFeature: ({ project, start, length, degrees, selectItem }) =>
    engine.addTerrainFeature(project, {
      kind: selectItem(engine.TERRAIN_KINDS),
      polygon: engine.createRectangle(start, length, 2 * length, degrees),
    }),
  moveElement: ({ project, element, delta }) => engine.moveElement(project, element, delta),
  rotateElement: ({ project, element, degrees }) => engine.rotateElement(project, element, degrees),
  moveElementToFloor: ({ project, element, flag }) =>
    engine.moveElementToFloor(project, element, project.floors[flag ? 0 : project.floors.length - 1].id),
  transformElements: ({ project, elements, flag, delta, degrees, start }) =>
    engine.transformElements(
      project,
      elements,
      flag ? engine.createTranslation(delta) : engine.createRotation(degrees, start),
    ),
  duplicateElements: ({ project, element, elements, flag }) =>
    engine.duplicateElements(project, flag ? [element] : elements),
  mirrorElements: ({ project, elements }) => engine.mirrorElements(project, elements),
  pasteElements: ({ project, floorId, elements }) =>
    engine.pasteElements(project, { project, floorId, elements }, project.floors[0].id),
  deleteElements: ({ project, elements }) => engine.deleteElements(project, elements),
  deleteElement: ({ project, element }) => engine.deleteElement(project, element),
};

export type CommandStep = [commandName: string, input: CommandInput];

export const commandSequence: fc.Arbitrary<CommandStep[]> = fc.array(
  fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(COMMANDS))), commandInput),
  { maxLength: 40, size: 'max' },
);

/** `origin` is added to the positions of the step. */
export function createCommand([commandName, input]: CommandStep, origin: Point = [0, 0]): Command {
  const [start, end] = [input.start, input.end].map((point) => engine.addVectors(point, origin));
  return (project) => COMMANDS[commandName](createContext(project, { ...input, start, end }));
}
