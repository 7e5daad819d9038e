import { expandBounds, getBounds, getBoundsCorners, mergeBounds } from '../../../foundation/math/bounds';
import { divideInterval } from '../../../foundation/math/interval';
import type { Bounds, Point, Region } from '../../../foundation/math/point';
import { getPolygonArea, getPolygonEdges, orientCounterClockwise } from '../../../foundation/math/polygon';
import { normalizeDegrees, TOLERANCE } from '../../../foundation/math/scalar';
import type { Segment } from '../../../foundation/math/segment';
import { getDirection, getDistance, getVectorAngle, roundPoint } from '../../../foundation/math/vector';
import { getStairGeometry } from '../../../geometry/stairs/stairGeometry';
import { createWallAxis, getWallPoint } from '../../../geometry/walls/wallAxis';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Stair } from '../../../model/schemas/stairSchema';
import { clipToZone, intersectsZone, type Zone } from '../zones';

export interface StairPlacement {
  stair: Stair;
  /** The rectangle around the treads. */
  body: Zone;
  /** The standing room before the first step, and after the last one. */
  entry: Zone;
  exit: Zone;
  /** False if only `entry` or `exit` touches the wall, and the treads stand in the room. */
  isAgainstWall: boolean;
}

const QUARTER_TURNS = [90, 270, 0, 180];
const TURNS = ['left', 'right'] as const;
const LANDING_RADIUS = 0.4;
const WALL_GAP = 0.01;
/** Remains free beside a stair, so that it does not divide its room. */
const PASSAGE_WIDTH = 0.7;
const MIN_POSITION_STEP = 0.25;
const MAX_STEPS_PER_EDGE = 10;
const MAX_EDGE_COUNT = 6;

function isZoneInRegion(zone: Zone, { polygon, holes }: Region): boolean {
  return (
    getPolygonArea(clipToZone(polygon, zone)) > getPolygonArea(zone) - TOLERANCE &&
    !holes.some((hole) => intersectsZone(hole, zone))
  );
}

/** Slides `stair`, whose pose is in the frame of `edge`, along the inside of that edge of `region`. */
function getEdgePlacements(project: Project, stair: Stair, region: Region, edge: Segment): StairPlacement[] {
  const { outline, walkLine } = getStairGeometry(project, stair);
  const body = getBounds(outline);
  const entry = expandBounds(getBounds(walkLine.slice(0, 1)), LANDING_RADIUS);
  const exit = expandBounds(getBounds(walkLine.slice(-1)), LANDING_RADIUS);
  const extent = mergeBounds([body, entry, exit]);
  const slack = getDistance(...edge) - (extent.maxX - extent.minX) - 2 * WALL_GAP;
  if (slack <= 0) return [];

  const axis = createWallAxis(...edge);
  const rotation = normalizeDegrees(stair.rotation + getVectorAngle(getDirection(...edge)));
  const step = Math.max(MIN_POSITION_STEP, slack / MAX_STEPS_PER_EDGE);
  return [0, slack, ...divideInterval({ start: 0, end: slack }, step)].flatMap((offset) => {
    const toPlanPoint = ([x, y]: Point): Point =>
      getWallPoint(axis, WALL_GAP + offset + x - extent.minX, WALL_GAP + y - extent.minY);
    const toZone = (bounds: Bounds): Zone => getBoundsCorners(bounds).map(toPlanPoint);
    if (!isZoneInRegion(toZone({ ...extent, maxY: extent.maxY + PASSAGE_WIDTH }), region)) return [];
    const [x, y] = roundPoint(toPlanPoint([stair.x, stair.y]));
    return {
      stair: { ...stair, x, y, rotation },
      body: toZone(body),
      entry: toZone(entry),
      exit: toZone(exit),
      isAgainstWall: body.minY - extent.minY < TOLERANCE,
    };
  });
}

/** Returns the poses in which `stair` stands inside `region`, against one of its longest edges. */
export function getStairPlacements(project: Project, stair: Stair, region: Region): StairPlacement[] {
  const turns = stair.shape === 'straight' ? [stair.turn] : TURNS;
  const variants = QUARTER_TURNS.flatMap((rotation) => turns.map((turn) => ({ ...stair, rotation, turn })));
  return getPolygonEdges(orientCounterClockwise(region.polygon))
    .sort((a, b) => getDistance(...b) - getDistance(...a))
    .slice(0, MAX_EDGE_COUNT)
    .flatMap((edge) => variants.flatMap((variant) => getEdgePlacements(project, variant, region, edge)));
}
