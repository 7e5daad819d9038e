import { createCustomMaterialId, FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';

import { getBoundsCorners } from '../../foundation/math/bounds';
import type { Point, Point3 } from '../../foundation/math/point';
import { orientClockwise } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getLeftNormal, interpolatePoint, scaleVector } from '../../foundation/math/vector';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import { getSpanInterval, getSpanOutline, type KitchenSpan } from '../kitchen-runs/kitchenSpans';
import {
  createExtent,
  createUnitBox,
  createUnitPrism,
  createUnitRods,
  getExtentCenter,
  insetExtent,
  type Extent,
  type Part,
  type UnitBox,
  type UnitFrame,
} from '../kitchen-runs/unitFrame';
import { getFaceNormal } from '../solids/faces';
import { createExtrusion } from '../solids/primitives';
import { getWallDirection, getWallPoint } from '../walls/wallAxis';

/** The plane of a row of fronts. */
export interface FrontPlane extends UnitFrame {
  run: KitchenRun;
  /** From the wall to the face of the fronts. */
  depth: number;
}

type FrontArea = Omit<UnitBox, 'out'>;

export const FRONT_THICKNESS = 0.02;
export const SHADES = { bead: 0.76, gap: 0.38 };
const JOINT_WIDTH = 0.005;
const RAIL_WIDTH = 0.06;
const BEAD_WIDTH = 0.008;
const PANEL_RECESS = 0.006;
const MIN_FRAMED_SIZE = 0.2;
const MAX_DOOR_WIDTH = 0.7;
const HANDLE_LENGTH = 0.16;
const HANDLE_PROJECTION = 0.028;

const HANDLE_MATERIAL_IDS: Record<KitchenRun['frontStyle'], string> = {
  shaker: FIXTURE_APPEARANCES.brass.id,
  flat: FIXTURE_APPEARANCES.steel.id,
};

/** Returns the id of the color of the fronts of `run`, multiplied by `brightness`. */
export function getShadeId({ frontMaterialId }: KitchenRun, brightness: number): string {
  const color = getAppearance(frontMaterialId).color.replace(/\w\w/g, (channel) =>
    Math.round(parseInt(channel, 16) * brightness)
      .toString(16)
      .padStart(2, '0'),
  );
  return createCustomMaterialId({ color }, 'shade');
}

function insetArea({ along, up }: FrontArea, margin: number): FrontArea {
  return { along: insetExtent(along, margin), up: insetExtent(up, margin) };
}

/** Returns the border of `area`, `width` meters wide. */
function createBorder(
  { leg, elevation }: UnitFrame,
  area: FrontArea,
  width: number,
  out: Extent,
  materialId: string,
): Part {
  const getRing = ({ along, up }: FrontArea): Point3[] =>
    getBoundsCorners({ minX: along[0], maxX: along[1], minY: up[0], maxY: up[1] }).map(
      ([distance, height]) => [...getWallPoint(leg, distance, out[0]), elevation + height],
    );
  return createExtrusion({
    profile: getRing(area),
    holes: [getRing(insetArea(area, width)).reverse()],
    offset: [...scaleVector(getLeftNormal(getWallDirection(leg)), out[1] - out[0]), 0],
    materialId,
  });
}

function setUprightGrain(part: Part): Part {
  return part.map((face) =>
    Math.abs(getFaceNormal(face)[2]) < TOLERANCE ? { ...face, textureAxis: [0, 0, 1] } : face,
  );
}

/**
 * Returns a door or drawer front without a handle. Darker borders fill its joint and surround its panel, because the
 * scene's light casts no shadow into such narrow gaps.
 */
