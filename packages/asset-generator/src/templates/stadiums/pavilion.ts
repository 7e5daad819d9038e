import { mirrorValue, type FloorBuilder, type Range, type RoomPlan, type WallStyle } from '../kit';

/** A building that is centered on x = 0 and faces the field to its south. */
export interface Pavilion {
  frontY: number;
  facade: WallStyle;
}

export const PAVILION_HALF_WIDTH = 14;
export const PAVILION_DEPTH = 10;
const LOBBY_HALF_WIDTH = 3;
const SHOWER_WALL_X = 10;
const TEAMS = [
  { side: -1, name: { en: 'Home changing room', es: 'Vestuario local' }, wallPaintId: 'paint-sky' },
  { side: 1, name: { en: 'Away changing room', es: 'Vestuario visitante' }, wallPaintId: 'paint-sage' },
];

function equipTeamRooms(floor: FloorBuilder, frontY: number, side: number): void {
  const backY = frontY + PAVILION_DEPTH;
  const getXs = (...offsets: number[]): number[] => offsets.map((offset) => side * offset);
  const getYs = (...offsets: number[]): number[] => offsets.map((offset) => frontY + offset);
  const inwardRotation = side > 0 ? 270 : 90;
  floor.addOpenings('door-flush', { x: getXs(LOBBY_HALF_WIDTH, SHOWER_WALL_X), y: frontY + 2.2, width: 1 });
  floor.addOpenings('window-sliding', {
    x: getXs(5, 8, 12),
    y: [frontY, backY],
    width: 2,
    height: 0.8,
    sill: 2.2,
  });
  floor.addObjects('lockers', { x: getXs(4, 5, 6, 7, 8, 9), y: backY - 0.45 });
  floor.addObjects('dining-bench', { x: getXs(3.4, 9.6), y: getYs(4.4, 5.9, 7.4), rotation: 90 });
  floor.addObjects('daybed-leather', { x: getXs(6.5), y: frontY + 5.6, rotation: 90 });
  floor.addObjects('whiteboard-mobile', { x: getXs(6.5), y: frontY + 0.7, rotation: 180 });
  floor.addObjects('shower-square', { x: getXs(10.8, 12, 13.2), y: backY - 0.65 });
  floor.addObjects('washbasin-pedestal', { x: getXs(13.55), y: getYs(4, 5, 6), rotation: inwardRotation });
  floor.addObjects('toilet', { x: getXs(13.45), y: frontY + 0.9, rotation: inwardRotation });
  floor.addObjects('slatted-divider', { x: getXs(13.2), y: frontY + 1.7 });
  floor.addObjects('ceiling-light-tube', { x: getXs(6.5, 12), y: getYs(3, 7) });
}

/** Adds a lobby between two changing rooms, each with its showers. */
export function addChangingRooms(floor: FloorBuilder, { frontY, facade }: Pavilion): void {
  const y: Range = [frontY, frontY + PAVILION_DEPTH];
  const teamRooms = TEAMS.flatMap(({ side, ...traits }): RoomPlan[] => {
    const getRange = (inner: number, outer: number): Range => (side > 0 ? [inner, outer] : [-outer, -inner]);
    return [
      { kind: 'other', ...traits, x: getRange(LOBBY_HALF_WIDTH, SHOWER_WALL_X), y },
      {
        kind: 'other',
        name: { en: 'Showers', es: 'Duchas' },
        x: getRange(SHOWER_WALL_X, PAVILION_HALF_WIDTH),
        y,
        wallPaintId: 'subway-white',
        floorMaterialId: 'mosaic-blue',
      },
    ];
  });
  floor.addRooms({
    facade,
    finishes: { floorMaterialId: 'terrazzo' },
    rooms: [
      { kind: 'other', name: { en: 'Lobby', es: 'Vestíbulo' }, x: mirrorValue(LOBBY_HALF_WIDTH), y },
      ...teamRooms,
    ],
  });
  floor.addOpenings('door-french', {
    points: [
      [0, y[0]],
      [-1.4, y[1]],
    ],
    width: 2,
    height: 2.6,
  });
  floor.addObjects('vending-machine', { x: -2.45, y: frontY + 5, rotation: 90 });
  floor.addObjects('ceiling-light-tube', { x: 0, y: frontY + 3 });
  for (const { side } of TEAMS) equipTeamRooms(floor, frontY, side);
}

/** Adds a bar on `floor` and the stair that reaches it from `floorBelow`. The caller glazes its front. */
export function addLounge(
  floor: FloorBuilder,
  floorBelow: FloorBuilder,
  { frontY, facade, name }: Pavilion & Pick<RoomPlan, 'name'>,
): void {
  const backY = frontY + PAVILION_DEPTH;
  const tables = { x: [-11, -7, -3, 3, 7, 11], y: frontY + 2.6 };
  floor.addRooms({
    facade,
    rooms: [{ kind: 'other', name, x: mirrorValue(PAVILION_HALF_WIDTH), y: [frontY, backY] }],
  });
  floorBelow.addStair({ shape: 'U', x: 2.3, y: frontY + 5.5, width: 1.2, railing: 'glass' });
  floor.addOpenings('window-picture', { x: [-11, -6, 6, 11], y: backY });
  floor.addObjects('dining-set-round', tables);
  floor.addObjects('pendant-dome', tables);
  floor.addObjects('bar-counter', { x: [-10, -7.3], y: backY - 2 });
  floor.addObjects('sofa-chesterfield', { x: [7, 11], y: backY - 0.8 });
  floor.addObjects('coffee-table', { x: [7, 11], y: backY - 2.1 });
}
