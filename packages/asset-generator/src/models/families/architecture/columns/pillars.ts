import {
  addBeam,
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  asPrimary,
  createArc,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  mirrorXY,
  offsetOutline,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addPolygonalLathe } from '../../construction/roofing';
import { addCornice, createPolygonPlan, STONE_TRIM, TRAVERTINE } from '../parts/stonework';

const HEIGHT = 2.7;

function buildBrickPier(model: Model): void {
  const outline = createRectangle({ size: [0.48, 0.48] });
  addBox(model, { size: [0.58, 0.58, 0.25], bevel: 0.02, material: FINISHES.limestone });
  addMasonry(model, {
    outline,
    height: HEIGHT - 0.1,
    stoneSize: [0.24, 0.09],
    material: asPrimary(FINISHES.brick),
  });
  for (const z of spaceEvenly(3, 0.8, HEIGHT - 0.75)) {
    addPrism(model, {
      outline: offsetOutline(outline, 0.02),
      height: 0.1,
      position: [0, 0, z],
      material: FINISHES.limestone,
    });
  }
  addCornice(model, { outline, top: HEIGHT, size: 0.1, material: FINISHES.limestone });
}

function buildSteelColumn(model: Model): void {
  const steel = asPrimary(FINISHES.slate);
  const plateThickness = 0.03;
  const section = createSymmetricOutline([
    [0, -0.012],
    [0.12, -0.012],
    [0.12, -0.14],
    [0.145, -0.14],
    [0.145, 0.14],
    [0.12, 0.14],
    [0.12, 0.012],
    [0, 0.012],
  ]);
  addPrism(model, { outline: section, height: HEIGHT - plateThickness, material: steel });
  for (const z of [0, HEIGHT - plateThickness])
    addBox(model, { size: [0.46, 0.46, plateThickness], position: [0, 0, z], material: steel });
  for (const z of spaceEvenly(4, 0.3, HEIGHT - 0.3))
    addBox(model, { size: [0.24, 0.27, 0.02], position: [0, 0, z], material: FINISHES.gray });
  mirrorXY(model, () =>
    addCylinder(model, {
      radius: 0.025,
      height: 0.07,
      position: [0.19, 0.19, 0],
      segments: 6,
      material: FINISHES.chrome,
    }),
  );
}

function buildTimberPost(model: Model): void {
  const timber = asPrimary(FINISHES.oak);
  addPolygonalLathe(model, {
    profile: [
      [0.19, 0],
      [0.13, 0.25],
      [0, 0.25],
    ],
    sideCount: 4,
    material: FINISHES.granite,
  });
  addBox(model, { size: [0.2, 0.2, HEIGHT - 0.15], bevel: 0.02, material: timber });
  addBox(model, { size: [1.6, 0.2, 0.2], position: [0, 0, HEIGHT - 0.2], bevel: 0.02, material: timber });
  mirrorX(model, () =>
    addBeam(model, {
      start: [0, 0, HEIGHT - 0.85],
      end: [0.62, 0, HEIGHT - 0.15],
      width: 0.12,
      material: timber,
    }),
  );
}

function buildCraftsmanPillar(model: Model): void {
  const pedestalHeight = 1;
  const outline = createRectangle({ size: [0.6, 0.6] });
  const profile: Vec2[] = [
    [0.24, pedestalHeight],
    [0.24, 1.12],
    [0.2, 1.12],
    [0.12, HEIGHT - 0.12],
    [0.18, HEIGHT - 0.1],
    [0.18, HEIGHT],
    [0, HEIGHT],
  ];
  addMasonry(model, {
    outline,
    height: pedestalHeight - 0.05,
    stoneSize: [0.28, 0.15],
    material: FINISHES.granite,
  });
  addCornice(model, { outline, top: pedestalHeight, size: 0.06, material: FINISHES.limestone });
  addPolygonalLathe(model, { profile, sideCount: 4, material: asPrimary(FINISHES.white) });
}

function buildClusteredPier(model: Model): void {
  const height = 6;
  const shaft: Vec2[] = [
    [0.19, 0.6],
    [0.12, 0.85],
    [0.12, height - 0.85],
    [0.16, height - 0.8],
    [0.13, height - 0.7],
    [0.24, height - 0.25],
  ];
  addPrism(model, {
    outline: createPolygonPlan({ width: 1.35, sideCount: 8 }),
    height: 0.6,
    bevel: 0.05,
    material: TRAVERTINE,
  });
  addCylinder(model, { radius: 0.4, height: height - 0.1, segments: 8, material: STONE_TRIM });
  repeatRadially(model, 8, () =>
    addLathe(model, {
      profile: shaft,
      position: [0.42, 0, 0],
      segments: 6,
      creaseAngle: 70,
      material: TRAVERTINE,
    }),
  );
  addPrism(model, {
    outline: createPolygonPlan({ width: 1.4, sideCount: 8 }),
    height: 0.25,
    position: [0, 0, height - 0.25],
    material: TRAVERTINE,
  });
}

function buildMushroomColumn(model: Model): void {
  const height = 4;
  const flareRadius = 1;
  const flare = createArc({
    radius: flareRadius,
    center: [flareRadius + 0.22, height - flareRadius - 0.1],
    startAngle: 180,
    endAngle: 90,
    segments: 6,
  });
  addLathe(model, {
    profile: [[0.16, 0], ...flare, [flareRadius + 0.22, height], [0, height]],
    segments: 20,
    material: asPrimary(FINISHES.concrete),
  });
}

export const pillars: ModelFamily = {
  kind: 'pillar',
  category: 'architecture',
  traits: { ...TRAITS.architecture, obstacle: 'shaft', planStyle: 'cut' },
  name: { en: 'Pillars', es: 'Pilares' },
  keywords: ['column', 'post', 'pier', 'columna', 'poste'],
  variants: [
    {
      id: 'pillar-brick',
      name: { en: 'Brick pier', es: 'Pilar de ladrillo' },
      price: 640,
      build: buildBrickPier,
    },
    {
      id: 'pillar-steel',
      name: { en: 'Steel column', es: 'Pilar de acero' },
      price: 520,
      build: buildSteelColumn,
    },
    {
      id: 'pillar-timber',
      name: { en: 'Braced timber post', es: 'Pie derecho de madera' },
      price: 380,
      build: buildTimberPost,
    },
    {
      id: 'pillar-craftsman',
      name: { en: 'Craftsman porch pillar', es: 'Pilar de porche' },
      price: 780,
      build: buildCraftsmanPillar,
    },
    {
      id: 'pillar-gothic',
      name: { en: 'Clustered Gothic pier', es: 'Pilar gótico fasciculado' },
      price: 14000,
      build: buildClusteredPier,
    },
    {
      id: 'pillar-mushroom',
      name: { en: 'Mushroom column', es: 'Pilar fungiforme' },
      price: 2100,
      build: buildMushroomColumn,
    },
  ],
};
