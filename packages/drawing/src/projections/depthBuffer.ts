import { type Bounds, clampValue, type Point } from '@atrio/engine';

import type { Facet } from './facet';

const SAMPLE_COUNT = 50_000;

/** The nearest depth at each point of a square grid. It finds what is wholly hidden before any exact test. */
export class DepthBuffer {
  /** Distance between adjacent samples, in meters. */
  readonly spacing: number;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly depths: Float64Array;

  constructor(private readonly bounds: Bounds) {
    const width = bounds.maxX - bounds.minX;
    const height = bounds.maxY - bounds.minY;
    this.spacing = Math.sqrt((width * height) / SAMPLE_COUNT);
    this.columnCount = Math.ceil(width / this.spacing) + 1;
    this.rowCount = Math.ceil(height / this.spacing) + 1;
    this.depths = new Float64Array(this.columnCount * this.rowCount).fill(Infinity);
  }

  addFacet({ points, normal, offset, minY, maxY }: Facet): void {
    const { bounds, spacing, depths, columnCount } = this;
    const depthStep = (-normal[0] / normal[2]) * spacing;
    const lastRow = Math.min(Math.floor((maxY - bounds.minY) / spacing), this.rowCount - 1);
    for (let row = Math.max(Math.ceil((minY - bounds.minY) / spacing), 0); row <= lastRow; row++) {
      const y = bounds.minY + row * spacing;
      let startX = Infinity;
      let endX = -Infinity;
      for (let index = 0, a = points[points.length - 1]; index < points.length; a = points[index++]) {
        const b = points[index];
        if (a[1] > y === b[1] > y) continue;
        const x = a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]);
        if (x < startX) startX = x;
        if (x > endX) endX = x;
      }
      const firstColumn = Math.max(Math.ceil((startX - bounds.minX) / spacing), 0);
      const lastColumn = Math.min(Math.floor((endX - bounds.minX) / spacing), columnCount - 1);
      let depth = (offset - normal[0] * (bounds.minX + firstColumn * spacing) - normal[1] * y) / normal[2];
      for (
        let index = row * columnCount + firstColumn, last = row * columnCount + lastColumn;
        index <= last;
        index++
      ) {
        if (depth < depths[index]) depths[index] = depth;
        depth += depthStep;
      }
    }
  }

  /** Returns true if every sample in and adjacent to `area` is nearer than `depth`. */
  isHidden(area: Bounds, depth: number): boolean {
    const { depths, columnCount } = this;
    const firstColumn = Math.floor(this.getColumn(area.minX));
    const lastColumn = Math.ceil(this.getColumn(area.maxX));
    const firstRow = Math.floor(this.getRow(area.minY));
    // The top of a partly hidden area is the most likely to be exposed.
    for (let row = Math.ceil(this.getRow(area.maxY)); row >= firstRow; row--) {
      for (
        let index = row * columnCount + firstColumn, last = row * columnCount + lastColumn;
        index <= last;
        index++
      ) {
        if (depths[index] >= depth) return false;
      }
    }
    return true;
  }

  /** Returns the depth of the sample nearest to `point`. It is Infinity against the sky. */
  getDepth(point: Point): number {
    return this.depths[
      Math.round(this.getRow(point[1])) * this.columnCount + Math.round(this.getColumn(point[0]))
    ];
  }

  private getColumn(x: number): number {
    return clampValue((x - this.bounds.minX) / this.spacing, 0, this.columnCount - 1);
  }

  private getRow(y: number): number {
    return clampValue((y - this.bounds.minY) / this.spacing, 0, this.rowCount - 1);
  }
}
