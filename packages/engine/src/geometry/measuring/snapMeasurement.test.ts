import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildTwoRoomProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { snapMeasurement } from './snapMeasurement';

/** An unknown item measures 0.6 × 0.6 m. */
const BOX = buildPlacedObject('box', { x: 6, y: 3 });
const project = { ...buildTwoRoomProject(), openings: [buildDoor()], objects: [BOX] };

function snapCoordinates([x1, y1, x2, y2], tolerance = 0.3) {
  const pointers = [
    [x1, y1],
    [x2, y2],
  ];
  return snapMeasurement(project, GROUND_FLOOR_ID, pointers, { tolerance, gridSize: 0.1 }).flatMap(
    ({ point }) => point,
  );
}

describe('snapMeasurement', () => {
  it.each([
    ['center lines to the faces of the room', [0, 4, 3, 4], [0.1, 4, 2.9, 4]],
    ['an oblique drag to a perpendicular', [0.2, 4, 2.8, 4.35], [0.1, 4, 2.9, 4]],
    ['points outside the building to its outer faces', [-0.2, 5, 8.2, 5], [-0.1, 5, 8.1, 5]],
    ['the two sides of a wall to its thickness', [2.8, 4, 3.2, 4], [2.9, 4, 3.1, 4]],
    ['junctions to the corners of the room', [0, 0, 3, 6], [0.1, 0.1, 2.9, 5.9]],
    ['the ends of a wall to the corners of the room', [0.05, 0.05, 0.05, 5.95], [0.1, 0.1, 0.1, 5.9]],
    ['points beyond the corners to the outer corners', [-0.2, -0.2, 8.2, -0.15], [-0.1, -0.1, 8.1, -0.1]],
    ['a corner and a jamb', [0.2, 0.2, 0.95, 0.2], [0.1, 0.1, 1, 0.1]],
    ['the jambs of a door', [1.05, 0.15, 1.8, 0.15], [1, 0.1, 1.9, 0.1]],
    ['a wall and the side of an object', [3.2, 3, 5.6, 3.1], [3.1, 3, 5.7, 3]],
    ['free points to the grid', [4.02, 1.01, 7.03, 1.1], [4, 1, 7, 1]],
  ])('snaps %s', (_, pointers, expectedCoordinates) => {
    expect(snapCoordinates(pointers)).toEqual(expectedCoordinates);
  });

  it('takes the far face of a wall in a close view', () => {
    expect(snapCoordinates([-0.08, 4, 2.9, 4], 0.03)).toEqual([-0.1, 4, 2.9, 4]);
  });
});
