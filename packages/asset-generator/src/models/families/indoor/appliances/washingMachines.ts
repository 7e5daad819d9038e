import {
  addCylinder,
  addPrism,
  addRoundedBox,
  asPrimary,
  createRectangle,
  FINISHES,
  setSurfaceHeight,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addDecal, addFrontDisc, addFrontRing, addKnobRow, addVentSlots } from '../parts/panels';

const WIDTH = 0.6;
const DEPTH = 0.56;
const HEIGHT = 0.85;

function addFrontLoader(
  model: Model,
  options: PartOptions & { doorMaterial: Finish; hasVent?: boolean },
): void {
  const { material, doorMaterial, hasVent = false } = options;
  const frontY = -DEPTH / 2;
  const panelHeight = 0.775;
  const doorHeight = 0.44;
  const doorRadius = 0.185;
  withTransform(model, options, () => {
    // Case
    addRoundedBox(model, { size: [WIDTH, DEPTH, HEIGHT], radius: 0.018, material });
    // Door
    addFrontRing(model, {
      radius: doorRadius,
      tubeRadius: 0.034,
      segments: 24,
      position: [0, frontY - 0.005, doorHeight],
      material: doorMaterial,
    });
    addFrontDisc(model, {
      radius: doorRadius - 0.015,
      depth: 0.025,
      bevel: 0.012,
      position: [0, frontY, doorHeight],
      material: INDOOR_FINISHES.portholeGlass,
    });
    // Control panel: seam, detergent drawer, dial and display
    addDecal(model, { size: [WIDTH - 0.03, 0.005], position: [0, frontY, 0.71], material: FINISHES.gray });
    addDecal(model, {
      size: [0.15, 0.06],
      radius: 0.008,
      position: [-0.185, frontY, panelHeight],
      material: FINISHES.chrome,
    });
    addFrontDisc(model, {
      radius: 0.036,
      depth: 0.025,
      segments: 12,
      position: [0, frontY, panelHeight],
      material: FINISHES.steel,
    });
    addDecal(model, {
      size: [0.16, 0.055],
      position: [0.175, frontY, panelHeight],
      material: FINISHES.darkGlass,
    });
    // Vent or filter hatch
    if (hasVent)
      addVentSlots(model, {
        size: [0.46, 0.1],
        count: 4,
        position: [0, frontY, 0.11],
        material: FINISHES.gray,
      });
    else
      addDecal(model, {
        size: [0.1, 0.09],
        radius: 0.012,
        position: [0.2, frontY, 0.1],
        material: FINISHES.chrome,
      });
    setSurfaceHeight(model, HEIGHT);
  });
}

function buildLaundryStack(model: Model): void {
  addFrontLoader(model, { material: asPrimary(FINISHES.steel), doorMaterial: FINISHES.blackMetal });
  addFrontLoader(model, {
    material: asPrimary(FINISHES.steel),
    doorMaterial: FINISHES.blackMetal,
    hasVent: true,
    position: [0, 0, HEIGHT],
  });
}

function buildTopLoader(model: Model): void {
  const width = 0.68;
  const depth = 0.66;
  const height = 0.92;
  addLegs(model, {
    shape: 'round',
    span: [width - 0.1, depth - 0.1],
    height: 0.03,
    material: FINISHES.black,
  });
  // Case
  addRoundedBox(model, {
    size: [width, depth, height - 0.03],
    position: [0, 0, 0.03],
    radius: 0.025,
    material: asPrimary(FINISHES.white),
  });
  // Lid and its window
  addPrism(model, {
    outline: createRectangle({ size: [width - 0.08, 0.47], radius: 0.05 }),
    height: 0.025,
    bevel: 0.008,
    position: [0, -0.07, height],
    material: FINISHES.steel,
  });
  addCylinder(model, {
    radius: 0.19,
    height: 0.004,
    segments: 24,
    position: [0, -0.07, height + 0.025],
    material: INDOOR_FINISHES.portholeGlass,
  });
  // Seam
  addDecal(model, {
    size: [width - 0.05, 0.006],
    position: [0, -depth / 2, height - 0.08],
    material: FINISHES.gray,
  });
  withTransform(model, { position: [0, 0.235, height - 0.01], rotation: [-15, 0, 0] }, () => {
    // Control panel
    addRoundedBox(model, { size: [width, 0.1, 0.17], radius: 0.02, material: asPrimary(FINISHES.white) });
    addDecal(model, { size: [width - 0.07, 0.1], position: [0, -0.05, 0.09], material: FINISHES.charcoal });
    addKnobRow(model, {
      count: 4,
      width: width - 0.1,
      radius: 0.028,
      position: [0, -0.05, 0.09],
      material: FINISHES.chrome,
    });
  });
}

export const washingMachines: ModelFamily = {
  kind: 'washing-machine',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  planMarks: 'drum',
  name: { en: 'Laundry machine', es: 'Lavado y secado' },
  keywords: ['lavandería', 'colada'],
  snapsToWall: true,
  variants: [
    {
      id: 'washing-machine',
      name: { en: 'Washing machine', es: 'Lavadora' },
      price: 580,
      keywords: ['washer', 'lavarropas'],
      build: (model) =>
        addFrontLoader(model, { material: asPrimary(FINISHES.white), doorMaterial: FINISHES.steel }),
    },
    {
      id: 'washing-machine-top',
      name: { en: 'Top-loading washing machine', es: 'Lavadora de carga superior' },
      price: 620,
      keywords: ['washer', 'lavarropas'],
      build: buildTopLoader,
    },
    {
      id: 'tumble-dryer',
      name: { en: 'Tumble dryer', es: 'Secadora' },
      price: 640,
      build: (model) =>
        addFrontLoader(model, {
          material: asPrimary(FINISHES.white),
          doorMaterial: FINISHES.charcoal,
          hasVent: true,
        }),
    },
    {
      id: 'laundry-stack',
      name: { en: 'Stacked washer and dryer', es: 'Lavadora y secadora en columna' },
      price: 1400,
      build: buildLaundryStack,
    },
  ],
};
