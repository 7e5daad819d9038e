import { interpolateValue } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  addPrism,
  createFinish,
  FINISHES,
  offsetOutline,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFinial, addPointedRoof, addPolygonalLathe } from '../../construction/roofing';
import { closePath, createStar } from '../../construction/shapes';
import { addChhatri, addOnionDome } from '../parts/domeShapes';
import { addMerlons } from '../parts/fortification';
import {
  addBlindArch,
  createPolygonPlan,
  GILDING,
  MARBLE,
  repeatOnFaces,
  STONE_TRIM,
  WHITE_MARBLE,
} from '../parts/stonework';

function addGallery(model: Model, { radius, level }: { radius: number; level: number }): void {
  const profile: Vec2[] = [
    [radius - 0.1, -1.1],
    [radius + 1, 0],
    [radius + 1, 0.9],
    [radius + 0.8, 0.9],
    [radius + 0.8, 0.1],
    [0, 0.1],
  ];
  addLathe(model, { profile, position: [0, 0, level], material: STONE_TRIM });
}

function buildMughalMinaret(model: Model): void {
  const shaftHeight = 35;
  const getRadius = (level: number): number => interpolateValue(2.9, 1.9, level / shaftHeight);
  addCylinder(model, {
    radius: getRadius(0),
    topRadius: getRadius(shaftHeight),
    height: shaftHeight,
    material: WHITE_MARBLE,
  });
  for (const level of spaceEvenly(3, shaftHeight / 3, shaftHeight))
    addGallery(model, { radius: getRadius(level), level });
  addChhatri(model, { width: 4, position: [0, 0, shaftHeight] });
}

function buildOttomanMinaret(model: Model): void {
  const radius = 1.3;
  const shaftHeight = 26;
  addPolygonalLathe(model, {
    profile: [
      [1.9, 0],
      [1.9, 5],
      [radius - 0.1, 7],
    ],
    sideCount: 8,
    material: MARBLE,
  });
  addPrism(model, {
    outline: createStar({ radius, innerRadius: radius * 0.9, pointCount: 14 }),
    height: shaftHeight,
    material: MARBLE,
  });
  for (const level of [15, 21.5]) addGallery(model, { radius, level });
  addPointedRoof(model, {
    width: 2 * radius + 0.3,
    rise: 7,
    sideCount: 12,
    courseCount: 3,
    position: [0, 0, shaftHeight],
    material: FINISHES.slate,
  });
  addFinial(model, { height: 2, position: [0, 0, shaftHeight + 6.7], material: GILDING });
}

function buildMoorishMinaret(model: Model): void {
  const stages = [
    { width: 6, level: 0, height: 21 },
    { width: 2.8, level: 21, height: 5 },
  ];
  const stone = createFinish('#CE9B74', 'primary');
  for (const { width, level, height } of stages) {
    const outline = createPolygonPlan({ width, sideCount: 4 });
    withTransform(model, { position: [0, 0, level] }, () => {
      addMasonry(model, { outline, height, stoneSize: [1.5, 1], material: stone });
      addPrism(model, {
        outline: offsetOutline(outline, 0.08),
        height: width / 6,
        position: [0, 0, height - width / 4],
        material: FINISHES.teal,
      });
      addMerlons(model, {
        path: closePath(offsetOutline(outline, -0.15)),
        size: [0.5, 0.3, 0.7],
        position: [0, 0, height],
        material: stone,
      });
    });
  }
  for (const level of [5, 10, 15])
    repeatOnFaces(model, { count: 4, width: stages[0].width, level }, () =>
      addBlindArch(model, { shape: 'horseshoe', span: 1.3, springHeight: 1.7, material: STONE_TRIM }),
    );
  addOnionDome(model, {
    radius: 1.2,
    position: [0, 0, stages[1].level + stages[1].height],
    segments: 10,
    material: stone,
  });
}

export const minarets: ModelFamily = {
  kind: 'minaret',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Minarets', es: 'Alminares' },
  keywords: ['tower', 'mosque', 'minarete', 'torre', 'mezquita'],
  variants: [
    {
      id: 'minaret-mughal',
      name: { en: 'Mughal minaret', es: 'Alminar mogol' },
      price: 1300000,
      keywords: ['taj mahal'],
      build: buildMughalMinaret,
    },
    {
      id: 'minaret-ottoman',
      name: { en: 'Ottoman minaret', es: 'Alminar otomano' },
      price: 460000,
      build: buildOttomanMinaret,
    },
    {
      id: 'minaret-moorish',
      name: { en: 'Moorish minaret', es: 'Alminar almohade' },
      price: 590000,
      build: buildMoorishMinaret,
    },
  ],
};
