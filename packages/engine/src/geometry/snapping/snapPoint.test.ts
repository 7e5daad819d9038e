import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildWall,
  GROUND_FLOOR_ID,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import type { Point } from '../../foundation/math/point';
import { getDistance, getVectorAngle, rotatePoint } from '../../foundation/math/vector';
import { snapPoint, type SnapOptions } from './snapPoint';

const project = buildProjectWithWalls([buildWall([0.033, 0.017], [4.033, 0.017])], 2);

function getSnap(point: Point, options?: SnapOptions) {
  return snapPoint(project, GROUND_FLOOR_ID, point, options);
}

describe('snapPoint', () => {
  it('merges with an endpoint within 0.15 m at any tolerance', () => {
    expect(getSnap([3.9, 0.05], { tolerance: 0.02 })).toMatchObject({
      kind: 'endpoint',
      point: [4.033, 0.017],
    });
  });

  it('does not merge with an endpoint beyond 0.15 m', () => {
    expect(getSnap([4.15, 0.13]).kind).toBe('grid');
  });

  it('snaps to the center line of a wall at a grid position', () => {
    expect(getSnap([2.02, 0.1])).toMatchObject({ kind: 'wall', point: [2, 0.017] });
  });

  it('meets a wall at the snapped angle', () => {
    expect(getSnap([2.08, 0.1], { origin: [2.044, 3] })).toMatchObject({
      kind: 'wall',
      point: [2.044, 0.017],
    });
  });

  it('keeps a right angle exact from an off-grid origin', () => {
    expect(getSnap([4.1, 3.04], { origin: [4.033, 0.017] })).toMatchObject({
      kind: 'angle',
      point: [4.033, 3.017],
    });
  });

  it('snaps to multiples of 15°', () => {
    const { point } = snapPoint(buildEmptyProject(), GROUND_FLOOR_ID, rotatePoint([3.02, 0], 31), {
      origin: [0, 0],
    });
    expect(getDistance(point, rotatePoint([3, 0], 30))).toBeCloseTo(0, 6);
  });

  it('snaps to a right angle with a rotated wall', () => {
    const rotatedProject = buildProjectWithWalls([buildWall([0, 0], rotatePoint([4, 0], 17))]);
    const { point } = snapPoint(rotatedProject, GROUND_FLOOR_ID, rotatePoint([3, 0], 106), {
      origin: [0, 0],
    });
    expect(getVectorAngle(point)).toBeCloseTo(107, 6);
  });

  it('ends the third side of a rectangle in line with the first corner', () => {
    expect(getSnap([0.07, 3], { origin: [4.5, 3] }).point).toEqual([0.033, 3]);
  });

  it('returns a guide from the aligned endpoint', () => {
    expect(getSnap([4.05, 2.01]).guides.flat(2)).toEqual([4.033, 0.017, 4.033, 2]);
  });

  it('snaps to the floor below', () => {
    expect(snapPoint(project, UPPER_FLOOR_ID, [4, 0.1])).toMatchObject({
      kind: 'endpoint',
      point: [4.033, 0.017],
    });
  });

  it('ignores excluded walls', () => {
    expect(getSnap([4.02, 0.02], { excludedWallIds: ['wall-0'] })).toMatchObject({
      kind: 'grid',
      point: [4, 0],
    });
  });

  it('uses an inch grid in an imperial project', () => {
    expect(snapPoint({ ...project, unit: 'imperial' }, GROUND_FLOOR_ID, [1, 2]).point).toEqual([
      0.9906, 2.0066,
    ]);
  });
});
