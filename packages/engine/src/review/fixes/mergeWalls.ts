import { syncBuilding } from '../../building/syncBuilding';
import { getIntervalLength, type Interval, isInInterval, subtractIntervals } from '../../math/interval';
import { getWallOpenings } from '../../openings/openingQueries';
import type { Opening } from '../../openings/openingSchema';
import { findEntity } from '../../project/entities';
import { updateEntities } from '../../project/entityCommands';
import type { Project } from '../../project/projectSchema';
import { createWallAxis, getWallPoint, toWallCoordinates } from '../../walls/wallAxis';
import { findWallBody, getFloorWallGraph, type WallBody } from '../../walls/wallGraph';
import { MIN_WALL_LENGTH, type Wall } from '../../walls/wallSchema';
import { findWallOverlaps, isShorter, projectWall } from '../checks/checkWallOverlaps';
import type { ReviewIssue } from '../reviewIssue';
import { findAddedIssues } from './addedIssues';
import { closeWallGaps } from './closeGap';
import type { ReviewFix } from './reviewFix';
import { combineOpenings, projectOpening } from './transferOpenings';

const CONSTRUCTION_FIELDS = ['thickness', 'height', 'materialId', 'buildingSystem', 'isExisting'] as const;
const MAX_COLLINEAR_OFFSET = 0.03;

function canBeOneWall(longer: WallBody, shorter: WallBody): boolean {
  return (
    CONSTRUCTION_FIELDS.every((field) => longer.wall[field] === shorter.wall[field]) &&
    shorter.endpoints.every(
      ({ point }) => Math.abs(toWallCoordinates(longer.wall, point)[1]) <= MAX_COLLINEAR_OFFSET,
    )
  );
}

function resizeWall(wall: Wall, { start, end }: Interval): Wall {
  return { ...wall, ...createWallAxis(getWallPoint(wall, start), getWallPoint(wall, end)) };
}

/** Returns the part of `shorter` beyond `longer`, if it has to remain a wall of its own. */
function findRemainder(longer: WallBody, shorter: WallBody): Interval | undefined {
  if (canBeOneWall(longer, shorter)) return undefined;
  return subtractIntervals({ start: 0, end: shorter.length }, [projectWall(longer.wall, shorter.wall)]).find(
    (part) => getIntervalLength(part) >= MIN_WALL_LENGTH,
  );
}

/** Merges `shorter` into `longer`. Returns null if an opening would be lost. */
function mergeWallPair(project: Project, longer: WallBody, shorter: WallBody): Project | null {
  const remainder = findRemainder(longer, shorter);
  const { start, end } = projectWall(shorter.wall, longer.wall);
  const mergedWall = remainder
    ? longer.wall
    : resizeWall(longer.wall, { start: Math.min(start, 0), end: Math.max(end, longer.length) });
  const trimmedWall = remainder && resizeWall(shorter.wall, remainder);

  const isInRemainder = ({ offset, width }: Opening): boolean =>
    remainder !== undefined && isInInterval(offset + width / 2, remainder);
  const shorterOpenings = getWallOpenings(project, shorter.wall.id);
  const mergedOpenings = combineOpenings(
    mergedWall,
    getWallOpenings(project, longer.wall.id).map((opening) =>
      projectOpening(opening, longer.wall, mergedWall),
    ),
    shorterOpenings
      .filter((opening) => !isInRemainder(opening))
      .map((opening) => projectOpening(opening, shorter.wall, mergedWall)),
  );
  const trimmedOpenings = trimmedWall
    ? combineOpenings(
        trimmedWall,
        [],
        shorterOpenings
          .filter(isInRemainder)
          .map((opening) => projectOpening(opening, shorter.wall, trimmedWall)),
      )
    : [];
  if (!mergedOpenings || !trimmedOpenings) return null;

  const walls = trimmedWall ? project.walls : project.walls.filter((wall) => wall !== shorter.wall);
  const openings = project.openings
    .filter(({ wallId }) => wallId !== longer.wall.id && wallId !== shorter.wall.id)
    .concat(mergedOpenings, trimmedOpenings);
  const changedWalls = trimmedWall ? [mergedWall, trimmedWall] : [mergedWall];
  const changesById = new Map(changedWalls.map((wall) => [wall.id, wall]));
  const result = updateEntities({ ...project, walls, openings }, 'walls', changesById);
  const syncedResult = syncBuilding(project, result);
  return syncedResult.ok ? syncedResult.project : null;
}

/** Merges a wall with each wall that overlaps it, including those that it overlaps once it is longer. */
function mergeOverlaps(project: Project, wallId: string): Project | null {
  const body = findWallBody(project, wallId);
  const [overlap] = body ? findWallOverlaps(getFloorWallGraph(project, body.wall.floorId), body) : [];
  if (!body || !overlap) return project;
  const [longer, shorter] = isShorter(body, overlap.other) ? [overlap.other, body] : [body, overlap.other];
  const mergedProject = mergeWallPair(project, longer, shorter);
  if (!mergedProject) return null;
  return mergeOverlaps(mergedProject, findEntity(mergedProject, 'walls', wallId) ? wallId : longer.wall.id);
}

/** Merges overlapping walls, and extends the walls that ended on a removed part to the merged wall. */
export function* generateMergeFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const mergedProject = mergeOverlaps(project, issue.elementId);
  if (!mergedProject) return;
  const gapIssues = findAddedIssues(project, mergedProject).filter(({ code }) => code === 'wallGap');
  yield { project: gapIssues.reduce(closeWallGaps, mergedProject), action: { type: 'mergeWalls' } };
}
