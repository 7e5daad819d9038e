import {
  addBeam,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFlatShape, addFrame, createArchedOutline, createUprightRectangle } from '../parts/panels';
import { addLandscape } from '../parts/screens';

const LAYER_SPACING = 0.002;
const SUNSET_FINISHES = {
  sky: createFinish('#EBC9A0'),
  sun: createFinish('#D9703F'),
  mountains: createFinish('#7E9487'),
  hills: INDOOR_FINISHES.forest,
};

/** A flat shape in a square that spans -0.5 to 0.5 on both axes. */
interface ArtworkShape {
  outline: Vec2[];
  material: Finish;
}

const ARCHES: ArtworkShape[] = [FINISHES.rust, FINISHES.blush, FINISHES.mustard, INDOOR_FINISHES.paper].map(
  (material, index) => ({
    outline: createArchedOutline({ width: 0.9 - 0.22 * index, height: 0.9 - 0.11 * index }).map(([x, z]) => [
      x,
      z - 0.45,
    ]),
    material,
  }),
);

const GEOMETRIC: ArtworkShape[] = [
  { outline: createRectangle({ size: [0.5, 0.7], center: [-0.2, -0.1] }), material: FINISHES.navy },
  { outline: createCircle({ radius: 0.28, center: [0.15, 0.18] }), material: FINISHES.mustard },
  {
    outline: createArc({ radius: 0.32, center: [0.15, -0.45], startAngle: 0, endAngle: 180 }),
    material: INDOOR_FINISHES.clay,
  },
];

const BOTANICAL: ArtworkShape[] = [
  { outline: createRectangle({ size: [0.02, 0.85], center: [0, -0.05] }), material: INDOOR_FINISHES.forest },
  ...spaceEvenly(7, -0.32, 0.28).map((z, index): ArtworkShape => {
    const reach = (index % 2 === 0 ? 1 : -1) * (0.42 - 0.03 * index);
    return {
      outline: smoothOutline(
        [
          [0, z],
          [0.6 * reach, z + 0.02],
          [reach, z + 0.2],
          [0.35 * reach, z + 0.16],
        ],
        2,
        true,
      ),
      material: index % 3 === 0 ? FINISHES.sage : INDOOR_FINISHES.forest,
    };
  }),
];

/** Adds a framed print centered on `position`. */
function addPrint(model: Model, options: PartOptions & { size: Vec2; artwork: ArtworkShape[] }): void {
  const { size, artwork, material } = options;
  const artworkSize = 0.74 * Math.min(...size);
  withTransform(model, options, () => {
    addFrame(model, {
      outline: createRectangle({ size }),
      border: 0.02,
      depth: 0.03,
      material,
      panelMaterial: INDOOR_FINISHES.paper,
    });
    artwork.forEach((shape, index) =>
      addFlatShape(model, {
        ...shape,
        scale: [artworkSize, 1, artworkSize],
        position: [0, -LAYER_SPACING * Math.min(index + 1, 4), 0],
      }),
    );
  });
}

function buildLandscapePainting(model: Model): void {
  const width = 1.1;
  const height = 0.78;
  const border = 0.07;
  addFrame(model, {
    outline: createUprightRectangle(width, height),
    border,
    depth: 0.05,
    material: asPrimary(FINISHES.brass),
    panelMaterial: INDOOR_FINISHES.paper,
  });
  addLandscape(model, {
    size: [width - 2 * border, height - 2 * border],
    position: [0, 0, border],
    finishes: SUNSET_FINISHES,
  });
}

function buildTriptych(model: Model): void {
  [ARCHES, BOTANICAL, GEOMETRIC].forEach((artwork, index) =>
    addPrint(model, {
      size: [0.46, 0.62],
      artwork,
      position: [0.52 * index, 0, 0],
      material: asPrimary(FINISHES.oak),
    }),
  );
}

