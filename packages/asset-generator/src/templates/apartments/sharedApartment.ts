import type { FloorBuilder, Range, RoomPlan, Template } from '../kit';

/** The plan is symmetric about x = 0. These are distances from that axis. */
const WING = { inner: 3, bathroom: 4.4, outer: 6.8 };
const COMMON_ROOM = [-WING.inner, WING.inner] as const;
const COMMON_ROOM_DEPTH = 10;
const SOUTH_BEDROOMS = [-1, 2.8] as const;
const BATHROOMS = [2.8, 5.2] as const;
const NORTH_BEDROOMS = [5.2, 8.8] as const;
const TERRACE_SOUTH = -3;

function createWing(sideSign: number, southPaintId: string, northPaintId: string): RoomPlan[] {
  const mirrorRange = (near: number, far: number): Range => (sideSign > 0 ? [near, far] : [-far, -near]);
  const x = mirrorRange(WING.inner, WING.outer);
  return [
    { kind: 'singleBedroom', x, y: SOUTH_BEDROOMS, wallPaintId: southPaintId },
    { kind: 'corridor', x: mirrorRange(WING.inner, WING.bathroom), y: BATHROOMS },
    {
      kind: 'bathroom',
      x: mirrorRange(WING.bathroom, WING.outer),
      y: BATHROOMS,
      floorMaterialId: 'hexagon-tile',
    },
    { kind: 'singleBedroom', x, y: NORTH_BEDROOMS, wallPaintId: northPaintId },
  ];
}

function addRooms(floor: FloorBuilder): void {
  floor.addRooms({
    facade: { materialId: 'concrete-panel' },
    finishes: { floorMaterialId: 'ash-boards' },
    rooms: [
      ...createWing(-1, 'paint-ochre', 'paint-sky'),
      ...createWing(1, 'paint-sage', 'paint-terracotta'),
      {
        kind: 'greatRoom',
        x: COMMON_ROOM,
        y: [0, COMMON_ROOM_DEPTH],
        floorMaterialId: 'gray-laminate',
        selection: { fabricColor: 'paint-terracotta', cabinetColor: 'paint-ochre' },
        zones: [
          { type: 'kitchen', x: [-WING.inner, 1.2], y: [7.4, COMMON_ROOM_DEPTH] },
          { type: 'diningRoom', x: [-WING.inner, 1], y: [4.4, 7.6] },
          { type: 'livingRoom', x: [-WING.inner, 1.4], y: [0, 3.8] },
        ],
      },
      { kind: 'terrace', x: COMMON_ROOM, y: [TERRACE_SOUTH, 0] },
    ],
  });
}

function addOpenings(floor: FloorBuilder): void {
  floor.addOpenings('door-entrance', { x: 2.1, y: COMMON_ROOM_DEPTH });
  floor.addOpenings('door-sliding-glazed', { x: 1.8, y: 0, width: 1.8 });
  floor.addOpenings('window-sliding', { x: -1.2, y: [0, COMMON_ROOM_DEPTH], width: 2, sill: 1 });
  for (const sideSign of [-1, 1]) {
    floor.addOpenings('door-doorway', { x: sideSign * WING.inner, y: 4.2 });
    floor.addOpenings('door-flush', { x: sideSign * 3.7, y: BATHROOMS });
    floor.addOpenings('door-flush', { x: sideSign * WING.bathroom, y: 3.45 });
    floor.addOpenings('window-sliding', {
      x: sideSign * 4.9,
      y: [SOUTH_BEDROOMS[0], NORTH_BEDROOMS[1]],
      sill: 1,
    });
    floor.addOpenings('window-awning', { x: sideSign * WING.outer, y: 4 });
  }
}

export const sharedApartment: Template = {
  id: 'shared-apartment',
  name: { en: 'Student apartment', es: 'Piso de estudiantes' },
  description: {
    en: 'Four bedrooms in four colours, a bathroom for each pair, and a common room in the middle for dinners and table football.',
    es: 'Cuatro dormitorios de cuatro colores, un baño para cada dos y, en el centro, una sala común para las cenas y el futbolín.',
  },
  site: { latitude: 52, longitude: 4.4 },
  furnishingStyle: 'scandinavian',
  cover: { floorIndex: 0, heading: 100, pitch: -58, fillRatio: 1.02 },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({ name: { en: 'Apartment', es: 'Vivienda' }, height: 2.6 });
    addRooms(floor);
    addOpenings(floor);
    floor.addObjects('foosball-table', { x: 2.1, y: 6.4, rotation: 90 });
    floor.addObjects('garden-table-picnic', { x: -1.4, y: -1.5 });
    floor.addObjects('barbecue-kettle', { x: 2.3, y: -2.3 });
    floor.addObjects('bicycle-city', { x: [4, 4.8, 5.6, 6.4], y: 10.1 });
    builder.addPaving('brick-herringbone', { x: [-9, 9], y: [TERRACE_SOUTH - 2, COMMON_ROOM_DEPTH + 4] });
    builder.excludeFromBudget(['brick-herringbone']);
  },
};
