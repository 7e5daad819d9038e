import {
  doBoundsIntersect,
  getRegionArea,
  getUnitVector,
  isPointInAnyRegion,
  scaleVector,
} from '@atrio/engine';
import { buildGridProject } from '@test/builders/grids';
import { buildPlacedObject } from '@test/builders/objects';
import {
  buildDoor,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
} from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';
import { buildHall, buildStair } from '@test/builders/structures';

import { getDimensionText } from '../primitives/expandDimension';
import { getTextBounds } from '../primitives/measureText';
import { createFloorPlan } from './createFloorPlan';

function drawPlan(project, options = {}) {
  return createFloorPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.3,
    dimensionMode: 'walls',
    getRoomName: (room) => room.name || 'Room',
    ...options,
  });
}

function getTexts(primitives, type) {
  return primitives.filter((primitive) => primitive.type === type).map((primitive) => primitive.text);
}

function getWallRegions(primitives) {
  return primitives
    .filter(({ layer }) => layer === 'walls')
    .map(({ points, holes }) => ({ polygon: points, holes }));
}

describe('createFloorPlan', () => {
  it('draws a half wall as an outline beneath the other walls', () => {
    const halfWall = { ...buildWall([2, 0], [2, 2]), height: 1.1 };
    const primitives = drawPlan(buildProjectWithWalls([...buildRectangleProject().walls, halfWall]));

    expect(primitives.filter(({ layer }) => layer === 'walls')).toMatchObject([
      { fill: 'background', holes: [] },
      { fill: 'layer' },
    ]);
  });

  it('joins the walls of a rectangle into one ring', () => {
    const regions = getWallRegions(drawPlan(buildRectangleProject()));

    expect(regions.map(getRegionArea)).toEqual([expect.closeTo(4.2 * 3.2 - 3.8 * 2.8, 1)]);
  });

  it('leaves a gap in a wall at its door', () => {
    const project = {
      ...buildRectangleProject(),
      openings: [buildDoor({ wallId: 'wall-0', offset: 1, width: 0.9 })],
    };
    const regions = getWallRegions(drawPlan(project));
    const isWallAt = (x) => isPointInAnyRegion([x, 0], regions);

    expect([0.95, 1.05, 1.85, 1.95].map(isWallAt)).toEqual([true, false, false, true]);
  });

  it('paints an architecture piece that lies below the floor under the rooms', () => {
    const project = {
      ...buildRectangleProject(),
      objects: [buildPlacedObject('entablature-doric', { z: -9 })],
    };

    expect(drawPlan(project)[0].elementId).toBe('entablature-doric');
  });

  it('reuses the dimensions after an object is added', () => {
    const project = buildRectangleProject();
    const findDimension = (primitives) => primitives.find(({ type }) => type === 'dimension');

    expect(findDimension(drawPlan({ ...project, objects: [buildPlacedObject('stool')] }))).toBe(
      findDimension(drawPlan(project)),
    );
  });

  it('formats the labels anew in another language', () => {
    const project = buildRectangleProject();
    drawPlan(project);
    const primitives = drawPlan(project, { displayFormat: { unitSystem: 'metric', language: 'es' } });

    expect(primitives.flatMap(({ text }) => text ?? [])).toEqual(
      expect.arrayContaining(['4,00 m', '10,64 m²']),
    );
  });

  it('shows the length of a freestanding wall in feet and inches', () => {
    const project = buildProjectWithWalls([buildWall([0, 0], [3.81, 0])]);
    const primitives = drawPlan(project, { displayFormat: { unitSystem: 'imperial', language: 'en' } });

    expect(getTexts(primitives, 'dimension')).toEqual([`12' 6"`]);
  });

  it('shows the spacing of partitions on a facade that repeats the opposite length', () => {
    const texts = getTexts(drawPlan(buildGardenHouse()), 'dimension');

    expect(texts.sort()).toEqual(['1.80 m', '10.00 m', '3.00 m', '3.20 m', '4.00 m', '6.00 m', '8.00 m']);
  });

  it('dimensions only the outside part of a facade that has a room built against it', () => {
    const annexWalls = [
      buildWall([4, 0], [6.5, 0]),
      buildWall([6.5, 0], [6.5, 1.6]),
      buildWall([6.5, 1.6], [4, 1.6]),
    ];
    const project = buildProjectWithWalls([...buildRectangleProject().walls, ...annexWalls]);
    const eastWallPrimitives = drawPlan(project, { textSize: 0.1 }).filter(
      ({ elementId }) => elementId === 'wall-1',
    );

    expect(getTexts(eastWallPrimitives, 'dimension')).toEqual(['1.40 m']);
  });

  it('omits the dimension of a facade where it would lie in another building', () => {
    const shedWalls = buildWallLoop([
      [4.4, 0.5],
      [7, 0.5],
      [7, 2.5],
      [4.4, 2.5],
    ]).map((wall) => ({ ...wall, id: `shed-${wall.id}` }));
    const primitives = drawPlan(buildProjectWithWalls([...buildRectangleProject().walls, ...shedWalls]));

    expect(
      getTexts(
        primitives.filter(({ elementId }) => elementId === 'wall-1'),
        'dimension',
      ),
    ).toEqual([]);
  });

  it('ends the dimension of a facade at a balcony', () => {
    const balconyWalls = [
      buildWall([4, 0], [6.5, 0]),
      buildWall([6.5, 0], [6.5, 1.6]),
      buildWall([6.5, 1.6], [4, 1.6]),
    ];
    const house = buildProjectWithWalls([...buildRectangleProject().walls, ...balconyWalls]);
    const primitives = drawPlan(updateRoomAt(house, [5, 1], { isOutdoor: true }), { textSize: 0.1 });

    expect(
      getTexts(
        primitives.filter(({ elementId }) => elementId === 'wall-1'),
        'dimension',
      ),
    ).toEqual(['1.40 m']);
  });

  it.each([3, -3])('puts the length of a wall opposite a branch that ends at y = %d', (branchY) => {
    const walls = [buildWall([0, 0], [4, 0]), buildWall([2, 0], [2, branchY]), buildWall([0, 9], [5, 9])];
    const dimension = drawPlan(buildProjectWithWalls(walls)).find(({ text }) => text === '4.00 m');

    expect(Math.sign(dimension.offset)).toBe(-Math.sign(branchY));
  });

  it('dimensions two walls that cross at their midpoints', () => {
    const project = buildProjectWithWalls([buildWall([0, 0], [5, 0]), buildWall([2.5, -2], [2.5, 2])]);

    expect(getTexts(drawPlan(project), 'dimension')).toEqual(['5.00 m', '4.00 m']);
  });

  it('dimensions two partitions that cross at their midpoints', () => {
    const partitions = [buildWall([0, 3], [8, 3]), buildWall([4, 0], [4, 6])];
    const { walls } = buildRectangleProject({ width: 8, depth: 6 });
    const primitives = drawPlan(buildProjectWithWalls([...walls, ...partitions]), { textSize: 0.2 });
    const partitionPrimitives = primitives.filter(({ elementId }) =>
      ['wall-4', 'wall-5'].includes(elementId),
    );

    expect(getTexts(partitionPrimitives, 'dimension')).toEqual(['8.00 m', '6.00 m']);
  });

  it.each([
    [2, 1],
    [0.1, 0],
  ])('gives a stair that starts %d m from the axis of a wall %d riser labels', (y, expectedCount) => {
    const project = buildHall({ stairs: [buildStair({ x: 5, y, rotation: 0 })] });
    const stairPrimitives = drawPlan(project, { textSize: 0.2 }).filter(({ layer }) => layer === 'stairs');

    expect(getTexts(stairPrimitives, 'text')).toHaveLength(expectedCount);
  });

  it.each([
    [0.3, 1],
    [0.1, 16],
  ])('at a textSize of %d dimensions %d of the 16 facets of a round wall', (textSize, expectedCount) => {
    const outline = Array.from({ length: 16 }, (_, index) => scaleVector(getUnitVector(22.5 * index), 4));

    expect(
      getTexts(drawPlan(buildProjectWithWalls(buildWallLoop(outline)), { textSize }), 'dimension'),
    ).toHaveLength(expectedCount);
  });

  describe.each([
    ['the garden house', buildGardenHouse()],
    ['a grid of 60 walls', buildGridProject(60)],
  ])('for %s', (_name, project) => {
    it.each([0.03, 0.1, 0.2, 0.4, 0.8, 2])('has no colliding labels at a textSize of %d', (textSize) => {
      const labelBounds = drawPlan(project, { textSize })
        .map((primitive) => (primitive.type === 'dimension' ? getDimensionText(primitive) : primitive))
        .filter(({ type }) => type === 'text')
        .map(getTextBounds);
      const collisions = labelBounds.filter((a) =>
        labelBounds.some((b) => a !== b && doBoundsIntersect(a, b)),
      );

      expect(collisions).toEqual([]);
    });
  });
});

it('gives a void and its label no floor tint', () => {
  const project = updateRoomAt(buildRectangleProject(), [1, 1], { isVoid: true });
  const primitives = drawPlan(project).filter(({ layer }) => layer === 'rooms');

  expect(new Set(primitives.map(({ fill, backing }) => fill ?? backing))).toEqual(new Set(['background']));
});
