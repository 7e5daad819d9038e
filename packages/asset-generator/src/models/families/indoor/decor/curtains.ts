import {
  addSphere,
  addSurface,
  addTube,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addDrape } from '../parts/drapes';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrontDisc, addRail } from '../parts/panels';

const HEIGHT = 2.3;

function addCurtainPole(model: Model, { width, height }: { width: number; height: number }): void {
  addRail(model, {
    length: width + 0.16,
    radius: 0.014,
    position: [0, 0, height],
    material: FINISHES.blackMetal,
  });
  mirrorX(model, () => {
    addSphere(model, {
      radius: 0.03,
      segments: 8,
      position: [width / 2 + 0.09, 0, height],
      material: FINISHES.blackMetal,
    });
    addFrontDisc(model, {
      radius: 0.012,
      depth: 0.08,
      position: [width / 2 + 0.03, 0.08, height],
      material: FINISHES.blackMetal,
    });
  });
}

function addCurtainPair(
  model: Model,
  options: { width: number; panelWidth: number; tieHeight?: number; material: Finish },
): void {
  const { width, panelWidth, tieHeight, material } = options;
  addCurtainPole(model, { width, height: HEIGHT - 0.04 });
  mirrorX(model, () =>
    addDrape(model, { width: panelWidth, height: HEIGHT, tieHeight, position: [-width / 2, 0, 0], material }),
  );
}

function buildSwagCurtains(model: Model): void {
  const width = 2.1;
  const swagCount = 3;
  const swagWidth = width / swagCount;
  const material = asPrimary(INDOOR_FINISHES.plum);
  addCurtainPair(model, { width, panelWidth: 0.48, material });
  for (const x of getCellCenters(swagCount, width)) {
    const getPoint = (u: number, v: number): Vec3 => [
      x + (u - 0.5) * swagWidth,
      -0.055 - 0.018 * Math.sin(6 * Math.PI * v),
      HEIGHT - v * (0.12 + 0.26 * Math.sin(Math.PI * u)),
    ];
    addSurface(model, { segments: [6, 12], getPoint, material });
    addTube(model, {
      path: spaceEvenly(7, 0, 1).map((u) => getPoint(u, 1)),
      radius: 0.012,
      segments: 4,
      material: FINISHES.mustard,
    });
  }
}

export const curtains: ModelFamily = {
  kind: 'curtain',
  category: 'decor',
  traits: { ...TRAITS.passableObject, primarySurface: 'textile' },
  name: { en: 'Curtain', es: 'Cortina' },
  keywords: ['drapes', 'window', 'ventana', 'visillo'],
  mounting: { type: 'wall', elevation: 0.03 },
  variants: [
    {
      id: 'curtains',
      name: { en: 'Curtains', es: 'Cortinas' },
      price: 120,
      build: (model) =>
        addCurtainPair(model, { width: 2, panelWidth: 0.55, material: asPrimary(INDOOR_FINISHES.sand) }),
    },
    {
      id: 'curtains-tied',
      name: { en: 'Tied-back curtains', es: 'Cortinas con alzapaños' },
      price: 150,
      build: (model) =>
        addCurtainPair(model, {
          width: 1.7,
          panelWidth: 0.72,
          tieHeight: (3 * HEIGHT) / 7,
          material: asPrimary(INDOOR_FINISHES.denim),
        }),
    },
    {
      id: 'curtains-swag',
      name: { en: 'Curtains with valance', es: 'Cortinas con bandó' },
      price: 290,
      build: buildSwagCurtains,
    },
  ],
};
