import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { updateFloor } from '../../../commands/floors/floorCommands';
import { getObjectSize } from '../../../geometry/objects/objectGeometry';
import { furnishRoom } from '../furnishRoom';

it('shortens the hood to a ceiling of 2.3 m', () => {
  const project = unwrapProject(updateFloor(buildRectangleProject(), GROUND_FLOOR_ID, { height: 2.5 }));
  const room = { ...project.rooms[0], templateType: 'kitchen' as const };
  const { objects } = unwrapProject(furnishRoom({ ...project, rooms: [room] }, room.id));
  const hood = objects.find(({ catalogId }) => catalogId === 'hood-chimney')!;

  expect(hood.z + getObjectSize(hood).height).toBeCloseTo(2.3);
});
