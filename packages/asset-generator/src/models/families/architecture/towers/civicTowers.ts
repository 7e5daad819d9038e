import {
  addBeam,
  addLathe,
  addSphere,
  asPrimary,
  createCircle,
  FINISHES,
  getPolarPoint,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFramedPanel } from '../../construction/panels';
import { addFinial, addPointedRoof } from '../../construction/roofing';
import { addArchedPavilion } from '../parts/domeShapes';
import {
  addBlindArch,
  addCornice,
  createPolygonPlan,
  GILDING,
  repeatOnFaces,
  STONE_TRIM,
  TRAVERTINE,
  VERDIGRIS,
} from '../parts/stonework';

function addTowerShaft(
  model: Model,
  { width, height }: { width: number; height: number },
  material: Finish,
): void {
  const outline = createPolygonPlan({ width, sideCount: 4 });
  addMasonry(model, { outline, height: height - 0.2, stoneSize: [1.25, 0.7], material });
  for (const top of spaceEvenly(3, height / 3, height))
    addCornice(model, { outline, top, size: 0.22, material: STONE_TRIM });
  addBlindArch(model, {
    shape: 'round',
    span: 1.4,
    springHeight: 2.1,
    position: [0, -width / 2, 0],
    infill: FINISHES.walnut,
    material: STONE_TRIM,
  });
  repeatOnFaces(model, { count: 4, width, level: height * 0.43 }, () =>
    addBlindArch(model, { shape: 'round', span: 0.7, springHeight: 1.5, material: STONE_TRIM }),
  );
}

function buildBellTower(model: Model): void {
  const width = 5;
  const height = 16;
  const belfryHeight = 4.6;
  const bell: Vec2[] = [
    [0, 0],
    [0.95, 0],
    [0.6, 0.5],
    [0.48, 1.3],
    [0.1, 1.6],
    [0.1, 3.4],
  ];
  addTowerShaft(model, { width, height }, asPrimary(FINISHES.brick));
  withTransform(model, { position: [0, 0, height] }, () => {
    addArchedPavilion(model, {
      width,
      height: belfryHeight,
      sideCount: 4,
      shape: 'round',
      material: FINISHES.limestone,
    });
    addLathe(model, { profile: bell, position: [0, 0, 1.2], segments: 10, material: FINISHES.brass });
    addPointedRoof(model, {
      width: width + 0.8,
      rise: 4,
      sideCount: 4,
      position: [0, 0, belfryHeight],
      material: FINISHES.terracotta,
    });
  });
}

function buildClockTower(model: Model): void {
  const width = 4.4;
  const height = 15;
  const dialRadius = 1.65;
  addTowerShaft(model, { width, height }, TRAVERTINE);
  repeatOnFaces(model, { count: 4, width, level: height - 2.6 }, () => {
    addFramedPanel(model, {
      outline: createCircle({ radius: dialRadius, segments: 16 }),
      frameWidth: 0.18,
      frame: FINISHES.black,
      material: FINISHES.white,
    });
    for (const { angle, length } of [
      { angle: 30, length: 1.2 },
      { angle: 145, length: 0.85 },
    ]) {
      const [x, z] = getPolarPoint(length, angle);
      addBeam(model, {
        start: [0, -0.1, 0],
        end: [x, -0.1, z],
        width: 0.1,
        height: 0.16,
        material: FINISHES.black,
      });
    }
    for (const [x, z] of createCircle({ radius: dialRadius - 0.38, segments: 12 }))
      addSphere(model, { radius: 0.11, position: [x, -0.07, z], segments: 4, material: FINISHES.black });
  });
  addPointedRoof(model, {
    width: width + 0.6,
    rise: 5.5,
    sideCount: 4,
    flare: 1.6,
    position: [0, 0, height],
    material: VERDIGRIS,
  });
  addFinial(model, { height: 1.6, position: [0, 0, height + 5.1], material: GILDING });
}

export const civicTowers: ModelFamily = {
  kind: 'civic-tower',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Bell and clock towers', es: 'Campanarios y torres de reloj' },
  keywords: ['tower', 'church', 'torre', 'iglesia'],
  variants: [
    { id: 'tower-bell', name: { en: 'Bell tower', es: 'Campanario' }, price: 420000, build: buildBellTower },
    {
      id: 'tower-clock',
      name: { en: 'Clock tower', es: 'Torre del reloj' },
      price: 380000,
      build: buildClockTower,
    },
  ],
};
