import { addTerrainFeature, COMFORTABLE_GRADIENT_PERCENT } from '../../../commands/terrain/terrainCommands';
import type { Point } from '../../../foundation/math/point';
import { orientCounterClockwise } from '../../../foundation/math/polygon';
import { getDirection, getDotProduct, getVectorAngle, roundPoint } from '../../../foundation/math/vector';
import { getFloorExtent } from '../../../geometry/floors/floorExtent';
import { getOpeningCenter } from '../../../geometry/openings/openingQueries';
import { getTerrainModel } from '../../../geometry/terrain/terrainModel';
import { findEntity } from '../../../model/queries/entities';
import { getGroundFloor } from '../../../model/queries/floorQueries';
import type { Project } from '../../../model/schemas/projectSchema';
import { getGroundElevation } from '../access/groundElevation';
import { findBuriedSide, getSillElevation } from '../buriedDoors';
import type { ReviewIssue } from '../reviewIssue';
import { getFacePoint, intersectsZone } from '../zones';
import type { ReviewFix } from './reviewFix';

/** The width that a ramp has beyond each jamb, in order of preference. */
const JAMB_MARGINS = [0.3, 0];
const LENGTH_STEP = 0.5;
const MAX_RAMP_LENGTH = 40;
/** Ramps that descend within about 8° of each other can overlap and form a wider one. */
const MIN_PARALLEL_COSINE = 0.99;

/** Returns the shortest length at which a ramp from `sillElevation` meets the ground with a comfortable gradient. */
function findRampLength(
  project: Project,
  sillElevation: number,
  getAxisPoint: (distance: number) => Point,
): number | undefined {
  for (let length = LENGTH_STEP; length <= MAX_RAMP_LENGTH; length += LENGTH_STEP) {
    const rise = getGroundElevation(project, getAxisPoint(length)) - sillElevation;
    if (100 * rise <= COMFORTABLE_GRADIENT_PERCENT * length) return length;
  }
  return undefined;
}

/** Returns the outlines of the buildings, pools and other ramps that would interrupt a ramp along `downhill`. */
function getObstacleOutlines(project: Project, floorId: string, downhill: Point): Point[][] {
  const buildings = [floorId, getGroundFloor(project).id].flatMap((id) => getFloorExtent(project, id));
  const cuts = getTerrainModel(project).cuts.filter((cut) =>
    cut.downhill ? getDotProduct(cut.downhill, downhill) < MIN_PARALLEL_COSINE : cut.source.type === 'pit',
  );
  return [...buildings, ...cuts.flatMap((cut) => cut.regions)].map((region) => region.polygon);
}

/** Adds a straight access ramp from the ground down to a buried door. */
export function* generateAccessRampFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const door = findEntity(project, 'openings', issue.elementId);
  const wall = door && findEntity(project, 'walls', door.wallId);
  const side = wall && findBuriedSide(project, door);
  if (!side) return;

  const center = getOpeningCenter(door);
  const getRampPoint = (distance: number, sideOffset = 0): Point =>
    roundPoint(getFacePoint(wall, side, center + sideOffset, distance));
  const sillElevation = getSillElevation(project, wall, door);
  const length = findRampLength(project, sillElevation, getRampPoint);
  if (length === undefined) return;

  const downhill = getDirection(getRampPoint(length), getRampPoint(0));
  const obstacleOutlines = getObstacleOutlines(project, wall.floorId, downhill);
  for (const margin of JAMB_MARGINS) {
    const halfWidth = door.width / 2 + margin;
    const polygon = orientCounterClockwise([
      getRampPoint(0, -halfWidth),
      getRampPoint(0, halfWidth),
      getRampPoint(length, halfWidth),
      getRampPoint(length, -halfWidth),
    ]);
    if (obstacleOutlines.some((outline) => intersectsZone(outline, polygon))) continue;
    const result = addTerrainFeature(project, {
      kind: 'accessRamp',
      polygon,
      depthOrHeight: -sillElevation,
      direction: getVectorAngle(downhill),
    });
    if (result.ok) yield { project: result.project, action: { type: 'addAccessRamp' } };
  }
}
