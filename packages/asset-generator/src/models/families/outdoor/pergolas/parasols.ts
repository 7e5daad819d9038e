import { addBox, addCylinder, addTube, asPrimary, FINISHES } from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addPolygonalLathe } from '../../construction/roofing';
import { addThatch, THATCH } from '../../construction/thatch';

const RIM_HEIGHT = 2.1;

function addCanopy(
  model: Model,
  { radius, sideCount }: { radius: number; sideCount: number },
  material: Finish,
): void {
  const profile: Vec2[] = [
    [0, 0.42],
    [radius, -0.1],
    [radius, 0],
    [radius * 0.55, 0.3],
    [0, 0.5],
  ];
  addPolygonalLathe(model, {
    profile,
    sideCount,
    position: [0, 0, RIM_HEIGHT],
    creaseAngle: 10,
    material: asPrimary(material),
  });
}

function addCenterPole(model: Model): void {
  addCylinder(model, { radius: 0.28, height: 0.08, bevel: 0.025, material: FINISHES.granite });
  addCylinder(model, { radius: 0.028, height: RIM_HEIGHT + 0.6, segments: 8, material: FINISHES.teak });
}

function buildRoundParasol(model: Model): void {
  addCenterPole(model);
  addCanopy(model, { radius: 1.3, sideCount: 8 }, FINISHES.rust);
}

function buildCantileverParasol(model: Model): void {
  const mastX = 1.7;
  addCanopy(model, { radius: 1.4, sideCount: 4 }, FINISHES.linen);
  addBox(model, { size: [0.8, 0.8, 0.1], position: [mastX, 0, 0], bevel: 0.03, material: FINISHES.charcoal });
  addTube(model, {
    path: [
      [mastX, 0, 0.05],
      [mastX, 0, 2.5],
      [mastX - 0.3, 0, 2.8],
      [0, 0, 2.78],
      [0, 0, RIM_HEIGHT + 0.45],
    ],
    radius: 0.04,
    material: FINISHES.charcoal,
  });
}

function buildThatchedParasol(model: Model): void {
  addCenterPole(model);
  addThatch(model, {
    radius: 1.2,
    rise: 0.75,
    position: [0, 0, RIM_HEIGHT - 0.1],
    material: asPrimary(THATCH),
  });
}

export const parasols: ModelFamily = {
  kind: 'parasol',
  category: 'pergolas',
  traits: TRAITS.passableObject,
  name: { en: 'Parasols', es: 'Sombrillas' },
  keywords: ['umbrella', 'shade', 'parasol', 'sombra'],
  variants: [
    { id: 'parasol-round', name: { en: 'Parasol', es: 'Sombrilla' }, price: 160, build: buildRoundParasol },
    {
      id: 'parasol-cantilever',
      name: { en: 'Cantilever parasol', es: 'Sombrilla excéntrica' },
      price: 540,
      build: buildCantileverParasol,
    },
    {
      id: 'parasol-thatched',
      name: { en: 'Thatched parasol', es: 'Sombrilla de brezo' },
      price: 320,
      build: buildThatchedParasol,
    },
  ],
};
