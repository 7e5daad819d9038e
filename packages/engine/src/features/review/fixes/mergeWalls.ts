import { acceptEdit } from '../../../commands/entities/editResult';
import { defineCommand } from '../../../commands/synchronization/defineCommand';
import { getIntervalLength, isInInterval, subtractIntervals } from '../../../foundation/math/interval';
import { getOpeningCenter, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { projectOpening } from '../../../geometry/openings/projectOpening';
import { sliceWall, toWallCoordinates } from '../../../geometry/walls/wallAxis';
import { findWallBody, getFloorWallGraph, type WallBody } from '../../../geometry/walls/wallGraph';
import { findEntity } from '../../../model/queries/entities';
import { createId } from '../../../model/schemas/ids';
import { MAX_WALL_COUNT } from '../../../model/schemas/limits';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, wallSchema, type Wall } from '../../../model/schemas/wallSchema';
import { findWallOverlaps, isShorter, projectWall } from '../checks/checkWallOverlaps';
import type { ReviewIssue } from '../reviewIssue';
import { findAddedIssues } from './addedIssues';
import { closeWallGaps } from './closeGap';
import { combineOpenings } from './combineOpenings';
import type { ReviewFix } from './reviewFix';

const CONSTRUCTION_FIELDS = [
  'thickness',
  'height',
  'materialId',
  'buildingSystem',
  'leftFinishId',
  'rightFinishId',
  'isExisting',
] as const;
const MAX_COLLINEAR_OFFSET = 0.03;
/** Bounds the time of one fix. The walls that remain keep their own issues. */
const MAX_MERGE_COUNT = 12;

/** The higher, then the thicker, then the longer of two walls keeps the part that they share. */
function takesPrecedence(body: WallBody, other: WallBody): boolean {
  const sizeDifference = body.wall.height - other.wall.height || body.wall.thickness - other.wall.thickness;
  return sizeDifference === 0 ? isShorter(other, body) : sizeDifference > 0;
}

function canBeOneWall(primary: WallBody, secondary: WallBody): boolean {
  return (
    CONSTRUCTION_FIELDS.every((field) => primary.wall[field] === secondary.wall[field]) &&
    secondary.endpoints.every(
      ({ point }) => Math.abs(toWallCoordinates(primary.wall, point)[1]) <= MAX_COLLINEAR_OFFSET,
    )
  );
}

/** Returns `primary` extended over `secondary`, or else followed by the parts of `secondary` beyond its ends. */
function getMergedWalls(primary: WallBody, secondary: WallBody): Wall[] {
  const remainders = subtractIntervals({ start: 0, end: secondary.length }, [
    projectWall(primary.wall, secondary.wall),
  ])
    .filter((part) => getIntervalLength(part) >= MIN_WALL_LENGTH)
    .map((part, index) => ({
      ...sliceWall(secondary.wall, part),
      id: index === 0 ? secondary.wall.id : createId(),
    }));
  if (remainders.length > 0 && !canBeOneWall(primary, secondary)) return [primary.wall, ...remainders];
  const { start, end } = projectWall(secondary.wall, primary.wall);
  return [sliceWall(primary.wall, { start: Math.min(start, 0), end: Math.max(end, primary.length) })];
}

/** Returns null if an opening would be lost or a limit exceeded. */
function mergeWallPair(project: Project, primary: WallBody, secondary: WallBody): Project | null {
  const mergedWalls = getMergedWalls(primary, secondary);
  const [mainWall, ...remainders] = mergedWalls;
  const getHostWall = (opening: Opening): Wall =>
    remainders.find((wall) => isInInterval(getOpeningCenter(opening), projectWall(wall, secondary.wall))) ??
    mainWall;
  const isUnaffected = (wallId: string): boolean =>
    wallId !== primary.wall.id && wallId !== secondary.wall.id;

  const openings = project.openings.filter(({ wallId }) => isUnaffected(wallId));
  for (const wall of mergedWalls) {
    const ownOpenings = wall === mainWall ? getWallOpenings(project, primary.wall.id) : [];
    const additions = getWallOpenings(project, secondary.wall.id).filter(
      (opening) => getHostWall(opening) === wall,
    );
    const wallOpenings = combineOpenings(
      wall,
      ownOpenings.map((opening) => projectOpening(opening, primary.wall, wall)),
      additions.map((opening) => projectOpening(opening, secondary.wall, wall)),
    );
    if (!wallOpenings || !wallSchema.safeParse(wall).success) return null;
    openings.push(...wallOpenings);
  }
  const walls = project.walls.filter(({ id }) => isUnaffected(id)).concat(mergedWalls);
  return walls.length > MAX_WALL_COUNT ? null : { ...project, walls, openings };
}

/** Merges a wall with each wall that overlaps it, including those that it overlaps once it is longer. */
function mergeOverlaps(project: Project, wallId: string, mergeCount: number = 0): Project {
  const body = findWallBody(project, wallId);
  if (!body || mergeCount === MAX_MERGE_COUNT) return project;
  const [overlap] = findWallOverlaps(getFloorWallGraph(project, body.wall.floorId), body);
  if (!overlap) return project;
  const [primary, secondary] = takesPrecedence(body, overlap.other)
    ? [body, overlap.other]
    : [overlap.other, body];
  const mergedProject = mergeWallPair(project, primary, secondary);
  if (!mergedProject) return project;
  const nextWallId = findEntity(mergedProject, 'walls', wallId) ? wallId : primary.wall.id;
  return mergeOverlaps(mergedProject, nextWallId, mergeCount + 1);
}

const mergeWall = defineCommand((project: Project, wallId: string) =>
  acceptEdit(mergeOverlaps(project, wallId)),
);

/** Merges overlapping walls, and extends the walls that ended on a removed part to the merged wall. */
export function* generateMergeFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const result = mergeWall(project, issue.elementId);
  if (!result.ok) return;
  const gapIssues = findAddedIssues(project, result.project).filter(({ code }) => code === 'wallGap');
  yield { project: gapIssues.reduce(closeWallGaps, result.project), action: { type: 'mergeWalls' } };
}
