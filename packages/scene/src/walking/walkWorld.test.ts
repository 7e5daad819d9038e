import { catalogItems } from '@atrio/catalog';
import {
  getRampGeometry,
  getStairGeometry,
  getTerrainHeight,
  STAIR_SHAPES,
  subtractVectors,
} from '@atrio/engine';
import { buildApartment } from '@test/builders/apartments';
import { buildFittedKitchen } from '@test/builders/kitchens';
import { buildPlacedObject } from '@test/builders/objects';
import { attachBalcony, buildRoofedHouse } from '@test/builders/porches';
import {
  buildDoor,
  buildEmptyProject,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  FLOOR_HEIGHT,
} from '@test/builders/projects';
import { addOneTapRoof, addTerrainFeatures } from '@test/builders/sites';
import { buildHall, buildRamp, buildStair } from '@test/builders/structures';

import { WALKER_RADIUS, WalkWorld } from './walkWorld';

const SQUARE = [
  [0, 0],
  [10, 0],
  [10, 10],
  [0, 10],
];

function expectPosition(position, expected) {
  expect(position).toEqual(expected.map((value) => expect.closeTo(value, 1)));
}

/** Walks from the first point of `path` towards each following one. */
function followPath(project, [start, ...targets]) {
  const world = new WalkWorld(project);
  return targets.reduce(
    (position, target) => world.moveWalker(position, subtractVectors(target, position)),
    start,
  );
}

/** Lowers all floors by one, so that the first is a basement. */
function sinkByOneFloor(project) {
  const floors = project.floors.map((floor) => ({
    ...floor,
    index: floor.index - 1,
    elevation: floor.elevation - FLOOR_HEIGHT,
  }));
  return { ...project, floors };
}

describe('walls and openings', () => {
  const world = new WalkWorld(buildGardenHouse());

  it.each([3, 50, 10_000])('stops 0.25 m from a wall after a move of %d m', (distance) => {
    expect(world.moveWalker([5, 6, 0], [0, distance])[1]).toBeCloseTo(7.65, 3);
  });

  it('slides along a wall', () => {
    expectPosition(world.moveWalker([1, 7.6, 0], [2, 2]), [3, 7.65, 0]);
  });

  it('passes through a door', () => {
    expectPosition(world.moveWalker([5.2, -2, 0], [0, 4]), [5.2, 2, 0]);
  });

  it('slides into a narrow door that it meets off center', () => {
    expect(world.moveWalker([5, 4.05, 0], [3, 0])[0]).toBeGreaterThan(7);
  });

  it('is blocked by a window that reaches the floor', () => {
    expectPosition(world.moveWalker([2.4, -2, 0], [0, 4]), [2.4, -0.35, 0]);
  });
});

describe.each(STAIR_SHAPES)('%s stair', (shape) => {
  const variants = ['left', 'right'].flatMap((turn) => {
    const project = buildHall({ stairs: [buildStair({ shape, turn, rotation: 25 })] });
    return [
      { turn, level: 'ground floor', project },
      { turn, level: 'basement', project: sinkByOneFloor(project) },
    ];
  });

  it.each(variants)('leads up from the $level, turning $turn', ({ project }) => {
    const { walkLine } = getStairGeometry(project, project.stairs[0]);

    expectPosition(followPath(project, walkLine), walkLine.at(-1));
  });

  it.each(variants)('leads down to the $level, turning $turn', ({ project }) => {
    const { walkLine } = getStairGeometry(project, project.stairs[0]);

    expectPosition(followPath(project, walkLine.toReversed()), walkLine[0]);
  });
});

describe('stairwells', () => {
  const world = new WalkWorld(buildHall({ stairs: [buildStair()] }));

  it('is blocked by the railing around the void', () => {
    const [x, , elevation] = world.moveWalker([7, 13.3, FLOOR_HEIGHT], [6, 0]);

    expect({ isBeforeVoid: x < 9.35, elevation }).toEqual({ isBeforeVoid: true, elevation: FLOOR_HEIGHT });
  });

  it('stops under a flight where the head would touch it', () => {
    expect(world.moveWalker([10, 16, 0], [0, -4.5])[1]).toBeGreaterThan(12.3);
  });
});

