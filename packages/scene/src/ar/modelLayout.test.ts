import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildEmptyProject, buildRectangleProject } from '@test/builders/projects';
import { BASEMENT_FLOOR_ID, buildBasementHouse, buildHillsideHouse } from '@test/builders/sites';
import { expectCloseValues, SOFA_ITEM } from '@test/exports/modelFiles';

import { toSceneVector } from '../coordinates';
import { getArModelLayout } from './modelLayout';

const toModelPoint = (project, point) =>
  toSceneVector(point).applyMatrix4(getArModelLayout(project).matrix).toArray();

function buildHouseWithDoor(wallId) {
  const project = buildRectangleProject({ width: 10, depth: 6 });
  return { ...project, openings: [buildDoor({ wallId, offset: 1, width: 1 })] };
}

it.each([
  ['south', 'wall-0', [1.5, -0.1, 0], -3.5, 3.1],
  ['east', 'wall-1', [10.1, 1.5, 0], -1.5, 5.1],
  ['north', 'wall-2', [8.5, 6.1, 0], -3.5, 3.1],
  ['west', 'wall-3', [-0.1, 4.5, 0], -1.5, 5.1],
])('turns a %s door to the front', (_side, wallId, doorPosition, expectedX, expectedZ) => {
  const project = buildHouseWithDoor(wallId);
  const { entranceX, frontZ } = getArModelLayout(project);

  expect(toModelPoint(project, doorPosition)).toEqual(expectCloseValues(expectedX, 0, expectedZ));
  expect([entranceX, frontZ]).toEqual(expectCloseValues(expectedX, expectedZ));
});

it('uses the south side of a building without a door', () => {
  expect(toModelPoint(buildRectangleProject(), [2, -0.1, 0])).toEqual(expectCloseValues(0, 0, 1.6));
});

it('ignores the door of a basement', () => {
  expect(getArModelLayout(buildBasementHouse()).entranceX).toBe(0);
});

it('centers the building regardless of distant furniture', () => {
  const project = {
    ...buildRectangleProject(),
    objects: [buildPlacedObject(SOFA_ITEM.id, { x: 40, y: 40 })],
  };
  expect(toModelPoint(project, [2, 1.5, 0])).toEqual(expectCloseValues(0, 0, 0));
});

it('centers the objects of a project without a building', () => {
  const project = { ...buildEmptyProject(), objects: [buildPlacedObject(SOFA_ITEM.id, { x: 40, y: 30 })] };
  expect(toModelPoint(project, [40, 30, 0])).toEqual(expectCloseValues(0, 0, 0));
});

it('returns null for an empty project', () => {
  expect(getArModelLayout(buildEmptyProject())).toBeNull();
});

it('returns null for a project of only terrain and a basement', () => {
  const project = buildHillsideHouse();
  const walls = project.walls.filter((wall) => wall.floorId === BASEMENT_FLOOR_ID);
  expect(getArModelLayout({ ...project, walls, rooms: [], roofs: [] })).toBeNull();
});
