import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { DEFAULT_WAINSCOT } from '../../model/schemas/finishSchemas';
import { setFaceFinish, setWallMaterial } from '../walls/wallFinishCommands';
import { copyFaceToFacades, copyFaceToRoom } from './copyFaceFinish';

const OUTER_FACE = { wallId: 'wall-3', side: 'right', roomId: null } as const;
const INNER_FACE = { wallId: 'wall-3', side: 'left', roomId: 'room-0' } as const;

test('copyFaceToFacades copies an exposed material to the facades but not to the partitions', () => {
  const project = unwrapProject(setWallMaterial(buildGardenHouse(), OUTER_FACE, 'cedar'));
  const { walls } = unwrapProject(copyFaceToFacades(project, OUTER_FACE, [GROUND_FLOOR_ID]));

  expect(walls.filter((wall) => wall.materialId === 'cedar').map((wall) => wall.id)).toEqual([
    'wall-0',
    'wall-1',
    'wall-2',
    'wall-3',
  ]);
});

test('copyFaceToRoom copies a finish to its room but not to the next room along the same wall', () => {
  const finish = { finishId: 'oak-slats', wainscot: DEFAULT_WAINSCOT };
  const project = unwrapProject(setFaceFinish(buildGardenHouse(), INNER_FACE, finish));

  expect(findWallGeometry(unwrapProject(copyFaceToRoom(project, INNER_FACE)), 'wall-0')?.left).toMatchObject([
    finish,
    { finishId: 'paint-white', wainscot: null },
  ]);
});
