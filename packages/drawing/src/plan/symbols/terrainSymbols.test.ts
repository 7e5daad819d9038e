import { OUTLINES } from '@test/builders/outlines';
import { buildEmptyProject, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { drawTerrain } from './terrainSymbols';

function drawFeature(kind, floorId = GROUND_FLOOR_ID) {
  const project = addTerrainFeatures(buildEmptyProject(2), {
    kind,
    polygon: OUTLINES.rectangle,
    depthOrHeight: 0.6,
  });
  return drawTerrain(project, floorId, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.3,
  });
}

describe('drawTerrain', () => {
  it.each([
    ['excavation', ['-0.60 m']],
    ['accessRamp', ['5%']],
    ['mound', ['+0.60 m', '+0.25 m', '+0.50 m']],
  ])('labels a 0.6 m %s with %j', (kind, expectedTexts) => {
    expect(drawFeature(kind).flatMap((primitive) => primitive.text ?? [])).toEqual(expectedTexts);
  });

  it('draws nothing on an upper floor', () => {
    expect(drawFeature('mound', UPPER_FLOOR_ID)).toEqual([]);
  });
});
