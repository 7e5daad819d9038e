import {
  addBox,
  addFrontProfile,
  addPrism,
  addRod,
  addRoundedBox,
  addSideProfile,
  addSphere,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  offsetOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBedBase, addBedding, BED_FRAME_HEIGHT, HEADBOARD_Y, MATTRESS_LENGTH } from '../parts/beds';
import { addCabinet } from '../parts/cabinet';
import { addDrape } from '../parts/drapes';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addRail, addUprights, createUprightRectangle } from '../parts/panels';

function buildWoodenBed(model: Model): void {
  const width = 1.6;
  const material = asPrimary(FINISHES.oak);
  addBedBase(model, {
    width,
    material,
    legs: { shape: 'tapered', material },
    duvetMaterial: FINISHES.sage,
    throwMaterial: INDOOR_FINISHES.forest,
  });
  addFrontProfile(model, {
    outline: createUprightRectangle(width + 0.08, 0.82, 0.08),
    depth: 0.04,
    bevel: 0.01,
    position: [0, HEADBOARD_Y, 0.18],
    material,
  });
}

function buildUpholsteredBed(model: Model): void {
  const width = 1.8;
  const headboardWidth = width + 0.2;
  const channelCount = 8;
  const material = asPrimary(FINISHES.navy);
  addBedBase(model, {
    width,
    material,
    legs: { shape: 'round', material: FINISHES.brass },
    duvetMaterial: FINISHES.linen,
    throwMaterial: FINISHES.mustard,
  });
  for (const x of getCellCenters(channelCount, headboardWidth)) {
    addRoundedBox(model, {
      size: [headboardWidth / channelCount + 0.01, 0.11, 1.1],
      position: [x, HEADBOARD_Y + 0.02, 0.16],
      radius: 0.05,
      material,
    });
  }
}

function buildPlatformBed(model: Model): void {
  const width = 1.6;
  const platformHeight = 0.2;
  const shelfWidth = 0.42;
  const material = asPrimary(FINISHES.walnut);
  addBox(model, {
    size: [width - 0.1, MATTRESS_LENGTH - 0.2, platformHeight - 0.06],
    material: FINISHES.charcoal,
  });
  addBox(model, {
    size: [width + 0.3, MATTRESS_LENGTH + 0.18, 0.06],
    position: [0, -0.07, platformHeight - 0.06],
    bevel: 0.01,
    material,
  });
  addBedding(model, {
    width,
    position: [0, 0, platformHeight],
    duvetMaterial: INDOOR_FINISHES.stone,
    throwMaterial: INDOOR_FINISHES.clay,
  });
  addBox(model, {
    size: [width + 2 * shelfWidth + 0.1, 0.05, 0.8],
    position: [0, HEADBOARD_Y, 0],
    bevel: 0.01,
    material,
  });
  mirrorX(model, () =>
    addCabinet(model, {
      size: [shelfWidth - 0.04, 0.32, 0.15],
      columns: [['drawer']],
      position: [(width + shelfWidth) / 2 + 0.05, HEADBOARD_Y - 0.18, 0.3],
      material,
      front: { handle: { shape: 'knob', material: FINISHES.brass } },
    }),
  );
}

function buildCanopyBed(model: Model): void {
  const width = 1.6;
  const height = 2.1;
  const postThickness = 0.055;
  const material = asPrimary(FINISHES.teak);
  const span: Vec2 = [width + 0.08, 2 * HEADBOARD_Y];
  const canopyOutline = createRectangle({ size: [span[0] + postThickness, span[1] + postThickness] });
  addBedBase(model, {
    width,
    material,

    duvetMaterial: FINISHES.cream,
    throwMaterial: INDOOR_FINISHES.plum,
  });
  addLegs(model, { shape: 'square', span, height, thickness: postThickness, material });
  addPrism(model, {
    outline: canopyOutline,
    holes: [offsetOutline(canopyOutline, -postThickness)],
    height: postThickness,
    position: [0, 0, height],
    material,
  });
  addBox(model, {
    size: [span[0], 0.035, 0.75],
    position: [0, HEADBOARD_Y, BED_FRAME_HEIGHT],
    bevel: 0.008,
    material,
  });
  mirrorX(model, () =>
    addDrape(model, {
      width: 0.55,
      height: height - 0.1,
      tieHeight: 0.9,
      position: [span[0] / 2, HEADBOARD_Y, 0.1],
      rotation: [0, 0, -90],
      material: FINISHES.cream,
    }),
  );
}

