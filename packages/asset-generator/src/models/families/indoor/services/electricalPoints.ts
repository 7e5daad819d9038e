import {
  asPrimary,
  createFinish,
  FINISHES,
  getCellCenters,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addDisc, addFaceplate, addPad, FACEPLATE_THUMBNAIL, MODULE_PITCH } from './faceplate';

const RECESS = createFinish('#D2D1CC');

function addSockets(model: Model, count: number): void {
  addFaceplate(model, count);
  for (const x of getCellCenters(count, count * MODULE_PITCH)) {
    addDisc(model, { radius: 0.0225, center: [x, 0], depth: 0.01, material: FINISHES.gray });
    addDisc(model, { radius: 0.0205, center: [x, 0], depth: 0.011, material: RECESS });
    for (const side of [-1, 1]) {
      addDisc(model, {
        radius: 0.003,
        center: [x + side * 0.0095, 0],
        depth: 0.012,
        material: FINISHES.black,
      });
      addPad(model, {
        size: [0.005, 0.005],
        center: [x, side * 0.018],
        depth: 0.013,
        material: FINISHES.steel,
      });
    }
  }
}

function buildWorktopSocket(model: Model): void {
  addSockets(model, 2);
  const usbPortSize: [number, number] = [0.012, 0.005];
  for (const z of [-0.008, 0.008])
    addPad(model, { size: usbPortSize, center: [0, z], depth: 0.0105, material: FINISHES.black });
}

function buildWeatherproofSocket(model: Model): void {
  addPad(model, { size: [0.08, 0.09], depth: 0.045, material: asPrimary(FINISHES.gray) });
  addPad(model, { size: [0.062, 0.064], depth: 0.054, material: RECESS });
  addPad(model, { size: [0.05, 0.008], center: [0, 0.034], depth: 0.056, material: FINISHES.charcoal });
  addPad(model, { size: [0.022, 0.006], center: [0, -0.032], depth: 0.06, material: RECESS });
}

function buildCookerOutlet(model: Model): void {
  addFaceplate(model);
  addDisc(model, { radius: 0.028, depth: 0.014, material: RECESS });
  addPad(model, { size: [0.004, 0.012], center: [0, 0.012], depth: 0.0155, material: FINISHES.black });
  for (const x of [-0.012, 0.012])
    addPad(model, { size: [0.011, 0.004], center: [x, -0.008], depth: 0.0155, material: FINISHES.black });
  addDisc(model, { radius: 0.003, center: [0.031, 0.031], depth: 0.011, material: FINISHES.red });
}

function addRockers(model: Model, count: number): void {
  const size = 0.056;
  addFaceplate(model);
  addPad(model, { size: [size + 0.003, size + 0.003], depth: 0.0102, material: FINISHES.gray });
  for (const x of getCellCenters(count, size))
    addPad(model, {
      size: [size / count - 0.0015, size - 0.0015],
      center: [x, 0],
      depth: 0.014,
      material: FINISHES.ceramic,
    });
}

function buildTwoWaySwitch(model: Model): void {
  addRockers(model, 1);
  for (const z of [-0.018, 0.018])
    addDisc(model, { radius: 0.0025, center: [0, z], depth: 0.015, material: FINISHES.gray });
}

function buildDimmer(model: Model): void {
  addFaceplate(model);
  addDisc(model, { radius: 0.018, depth: 0.024, material: FINISHES.steel });
  addDisc(model, { radius: 0.002, center: [0, 0.012], depth: 0.025, material: FINISHES.black });
}

function buildDataPoint(model: Model): void {
  addFaceplate(model);
  addPad(model, { size: [0.054, 0.054], depth: 0.011, material: RECESS });
  addPad(model, { size: [0.016, 0.012], depth: 0.0125, material: FINISHES.black });
  addPad(model, { size: [0.008, 0.006], center: [0, -0.007], depth: 0.0125, material: FINISHES.black });
  addPad(model, { size: [0.022, 0.005], center: [0, 0.016], depth: 0.0125, material: FINISHES.blue });
}

function buildTelevisionPoint(model: Model): void {
  addFaceplate(model);
  addPad(model, { size: [0.054, 0.054], depth: 0.011, material: RECESS });
  for (const x of [-0.013, 0.013]) {
    addDisc(model, { radius: 0.006, center: [x, 0], depth: 0.018, material: FINISHES.steel });
    addDisc(model, { radius: 0.004, center: [x, 0], depth: 0.019, material: FINISHES.black });
  }
}

