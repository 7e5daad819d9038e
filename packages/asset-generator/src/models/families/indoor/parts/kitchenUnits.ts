import { sumBy } from '@atrio/engine';
import {
  addPrism,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  offsetOutline,
  setSurfaceHeight,
  withTransform,
  type Finish,
  type Model,
  type Transform,
  type Vec2,
} from '../../../kit';
import { addCabinet, type Compartment } from './cabinet';
import { type FrontStyle } from './cabinetFronts';
import { addInductionHob, addOvenFront } from './cooking';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addArchedFaucet, addBasin } from './plumbing';

export const UNIT_WIDTH = 0.6;

export const UNIT_DEPTH = 0.58;

export const WORKTOP_HEIGHT = 0.9;

export const WALL_UNIT_DEPTH = 0.33;

export const WALL_UNIT_ELEVATION = 1.45;

export const TALL_UNIT_HEIGHT = 2.15;

export const PLINTH_HEIGHT = 0.1;

export const WORKTOP_THICKNESS = 0.035;
export const WORKTOP_OVERHANG = 0.03;

export interface KitchenStyle {
  front: FrontStyle;
  worktop: Finish;
}

export const KITCHEN_STYLES = {
  /** Every separate unit has this style, so that any of them can be combined. */
  standard: {
    front: {
      profile: 'shaker',
      material: asPrimary(FINISHES.sage),
      handle: { shape: 'bar', material: FINISHES.blackMetal },
    },
    worktop: FINISHES.marble,
  },
  modern: {
    front: {
      profile: 'flat',
      material: asPrimary(INDOOR_FINISHES.stone),
      handle: { shape: 'bar', material: FINISHES.blackMetal },
    },
    worktop: createFinish(FINISHES.oak.color),
  },
  classic: {
    front: {
      profile: 'shaker',
      material: asPrimary(FINISHES.navy),
      handle: { shape: 'cup', material: FINISHES.brass },
    },
    worktop: FINISHES.marble,
  },
} satisfies Record<string, KitchenStyle>;

interface UnitOptions extends Transform {
  width?: number;
  columns: Compartment[][];
  style?: KitchenStyle;
}

/** Adds a base cabinet and its worktop, which is flush with its sides and has a hole for each of `cutouts`. */
export function addBaseUnit(model: Model, options: UnitOptions & { cutouts?: Vec2[][] }): void {
  const { width = UNIT_WIDTH, columns, style = KITCHEN_STYLES.standard, cutouts } = options;
  const carcassHeight = WORKTOP_HEIGHT - WORKTOP_THICKNESS;
  const outline = createRectangle({
    size: [width, UNIT_DEPTH + WORKTOP_OVERHANG],
    center: [0, -WORKTOP_OVERHANG / 2],
  });
  withTransform(model, options, () => {
    addCabinet(model, {
      size: [width, UNIT_DEPTH, carcassHeight],
      columns,
      material: style.front.material,
      front: style.front,
      plinthHeight: PLINTH_HEIGHT,
      top: 'none',
    });
    addPrism(model, {
      outline,
      holes: cutouts,
      height: WORKTOP_THICKNESS,
      position: [0, 0, carcassHeight],
      material: style.worktop,
    });
    setSurfaceHeight(model, WORKTOP_HEIGHT);
  });
}

/** Adds a base unit with an inset steel bowl centered on each x of `bowlPositions`. */
export function addSinkUnit(
  model: Model,
  options: Partial<UnitOptions> & { bowlPositions?: number[] },
): void {
  const { bowlPositions = [0] } = options;
  const bowlHeight = 0.17;
  const rims = bowlPositions.map((x) =>
    createRectangle({ size: [0.44, 0.4], center: [x, -0.035], radius: 0.05, segments: 2 }),
  );
  addBaseUnit(model, {
    columns: [['door'], ['door']],
    ...options,
    cutouts: rims.map((rim) => offsetOutline(rim, -0.005)),
  });
  withTransform(model, options, () => {
    for (const outline of rims)
      addBasin(model, {
        outline,
        height: bowlHeight,
        baseScale: 1,
        position: [0, 0, WORKTOP_HEIGHT + 0.005 - bowlHeight],
        material: FINISHES.steel,
      });
    addArchedFaucet(model, {
      position: [sumBy(bowlPositions, (x) => x) / bowlPositions.length, 0.22, WORKTOP_HEIGHT],
      material: (options.style ?? KITCHEN_STYLES.standard).front.handle.material,
    });
  });
}

/** Adds a base unit with a built-in oven and an induction hob. */
export function addOvenUnit(
  model: Model,
  { hasHob = true, ...options }: Omit<UnitOptions, 'columns' | 'width'> & { hasHob?: boolean },
): void {
  const ovenHeight = 0.58;
  addBaseUnit(model, { ...options, columns: [[{ type: 'open', weight: 3.4 }, 'drawer']] });
  withTransform(model, options, () => {
    addOvenFront(model, {
      height: ovenHeight,
      position: [0, -UNIT_DEPTH / 2 + 0.005, WORKTOP_HEIGHT - WORKTOP_THICKNESS - ovenHeight],
    });
    if (hasHob) addInductionHob(model, { position: [0, -0.015, WORKTOP_HEIGHT] });
  });
}

export function addWallUnit(model: Model, options: UnitOptions & { height?: number }): void {
  const {
    width = UNIT_WIDTH,
    height = TALL_UNIT_HEIGHT - WALL_UNIT_ELEVATION,
    style = KITCHEN_STYLES.standard,
  } = options;
  addCabinet(model, {
    ...options,
    size: [width, WALL_UNIT_DEPTH, height],
    material: style.front.material,
    front: style.front,
    elevation: WALL_UNIT_ELEVATION,
  });
}

export function addTallUnit(model: Model, options: UnitOptions): void {
  const { width = UNIT_WIDTH, style = KITCHEN_STYLES.standard } = options;
  addCabinet(model, {
    ...options,
    size: [width, UNIT_DEPTH, TALL_UNIT_HEIGHT],
    material: style.front.material,
    front: style.front,
    plinthHeight: PLINTH_HEIGHT,
  });
}
