import {
  getBounds,
  getFloor,
  getFloorEntities,
  getWallDirection,
  getWallSegment,
  type Project,
  runTask,
  updateFloor,
} from '@atrio/engine';
import { analyzePicture, type PictureAnalysis } from '@atrio/importers';
import {
  buildEmptyProject,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildApartment } from '@test/plan-pictures/homes';
import { renderPlanPicture } from '@test/plan-pictures/renderPicture';

import { placeTracingGuides } from '../editor-tools/trace/placeTracingGuides';
import { addRecognizedPlan } from './addRecognizedPlan';
import { getWallCorners } from '../floor-scale/floorAlignment';
import { isScaleEstimated } from '../floor-scale/scaleReferences';

const PICTURE = { id: 'picture', width: 800, height: 600 };
let analysis: PictureAnalysis;

function addPlan(project: Project = buildEmptyProject(), floorId: string = GROUND_FLOOR_ID): Project {
  return unwrapProject(addRecognizedPlan(project, floorId, analysis.plan, PICTURE));
}

beforeAll(async () => {
  analysis = runTask(analyzePicture((await renderPlanPicture(buildApartment(), { rotation: 3 })).image));
});

it('adds the rooms, doors and windows of the picture', () => {
  const { rooms, openings } = addPlan();

  expect([rooms.length, openings.length]).toEqual([4, 8]);
});

it('marks the scale as an estimate', () => {
  expect(isScaleEstimated(addPlan(), GROUND_FLOOR_ID)).toBe(true);
});

it('squares the walls of a rotated picture to the axes', () => {
  const deviations = addPlan().walls.map((wall) => Math.min(...getWallDirection(wall).map(Math.abs)));

  expect(Math.max(...deviations)).toBeLessThan(1e-4);
});

it('puts the pictured walls under the added ones', () => {
  const project = addPlan();

  const { wallLines } = placeTracingGuides(analysis.guides, getFloor(project, GROUND_FLOOR_ID).traceImage!);

  expect(wallLines.flat(2)).toEqual(
    project.walls
      .map(getWallSegment)
      .flat(2)
      .map((value) => expect.closeTo(value)),
  );
});

it('gives the walls the height of their floor', () => {
  const project = addPlan(
    unwrapProject(updateFloor(buildEmptyProject(2), UPPER_FLOOR_ID, { height: 3.1 })),
    UPPER_FLOOR_ID,
  );

  expect(new Set(getFloorEntities(project.walls, UPPER_FLOOR_ID).map(({ height }) => height))).toEqual(
    new Set([3.1]),
  );
});

it('takes the size and the position of a floor below with the same outline', () => {
  const project = addPlan(buildRectangleProject({ width: 11, depth: 7.7, floorCount: 2 }), UPPER_FLOOR_ID);

  const { minX, minY, maxX, maxY } = getBounds(getWallCorners(project, UPPER_FLOOR_ID));
  expect([minX, minY, maxX, maxY]).toEqual([0, 0, 11, 7.7].map((value) => expect.closeTo(value, 1)));
});
