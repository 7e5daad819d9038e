import { getObjectSize, getRegionArea } from '@atrio/engine';

import {
  buildHomeRoom,
  buildHomeWall,
  buildHomeWalls,
  buildLevel,
  importHomeElements,
} from '@test/builders/sweetHomes';

describe('levels', () => {
  it('makes the level nearest to the ground the ground floor', () => {
    const { project } = importHomeElements(buildLevel('Main', 112), buildLevel('Cellar', -150));

    expect(project.floors).toMatchObject([
      { name: 'Cellar', index: -1, elevation: -1.5, height: 2.62 },
      { name: 'Main', index: 0, elevation: 1.12, height: 2.5 },
    ]);
  });

  it('merges levels at about one elevation into the one with the most walls', () => {
    const result = importHomeElements(
      buildLevel('Garden', -20),
      buildLevel('House', 0),
      buildHomeWalls(400, 300, { level: 'House' }),
    );

    expect(result).toMatchObject({
      project: { floors: [{ name: 'House', elevation: 0 }] },
      adjustedItems: [{ name: 'Garden', reason: 'levelMerged' }],
    });
  });

  it('skips an alternative level that is not viewable', () => {
    const { skippedItems } = importHomeElements(
      buildLevel('New', 0),
      buildLevel('Old', 0, { viewable: false }),
      buildHomeWall([0, 0], [400, 0], { level: 'Old' }),
    );

    expect(skippedItems).toMatchObject([
      { kind: 'level', reason: 'hidden' },
      { kind: 'wall', reason: 'hidden' },
    ]);
  });
});

describe('walls', () => {
  it('converts centimeters with y down to meters with y up', () => {
    const { project } = importHomeElements(buildHomeWall([100, 50], [400, 250]));

    expect(project.walls).toMatchObject([{ x1: 1, y1: -0.5, x2: 4, y2: -2.5, thickness: 0.2, height: 2.5 }]);
  });

  it.each([
    [Math.PI, 2],
    [-Math.PI, -2],
  ])('passes an arc of %f radians through (2, %d)', (arcExtent, y2) => {
    const { project } = importHomeElements(buildHomeWall([0, 0], [400, 0], { arcExtent }));

    expect(project.walls).toContainEqual(expect.objectContaining({ x2: 2, y2 }));
  });

  it.each([
    [{ thickness: 2 }, { thickness: 0.05 }, 'wallResized'],
    [{ xEnd: 4 }, { x1: -0.0305, x2: 0.0705 }, 'wallResized'],
    [{ height: 100, heightAtEnd: 300 }, { height: 2 }, 'slopeLeveled'],
  ])('adjusts %j to %j', (attributes, expectedWall, reason) => {
    expect(importHomeElements(buildHomeWall([0, 0], [400, 0], attributes))).toMatchObject({
      project: { walls: [expectedWall] },
      adjustedItems: [{ reason }],
    });
  });

  it.each([
    [{ xEnd: 0 }, 'zeroLength'],
    [{ xEnd: 'NaN' }, 'invalidValues'],
    [{ xEnd: '' }, 'invalidValues'],
    [{ xEnd: 600_000 }, 'invalidValues'],
  ])('skips a wall with %j as %s', (attributes, reason) => {
    expect(importHomeElements(buildHomeWall([0, 0], [400, 0], attributes))).toMatchObject({
      project: { walls: [] },
      skippedItems: [{ kind: 'wall', reason }],
    });
  });

  it('extends a wall through a thick slab to the floor above', () => {
    const { project } = importHomeElements(
      buildLevel('Ground', 0),
      buildLevel('Upper', 290, { floorThickness: 40 }),
      buildHomeWall([0, 0], [400, 0], { level: 'Ground' }),
    );

    expect(project.walls[0].height).toBe(2.9);
  });
});

describe('rooms', () => {
  const walls = buildHomeWalls(400, 300);

  it('names the region that the walls enclose', () => {
    const [room] = importHomeElements(walls, buildHomeRoom('Baño', [10, 10], [390, 290])).project.rooms;

    expect(room).toMatchObject({ name: 'Baño', templateType: 'bathroom' });
    expect(getRegionArea(room)).toBeCloseTo(10.64);
  });

  it('joins the names of an open plan, the largest first', () => {
    const { project } = importHomeElements(
      walls,
      buildHomeRoom('Kitchen', [10, 10], [150, 290]),
      buildHomeRoom('Lounge', [150, 10], [390, 290]),
    );

    expect(project.rooms).toMatchObject([{ name: 'Lounge / Kitchen' }]);
  });

  it('reports a polygon whose area differs from its room', () => {
    const { adjustedItems } = importHomeElements(walls, buildHomeRoom('Den', [10, 10], [300, 290]));

    expect(adjustedItems).toEqual([{ kind: 'room', name: 'Den', reason: 'roomReshaped' }]);
  });

  it('skips a garden around the house', () => {
    const garden = buildHomeRoom('Garden', [-200, -200], [600, 500], { ceilingVisible: false });

    expect(importHomeElements(walls, garden)).toMatchObject({
      project: { rooms: [{ name: '' }], objects: [] },
      skippedItems: [{ name: 'Garden', reason: 'notEnclosed' }],
    });
  });

  it('paves a terrace without walls', () => {
    const terrace = buildHomeRoom('Terrace', [0, 310], [400, 510], { ceilingVisible: false });

    const [paving] = importHomeElements(walls, terrace).project.objects;

    expect(getObjectSize(paving)).toMatchObject({ width: expect.closeTo(4), depth: expect.closeTo(2) });
  });
});
