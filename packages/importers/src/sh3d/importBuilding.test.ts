import { findWallCurve, getArcMidpoint, setWallRadius } from '@atrio/engine';
import { unwrapProject } from '@test/builders/projects';
import {
  buildHomeWall,
  buildHomeWalls,
  buildHomeWindow,
  buildLevel,
  importHomeElements,
} from '@test/builders/sweetHomes';

describe('levels', () => {
  it('makes the level nearest to the ground the ground floor', () => {
    const { project } = importHomeElements(buildLevel('Main', 112), buildLevel('Cellar', -150));

    expect(project.floors).toMatchObject([
      { name: 'Cellar', index: -1, elevation: -1.5, height: 2.62 },
      { name: 'Main', index: 0, elevation: 1.12 },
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
      adjustedItems: [{ name: 'Garden', reason: 'levelMerged' }, { reason: 'roomAdded' }],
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

    expect(project.walls).toMatchObject([{ x1: 1, y1: -0.5, x2: 4, y2: -2.5, thickness: 0.2 }]);
  });

  it('adds a slab to the top floor and its walls, so that the ceiling keeps its height', () => {
    const { project } = importHomeElements(buildHomeWall([0, 0], [400, 0], { height: 250 }));

    expect(project).toMatchObject({ floors: [{ height: 2.7 }], walls: [{ height: 2.7 }] });
  });

  it.each([
    [Math.PI, 2],
    [-Math.PI, -2],
  ])('passes an arc of %f radians through (2, %d)', (arcExtent, y) => {
    const { project } = importHomeElements(buildHomeWall([0, 0], [400, 0], { arcExtent }));

    expect(getArcMidpoint(findWallCurve(project, project.walls[0].id).arc)).toEqual([
      expect.closeTo(2),
      expect.closeTo(y),
    ]);
  });

  it('gives the chords of each arc one arcId of their own', () => {
    const arcs = [1, -1].map((arcExtent) => buildHomeWall([0, 0], [400, 0], { arcExtent }));
    const arcIds = importHomeElements(...arcs).project.walls.map(({ arcId }) => arcId);

    expect([...new Set(arcIds)]).toEqual([expect.any(String), expect.any(String)]);
  });

  it('makes a curve that takes a new radius as one wall, with its window', () => {
    const { project } = importHomeElements(
      buildHomeWall([0, 0], [400, 0], { arcExtent: Math.PI }),
      buildHomeWindow({ x: 200, y: -200 }),
    );

    const flatter = unwrapProject(setWallRadius(project, { kind: 'wall', id: project.walls[3].id }, 3));

    expect(findWallCurve(flatter, flatter.openings[0].wallId)).toMatchObject({
      arc: { radius: expect.closeTo(3) },
      chords: flatter.walls,
    });
  });

  it.each([
    [{ xEnd: 12, arcExtent: Math.PI }, { x1: 0, x2: 0.12 }, 'arcStraightened'],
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
