import { memoizeByValue } from '../../foundation/caches/valueCache';
import { expandBounds, getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { findMinimum, splitIntoBatches } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { getOutwardNormal } from '../../foundation/math/regionEdges';
import { interpolateValue } from '../../foundation/math/scalar';
import { getClosestSegmentPoint, getSegmentDistance, type Segment } from '../../foundation/math/segment';
import { getDirection, getDistance, offsetPoint } from '../../foundation/math/vector';
import { findEntity } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getPorchLayout, POST_WIDTH } from '../rooms/porchLayout';
import { getWallSegment, toWallCoordinates } from '../walls/wallAxis';
import { getFloorWalls } from '../walls/wallGeometry';
import { getFloorWallGraph } from '../walls/wallGraph';
import { getGutterRuns, type GutterRun } from './gutterRuns';
import { getDownpipeCount, getPlacedRoof, type PlacedRoof } from './placedRoof';
import type { RoofLine } from './roofLines';
import { getSurfaceElevation } from './roofPlacement';
import { getSegmentOverlap } from './segmentOverlap';

export interface Downpipe {
  /** Plan position of the outlet in the gutter. */
  outlet: Point;
  /** Elevation of the roof's surface at the eave beside the outlet. */
  eaveElevation: number;
  /** Plan position of the vertical pipe. */
  position: Point;
}

/** The wall or post that a pipe is fixed to. */
interface PipeSupport {
  center: Point;
  thickness: number;
}

interface Candidate {
  downpipe: Downpipe;
  run: GutterRun;
  /** Multiplies `clearance` when candidates are compared. */
  weight: number;
  /** Distance to the nearest chosen downpipe. */
  clearance: number;
}

/** Adjacent candidates along one eave. A new pipe changes only the groups near it. */
interface CandidateGroup {
  candidates: Candidate[];
  /** Contains every position at which a new pipe would reduce the clearance of a candidate. */
  reach: Bounds;
  best: Candidate | undefined;
  bestRank: number;
}

export const GUTTER_RADIUS = 0.075;
/** Distance from a wall's face to the axis of a pipe. */
const WALL_STANDOFF = 0.07;
const CORNER_INSET = 0.2;
const CANDIDATE_SPACING = 0.5;
const MAX_GROUP_SIZE = 12;
const OPENING_CLEARANCE = 0.15;
/** A pipe reaches a wall that is up to this many meters behind the outline. */
const MAX_WALL_SETBACK = 0.8;
/** A wall end within this many meters of the overhang's corner is a corner of the building. */
const CORNER_DISTANCE = 0.5;
const WEIGHTS = { corner: 3, wall: 1, freestanding: 0.05 };
/** The clearance of a candidate before any pipe is chosen, and of one on a gutter that has no pipe yet. */
const UNDRAINED_CLEARANCE = 100_000;

function getSpacedPoints([start, end]: Segment): Point[] {
  const length = getDistance(start, end);
  const direction = getDirection(start, end);
  const intervalCount = Math.floor((length - 2 * CORNER_INSET) / CANDIDATE_SPACING);
  if (intervalCount < 1) return [offsetPoint(start, direction, length / 2)];
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    offsetPoint(
      start,
      direction,
      interpolateValue(CORNER_INSET, length - CORNER_INSET, index / intervalCount),
    ),
  );
}

/** Returns positions along the walls and posts behind `eave`, or straight beneath it if there is neither. */
function getEaveCandidates(
  placedRoof: PlacedRoof,
  run: GutterRun,
  eave: RoofLine,
  walls: Wall[],
  postCenters: Point[],
): Candidate[] {
  const { overhang } = placedRoof.roof;
  const normal = getOutwardNormal(eave.segment);
  const createCandidate = (point: Point, support?: PipeSupport): Candidate => {
    const outlet = offsetPoint(point, normal, GUTTER_RADIUS);
    const position = support
      ? offsetPoint(support.center, normal, support.thickness / 2 + WALL_STANDOFF)
      : outlet;
    const isCorner = eave.segment.some((end) => getDistance(end, point) < overhang + CORNER_DISTANCE);
    return {
      downpipe: { outlet, position, eaveElevation: getSurfaceElevation(placedRoof, eave.plane, point) },
      run,
      weight: (isCorner ? WEIGHTS.corner : 1) * (support ? WEIGHTS.wall : WEIGHTS.freestanding),
      clearance: UNDRAINED_CLEARANCE,
    };
  };
  const wallCandidates = walls.flatMap((wall) => {
    const overlap = getSegmentOverlap(eave.segment, getWallSegment(wall), overhang + MAX_WALL_SETBACK);
    return overlap
      ? getSpacedPoints(overlap).map((point) =>
          createCandidate(point, {
            center: getClosestSegmentPoint(point, ...getWallSegment(wall)),
            thickness: wall.thickness,
          }),
        )
      : [];
  });
  const postCandidates = postCenters
    .filter((center) => getSegmentDistance(center, ...eave.segment) < overhang + MAX_WALL_SETBACK)
    .map((center) =>
      createCandidate(getClosestSegmentPoint(center, ...eave.segment), { center, thickness: POST_WIDTH }),
    );
  const candidates = [...wallCandidates, ...postCandidates];
  return candidates.length > 0
    ? candidates
    : getSpacedPoints(eave.segment).map((point) => createCandidate(point));
}

