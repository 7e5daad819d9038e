import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addPolygon,
  addPrism,
  addRod,
  addSideProfile,
  addWalkableSurface,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorXY,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFramedPanel } from '../../construction/panels';
import { addPointedRoof, addPolygonalLathe } from '../../construction/roofing';
import { addStepProfile, addSteps } from '../../construction/steps';
import { addCornice, createPolygonPlan, GILDING, repeatOnFaces, STONE_TRIM } from '../parts/stonework';

/** Dimensions of El Castillo at Chichén Itzá. */
const CASTILLO = {
  baseWidth: 55.3,
  topWidth: 19.5,
  height: 24,
  terraceCount: 9,
  stairWidth: 8.85,
  stepCount: 91,
};
const MAYAN_STONE: Finish = { color: '#BDB29A', material: 'primary', partVariation: 0.08 };

const SERPENT_HEAD: Vec2[] = [
  [1, 0],
  [1, 1.6],
  [-1.2, 1.7],
  [-1.9, 1.2],
  [-0.7, 0.7],
  [-1.8, 0.3],
  [-1.8, 0],
];

function addMayanTerrace(model: Model, width: number, height: number): void {
  const batter = 0.6;
  const profile: Vec2[] = [
    [width / 2, 0],
    [width / 2 - batter, height * 0.78],
    [width / 2 - batter + 0.25, height * 0.78],
    [width / 2 - batter + 0.1, height],
    [0, height],
  ];
  const panelSpan = (width - CASTILLO.stairWidth) / 2 - 3;
  const panelCount = Math.ceil(panelSpan / 5);
  addPolygonalLathe(model, { profile, sideCount: 4, material: MAYAN_STONE });
  repeatOnFaces(model, { count: 4, width: width - batter }, () =>
    mirrorX(model, () => {
      for (const x of getCellCenters(panelCount, panelSpan)) {
        addBox(model, {
          size: [(panelSpan / panelCount) * 0.6, 0.7, height * 0.78],
          position: [x + (width + CASTILLO.stairWidth) / 4, 0.1, 0],
          material: createFinish('#9C927C'),
        });
      }
    }),
  );
}

function buildMayanPyramid(model: Model): void {
  const { baseWidth, topWidth, height, terraceCount, stairWidth, stepCount } = CASTILLO;
  const terraceHeight = height / terraceCount;
  const run = 23;
  const stairs = {
    width: stairWidth,
    height,
    stepCount,
    tread: run / stepCount,
    material: FINISHES.limestone,
  };
  spaceEvenly(terraceCount, baseWidth, topWidth + 1).forEach((width, index) =>
    withTransform(model, { position: [0, 0, index * terraceHeight] }, () =>
      addMayanTerrace(model, width, terraceHeight),
    ),
  );
  addWalkableSurface(model, { outline: createPolygonPlan({ width: topWidth, sideCount: 4 }), height });
  repeatOnFaces(model, { count: 4, width: topWidth }, (index) => {
    // Only the front stairway is walkable, which keeps 273 surfaces out of the catalog data.
    if (index === 0) addSteps(model, stairs);
    else addStepProfile(model, stairs);
    mirrorX(model, () => {
      const rampX = stairWidth / 2 + 0.7;
      addSideProfile(model, {
        outline: [
          [0, 0],
          [0, height],
          [-0.7, height],
          [-run - 0.7, 0],
        ],
        width: 1.4,
        position: [rampX, 0, 0],
        material: MAYAN_STONE,
      });
      addSideProfile(model, {
        outline: SERPENT_HEAD,
        width: 1.5,
        position: [rampX, -run, 0],
        material: MAYAN_STONE,
      });
    });
  });
}

