import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  unwrapProject,
} from '@test/builders/projects';

import { updateRoom } from '../../commands/rooms/roomCommands';
import { createRectangle } from '../../foundation/math/polygon';
import { findWallGeometry } from './wallGeometry';

describe('wall spans', () => {
  it('divide a side among its rooms at the middle of their partition', () => {
    expect(findWallGeometry(buildTwoRoomProject(), 'wall-0')?.left).toMatchObject([
      { start: 0, end: 3, roomId: 'west' },
      { start: 3, end: 8, roomId: 'east' },
    ]);
  });

  it('take the paint of the adjacent room', () => {
    const project = unwrapProject(updateRoom(buildTwoRoomProject(), 'east', { wallPaintId: 'paint-sage' }));
    expect(findWallGeometry(project, 'wall-0')?.left.map((span) => span.finishId)).toEqual([
      'paint-white',
      'paint-sage',
    ]);
  });

  it('are exterior where a wall extends past its room', () => {
    const [, ...otherWalls] = buildRectangleProject().walls;
    const project = buildProjectWithWalls([buildWall([0, 0], [5, 0]), ...otherWalls]);
    expect(findWallGeometry(project, 'wall-0')?.left.map((span) => span.isExterior)).toEqual([false, true]);
  });
});

describe('exteriorSide', () => {
  it('is the outer side of a facade', () => {
    expect(findWallGeometry(buildGardenHouse(), 'wall-0')?.exteriorSide).toBe('right');
  });

  it('is null for a partition', () => {
    expect(findWallGeometry(buildGardenHouse(), 'wall-4')?.exteriorSide).toBeNull();
  });

  it('faces an outdoor room', () => {
    const project = unwrapProject(updateRoom(buildTwoRoomProject(), 'west', { isOutdoor: true }));
    expect(findWallGeometry(project, 'wall-4')?.exteriorSide).toBe('left');
  });

  it('is null for the wall of a shaft inside a room', () => {
    const project = buildProjectWithWalls([
      ...buildWallLoop(createRectangle([2, 1.5], 0.6, 0.6)),
      ...buildRectangleProject().walls,
    ]);
    expect(findWallGeometry(project, 'wall-0')?.exteriorSide).toBeNull();
  });
});
