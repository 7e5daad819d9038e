import { addTestObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { furnishRoom } from './furnishRoom';
import { removeRoomFurniture } from './roomFurniture';

function buildRoom(templateType) {
  const project = { ...buildRectangleProject({ width: 6, depth: 5 }), openings: [buildDoor()] };
  return updateRoomAt(project, [1, 1], { templateType });
}

/** Returns a room in which each of `catalogIds` stands on the previous one. */
function buildRoomWithStack(templateType, ...catalogIds) {
  return catalogIds.reduce((project, id) => addTestObject(project, id, [3, 2.5]), buildRoom(templateType));
}

function getRemainingObjects(project) {
  return unwrapProject(removeRoomFurniture(project, project.rooms[0].id)).objects;
}

describe('removeRoomFurniture', () => {
  it.each(['livingRoom', 'diningRoom', 'kitchen'])('removes everything that furnishing a %s adds', (type) => {
    const project = buildRoom(type);
    expect(getRemainingObjects(unwrapProject(furnishRoom(project, project.rooms[0].id)))).toEqual([]);
  });

  it('keeps the kitchen of an open-plan living room', () => {
    const project = buildRoomWithStack('livingRoom', 'kitchen-sink');
    expect(getRemainingObjects(project)).toEqual(project.objects);
  });

  it.each([
    ['fruit-bowl', 'kitchen-base'],
    ['table-lamp', 'dresser'],
  ])('keeps the %s on the %s of a studio', (catalogId, carrierId) => {
    const project = buildRoomWithStack('livingRoom', carrierId, catalogId);
    expect(getRemainingObjects(project)).toEqual(project.objects);
  });

  it('removes an appliance with the table that it stands on', () => {
    expect(getRemainingObjects(buildRoomWithStack('livingRoom', 'dining-table', 'toaster'))).toEqual([]);
  });

  it('lowers a bed to the floor when it removes the platform under it', () => {
    const project = buildRoomWithStack('livingRoom', 'deck-rectangular', 'bed-double');
    expect(getRemainingObjects(project)).toMatchObject([{ catalogId: 'bed-double', z: 0 }]);
  });
});