describe('ramps', () => {
  const hall = buildHall({
    ramps: [
      buildRamp({
        path: [
          [3, 5],
          [16, 5],
          [16, 10],
        ],
        slope: 15,
      }),
    ],
  });

  describe.each([
    { level: 'ground floor', project: hall },
    { level: 'basement', project: sinkByOneFloor(hall) },
  ])('on the $level', ({ project }) => {
    const { walkLine } = getRampGeometry(project, project.ramps[0]);
    const path = [[2, 5, project.floors[0].elevation], ...walkLine, [16, 12, project.floors[1].elevation]];

    it('leads up to the next floor', () => {
      expectPosition(followPath(project, path), path.at(-1));
    });

    it('leads down from the next floor', () => {
      expectPosition(followPath(project, path.toReversed()), path[0]);
    });
  });
});

describe('attics', () => {
  it('stops where the roof comes down to the head', () => {
    const attic = addOneTapRoof(buildProjectWithWalls(buildWallLoop(SQUARE, { height: 0.7 })), {
      type: 'hip',
      pitch: 45,
    });

    expect(new WalkWorld(attic).moveWalker([5, 5, 0], [0, -5])[1]).toBeGreaterThan(1);
  });
});

describe('outdoors', () => {
  it('follows the terrain up a mound', () => {
    const project = addTerrainFeatures(buildEmptyProject(), {
      kind: 'mound',
      polygon: SQUARE,
      depthOrHeight: 2,
    });

    expectPosition(new WalkWorld(project).moveWalker([5, -2, 0], [0, 7]), [
      5,
      5,
      getTerrainHeight(project, [5, 5]),
    ]);
  });

  it('follows paving down a slope', () => {
    const project = addTerrainFeatures(
      buildEmptyProject(),
      { kind: 'slope', polygon: SQUARE },
      { kind: 'paving', polygon: SQUARE },
    );

    expectPosition(new WalkWorld(project).moveWalker([5, 5, 0], [0, -4]), [5, 1, -0.78]);
  });

  it('follows a catalog path down a slope', () => {
    const project = addTerrainFeatures(buildEmptyProject(), { kind: 'slope', polygon: SQUARE });
    const objects = [buildPlacedObject('path-boardwalk', { x: 5, y: 5 })];

    expectPosition(
      new WalkWorld({ ...project, objects }).moveWalker([5, 8, 0.6], [0, -4.5]),
      [5, 3.5, -0.16],
    );
  });

  it('does not fall into a pit', () => {
    const project = addTerrainFeatures(buildEmptyProject(), {
      kind: 'basement',
      polygon: SQUARE,
      depthOrHeight: 3,
    });

    expect(new WalkWorld(project).moveWalker([5, -2, 0], [0, 7])[2]).toBeCloseTo(0);
  });

  it('steps onto a deck', () => {
    const deck = catalogItems.find(
      ({ category, walkableSurfaces }) =>
        category === 'decks' && walkableSurfaces?.length === 1 && walkableSurfaces[0].height < 0.4,
    );
    const world = new WalkWorld({ ...buildEmptyProject(), objects: [buildPlacedObject(deck.id)] });

    expect(world.moveWalker([0, -10, 0], [0, 10])[2]).toBeCloseTo(deck.walkableSurfaces[0].height);
  });
});

it('stops the walker in front of a kitchen run', () => {
  const [, y] = followPath(buildFittedKitchen(), [
    [2, 1.5, 0],
    [2, 3.6],
  ]);
  expect(y).toBeGreaterThan(2.6);
  expect(y).toBeLessThan(3.08);
});

it('walks through the door of a balcony as far as its railing', () => {
  const project = attachBalcony(buildRoofedHouse(SQUARE, 2), [5, -1]);

  expectPosition(
    followPath(project, [
      [5, 2, FLOOR_HEIGHT],
      [5, -4],
    ]),
    [5, -1.865 + WALKER_RADIUS, FLOOR_HEIGHT],
  );
});

it('stops on the threshold of an apartment, which has no ground outside', () => {
  const apartment = buildApartment({
    ...buildRectangleProject(),
    openings: [buildDoor({ offset: 1.5, width: 1 })],
  });
  const [, y] = followPath(apartment, [
    [2, 1.5, 0],
    [2, -4],
  ]);

  expect(Math.abs(y)).toBeLessThan(0.45);
});
