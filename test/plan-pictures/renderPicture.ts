import { createFloorPlan, formatSvgElements } from '@atrio/drawing';
import {
  createRandom,
  getBounds,
  getBoundsCenter,
  getWallSegment,
  type Point,
  type Project,
  rotatePoint,
} from '@atrio/engine';
import type { PlanImage } from '@atrio/importers';
import sharp from 'sharp';

/** Style sheets for the layers of a plan. Lengths are in meters. */
const STYLE_SHEETS = {
  solid: '.walls path { fill: black }',
  colored: '.walls path { fill: darkorange; stroke: none }',
  gray: '.walls path { fill: silver }',
  doubleLine: 'g.walls path { fill: white; stroke-width: 0.035 }',
  fineDoubleLine: '.walls path { fill: white }',
  hatched: '.walls path { fill: url(#hatching) }',
  filledRooms: '.walls path { fill: navy } .rooms path { fill: wheat }',
  blueprint: '.paper { fill: midnightblue } path[stroke] { stroke: white } .walls path, text { fill: white }',
};

export interface PictureOptions {
  style?: keyof typeof STYLE_SHEETS;
  /** Counter-clockwise, in degrees. */
  rotation?: number;
  /** The opacity that a shadow reaches at the right edge. */
  shadowOpacity?: number;
  /** In pixels. */
  width?: number;
}

export interface PlanPicture {
  image: PlanImage;
  metersPerPixel: number;
  /** Returns the point of the project that a position in pixels shows. */
  toProjectPoint: (pixel: Point) => Point;
}

/** In meters. */
const SHEET_SIZE = { width: 14, height: 10.5 };
const NOISE_AMPLITUDE = 6;
const JPEG_QUALITY = 80;

/** Rasterizes the SVG `elements`, with the artifacts of JPEG compression and seeded noise. */
export async function renderSvg(
  elements: string,
  width: number = 800,
  height: number = 600,
): Promise<PlanImage> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  const pixels = new Uint8ClampedArray(await sharp(jpeg).ensureAlpha().raw().toBuffer());
  const getRandom = createRandom('noise');
  for (let index = 0; index < pixels.length; index += 4) {
    const noise = getRandom(-NOISE_AMPLITUDE, NOISE_AMPLITUDE);
    for (let channel = 0; channel < 3; channel++) pixels[index + channel] += noise;
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

const SHEET_DEFINITIONS = `<defs>
  <pattern id="hatching" width="0.1" height="0.1" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
    <rect width="0.1" height="0.1" fill="white"/><rect width="0.02" height="0.1"/>
  </pattern>
  <linearGradient id="shadow"><stop stop-opacity="0"/><stop offset="1"/></linearGradient>
</defs>`;
const TITLE_AND_COMPASS = `<text x="-6.5" y="-4.7" font-size="0.45" font-weight="bold">THIRD FLOOR, 62 m²</text>
  <circle cx="6.3" cy="-4.5" r="0.45" stroke="black" stroke-width="0.08"/>
  <path d="M6.3 -5.1L6.5 -4.2H6.1Z" style="fill: black"/>`;

/** Draws the first floor of `project` like a listing: with furniture, labels, dimensions, a title and a compass. */
export async function renderPlanPicture(
  project: Project,
  { style = 'solid', rotation = 0, shadowOpacity = 0, width = 800 }: PictureOptions = {},
): Promise<PlanPicture> {
  const metersPerPixel = SHEET_SIZE.width / width;
  const height = Math.round(SHEET_SIZE.height / metersPerPixel);
  const center = getBoundsCenter(getBounds(project.walls.flatMap(getWallSegment)));
  const primitives = createFloorPlan(project, project.floors[0].id, {
    dimensionMode: 'walls',
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.25,
    getRoomName: () => 'BEDROOM',
  });
  const elements = `${SHEET_DEFINITIONS}
    <style>
      .paper { fill: white } text { fill: black; font-family: sans-serif }
      path { fill: none } path[stroke] { stroke: black; stroke-width: 0.018; stroke-dasharray: none }
      ${STYLE_SHEETS[style]}
    </style>
    <rect class="paper" width="100%" height="100%"/>
    <g fill="none" transform="translate(${width / 2} ${height / 2}) scale(${1 / metersPerPixel})">
      ${TITLE_AND_COMPASS}
      <g transform="rotate(${-rotation}) translate(${-center[0]} ${center[1]})">
        ${primitives.map((primitive) => `<g class="${primitive.layer}">${formatSvgElements(primitive)}</g>`).join('')}
      </g>
    </g>
    <rect width="100%" height="100%" fill="url(#shadow)" opacity="${shadowOpacity}"/>`;
  return {
    image: await renderSvg(elements, width, height),
    metersPerPixel,
    toProjectPoint: ([column, row]) =>
      rotatePoint(
        [center[0] + (column - width / 2) * metersPerPixel, center[1] - (row - height / 2) * metersPerPixel],
        -rotation,
        center,
      ),
  };
}
