import { clampValue } from '@atrio/engine';
import {
  addBox,
  addRoundedBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addBarHandle } from '../parts/cabinetFronts';
import { addBottle } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFlatShape, addFrame, createUprightRectangle } from '../parts/panels';

const DOOR_THICKNESS = 0.06;
const KICK_HEIGHT = 0.06;

/** A door's `handleSide` is -1 for left, 1 for right and 0 for a drawer. */
interface Door {
  x?: number;
  bottom: number;
  top: number;
  width: number;
  handleSide: number;
}

function addRefrigerator(
  model: Model,
  options: { size: Vec3; doors: Door[]; material: Finish; edgeRadius?: number },
): void {
  const { size, doors, material, edgeRadius = 0.014 } = options;
  const [width, depth, height] = size;
  const frontY = -depth / 2 - DOOR_THICKNESS;
  // Kick plate
  addBox(model, { size: [width - 0.04, depth - 0.02, KICK_HEIGHT], material: FINISHES.black });
  // Cabinet
  addRoundedBox(model, {
    size: [width, depth, height - KICK_HEIGHT + 0.01],
    position: [0, 0, KICK_HEIGHT - 0.01],
    radius: edgeRadius,
    material,
  });
  // Dark gasket that shows between the doors
  addDecal(model, {
    size: [width - 0.04, height - 0.14],
    position: [0, -depth / 2, (height + KICK_HEIGHT) / 2],
    material: FINISHES.black,
  });
  for (const { x = 0, bottom, top, width: doorWidth, handleSide } of doors) {
    const length = handleSide === 0 ? 0.75 * doorWidth : Math.min(0.5, 0.45 * (top - bottom));
    const handleHeight =
      handleSide === 0 ? top - 0.08 : clampValue(1.1, bottom + length / 2 + 0.06, top - length / 2 - 0.07);
    addRoundedBox(model, {
      size: [doorWidth - 0.008, DOOR_THICKNESS, top - bottom - 0.012],
      position: [x, frontY + DOOR_THICKNESS / 2, bottom],
      radius: edgeRadius,
      material,
    });
    addBarHandle(model, {
      length,
      radius: 0.011,
      isVertical: handleSide !== 0,
      position: [x + handleSide * (doorWidth / 2 - 0.06), frontY, handleHeight],
      material: FINISHES.charcoal,
    });
  }
}

function buildFridgeFreezer(model: Model): void {
  const width = 0.6;
  const height = 1.85;
  const freezerTop = 0.72;
  addRefrigerator(model, {
    size: [width, 0.56, height],
    doors: [
      { bottom: KICK_HEIGHT, top: freezerTop, width, handleSide: -1 },
      { bottom: freezerTop, top: height, width, handleSide: -1 },
    ],
    material: asPrimary(FINISHES.chrome),
  });
  addDecal(model, { size: [0.14, 0.05], position: [0, -0.34, 1.55], material: FINISHES.darkGlass });
}

function buildSideBySide(model: Model): void {
  const depth = 0.62;
  const height = 1.79;
  const freezerX = -0.26;
  const frontY = -depth / 2 - DOOR_THICKNESS;
  addRefrigerator(model, {
    size: [0.92, depth, height],
    doors: [
      { x: freezerX, bottom: KICK_HEIGHT, top: height, width: 0.4, handleSide: 1 },
      { x: 0.2, bottom: KICK_HEIGHT, top: height, width: 0.52, handleSide: -1 },
    ],
    material: asPrimary(FINISHES.steel),
  });
  addDecal(model, {
    size: [0.2, 0.34],
    radius: 0.015,
    position: [freezerX - 0.04, frontY, 1.15],
    material: FINISHES.darkGlass,
  });
  addDecal(model, {
    size: [0.13, 0.04],
    position: [freezerX - 0.04, frontY - 0.003, 1.27],
    material: INDOOR_FINISHES.display,
  });
}