export const sockets: ModelFamily = {
  kind: 'socket',
  category: 'services',
  traits: TRAITS.solidObject,
  name: { en: 'Socket', es: 'Enchufe' },
  keywords: [
    'outlet',
    'plug',
    'power point',
    'receptacle',
    'electrical',
    'toma de corriente',
    'tomacorriente',
    'contacto',
  ],
  mounting: { type: 'wall', elevation: 0.3 },
  thumbnail: FACEPLATE_THUMBNAIL,
  variants: [
    {
      id: 'socket-single',
      name: { en: 'Single socket', es: 'Enchufe simple' },
      price: 45,
      traits: { serviceSymbol: 'socket' },
      build: (model) => addSockets(model, 1),
    },
    {
      id: 'socket-double',
      name: { en: 'Double socket', es: 'Enchufe doble' },
      price: 55,
      traits: { serviceSymbol: 'doubleSocket' },
      build: (model) => addSockets(model, 2),
    },
    {
      id: 'socket-worktop',
      name: { en: 'Worktop socket', es: 'Enchufe de encimera' },
      price: 55,
      traits: { serviceSymbol: 'doubleSocket' },
      mounting: { type: 'wall', elevation: 1.1 },
      build: buildWorktopSocket,
    },
    {
      id: 'socket-weatherproof',
      name: { en: 'Weatherproof socket', es: 'Enchufe estanco' },
      price: 80,
      traits: { serviceSymbol: 'weatherproofSocket' },
      mounting: { type: 'wall', elevation: 0.5 },
      build: buildWeatherproofSocket,
    },
    {
      id: 'socket-cooker',
      name: { en: 'High-power outlet', es: 'Toma de fuerza' },
      price: 110,
      traits: { serviceSymbol: 'cookerOutlet' },
      mounting: { type: 'wall', elevation: 0.5 },
      build: buildCookerOutlet,
    },
  ],
};

export const switches: ModelFamily = {
  kind: 'light-switch',
  category: 'services',
  traits: TRAITS.solidObject,
  name: { en: 'Light switch', es: 'Interruptor' },
  keywords: ['electrical', 'llave de luz', 'apagador'],
  mounting: { type: 'wall', elevation: 1.05 },
  thumbnail: FACEPLATE_THUMBNAIL,
  variants: [
    {
      id: 'switch-single',
      name: { en: 'Single switch', es: 'Interruptor simple' },
      price: 40,
      traits: { serviceSymbol: 'switch' },
      build: (model) => addRockers(model, 1),
    },
    {
      id: 'switch-double',
      name: { en: 'Double switch', es: 'Interruptor doble' },
      price: 55,
      traits: { serviceSymbol: 'doubleSwitch' },
      build: (model) => addRockers(model, 2),
    },
    {
      id: 'switch-two-way',
      name: { en: 'Two-way switch', es: 'Conmutador' },
      price: 60,
      traits: { serviceSymbol: 'twoWaySwitch' },
      build: buildTwoWaySwitch,
    },
    {
      id: 'switch-dimmer',
      name: { en: 'Dimmer', es: 'Regulador de luz' },
      price: 70,
      traits: { serviceSymbol: 'dimmer' },
      build: buildDimmer,
    },
  ],
};

export const dataPoints: ModelFamily = {
  kind: 'data-point',
  category: 'services',
  traits: TRAITS.solidObject,
  name: { en: 'Data point', es: 'Toma de datos' },
  keywords: ['outlet', 'jack', 'telecomunicaciones'],
  mounting: { type: 'wall', elevation: 0.3 },
  thumbnail: FACEPLATE_THUMBNAIL,
  variants: [
    {
      id: 'data-point',
      name: { en: 'Network point', es: 'Toma de red' },
      price: 75,
      traits: { serviceSymbol: 'data' },
      keywords: ['ethernet', 'internet', 'rj45', 'telephone', 'teléfono'],
      build: buildDataPoint,
    },
    {
      id: 'aerial-point',
      name: { en: 'Aerial point', es: 'Toma de antena' },
      price: 60,
      traits: { serviceSymbol: 'television' },
      keywords: ['antenna', 'coaxial', 'tv point', 'toma de tv'],
      build: buildTelevisionPoint,
    },
  ],
};
