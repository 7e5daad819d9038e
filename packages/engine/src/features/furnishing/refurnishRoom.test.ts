import { addTestObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { FURNISHING_STYLES } from './furnishingStyles';
import { refurnishRoom } from './refurnishRoom';

const livingRoom = updateRoomAt(
  { ...buildRectangleProject({ width: 9, depth: 5 }), openings: [buildDoor({ offset: 4 })] },
  [1, 1],
  { templateType: 'livingRoom' },
);

function findRefurnishedObjects(project, style, idPrefix) {
  const { objects } = unwrapProject(refurnishRoom(project, project.rooms[0].id, style));
  return objects.filter(({ catalogId }) => catalogId.startsWith(idPrefix));
}

describe('refurnishRoom', () => {
  const openPlanRoom = addTestObject(livingRoom, 'dining-table', [7, 2.5]);

  it.each(FURNISHING_STYLES)('keeps the position of the dining table in a %s living room', (style) => {
    expect(findRefurnishedObjects(openPlanRoom, style, 'dining-table')).toMatchObject([
      { x: expect.closeTo(7, 0), y: expect.closeTo(2.5, 0) },
    ]);
  });

  it('puts the sofa in the larger space beside the table', () => {
    const [sofa] = findRefurnishedObjects(openPlanRoom, 'modern', 'sofa');
    expect(sofa.x).toBeLessThan(5);
  });

  it('keeps the bed of a studio', () => {
    const studio = addTestObject(livingRoom, 'bed-double', [7.5, 3.5]);
    expect(findRefurnishedObjects(studio, 'modern', 'bed')).toEqual(studio.objects);
  });

  it('adds no dining table to a living room that had none', () => {
    expect(findRefurnishedObjects(livingRoom, 'modern', 'dining-table')).toEqual([]);
  });
});
