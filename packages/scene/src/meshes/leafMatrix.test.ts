import { getFloorSolids } from '@atrio/engine';

import { getSolidVertices } from '@test/assertions/solids';
import { buildDoor, buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { toEnginePoint, toSceneVector } from '../coordinates';
import { getLeafMatrix } from './leafMatrix';

const GARAGE_DOOR = buildDoor({
  styleId: 'door-garage',
  offset: 0.5,
  width: 3,
  height: 2.2,
  swingSide: 'left',
});

function getLeafVertices(ratio) {
  return getFloorSolids({ ...buildRectangleProject(), openings: [GARAGE_DOOR] }, GROUND_FLOOR_ID)
    .filter((solid) => solid.motion)
    .flatMap((solid) =>
      getSolidVertices([solid]).map((vertex) =>
        toEnginePoint(toSceneVector(vertex).applyMatrix4(getLeafMatrix(solid.motion, ratio))),
      ),
    );
}

describe('a garage door', () => {
  it.each([0.5, 1])('stays below its head at an open ratio of %d', (ratio) => {
    expect(Math.max(...getLeafVertices(ratio).map((vertex) => vertex[2]))).toBeLessThan(2.2);
  });

  it('clears the doorway when it is open', () => {
    expect(Math.min(...getLeafVertices(1).map((vertex) => vertex[2]))).toBeGreaterThan(2);
  });

  it('is indoors when it is open', () => {
    expect(Math.min(...getLeafVertices(1).map((vertex) => vertex[1]))).toBeGreaterThan(-0.1);
  });
});
