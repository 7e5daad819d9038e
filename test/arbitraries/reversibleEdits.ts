import * as engine from '@atrio/engine';
import type { Command, ElementRef, Point, Project } from '@atrio/engine';

import type { CommandContext } from './command-areas/commandDefinition';

/** An edit, and the commands with which a user reverts it without Undo. */
export type ReversibleEdit = (context: CommandContext) => [edit: Command, inverse: Command];

/** In meters. A longer move can merge walls or push a door out of its wall, which no opposite move reverts. */
const MAX_SHIFT = 0.1;

const getShift = ({ index, flag }: CommandContext): number =>
  ((flag ? 1 : -1) * MAX_SHIFT * (1 + (index % 5))) / 5;

const getAllElements = (project: Project): ElementRef[] =>
  project.floors.flatMap(({ id }) => engine.getFloorElements(project, id));

const deleteTopFloor: Command = (project) =>
  engine.deleteFloor(project, engine.getSortedFloors(project).at(-1)!.id);

/** Pairs the command that sets `value` with the one that sets `originalValue`. */
function pairValues<Value>(
  value: Value,
  originalValue: Value,
  setValue: (project: Project, value: Value) => engine.CommandResult,
): [Command, Command] {
  return [(project) => setValue(project, value), (project) => setValue(project, originalValue)];
}

/** Pairs `addElements` with the deletion of the elements of `kind` that `original` lacks. */
function pairWithDeletion(
  original: Project,
  kind: ElementRef['kind'],
  addElements: Command,
): [Command, Command] {
  const isAdded = (element: ElementRef): boolean =>
    element.kind === kind && !engine.findElement(original, element);
  return [addElements, (project) => engine.deleteElements(project, getAllElements(project).filter(isAdded))];
}

function selectStraightWall({ project: { walls }, selectItem }: CommandContext): engine.Wall {
  return selectItem(walls.filter(({ arcId }) => !arcId));
}

/** Returns a line from south to north through the middle of a room. */
function getRoomCrossing({ project, selectItem }: CommandContext): {
  floorId: string;
  start: Point;
  end: Point;
} {
  const { floorId, polygon } = selectItem(project.rooms);
  const { minX, maxX, minY, maxY } = engine.getBounds(polygon);
  const x = (minX + maxX) / 2;
  return { floorId, start: [x, minY], end: [x, maxY] };
}

export const REVERSIBLE_EDITS: Record<string, ReversibleEdit> = {
  'rotating the house': ({ degrees, start }) =>
    pairValues(degrees, -degrees, (project, angle) =>
      engine.transformElements(project, getAllElements(project), engine.createRotation(angle, start)),
    ),
  'moving the house': ({ delta: [x, y] }) =>
    pairValues(1, -1, (project, sign) =>
      engine.transformElements(
        project,
        getAllElements(project),
        engine.createTranslation([sign * x, sign * y]),
      ),
    ),
  'adding a basement': () => [
    (project) => engine.addFloor(project, { position: 'basement', copiesOuterWalls: true }),
    (project) => engine.deleteFloor(project, engine.getSortedFloors(project)[0].id),
  ],
  'adding an upper floor': () => [
    (project) => engine.addFloor(project, { position: 'above', copiesOuterWalls: true }),
    deleteTopFloor,
  ],
  'adding an attic': () => [(project) => engine.addAttic(project), deleteTopFloor],
  'adding a partition': (context) =>
    pairWithDeletion(context.project, 'wall', (project) => engine.addWall(project, getRoomCrossing(context))),
  'lowering a wall': ({ project: { walls }, selectItem }) => {
    const { id, height } = selectItem(walls);
    return pairValues(height - 0.2, height, (project, value) =>
      engine.updateWall(project, id, { height: value }),
    );
  },
  'switching "Existing wall" off': ({ wallId }) =>
    pairValues(false, true, (project, value) =>
      engine.setElementExisting(project, { kind: 'wall', id: wallId }, value),
    ),
  'switching "Already installed" off': ({ openingId }) =>
    pairValues(false, true, (project, value) =>
      engine.setElementExisting(project, { kind: 'opening', id: openingId }, value),
    ),
  'raising a ceiling': ({ project: original, floorId }) => {
    const { height } = engine.getFloor(original, floorId);
    return pairValues(height + 0.2, height, (project, value) =>
      engine.updateFloor(project, floorId, { height: value }),
    );
  },
  'laying a floor': ({ project: { rooms }, selectItem }) => {
    const { id, floorMaterialId } = selectItem(rooms);
    return pairValues('slate', floorMaterialId, (project, value) =>
      engine.updateRoom(project, id, { floorMaterialId: value }),
    );
  },
  'painting a room': ({ project: { rooms }, selectItem }) => {
    const { id, wallPaintId } = selectItem(rooms);
    return pairValues('paint-sage', wallPaintId, (project, value) =>
      engine.updateRoom(project, id, { wallPaintId: value }),
    );
  },
  'adding an opening': ({ project: original, wallId, length, flag }) =>
    pairWithDeletion(original, 'opening', (project) =>
      engine.addOpening(project, { wallId, kind: flag ? 'door' : 'window', offset: length / 3 }),
    ),
  'deleting an opening': ({ project: { openings }, selectItem }) => {
    const opening = selectItem(openings);
    return [
      (project) => engine.deleteElement(project, { kind: 'opening', id: opening.id }),
      (project) => engine.addOpening(project, opening),
    ];
  },
  'moving an opening': (context) => {
    const { id, offset } = context.selectItem(context.project.openings);
    return pairValues(offset + getShift(context), offset, (project, value) =>
      engine.updateOpening(project, id, { offset: value }),
    );
  },
  'resizing an opening': (context) => {
    const { id, width } = context.selectItem(context.project.openings);
    return pairValues(width + getShift(context), width, (project, value) =>
      engine.updateOpening(project, id, { width: value }),
    );
  },
  'adding a fixture': ({ project: original, floorId, start: [x, y] }) =>
    pairWithDeletion(original, 'object', (project) =>
      engine.addObject(project, { floorId, catalogId: 'toilet', x, y }),
    ),
  'moving the objects': ({ project: { objects }, delta: [x, y] }) =>
    pairValues(1, -1, (project, sign) =>
      engine.transformElements(
        project,
        engine.toElementRefs('object', objects),
        engine.createTranslation([sign * x, sign * y]),
      ),
    ),
  'turning the objects around': ({ project: { objects } }) =>
    pairValues(180, -180, (project, angle) =>
      engine.rotateElements(project, engine.toElementRefs('object', objects), angle),
    ),
};