function buildFrenchDoor(model: Model): void {
  const width = 0.9;
  const height = 1.8;
  const lowerDrawerTop = 0.52;
  const upperDrawerTop = 0.8;
  const upperDoors = [-1, 1].map((side) => ({
    x: (side * width) / 4,
    bottom: upperDrawerTop,
    top: height,
    width: width / 2,
    handleSide: -side,
  }));
  const drawers = [
    { bottom: KICK_HEIGHT, top: lowerDrawerTop, width, handleSide: 0 },
    { bottom: lowerDrawerTop, top: upperDrawerTop, width, handleSide: 0 },
  ];
  addRefrigerator(model, {
    size: [width, 0.64, height],
    doors: [...upperDoors, ...drawers],
    material: asPrimary(FINISHES.chrome),
  });
}

function buildRetroFridge(model: Model): void {
  const width = 0.6;
  const height = 1.55;
  const freezerBottom = 1.14;
  addRefrigerator(model, {
    size: [width, 0.58, height],
    doors: [
      { bottom: KICK_HEIGHT, top: freezerBottom, width, handleSide: -1 },
      { bottom: freezerBottom, top: height, width, handleSide: -1 },
    ],
    material: asPrimary(INDOOR_FINISHES.mint),
    edgeRadius: 0.06,
  });
  addDecal(model, { size: [0.18, 0.025], position: [0, -0.35, 1.42], material: FINISHES.chrome });
}

function buildWineCooler(model: Model): void {
  const width = 0.5;
  const depth = 0.56;
  const height = 0.85;
  addCabinet(model, {
    size: [width, depth, height],
    columns: [['open']],
    material: asPrimary(FINISHES.charcoal),
    plinthHeight: KICK_HEIGHT,
  });
  for (const z of spaceEvenly(4, 0.13, 0.64)) {
    addBox(model, {
      size: [width - 0.04, depth - 0.04, 0.025],
      position: [0, 0, z],
      material: FINISHES.pine,
    });
    for (const x of getCellCenters(4, width - 0.1))
      addBottle(model, { position: [x, 0.04, z + 0.06], rotation: [90, 0, 0] });
  }
  addFrame(model, {
    outline: createUprightRectangle(width, height - KICK_HEIGHT),
    border: 0.04,
    depth: 0.035,
    position: [0, -depth / 2 - 0.016, KICK_HEIGHT],
    material: FINISHES.steel,
  });
  addFlatShape(model, {
    outline: createUprightRectangle(width - 0.04, height - KICK_HEIGHT - 0.02),
    position: [0, -depth / 2 - 0.016, KICK_HEIGHT],
    material: INDOOR_FINISHES.tintedGlass,
  });
  addBarHandle(model, {
    length: 0.45,
    radius: 0.01,
    isVertical: true,
    position: [0.02 - width / 2, -depth / 2 - 0.03, 0.5],
    material: FINISHES.chrome,
  });
}

export const refrigerators: ModelFamily = {
  kind: 'refrigerator',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  planMarks: 'snowflake',
  name: { en: 'Refrigerator', es: 'Frigorífico' },
  keywords: ['fridge', 'freezer', 'nevera', 'refrigerador', 'heladera', 'congelador'],
  snapsToWall: true,
  variants: [
    {
      id: 'fridge',
      name: { en: 'Refrigerator', es: 'Frigorífico combi' },
      price: 750,
      build: buildFridgeFreezer,
    },
    {
      id: 'fridge-side-by-side',
      name: { en: 'Side-by-side refrigerator', es: 'Frigorífico americano' },
      price: 1500,
      build: buildSideBySide,
    },
    {
      id: 'fridge-french-door',
      name: { en: 'French-door refrigerator', es: 'Frigorífico de puerta francesa' },
      price: 2100,
      build: buildFrenchDoor,
    },
    {
      id: 'fridge-retro',
      name: { en: 'Retro refrigerator', es: 'Frigorífico retro' },
      price: 1200,
      build: buildRetroFridge,
    },
    {
      id: 'wine-cooler',
      name: { en: 'Wine cooler', es: 'Vinoteca' },
      price: 580,
      build: buildWineCooler,
    },
  ],
};
