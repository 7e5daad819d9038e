import { buildRectangleOutline } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse, unwrapProject } from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { getSlopeSize } from '../../geometry/terrain/slopeGeometry';
import { createSlopeRelief } from '../../geometry/terrain/slopeRelief';
import { getTerrainHeight } from '../../geometry/terrain/terrainHeight';
import { resizeSlope, setSlopeGradient, setSlopeHeightAtBuilding } from './slopeCommands';
import { updateTerrainFeature } from './terrainCommands';

/** 30 × 30 m at 10%. The center of the garden house is at (5, 4). */
const SLOPE = { kind: 'slope', polygon: buildRectangleOutline(-10, -10, 20, 20), depthOrHeight: 3 };

function editSlope(command, argument, input = SLOPE) {
  const project = addTerrainFeatures(buildGardenHouse(), input);
  return unwrapProject(command(project, project.terrainFeatures[0].id, argument));
}

function getHeights(project, ...points) {
  return points.map((point) => getTerrainHeight(project, point));
}

function expectCloseValues(values, expectedValues, digitCount = 2) {
  expect(values).toEqual(expectedValues.map((value) => expect.closeTo(value, digitCount)));
}

describe('a new slope', () => {
  it('falls on one side of the house and rises on the other', () => {
    const project = addTerrainFeatures(buildGardenHouse(), SLOPE);

    expectCloseValues(getHeights(project, [5, -6], [-6, 4], [16, 4], [5, 14]), [-1, 0, 0, 1]);
  });

  it('passes through level 0 at its center in an empty project', () => {
    expect(getTerrainHeight(addTerrainFeatures(buildEmptyProject(), SLOPE), [5, 5])).toBeCloseTo(0);
  });

  it('starts at the level of a house that is beside it', () => {
    const polygon = buildRectangleOutline(-10, -35, 20, -5);

    expect(
      getTerrainHeight(addTerrainFeatures(buildGardenHouse(), { ...SLOPE, polygon }), [5, -25]),
    ).toBeCloseTo(-2);
  });

  it('has no crease from its plane to the end of its bank', () => {
    const { getHeight } = createSlopeRelief(addTerrainFeatures(buildGardenHouse(), SLOPE).terrainFeatures[0]);

    const gradientChanges = Array.from({ length: 800 }, (_, index) => {
      const [first, second, third] = [0, 1, 2].map((offset) => getHeight([5, (index + offset) / 10 - 35]));
      return Math.abs(first - 2 * second + third) / 0.1;
    });

    expect(Math.max(...gradientChanges)).toBeLessThan(0.02);
  });

  it('keeps its gradient when it turns', () => {
    const input = { ...SLOPE, polygon: buildRectangleOutline(-10, -10, 50, 20) };

    const project = editSlope(updateTerrainFeature, { direction: 0 }, input);

    expectCloseValues(getHeights(project, [-5, 16], [25, 4]), [1, -2]);
  });
});

describe('a slope of a version 1 project', () => {
  it.each([
    [4, [0, 0.7935, 0.3155, 0.4182, 2.567, 2.5546]],
    [-3, [-1.3704, -0.8452, -0.5844, -0.4666, -0.3239, 0]],
  ])('has the heights of release 1.1.0 at a height of %d m', (depthOrHeight, expectedHeights) => {
    const project = { ...buildGardenHouse(), terrainFeatures: [{ ...SLOPE, id: 'slope', depthOrHeight }] };

    expectCloseValues(
      getHeights(project, [5, -14], [5, -4], [5, 11], [13, 4], [-13, 15], [5, 24]),
      expectedHeights,
      3,
    );
  });
});

describe('setSlopeGradient', () => {
  it('tilts the slope around the house', () => {
    expectCloseValues(getHeights(editSlope(setSlopeGradient, 20), [-6, -6], [-6, 4]), [-2, 0]);
  });

  it.each([-5, 301, NaN])('rejects %d%% with its range', (gradientPercent) => {
    const project = addTerrainFeatures(buildEmptyProject(), SLOPE);

    const { error } = setSlopeGradient(project, project.terrainFeatures[0].id, gradientPercent);

    expect(error).toMatchObject({ code: 'valueOutOfRange', min: 0, max: 300 });
  });
});

describe('resizeSlope', () => {
  it('sets one size and keeps the other', () => {
    const [slope] = editSlope(resizeSlope, { width: 42.5 }).terrainFeatures;

    expectCloseValues(Object.values(getSlopeSize(slope)), [30, 42.5]);
  });

  it('keeps the gradient', () => {
    const project = editSlope(resizeSlope, { length: 50 });

    expect(getFeatureSurface(project, project.terrainFeatures[0]).gradientPercent).toBeCloseTo(10);
  });
});

describe('setSlopeHeightAtBuilding', () => {
  it('lowers a slope without a datum to the ground floor', () => {
    const project = editSlope(setSlopeHeightAtBuilding, 0, { ...SLOPE, datum: null });

    expectCloseValues(getHeights(project, [5, -6], [5, 14]), [-1, 1]);
  });
});
