import { doBoundsIntersect, getBounds } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { addPorch } from '@test/builders/openPlans';
import { buildGardenHouse, buildWall } from '@test/builders/projects';
import { drawSheet } from '@test/exports/drawings';

import { expandDimension } from '../primitives/expandDimension';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';

/** In millimeters. The figures of the exterior chains are larger. */
const MAX_INSIDE_FIGURE_SIZE = 2.1;

function drawGardenHouse({ walls = [], objects = [] }, layer) {
  const house = buildGardenHouse();
  return drawBounds({ ...house, walls: [...house.walls, ...walls], objects }, layer);
}

/** Returns the paper bounds of the exterior chains of `project`, and of the primitives on `layer`. */
async function drawBounds(project, layer) {
  const primitives = await drawSheet(project, 'Floor plan');
  return {
    lineBounds: primitives
      .filter(({ type, textSize }) => type === 'dimension' && textSize > MAX_INSIDE_FIGURE_SIZE)
      .map((dimension) => getBounds(expandDimension(dimension)[0].points)),
    layerBounds: getPrimitiveBounds(primitives.filter((primitive) => primitive.layer === layer)),
  };
}

function countLinesInLayer({ lineBounds, layerBounds }) {
  return lineBounds.filter((bounds) => doBoundsIntersect(bounds, layerBounds)).length;
}

describe('the exterior chains of a floor plan', () => {
  it('pass beyond a garden wall next to the facade', async () => {
    const walls = [buildWall([1, -1.5], [9, -1.5])];

    expect(countLinesInLayer(await drawGardenHouse({ walls }, 'walls'))).toBe(0);
  });

  it('pass beyond a terrace that dividers close', async () => {
    expect(countLinesInLayer(await drawBounds(addPorch(buildGardenHouse()), 'dividers'))).toBe(0);
  });

  it('stay between the facade and a distant garden wall', async () => {
    const walls = [buildWall([1, -9], [9, -9])];

    expect(countLinesInLayer(await drawGardenHouse({ walls }, 'walls'))).toBeGreaterThan(0);
  });

  it('stay near the facade when a long wall leads away from it', async () => {
    const walls = [buildWall([11, 4], [40, 4])];

    expect(countLinesInLayer(await drawGardenHouse({ walls }, 'walls'))).toBeGreaterThan(0);
  });

  it('pass beyond every row of a deep portico', async () => {
    const objects = [-1, -2.5, -4, -5.5, -7].map((y) =>
      buildPlacedObject('pillar-brick', { id: `pillar${y}`, x: 5, y }),
    );

    expect(countLinesInLayer(await drawGardenHouse({ objects }, 'objects'))).toBe(0);
  });
});
