import {
  addBox,
  addRod,
  addSideProfile,
  asPrimary,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet, addLowCabinet, type Compartment } from '../parts/cabinet';
import { addBookRow, addVase } from '../parts/contents';
import { ACCENT_FINISHES, getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRack } from '../parts/tables';

function buildLadderShelf(model: Model): void {
  const width = 0.66;
  const height = 1.85;
  const footReach = 0.44;
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: [
        [-footReach, 0],
        [0.05 - footReach, 0],
        [0, height],
        [-0.05, height],
      ],
      width: 0.025,
      position: [width / 2, 0, 0],
      material: asPrimary(FINISHES.oak),
    }),
  );
  for (const z of spaceEvenly(5, 0.2, 1.56)) {
    const depth = footReach * (1 - z / height) + 0.06;
    addBox(model, {
      size: [width, depth, 0.025],
      position: [0, -depth / 2, z],
      bevel: 0.004,
      material: FINISHES.white,
    });
    addBookRow(model, { size: [width - 0.06, depth - 0.02, 0.28], position: [0, -depth / 2, z + 0.025] });
  }
}

function buildIndustrialShelving(model: Model): void {
  const width = 1.2;
  const depth = 0.34;
  const shelfHeights = spaceEvenly(5, 0.12, 1.76);
  addRack(model, {
    size: [width, depth, 1.8],
    shelfHeights,
    material: asPrimary(FINISHES.teak),
    postMaterial: FINISHES.blackMetal,
  });
  mirrorX(model, () =>
    addRod(model, {
      start: [0.02 - width / 2, depth / 2 - 0.01, 0.12],
      end: [width / 2 - 0.02, depth / 2 - 0.01, 1.74],
      radius: 0.006,
      material: FINISHES.blackMetal,
    }),
  );
  shelfHeights.slice(0, -1).forEach((z, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    addBookRow(model, { size: [0.55, depth, 0.34], position: [side * 0.26, 0, z] });
    addVase(model, {
      radius: 0.075,
      height: 0.22,
      position: [-side * 0.33, 0, z],
      material: getCyclicFinish(ACCENT_FINISHES, index + 1),
    });
  });
}

function buildLibraryWall(model: Model): void {
  const material = asPrimary(INDOOR_FINISHES.forest);
  const cupboard: Compartment = { type: 'door', weight: 3 };
  addCabinet(model, {
    size: [2.1, 0.38, 2.2],
    columns: [
      ['books', 'books', 'vase', 'books', cupboard],
      ['vase', 'books', 'books', 'books', cupboard],
      ['books', 'open', 'books', 'vase', cupboard],
    ],
    material,
    front: { profile: 'shaker', handle: { shape: 'knob', material: FINISHES.brass } },
    plinthHeight: 0.08,
    top: { material, thickness: 0.06, overhang: 0.03 },
  });
}

export const bookcases: ModelFamily = {
  kind: 'bookcase',
  category: 'living',
  hasShelves: true,
  traits: TRAITS.solidObject,
  planMarks: 'books',
  name: { en: 'Bookcase', es: 'Estantería' },
  keywords: ['bookshelf', 'shelf', 'shelving', 'librería', 'librero', 'biblioteca'],
  snapsToWall: true,
  variants: [
    {
      id: 'bookcase-tall',
      name: { en: 'Tall bookcase', es: 'Estantería alta' },
      price: 160,
      build: (model) =>
        addCabinet(model, {
          size: [0.8, 0.3, 2],
          columns: [['books', 'vase', 'books', 'books', 'books', 'box']],
          material: asPrimary(FINISHES.oak),
          plinthHeight: 0.06,
        }),
    },
    {
      id: 'bookcase-low',
      name: { en: 'Low bookcase', es: 'Estantería baja' },
      price: 190,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.3, 0.32, 0.88],
          columns: [
            ['books', 'books'],
            ['vase', 'books'],
          ],
          material: asPrimary(FINISHES.walnut),
          legs: { shape: 'splayed', height: 0.15, material: FINISHES.walnut },
        }),
    },
    {
      id: 'bookcase-cubes',
      name: { en: 'Cube bookcase', es: 'Estantería de cubos' },
      price: 130,
      build: (model) =>
        addLowCabinet(model, {
          size: [1.12, 0.38, 1.12],
          columns: [
            ['books', 'vase', 'box'],
            ['open', 'box', 'books'],
            ['box', 'books', 'box'],
          ],
          material: asPrimary(FINISHES.white),
        }),
    },
    {
      id: 'bookcase-ladder',
      name: { en: 'Ladder shelf', es: 'Estantería de escalera' },
      price: 110,
      build: buildLadderShelf,
    },
    {
      id: 'bookcase-industrial',
      name: { en: 'Industrial bookcase', es: 'Estantería industrial' },
      price: 290,
      build: buildIndustrialShelving,
    },
    {
      id: 'bookcase-library',
      name: { en: 'Library wall', es: 'Librería de pared' },
      price: 1450,
      build: buildLibraryWall,
    },
  ],
};
