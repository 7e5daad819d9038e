import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildCurvedRoom, CURVED_WALL } from '@test/builders/wallShapes';

import { getRoomFaceSpans } from '../../geometry/walls/faceSpans';
import * as engine from '../../index';
import type { Command, Project, WallFaceRef } from '../../index';

const NAVY = 'paint-navy';
const LIVING_ROOM_ID = 'room-0';
/** The south wall continues past the living room into the bedroom. */
const SOUTH_FACE: WallFaceRef = { wallId: 'wall-0', side: 'left', roomId: LIVING_ROOM_ID };
const WEST_FACE: WallFaceRef = { wallId: 'wall-3', side: 'left', roomId: LIVING_ROOM_ID };

function runCommands(...commands: Command[]): Project {
  return unwrapProject(engine.chainCommands(engine.acceptCommand(buildGardenHouse()), ...commands));
}

function paintFace(face: WallFaceRef, finishId = NAVY): Command {
  return (project) => engine.setFaceFinish(project, face, { finishId });
}

function paintLivingRoom(wallPaintId: string): Command {
  return (project) => engine.updateRoom(project, LIVING_ROOM_ID, { wallPaintId });
}

/** Returns the length of the navy faces of each room that has any. */
function getNavyLengths(project: Project): number[] {
  return project.rooms
    .map((room) =>
      engine.sumBy(
        getRoomFaceSpans(project, room).flatMap(({ span }) =>
          span.finishId === NAVY ? span.roomIntervals : [],
        ),
        ({ start, end }) => end - start,
      ),
    )
    .filter((length) => length > 0)
    .map((length) => Number(length.toFixed(2)));
}

function getFinishId(project: Project, face: WallFaceRef): string | null {
  return engine.getFaceSpans(project, face)[0].span.finishId;
}

describe('the finish of a face', () => {
  it('stops at the next room', () => {
    expect(getNavyLengths(runCommands(paintFace(SOUTH_FACE)))).toEqual([5.84]);
  });

  it('covers both parts of a split wall', () => {
    const project = runCommands(paintFace(WEST_FACE), (next) => engine.splitWall(next, 'wall-3', 5));
    expect(getNavyLengths(project)).toEqual([7.8]);
  });

  it('can differ between the parts of a split wall', () => {
    const project = runCommands((next) => engine.splitWall(next, 'wall-3', 5), paintFace(WEST_FACE));
    expect(getNavyLengths(project)).toEqual([4.9]);
  });

  it('follows a wall that moves', () => {
    const project = runCommands(paintFace(WEST_FACE), (next) => engine.moveWall(next, 'wall-3', [-2, 0]));
    expect(getNavyLengths(project)).toEqual([7.8]);
  });

  it('grows with its room', () => {
    const project = runCommands(paintFace(SOUTH_FACE), (next) => engine.moveWall(next, 'wall-4', [0.5, 0]));
    expect(getNavyLengths(project)).toEqual([6.34]);
  });

  it('stays on a wall that becomes thicker', () => {
    const project = runCommands(paintFace(WEST_FACE), (next) =>
      engine.updateWall(next, 'wall-3', { thickness: 0.5 }),
    );
    expect(getNavyLengths(project)).toEqual([7.8]);
  });

  it('returns with a facade that is drawn again in the other direction', () => {
    const project = runCommands(
      paintFace(WEST_FACE),
      (next) => engine.deleteElement(next, { kind: 'wall', id: 'wall-3' }),
      (next) => engine.addWall(next, { floorId: GROUND_FLOOR_ID, start: [0, 0], end: [0, 8] }),
    );
    expect(getNavyLengths(project)).toEqual([7.8]);
  });

  it('returns on both sides of a partition that is drawn again with another thickness', () => {
    const project = runCommands(
      paintFace({ wallId: 'wall-5', side: 'right', roomId: 'room-1' }),
      paintFace({ wallId: 'wall-5', side: 'left', roomId: 'room-2' }),
      (next) => engine.deleteElement(next, { kind: 'wall', id: 'wall-5' }),
      (next) => engine.addWall(next, { floorId: GROUND_FLOOR_ID, start: [6, 3], end: [10, 3] }),
    );
    expect(getNavyLengths(project)).toEqual([3.84, 3.84]);
  });

  it('stays in both parts of a divided room', () => {
    const project = runCommands(paintFace(WEST_FACE), (next) =>
      engine.addWall(next, { floorId: GROUND_FLOOR_ID, start: [0, 1.5], end: [6, 1.5] }),
    );
    expect(getNavyLengths(project)).toEqual([6.3, 1.3]);
  });

  it('covers a new pier', () => {
    const options = { side: 'left', width: 1, depth: 0.4, cornerDistance: 5 } as const;
    const project = runCommands(paintFace(WEST_FACE), (next) =>
      engine.addPier(next, { kind: 'wall', id: 'wall-3' }, options),
    );
    expect(getNavyLengths(project)).toEqual([7.8]);
  });

  it('covers every chord of a curve', () => {
    const curvedRoom = buildCurvedRoom();
    const face = { wallId: CURVED_WALL.id, side: 'left', roomId: curvedRoom.rooms[0].id } as const;
    const spans = engine.getFaceSpans(unwrapProject(paintFace(face)(curvedRoom)), face);
    expect(spans.length).toBeGreaterThan(2);
    expect(spans.every(({ span }) => span.finishId === NAVY)).toBe(true);
  });

  it('is pasted with its room', () => {
    const source = runCommands(paintFace(WEST_FACE));
    const elements = [{ kind: 'room', id: LIVING_ROOM_ID }] as const;
    const clipboard = { project: source, floorId: GROUND_FLOOR_ID, elements };
    const project = unwrapProject(engine.pasteElements(source, clipboard, GROUND_FLOOR_ID));
    expect(getNavyLengths(project)).toEqual([7.8, 7.8]);
  });

  it('is mirrored with the house', () => {
    const project = runCommands(paintFace(SOUTH_FACE), (next) =>
      engine.mirrorElements(next, engine.getFloorElements(next, GROUND_FLOOR_ID)),
    );
    expect(getNavyLengths(project)).toEqual([5.84]);
  });

  it('is rotated with the house', () => {
    const project = runCommands(paintFace(SOUTH_FACE), (next) =>
      engine.rotateElements(next, engine.getFloorElements(next, GROUND_FLOOR_ID), 180),
    );
    expect(getNavyLengths(project)).toEqual([5.84]);
  });
});

