import {
  addBox,
  addRoundedBox,
  asPrimary,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec3,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal } from '../parts/panels';

function addPrinterBody(model: Model, options: PartOptions & { size: Vec3 }): void {
  const [width, depth, height] = options.size;
  withTransform(model, options, () => {
    // Case
    addRoundedBox(model, { size: options.size, radius: 0.018, material: options.material });
    // Scanner lid
    addBox(model, {
      size: [width, depth - 0.07, 0.03],
      position: [0, 0.035, height],
      bevel: 0.01,
      material: FINISHES.charcoal,
    });
    // Output slot, tray and paper
    addDecal(model, {
      size: [0.7 * width, 0.35 * height],
      position: [0, -depth / 2, 0.42 * height],
      material: FINISHES.black,
    });
    addBox(model, {
      size: [0.26, 0.16, 0.008],
      position: [0, -depth / 2 - 0.06, 0.27 * height],
      material: FINISHES.charcoal,
    });
    addBox(model, {
      size: [0.21, 0.18, 0.006],
      position: [0, -depth / 2 - 0.06, 0.27 * height + 0.008],
      material: INDOOR_FINISHES.paper,
    });
    // Display
    addDecal(model, {
      size: [0.09, 0.04],
      position: [0.28 * width, -depth / 2, 0.78 * height],
      material: INDOOR_FINISHES.display,
    });
    // Paper feed
    addBox(model, {
      size: [0.21, 0.006, 0.15],
      position: [0, depth / 2 - 0.06, height + 0.02],
      rotation: [-20, 0, 0],
      material: INDOOR_FINISHES.paper,
    });
  });
}

function buildCopier(model: Model): void {
  const side = 0.58;
  const baseHeight = 0.66;
  addCabinet(model, {
    size: [side, side, baseHeight],
    columns: [['drawer', 'drawer', 'drawer', 'drawer']],
    material: asPrimary(FINISHES.white),
    front: { handle: { shape: 'cup', material: FINISHES.charcoal } },
    legs: { shape: 'caster', height: 0.06, material: FINISHES.steel },
  });
  addPrinterBody(model, {
    size: [side, side, 0.34],
    position: [0, 0, baseHeight],
    material: asPrimary(FINISHES.white),
  });
}

export const printers: ModelFamily = {
  kind: 'printer',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Printer', es: 'Impresora' },
  keywords: ['scanner', 'escáner'],
  variants: [
    {
      id: 'printer',
      name: { en: 'Printer', es: 'Impresora' },
      price: 170,
      mounting: { type: 'surface' },
      build: (model) =>
        addPrinterBody(model, { size: [0.44, 0.36, 0.18], material: asPrimary(FINISHES.steel) }),
    },
    {
      id: 'photocopier',
      name: { en: 'Photocopier', es: 'Fotocopiadora' },
      price: 2400,
      snapsToWall: true,
      build: buildCopier,
    },
  ],
};