function addIronBedEnd(
  model: Model,
  { width, height, y }: { width: number; height: number; y: number },
): void {
  const material = asPrimary(FINISHES.blackMetal);
  const getRailHeight = (x: number): number => height - 0.08 + 0.16 * Math.cos((Math.PI * x) / width);
  const barPositions = spaceEvenly(11, -width / 2, width / 2);
  // Top rail
  addTube(model, { path: barPositions.map((x) => [x, y, getRailHeight(x)]), radius: 0.014, material });
  // Bars
  for (const x of barPositions.slice(1, -1))
    addRod(model, {
      start: [x, y, BED_FRAME_HEIGHT - 0.02],
      end: [x, y, getRailHeight(x)],
      radius: 0.009,
      segments: 5,
      material,
    });
  // Posts and finials
  addUprights(model, { count: 2, width, height, radius: 0.02, position: [0, y, 0], material });
  mirrorX(model, () =>
    addSphere(model, {
      radius: 0.038,
      segments: 8,
      position: [width / 2, y, height + 0.025],
      material: FINISHES.brass,
    }),
  );
}

function buildIronBed(model: Model): void {
  const width = 1.4;
  addBedBase(model, {
    width,
    material: asPrimary(FINISHES.blackMetal),

    duvetMaterial: FINISHES.blush,
  });
  addIronBedEnd(model, { width: width + 0.08, height: 1.1, y: HEADBOARD_Y });
  addIronBedEnd(model, { width: width + 0.08, height: 0.74, y: -HEADBOARD_Y });
}

function buildSleighBed(model: Model): void {
  const width = 1.6;
  const material = asPrimary(FINISHES.walnut);
  addBedBase(model, {
    width,
    material,
    legs: { shape: 'turned', thickness: 0.09, material },
    duvetMaterial: INDOOR_FINISHES.sky,
    throwMaterial: FINISHES.navy,
  });
  for (const { height, side } of [
    { height: 1.12, side: 1 },
    { height: 0.68, side: -1 },
  ]) {
    const outline: Vec2[] = [
      [-0.02, 0.16],
      [0.04, 0.16],
      [0.04, height - 0.3],
      [0.07, height - 0.14],
      [0.14, height - 0.04],
      [0.09, height],
      [0.01, height - 0.12],
      [-0.02, height - 0.3],
    ];
    withTransform(model, { position: [0, side * HEADBOARD_Y, 0], scale: [1, side, 1] }, () => {
      addSideProfile(model, { outline, width: width + 0.1, material });
      addRail(model, {
        length: width + 0.14,
        radius: 0.05,
        segments: 10,
        position: [0, 0.125, height - 0.025],
        material,
      });
    });
  }
}

export const doubleBeds: ModelFamily = {
  kind: 'double-bed',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Double bed', es: 'Cama doble' },
  keywords: ['queen', 'king', 'matrimonio', 'matrimonial'],
  snapsToWall: true,
  variants: [
    {
      id: 'bed-double',
      name: { en: 'Double bed', es: 'Cama doble' },
      price: 850,
      build: buildWoodenBed,
    },
    {
      id: 'bed-upholstered',
      name: { en: 'Upholstered king bed', es: 'Cama tapizada extragrande' },
      price: 1450,
      build: buildUpholsteredBed,
    },
    {
      id: 'bed-platform',
      name: { en: 'Platform bed', es: 'Cama baja con mesitas' },
      price: 1300,
      build: buildPlatformBed,
    },
    {
      id: 'bed-canopy',
      name: { en: 'Four-poster bed', es: 'Cama con dosel' },
      price: 1800,
      keywords: ['canopy'],
      build: buildCanopyBed,
    },
    {
      id: 'bed-iron',
      name: { en: 'Wrought iron bed', es: 'Cama de forja' },
      price: 690,
      build: buildIronBed,
    },
    {
      id: 'bed-sleigh',
      name: { en: 'Sleigh bed', es: 'Cama góndola' },
      price: 1500,
      build: buildSleighBed,
    },
  ],
};
