import { addBox, addPrism, asPrimary, FINISHES, mirrorXY, smoothOutline } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addFinial, addPointedRoof, addPolygonalLathe } from '../../construction/roofing';
import { addArchedPavilion, addOnionDome } from '../parts/domeShapes';
import { addCrocketedSpire, addPinnacle } from '../parts/pinnacles';
import { addCornice, CASTLE_STONE, createPolygonPlan, GILDING, VERDIGRIS } from '../parts/stonework';

function buildGothicSpire(model: Model): void {
  const width = 5;
  const baseHeight = 0.6;
  addBox(model, { size: [width, width, baseHeight], bevel: 0.1, material: CASTLE_STONE });
  addCrocketedSpire(model, { width: width - 1, height: 14, sideCount: 8, position: [0, 0, baseHeight] });
  mirrorXY(model, () =>
    addPinnacle(model, { width: 0.9, position: [width / 2 - 0.55, width / 2 - 0.55, baseHeight] }),
  );
}

function buildSteeple(model: Model): void {
  const baseHeight = 1.8;
  const belfryHeight = 2.6;
  const paint = asPrimary(FINISHES.cream);
  const outline = createPolygonPlan({ width: 3, sideCount: 4 });
  addPrism(model, { outline, height: baseHeight - 0.1, material: paint });
  addCornice(model, { outline, top: baseHeight, size: 0.2, material: paint });
  addArchedPavilion(model, {
    width: 2.4,
    height: belfryHeight,
    sideCount: 8,
    shape: 'round',
    position: [0, 0, baseHeight],
    material: paint,
  });
  addPointedRoof(model, {
    width: 2.9,
    rise: 7,
    sideCount: 8,
    courseCount: 8,
    flare: 1.4,
    position: [0, 0, baseHeight + belfryHeight],
    material: FINISHES.slate,
  });
  addFinial(model, { height: 1.3, position: [0, 0, baseHeight + belfryHeight + 6.5], material: GILDING });
}

function buildBaroqueSpire(model: Model): void {
  const lanternLevel = 3.4;
  const lanternHeight = 1.9;
  const bell = smoothOutline(
    [
      [2.4, 0],
      [1.7, 0.6],
      [1.95, 1.6],
      [1.3, 2.7],
      [0.9, lanternLevel],
    ],
    2,
  );
  const copper = asPrimary(VERDIGRIS);
  addPolygonalLathe(model, { profile: [[0, 0], ...bell, [0, lanternLevel]], sideCount: 8, material: copper });
  addArchedPavilion(model, {
    width: 1.6,
    height: lanternHeight,
    sideCount: 8,
    shape: 'round',
    position: [0, 0, lanternLevel],
    material: FINISHES.cream,
  });
  addOnionDome(model, {
    radius: 1.1,
    position: [0, 0, lanternLevel + lanternHeight],
    scale: [1, 1, 1.5],
    segments: 8,
    material: copper,
  });
}

export const spires: ModelFamily = {
  kind: 'spire',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Spires', es: 'Agujas' },
  keywords: ['steeple', 'church', 'tower', 'chapitel', 'iglesia', 'torre'],
  variants: [
    {
      id: 'spire-gothic',
      name: { en: 'Gothic spire', es: 'Aguja gótica' },
      price: 190000,
      build: buildGothicSpire,
    },
    {
      id: 'spire-steeple',
      name: { en: 'Church steeple', es: 'Chapitel de iglesia' },
      price: 42000,
      build: buildSteeple,
    },
    {
      id: 'spire-baroque',
      name: { en: 'Baroque spire', es: 'Chapitel barroco' },
      price: 76000,
      build: buildBaroqueSpire,
    },
    {
      id: 'spire-pinnacle',
      name: { en: 'Pinnacle', es: 'Pináculo' },
      price: 3400,
      build: (model) => addPinnacle(model, { width: 0.6 }),
    },
  ],
};
