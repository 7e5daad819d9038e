import {
  addCylinder,
  addPrism,
  asPrimary,
  createArc,
  FINISHES,
  getPolarPoint,
  mirrorX,
  offsetOutline,
  setSurfaceHeight,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addStorageBox } from '../parts/contents';
import { addFrontDisc } from '../parts/panels';
import { addRack, addTableTop } from '../parts/tables';

const HEIGHT = 0.8;

function buildSteelConsole(model: Model): void {
  const shelfHeight = 0.18;
  addRack(model, {
    size: [1.2, 0.34, HEIGHT - 0.004],
    shelfHeights: [shelfHeight, HEIGHT],
    material: asPrimary(FINISHES.oak),
    postMaterial: FINISHES.blackMetal,
  });
  mirrorX(model, () =>
    addStorageBox(model, {
      size: [0.45, 0.32, 0.28],
      position: [0.25, 0, shelfHeight],
      material: FINISHES.linen,
    }),
  );
  setSurfaceHeight(model, HEIGHT);
}

function buildHalfMoonConsole(model: Model): void {
  const radius = 0.46;
  const material = asPrimary(FINISHES.navy);
  const outline = createArc({ radius, startAngle: 180, endAngle: 360, segments: 16 });
  addTableTop(model, { outline, height: HEIGHT, material: FINISHES.marble });
  addPrism(model, {
    outline: offsetOutline(outline, -0.02),
    height: 0.1,
    position: [0, 0, HEIGHT - 0.13],
    material,
  });
  addFrontDisc(model, {
    radius: 0.015,
    depth: 0.025,
    position: [0, 0.025 - radius, HEIGHT - 0.08],
    material: FINISHES.brass,
  });
  for (const angle of spaceEvenly(4, 188, 352)) {
    addCylinder(model, {
      radius: 0.012,
      topRadius: 0.026,
      height: HEIGHT - 0.13,
      segments: 8,
      position: [...getPolarPoint(radius - 0.055, angle), 0],
      material,
    });
  }
}

export const consoleTables: ModelFamily = {
  kind: 'console-table',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Console table', es: 'Consola' },
  keywords: ['hall table', 'entryway', 'recibidor'],
  snapsToWall: true,
  variants: [
    {
      id: 'console-table',
      name: { en: 'Console table with drawers', es: 'Consola con cajones' },
      price: 280,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.15, 0.36, HEIGHT],
          columns: [['drawer'], ['drawer']],
          material: asPrimary(FINISHES.walnut),
          front: { handle: { shape: 'knob', material: FINISHES.brass } },
          legs: { shape: 'tapered', height: 0.63, material: FINISHES.walnut },
        }),
    },
    {
      id: 'console-table-steel',
      name: { en: 'Steel console table', es: 'Consola de acero' },
      price: 170,
      build: buildSteelConsole,
    },
    {
      id: 'console-table-half-moon',
      name: { en: 'Half-moon console table', es: 'Consola de media luna' },
      price: 240,
      build: buildHalfMoonConsole,
    },
  ],
};
