import type { Bounds } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { createRaster, fillRuns, forEachRow, getRuns, type Mask, type Run } from './raster';

/** A 4-connected set of pixels. */
export interface Component extends Bounds {
  runs: Run[];
  area: number;
}

function findRoot(parents: number[], index: number): number {
  let root = index;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

function addRun(component: Component, run: Run): void {
  component.runs.push(run);
  component.area += run.end - run.start;
  component.minX = Math.min(component.minX, run.start);
  component.maxX = Math.max(component.maxX, run.end);
  component.maxY = run.row + 1;
}

/** Returns the components of the pixels that equal `value`, in the order of their first pixels. */
export function* findComponents(mask: Mask, value: number = 1): Stage<Component[]> {
  const runs: Run[] = [];
  const parents: number[] = [];
  const rowStartIndexes = [0];
  yield* forEachRow(mask.height, (row) => {
    const upperEndIndex = runs.length;
    let upperIndex = row > 0 ? rowStartIndexes[row - 1] : 0;
    for (const run of getRuns(mask, row, value)) {
      const runIndex = runs.length;
      runs.push(run);
      parents.push(runIndex);
      while (upperIndex < upperEndIndex && runs[upperIndex].end <= run.start) upperIndex++;
      for (let index = upperIndex; index < upperEndIndex && runs[index].start < run.end; index++) {
        parents[findRoot(parents, runIndex)] = findRoot(parents, index);
      }
    }
    rowStartIndexes.push(runs.length);
  });

  const componentsByRoot = new Map<number, Component>();
  yield* forEachRow(mask.height, (row) => {
    for (let index = rowStartIndexes[row]; index < rowStartIndexes[row + 1]; index++) {
      const root = findRoot(parents, index);
      let component = componentsByRoot.get(root);
      if (!component) {
        component = { runs: [], area: 0, minX: mask.width, minY: row, maxX: 0, maxY: row };
        componentsByRoot.set(root, component);
      }
      addRun(component, runs[index]);
    }
  });
  return [...componentsByRoot.values()];
}

/** Returns the longer side of `bounds`. */
export function getExtent({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

/** Returns the unset pixels of `mask` that are connected to its first unset pixel, which lies in the margin. */
export function* findExterior(mask: Mask): Stage<Mask> {
  const [background] = yield* findComponents(mask, 0);
  const exterior = createRaster(mask);
  fillRuns(exterior, background.runs);
  return exterior;
}