describe('the latest choice', () => {
  const buildInAdobe: Command = (next) =>
    engine.setBuildingSystem(next, { floorId: GROUND_FLOOR_ID }, 'adobe');

  it('paints every face of a room with adobe walls, and no other room', () => {
    expect(getNavyLengths(runCommands(buildInAdobe, paintLivingRoom(NAVY)))).toEqual([26.68]);
  });

  it('applies a paint to the rooms of the floor in which adobe hides that same paint', () => {
    const project = runCommands(buildInAdobe, paintLivingRoom('paint-white'), (next) =>
      engine.copyRoomFinish(next, LIVING_ROOM_ID, 'wallPaintId'),
    );
    expect(getFinishId(project, { ...SOUTH_FACE, roomId: 'room-1' })).toBe('paint-white');
  });

  it('shows adobe in a room that was painted before', () => {
    expect(getNavyLengths(runCommands(paintFace(WEST_FACE), buildInAdobe))).toEqual([]);
  });

  it('paints over the finish of a single face', () => {
    const project = runCommands(paintFace(WEST_FACE, 'oak-slats'), paintLivingRoom('paint-white'));
    expect(getFinishId(project, WEST_FACE)).toBe('paint-white');
  });

  it('exposes a material only in the room that chose it', () => {
    const project = runCommands(paintFace(SOUTH_FACE), (next) =>
      engine.setWallMaterial(next, SOUTH_FACE, 'limestone'),
    );
    expect(engine.findWallGeometry(project, 'wall-0')?.left.map((span) => span.finishId)).toEqual([
      null,
      'paint-white',
    ]);
  });

  it('leaves a glass wall clear when its room is painted', () => {
    const project = runCommands(
      (next) => engine.setWallMaterial(next, { wallId: 'wall-3' }, 'glass-block'),
      paintLivingRoom(NAVY),
    );
    expect(getFinishId(project, WEST_FACE)).toBeNull();
  });
});
