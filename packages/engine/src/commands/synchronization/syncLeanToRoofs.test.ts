import {
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { addOneTapRoof, buildWingedHouse } from '@test/builders/sites';

import { getBounds } from '../../foundation/math/bounds';
import { getWallEnd, getWallStart } from '../../geometry/walls/wallAxis';
import { deleteElement } from '../elements/elementCommands';
import { addWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';

const house = addOneTapRoof(buildRectangleProject({ width: 10, depth: 7, floorCount: 2 }), {
  floorId: UPPER_FLOOR_ID,
  type: 'gable',
  materialId: 'thatch',
});

function findEastWall(project, floorId) {
  return project.walls.find((wall) => wall.floorId === floorId && wall.x1 > 8 && wall.x1 === wall.x2);
}

function moveEastWall(project, floorId, distance) {
  return unwrapProject(moveWall(project, findEastWall(project, floorId).id, [distance, 0]));
}

describe('a ground-floor wall that is dragged out from under the floor above', () => {
  const project = moveEastWall(house, GROUND_FLOOR_ID, 1.5);

  it('gets a roof over the new strip', () => {
    expect(getBounds(project.roofs[1].outline)).toEqual({ minX: 10, minY: 0, maxX: 11.5, maxY: 7 });
  });

  it('gets a low roof with the covering of the main roof', () => {
    expect(project.roofs[1]).toMatchObject({ type: 'hip', pitch: 15, materialId: 'thatch' });
  });

  it('loses that roof when it is dragged back', () => {
    expect(moveEastWall(project, GROUND_FLOOR_ID, -1.5).roofs).toEqual(house.roofs);
  });

  it('does not get a deleted roof again', () => {
    const openProject = unwrapProject(deleteElement(project, { kind: 'roof', id: project.roofs[1].id }));

    expect(moveEastWall(openProject, GROUND_FLOOR_ID, 1).roofs).toEqual(house.roofs);
  });
});

it('roofs the strip behind an upper wall that is dragged in', () => {
  expect(moveEastWall(house, UPPER_FLOOR_ID, -1.5).roofs[1]).toMatchObject({ floorId: GROUND_FLOOR_ID });
});

it('adds no roof to a house that has none', () => {
  expect(moveEastWall(buildWingedHouse(), GROUND_FLOOR_ID, 1.5).roofs).toEqual([]);
});

it('keeps the main roof when an upper wall is deleted and drawn again', () => {
  const project = unwrapProject(addWall(house, { floorId: UPPER_FLOOR_ID, start: [3, 0], end: [3, 7] }));
  const wall = findEastWall(project, UPPER_FLOOR_ID);
  const openProject = unwrapProject(deleteElement(project, { kind: 'wall', id: wall.id }));

  const result = addWall(openProject, {
    floorId: UPPER_FLOOR_ID,
    start: getWallStart(wall),
    end: getWallEnd(wall),
  });

  expect(unwrapProject(result).roofs).toMatchObject([{ type: 'gable' }]);
});
