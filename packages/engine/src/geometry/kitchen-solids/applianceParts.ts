import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Interval } from '../../foundation/math/interval';
import type { Point3 } from '../../foundation/math/point';
import { orientClockwise } from '../../foundation/math/polygon';
import { getUnitVector, offsetPoint } from '../../foundation/math/vector';
import { WORKTOP_HEIGHT, type KitchenUnit } from '../kitchen-runs/baseUnits';
import { HOOD_ELEVATION, WALL_UNIT_HEIGHTS } from '../kitchen-runs/kitchenLayout';
import {
  createExtent,
  createUnitBox,
  createUnitPrism,
  createUnitRods,
  getExtentCenter,
  insetExtent,
  type Extent,
  type Part,
  type UnitFrame,
} from '../kitchen-runs/unitFrame';
import { getCookingZones, getHobOutline, getSinkBowls, getZoneOutline } from '../kitchen-runs/worktopInserts';
import { createPrism } from '../solids/primitives';
import { createBarHandle, createDrawerFront, FRONT_THICKNESS, type FrontPlane } from './frontParts';

const STEEL = FIXTURE_APPEARANCES.steel.id;
const BRUSHED_STEEL = FIXTURE_APPEARANCES.brushedSteel.id;
const DARK_STEEL = FIXTURE_APPEARANCES.darkSteel.id;
const BLACK_GLASS = FIXTURE_APPEARANCES.blackGlass.id;

/** A hole in the worktop is this much larger than its bowl, so that the bowl's rim covers its edge. */
export const SINK_HOLE_MARGIN = 0.008;
const BOWL_BOTTOM = 0.73;

function createFaucet(frame: UnitFrame, center: number): Part[] {
  const [depth, radius, springHeight] = [0.075, 0.09, 1.14];
  const arch = [180, 157.5, 135, 112.5, 90, 67.5, 45, 22.5, 0].map((degrees): Point3 => [
    center,
    ...offsetPoint([depth + radius, springHeight], getUnitVector(degrees), radius),
  ]);
  const base: Point3 = [center, depth, WORKTOP_HEIGHT];
  return [
    ...createUnitRods(frame, [base, [center, depth, 0.98]], 0.022, BRUSHED_STEEL),
    ...createUnitRods(frame, [base, ...arch, [center, depth + 2 * radius, 1.09]], 0.012, BRUSHED_STEEL),
    ...createUnitRods(
      frame,
      [
        [center, depth, 0.955],
        [center - 0.045, depth, 0.955],
        [center - 0.07, depth, 1.03],
      ],
      0.007,
      BRUSHED_STEEL,
    ),
  ];
}

export function createSink(frame: UnitFrame, unit: KitchenUnit): Part[] {
  const rims = getSinkBowls(unit, 2 * SINK_HOLE_MARGIN);
  const bowls = getSinkBowls(unit).flatMap((bowl, index) => [
    createPrism({
      outline: { polygon: rims[index], holes: [orientClockwise(bowl)] },
      bottom: frame.elevation + BOWL_BOTTOM,
      top: frame.elevation + WORKTOP_HEIGHT + 0.004,
      materialId: BRUSHED_STEEL,
      topMaterialId: STEEL,
    }),
    createUnitPrism(frame, rims[index], [BOWL_BOTTOM - 0.01, BOWL_BOTTOM], BRUSHED_STEEL),
    createUnitPrism(
      frame,
      getZoneOutline({ center: getBoundsCenter(getBounds(bowl)), radius: 0.04 }),
      [BOWL_BOTTOM, BOWL_BOTTOM + 0.004],
      DARK_STEEL,
    ),
  ]);
  return [...bowls, ...createFaucet(frame, (unit.start + unit.end) / 2)];
}

export function createHob(frame: UnitFrame, unit: KitchenUnit): Part[] {
  const top = WORKTOP_HEIGHT + 0.007;
  const markHeights: Extent = [top, top + 0.002];
  const rings = getCookingZones(unit).map((zone) => ({
    polygon: getZoneOutline(zone),
    holes: [orientClockwise(getZoneOutline({ ...zone, radius: zone.radius - 0.005 }))],
  }));
  return [
    createUnitPrism(frame, getHobOutline(unit), [WORKTOP_HEIGHT, top], BLACK_GLASS),
    ...rings.map((ring) => createUnitPrism(frame, ring, markHeights, BRUSHED_STEEL)),
    createUnitBox(
      frame,
      { along: createExtent((unit.start + unit.end) / 2, 0.16), out: [0.535, 0.545], up: markHeights },
      BRUSHED_STEEL,
    ),
  ];
}

