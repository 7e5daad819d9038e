import { hashIntegers, hashSigned, wrapValue } from './noise';
import type { PatternContext } from './texel';

/** The brick, board, tile or stone that contains a texture coordinate. */
export interface Cell {
  id: number;
  /** Distance to the nearest joint, in meters. */
  edgeDistance: number;
  /** Position inside the cell's bounding box, in [0, 1]. */
  localU: number;
  localV: number;
  /** True if the cell's long axis runs along v. */
  isRotated: boolean;
}

export type Layout = (context: PatternContext) => (u: number, v: number) => Cell;

const CELL_ID_STRIDE = 1009;

function createRectangularCell(
  id: number,
  localU: number,
  localV: number,
  width: number,
  height: number,
): Cell {
  const edgeDistance = Math.min(Math.min(localU, 1 - localU) * width, Math.min(localV, 1 - localV) * height);
  return { id, edgeDistance, localU, localV, isRotated: false };
}

interface Interval {
  index: number;
  ratio: number;
  /** Length as a fraction of the tile. */
  length: number;
}

/** Finds `position` among `count` periodic intervals whose boundaries shift by up to `jitter` / 2 intervals. */
function findInterval(position: number, count: number, jitter: number, seed: number): Interval {
  const scaledPosition = position * count;
  const getBoundary = (index: number): number =>
    index + (hashSigned(wrapValue(index, count), seed) * jitter) / 2;
  let index = Math.floor(scaledPosition);
  if (scaledPosition < getBoundary(index)) index -= 1;
  else if (scaledPosition >= getBoundary(index + 1)) index += 1;
  const length = getBoundary(index + 1) - getBoundary(index);
  return {
    index: wrapValue(index, count),
    ratio: (scaledPosition - getBoundary(index)) / length,
    length: length / count,
  };
}

interface CourseOptions {
  /** Cell size in meters. Without a `length`, a course has no cross joints. */
  length?: number;
  height: number;
  bond?: 'running' | 'stack' | 'random';
  /** Irregularity of the cell sizes, in [0, 1). */
  lengthJitter?: number;
  heightJitter?: number;
}

/** Horizontal courses of rectangular cells. */
export function createCourseLayout({
  length,
  height,
  bond = 'running',
  lengthJitter = 0,
  heightJitter = 0,
}: CourseOptions): Layout {
  return ({ tileSize, seed }) => {
    // A running bond repeats every two courses.
    const rowCount =
      bond === 'running' ? 2 * Math.round(tileSize / height / 2) : Math.round(tileSize / height);
    return (u, v) => {
      const row = findInterval(v, rowCount, heightJitter, seed);
      if (length === undefined)
        return createRectangularCell(row.index, 0.5, row.ratio, Infinity, row.length * tileSize);

      const columnCount = Math.round(tileSize / length);
      const rowOffset = { running: (row.index % 2) / 2, stack: 0, random: hashIntegers(row.index, seed, 1) }[
        bond
      ];
      const column = findInterval(
        u + rowOffset / columnCount,
        columnCount,
        lengthJitter,
        seed + row.index + 1,
      );
      const id = row.index * CELL_ID_STRIDE + column.index;
      return createRectangularCell(
        id,
        column.ratio,
        row.ratio,
        column.length * tileSize,
        row.length * tileSize,
      );
    };
  };
}

export function createGridLayout(cellSize: number): Layout {
  return createCourseLayout({ length: cellSize, height: cellSize, bond: 'stack' });
}

/** Swaps the axes of `layout`, which turns horizontal courses into vertical ones. */
export function transposeLayout(layout: Layout): Layout {
  return (context) => {
    const findCell = layout(context);
    return (u, v) => ({ ...findCell(v, u), isRotated: true });
  };
}

