import {
  addBox,
  addFrontProfile,
  addPrism,
  addRoundedBox,
  addTorus,
  createFinish,
  createRectangle,
  FINISHES,
  mirrorX,
  offsetOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCar, addCarBody, createPaint } from './parts/carBody';
import type { Car } from './parts/carBody';
import type { CarBody } from './parts/carShape';
import { addRoofRails } from './parts/fittings';

const SEDAN: Car = {
  length: 4.7,
  width: 1.82,
  wheelRadius: 0.33,
  axles: [0.88, 3.68],
  paint: createPaint('#35588C'),
  beltline: [
    [0, 0.66],
    [0.3, 0.78],
    [1.3, 0.93],
    [4, 1],
    [4.55, 0.98],
    [4.7, 0.88],
  ],
  cabin: { base: [1.25, 4.1], roof: [2.05, 3.4], height: 1.44, pillars: [2.65] },
};

const HATCHBACK: Car = {
  length: 4.05,
  width: 1.76,
  wheelRadius: 0.31,
  axles: [0.8, 3.36],
  paint: createPaint('#C0302C'),
  beltline: [
    [0, 0.66],
    [0.28, 0.79],
    [1, 0.94],
    [3.9, 1.02],
    [4.05, 0.88],
  ],
  cabin: { base: [0.98, 3.95], roof: [1.78, 3.55], height: 1.47, pillars: [2.35, 3.15] },
};

const STATION_WAGON: Car = {
  length: 4.8,
  width: 1.84,
  wheelRadius: 0.33,
  axles: [0.9, 3.74],
  paint: createPaint('#A9B0B8'),
  beltline: [
    [0, 0.68],
    [0.3, 0.8],
    [1.35, 0.94],
    [4.68, 0.99],
    [4.8, 0.9],
  ],
  cabin: { base: [1.3, 4.7], roof: [2.05, 4.4], height: 1.48, pillars: [2.65, 3.6], roofRatio: 0.72 },
};

const CITY_CAR: Car = {
  length: 3,
  width: 1.64,
  wheelRadius: 0.28,
  axles: [0.55, 2.48],
  paint: createPaint('#8CC4B8'),
  beltline: [
    [0, 0.68],
    [0.18, 0.83],
    [0.62, 0.96],
    [2.88, 1.02],
    [3, 0.9],
  ],
  cabin: { base: [0.58, 2.9], roof: [1.2, 2.6], height: 1.53, pillars: [2.05], roofRatio: 0.72 },
};

const SPORTS_CAR: Car = {
  length: 4.45,
  width: 1.92,
  wheelRadius: 0.34,
  axles: [0.98, 3.52],
  paint: createPaint('#EDB21E'),
  beltline: [
    [0, 0.5],
    [0.35, 0.66],
    [1, 0.82],
    [3.5, 0.92],
    [4.3, 0.86],
    [4.45, 0.76],
  ],
  cabin: { base: [1.25, 4.05], roof: [2.1, 2.9], height: 1.24, pillars: [2.75], roofRatio: 0.6 },
};

const ROADSTER: CarBody = {
  length: 4,
  width: 1.75,
  wheelRadius: 0.32,
  axles: [0.8, 3.15],
  paint: createPaint('#27604A'),
  beltline: [
    [0, 0.58],
    [0.3, 0.73],
    [1.4, 0.84],
    [3.7, 0.86],
    [4, 0.76],
  ],
};

function buildStationWagon(model: Model): void {
  addCar(model, STATION_WAGON);
  addRoofRails(model, STATION_WAGON.cabin);
}

function buildSportsCar(model: Model): void {
  const wingY = SPORTS_CAR.length - 0.22;
  addCar(model, SPORTS_CAR);
  mirrorX(model, () =>
    addBox(model, { size: [0.04, 0.14, 0.22], position: [0.5, wingY, 0.86], material: FINISHES.black }),
  );
  addBox(model, {
    size: [1.6, 0.3, 0.035],
    position: [0, wingY, 1.07],
    bevel: 0.015,
    material: FINISHES.black,
  });
}

function buildConvertible(model: Model): void {
  const deckHeight = 0.84;
  addCarBody(model, ROADSTER);
  addPrism(model, {
    outline: createRectangle({ size: [1.4, 1.4], center: [0, 2.25], radius: 0.2 }),
    height: 0.06,
    position: [0, 0, deckHeight],
    material: FINISHES.black,
  });
  withTransform(model, { position: [0, 1.45, deckHeight], rotation: [-48, 0, 0] }, () => {
    const windshield = createRectangle({ size: [1.4, 0.58], center: [0, 0.27], radius: 0.1 });
    addFrontProfile(model, {
      outline: offsetOutline(windshield, 0.04),
      holes: [windshield],
      depth: 0.05,
      material: FINISHES.chrome,
    });
    addFrontProfile(model, { outline: windshield, depth: 0.02, material: createFinish('#8FAFC2', 'gloss') });
  });
  mirrorX(model, () => {
    addBox(model, {
      size: [0.48, 0.5, 0.08],
      position: [0.34, 2.4, deckHeight + 0.02],
      bevel: 0.03,
      material: FINISHES.teak,
    });
    addRoundedBox(model, {
      size: [0.48, 0.14, 0.3],
      position: [0.34, 2.68, deckHeight],
      rotation: [-15, 0, 0],
      radius: 0.06,
      material: FINISHES.teak,
    });
    addBox(model, {
      size: [0.24, 0.1, 0.15],
      position: [0.34, 2.77, deckHeight + 0.27],
      bevel: 0.04,
      material: FINISHES.teak,
    });
  });
  addTorus(model, {
    radius: 0.16,
    tubeRadius: 0.02,
    position: [0.34, 2, deckHeight + 0.13],
    rotation: [-65, 0, 0],
    tubeSegments: 4,
    material: FINISHES.charcoal,
  });
  addRoundedBox(model, {
    size: [1.35, 0.35, 0.13],
    position: [0, 3.1, deckHeight],
    radius: 0.06,
    material: FINISHES.charcoal,
  });
}

export const cars: ModelFamily = {
  kind: 'car',
  category: 'vehicles',
  traits: TRAITS.vehicle,
  name: { en: 'Cars', es: 'Coches' },
  keywords: ['car', 'automobile', 'vehicle', 'coche', 'auto', 'carro', 'vehículo'],
  thumbnail: { azimuth: 42, altitude: 18 },
  variants: [
    {
      id: 'car-sedan',
      name: { en: 'Sedan', es: 'Berlina' },
      price: 32000,
      build: (model) => addCar(model, SEDAN),
    },
    {
      id: 'car-hatchback',
      name: { en: 'Hatchback', es: 'Coche compacto' },
      price: 24000,
      build: (model) => addCar(model, HATCHBACK),
    },
    {
      id: 'car-station-wagon',
      name: { en: 'Station wagon', es: 'Coche familiar' },
      price: 36000,
      build: buildStationWagon,
    },
    {
      id: 'car-city',
      name: { en: 'City car', es: 'Coche urbano' },
      price: 17000,
      build: (model) => addCar(model, CITY_CAR),
    },
    { id: 'car-sports', name: { en: 'Sports car', es: 'Deportivo' }, price: 98000, build: buildSportsCar },
    {
      id: 'car-convertible',
      name: { en: 'Convertible', es: 'Descapotable' },
      price: 42000,
      build: buildConvertible,
    },
  ],
};