/** Returns true if a pipe would pass in front of a door or window on its way down. */
function crossesOpening(project: Project, { position, eaveElevation }: Downpipe): boolean {
  return project.openings.some(({ wallId, offset, width }) => {
    const wall = findEntity(project, 'walls', wallId);
    if (!wall) return false;
    const [distance, leftOffset] = toWallCoordinates(wall, position);
    return (
      Math.abs(leftOffset) < wall.thickness / 2 + MAX_WALL_SETBACK &&
      Math.abs(distance - offset - width / 2) < width / 2 + OPENING_CLEARANCE &&
      getFloor(project, wall.floorId).elevation < eaveElevation
    );
  });
}

function createCandidateGroup(candidates: Candidate[], drainedRuns: Set<GutterRun>): CandidateGroup {
  const getRank = ({ run, weight, clearance, downpipe }: Candidate): number =>
    downpipe.eaveElevation - weight * (clearance + (drainedRuns.has(run) ? 0 : UNDRAINED_CLEARANCE));
  const best = findMinimum(candidates, getRank);
  const bounds = getBounds(candidates.map(({ downpipe }) => downpipe.position));
  const maxClearance = candidates.reduce((max, { clearance }) => Math.max(max, clearance), 0);
  return {
    candidates,
    reach: expandBounds(bounds, maxClearance),
    best,
    bestRank: best ? getRank(best) : Infinity,
  };
}

function reduceClearances(candidates: Candidate[], { position }: Downpipe): void {
  for (const candidate of candidates) {
    candidate.clearance = Math.min(candidate.clearance, getDistance(candidate.downpipe.position, position));
  }
}

function computeDownpipes(project: Project, roof: Roof): Downpipe[] {
  const placedRoof = getPlacedRoof(project, roof);
  const walls = getFloorWalls(project, roof.floorId).walls.flatMap(({ wall, isExterior }) =>
    isExterior ? [wall] : [],
  );
  const findWallsNear = ({ segment }: RoofLine): Wall[] => {
    const reach = expandBounds(getBounds(segment), roof.overhang + MAX_WALL_SETBACK);
    const nearbyWalls = new Set(
      getFloorWallGraph(project, roof.floorId)
        .index.search(reach)
        .map(({ wall }) => wall),
    );
    return walls.filter((wall) => nearbyWalls.has(wall));
  };
  const porch = findEntity(project, 'rooms', roof.porchId ?? '');
  const postCenters = porch ? getPorchLayout(project, porch).posts.map(({ center }) => center) : [];
  const drainedRuns = new Set<GutterRun>();
  let groups = getGutterRuns(placedRoof.geometry.eaves)
    .flatMap((run) =>
      run.eaves.map((eave) => getEaveCandidates(placedRoof, run, eave, findWallsNear(eave), postCenters)),
    )
    .flatMap((candidates) => splitIntoBatches(candidates, MAX_GROUP_SIZE))
    .map((candidates) => createCandidateGroup(candidates, drainedRuns));

  const downpipeCount = getDownpipeCount(project, roof);
  const downpipes: Downpipe[] = [];
  while (downpipes.length < downpipeCount) {
    const bestGroup = findMinimum(groups, (group) => group.bestRank);
    if (!bestGroup?.best) break;
    const { downpipe, run } = bestGroup.best;
    const remainingCandidates = bestGroup.candidates.filter((candidate) => candidate !== bestGroup.best);
    groups[groups.indexOf(bestGroup)] = createCandidateGroup(remainingCandidates, drainedRuns);
    if (crossesOpening(project, downpipe)) continue;

    const isFirstOnRun = !drainedRuns.has(run);
    downpipes.push(downpipe);
    drainedRuns.add(run);
    groups = groups.map((group) => {
      const isNewlyDrained = isFirstOnRun && group.best?.run === run;
      if (!isNewlyDrained && !isPointInBounds(downpipe.position, group.reach)) return group;
      reduceClearances(group.candidates, downpipe);
      return createCandidateGroup(group.candidates, drainedRuns);
    });
  }
  return downpipes;
}

/** Holds the pipes of a roof for as long as the walls, openings and floors stay the same. */
const getCacheEntry = memoizeByValue(
  (_placedRoof: PlacedRoof, _inputs: unknown[]): { downpipes?: Downpipe[] } => ({}),
);

/**
 * Returns up to `getDownpipeCount` pipes that are clear of openings. Every gutter gets one first, and each
 * further pipe is as far as possible from the others, with a preference for corners and low points.
 */
export function getDownpipes(project: Project, roof: Roof): Downpipe[] {
  if (!roof.gutters) return [];
  const { walls, openings, floors } = project;
  const exteriorFlags = getFloorWalls(project, roof.floorId).walls.map(({ isExterior }) => isExterior);
  const inputs = [walls, exteriorFlags, openings, floors, getDownpipeCount(project, roof)];
  return (getCacheEntry(getPlacedRoof(project, roof), inputs).downpipes ??= computeDownpipes(project, roof));
}
