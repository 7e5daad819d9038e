import { addTestObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { resizeObject } from '../../commands/objects/objectCommands';
import { findEntity } from '../../model/queries/entities';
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

describe('refurnishRoom after the user resized the sofa', () => {
  const furnished = unwrapProject(refurnishRoom(livingRoom, livingRoom.rooms[0].id, 'classic'));
  const { id } = furnished.objects.find(({ catalogId }) => catalogId.startsWith('sofa'));
  const project = unwrapProject(
    resizeObject(furnished, id, { dimension: 'width', length: 1.9, keepsProportions: false }),
  );

  it('keeps that sofa and adds no other', () => {
    expect(findRefurnishedObjects(project, 'modern', 'sofa')).toEqual([findEntity(project, 'objects', id)]);
  });

  it('restyles the coffee table in its position', () => {
    const { catalogId, x, y } = project.objects.find((object) => object.catalogId.startsWith('coffee-table'));
    const [table] = findRefurnishedObjects(project, 'modern', 'coffee-table');
    expect(table).toMatchObject({ x, y });
    expect(table.catalogId).not.toBe(catalogId);
  });
});

describe('refurnishRoom in a room with one object', () => {
  it('adds no second sofa to the one that the user placed', () => {
    const project = addTestObject(livingRoom, 'sofa-loveseat', [2, 4.5], {
      snapTolerance: 0.3,
      isCustomized: true,
    });
    expect(findRefurnishedObjects(project, 'modern', 'sofa')).toEqual(project.objects);
  });

  it('keeps a socket', () => {
    const project = addTestObject(livingRoom, 'socket-double', [2, 4.89]);
    expect(findRefurnishedObjects(project, 'modern', 'socket')).toEqual(project.objects);
  });
});
