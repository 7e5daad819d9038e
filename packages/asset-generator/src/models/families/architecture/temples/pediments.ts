import {
  addBeam,
  addBox,
  addFrontProfile,
  createArc,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addFinial } from '../../construction/roofing';
import { createRingSector } from '../../construction/shapes';
import { MARBLE, STONE_TRIM } from '../parts/stonework';
import { addRoofSupports, PANTHEON_PORTICO_PLAN, PARTHENON_PLAN } from './templeContext';
import { buildGreekRoof, buildRomanRoof } from './templeRoofs';

const DOOR_PEDIMENT_WIDTH = 2;

function addDoorCornice(model: Model): void {
  addBox(model, {
    size: [DOOR_PEDIMENT_WIDTH, 0.3, 0.1],
    position: [0, -0.15, -0.08],
    bevel: 0.02,
    material: MARBLE,
  });
  addBox(model, {
    size: [DOOR_PEDIMENT_WIDTH - 0.25, 0.12, 0.2],
    position: [0, -0.06, -0.28],
    material: MARBLE,
  });
  for (const x of getCellCenters(14, DOOR_PEDIMENT_WIDTH - 0.25))
    addBox(model, { size: [0.06, 0.2, 0.07], position: [x, -0.1, -0.15], material: STONE_TRIM });
}

function buildSegmentalPediment(model: Model): void {
  const radius = DOOR_PEDIMENT_WIDTH / Math.SQRT2;
  const arc = { center: [0, -DOOR_PEDIMENT_WIDTH / 2] as const, startAngle: 47, endAngle: 133, segments: 10 };
  addDoorCornice(model);
  addFrontProfile(model, {
    outline: createArc({ ...arc, radius: radius - 0.05 }),
    depth: 0.1,
    position: [0, -0.05, 0],
    material: STONE_TRIM,
  });
  addFrontProfile(model, {
    outline: createRingSector({ ...arc, innerRadius: radius - 0.06, outerRadius: radius + 0.05 }),
    depth: 0.28,
    position: [0, -0.14, 0],
    material: MARBLE,
  });
}

function buildBrokenPediment(model: Model): void {
  const halfWidth = DOOR_PEDIMENT_WIDTH / 2;
  const gap = 0.28;
  const rise = 0.42;
  addDoorCornice(model);
  mirrorX(model, () => {
    addFrontProfile(model, {
      outline: [
        [halfWidth, 0],
        [gap, rise],
        [gap, 0.15],
        [0, 0.1],
        [0, 0],
      ],
      depth: 0.1,
      position: [0, -0.05, 0],
      material: STONE_TRIM,
    });
    addBeam(model, {
      start: [halfWidth - 0.03, -0.14, 0.04],
      end: [gap, -0.14, rise],
      width: 0.28,
      height: 0.1,
      material: MARBLE,
    });
  });
  addFinial(model, { height: 0.65, position: [0, -0.14, 0.08], material: MARBLE });
}

export const pediments: ModelFamily = {
  kind: 'pediment',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'overhead' },
  name: { en: 'Pediments', es: 'Frontones' },
  keywords: ['gable', 'temple', 'roof', 'frontón', 'templo'],
  variants: [
    {
      id: 'pediment-greek',
      name: { en: 'Greek temple roof', es: 'Cubierta de templo griego' },
      price: 1900000,
      keywords: ['parthenon', 'partenón'],
      thumbnail: { azimuth: 16, altitude: 14, addContext: (model) => addRoofSupports(model, PARTHENON_PLAN) },
      build: buildGreekRoof,
    },
    {
      id: 'pediment-roman',
      name: { en: 'Roman portico roof', es: 'Cubierta de pórtico romano' },
      price: 740000,
      keywords: ['pantheon', 'panteón'],
      thumbnail: { altitude: 16, addContext: (model) => addRoofSupports(model, PANTHEON_PORTICO_PLAN) },
      build: buildRomanRoof,
    },
    {
      id: 'pediment-segmental',
      name: { en: 'Segmental pediment', es: 'Frontón curvo' },
      price: 680,
      mounting: { type: 'wall', elevation: 2.15 },
      build: buildSegmentalPediment,
    },
    {
      id: 'pediment-broken',
      name: { en: 'Broken pediment', es: 'Frontón partido' },
      price: 790,
      mounting: { type: 'wall', elevation: 2.15 },
      build: buildBrokenPediment,
    },
  ],
};
