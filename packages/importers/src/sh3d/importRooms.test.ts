import { computeBudget, getRegionArea, reviewProject, setRoomType } from '@atrio/engine';
import { unwrapProject } from '@test/builders/projects';
import {
  buildHomeDoor,
  buildHomeRoom,
  buildHomeWall,
  buildHomeWalls,
  buildOpenPlanFlat,
  importHomeElements,
} from '@test/builders/sweetHomes';

const WALLS = buildHomeWalls(400, 300);
const NO_CEILING = { ceilingVisible: false };

function importRoomAreas(...elements: string[]) {
  const { rooms } = importHomeElements(...elements).project;
  return Object.fromEntries(rooms.map((room) => [room.name, Number(getRegionArea(room).toFixed(3))]));
}

describe('a room that walls enclose', () => {
  it('takes the name of its polygon', () => {
    const [room] = importHomeElements(WALLS, buildHomeRoom('Baño', [10, 10], [390, 290])).project.rooms;

    expect(room).toMatchObject({ name: 'Baño', templateType: 'bathroom' });
    expect(getRegionArea(room)).toBeCloseTo(10.64);
  });

  it('is reported if its area differs from that of its polygon', () => {
    const { adjustedItems } = importHomeElements(WALLS, buildHomeRoom('Den', [10, 10], [300, 290]));

    expect(adjustedItems).toMatchObject([{ kind: 'room', name: 'Den', reason: 'roomReshaped' }]);
  });

  it('is reported with its area if the file has no polygon for it', () => {
    expect(importHomeElements(WALLS).adjustedItems).toMatchObject([
      { reason: 'roomAdded', area: expect.closeTo(10.64) },
    ]);
  });

  it('joins the names of polygons that lie on each other, the largest first', () => {
    const polygons = [
      buildHomeRoom('Rug', [100, 100], [250, 200]),
      buildHomeRoom('Lounge', [10, 10], [390, 290]),
    ];

    expect(importRoomAreas(WALLS, ...polygons)).toEqual({ 'Lounge / Rug': 10.64 });
  });
});

describe('a walled space without a floor', () => {
  const DUCT_WALL = buildHomeWall([320, 0], [320, 300]);

  function importDuct() {
    return importHomeElements(WALLS, DUCT_WALL, buildHomeDoor(), buildHomeRoom('Hall', [10, 10], [310, 290]));
  }

  function getFlooringAreas(project) {
    return computeBudget(project)
      .groups.find(({ id }) => id === 'floors')
      .lines.map(({ quantity }) => quantity);
  }

  it('is reported as a void beside a room of the file', () => {
    expect(importDuct().adjustedItems).toContainEqual(
      expect.objectContaining({ reason: 'voidAdded', area: expect.closeTo(1.68) }),
    );
  });

  it('adds no flooring to the budget', () => {
    expect(getFlooringAreas(importDuct().project)).toEqual([8.4]);
  });

  it('needs no door', () => {
    expect(reviewProject(importDuct().project)).toEqual([]);
  });

  it('is numbered apart from the rooms', () => {
    const { project } = importHomeElements(WALLS, DUCT_WALL, buildHomeRoom('', [10, 10], [310, 290]));

    expect(project.rooms.map(({ number }) => number)).toEqual([1, 1]);
  });

  it('gets flooring when the user gives it a type', () => {
    const { project } = importDuct();
    const duct = project.rooms.find(({ isVoid }) => isVoid);

    expect(getFlooringAreas(unwrapProject(setRoomType(project, duct.id, 'storage')))).toEqual([10.08]);
  });

  it('is a void if its polygon has no name and a hidden floor', () => {
    const polygons = [
      buildHomeRoom('Hall', [10, 10], [310, 290]),
      buildHomeRoom('', [330, 10], [390, 290], { floorVisible: false }),
    ];

    expect(getFlooringAreas(importHomeElements(WALLS, DUCT_WALL, ...polygons).project)).toEqual([8.4]);
  });

  it('is a room on a level whose only polygon is a terrace', () => {
    const { project } = importHomeElements(WALLS, buildHomeRoom('', [0, 310], [400, 510]));

    expect(project.rooms.filter(({ isVoid }) => !isVoid)).toHaveLength(2);
  });
});

