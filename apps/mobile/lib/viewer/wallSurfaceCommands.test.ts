import { setWallFinish, setWallMaterial } from '@atrio/engine';
import { buildGardenHouse, unwrapProject } from '@test/builders/projects';

import { copyWallSurface, findWallSpan } from './wallSurfaceCommands';

const WEST_WALL = { kind: 'wall', id: 'wall-3', distance: 1 };

describe('copyWallSurface', () => {
  it('copies an exposed material to the facades but not to the partitions', () => {
    const project = unwrapProject(
      setWallMaterial(buildGardenHouse(), { wallId: WEST_WALL.id }, 'cedar', 'right'),
    );
    const { walls } = unwrapProject(copyWallSurface(project, { ...WEST_WALL, side: 'right' }));

    expect(walls.filter((wall) => wall.materialId === 'cedar').map((wall) => wall.id)).toEqual([
      'wall-0',
      'wall-1',
      'wall-2',
      'wall-3',
    ]);
  });

  it('copies an inner finish to its room but not to the next room along the same wall', () => {
    const project = unwrapProject(setWallFinish(buildGardenHouse(), WEST_WALL.id, 'left', 'oak-slats'));
    const result = unwrapProject(copyWallSurface(project, { ...WEST_WALL, side: 'left' }));
    const finishIds = [1, 8].map(
      (distance) => findWallSpan(result, { id: 'wall-0', side: 'left', distance }).span.finishId,
    );

    expect(finishIds).toEqual(['oak-slats', 'paint-white']);
  });
});