function buildMayanTemple(model: Model): void {
  const width = 13.4;
  const doorHeight = 2.8;
  const height = 6;
  const plan = createPolygonPlan({ width, sideCount: 4 });
  const corner: Vec2[] = [
    [3, width / 2],
    [width / 2, width / 2],
    [width / 2, 1.2],
    [width / 2 - 1, 1.2],
    [width / 2 - 1, width / 2 - 1],
    [3, width / 2 - 1],
  ];
  mirrorXY(model, () => {
    addMasonry(model, {
      outline: corner,
      height: doorHeight,
      stoneSize: [1.2, 0.55],
      capped: false,
      material: MAYAN_STONE,
    });
    addCylinder(model, {
      radius: 0.42,
      height: doorHeight,
      position: [1.1, width / 2 - 0.5, 0],
      segments: 10,
      material: MAYAN_STONE,
    });
  });
  addPrism(model, {
    outline: plan,
    height: height - doorHeight - 0.2,
    position: [0, 0, doorHeight],
    material: MAYAN_STONE,
  });
  for (const top of [doorHeight + 0.9, height])
    addCornice(model, { outline: plan, top, size: 0.35, material: MAYAN_STONE });
  repeatOnFaces(model, { count: 4, width, level: 4.6 }, () => {
    for (const x of getCellCenters(3, width))
      addFramedPanel(model, {
        outline: createRectangle({ size: [2.6, 1.2], center: [x, 0] }),
        frameWidth: 0.22,
        frame: STONE_TRIM,
        material: createFinish('#857B68'),
      });
  });
}

function buildEgyptianPyramid(model: Model): void {
  const width = 40;
  const height = 25.5;
  const capRatio = 0.12;
  addMasonry(model, {
    outline: createPolygonPlan({ width, sideCount: 4 }),
    height: height * (1 - capRatio),
    taper: capRatio,
    stoneSize: [4.5, 1.3],
    material: createFinish('#D8BC86', 'primary'),
  });
  addPointedRoof(model, {
    width: width * capRatio,
    rise: height * capRatio,
    sideCount: 4,
    courseCount: 1,
    position: [0, 0, height * (1 - capRatio)],
    material: GILDING,
  });
}

function buildGlassPyramid(model: Model): void {
  const halfWidth = 6;
  const height = 7.4;
  const curbHeight = 0.2;
  const paneCount = 7;
  const bar = { radius: 0.05, segments: 4, material: asPrimary(FINISHES.charcoal) };
  repeatRadially(model, 4, () => {
    addBox(model, {
      size: [2 * halfWidth, 0.3, curbHeight],
      position: [0.15, -halfWidth, 0],
      material: FINISHES.granite,
    });
    addPolygon(model, {
      points: [
        [-halfWidth, -halfWidth, curbHeight],
        [halfWidth, -halfWidth, curbHeight],
        [0, 0, height],
      ],
      material: FINISHES.glass,
    });
    for (const level of spaceEvenly(paneCount, 1 / paneCount, 1)) {
      const hip = halfWidth * (level - 1);
      mirrorX(model, () =>
        addRod(model, {
          ...bar,
          start: [halfWidth * (2 * level - 1), -halfWidth, curbHeight],
          end: [hip, hip, interpolateValue(curbHeight, height, level)],
        }),
      );
    }
  });
}

export const pyramids: ModelFamily = {
  kind: 'pyramid',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Pyramids', es: 'Pirámides' },
  keywords: ['monument', 'temple', 'monumento', 'templo'],
  variants: [
    {
      id: 'pyramid-mayan',
      name: { en: 'Mayan step pyramid', es: 'Pirámide escalonada maya' },
      price: 12000000,
      keywords: ['chichén itzá', 'kukulcán'],
      build: buildMayanPyramid,
    },
    {
      id: 'pyramid-mayan-temple',
      name: { en: 'Mayan summit temple', es: 'Templo de pirámide maya' },
      price: 380000,
      keywords: ['chichén itzá', 'kukulcán'],
      build: buildMayanTemple,
    },
    {
      id: 'pyramid-egyptian',
      name: { en: 'Egyptian pyramid', es: 'Pirámide egipcia' },
      price: 6800000,
      build: buildEgyptianPyramid,
    },
    {
      id: 'pyramid-glass',
      name: { en: 'Glass pyramid', es: 'Pirámide de cristal' },
      price: 240000,
      build: buildGlassPyramid,
    },
  ],
};
