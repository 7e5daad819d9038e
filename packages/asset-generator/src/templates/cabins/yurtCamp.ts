import { getUnitVector, offsetPoint, toRadians, type Point } from '@atrio/engine';

import { createRegularPolygon, type FloorBuilder, type Template, type TemplateBuilder } from '../kit';

interface Yurt {
  center: Point;
  radius: number;
  /** A multiple of 4, so that a side faces each compass direction. */
  cornerCount: number;
}

const MAIN_YURT: Yurt = { center: [0, 0], radius: 4, cornerCount: 16 };
const BATH_YURT: Yurt = { center: [7, -0.6], radius: 2.2, cornerCount: 12 };
const WALL_HEIGHT = 2.3;
const ROOF_PITCH = 26;

function createOutline(yurt: Yurt): Point[] {
  return createRegularPolygon({ ...yurt, startAngle: 180 / yurt.cornerCount });
}

/** Returns the centers of the sides that face `angles`, in degrees from +x. */
function getSideCenters({ center, radius, cornerCount }: Yurt, angles: number[]): Point[] {
  const apothem = radius * Math.cos(Math.PI / cornerCount);
  return angles.map((angle) => offsetPoint(center, getUnitVector(angle), apothem));
}

function addYurts(ground: FloorBuilder): void {
  ground.addRooms({
    facade: {
      materialId: 'oak-slats',
      thickness: 0.12,
      outerFinishId: 'paint-linen',
      innerFinishId: 'exposed',
    },
    rooms: [
      {
        kind: 'bedroom',
        name: { en: 'Yurt', es: 'Yurta' },
        polygon: createOutline(MAIN_YURT),
        floorMaterialId: 'pine-boards',
        furnishing: null,
      },
      {
        kind: 'bathroom',
        polygon: createOutline(BATH_YURT),
        floorMaterialId: 'deck-boards',
        furnishing: null,
      },
    ],
  });
  for (const yurt of [MAIN_YURT, BATH_YURT]) {
    ground.addOpenings('door-arched', { points: getSideCenters(yurt, [270]), width: 0.9, height: 2.05 });
    ground.addObjects('ceiling-light', { x: yurt.center[0], y: yurt.center[1] - 1 });
  }
  ground.addOpenings('window-cottage', {
    points: getSideCenters(MAIN_YURT, [45, 135, 225, 315]),
    width: 1,
    height: 0.9,
  });
  ground.addOpenings('window-round', {
    points: getSideCenters(BATH_YURT, [90, 330]),
    width: 0.6,
    height: 0.6,
  });
  ground.coverWithRoof({
    type: 'hip',
    materialId: 'roof-membrane',
    pitch: ROOF_PITCH,
    overhang: 0.15,
    gutters: false,
  });
  const crownHeight = WALL_HEIGHT + MAIN_YURT.radius * Math.tan(toRadians(ROOF_PITCH));
  ground.addObjects('chimney-steel-flue', { points: [MAIN_YURT.center], z: crownHeight - 0.1, scale: 0.7 });
}

function furnishYurts(ground: FloorBuilder): void {
  ground.addObjects('wood-stove-round', { points: [MAIN_YURT.center], size: { height: WALL_HEIGHT } });
  ground.addObjects('bed-double', { x: 0, y: 2.7, materialId: 'paint-burgundy' });
  ground.addObjects('nightstand-classic', { x: [-1.25, 1.25], y: 3.2 });
  ground.addObjects('table-lamp', { x: [-1.25, 1.25], y: 3.2 });
  ground.addObjects('blanket-chest', { x: 2.45, y: 2.45, rotation: 315 });
  ground.addObjects('sofa-wood-frame', { x: -3.25, y: 0, rotation: 90, materialId: 'paint-terracotta' });
  ground.addObjects('rug-medallion', { x: -2, y: 0, rotation: 90 });
  ground.addObjects('coffee-table-round', { x: -1.95, y: 0 });
  ground.addObjects('floor-cushions', { x: -2.1, y: [-1.7, 1.7] });
  ground.addObjects('kitchenette', { x: 3.4, y: 0, rotation: 270 });
  ground.addObjects('dining-set-two', { x: 2, y: -2, rotation: 45 });
  const [x, y] = BATH_YURT.center;
  ground.addObjects('bathtub-clawfoot', { x, y: y + 1.3 });
  ground.addObjects('toilet', { x: x - 1.68, y, rotation: 90 });
  ground.addObjects('vanity', { x: x + 1.78, y, rotation: 270 });
}

function addMeadow(builder: TemplateBuilder, ground: FloorBuilder): void {
  builder.addPath('deck-boards', {
    path: [
      [0, -3.9],
      [0, -5.4],
      [7, -5.4],
      [7, -2.7],
    ],
    width: 1.6,
  });
  ground.addObjects('garden-string-lights', { x: 3.6, y: -4.3 });
  ground.addObjects('fire-pit-stone', { x: -3.2, y: -6.4 });
  ground.addObjects('garden-chair-deck', { x: -4.8, y: [-6.8, -5.6], rotation: 80 });
  ground.addObjects('shed-log-store', { x: -5.8, y: 0, rotation: 20 });
  ground.addPlants('flowers-lavender', { x: [2, 3.2, 4.4, 5.6], y: -7 });
  ground.addPlants('flowers-sunflowers', {
    points: [
      [10.4, -2],
      [11.4, -0.6],
    ],
  });
  ground.addPlants('tree-poplar', { x: [-16, -11, -6, 8, 13], y: 22, scale: 0.7 });
}

export const yurtCamp: Template = {
  id: 'yurt-camp',
  name: { en: 'Meadow yurt', es: 'Yurta en la pradera' },
  description: {
    en: 'One round room gathered around a wood stove, with a boardwalk to a smaller yurt that hides a clawfoot bath.',
    es: 'Una sola estancia circular en torno a la estufa de leña, con una pasarela hasta otra yurta más pequeña que esconde una bañera con patas.',
  },
  site: { latitude: 42.2, longitude: 77.3 },
  cover: {
    heading: 98,
    pitch: -9,
    focus: { target: [2.2, -2, 2.3], distance: 20 },
    sun: { azimuth: 225, altitude: 24 },
  },
  buildProject(builder): void {
    const ground = builder.addGroundFloor({ height: WALL_HEIGHT });
    addYurts(ground);
    furnishYurts(ground);
    addMeadow(builder, ground);
  },
};
