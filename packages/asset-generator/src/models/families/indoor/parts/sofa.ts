import { sumBy } from '@atrio/engine';
import {
  addBox,
  addRoundedBox,
  FINISHES,
  getCellCenters,
  mirrorX,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
} from '../../../kit';
import { addLegs } from './legs';
import { addFrontDisc, addRail, addUprights } from './panels';
import { addThrowPillow } from './upholstery';

export const SOFA_DEPTH = 0.9;

export const SOFA_SEAT_HEIGHT = 0.45;
const LEG_HEIGHT = 0.13;
const DECK_HEIGHT = 0.3;
const BACK_THICKNESS = 0.16;
const ARM_WIDTH = 0.17;
const CUSHION_RADIUS = 0.055;
const CHAISE_EXTENSION = 0.68;

interface SofaOptions extends PartOptions {
  width: number;
  seatCount: number;
  armShape?: 'track' | 'rolled';
  /** The sides that have an arm: -1 is left and 1 is right. */
  armSides?: number[];
  armHeight?: number;
  backHeight?: number;
  hasBackCushions?: boolean;
  /** The index of the seat that extends forward as a chaise. */
  chaiseIndex?: number;
  pillowMaterial?: Finish;
}

function addArm(
  model: Model,
  { armShape = 'track', armHeight = 0.62, material }: SofaOptions,
  x: number,
): void {
  const rollRadius = 0.115;
  const panelTop = armShape === 'rolled' ? armHeight - rollRadius / 2 : armHeight;
  addRoundedBox(model, {
    size: [ARM_WIDTH, SOFA_DEPTH, panelTop - LEG_HEIGHT],
    position: [x, 0, LEG_HEIGHT],
    radius: 0.045,
    material,
  });
  if (armShape === 'rolled') {
    addFrontDisc(model, {
      radius: rollRadius,
      depth: SOFA_DEPTH + 0.01,
      bevel: 0.02,
      segments: 12,
      position: [x + Math.sign(x) * 0.025, SOFA_DEPTH / 2, armHeight - rollRadius],
      material,
    });
  }
}

function addSeat(
  model: Model,
  { hasBackCushions = true, material }: SofaOptions,
  seat: { x: number; width: number; isChaise: boolean },
): void {
  const { x, width, isChaise } = seat;
  const backFace = SOFA_DEPTH / 2 - BACK_THICKNESS;
  const cushionDepth = SOFA_DEPTH - BACK_THICKNESS + (isChaise ? CHAISE_EXTENSION : 0) + 0.01;
  addRoundedBox(model, {
    size: [width, cushionDepth, SOFA_SEAT_HEIGHT - DECK_HEIGHT],
    position: [x, backFace - cushionDepth / 2, DECK_HEIGHT],
    radius: CUSHION_RADIUS,
    material,
  });
  if (hasBackCushions) {
    addRoundedBox(model, {
      size: [width - 0.01, 0.18, 0.42],
      position: [x, backFace - 0.1, SOFA_SEAT_HEIGHT - 0.02],
      rotation: [-12, 0, 0],
      radius: 0.075,
      material,
    });
  }
  if (isChaise) {
    const y = -(SOFA_DEPTH + CHAISE_EXTENSION) / 2 + 0.05;
    addBox(model, {
      size: [width, CHAISE_EXTENSION + 0.08, DECK_HEIGHT - LEG_HEIGHT],
      position: [x, y, LEG_HEIGHT],
      bevel: 0.02,
      material,
    });
    addLegs(model, {
      shape: 'tapered',
      span: [width - 0.14, CHAISE_EXTENSION - 0.06],
      height: LEG_HEIGHT,
      position: [x, y, 0],
      material: FINISHES.walnut,
    });
  }
}

