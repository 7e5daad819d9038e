import {
  type Bounds,
  clampValue,
  getBounds,
  getPolygonEdges,
  getScanlineCrossings,
  type Point,
} from '@atrio/engine';
import { DataTexture, LinearFilter, Uniform, Vector2, Vector4 } from 'three';

/** Baked values over the plan, which the shaders look up by position. */
export interface PlanMap {
  texture: DataTexture;
  /** `(minX, minY, 1 / width, 1 / depth)` in meters. */
  transform: Vector4;
  /** The lowest and highest elevation that the map applies to. */
  range: Vector2;
}

/** Receives the offset of a cell's first channel in `PlanGrid.values`, and the cell's center. */
type CellVisitor = (offset: number, x: number, y: number) => void;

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

/** A raster of RGBA cells over a plan area. */
export class PlanGrid {
  readonly cellSize: number;
  readonly values: Uint8ClampedArray;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly minX: number;
  private readonly minY: number;

  constructor(bounds: Bounds, minCellSize: number, maxCellsPerSide: number) {
    const width = bounds.maxX - bounds.minX;
    const depth = bounds.maxY - bounds.minY;
    this.cellSize = Math.max(minCellSize, Math.max(width, depth) / maxCellsPerSide);
    this.columnCount = Math.ceil(width / this.cellSize) + 2 * BORDER_CELL_COUNT;
    this.rowCount = Math.ceil(depth / this.cellSize) + 2 * BORDER_CELL_COUNT;
    this.minX = bounds.minX - BORDER_CELL_COUNT * this.cellSize;
    this.minY = bounds.minY - BORDER_CELL_COUNT * this.cellSize;
    this.values = new Uint8ClampedArray(this.columnCount * this.rowCount * CHANNEL_COUNT);
  }

  /** Returns the offset of the cell that contains `point`, or of a border cell if none does. */
  getCellOffset([x, y]: Point): number {
    const column = Math.floor((x - this.minX) / this.cellSize);
    const row = Math.floor((y - this.minY) / this.cellSize);
    const isInside = column >= 0 && column < this.columnCount && row >= 0 && row < this.rowCount;
    return isInside ? (row * this.columnCount + column) * CHANNEL_COUNT : 0;
  }

  visitBounds(bounds: Bounds, visitCell: CellVisitor): void {
    this.visitRows(bounds, (row) => this.visitSpan(row, bounds.minX, bounds.maxX, visitCell));
  }

  /**
   * Visits the cells within `radius` of `center`, with a weight that falls smoothly from 1 to 0.
   * Cells outside `limits` are skipped.
   */
  visitDisc(
    { center: [centerX, centerY], radius, limits = UNLIMITED_BOUNDS }: Disc,
    visitCell: (offset: number, weight: number) => void,
  ): void {
    const { cellSize, columnCount } = this;
    const rowRange = {
      minY: Math.max(centerY - radius, limits.minY),
      maxY: Math.min(centerY + radius, limits.maxY),
    };
    // x and y are relative to the center, in multiples of the radius.
    const xStep = cellSize / radius;
    this.visitRows(rowRange, (row) => {
      const squaredY = ((this.minY + (row + 0.5) * cellSize - centerY) / radius) ** 2;
      const halfChord = radius * Math.sqrt(1 - squaredY);
      const firstColumn = this.getColumn(Math.max(centerX - halfChord, limits.minX));
      const endColumn = this.getColumn(Math.min(centerX + halfChord, limits.maxX));
      let x = (this.minX + (firstColumn + 0.5) * cellSize - centerX) / radius;
      for (let column = firstColumn; column < endColumn; column++, x += xStep) {
        const squaredDistance = x * x + squaredY;
        const falloff = 1 - squaredDistance;
        visitCell(
          (row * columnCount + column) * CHANNEL_COUNT,
          (falloff * falloff) / (1 + 4 * squaredDistance),
        );
      }
    });
  }

  /** Visits the cells inside `rings` by the even-odd rule. */
  visitRings(rings: Point[][], visitCell: CellVisitor): void {
    const edges = rings.flatMap(getPolygonEdges);
    this.visitRows(getBounds(rings[0]), (row) => {
      const y = this.minY + (row + 0.5) * this.cellSize;
      const crossings = getScanlineCrossings(edges, y);
      for (let index = 0; index < crossings.length; index += 2) {
        this.visitSpan(row, crossings[index], crossings[index + 1], visitCell);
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

  private visitRows({ minY, maxY }: Pick<Bounds, 'minY' | 'maxY'>, visitRow: (row: number) => void): void {
    const firstRow = Math.max(Math.round((minY - this.minY) / this.cellSize), BORDER_CELL_COUNT);
    const endRow = Math.min(
      Math.round((maxY - this.minY) / this.cellSize),
      this.rowCount - BORDER_CELL_COUNT,
    );
    for (let row = firstRow; row < endRow; row++) visitRow(row);
  }

  private visitSpan(row: number, startX: number, endX: number, visitCell: CellVisitor): void {
    const { cellSize, columnCount, minX } = this;
    const y = this.minY + (row + 0.5) * cellSize;
    for (
      let column = this.getColumn(startX), endColumn = this.getColumn(endX);
      column < endColumn;
      column++
    ) {
      visitCell((row * columnCount + column) * CHANNEL_COUNT, minX + (column + 0.5) * cellSize, y);
    }
  }
}

export function createEmptyPlanMap(minElevation: number = 0): PlanMap {
  return new PlanGrid(getBounds([[0, 0]]), 1, 1).createMap(minElevation, minElevation);
}

/** Returns the uniforms `<name>Map`, `<name>Transform` and `<name>Range`. */
export function getPlanMapUniforms(name: string, map: PlanMap): Record<string, Uniform> {
  return {
    [`${name}Map`]: new Uniform(map.texture),
    [`${name}Transform`]: new Uniform(map.transform),
    [`${name}Range`]: new Uniform(map.range),
  };
}
