import {
  type Bounds,
  clampValue,
  getBounds,
  getPolygonEdges,
  getScanlineCrossings,
  type Point,
} from '@atrio/engine';
import { DataTexture, LinearFilter, Vector2, Vector4 } from 'three';

import type { PlanMap } from './planMap';

/**
 * Receives a run of cells in one row: the offsets in `PlanGrid.values` at which it starts and ends, and the
 * center of its first cell. A call for each cell would take most of the baking time.
 */
type SpanVisitor = (startOffset: number, endOffset: number, startX: number, y: number) => void;

interface Disc {
  center: Point;
  radius: number;
  limits?: Bounds;
}

/** The stored value that the shaders read as 1. */
export const MAX_CHANNEL_VALUE = 255;
export const CHANNEL_COUNT = 4;
/** The outermost cells stay 0, because the shaders repeat them outside the map. */
const BORDER_CELL_COUNT = 1;
const UNLIMITED_BOUNDS: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };
const FALLOFF_STEP_COUNT = 2048;
/** The weights of a disc at even steps of the squared distance from its center. */
const FALLOFF_WEIGHTS = Array.from({ length: FALLOFF_STEP_COUNT + 1 }, (_, step) => {
  const squaredDistance = step / FALLOFF_STEP_COUNT;
  return (1 - squaredDistance) ** 2 / (1 + 4 * squaredDistance);
});

/** A raster of RGBA cells over a plan area. */
export class PlanGrid {
  readonly cellSize: number;
  readonly values: Uint8ClampedArray;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly minX: number;
  private readonly minY: number;

  constructor(
    private readonly bounds: Bounds,
    minCellSize: number,
    maxCellsPerSide: number,
  ) {
    const width = bounds.maxX - bounds.minX;
    const depth = bounds.maxY - bounds.minY;
    this.cellSize = Math.max(minCellSize, Math.max(width, depth) / maxCellsPerSide);
    this.columnCount = Math.ceil(width / this.cellSize) + 2 * BORDER_CELL_COUNT;
    this.rowCount = Math.ceil(depth / this.cellSize) + 2 * BORDER_CELL_COUNT;
    this.minX = bounds.minX - BORDER_CELL_COUNT * this.cellSize;
    this.minY = bounds.minY - BORDER_CELL_COUNT * this.cellSize;
    this.values = new Uint8ClampedArray(this.columnCount * this.rowCount * CHANNEL_COUNT);
  }

  clone(): PlanGrid {
    const copy = new PlanGrid(this.bounds, this.cellSize, Infinity);
    copy.values.set(this.values);
    return copy;
  }

  /** Takes one channel from `source`, which has the same cells. */
  copyChannel(source: PlanGrid, channel: number): void {
    const { values } = this;
    const sourceValues = source.values;
    for (let index = channel, end = values.length; index < end; index += CHANNEL_COUNT)
      values[index] = sourceValues[index];
  }

  /** Returns the offset of the cell that contains `point`, or of a border cell if none does. */
  getCellOffset([x, y]: Point): number {
    const column = Math.floor((x - this.minX) / this.cellSize);
    const row = Math.floor((y - this.minY) / this.cellSize);
    const isInside = column >= 0 && column < this.columnCount && row >= 0 && row < this.rowCount;
    return isInside ? (row * this.columnCount + column) * CHANNEL_COUNT : 0;
  }

  visitBounds(bounds: Bounds, visitSpan: SpanVisitor): void {
    const firstColumn = this.getColumn(bounds.minX);
    const endColumn = this.getColumn(bounds.maxX);
    this.visitRows(bounds, (rowOffset, y) =>
      this.visitColumns(rowOffset, y, firstColumn, endColumn, visitSpan),
    );
  }

