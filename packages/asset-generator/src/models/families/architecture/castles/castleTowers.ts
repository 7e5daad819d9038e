import { addBox, addPrism, createFinish, FINISHES, getCellCenters, withTransform } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addFlag } from '../../construction/flags';
import { addMasonry } from '../../construction/masonry';
import { addPointedRoof } from '../../construction/roofing';
import { closePath } from '../../construction/shapes';
import {
  addConicalCap,
  addCorbels,
  addCrenellatedTower,
  addParapet,
  addTowerWalls,
} from '../parts/fortification';
import {
  addBlindArch,
  addCornice,
  createPolygonPlan,
  MARBLE,
  RECESS,
  repeatOnFaces,
  STONE_TRIM,
} from '../parts/stonework';

const BLUE_SLATE = createFinish('#48607F');

function buildConicalTower(model: Model): void {
  const tower = { width: 6, height: 13, sideCount: 16 };
  addCorbels(model, closePath(addTowerWalls(model, tower)), tower.height);
  addConicalCap(model, { width: tower.width, level: tower.height, material: FINISHES.slate });
}

function buildHoardedTower(model: Model): void {
  const tower = { width: 6, height: 10, sideCount: 4 };
  const hoardingWidth = tower.width + 1.4;
  const hoardingHeight = 2.4;
  addCorbels(model, closePath(addTowerWalls(model, tower)), tower.height);
  withTransform(model, { position: [0, 0, tower.height] }, () => {
    addBox(model, { size: [hoardingWidth + 0.2, hoardingWidth + 0.2, 0.25], material: FINISHES.walnut });
    addMasonry(model, {
      outline: createPolygonPlan({ width: hoardingWidth, sideCount: 4 }),
      height: hoardingHeight,
      stoneSize: [0.35, hoardingHeight],
      capped: false,
      material: FINISHES.teak,
    });
    repeatOnFaces(model, { count: 4, width: hoardingWidth, level: 1 }, () => {
      for (const x of getCellCenters(4, hoardingWidth))
        addBox(model, { size: [0.7, 0.12, 0.7], position: [x, 0, 0], material: RECESS });
    });
    addPointedRoof(model, {
      width: hoardingWidth + 0.8,
      rise: 4.2,
      sideCount: 4,
      courseCount: 8,
      position: [0, 0, hoardingHeight],
      material: FINISHES.terracotta,
    });
  });
}

function buildOctagonalTower(model: Model): void {
  const tower = { width: 8, height: 12, sideCount: 8 };
  const watchTurret = { width: 3.4, height: 5, sideCount: 8 };
  addCrenellatedTower(model, tower);
  withTransform(model, { position: [0, 0, tower.height] }, () => {
    addCrenellatedTower(model, watchTurret);
    addFlag(model, {
      poleHeight: 5,
      width: 2.4,
      position: [0, 0, watchTurret.height],
      material: FINISHES.red,
    });
  });
}

function buildPalaceTower(model: Model): void {
  const tower = { width: 5, height: 16, sideCount: 12, material: MARBLE };
  const upperStage = { width: 3.4, height: 5.5 };
  addCornice(model, {
    outline: addTowerWalls(model, tower),
    top: tower.height,
    size: 0.7,
    material: STONE_TRIM,
  });
  addParapet(model, {
    path: closePath(createPolygonPlan({ width: tower.width + 0.9, sideCount: 12 })),
    level: tower.height,
    material: MARBLE,
  });
  withTransform(model, { position: [0, 0, tower.height] }, () => {
    addPrism(model, {
      outline: createPolygonPlan({ width: upperStage.width, sideCount: 12 }),
      height: upperStage.height,
      material: MARBLE,
    });
    repeatOnFaces(model, { count: 6, width: upperStage.width, level: 2.8 }, () =>
      addBlindArch(model, { shape: 'pointed', span: 0.6, springHeight: 1.2, material: STONE_TRIM }),
    );
    addConicalCap(model, { width: upperStage.width + 0.4, level: upperStage.height, material: BLUE_SLATE });
  });
}

export const castleTowers: ModelFamily = {
  kind: 'castle-tower',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Castle towers', es: 'Torres de castillo' },
  keywords: ['castle', 'medieval', 'keep', 'castillo', 'torreón'],
  variants: [
    {
      id: 'castle-tower-round',
      name: { en: 'Round tower', es: 'Torreón redondo' },
      price: 260000,
      build: (model) => addCrenellatedTower(model, { width: 7, height: 12, sideCount: 16 }),
    },
    {
      id: 'castle-tower-square',
      name: { en: 'Square tower', es: 'Torreón cuadrado' },
      price: 290000,
      build: (model) => addCrenellatedTower(model, { width: 7.5, height: 14, sideCount: 4 }),
    },
    {
      id: 'castle-tower-conical',
      name: { en: 'Tower with conical roof', es: 'Torre con chapitel cónico' },
      price: 310000,
      build: buildConicalTower,
    },
    {
      id: 'castle-tower-hoarded',
      name: { en: 'Tower with timber hoarding', es: 'Torre con cadalso' },
      price: 240000,
      build: buildHoardedTower,
    },
    {
      id: 'castle-tower-octagonal',
      name: { en: 'Octagonal tower', es: 'Torre octogonal' },
      price: 370000,
      build: buildOctagonalTower,
    },
    {
      id: 'castle-tower-palace',
      name: { en: 'Palace tower', es: 'Torre palaciega' },
      price: 420000,
      build: buildPalaceTower,
    },
  ],
};
