import { getRegionArea } from '@atrio/engine';
import {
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
