import { getPolygonEdges, type Point, runTask } from '@atrio/engine';
import sharp from 'sharp';

import {
  type Drawing,
  isolateDrawing,
} from '../../packages/importers/src/plan-recognition/ink/isolateDrawing';
import { runStage, type Stage } from '../../packages/importers/src/plan-recognition/math/stage';
import {
  createStrip,
  getStripPoint,
  sliceStrip,
  type Strip,
} from '../../packages/importers/src/plan-recognition/math/strip';
import type { OpeningCandidate } from '../../packages/importers/src/plan-recognition/openings/detectedOpening';
import {
  createRaster,
  type Mask,
  type Raster,
} from '../../packages/importers/src/plan-recognition/raster/raster';
import { rasterizeStrips } from '../../packages/importers/src/plan-recognition/raster/stripPixels';

export const PIXELS_PER_METER = 50;
const SIZE = { width: 400, height: 400 };

export function completeStage<Result>(stage: Stage<Result>): Result {
  return runTask(runStage(0, stage));
}

/** Returns the mask whose set pixels are the `#` characters of `rows`. */
export function parseMask(...rows: string[]): Mask {
  const data = new Uint8Array([...rows.join('')].map((character) => Number(character === '#')));
  return { width: rows[0].length, height: rows.length, data };
}

export function buildMask(strips: Strip[]): Mask {
  return completeStage(rasterizeStrips(createRaster(SIZE), strips, 0));
}

/** Returns a strip for each edge of `outline`, extended to fill the corners. */
export function buildStripLoop(outline: Point[], thickness: number = 10): Strip[] {
  return getPolygonEdges(outline).map(([start, end]) => {
    const strip = createStrip(start, end, thickness);
    return sliceStrip(strip, { along: { start: -thickness / 2, end: strip.length + thickness / 2 } });
  });
}

/** Returns the four walls of a room from (50, 100) to (350, 300): top, right, bottom and left. */
export function buildRoomStrips(): Strip[] {
  return buildStripLoop([
    [50, 100],
    [350, 100],
    [350, 300],
    [50, 300],
  ]);
}

/** Returns the ink of the SVG `elements`, which are thin black lines by default, on 400 × 400 pixels. */
export async function renderInk(elements: string): Promise<Raster> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}" fill="none" stroke="black" stroke-width="1.5">${elements}</svg>`;
  const opacities = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return { ...SIZE, data: new Uint8Array(opacities) };
}

export async function renderDrawing(elements: string): Promise<Drawing> {
  return completeStage(isolateDrawing(await renderInk(elements)));
}

/** Returns `[x1, y1, x2, y2, thickness]` in whole pixels for each strip, whatever its direction and index. */
export function describeStrips(strips: Strip[]): number[][] {
  const compareRows = (a: number[], b: number[]): number =>
    a.map((value, index) => value - b[index]).find(Boolean) ?? 0;
  return strips
    .map((strip) => {
      const ends = [0, strip.length].map((along) =>
        getStripPoint(strip, along).map((value) => Math.round(value) + 0),
      );
      return [...ends.sort(compareRows).flat(), Math.round(strip.thickness)];
    })
    .sort(compareRows);
}

/** A single leaf with its complete arc. */
export const DOOR_SYMBOL = { score: 3, strokes: [], hingeSide: 'start' as const, swingSign: 1, leafCount: 1 };

/** Returns a blank gap of 0.8 m between two jambs, unless `fields` differ. */
export function buildCandidate(fields: Partial<OpeningCandidate> = {}): OpeningCandidate {
  return {
    ...createStrip([100, 100], [140, 100], 10),
    lineCount: 0,
    cornerCount: 4,
    isOblique: false,
    ...fields,
  };
}
