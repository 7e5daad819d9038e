import { getBoundsCorners, getRoomCeilings } from '@atrio/engine';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { createCeilingSolids } from './ceilings';

function getCeilingElevations(wallId, height) {
  const house = buildGardenHouse();
  const walls = house.walls.map((wall) => (wall.id === wallId ? { ...wall, height } : wall));
  return getRoomCeilings({ ...house, walls }, house.floors[0]).map((ceiling) => ceiling.elevation);
}

describe('ceilings', () => {
  it('stay on the other walls when one wall is taller', () => {
    expect(getCeilingElevations('wall-3', 6)).toEqual(Array(4).fill(expect.closeTo(2.5)));
  });

  it('ignore a half-height partition', () => {
    expect(getCeilingElevations('wall-5', 1.1)).toEqual(Array(4).fill(expect.closeTo(2.5)));
  });

  it('stay high in a double-height room beside a mezzanine', () => {
    const hall = getBoundsCorners({ minX: 0, minY: 0, maxX: 10, maxY: 5 });
    const mezzanine = getBoundsCorners({ minX: 7, minY: 0, maxX: 10, maxY: 5 });
    const project = buildProjectWithWalls(
      [
        ...buildWallLoop(hall, { height: 5.4 }),
        buildWall([7, 0], [7, 5]),
        ...buildWallLoop(mezzanine, { floorId: UPPER_FLOOR_ID }),
      ],
      2,
    );
    const westCeiling = getRoomCeilings(project, project.floors[0]).find(
      ({ room }) => room.polygon[0][0] < 7,
    );

    expect(westCeiling.elevation).toBeCloseTo(5.37);
  });

  it('are added only where no slab is above', () => {
    const project = buildRectangleProject({ floorCount: 2 });
    const faceCounts = project.floors.map((floor) => createCeilingSolids(project, floor)[0].faces.length);

    expect(faceCounts).toEqual([0, 1]);
  });
});
