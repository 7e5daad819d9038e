import {
  addBox,
  addSideProfile,
  addSurface,
  addTube,
  asPrimary,
  FINISHES,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addChimneyHood } from '../parts/cooking';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addKnobRow } from '../parts/panels';

const WIDTH = 0.9;
const HEIGHT = 0.9;

function buildGlassHood(model: Model): void {
  const getCanopyPoint = (u: number, v: number): Vec3 => [
    (u - 0.5) * WIDTH,
    0.25 - 0.5 * v,
    0.075 - 0.3 * (u - 0.5) ** 2,
  ];
  // Body
  addBox(model, {
    size: [0.56, 0.4, 0.055],
    position: [0, 0.05, 0],
    bevel: 0.006,
    material: asPrimary(FINISHES.steel),
  });
  // Flue
  addBox(model, {
    size: [0.26, 0.24, HEIGHT - 0.05],
    position: [0, 0.13, 0.05],
    bevel: 0.006,
    material: asPrimary(FINISHES.steel),
  });
  // Glass canopy
  addSurface(model, { segments: [8, 1], getPoint: getCanopyPoint, material: INDOOR_FINISHES.tintedGlass });
  addTube(model, {
    path: spaceEvenly(9, 0, 1).map((u) => getCanopyPoint(u, 1)),
    radius: 0.005,
    segments: 4,
    material: asPrimary(FINISHES.steel),
  });
  addKnobRow(model, {
    count: 5,
    width: 0.2,
    radius: 0.008,
    position: [0, -0.15, 0.028],
    material: FINISHES.blackMetal,
  });
}

function buildAngledHood(model: Model): void {
  const bodyHeight = 0.4;
  const tilt = 38;
  // Body
  addSideProfile(model, {
    outline: [
      [0, 0],
      [0, bodyHeight],
      [-0.38, bodyHeight],
      [-0.07, 0],
    ],
    width: WIDTH - 0.1,
    bevel: 0.005,
    material: asPrimary(FINISHES.steel),
  });
  // Flue
  addBox(model, {
    size: [0.28, 0.22, HEIGHT - bodyHeight],
    position: [0, -0.11, bodyHeight],
    bevel: 0.006,
    material: asPrimary(FINISHES.steel),
  });
  withTransform(model, { position: [0, -0.075, -0.005], rotation: [tilt, 0, 0] }, () => {
    // Glass front
    addBox(model, { size: [WIDTH, 0.02, 0.52], bevel: 0.005, material: FINISHES.darkGlass });
    addDecal(model, { size: [WIDTH - 0.02, 0.014], position: [0, -0.01, 0.16], material: FINISHES.steel });
    addKnobRow(model, {
      count: 5,
      width: 0.22,
      radius: 0.009,
      position: [0, -0.005, 0.07],
      material: INDOOR_FINISHES.display,
    });
  });
}

export const rangeHoods: ModelFamily = {
  kind: 'range-hood',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Range hood', es: 'Campana extractora' },
  keywords: ['extractor', 'cooker hood', 'vent'],
  mounting: { type: 'wall', elevation: 1.55 },
  variants: [
    {
      id: 'hood-chimney',
      name: { en: 'Chimney hood', es: 'Campana piramidal' },
      price: 320,
      build: (model) =>
        addChimneyHood(model, { width: WIDTH, height: HEIGHT, material: asPrimary(FINISHES.steel) }),
    },
    {
      id: 'hood-glass',
      name: { en: 'Curved glass hood', es: 'Campana de cristal curvo' },
      price: 420,
      build: buildGlassHood,
    },
    {
      id: 'hood-angled',
      name: { en: 'Angled hood', es: 'Campana inclinada' },
      price: 480,
      build: buildAngledHood,
    },
  ],
};
