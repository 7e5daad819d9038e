import { sumBy } from '@atrio/engine';
import {
  addBox,
  createRectangle,
  FINISHES,
  mirrorX,
  pickRandom,
  setSurfaceHeight,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addDoorFront, addDrawerFront, type FrontStyle } from './cabinetFronts';
import {
  addBookRow,
  addBottleRow,
  addDishes,
  addFoldedStack,
  addGarments,
  addStorageBox,
  addVase,
} from './contents';
import { addGroceries } from './groceries';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addLegs, type LegStyle } from './legs';
import { addFlatShape, addRail } from './panels';

const PANEL_THICKNESS = 0.02;
const FRONT_GAP = 0.007;
const PLINTH_SETBACK = 0.04;
const SINK_CLEARANCE = 0.15;

/** The default share of a column's height that each type of compartment takes. */
const COMPARTMENT_WEIGHTS = {
  drawer: 1,
  door: 3.5,
  mirror: 3.5,
  glass: 3.5,
  open: 1.5,
  books: 1.5,
  dishes: 1.5,
  bottles: 1.5,
  groceries: 1.5,
  box: 1.5,
  linen: 1.5,
  vase: 1.5,
  clothes: 6,
};

type CompartmentType = keyof typeof COMPARTMENT_WEIGHTS;

export type Compartment = CompartmentType | { type: CompartmentType; weight: number };

interface CabinetOptions extends PartOptions {
  /** The overall size, including the base and the top. */
  size: Vec3;
  /** Columns from left to right, each with its compartments from top to bottom. */
  columns: Compartment[][];
  /** Relative column widths. Defaults to equal widths. */
  columnWeights?: number[];
  front?: Partial<FrontStyle>;
  legs?: LegStyle & { height: number };
  plinthHeight?: number;
  /** A separate slab on the carcass, or `'none'` for an open top that takes a sink. */
  top?: { material: Finish; thickness: number; overhang: number } | 'none';
  /** The height of a wall cabinet's bottom above the floor, which moves its door handles down. */
  elevation?: number;
}

interface Cell {
  type: CompartmentType;
  size: Vec3;
  /** The center of the cell's bottom face. */
  position: Vec3;
  handleSide: number;
}

/** Divides `length` in proportion to `weights`. Each start is measured from the beginning of `length`. */
function divideLength(length: number, weights: number[]): { start: number; length: number }[] {
  const unitLength = length / sumBy(weights, (weight) => weight);
  return weights.map((weight, index) => ({
    start: unitLength * sumBy(weights.slice(0, index), (previous) => previous),
    length: unitLength * weight,
  }));
}

function addCellContents(model: Model, { type, size: cellSize, position: [x, y, z] }: Cell): void {
  const [width, depth, height] = cellSize;
  const size: Vec3 = [width - PANEL_THICKNESS, depth - 0.06, height - PANEL_THICKNESS];
  const position: Vec3 = [x, y, z];
  if (type === 'books') addBookRow(model, { size, position: [x, y - Math.max(0, depth / 2 - 0.14), z] });
  if (type === 'dishes') addDishes(model, { size, position });
  if (type === 'bottles') addBottleRow(model, { size, position: [x, y - depth / 4, z] });
  if (type === 'groceries') addGroceries(model, { size, position });
  if (type === 'box') addStorageBox(model, { size: [size[0], depth, size[2]], position });
  if (type === 'vase')
    addVase(model, {
      radius: 0.065,
      height: Math.min(0.7 * height, 0.24),
      position: [x, y - depth / 6, z],
      material: pickRandom(model.random, [INDOOR_FINISHES.clay, FINISHES.teal, FINISHES.white]),
    });
  if (type === 'linen')
    addFoldedStack(model, {
      size: [Math.min(0.75 * width, 0.34), size[1]],
      position,
      materials: [FINISHES.sage, FINISHES.white, INDOOR_FINISHES.sky].slice(0, Math.floor(height / 0.07)),
    });
  if (type === 'clothes') {
    const railPosition: Vec3 = [x, y, z + height - 0.09];
    addRail(model, { length: width, radius: 0.012, position: railPosition, material: FINISHES.steel });
    addGarments(model, { length: width - 0.12, count: Math.round(width / 0.14), position: railPosition });
  }
}

function addGlazedShelves(model: Model, cell: Cell, material: Finish): void {
  const [width, depth, height] = cell.size;
  const [x, y, z] = cell.position;
  const shelfCount = Math.max(1, Math.round(height / 0.36));
  for (let index = 0; index < shelfCount; index++) {
    const shelfTop = z + (index * height) / shelfCount;
    if (index > 0)
      addBox(model, {
        size: [width, depth - 0.06, PANEL_THICKNESS],
        position: [x, y, shelfTop - PANEL_THICKNESS],
        material,
      });
    addCellContents(model, { ...cell, type: 'dishes', position: [x, y, shelfTop] });
  }
}

