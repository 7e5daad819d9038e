import type { Point, Project } from '@atrio/engine';

import { addTestObject } from './objects';
import { buildRectangleOutline } from './outlines';
import { buildGardenHouse } from './projects';
import { addPlotWithSetbacks, addTerrainFeatures } from './sites';

const SLOPE_LENGTH = 30;
const BOUNDARY: Point[] = [
  [-7, -9],
  [18, -9],
  [17, 17],
  [-7, 15],
];
const DRIVE: Point[] = [
  [12, -9],
  [15.5, -9],
  [15.5, 3],
  [12, 3],
  [12, -0.1],
  [1, -0.1],
  [1, -1.5],
  [10.5, -1.5],
  [12, -3],
];
const GARDEN_OBJECTS: [string, Point][] = [
  ['car-suv', [13.7, -6]],
  ['path-slabs', [7, -3.5]],
  ['path-slabs', [7, -7.5]],
  ['deck-rectangular', [-3.5, -3]],
  ['pergola-timber', [-3.8, 11]],
  ['shed-garden', [13.5, 12]],
];

/** Returns the garden house on a sloping plot, with a drive, a garden and a fence along the west side. */
export function buildSlopingPlot(gradientPercent: number): Project {
  let project = addTerrainFeatures(
    addPlotWithSetbacks(buildGardenHouse(), BOUNDARY, [5, 3, 3, 3]),
    {
      kind: 'slope',
      polygon: buildRectangleOutline(-10, -11, 20, SLOPE_LENGTH - 11),
      depthOrHeight: (SLOPE_LENGTH * gradientPercent) / 100,
    },
    { kind: 'paving', polygon: DRIVE },
  );
  for (const [catalogId, position] of GARDEN_OBJECTS) project = addTestObject(project, catalogId, position);
  for (let y = -7.7; y < 14; y += 2.4)
    project = addTestObject(project, 'fence-picket', [-6.7, y], { rotation: 90 });
  return project;
}
