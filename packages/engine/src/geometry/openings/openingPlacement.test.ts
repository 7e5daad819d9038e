import {
  buildDoor,
  buildProjectWithWalls,
  buildTwoRoomProject,
  buildWall,
  GROUND_FLOOR_ID,
} from '@test/builders/projects';

import { findOpeningPlacement, getCornerDistances } from './openingPlacement';

const options = { width: 0.9, height: 2.1, sill: 0, tolerance: 0.4 };

describe('findOpeningPlacement', () => {
  const parallelWalls = buildProjectWithWalls([
    buildWall([0, 0], [4, 0], { thickness: 0.1 }),
    buildWall([0, 0.25], [4, 0.25], { thickness: 0.1 }),
  ]);

  it('centers the opening on the pointer', () => {
    expect(findOpeningPlacement(buildTwoRoomProject(), GROUND_FLOOR_ID, [5, 0.2], options)).toMatchObject({
      position: { wallId: 'wall-0', offset: 4.55 },
      fits: true,
    });
  });

  it('returns null far from every wall', () => {
    expect(findOpeningPlacement(buildTwoRoomProject(), GROUND_FLOOR_ID, [5, 3], options)).toBeNull();
  });

  it('keeps a dragged opening on its wall when the pointer drifts 0.2 m towards a parallel one', () => {
    const placement = findOpeningPlacement(parallelWalls, GROUND_FLOOR_ID, [2, 0.2], {
      ...options,
      currentWallId: 'wall-0',
    });
    expect(placement?.wall.id).toBe('wall-0');
  });

  it('moves a dragged opening to a distant wall under the pointer', () => {
    const placement = findOpeningPlacement(buildTwoRoomProject(), GROUND_FLOOR_ID, [8, 3], {
      ...options,
      currentWallId: 'wall-0',
    });
    expect(placement?.wall.id).toBe('wall-1');
  });

  it('avoids a partition that ends in the wall', () => {
    expect(
      findOpeningPlacement(buildTwoRoomProject(), GROUND_FLOOR_ID, [3.3, -0.1], options)?.position.offset,
    ).toBe(3.1);
  });

  it('avoids another opening', () => {
    const project = { ...buildTwoRoomProject(), openings: [buildDoor({ offset: 5 })] };
    expect(findOpeningPlacement(project, GROUND_FLOOR_ID, [5.8, 0], options)?.position.offset).toBe(5.9);
  });

  it('narrows a new window to fit a 1 m wall', () => {
    const project = buildProjectWithWalls([buildWall([0, 0], [1, 0])]);
    const placement = findOpeningPlacement(project, GROUND_FLOOR_ID, [0.5, 0], {
      ...options,
      width: 1.2,
      allowsShrinking: true,
    });
    expect(placement).toMatchObject({ position: { offset: 0.1, width: 0.8 }, fits: true });
  });
});

describe('getCornerDistances', () => {
  it('returns the faces of the nearest joined walls', () => {
    const project = buildTwoRoomProject();
    expect(getCornerDistances(project, project.walls[0], 5)).toEqual({ start: 3.1, end: 7.9 });
  });
});