function addCell(model: Model, cell: Cell, { material, front, elevation = 0 }: CabinetOptions): void {
  const { type, handleSide } = cell;
  if (type !== 'drawer' && type !== 'door' && type !== 'mirror' && type !== 'glass') {
    addCellContents(model, cell);
    return;
  }
  const [width, depth, height] = cell.size;
  const [x, y, z] = cell.position;
  const centerHeight = z + height / 2;
  const style: FrontStyle = {
    profile: 'flat',
    material,
    handle: { shape: 'bar', material: FINISHES.blackMetal },
    ...front,
  };
  const size: Vec2 = [width - FRONT_GAP, height - FRONT_GAP];
  const position: Vec3 = [x, y - depth / 2, centerHeight];

  if (type === 'glass') addGlazedShelves(model, cell, material);
  else
    addFlatShape(model, {
      outline: createRectangle({ size: [width, height] }),
      position: [x, position[1] + 0.004, centerHeight],
      material: INDOOR_FINISHES.recess,
    });

  if (type === 'drawer') addDrawerFront(model, { style, size, position });
  else
    addDoorFront(model, {
      style: type === 'door' ? style : { ...style, profile: type },
      size,
      position,
      handleSide,
      elevation: elevation + centerHeight,
    });
}

/** Fills the carcass's interior, which starts at `bottom`, with dividers, shelves and fronts. */
function addColumns(
  model: Model,
  options: CabinetOptions,
  [width, depth, height]: Vec3,
  bottom: number,
): void {
  const { columns, columnWeights = columns.map(() => 1), material } = options;
  const dividerDepth = depth - PANEL_THICKNESS;
  const dividerHeight = options.top === 'none' ? height - SINK_CLEARANCE : height;
  divideLength(width, columnWeights).forEach((column, columnIndex) => {
    const left = column.start - width / 2;
    const x = left + column.length / 2;
    const isLastOfSeveral = columnIndex > 0 && columnIndex === columns.length - 1;
    const handleSide = columnIndex % 2 === 1 || isLastOfSeveral ? -1 : 1;
    if (columnIndex > 0)
      addBox(model, {
        size: [PANEL_THICKNESS, dividerDepth, dividerHeight],
        position: [left, 0, bottom],
        material,
      });

    const compartments = columns[columnIndex]
      .map((entry) =>
        typeof entry === 'string' ? { type: entry, weight: COMPARTMENT_WEIGHTS[entry] } : entry,
      )
      .reverse();
    divideLength(
      height,
      compartments.map(({ weight }) => weight),
    ).forEach((row, rowIndex) => {
      const z = bottom + row.start;
      if (rowIndex > 0)
        addBox(model, {
          size: [column.length, dividerDepth - 0.006, PANEL_THICKNESS],
          position: [x, 0, z - PANEL_THICKNESS],
          material,
        });
      addCell(
        model,
        {
          type: compartments[rowIndex].type,
          size: [column.length, depth, row.length],
          position: [x, 0, z],
          handleSide,
        },
        options,
      );
    });
  });
}

/** Adds a piece of case furniture: a carcass on a base, divided into doors, drawers and open shelves. */
export function addCabinet(model: Model, options: CabinetOptions): void {
  const { size, material, legs, plinthHeight = 0, top } = options;
  const [width, depth, height] = size;
  const slab = top === 'none' ? undefined : top;
  const bottom = legs?.height ?? plinthHeight;
  const carcassHeight = height - bottom - (slab?.thickness ?? 0);
  const innerWidth = width - 2 * PANEL_THICKNESS;
  const innerHeight = carcassHeight - (top ? 1 : 2) * PANEL_THICKNESS;
  const innerBottom = bottom + PANEL_THICKNESS;

  withTransform(model, options, () => {
    if (legs) addLegs(model, { ...legs, span: [width - 0.1, depth - 0.1] });
    if (plinthHeight)
      addBox(model, {
        size: [width, depth - PLINTH_SETBACK, plinthHeight],
        position: [0, PLINTH_SETBACK / 2, 0],
        material,
      });
    // Sides
    mirrorX(model, () =>
      addBox(model, {
        size: [PANEL_THICKNESS, depth, carcassHeight],
        position: [(width - PANEL_THICKNESS) / 2, 0, bottom],
        bevel: 0.003,
        material,
      }),
    );
    // Bottom
    addBox(model, { size: [innerWidth, depth, PANEL_THICKNESS], position: [0, 0, bottom], material });
    // Back
    addBox(model, {
      size: [innerWidth, PANEL_THICKNESS / 2, innerHeight],
      position: [0, depth / 2 - PANEL_THICKNESS / 4, innerBottom],
      material,
    });
    // Top
    if (!top)
      addBox(model, {
        size: [innerWidth, depth, PANEL_THICKNESS],
        position: [0, 0, height - PANEL_THICKNESS],
        material,
      });
    if (slab)
      addBox(model, {
        size: [width + 2 * slab.overhang, depth + slab.overhang, slab.thickness],
        position: [0, -slab.overhang / 2, height - slab.thickness],
        bevel: 0.006,
        material: slab.material,
      });
    addColumns(model, options, [innerWidth, depth, innerHeight], innerBottom);
  });
}

/** Adds a cabinet whose top supports other items. */
export function addLowCabinet(model: Model, options: CabinetOptions): void {
  addCabinet(model, options);
  setSurfaceHeight(model, options.size[2]);
}