it('keeps the floor on both sides of a wall that crosses a polygon', () => {
  const { project } = importHomeElements(
    WALLS,
    buildHomeWall([320, 0], [320, 300]),
    buildHomeRoom('Hall', [10, 10], [390, 290]),
  );

  expect(project.rooms.filter(({ isVoid }) => !isVoid)).toHaveLength(2);
});

describe('dividers', () => {
  it('keep the four rooms of an open-plan flat', () => {
    expect(importRoomAreas(...buildOpenPlanFlat())).toEqual({
      Kitchen: 11.52,
      'Living room': 16.56,
      Bedroom: 13.68,
      Balcony: 5.175,
    });
  });

  it('separate polygons that miss the walls and each other', () => {
    const polygons = [
      buildHomeRoom('Kitchen', [16, 16], [150, 284]),
      buildHomeRoom('Lounge', [160, 16], [384, 284]),
    ];

    expect(importRoomAreas(WALLS, ...polygons)).toEqual({ Kitchen: 4.2, Lounge: 6.44 });
  });

  it('keep rooms apart where a partition stops short of the corridor', () => {
    const partitions = [
      buildHomeWall([160, 0], [160, 280], { thickness: 8 }),
      buildHomeWall([0, 185], [160, 185], { thickness: 8 }),
    ];
    const polygons = [
      buildHomeRoom('Bath', [10, 10], [160, 265]),
      buildHomeRoom('Bedroom', [160, 10], [390, 289]),
      buildHomeRoom('Corridor', [10, 288], [390, 390]),
    ];

    expect(importRoomAreas(buildHomeWalls(400, 400), ...partitions, ...polygons)).toEqual({
      Bath: expect.closeTo(2.5, 1),
      '': expect.closeTo(1.45, 1),
      Bedroom: expect.closeTo(6.3, 1),
      Corridor: expect.closeTo(3.85, 1),
    });
  });

  it('are not drawn along a wall that a polygon misses by 15 cm', () => {
    const polygons = [
      buildHomeRoom('Kitchen', [25, 10], [200, 140]),
      buildHomeRoom('Lounge', [200, 10], [375, 140]),
    ];

    expect(importHomeElements(buildHomeWalls(400, 150), ...polygons).project.dividers).toHaveLength(1);
  });

  it('keep the rooms of a plan without walls', () => {
    const polygons = [
      buildHomeRoom('Shop', [0, 0], [400, 300]),
      buildHomeRoom('Store', [400, 100], [600, 300]),
    ];

    expect(importRoomAreas(...polygons)).toEqual({ Shop: 12, Store: 4 });
  });

  it('close the fourth side of a carport', () => {
    const walls = [
      buildHomeWall([0, 300], [0, 0]),
      buildHomeWall([0, 0], [400, 0]),
      buildHomeWall([400, 0], [400, 300]),
    ];

    expect(importRoomAreas(...walls, buildHomeRoom('Carport', [10, 10], [390, 290]))).toEqual({
      Carport: 10.64,
    });
  });

  it('make no room of a strip that no polygon covers', () => {
    const polygons = [
      buildHomeRoom('Kitchen', [70, 10], [200, 290]),
      buildHomeRoom('Lounge', [200, 10], [390, 290]),
    ];

    expect(importRoomAreas(WALLS, ...polygons)).toEqual({ Kitchen: 5.32, Lounge: 5.32 });
  });

  it('make an outdoor room of a floor without walls or ceiling', () => {
    const { project } = importHomeElements(
      WALLS,
      buildHomeRoom('Barbecue', [0, 310], [400, 510], NO_CEILING),
    );

    expect(project.rooms.filter(({ isOutdoor }) => isOutdoor)).toMatchObject([{ name: 'Barbecue' }]);
  });
});

it.each([
  ['an area around the house', buildHomeRoom('', [-200, -200], [600, 500], NO_CEILING)],
  ['a lawn beside the house', buildHomeRoom('Lawn', [0, 310], [400, 800], NO_CEILING)],
  ['a large area without walls', buildHomeRoom('', [0, 310], [2000, 2000])],
])('skips %s', (_, polygon) => {
  expect(importHomeElements(WALLS, polygon)).toMatchObject({
    project: { rooms: [{ name: '' }], dividers: [] },
    skippedItems: [{ kind: 'room', reason: 'notEnclosed' }],
  });
});
