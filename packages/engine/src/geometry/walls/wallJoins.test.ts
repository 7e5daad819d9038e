import { findSolidDefects } from '@test/assertions/solids';
import { buildProjectWithWalls, buildWall, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import { getPolygonArea, getRegionArea, isSelfIntersecting } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import type { Wall } from '../../model/schemas/wallSchema';
import { getFloorGeometry } from '../floors/floorGeometry';
import { getWallSolids } from '../wall-solids/wallSolids';
import { getWallFaceDistance } from './wallQueries';

const eastWall = buildWall([0, 0], [4, 0]);

const EXACT_JOINS = {
  'an L of 0.1 m and 0.4 m walls': [
    buildWall([0, 0], [4, 0], { thickness: 0.1 }),
    buildWall([0, 3], [0, 0], { thickness: 0.4 }),
  ],
  'three thicknesses at one point': [
    eastWall,
    buildWall([0, 0], [-2, 3], { thickness: 0.1 }),
    buildWall([-1, -3], [0, 0], { thickness: 0.4 }),
  ],
  'four walls at one point': [
    eastWall,
    buildWall([0, 0], [0, 3]),
    buildWall([0, 0], [-3, 0]),
    buildWall([0, 0], [0, -3]),
  ],
  'almost collinear walls of different thickness': [
    eastWall,
    buildWall([0, 0], [-4, 0.2], { thickness: 0.5 }),
  ],
  'walls 20° apart': [eastWall, buildWall([0, 0], [4, 1.46])],
  'a T on the center line': [eastWall, buildWall([2, 0], [2, 3])],
  'an oblique T on the face': [eastWall, buildWall([2, 0.1], [4, 3])],
  'a T inside the body': [eastWall, buildWall([2, -0.04], [2, 3])],
  'two Ts opposite each other': [eastWall, buildWall([2, 0], [2, 3]), buildWall([2, 0], [2, -3])],
  'an L of a high and a low wall': [eastWall, buildWall([0, 0], [0, 3], { height: 1 })],
};
const ALL_JOINS = {
  ...EXACT_JOINS,
  'walls 1° apart': [eastWall, buildWall([0, 0], [4, 0.07])],
  'a corner where both walls end on the outer faces': [
    buildWall([-0.1, 0], [4, 0]),
    buildWall([0, -0.1], [0, 3]),
  ],
};

function getGeometry(walls: Wall[]) {
  return getFloorGeometry(buildProjectWithWalls(walls), GROUND_FLOOR_ID);
}

describe.each(Object.entries(ALL_JOINS))('the join of %s', (_, walls) => {
  it('forms one region without holes', () => {
    expect(getGeometry(walls).wallRegions).toMatchObject([{ holes: [] }]);
  });

  it('has no spike', () => {
    const vertices = getGeometry(walls).walls.flatMap(({ outline }) => outline);
    const distances = vertices.map((vertex) =>
      Math.min(...walls.map((wall) => getWallFaceDistance(wall, vertex))),
    );
    expect(Math.max(...distances)).toBeLessThan(0.1);
  });

  it('has simple outlines', () => {
    expect(getGeometry(walls).walls.filter(({ outline }) => isSelfIntersecting(outline))).toEqual([]);
  });

  it('has closed solids', () => {
    expect(findSolidDefects(getWallSolids(buildProjectWithWalls(walls), GROUND_FLOOR_ID))).toEqual([]);
  });
});

describe('wall outlines', () => {
  it.each(Object.entries(EXACT_JOINS))('do not overlap in %s', (_, walls) => {
    const geometry = getGeometry(walls);
    expect(sumBy(geometry.walls, ({ outline }) => getPolygonArea(outline))).toBeCloseTo(
      getRegionArea(geometry.wallRegions[0]),
      3,
    );
  });

  it.each([
    'an L of 0.1 m and 0.4 m walls',
    'an L of a high and a low wall',
    'a corner where both walls end on the outer faces',
  ] as const)('fill the outer corner of %s', (name) => {
    expect(getGeometry(ALL_JOINS[name]).wallRegions[0].polygon).toHaveLength(6);
  });

  it('end a low wall at the face of a high one', () => {
    const [, lowWall] = getGeometry(EXACT_JOINS['an L of a high and a low wall']).walls;
    expect(getBounds(lowWall.outline).minY).toBeCloseTo(0.1);
  });

  it('ignore a wall of zero length', () => {
    expect(getGeometry([eastWall, buildWall([0, 0], [0, 0])]).wallRegions).toEqual(
      getGeometry([eastWall]).wallRegions,
    );
  });
});
