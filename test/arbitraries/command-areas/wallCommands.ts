import * as engine from '@atrio/engine';

import type { CommandDefinitions } from './commandDefinition';

export const WALL_COMMANDS: CommandDefinitions = {
  addWall: {
    run: ({ project, floorId, start, end }) => engine.addWall(project, { floorId, start, end }),
  },
  addSnappedWall: {
    run: ({ project, floorId, start, end }) =>
      engine.addWall(project, {
        floorId,
        start: engine.snapPoint(project, floorId, start, { tolerance: 1.5 }).point,
        end: engine.snapPoint(project, floorId, end, { tolerance: 1.5, origin: start }).point,
      }),
  },
  setWallThickness: {
    keepsLockedLengths: true,
    run: ({ project, wallId, length }) => engine.updateWall(project, wallId, { thickness: length / 5 }),
  },
  setWallHeight: {
    run: ({ project, wallId, length }) => engine.updateWall(project, wallId, { height: length }),
  },
  setWallLength: {
    run: ({ project, wallId, length }) => engine.setWallLength(project, wallId, 2 * length),
  },
  setBuildingSystem: {
    keepsLockedLengths: true,
    run: ({ project, wallId, length }) =>
      engine.setBuildingSystem(project, { wallId }, engine.BUILDING_SYSTEMS[Math.round(length)]),
  },
  moveWall: {
    run: ({ project, wallId, delta }) => engine.moveWall(project, wallId, delta),
  },
  moveCorner: {
    run: ({ project, wallId, flag, start }) =>
      engine.moveCorner(project, wallId, flag ? 'start' : 'end', start),
  },
  splitWall: {
    run: ({ project, wallId, length }) => engine.splitWall(project, wallId, length),
  },
  deleteStretch: {
    getDeletedElements: ({ wallId, flag }) => [{ kind: 'wall', id: wallId, stretchIndex: Number(flag) }],
    run: ({ project, wallId, flag }) =>
      engine.deleteElement(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  },
  openUpStretch: {
    getDeletedElements: ({ wallId, flag }) => [{ kind: 'wall', id: wallId, stretchIndex: Number(flag) }],
    run: ({ project, wallId, flag }) =>
      engine.openUpStretch(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  },
  separateStretch: {
    run: ({ project, wallId, flag }) =>
      engine.separateStretch(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }),
  },
  addBay: {
    run: ({ project, wallId, flag, delta }) => {
      const wall = engine.findEntity(project, 'walls', wallId);
      if (!wall) return engine.rejectCommand('elementNotFound');
      return engine.addBay(project, wallId, engine.getBayInterval(project, wall, Number(flag)), delta[0]);
    },
  },
  addPier: {
    run: ({ project, wallId, flag, length }) =>
      engine.addPier(
        project,
        { kind: 'wall', id: wallId },
        { side: flag ? 'left' : 'right', width: 0.6, depth: 0.3, cornerDistance: length / 2 },
      ),
  },
  addCurvedWall: {
    run: ({ project, floorId, start, end, length }) =>
      engine.addCurvedWall(project, { floorId, start, end }, length),
  },
  bendWall: {
    run: ({ project, wallId, flag, delta }) =>
      engine.bendWall(project, { kind: 'wall', id: wallId, stretchIndex: Number(flag) }, delta[0]),
  },
  straightenWall: {
    run: ({ project, wallId }) => engine.bendWall(project, { kind: 'wall', id: wallId }, 0),
  },
  setWallRadius: {
    run: ({ project, wallId, length }) =>
      engine.setWallRadius(project, { kind: 'wall', id: wallId }, 2 * length),
  },
  addParallelWall: {
    run: ({ project, wallId, length, flag }) =>
      engine.addParallelWall(project, wallId, { distance: length, side: 'left', isClearDistance: flag }),
  },
};
