import {
  addBox,
  addCushion,
  addRod,
  addRoundedBox,
  FINISHES,
  getCellCenters,
  mirrorX,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Transform,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addLegs, type LegStyle } from './legs';

export const MATTRESS_LENGTH = 2;

export const BED_FRAME_HEIGHT = 0.32;

/** The y of a headboard's center plane. */
export const HEADBOARD_Y = MATTRESS_LENGTH / 2 + 0.04;

interface BeddingOptions extends Transform {
  width: number;
  length?: number;
  thickness?: number;
  duvetMaterial: Finish;
  /** Adds a folded blanket across the foot of the bed. */
  throwMaterial?: Finish;
}

/** Adds a made-up mattress with its pillows at the back. */
export function addBedding(model: Model, options: BeddingOptions): void {
  const { width, length = MATTRESS_LENGTH, thickness = 0.2, duvetMaterial, throwMaterial } = options;
  const pillowCount = width > 1.2 ? 2 : 1;
  const duvetLength = length - 0.55;
  const duvetEdge = duvetLength - length / 2;
  const hemHeight = 0.15 * thickness;
  withTransform(model, options, () => {
    // Mattress
    addRoundedBox(model, { size: [width, length, thickness], radius: 0.05, material: FINISHES.white });
    // Duvet
    addRoundedBox(model, {
      size: [width + 0.04, duvetLength + 0.02, thickness],
      position: [0, duvetEdge - duvetLength / 2 - 0.01, hemHeight],
      radius: 0.06,
      material: duvetMaterial,
    });
    // Turned-down sheet
    addRoundedBox(model, {
      size: [width + 0.06, 0.24, thickness + 0.018],
      position: [0, duvetEdge - 0.09, hemHeight],
      radius: 0.06,
      material: INDOOR_FINISHES.paper,
    });
    if (throwMaterial)
      addRoundedBox(model, {
        size: [width + 0.07, 0.48, thickness + 0.02],
        position: [0, 0.36 - length / 2, hemHeight - 0.005],
        radius: 0.06,
        material: throwMaterial,
      });
    for (const x of getCellCenters(pillowCount, width - 0.08)) {
      addCushion(model, {
        size: [Math.min(0.66, width / pillowCount - 0.12), 0.4, 0.14],
        position: [x, length / 2 - 0.23, thickness],
        rotation: [14, 0, 0],
        material: INDOOR_FINISHES.paper,
      });
    }
  });
}

/** Adds a frame and its bedding. Without `legs`, the caller adds the posts that carry the frame. */
export function addBedBase(
  model: Model,
  options: BeddingOptions & { material: Finish; legs?: LegStyle },
): void {
  const { width, material, legs } = options;
  const legHeight = 0.16;
  if (legs)
    addLegs(model, {
      thickness: 0.06,
      ...legs,
      span: [width - 0.06, MATTRESS_LENGTH - 0.06],
      height: legHeight,
    });
  addBox(model, {
    size: [width + 0.08, MATTRESS_LENGTH + 0.08, BED_FRAME_HEIGHT - legHeight],
    position: [0, 0, legHeight],
    bevel: 0.015,
    material,
  });
  addBedding(model, { ...options, position: [0, 0, BED_FRAME_HEIGHT - 0.02] });
}

/** Adds two posts joined by two rails with bars between them: a headboard, a footboard or a crib side. */
export function addSpindlePanel(
  model: Model,
  options: PartOptions & { width: number; height: number; lowerRailHeight?: number },
): void {
  const { width, height, lowerRailHeight = BED_FRAME_HEIGHT, material } = options;
  withTransform(model, options, () => {
    mirrorX(model, () =>
      addBox(model, { size: [0.05, 0.05, height], position: [width / 2, 0, 0], bevel: 0.008, material }),
    );
    addRailing(model, {
      width,
      height: height - lowerRailHeight - 0.02,
      position: [0, 0, lowerRailHeight],
      material,
    });
  });
}

/** Adds two rails along x with vertical bars between them. */
function addRailing(model: Model, options: PartOptions & { width: number; height: number }): void {
  const { width, height, material } = options;
  const railHeight = 0.045;
  const barSpacing = 0.1;
  withTransform(model, options, () => {
    for (const z of [0, height - railHeight])
      addBox(model, { size: [width, 0.03, railHeight], position: [0, 0, z], material });
    for (const x of getCellCenters(Math.round(width / barSpacing), width - 0.05)) {
      addRod(model, {
        start: [x, 0, railHeight],
        end: [x, 0, height - railHeight],
        radius: 0.011,
        segments: 5,
        capped: false,
        material,
      });
    }
  });
}
