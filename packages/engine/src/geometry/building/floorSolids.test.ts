import { buildOversizedTower, buildParallelWalls } from '@test/builders/oversizedProjects';
import { buildDoor, buildEmptyProject, buildRectangleProject, buildWindow } from '@test/builders/projects';
import { addOneTapRoof } from '@test/builders/sites';
import { buildRamp } from '@test/builders/structures';

import { runTask } from '../../foundation/tasks/task';
import { BUILDING_SYSTEMS } from '../../model/schemas/wallSchema';
import { ModelTooLargeError } from '../model-detail/faceLimit';
import { getFloorSolids } from './floorSolids';
import { prepareFloorSolids } from './prepareGeometry';

const BOX_FACE_COUNT = 6;
const DETAILED_SYSTEMS = BUILDING_SYSTEMS.filter((system) => system !== 'conventional');

function countFaces(project, layer) {
  return project.floors
    .flatMap(({ id }) => getFloorSolids(project, id))
    .filter((solid) => solid.layer === layer)
    .flatMap((solid) => solid.faces).length;
}

describe('the detail budget', () => {
  it.each(DETAILED_SYSTEMS)('gives 400 long %s walls flat faces', (system) => {
    expect(countFaces(buildParallelWalls(system, 400), 'walls')).toBe(400 * BOX_FACE_COUNT);
  });

  it.each(DETAILED_SYSTEMS)('keeps the detail of 500 m of %s walls', (system) => {
    expect(countFaces(buildParallelWalls(system, 10), 'walls')).toBeGreaterThan(10 * BOX_FACE_COUNT);
  });

  it('is shared by all floors', () => {
    expect(countFaces(buildParallelWalls('quincha', 1, 40), 'walls')).toBe(40 * BOX_FACE_COUNT);
  });

  it('restores the detail of a floor when the walls of the others are deleted', () => {
    const project = buildParallelWalls('quincha', 1, 40);
    countFaces(project, 'walls');

    expect(countFaces({ ...project, walls: [project.walls[0]] }, 'walls')).toBeGreaterThan(BOX_FACE_COUNT);
  });

  it('flattens the gables with their walls', () => {
    const house = addOneTapRoof(buildRectangleProject(), { type: 'gable' });
    const distantWalls = buildParallelWalls('log', 100).walls.slice(10);
    const walls = [...house.walls.map((wall) => ({ ...wall, buildingSystem: 'log' })), ...distantWalls];

    expect(countFaces({ ...house, walls }, 'roofs')).toBe(countFaces(house, 'roofs'));
  });

  it('reduces 200 stained-glass windows to one pane each', () => {
    const project = buildParallelWalls('conventional', 200);
    const openings = project.walls.map(({ id }) =>
      buildWindow({ id: `${id}-window`, wallId: id, styleId: 'window-stained-glass' }),
    );
    const solids = getFloorSolids({ ...project, openings }, project.floors[0].id);

    expect(solids.filter((solid) => solid.layer === 'windows')).toHaveLength(200);
  });

  it('reduces 3 km of railings to a handrail and two posts on each side of a ramp', () => {
    const ramps = Array.from({ length: 50 }, (_, index) =>
      buildRamp({
        id: `ramp-${index}`,
        path: [
          [0, 3 * index],
          [30, 3 * index],
        ],
      }),
    );

    expect(countFaces({ ...buildEmptyProject(), ramps }, 'railings')).toBe(50 * 2 * 3 * BOX_FACE_COUNT);
  });

  it('keeps the model of a door in walls that lose their detail', () => {
    const project = buildParallelWalls('quincha', 40);
    const openings = [buildDoor({ wallId: project.walls[0].id })];

    expect(countFaces({ ...project, openings }, 'doors')).toBeGreaterThan(BOX_FACE_COUNT);
  });
});

it('refuses a model that exceeds the face limit without its details', () => {
  expect(() => runTask(prepareFloorSolids(buildOversizedTower()))).toThrow(ModelTooLargeError);
});
