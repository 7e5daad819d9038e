import {
  addBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  setSurfaceHeight,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import { addScreen } from '../parts/screens';

function buildMediaWall(model: Model): void {
  const benchWidth = 1.7;
  const towerWidth = 0.5;
  const depth = 0.4;
  const height = 1.95;
  const benchHeight = 0.45;
  const material = asPrimary(FINISHES.white);
  addCabinet(model, {
    size: [benchWidth, depth, benchHeight],
    columns: [['drawer'], ['drawer'], ['drawer']],
    material,
    plinthHeight: 0.06,
  });
  mirrorX(model, () =>
    addCabinet(model, {
      size: [towerWidth, depth, height],
      columns: [['books', 'vase', 'books', 'door']],
      position: [(benchWidth + towerWidth) / 2, 0, 0],
      material,
      plinthHeight: 0.06,
    }),
  );
  for (const x of getCellCenters(14, benchWidth))
    addBox(model, {
      size: [0.105, 0.03, height - benchHeight],
      position: [x, depth / 2 - 0.015, benchHeight],
      material: FINISHES.oak,
    });
  addScreen(model, { size: [1.3, 0.75], position: [0, depth / 2 - 0.045, 0.8], material: FINISHES.black });
  setSurfaceHeight(model, benchHeight);
}

export const tvStands: ModelFamily = {
  kind: 'tv-stand',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'TV stand', es: 'Mueble de TV' },
  keywords: ['tv unit', 'media console', 'television', 'mueble de televisión'],
  snapsToWall: true,
  variants: [
    {
      id: 'tv-stand',
      name: { en: 'TV stand', es: 'Mueble de TV' },
      price: 260,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.6, 0.4, 0.52],
          columns: [['door'], ['open', 'drawer'], ['door']],
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.white },
          legs: { shape: 'splayed', height: 0.15, material: FINISHES.oak },
        }),
    },
    {
      id: 'tv-stand-slatted',
      name: { en: 'Slatted TV stand', es: 'Mueble de TV de listones' },
      price: 520,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.9, 0.42, 0.5],
          columns: [['door'], ['door'], ['books']],
          material: asPrimary(FINISHES.walnut),
          front: { profile: 'slatted', handle: { shape: 'knob', material: FINISHES.brass } },
          legs: { shape: 'round', height: 0.12, thickness: 0.03, material: FINISHES.brass },
        }),
    },
    {
      id: 'tv-stand-floating',
      name: { en: 'Floating TV unit', es: 'Mueble de TV suspendido' },
      price: 230,
      mounting: { type: 'wall', elevation: 0.3 },
      build: (model) =>
        addLowCabinet(model, {
          size: [1.8, 0.35, 0.3],
          columns: [['drawer'], ['books'], ['drawer']],
          columnWeights: [3, 2, 3],
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.charcoal, handle: { shape: 'bar', material: FINISHES.brass } },
        }),
    },
    {
      id: 'media-wall',
      name: { en: 'Media wall', es: 'Mueble de salón con TV' },
      price: 1900,
      build: buildMediaWall,
    },
  ],
};