/** Adds an upholstered sofa, or an armchair when `seatCount` is 1. */
export function addSofa(model: Model, options: SofaOptions): void {
  const {
    width,
    seatCount,
    armShape,
    armSides = [-1, 1],
    backHeight = 0.76,
    hasBackCushions = true,
    chaiseIndex,
    material,
    pillowMaterial,
  } = options;
  const seatingWidth = width - armSides.length * ARM_WIDTH;
  const seatingCenter = (-sumBy(armSides, (side) => side) * ARM_WIDTH) / 2;
  withTransform(model, options, () => {
    addLegs(model, {
      shape: armShape === 'rolled' ? 'turned' : 'tapered',
      span: [width - 0.16, SOFA_DEPTH - 0.16],
      height: LEG_HEIGHT,
      thickness: 0.06,
      material: FINISHES.walnut,
    });
    addBox(model, {
      size: [width - 0.02, SOFA_DEPTH - 0.03, DECK_HEIGHT - LEG_HEIGHT],
      position: [0, 0, LEG_HEIGHT],
      bevel: 0.02,
      material,
    });
    addRoundedBox(model, {
      size: [width - 0.01, BACK_THICKNESS, backHeight - LEG_HEIGHT],
      position: [0, (SOFA_DEPTH - BACK_THICKNESS) / 2, LEG_HEIGHT],
      radius: 0.045,
      material,
    });
    for (const side of armSides) addArm(model, options, (side * (width - ARM_WIDTH)) / 2);
    getCellCenters(seatCount, seatingWidth).forEach((x, index) =>
      addSeat(model, options, {
        x: seatingCenter + x,
        width: seatingWidth / seatCount,
        isChaise: index === chaiseIndex,
      }),
    );
    if (pillowMaterial) {
      addThrowPillow(model, {
        position: [
          seatingCenter - seatingWidth / 2 + 0.25,
          hasBackCushions ? -0.02 : 0.13,
          SOFA_SEAT_HEIGHT - 0.01,
        ],
        material: pillowMaterial,
      });
    }
  });
}

/** Adds a sofa or armchair with loose cushions in an exposed wooden frame. */
export function addWoodFrameSofa(
  model: Model,
  options: { width: number; seatCount: number; material: Finish; frameMaterial: Finish },
): void {
  const { width, seatCount, material, frameMaterial } = options;
  const depth = 0.72;
  const armHeight = 0.56;
  const railHeight = 0.25;
  const seatingWidth = width - 0.12;
  addLegs(model, {
    shape: 'tapered',
    span: [width - 0.06, depth - 0.1],
    height: armHeight,
    thickness: 0.05,
    material: frameMaterial,
  });
  // Seat frame
  addBox(model, {
    size: [width - 0.06, depth - 0.06, 0.05],
    position: [0, 0, railHeight],
    bevel: 0.008,
    material: frameMaterial,
  });
  // Armrests
  mirrorX(model, () =>
    addBox(model, {
      size: [0.07, depth, 0.028],
      position: [width / 2 - 0.03, 0, armHeight],
      bevel: 0.01,
      material: frameMaterial,
    }),
  );
  withTransform(model, { position: [0, depth / 2 - 0.06, railHeight], rotation: [-14, 0, 0] }, () => {
    // Back frame
    addUprights(model, {
      count: 4 * seatCount,
      width: seatingWidth,
      height: 0.5,
      radius: 0.012,
      material: frameMaterial,
    });
    addRail(model, { length: width - 0.06, radius: 0.022, position: [0, 0, 0.5], material: frameMaterial });
  });
  for (const x of getCellCenters(seatCount, seatingWidth)) {
    // Seat and back cushions
    addRoundedBox(model, {
      size: [seatingWidth / seatCount, depth - 0.08, 0.13],
      position: [x, -0.04, railHeight + 0.05],
      radius: 0.045,
      material,
    });
    addRoundedBox(model, {
      size: [seatingWidth / seatCount, 0.13, 0.44],
      position: [x, depth / 2 - 0.1, 0.41],
      rotation: [-14, 0, 0],
      radius: 0.05,
      material,
    });
  }
}