/** The pattern repeats every `2 × aspectRatio × width` meters, which must divide the tile size. */
export function createHerringboneLayout({
  width,
  aspectRatio,
}: {
  width: number;
  aspectRatio: number;
}): Layout {
  return ({ tileSize }) => {
    const gridSize = Math.round(tileSize / width);
    const length = width * aspectRatio;
    const getId = (column: number, row: number): number =>
      wrapValue(row, gridSize) * CELL_ID_STRIDE + wrapValue(column, gridSize);
    return (u, v) => {
      const x = u * gridSize;
      const y = v * gridSize;
      const column = Math.floor(x);
      const row = Math.floor(y);
      const diagonal = wrapValue(column - row, 2 * aspectRatio);
      if (diagonal < aspectRatio) {
        const startColumn = column - diagonal;
        return createRectangularCell(
          getId(startColumn, row),
          (x - startColumn) / aspectRatio,
          y - row,
          length,
          width,
        );
      }
      const startRow = row - (2 * aspectRatio - 1 - diagonal);
      const cell = createRectangularCell(
        getId(column, startRow),
        (y - startRow) / aspectRatio,
        x - column,
        length,
        width,
      );
      return { ...cell, isRotated: true };
    };
  };
}

/** Squares of parallel strips whose direction alternates. */
export function createBasketLayout({
  squareSize,
  stripCount,
}: {
  squareSize: number;
  stripCount: number;
}): Layout {
  const horizontalLayout = createCourseLayout({
    length: squareSize,
    height: squareSize / stripCount,
    bond: 'stack',
  });
  return (context) => {
    const squareCount = Math.round(context.tileSize / squareSize);
    const findHorizontalCell = horizontalLayout(context);
    const findVerticalCell = transposeLayout(horizontalLayout)(context);
    return (u, v) => {
      const isEvenSquare = (Math.floor(u * squareCount) + Math.floor(v * squareCount)) % 2 === 0;
      return isEvenSquare ? findHorizontalCell(u, v) : findVerticalCell(u, v);
    };
  };
}

interface VoronoiOptions {
  /** Mean cell size in meters. */
  length: number;
  height: number;
  /** 0 gives regular hexagons and 1 gives random polygons. */
  jitter: number;
}

export function createVoronoiLayout({ length, height, jitter }: VoronoiOptions): Layout {
  return ({ tileSize, seed }) => {
    const columnCount = Math.round(tileSize / length);
    const rowCount = 2 * Math.round(tileSize / height / 2);
    const rowSpacing = Math.sqrt(3) / 2;

    /** Returns the sites around (u, v), relative to it, in a space where unjittered cells are regular. */
    function getNearbySites(
      u: number,
      v: number,
    ): { id: number; x: number; y: number; squaredDistance: number }[] {
      const sites = [];
      for (let row = Math.floor(v * rowCount) - 1; row <= Math.floor(v * rowCount) + 2; row++) {
        for (
          let column = Math.floor(u * columnCount) - 1;
          column <= Math.floor(u * columnCount) + 2;
          column++
        ) {
          const id = wrapValue(row, rowCount) * CELL_ID_STRIDE + wrapValue(column, columnCount);
          const x = column - wrapValue(row, 2) / 2 + (hashSigned(id, seed, 1) * jitter) / 2 - u * columnCount;
          const y = (row + (hashSigned(id, seed, 2) * jitter) / 2 - v * rowCount) * rowSpacing;
          sites.push({ id, x, y, squaredDistance: x * x + y * y });
        }
      }
      return sites;
    }

    return (u, v) => {
      const sites = getNearbySites(u, v);
      const nearest = sites.reduce((best, site) =>
        site.squaredDistance < best.squaredDistance ? site : best,
      );
      const bisectorDistances = sites
        .filter((site) => site !== nearest)
        .map(
          (site) =>
            (site.squaredDistance - nearest.squaredDistance) /
            (2 * Math.sqrt((site.x - nearest.x) ** 2 + (site.y - nearest.y) ** 2)),
        );
      const edgeDistance = Math.min(...bisectorDistances) * Math.min(length, height);
      return {
        id: nearest.id,
        edgeDistance,
        localU: 0.5 - nearest.x,
        localV: 0.5 - nearest.y,
        isRotated: false,
      };
    };
  };
}