/** Returns a built-in oven whose control panel ends at `top`. */
export function createOven(plane: FrontPlane, unitExtent: Extent, [bottom, top]: Extent): Part[] {
  const { depth } = plane;
  const along = insetExtent(unitExtent, 0.003);
  const center = getExtentCenter(along);
  const out: Extent = [depth - FRONT_THICKNESS, depth];
  const inlay: Extent = [depth, depth + 0.003];
  const doorTop = top - 0.11;
  const knobHeight = top - 0.055;
  const [handleStart, handleEnd] = insetExtent(along, 0.05);
  return [
    createUnitBox(plane, { along, out, up: [doorTop + 0.005, top] }, STEEL),
    createUnitBox(
      plane,
      { along: createExtent(center, 0.15), out: inlay, up: createExtent(knobHeight, 0.04) },
      BLACK_GLASS,
    ),
    ...createExtent(center, 0.34).flatMap((distance) =>
      createUnitRods(
        plane,
        [
          [distance, depth, knobHeight],
          [distance, depth + 0.02, knobHeight],
        ],
        0.018,
        DARK_STEEL,
      ),
    ),
    createUnitBox(plane, { along, out, up: [bottom + 0.003, doorTop] }, BLACK_GLASS),
    createUnitBox(
      plane,
      { along: insetExtent(along, 0.08), out: inlay, up: [bottom + 0.08, doorTop - 0.12] },
      DARK_STEEL,
    ),
    ...createBarHandle(plane, [handleStart, doorTop - 0.05], [handleEnd, doorTop - 0.05], STEEL),
  ];
}

/** Returns a semi-integrated dishwasher: a control panel above a door that matches the other fronts. */
export function createDishwasher(plane: FrontPlane, along: Extent, [bottom, top]: Extent): Part[] {
  const { depth } = plane;
  const up: Extent = [top - 0.1, top];
  const createControl = (offset: number, width: number, height: number): Part =>
    createUnitBox(
      plane,
      {
        along: createExtent(getExtentCenter(along) + offset, width),
        out: [depth, depth + 0.003],
        up: createExtent(getExtentCenter(up), height),
      },
      BLACK_GLASS,
    );
  return [
    createUnitBox(
      plane,
      { along: insetExtent(along, 0.003), out: [depth - FRONT_THICKNESS, depth], up },
      STEEL,
    ),
    createControl(0, 0.11, 0.032),
    ...[-0.22, -0.18, -0.14, 0.22].map((offset) => createControl(offset, 0.022, 0.012)),
    ...createDrawerFront(plane, { along, up: [bottom, up[0]] }, 0.3),
  ];
}

/** Returns a canopy with a chimney up to `ceilingHeight`. */
export function createHood(frame: UnitFrame, { start, end }: Interval, ceilingHeight: number): Part[] {
  const along = insetExtent([start, end], 0.003);
  const center = getExtentCenter(along);
  const top = HOOD_ELEVATION + 0.07;
  return [
    createUnitBox(frame, { along, out: [0, 0.48], up: [HOOD_ELEVATION, top] }, STEEL),
    createUnitBox(
      frame,
      { along, out: [0.48, 0.485], up: insetExtent([HOOD_ELEVATION, top], 0.012) },
      BLACK_GLASS,
    ),
    createUnitBox(
      frame,
      { along: insetExtent(along, 0.05), out: [0.07, 0.42], up: [HOOD_ELEVATION - 0.005, HOOD_ELEVATION] },
      BRUSHED_STEEL,
    ),
    createUnitBox(
      frame,
      {
        along: createExtent(center, 0.26),
        out: [0, 0.25],
        up: [top, Math.max(ceilingHeight, WALL_UNIT_HEIGHTS.end)],
      },
      STEEL,
    ),
  ];
}
