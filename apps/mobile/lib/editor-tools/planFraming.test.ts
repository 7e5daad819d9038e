import { catalogItems } from '@atrio/catalog';
import { getBoundsCenter } from '@atrio/engine';
import { addTestObject } from '@test/builders/objects';
import { attachPorch, buildRoofedHouse } from '@test/builders/porches';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getBuildingBounds, revealWithBuilding } from './planFraming';
import { getVisibleBounds } from './viewport';

const VISIBLE_RECT = { x: 0, y: 0, width: 400, height: 250 };
const BUILDING = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
const CHAIR = { minX: 4, minY: 6, maxX: 5, maxY: 7 };

describe('getBuildingBounds', () => {
  const standId = catalogItems.find(({ kind }) => kind === 'straight-stand').id;
  const withOneStand = addTestObject(buildRectangleProject({ width: 10, depth: 10 }), standId, [50, 30]);

  it('includes the stands of a stadium', () => {
    const stadium = addTestObject(withOneStand, standId, [-50, -30]);

    expect(getBuildingBounds(stadium, GROUND_FLOOR_ID).maxX).toBeGreaterThan(50);
  });

  it('includes a porch', () => {
    const project = attachPorch(buildRoofedHouse(), [3, 0], [7, -2.6]);

    expect(getBuildingBounds(project, GROUND_FLOOR_ID).minY).toBeCloseTo(-2.6);
  });

  it('excludes a stand that is smaller than the building', () => {
    expect(getBuildingBounds(withOneStand, GROUND_FLOOR_ID).maxX).toBe(10);
  });
});

describe('revealWithBuilding', () => {
  it('centers a building that a sheet partly covers', () => {
    const viewport = revealWithBuilding(CHAIR, BUILDING, VISIBLE_RECT, {
      originX: 50,
      originY: 450,
      scale: 30,
    });

    expect(getBoundsCenter(getVisibleBounds(VISIBLE_RECT, viewport))).toEqual([
      expect.closeTo(5),
      expect.closeTo(5),
    ]);
  });

  it('keeps the whole width of the building beside a selection outside it', () => {
    const shed = { minX: 11, minY: 4, maxX: 13, maxY: 6 };
    const viewport = revealWithBuilding(shed, BUILDING, VISIBLE_RECT, {
      originX: 50,
      originY: 450,
      scale: 30,
    });

    expect(getVisibleBounds(VISIBLE_RECT, viewport).minX).toBeLessThan(BUILDING.minX);
  });

  it('keeps a close view that shows the selection', () => {
    const closeViewport = { originX: -300, originY: 750, scale: 100 };

    expect(revealWithBuilding(CHAIR, BUILDING, VISIBLE_RECT, closeViewport)).toBe(closeViewport);
  });
});