/** These also push objects aside or delete the mounted ones, which their inverse does not put back. */
export const OBJECT_DISPLACING_EDITS: Record<string, ReversibleEdit> = {
  'moving a wall': (context) => {
    const wall = selectStraightWall(context);
    const [x, y] = engine.getWallDirection(wall);
    return pairValues(getShift(context), -getShift(context), (project, shift) =>
      engine.moveWall(project, wall.id, [-y * shift, x * shift]),
    );
  },
  'moving a corner': (context) => {
    const { id, x1, y1 } = selectStraightWall(context);
    return pairValues(getShift(context), 0, (project, shift) =>
      engine.moveCorner(project, id, 'start', [x1 + shift, y1 + shift]),
    );
  },
  'moving the end of a curve': (context) => {
    const wall = context.project.walls.find(({ arcId }) => arcId) ?? selectStraightWall(context);
    const [x, y] = engine.findWallCurve(context.project, wall.id)?.arc.end ?? [wall.x2, wall.y2];
    return pairValues(getShift(context), 0, (project, shift) =>
      engine.moveCorner(project, wall.id, 'end', [x + shift, y + shift]),
    );
  },
  'thickening a wall': ({ project: { walls }, selectItem }) => {
    const { id, thickness } = selectItem(walls);
    return pairValues(thickness + 0.05, thickness, (project, value) =>
      engine.updateWall(project, id, { thickness: value }),
    );
  },
  'bending a wall': (context) =>
    pairValues(3 * getShift(context), 0, (project, bulge) =>
      engine.bendWall(project, { kind: 'wall', id: selectStraightWall(context).id }, bulge),
    ),
  'deleting a partition': ({ project: original, selectItem }) => {
    const partitions = original.walls.filter(
      (wall) => !engine.findWallGeometry(original, wall.id)?.exteriorSide,
    );
    const { id, x1, y1, x2, y2, ...fields } = selectItem(partitions);
    return [
      (project) => engine.deleteElement(project, { kind: 'wall', id }),
      (project) =>
        engine.chainCommands(
          engine.addWall(project, { ...fields, start: [x1, y1], end: [x2, y2] }),
          ...engine.getWallOpenings(original, id).map(
            (opening): Command =>
              (next) =>
                engine.addOpening(next, { ...opening, wallId: next.walls.at(-1)!.id }),
          ),
        ),
    ];
  },
  'typing the length of a room': (context) => {
    const room = context.selectItem(context.project.rooms);
    const { index, length } = context.selectItem(engine.getRoomEdges(context.project, room));
    return pairValues(length + getShift(context), length, (project, value) =>
      engine.setRoomEdgeLength(project, room.id, index, value),
    );
  },
};
