import { buildPlacedObject } from '@test/builders/objects';
import { buildWall, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { appendWalls, getIssues } from '@test/builders/reviewCases';
import { addOneTapRoof, buildCourtyardHouse, buildWingedHouse } from '@test/builders/sites';

const houseWithOpenWing = addOneTapRoof(buildWingedHouse(), { floorId: UPPER_FLOOR_ID });

it('reports the area of a wing that the main roof and its overhang leave open', () => {
  expect(getIssues(houseWithOpenWing, 'uncoveredRoom')).toMatchObject([
    { floorId: GROUND_FLOOR_ID, measurement: expect.closeTo(4.4 * 5.8) },
  ]);
});

it('reports a wing of two rooms once', () => {
  const project = appendWalls(houseWithOpenWing, buildWall([8, 2], [13, 2]));
  expect(getIssues(project, 'uncoveredRoom')).toMatchObject([
    { messageKey: 'uncoveredRooms', measurement: expect.closeTo(4.4 * 5.6) },
  ]);
});

it.each([
  ['a project without a roof', buildWingedHouse()],
  ['a wing with its own roof', addOneTapRoof(houseWithOpenWing)],
  ['a courtyard', addOneTapRoof(buildCourtyardHouse())],
  [
    'a room under a dome',
    { ...houseWithOpenWing, objects: [buildPlacedObject('dome-ribbed', { x: 10.5, y: 3, z: 2.7 })] },
  ],
])('does not report %s', (_, project) => {
  expect(getIssues(project, 'uncoveredRoom')).toEqual([]);
});
