import { createRectangle, getDistance, sumBy } from '@atrio/engine';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  GROUND_FLOOR_ID,
} from '@test/builders/projects';

import { drawExteriorDimensions } from './exteriorDimensions';

function drawDimensions(project) {
  const displayFormat = { unitSystem: 'metric', language: 'en' };
  return drawExteriorDimensions(project, GROUND_FLOOR_ID, { displayFormat, textSize: 0.2 });
}

it('measures between outer faces', () => {
  const texts = drawDimensions(buildRectangleProject()).map(({ text }) => text);
  expect(texts).toEqual(['4.20 m', '3.20 m', '4.20 m', '3.20 m']);
});

it('aligns the dimensions with a rotated building', () => {
  const project = buildProjectWithWalls(buildWallLoop(createRectangle([0, 0], 4, 3, 30)));
  expect(drawDimensions(project).map(({ text }) => text)).toEqual(['4.20 m', '3.20 m', '4.20 m', '3.20 m']);
});

it('draws three chains that each add up to the overall length', () => {
  const southDimensions = drawDimensions(buildGardenHouse()).filter(
    ({ start, end }) => start[1] < 0 && end[1] < 0,
  );
  expect(sumBy(southDimensions, ({ start, end }) => getDistance(start, end))).toBeCloseTo(3 * 10.2, 1);
});
