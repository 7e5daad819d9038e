import {
  getUnitVector,
  interpolatePoint,
  offsetPoint,
  roundPoint,
  SLAB_THICKNESS,
  toRadians,
  unionShapes,
  type Point,
} from '@atrio/engine';

import { createRegularPolygon, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';
import { addApartmentBuilding, FACADE_BAY_HEIGHT } from './apartmentBuilding';

/** Distances from the center of the round tower. */
const RADIUS = { core: 5.5, partition: 8.6, facade: 13.4 };
const BAY_ANGLE = 24;
/** The direction of each bay's axis, in degrees from +x. */
const BAYS = { bedroom: 270 - BAY_ANGLE, living: 270, kitchen: 270 + BAY_ANGLE };
const BALCONY_SEGMENT_COUNT = 6;
const BALCONY_SEGMENT_ANGLE = 24;
const CURB_HEIGHT = 0.15;
const ELEVATION = 2 * FACADE_BAY_HEIGHT;
/** The tower has an odd number of bays, so the center of its footprint is south of its axis. */
const TOWER_FOOTPRINT_Y = -0.13;

function getPolarPoint(radius: number, angle: number): Point {
  return roundPoint(offsetPoint([0, 0], getUnitVector(angle), radius));
}

function getChord(axisAngle: number, radius: number): [Point, Point] {
  return [getPolarPoint(radius, axisAngle - BAY_ANGLE / 2), getPolarPoint(radius, axisAngle + BAY_ANGLE / 2)];
}

function getChordCenter(axisAngle: number, radius: number): Point {
  return interpolatePoint(...getChord(axisAngle, radius), 0.5);
}

function createWedge(axisAngle: number, innerRadius: number, outerRadius: number): Point[] {
  return [...getChord(axisAngle, outerRadius), ...getChord(axisAngle, innerRadius).reverse()];
}

/** Returns a circular arc that spans the facade of a bay. */
function createBalconyEdge(axisAngle: number): Point[] {
  const halfArcAngle = (BALCONY_SEGMENT_COUNT * BALCONY_SEGMENT_ANGLE) / 2;
  const radius = (RADIUS.facade * Math.sin(toRadians(BAY_ANGLE / 2))) / Math.sin(toRadians(halfArcAngle));
  const centerOffset = -radius * Math.cos(toRadians(halfArcAngle));
  const circle = createRegularPolygon({
    center: offsetPoint(getChordCenter(axisAngle, RADIUS.facade), getUnitVector(axisAngle), centerOffset),
    radius,
    cornerCount: 360 / BALCONY_SEGMENT_ANGLE,
    startAngle: axisAngle - halfArcAngle,
  });
  const [start, end] = getChord(axisAngle, RADIUS.facade);
  return [start, ...circle.slice(1, BALCONY_SEGMENT_COUNT), end];
}

function addRooms(floor: FloorBuilder): void {
  const { core, partition, facade } = RADIUS;
  const kitchenRadius = 9.4;
  floor.addRooms({
    facade: { materialId: 'stucco-white' },
    parapet: { height: CURB_HEIGHT },
    finishes: { floorMaterialId: 'teak-parquet' },
    rooms: [
      { kind: 'bathroom', polygon: createWedge(BAYS.bedroom, core, partition), wallPaintId: 'paint-blush' },
      { kind: 'bedroom', polygon: createWedge(BAYS.bedroom, partition, facade), wallPaintId: 'paint-sky' },
      { kind: 'hall', polygon: createWedge(BAYS.living, core, partition) },
      {
        kind: 'livingRoom',
        polygon: createWedge(BAYS.living, partition, facade),
        selection: { sofa: 'sofa-curved', fabricColor: 'paint-ochre' },
      },
      {
        kind: 'kitchenDiner',
        polygon: createWedge(BAYS.kitchen, core, facade),
        floorMaterialId: 'terrazzo',
        selection: { cabinetColor: 'paint-terracotta' },
        zones: [
          { type: 'kitchen', polygon: createWedge(BAYS.kitchen, core, kitchenRadius) },
          { type: 'diningRoom', polygon: createWedge(BAYS.kitchen, kitchenRadius, facade) },
        ],
      },
      ...Object.values(BAYS).map((axisAngle) => ({
        kind: 'balcony' as const,
        polygon: createBalconyEdge(axisAngle),
        floorMaterialId: 'porcelain-sand',
      })),
    ],
  });
  const bedroomWallAngle = BAYS.living - BAY_ANGLE / 2;
  floor.addOpenings('door-entrance', { points: [getChordCenter(BAYS.living, core)] });
  floor.addOpenings('door-doorway', {
    points: [getChordCenter(BAYS.living, partition), getPolarPoint(9.5, BAYS.living + BAY_ANGLE / 2)],
    width: 1.2,
  });
  floor.addOpenings('door-flush', {
    points: [7.9, 9.3].map((radius) => getPolarPoint(radius, bedroomWallAngle)),
  });
}

function addBalconies(floor: FloorBuilder): void {
  const furnitureRadius = RADIUS.facade + 1;
  for (const axisAngle of Object.values(BAYS)) {
    const facadeChord = getChord(axisAngle, RADIUS.facade);
    floor.addOpenings('door-sliding-glazed', {
      points: [getChordCenter(axisAngle, RADIUS.facade)],
      width: 1.8,
      height: 2.3,
    });
    floor.addOpenings('window-curtain-wall', {
      points: [0.19, 0.81].map((ratio) => interpolatePoint(...facadeChord, ratio)),
      width: 1.45,
      height: 2.3,
    });
    floor.addRun('railing-cable', { path: createBalconyEdge(axisAngle), z: CURB_HEIGHT });
  }
  floor.addObjects('sun-lounger', {
    points: [getPolarPoint(furnitureRadius, BAYS.bedroom)],
    rotation: BAYS.bedroom,
  });
  floor.addObjects('butterfly-chair', { x: [-0.8, 0.8], y: -furnitureRadius });
  floor.addObjects('cafe-table-set', {
    points: [getPolarPoint(furnitureRadius, BAYS.kitchen)],
    rotation: BAY_ANGLE,
  });
}

function addSurroundings(builder: TemplateBuilder, floor: FloorBuilder): void {
  const wedges = Object.values(BAYS).map((axisAngle) => createWedge(axisAngle, RADIUS.core, RADIUS.facade));
  const [westCorner] = getChord(BAYS.bedroom, RADIUS.core);
  const [, eastCorner] = getChord(BAYS.kitchen, RADIUS.core);
  const landingNorth = -2.2;
  addApartmentBuilding(builder, floor, {
    lowerStories: {
      catalogId: 'facade-glazed',
      materialId: 'stucco-white',
      polygon: unionShapes(wedges)[0].polygon,
    },
    landingPath: [eastCorner, [eastCorner[0], landingNorth], [westCorner[0], landingNorth], westCorner],
    elevator: { x: westCorner[0] + 1, y: landingNorth - 1, rotation: 90 },
    neighbors: [
      { catalogId: 'building-glass', x: [-40, -25], y: 6 },
      { catalogId: 'building-glass', x: [25, 40], y: 6 },
    ],
    streetAxes: [
      [
        [-44, -23],
        [44, -23],
      ],
    ],
    paving: { materialId: 'pavers', x: [-44, 44], y: [-31, 20] },
    addScenery: (street) =>
      street.addObjects('building-round', {
        x: 0,
        y: TOWER_FOOTPRINT_Y,
        size: { height: ELEVATION - SLAB_THICKNESS },
      }),
  });
}

export const fanApartment: Template = {
  id: 'fan-apartment',
  name: { en: 'Fan-shaped apartment', es: 'Apartamento en abanico' },
  description: {
    en: 'A slice of a round 1960s tower. Each room widens towards the view and ends in its own petal-shaped balcony.',
    es: 'Un sector de una torre circular de los años sesenta. Cada estancia se ensancha hacia las vistas y termina en un balcón con forma de pétalo.',
  },
  site: { latitude: 41.9, longitude: -87.6 },
  furnishingStyle: 'modern',
  cover: { heading: 90, pitch: -55, focus: { target: [0, -10.4, 17.8], distance: 24 } },
  buildProject(builder): void {
    const floor = builder.addGroundFloor({
      name: { en: 'Apartment', es: 'Vivienda' },
      height: 2.6,
      elevation: ELEVATION,
    });
    addRooms(floor);
    addBalconies(floor);
    addSurroundings(builder, floor);
  },
};
