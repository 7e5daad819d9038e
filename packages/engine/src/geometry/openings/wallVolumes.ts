import { getIntervalLength, subtractIntervals, type Interval } from '../../foundation/math/interval';
import { getVectorAngle } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { Volume } from '../objects/volume';
import { getWallDirection, getWallLength, getWallPoint } from '../walls/wallAxis';
import { getBuiltOpenings } from './doorLevels';
import { getOpeningInterval } from './openingQueries';

/** The depth in meters that stays free in front of an opening. */
const OPENING_CLEARANCES: Record<Opening['kind'], number> = { door: 0.7, window: 0.3 };
/** A wall continues down to the floor of a sunken room. */
const WALL_FOOT_DEPTH = 2;
const CASING_WIDTH = 0.08;

export function createWallVolume(
  wall: Wall,
  interval: Interval = { start: 0, end: getWallLength(wall) },
): Volume {
  const [x, y] = getWallPoint(wall, (interval.start + interval.end) / 2);
  const rotation = getVectorAngle(getWallDirection(wall));
  return {
    x,
    y,
    z: -WALL_FOOT_DEPTH,
    rotation,
    width: getIntervalLength(interval),
    depth: wall.thickness,
    height: wall.height + WALL_FOOT_DEPTH,
  };
}

/** Returns the parts of `wall` beside the openings that are high enough for `volume`, as a window is for a vase. */
export function getWallVolumes(project: Project, wall: Wall, { z, height }: Volume): Volume[] {
  const gaps = getBuiltOpenings(project, wall.id)
    .filter((opening) => z > opening.sill - CASING_WIDTH && z + height < opening.sill + opening.height)
    .map(getOpeningInterval);
  return subtractIntervals({ start: 0, end: getWallLength(wall) }, gaps).map((interval) =>
    createWallVolume(wall, interval),
  );
}

/** Returns the space on both sides of `opening` that must stay free, with its casing. */
export function getOpeningVolume(opening: Opening, wall: Wall): Volume {
  return {
    ...createWallVolume(wall, getOpeningInterval(opening)),
    z: opening.sill,
    width: opening.width + 2 * CASING_WIDTH,
    depth: wall.thickness + 2 * OPENING_CLEARANCES[opening.kind],
    height: opening.height,
  };
}
