import type { Point } from '../../foundation/math/point';
import { interpolateValue } from '../../foundation/math/scalar';
import { getUnitVector, getVectorAngle, offsetPoint } from '../../foundation/math/vector';
import { getWallDirection, getWallPoint } from '../walls/wallAxis';
import type { KitchenUnit } from './baseUnits';
import { createExtent, getUnitRectangle, insetExtent, type Extent } from './unitFrame';

const MAX_BOWL_WIDTH = 0.56;
const MIN_DOUBLE_SINK_WIDTH = 0.88;
const BOWL_DEPTHS: Extent = [0.14, 0.53];
const CIRCLE_STEP_DEGREES = 15;

export interface CookingZone {
  center: Point;
  radius: number;
}

/** Returns the outlines of the bowls of a sink unit, enlarged by `margin`. A wide unit has two. */
export function getSinkBowls({ leg, start, end }: KitchenUnit, margin: number = 0): Point[][] {
  const center = (start + end) / 2;
  const width = end - start - 0.14;
  const extents: Extent[] =
    end - start < MIN_DOUBLE_SINK_WIDTH
      ? [createExtent(center, Math.min(width, MAX_BOWL_WIDTH))]
      : [
          [center - width / 2, center - 0.025],
          [center + 0.025, center + width / 2],
        ];
  const radius = 0.05;
  const angle = getVectorAngle(getWallDirection(leg));
  return extents.map((along) =>
    getUnitRectangle(leg, {
      along: insetExtent(along, radius),
      out: insetExtent(BOWL_DEPTHS, radius),
    }).flatMap((corner, index) =>
      [0, 30, 60, 90].map((degrees) =>
        offsetPoint(corner, getUnitVector(angle + 180 + 90 * index + degrees), radius + margin),
      ),
    ),
  );
}

export function getHobOutline({ leg, start, end }: KitchenUnit): Point[] {
  return getUnitRectangle(leg, { along: insetExtent([start, end], 0.02), out: [0.06, 0.57] });
}

export function getCookingZones({ leg, start, end }: KitchenUnit): CookingZone[] {
  return [
    { ratio: 0.28, depth: 0.19, radius: 0.095 },
    { ratio: 0.72, depth: 0.18, radius: 0.07 },
    { ratio: 0.28, depth: 0.41, radius: 0.07 },
    { ratio: 0.72, depth: 0.4, radius: 0.095 },
  ].map(({ ratio, depth, radius }) => ({
    center: getWallPoint(leg, interpolateValue(start, end, ratio), depth),
    radius,
  }));
}

export function getZoneOutline({ center, radius }: CookingZone): Point[] {
  return Array.from({ length: 360 / CIRCLE_STEP_DEGREES }, (_, index) =>
    offsetPoint(center, getUnitVector(index * CIRCLE_STEP_DEGREES), radius),
  );
}
