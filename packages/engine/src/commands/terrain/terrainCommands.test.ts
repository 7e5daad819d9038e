import { buildRectangleOutline, OUTLINES, SELF_CROSSING_OUTLINE } from '@test/builders/outlines';
import { buildEmptyProject } from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { addTerrainFeature, setAccessRampGradient, updateTerrainFeature } from './terrainCommands';

function buildPitWithRamp() {
  return addTerrainFeatures(
    buildEmptyProject(),
    { kind: 'basement', polygon: OUTLINES.rectangle, depthOrHeight: 1.5 },
    { kind: 'accessRamp', polygon: buildRectangleOutline(12, 2, 22, 5) },
  );
}

describe('addTerrainFeature', () => {
  it('rejects a polygon that crosses itself', () => {
    const result = addTerrainFeature(buildEmptyProject(), { kind: 'mound', polygon: SELF_CROSSING_OUTLINE });

    expect(result.error.code).toBe('selfIntersectingOutline');
  });

  it('descends a ramp to the bottom of the nearest basement', () => {
    const project = buildPitWithRamp();

    expect(getFeatureSurface(project, project.terrainFeatures[1])).toMatchObject({
      direction: 180,
      gradientPercent: expect.closeTo(15),
    });
  });
});

describe('updateTerrainFeature', () => {
  it.each([
    ['selfIntersectingOutline', { polygon: SELF_CROSSING_OUTLINE }],
    ['valueOutOfRange', { depthOrHeight: 201 }],
  ])('rejects a change with %s', (expectedCode, changes) => {
    const project = buildPitWithRamp();

    expect(updateTerrainFeature(project, project.terrainFeatures[0].id, changes).error.code).toBe(
      expectedCode,
    );
  });
});

describe('setAccessRampGradient', () => {
  it('lengthens a ramp away from its basement', () => {
    const original = buildPitWithRamp();
    const { project } = setAccessRampGradient(original, original.terrainFeatures[1].id, 10);

    expect(project.terrainFeatures[1].polygon).toEqual(buildRectangleOutline(12, 2, 27, 5));
  });
});