export function createFront(plane: FrontPlane, area: FrontArea): Part[] {
  const { run, depth } = plane;
  const leaf = insetArea(area, JOINT_WIDTH / 2);
  const out: Extent = [depth - FRONT_THICKNESS, depth];
  const joint = createBorder(
    plane,
    area,
    JOINT_WIDTH / 2,
    [depth - 0.004, depth - 0.001],
    getShadeId(run, SHADES.gap),
  );
  const isFramed =
    run.frontStyle === 'shaker' && [leaf.along, leaf.up].every(([min, max]) => max - min > MIN_FRAMED_SIZE);
  if (!isFramed) return [joint, setUprightGrain(createUnitBox(plane, { ...leaf, out }, run.frontMaterialId))];

  const panel = insetArea(leaf, RAIL_WIDTH);
  const panelDepth = depth - PANEL_RECESS;
  return [
    joint,
    setUprightGrain(createBorder(plane, leaf, RAIL_WIDTH, out, run.frontMaterialId)),
    setUprightGrain(createUnitBox(plane, { ...panel, out: [out[0], panelDepth] }, run.frontMaterialId)),
    createBorder(plane, panel, BEAD_WIDTH, [panelDepth, depth - 0.002], getShadeId(run, SHADES.bead)),
  ];
}

/** Returns a bar on two posts. `start` and `end` are along the leg and above the floor. */
export function createBarHandle(
  plane: FrontPlane,
  start: Point,
  end: Point,
  materialId: string = HANDLE_MATERIAL_IDS[plane.run.frontStyle],
): Part[] {
  const getPoint = (ratio: number, projection: number): Point3 => {
    const [along, up] = interpolatePoint(start, end, ratio);
    return [along, plane.depth + projection, up];
  };
  return [
    ...createUnitRods(
      plane,
      [getPoint(0, HANDLE_PROJECTION), getPoint(1, HANDLE_PROJECTION)],
      0.006,
      materialId,
    ),
    ...[0.12, 0.88].flatMap((ratio) =>
      createUnitRods(plane, [getPoint(ratio, 0), getPoint(ratio, HANDLE_PROJECTION)], 0.004, materialId),
    ),
  ];
}

/** Returns a front with a handle along its top, as a drawer or a dishwasher has. */
export function createDrawerFront(
  plane: FrontPlane,
  area: FrontArea,
  handleLength: number = HANDLE_LENGTH,
): Part[] {
  const [start, end] = createExtent(getExtentCenter(area.along), handleLength);
  const isShallow = area.up[1] - area.up[0] < MIN_FRAMED_SIZE;
  const height = isShallow ? getExtentCenter(area.up) : area.up[1] - RAIL_WIDTH / 2;
  return [...createFront(plane, area), ...createBarHandle(plane, [start, height], [end, height])];
}

/** Returns one door with its handle at `along[handleIndex]`, or a pair if `area` is wide. */
export function createDoorFronts(
  plane: FrontPlane,
  area: FrontArea,
  handleHeight: number,
  handleIndex: number,
): Part[] {
  const { along, up } = area;
  if (along[1] - along[0] > MAX_DOOR_WIDTH) {
    const center = getExtentCenter(along);
    return [
      ...createDoorFronts(plane, { along: [along[0], center], up }, handleHeight, 1),
      ...createDoorFronts(plane, { along: [center, along[1]], up }, handleHeight, 0),
    ];
  }
  const distance = insetExtent(along, (RAIL_WIDTH + JOINT_WIDTH) / 2)[handleIndex];
  const [bottom, top] = createExtent(handleHeight, HANDLE_LENGTH);
  return [...createFront(plane, area), ...createBarHandle(plane, [distance, bottom], [distance, top])];
}

export function getFrontExtent(span: KitchenSpan, { depth }: FrontPlane): Extent {
  const { start, end } = getSpanInterval(span, depth);
  return [start, end];
}

export function createCarcass(plane: FrontPlane, span: KitchenSpan, up: Extent, holes: Point[][] = []): Part {
  const polygon = getSpanOutline(span, plane.depth - FRONT_THICKNESS);
  return setUprightGrain(
    createUnitPrism(plane, { polygon, holes: holes.map(orientClockwise) }, up, plane.run.frontMaterialId),
  );
}
