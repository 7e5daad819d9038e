import {
  addBox,
  addPrism,
  addTorus,
  asPrimary,
  createCircle,
  createEllipse,
  createRectangle,
  FINISHES,
  mirrorX,
  offsetOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addBookStack } from '../parts/contents';
import { addLoopLegs, addRadialLegs } from '../parts/legs';
import { createLobedOutline } from '../parts/outlines';
import { addTable, addTableTop } from '../parts/tables';

const HEIGHT = 0.42;

function buildShelfTable(model: Model): void {
  const width = 1.1;
  const depth = 0.6;
  const shelfHeight = 0.12;
  const material = asPrimary(FINISHES.oak);
  addTable(model, {
    size: [width, depth, HEIGHT],
    material,
    legs: { shape: 'square', material },
    legInset: 0.04,
  });
  addBox(model, { size: [width - 0.08, depth - 0.08, 0.02], position: [0, 0, shelfHeight], material });
  addBookStack(model, { count: 2, position: [0.2, -0.12, shelfHeight + 0.02] });
}

function buildRoundTable(model: Model): void {
  addTableTop(model, {
    outline: createCircle({ radius: 0.42, segments: 32 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.walnut),
  });
  addRadialLegs(model, {
    count: 4,
    height: HEIGHT - 0.02,
    topRadius: 0.26,
    footRadius: 0.36,
    thickness: 0.05,
    material: asPrimary(FINISHES.walnut),
  });
}

function buildGlassTable(model: Model): void {
  const size: Vec2 = [1.1, 0.6];
  const outline = createRectangle({ size });
  addLoopLegs(model, {
    span: [size[0] - 0.025, size[1]],
    height: HEIGHT - 0.035,
    thickness: 0.025,
    material: asPrimary(FINISHES.brass),
  });
  addPrism(model, {
    outline,
    holes: [offsetOutline(outline, -0.025)],
    height: 0.023,
    position: [0, 0, HEIGHT - 0.035],
    material: asPrimary(FINISHES.brass),
  });
  addTableTop(model, { outline, height: HEIGHT, thickness: 0.012, material: FINISHES.glass });
}

function buildOvalTable(model: Model): void {
  const flutes = createLobedOutline({ radius: 0.15, amplitude: 0.007, lobeCount: 16 });
  mirrorX(model, () =>
    addPrism(model, {
      outline: flutes,
      height: HEIGHT - 0.03,
      creaseAngle: 20,
      position: [0.28, 0, 0],
      material: FINISHES.teak,
    }),
  );
  addTableTop(model, {
    outline: createEllipse({ size: [1.25, 0.62], segments: 32 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.marble),
  });
}

function buildNestingTables(model: Model): void {
  const tables = [
    { radius: 0.27, height: 0.34, x: 0.42, y: -0.14 },
    { radius: 0.38, height: 0.44, x: 0, y: 0 },
  ];
  for (const { radius, height, x, y } of tables) {
    withTransform(model, { position: [x, y, 0] }, () => {
      addTableTop(model, { outline: createCircle({ radius }), height, material: asPrimary(FINISHES.oak) });
      addRadialLegs(model, {
        count: 3,
        height: height - 0.03,
        topRadius: radius - 0.02,
        footRadius: radius - 0.02,
        thickness: 0.022,
        material: FINISHES.blackMetal,
      });
      addTorus(model, {
        radius: radius - 0.02,
        tubeRadius: 0.009,
        tubeSegments: 4,
        segments: 20,
        position: [0, 0, 0.009],
        material: FINISHES.blackMetal,
      });
    });
  }
}

export const coffeeTables: ModelFamily = {
  kind: 'coffee-table',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Coffee table', es: 'Mesa de centro' },
  keywords: ['low table', 'mesa baja', 'mesa ratona'],
  variants: [
    {
      id: 'coffee-table',
      name: { en: 'Coffee table', es: 'Mesa de centro' },
      price: 190,
      build: buildShelfTable,
    },
    {
      id: 'coffee-table-round',
      name: { en: 'Round coffee table', es: 'Mesa de centro redonda' },
      price: 220,
      build: buildRoundTable,
    },
    {
      id: 'coffee-table-glass',
      name: { en: 'Glass coffee table', es: 'Mesa de centro de cristal' },
      price: 280,
      build: buildGlassTable,
    },
    {
      id: 'coffee-table-oval',
      name: { en: 'Oval marble coffee table', es: 'Mesa de centro ovalada' },
      price: 640,
      build: buildOvalTable,
    },
    {
      id: 'coffee-table-nesting',
      name: { en: 'Nesting tables', es: 'Mesas nido' },
      price: 210,
      build: buildNestingTables,
    },
    {
      id: 'coffee-table-storage',
      name: { en: 'Storage coffee table', es: 'Mesa de centro con cajón' },
      price: 310,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.05, 0.55, HEIGHT],
          columns: [['drawer'], ['open']],
          material: asPrimary(FINISHES.teak),
          front: { material: FINISHES.white },
          legs: { shape: 'hairpin', height: 0.22, material: FINISHES.blackMetal },
        }),
    },
  ],
};
