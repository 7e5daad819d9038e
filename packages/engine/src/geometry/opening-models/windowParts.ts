import { FIXTURE_APPEARANCES, type WindowStyle } from '@atrio/catalog';

import { getBoundsCenter, getBoundsCorners } from '../../foundation/math/bounds';
import { createRectangle } from '../../foundation/math/polygon';
import { createFanBars, createGlassPart, createGlazingBars } from './glazingParts';
import { createDepthRange, type OpeningPart, type OpeningSize } from './openingPart';
import { getSpringHeight } from './openingProfile';
import {
  countDivisions,
  createPanel,
  createPanelPart,
  cropPanel,
  insetPanel,
  splitIntoColumns,
  splitIntoRows,
  type Panel,
} from './panel';
import { createStainedGlassParts } from './stainedGlassParts';

/** One glazed area inside the window's frame. */
interface Light {
  panel: Panel;
  centerDepth: number;
  isFanlight?: boolean;
}

const { sillStone, steel } = FIXTURE_APPEARANCES;
const FRAME_WIDTH = 0.035;
const FRAME_THICKNESS = 0.1;
const SASH_WIDTH = 0.04;
const SASH_THICKNESS = 0.04;
const MULLION_HALF_WIDTH = 0.022;
const MULLION_THICKNESS = 0.08;
const MAX_LIGHT_HEIGHT = 2.8;
const HANDLE = { width: 0.02, length: 0.12, projection: 0.04 };
const SILL = { thickness: 0.04, upstand: 0.012 };
export const SILL_PROJECTION = 0.045;
const SHUTTER = {
  maxWidth: 0.6,
  stileWidth: 0.05,
  thickness: 0.04,
  slatPitch: 0.11,
  slatGap: 0.035,
  materialId: 'paint-forest',
};

export function getWindowBayCount({ shape, operation, maxBayWidth }: WindowStyle, width: number): number {
  if (shape === 'ellipse') return 1;
  return Math.max(countDivisions(width, maxBayWidth), operation === 'sliding' ? 2 : 1);
}

export function getShutterWidth(windowWidth: number): number {
  return Math.min(windowWidth / 2, SHUTTER.maxWidth);
}

/** Divides the inside of the frame into lights. Sliding lights alternate between two tracks. */
function layOutLights(style: WindowStyle, inside: Panel, { width, height }: OpeningSize): Light[] {
  const bayCount = getWindowBayCount(style, width);
  const toTrackLight = (panel: Panel, index: number): Light => ({
    panel,
    centerDepth: ((index % 2 === 0 ? 1 : -1) * SASH_THICKNESS) / 2,
  });
  const toCenteredLight = (panel: Panel): Light => ({ panel, centerDepth: 0 });
  if (style.operation === 'sliding') return splitIntoColumns(inside, bayCount).map(toTrackLight);
  if (style.operation === 'sash') {
    return splitIntoColumns(inside, bayCount).flatMap((bay) => splitIntoRows(bay, 2).map(toTrackLight));
  }
  if (style.shape === 'roundArch') {
    const springHeight = getSpringHeight(style.shape, inside.bounds);
    const bays = splitIntoColumns(cropPanel(inside, { maxY: springHeight }), bayCount);
    return [
      ...bays.map(toCenteredLight),
      { panel: cropPanel(inside, { minY: springHeight }), centerDepth: 0, isFanlight: true },
    ];
  }
  const rowCount = style.glazing === 'clear' ? countDivisions(height, MAX_LIGHT_HEIGHT) : 1;
  return splitIntoRows(inside, rowCount).flatMap((row) =>
    splitIntoColumns(row, bayCount).map(toCenteredLight),
  );
}

function createLightParts({ panel, centerDepth, isFanlight }: Light, style: WindowStyle): OpeningPart[] {
  const isFixed = style.operation === 'fixed';
  const pane = insetPanel(panel, isFixed ? MULLION_HALF_WIDTH : SASH_WIDTH);
  const depth = createDepthRange(centerDepth, isFixed ? MULLION_THICKNESS : SASH_THICKNESS);
  const sash = createPanelPart(panel, depth, style.frameMaterialId, [pane]);
  if (style.glazing === 'stained') return [sash, ...createStainedGlassParts(pane)];
  const createBars = isFanlight ? createFanBars : createGlazingBars;
  const bars = style.glazing === 'gridded' ? createBars(pane, centerDepth, style.frameMaterialId) : [];
  return [sash, createGlassPart(pane, centerDepth), ...bars];
}

function createHandle({ panel: { bounds }, centerDepth }: Light, style: WindowStyle): OpeningPart {
  const [centerX, centerY] = getBoundsCenter(bounds);
  const isOnBottomRail = style.operation === 'sash' || style.operation === 'awning';
  const surfaceDepth = centerDepth + SASH_THICKNESS / 2;
  return {
    outline: isOnBottomRail
      ? createRectangle([centerX, bounds.minY + SASH_WIDTH / 2], HANDLE.length, HANDLE.width)
      : createRectangle([bounds.maxX - SASH_WIDTH / 2, centerY], HANDLE.width, HANDLE.length),
    depth: [surfaceDepth, surfaceDepth + HANDLE.projection],
    materialId: steel.id,
  };
}

function createSillBoard({ width, wallThickness }: OpeningSize): OpeningPart {
  return {
    outline: getBoundsCorners({
      minX: -SILL_PROJECTION,
      maxX: width + SILL_PROJECTION,
      minY: -SILL.thickness,
      maxY: SILL.upstand,
    }),
    depth: createDepthRange(0, wallThickness + 2 * SILL_PROJECTION),
    materialId: sillStone.id,
  };
}

/** Returns two louvered shutters, folded back against the outer face of the wall. */
function createShutters({ width, height, wallThickness }: OpeningSize): OpeningPart[] {
  const shutterWidth = getShutterWidth(width);
  const wallDepth = -wallThickness / 2;
  const backDepth = wallDepth - SHUTTER.thickness / 3;
  return [-shutterWidth, width].flatMap((minX) => {
    const shutter = createPanel('rectangle', {
      minX,
      maxX: minX + shutterWidth,
      minY: 2 * SILL.upstand,
      maxY: height,
    });
    const slats = splitIntoRows(
      insetPanel(shutter, SHUTTER.stileWidth),
      countDivisions(height, SHUTTER.slatPitch),
    );
    const gaps = slats.map((slat) => {
      const [, centerY] = getBoundsCenter(slat.bounds);
      return cropPanel(slat, { minY: centerY - SHUTTER.slatGap / 2, maxY: centerY + SHUTTER.slatGap / 2 });
    });
    return [
      createPanelPart(shutter, [backDepth, wallDepth], FIXTURE_APPEARANCES.darkFrame.id),
      createPanelPart(shutter, [wallDepth - SHUTTER.thickness, backDepth], SHUTTER.materialId, gaps),
    ];
  });
}

export function createWindowParts(style: WindowStyle, size: OpeningSize): OpeningPart[] {
  const hole = createPanel(style.shape, { minX: 0, minY: 0, maxX: size.width, maxY: size.height });
  const inside = insetPanel(hole, FRAME_WIDTH);
  const lights = layOutLights(style, inside, size);
  return [
    createPanelPart(hole, createDepthRange(0, FRAME_THICKNESS), style.frameMaterialId, [inside]),
    ...lights.flatMap((light) => createLightParts(light, style)),
    ...(style.operation === 'fixed' ? [] : [createHandle(lights[0], style)]),
    ...(style.hasSillBoard ? [createSillBoard(size)] : []),
    ...(style.hasShutters ? createShutters(size) : []),
  ];
}
