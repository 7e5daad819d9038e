import { getRoomCeilings } from '@atrio/engine';
import { buildGardenHouse, buildRectangleProject } from '@test/builders/projects';

import { createCeilingSolids } from './ceilings';

function getCeilingElevations(wallId, height) {
  const house = buildGardenHouse();
  const walls = house.walls.map((wall) => (wall.id === wallId ? { ...wall, height } : wall));
  return getRoomCeilings({ ...house, walls }, house.floors[0]).map((ceiling) => ceiling.elevation);
}

describe('ceilings', () => {
  it('stay on the other walls when one wall is taller', () => {
    expect(getCeilingElevations('wall-3', 6)).toEqual(Array(4).fill(expect.closeTo(2.67)));
  });

  it('ignore a half-height partition', () => {
    expect(getCeilingElevations('wall-5', 1.1)).toEqual(Array(4).fill(expect.closeTo(2.67)));
  });

  it('are added only where no slab is above', () => {
    const project = buildRectangleProject({ floorCount: 2 });
    const faceCounts = project.floors.map((floor) => createCeilingSolids(project, floor)[0].faces.length);

    expect(faceCounts).toEqual([0, 1]);
  });
});