function buildGalleryWall(model: Model): void {
  addPrint(model, { size: [0.5, 0.68], artwork: BOTANICAL, material: asPrimary(FINISHES.black) });
  addPrint(model, {
    size: [0.38, 0.38],
    artwork: ARCHES,
    position: [-0.49, 0, 0.24],
    material: FINISHES.oak,
  });
  addPrint(model, {
    size: [0.3, 0.38],
    artwork: GEOMETRIC,
    position: [-0.45, 0, -0.19],
    material: asPrimary(FINISHES.black),
  });
  addPrint(model, {
    size: [0.3, 0.3],
    artwork: GEOMETRIC,
    position: [0.45, 0, 0.24],
    material: FINISHES.oak,
  });
  addPrint(model, {
    size: [0.4, 0.48],
    artwork: ARCHES,
    position: [0.5, 0, -0.2],
    material: asPrimary(FINISHES.black),
  });
}

function buildPhotoFrame(model: Model): void {
  const width = 0.22;
  const height = 0.17;
  const border = 0.018;
  withTransform(model, { rotation: [-14, 0, 0] }, () => {
    addFrame(model, {
      outline: createUprightRectangle(width, height),
      border,
      depth: 0.02,
      material: asPrimary(FINISHES.walnut),
      panelMaterial: INDOOR_FINISHES.paper,
    });
    addLandscape(model, {
      size: [width - 3 * border, height - 3 * border],
      scale: [1, 0.5, 1],
      position: [0, 0, 1.5 * border],
    });
  });
  addBeam(model, {
    start: [0, 0.1, 0],
    end: [0, 0.036, 0.12],
    width: 0.04,
    height: 0.004,
    material: FINISHES.black,
  });
}

export const pictures: ModelFamily = {
  kind: 'picture',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Picture', es: 'Cuadro' },
  keywords: ['art', 'painting', 'poster', 'print', 'frame', 'arte', 'pintura', 'lámina'],
  mounting: { type: 'wall', elevation: 1.2 },
  variants: [
    {
      id: 'picture-landscape',
      name: { en: 'Landscape painting', es: 'Cuadro de paisaje' },
      price: 240,
      build: buildLandscapePainting,
    },
    {
      id: 'picture-abstract',
      name: { en: 'Abstract print', es: 'Lámina abstracta' },
      price: 110,
      build: (model) =>
        addPrint(model, { size: [0.8, 0.8], artwork: GEOMETRIC, material: asPrimary(FINISHES.black) }),
    },
    {
      id: 'picture-botanical',
      name: { en: 'Botanical print', es: 'Lámina botánica' },
      price: 60,
      build: (model) =>
        addPrint(model, { size: [0.5, 0.66], artwork: BOTANICAL, material: asPrimary(FINISHES.oak) }),
    },
    {
      id: 'picture-triptych',
      name: { en: 'Set of three prints', es: 'Tríptico' },
      price: 150,
      build: buildTriptych,
    },
    {
      id: 'picture-gallery',
      name: { en: 'Gallery wall', es: 'Composición de cuadros' },
      price: 210,
      build: buildGalleryWall,
    },
    {
      id: 'photo-frame',
      name: { en: 'Photo frame', es: 'Portafotos' },
      price: 18,
      mounting: { type: 'surface' },
      build: buildPhotoFrame,
    },
  ],
};

export const ownPhotos: ModelFamily = {
  kind: 'own-photo',
  category: 'decor',
  traits: { ...TRAITS.solidObject, primarySurface: 'photo' },
  name: { en: 'Own photo', es: 'Foto propia' },
  keywords: ['picture', 'image', 'poster', 'custom', 'cuadro', 'imagen', 'fotografía', 'personalizado'],
  mounting: { type: 'wall', elevation: 1.3 },
  variants: [
    {
      id: 'picture-own-photo',
      name: { en: 'My own photo', es: 'Mi propia foto' },
      price: 40,
      build: (model) =>
        addFrame(model, {
          outline: createUprightRectangle(0.8, 0.6),
          border: 0.015,
          depth: 0.03,
          material: FINISHES.black,
          panelMaterial: asPrimary(INDOOR_FINISHES.paper),
        }),
    },
  ],
};