  /**
   * Visits the cells within `radius` of `center`, with a weight that falls smoothly from 1 to 0.
   * Cells outside `limits` are skipped.
   */
  visitDisc(
    { center: [centerX, centerY], radius, limits = UNLIMITED_BOUNDS }: Disc,
    visitCell: (offset: number, weight: number) => void,
  ): void {
    const rowRange = {
      minY: Math.max(centerY - radius, limits.minY),
      maxY: Math.min(centerY + radius, limits.maxY),
    };
    const firstColumn = this.getColumn(Math.max(centerX - radius, limits.minX));
    const endColumn = this.getColumn(Math.min(centerX + radius, limits.maxX));
    const toFalloffStep = (distance: number): number =>
      Math.round((distance / radius) ** 2 * FALLOFF_STEP_COUNT);
    const columnSteps: number[] = [];
    for (let column = firstColumn; column < endColumn; column++)
      columnSteps.push(toFalloffStep(this.getColumnX(column) - centerX));

    this.visitRows(rowRange, (rowOffset, y) => {
      const rowStep = toFalloffStep(y - centerY);
      let offset = rowOffset + firstColumn * CHANNEL_COUNT;
      for (let index = 0, end = columnSteps.length; index < end; index++, offset += CHANNEL_COUNT) {
        const step = rowStep + columnSteps[index];
        if (step < FALLOFF_STEP_COUNT) visitCell(offset, FALLOFF_WEIGHTS[step]);
      }
    });
  }

  /** Visits the cells inside `rings` by the even-odd rule. */
  visitRings(rings: Point[][], visitSpan: SpanVisitor): void {
    const edges = rings.flatMap(getPolygonEdges);
    this.visitRows(getBounds(rings[0]), (rowOffset, y) => {
      const crossings = getScanlineCrossings(edges, y);
      for (let index = 0; index < crossings.length; index += 2) {
        const firstColumn = this.getColumn(crossings[index]);
        this.visitColumns(rowOffset, y, firstColumn, this.getColumn(crossings[index + 1]), visitSpan);
      }
    });
  }

  createMap(minElevation: number, maxElevation: number): PlanMap {
    const { cellSize, columnCount, rowCount } = this;
    const texture = new DataTexture(new Uint8Array(this.values.buffer), columnCount, rowCount);
    texture.magFilter = LinearFilter;
    texture.minFilter = LinearFilter;
    texture.needsUpdate = true;
    return {
      texture,
      transform: new Vector4(this.minX, this.minY, 1 / (columnCount * cellSize), 1 / (rowCount * cellSize)),
      range: new Vector2(minElevation, maxElevation),
    };
  }

  /** Returns the first column inside the border whose center is beyond `x`. */
  private getColumn(x: number): number {
    const column = Math.round((x - this.minX) / this.cellSize);
    return clampValue(column, BORDER_CELL_COUNT, this.columnCount - BORDER_CELL_COUNT);
  }

  private getColumnX(column: number): number {
    return this.minX + (column + 0.5) * this.cellSize;
  }

  private visitRows(
    { minY, maxY }: Pick<Bounds, 'minY' | 'maxY'>,
    visitRow: (rowOffset: number, y: number) => void,
  ): void {
    const firstRow = Math.max(Math.round((minY - this.minY) / this.cellSize), BORDER_CELL_COUNT);
    const endRow = Math.min(
      Math.round((maxY - this.minY) / this.cellSize),
      this.rowCount - BORDER_CELL_COUNT,
    );
    for (let row = firstRow; row < endRow; row++)
      visitRow(row * this.columnCount * CHANNEL_COUNT, this.minY + (row + 0.5) * this.cellSize);
  }

  private visitColumns(
    rowOffset: number,
    y: number,
    firstColumn: number,
    endColumn: number,
    visitSpan: SpanVisitor,
  ): void {
    const startOffset = rowOffset + firstColumn * CHANNEL_COUNT;
    visitSpan(startOffset, rowOffset + endColumn * CHANNEL_COUNT, this.getColumnX(firstColumn), y);
  }
}

export function createEmptyPlanMap(minElevation: number = 0): PlanMap {
  return new PlanGrid(getBounds([[0, 0]]), 1, 1).createMap(minElevation, minElevation);
}
