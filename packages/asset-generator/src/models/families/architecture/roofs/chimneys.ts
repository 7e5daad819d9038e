import { interpolateValue, rotatePoint } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  addLoft,
  asPrimary,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { addCornerPosts } from '../../construction/carpentry';
import { addMasonry } from '../../construction/masonry';
import { addPointedRoof } from '../../construction/roofing';
import { createStar } from '../../construction/shapes';
import { addBlindArch, addCornice, CASTLE_STONE, createPolygonPlan, STONE_TRIM } from '../parts/stonework';

const BRICK = asPrimary(FINISHES.brick);
const BRICK_SIZE: Vec2 = [0.23, 0.09];

function addChimneyPot(model: Model, position: Vec3): void {
  addLathe(model, {
    profile: [
      [0.14, 0],
      [0.1, 0.36],
      [0.13, 0.38],
      [0.13, 0.44],
      [0.08, 0.44],
    ],
    position,
    segments: 10,
    material: FINISHES.terracotta,
  });
  addCylinder(model, { radius: 0.085, height: 0.43, position, segments: 10, material: FINISHES.black });
}

function addStack(model: Model, [width, depth, height]: Vec3, stoneSize: Vec2, material: Finish): void {
  const outline = createRectangle({ size: [width, depth] });
  addMasonry(model, { outline, height: height - 0.08, stoneSize, material });
  addCornice(model, { outline, top: height, size: 0.08, material: FINISHES.concrete });
}

function buildBrickChimney(model: Model): void {
  const height = 1.8;
  addStack(model, [0.92, 0.5, height], BRICK_SIZE, BRICK);
  mirrorX(model, () => addChimneyPot(model, [0.22, 0, height]));
}

function buildStoneChimney(model: Model): void {
  const height = 1.7;
  addStack(model, [0.75, 0.75, height], [0.36, 0.2], CASTLE_STONE);
  addCornerPosts(model, {
    size: [0.58, 0.58, 0.25],
    position: [0, 0, height],
    thickness: 0.13,
    material: CASTLE_STONE,
  });
  addPointedRoof(model, {
    width: 1,
    rise: 0.32,
    sideCount: 4,
    courseCount: 3,
    position: [0, 0, height + 0.25],
    material: FINISHES.slate,
  });
}

function buildTudorChimney(model: Model): void {
  const baseHeight = 0.8;
  const top = 2.6;
  const shaftPlan = createStar({ radius: 0.23, innerRadius: 0.17, pointCount: 5 });
  addStack(model, [1.2, 0.6, baseHeight], BRICK_SIZE, BRICK);
  mirrorX(model, () =>
    withTransform(model, { position: [0.3, 0, 0] }, () => {
      const sections = spaceEvenly(13, 0, 1).map((level) =>
        liftOutline(
          shaftPlan.map((point) => rotatePoint(point, level * 300)),
          interpolateValue(baseHeight, top - 0.1, level),
        ),
      );
      addLoft(model, { sections, material: BRICK });
      addCornice(model, {
        outline: createPolygonPlan({ width: 0.38, sideCount: 8 }),
        top,
        size: 0.1,
        material: BRICK,
      });
      addChimneyPot(model, [0, 0, top - 0.15]);
    }),
  );
}

function buildSteelFlue(model: Model): void {
  const radius = 0.11;
  const height = 1.6;
  addCylinder(model, { radius: 0.3, topRadius: radius, height: 0.3, material: asPrimary(FINISHES.slate) });
  addCylinder(model, { radius, height, material: FINISHES.steel });
  for (const z of spaceEvenly(3, 0.35, height - 0.1))
    addCylinder(model, {
      radius: radius + 0.015,
      height: 0.05,
      position: [0, 0, z],
      material: FINISHES.chrome,
    });
  addCornerPosts(model, {
    size: [0.13, 0.13, 0.12],
    position: [0, 0, height],
    thickness: 0.015,
    material: FINISHES.steel,
  });
  addCylinder(model, {
    radius: 0.22,
    topRadius: 0,
    height: 0.12,
    position: [0, 0, height + 0.12],
    material: FINISHES.steel,
  });
}

function buildFactoryChimney(model: Model): void {
  const baseHeight = 3.5;
  const top = 20;
  addStack(model, [3, 3, baseHeight], [0.8, 0.45], BRICK);
  addBlindArch(model, {
    shape: 'round',
    span: 1,
    springHeight: 1.3,
    position: [0, -1.5, 0],
    material: STONE_TRIM,
  });
  addMasonry(model, {
    outline: createPolygonPlan({ width: 2.6, sideCount: 12 }),
    height: top - baseHeight,
    taper: 0.58,
    position: [0, 0, baseHeight],
    stoneSize: [1, 0.6],
    material: BRICK,
  });
  for (const level of [top - 2, top + 0.1])
    addCornice(model, {
      outline: createPolygonPlan({ width: 1.6, sideCount: 12 }),
      top: level,
      size: 0.22,
      material: STONE_TRIM,
    });
  addCylinder(model, {
    radius: 0.65,
    height: 0.3,
    position: [0, 0, top],
    segments: 12,
    material: FINISHES.black,
  });
}

export const chimneys: ModelFamily = {
  kind: 'chimney',
  category: 'architecture',
  traits: { ...TRAITS.architecture, groundFit: 'trimmed' },
  mounting: { type: 'roof', facesDownhill: false },
  name: { en: 'Chimneys', es: 'Chimeneas' },
  keywords: ['roof', 'flue', 'stack', 'tejado', 'humero'],
  variants: [
    {
      id: 'chimney-brick',
      name: { en: 'Brick chimney', es: 'Chimenea de ladrillo' },
      price: 2400,
      build: buildBrickChimney,
    },
    {
      id: 'chimney-stone',
      name: { en: 'Stone chimney', es: 'Chimenea de piedra' },
      price: 3100,
      build: buildStoneChimney,
    },
    {
      id: 'chimney-tudor',
      name: { en: 'Tudor chimney', es: 'Chimenea Tudor' },
      price: 6400,
      build: buildTudorChimney,
    },
    {
      id: 'chimney-steel-flue',
      name: { en: 'Steel flue', es: 'Tubo de chimenea' },
      price: 480,
      build: buildSteelFlue,
    },
    {
      id: 'chimney-factory',
      name: { en: 'Factory chimney', es: 'Chimenea industrial' },
      price: 88000,
      mounting: { type: 'floor' },
      build: buildFactoryChimney,
    },
  ],
};
