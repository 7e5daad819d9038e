import {
  addFrontProfile,
  addSideProfile,
  addWalkableSurface,
  createCircle,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorXY,
  mirrorY,
  offsetOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { addMasonry } from '../../construction/masonry';
import { addRegion } from '../../construction/regions';
import { addPlatform, addSteps } from '../../construction/steps';
import {
  CASTLE_STONE,
  createPolygonPlan,
  MARBLE,
  repeatOnFaces,
  STONE_TRIM,
  TRAVERTINE,
  WHITE_MARBLE,
} from '../parts/stonework';
import { addRearColumns, buildRomanPodium } from './romanPodium';

const PARTHENON_STYLOBATE: Vec2 = [30.88, 69.5];

/** Adds all but the top one of `count` steps around `outline`, which is the edge of the top step. */
function addLowerSteps(
  model: Model,
  options: { outline: Vec2[]; count: number; riser: number; tread: number },
): void {
  const { outline, count, riser, tread } = options;
  for (let step = 0; step < count - 1; step++) {
    addPlatform(model, {
      outline: offsetOutline(outline, (count - 1 - step) * tread),
      bottom: step * riser,
      top: (step + 1) * riser,
      material: step % 2 === 0 ? TRAVERTINE : MARBLE,
    });
  }
}

/** Adds a walkable floor of slabs in two alternating finishes. */
function addCheckeredFloor(model: Model, options: { size: Vec2; slabSize: number; height: number }): void {
  const { size, slabSize, height } = options;
  const [columnCount, rowCount] = size.map((length) => Math.round(length / slabSize));
  const darkMarble = { ...MARBLE, color: '#D8CDB6' };
  getCellCenters(columnCount, size[0]).forEach((x, column) =>
    getCellCenters(rowCount, size[1]).forEach((y, row) => {
      const region = createRectangle({ size: [size[0] / columnCount, size[1] / rowCount], center: [x, y] });
      addRegion(model, {
        region,
        position: [0, 0, height],
        material: (column + row) % 2 === 0 ? MARBLE : darkMarble,
      });
    }),
  );
  addWalkableSurface(model, { outline: createRectangle({ size }), height });
}

function addPodium(model: Model, options: { size: Vec2; slabSize: number; height: number }): void {
  const { size, slabSize, height } = options;
  addMasonry(model, {
    outline: createRectangle({ size }),
    height,
    stoneSize: [slabSize, slabSize / 2],
    capped: false,
    material: MARBLE,
  });
  addCheckeredFloor(model, options);
}

function buildCrepidoma(model: Model): void {
  const steps = { count: 3, riser: 0.55, tread: 0.7 };
  const height = steps.count * steps.riser;
  addLowerSteps(model, { ...steps, outline: createRectangle({ size: PARTHENON_STYLOBATE }) });
  addPodium(model, { size: PARTHENON_STYLOBATE, slabSize: 4.3, height });
  mirrorY(model, () =>
    addSteps(model, { width: 4, height, position: [0, -PARTHENON_STYLOBATE[1] / 2, 0], material: MARBLE }),
  );
}

function buildRoundBase(model: Model): void {
  const steps = { outline: createCircle({ radius: 3, segments: 32 }), count: 4, riser: 0.18, tread: 0.4 };
  addLowerSteps(model, steps);
  addPlatform(model, { outline: steps.outline, top: steps.count * steps.riser, material: MARBLE });
}

function buildMughalPlinth(model: Model): void {
  const width = 95;
  const height = 6;
  addPodium(model, { size: [width, width], slabSize: 8, height });
  mirrorXY(model, () =>
    withTransform(model, { position: [width / 2, width / 2, 0] }, () =>
      addPlatform(model, {
        outline: createPolygonPlan({ width: 9, sideCount: 8 }),
        top: height + 0.3,
        material: WHITE_MARBLE,
      }),
    ),
  );
  repeatOnFaces(model, { count: 4, width, level: 0.8 }, () => {
    const niche = createArchCurve({ shape: 'fourCentered', span: 3.6, springHeight: 2.6 });
    for (const x of getCellCenters(14, width - 10))
      addFrontProfile(model, { outline: niche, depth: 0.5, position: [x, 0, 0], material: STONE_TRIM });
  });
  mirrorY(model, () =>
    addSteps(model, {
      width: 10,
      height,
      stepCount: 30,
      position: [0, -width / 2, 0],
      material: WHITE_MARBLE,
    }),
  );
}

function buildPagodaBase(model: Model): void {
  const width = 12;
  const height = 1.1;
  addPodium(model, { size: [width, width], slabSize: 1.2, height });
  repeatOnFaces(model, { count: 4, width }, () => {
    addSteps(model, { width: 2.8, height, material: FINISHES.limestone });
    mirrorX(model, () =>
      addSideProfile(model, {
        outline: [
          [0, 0],
          [0, height + 0.15],
          [-2, 0.25],
          [-2, 0],
        ],
        width: 0.35,
        position: [1.575, 0, 0],
        material: CASTLE_STONE,
      }),
    );
  });
}

export const steppedBases: ModelFamily = {
  kind: 'stepped-base',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Stepped bases', es: 'Basamentos' },
  keywords: ['podium', 'plinth', 'platform', 'podio', 'plataforma', 'gradas'],
  variants: [
    {
      id: 'base-greek-temple',
      name: { en: 'Greek temple base', es: 'Basamento de templo griego' },
      price: 1200000,
      keywords: ['parthenon', 'partenón'],
      build: buildCrepidoma,
    },
    {
      id: 'base-roman-podium',
      name: { en: 'Roman podium', es: 'Podio romano' },
      price: 310000,
      keywords: ['pantheon', 'panteón'],
      thumbnail: { azimuth: 24, altitude: 28, addContext: addRearColumns },
      build: buildRomanPodium,
    },
    {
      id: 'base-round',
      name: { en: 'Round stepped base', es: 'Basamento circular' },
      price: 14000,
      build: buildRoundBase,
    },
    {
      id: 'base-mughal-plinth',
      name: { en: 'Mughal plinth', es: 'Basamento mogol' },
      price: 6500000,
      keywords: ['taj mahal'],
      build: buildMughalPlinth,
    },
    {
      id: 'base-pagoda',
      name: { en: 'Pagoda base', es: 'Basamento de pagoda' },
      price: 58000,
      build: buildPagodaBase,
    },
  ],
};
