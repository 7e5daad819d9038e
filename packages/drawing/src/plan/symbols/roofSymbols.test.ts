import { OUTLINES } from '@test/builders/outlines';
import { buildGardenHouse, GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildRoofedHouse } from '@test/builders/sites';

import { drawRoofPlan, drawRoofs } from './roofSymbols';

function drawPlan(project, { language = 'en', textSize = 0.3 } = {}) {
  return drawRoofPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language },
    textSize,
  });
}

function getTexts(primitives) {
  return primitives.flatMap((primitive) => primitive.text ?? []);
}

describe('drawRoofs', () => {
  it('draws only a dashed eave line', () => {
    expect(drawRoofs(buildGardenHouse(), GROUND_FLOOR_ID)).toMatchObject([
      { type: 'polygon', isDashed: true },
    ]);
  });
});

describe('drawRoofPlan', () => {
  it('labels each plane with its pitch in the display language', () => {
    const project = buildRoofedHouse(OUTLINES.rectangle, { type: 'gable', pitch: 22.5 });

    expect(getTexts(drawPlan(project, { language: 'es' }))).toEqual(['22,5°', '22,5°']);
  });

  it('omits the slope marks of planes that are too small at the scale', () => {
    expect(getTexts(drawPlan(buildGardenHouse(), { textSize: 3 }))).toEqual([]);
  });

  it('draws a circle for each downpipe', () => {
    expect(drawPlan(buildGardenHouse()).filter(({ type }) => type === 'arc')).toHaveLength(4);
  });

  it('draws the two valleys of a T as dashed lines', () => {
    expect(drawPlan(buildRoofedHouse(OUTLINES.T)).filter(({ isDashed }) => isDashed)).toHaveLength(2);
  });
});
