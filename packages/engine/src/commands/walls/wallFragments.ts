import { expandBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import {
  getIntervalLength,
  getValueRange,
  isInInterval,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { clampValue, roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { areParallel } from '../../foundation/math/vector';
import { placeOpening } from '../../geometry/openings/openingPlacement';
import {
  getClampedOpeningCenter,
  getOpeningCenter,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { projectOpening } from '../../geometry/openings/projectOpening';
import {
  getWallBounds,
  getWallDirection,
  getWallLength,
  getWallPoint,
  sliceWall,
  toWallCoordinates,
} from '../../geometry/walls/wallAxis';
import { getFloorWallGraph, type WallGraph } from '../../geometry/walls/wallGraph';
import { getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { isWholeWall } from '../../geometry/walls/wallStretches';
import { findEntity } from '../../model/queries/entities';
import { createId } from '../../model/schemas/ids';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { insertEntities } from '../entities/entityWriters';

/** A wall with its openings, outside a project. */
export interface WallFragment {
  wall: Wall;
  openings: Opening[];
}

interface SharedInterval extends Interval {
  existingWall: Wall;
}

export function getWallFragment(project: Project, wall: Wall): WallFragment {
  return { wall, openings: getWallOpenings(project, wall.id) };
}

/** Returns the part of a fragment within `interval`, with the openings that are centered there moved inside it. */
export function sliceFragment({ wall, openings }: WallFragment, interval: Interval): WallFragment {
  if (isWholeWall(wall, interval)) return { wall, openings };
  return {
    wall: sliceWall(wall, interval),
    openings: openings
      .filter((opening) => isInInterval(getClampedOpeningCenter(opening, wall), interval))
      .map((opening) => ({
        ...opening,
        offset: Math.max(
          roundCoordinate(Math.min(opening.offset, interval.end - opening.width) - interval.start),
          0,
        ),
      })),
  };
}

/** Returns the parts of `fragment` outside `cuts` that are long enough to be walls. */
function subtractFromFragment(fragment: WallFragment, cuts: Interval[]): WallFragment[] {
  if (cuts.length === 0) return [fragment];
  return subtractIntervals({ start: 0, end: getWallLength(fragment.wall) }, cuts)
    .filter((interval) => getIntervalLength(interval) >= MIN_WALL_LENGTH)
    .map((interval) => sliceFragment(fragment, interval));
}

function getUnusedId(project: Project, collectionName: 'walls' | 'openings', preferredId: string): string {
  return findEntity(project, collectionName, preferredId) ? createId() : preferredId;
}

/** Adds a fragment. Its wall and openings keep their ids where `project` does not use them. */
function addFragment(project: Project, { wall, openings }: WallFragment): EditResult {
  const wallId = getUnusedId(project, 'walls', wall.id);
  const wallOpenings = openings.map((opening) => ({
    ...opening,
    id: getUnusedId(project, 'openings', opening.id),
    wallId,
  }));
  return chainCommands(insertEntities(project, 'walls', [{ ...wall, id: wallId }]), (next) =>
    insertEntities(next, 'openings', wallOpenings),
  );
}

/** Replaces `wall` and its openings with `parts`. The first part keeps the wall's id. */
function replaceWall(project: Project, wall: Wall, parts: WallFragment[]): EditResult {
  const keptParts = parts.slice(0, 1);
  const walls = project.walls.flatMap((other) =>
    other === wall ? keptParts.map((part) => part.wall) : other,
  );
  const openings = [
    ...project.openings.filter(({ wallId }) => wallId !== wall.id),
    ...keptParts.flatMap((part) => part.openings),
  ];
  return chainCommands(
    acceptEdit({ ...project, walls, openings }),
    ...parts.slice(1).map(
      (part): Edit =>
        (next) =>
          addFragment(next, part),
    ),
  );
}

/** Removes the `cuts` from `wall`, with the openings in them. The first remaining part keeps the wall's id. */
export function cutWall(project: Project, wall: Wall, cuts: Interval[]): EditResult {
  return replaceWall(project, wall, subtractFromFragment(getWallFragment(project, wall), cuts));
}

/** Shortens `wall` to `interval`. Its other parts become new walls, with their openings. */
export function isolateInterval(project: Project, wall: Wall, interval: Interval): EditResult {
  if (isWholeWall(wall, interval)) return acceptEdit(project);
  const fragment = getWallFragment(project, wall);
  const cutsOpening = fragment.openings.some(({ offset, width }) =>
    [interval.start, interval.end].some(
      (limit) => limit > offset + TOLERANCE && limit < offset + width - TOLERANCE,
    ),
  );
  if (cutsOpening) return rejectCommand('blockedByOpening');
  return replaceWall(project, wall, [
    sliceFragment(fragment, interval),
    ...subtractFromFragment(fragment, [interval]),
  ]);
}

/** Returns the parts of the center line of `wall` that run inside the walls of `graph`. */
function findSharedIntervals(graph: WallGraph, wall: Wall): SharedInterval[] {
  const length = getWallLength(wall);
  return graph.index
    .search(expandBounds(getWallBounds(wall), TOLERANCE))
    .map((body) => {
      const distances = body.endpoints.map(({ point }) =>
        clampValue(toWallCoordinates(wall, point)[0], 0, length),
      );
      return { ...getValueRange(distances), existingWall: body.wall };
    })
    .filter(
      ({ start, end, existingWall }) =>
        end - start > TOLERANCE &&
        areParallel(getWallDirection(wall), getWallDirection(existingWall)) &&
        [start, end].every(
          (distance) => getWallFaceDistance(existingWall, getWallPoint(wall, distance)) <= TOLERANCE,
        ),
    );
}

/** Adds an opening of `wall` at the nearest free position of the existing wall that replaces `wall` there. */
function transferOpening(
  project: Project,
  opening: Opening,
  wall: Wall,
  sharedIntervals: SharedInterval[],
): EditResult {
  const center = getClampedOpeningCenter(opening, wall);
  const shared = findMinimum(sharedIntervals, ({ start, end }) =>
    Math.abs(clampValue(center, start, end) - center),
  );
  const projected = shared && projectOpening(opening, wall, shared.existingWall);
  const placement =
    projected && placeOpening(project, projected.wallId, getOpeningCenter(projected), projected);
  if (!projected || !placement?.fits) return rejectCommand('blockedByOpening');
  const id = getUnusedId(project, 'openings', opening.id);
  return insertEntities(project, 'openings', [{ ...projected, ...placement.position, id }]);
}

/** Adds `fragments`. Where one runs along an existing wall, that wall is used instead and takes its openings. */
export function mergeFragments(project: Project, fragments: WallFragment[]): EditResult {
  const additions: Edit[] = [];
  const transfers: Edit[] = [];
  for (const fragment of fragments) {
    const { wall, openings } = fragment;
    const sharedIntervals = findSharedIntervals(getFloorWallGraph(project, wall.floorId), wall);
    const parts = subtractFromFragment(fragment, sharedIntervals);
    const addedIds = new Set(parts.flatMap((part) => part.openings).map(({ id }) => id));
    for (const part of parts) additions.push((next) => addFragment(next, part));
    for (const opening of openings.filter(({ id }) => !addedIds.has(id)))
      transfers.push((next) => transferOpening(next, opening, wall, sharedIntervals));
  }
  // Transfers come last, so that they avoid the joins of the added walls.
  return chainCommands(acceptEdit(project), ...additions, ...transfers);
}

/** Returns `fragment` without the windows in its parts that run along existing walls. */
export function omitSharedWindows(project: Project, fragment: WallFragment): WallFragment {
  const { wall, openings } = fragment;
  const sharedIntervals = findSharedIntervals(getFloorWallGraph(project, wall.floorId), wall);
  const isShared = (opening: Opening): boolean =>
    sharedIntervals.some((interval) => isInInterval(getClampedOpeningCenter(opening, wall), interval));
  return { wall, openings: openings.filter((opening) => opening.kind === 'door' || !isShared(opening)) };
}
