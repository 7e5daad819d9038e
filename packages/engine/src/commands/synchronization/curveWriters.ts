import { getArcLength, type Arc } from '../../foundation/math/arc';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDistance, getDotProduct } from '../../foundation/math/vector';
import { layOutCurve, type RunLayout, type RunOpening } from '../../geometry/openings/curveLayout';
import { slideOpenings } from '../../geometry/openings/openingFit';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { createArcWalls, MIN_CHORD_ARC_LENGTH } from '../../geometry/walls/arcWalls';
import {
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallStart,
  mapWallAxis,
} from '../../geometry/walls/wallAxis';
import { findRunCrossing } from '../../geometry/walls/wallCurves';
import { findWallBody } from '../../geometry/walls/wallGraph';
import { computeRunChange } from '../../geometry/walls/wallMotion';
import { getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, rejectCommand, type EditResult, type Rejection } from '../entities/editResult';
import { insertEntities } from '../entities/entityWriters';

const MIN_RADIUS = 0.3;

function getMinRadius({ thickness }: Wall): number {
  return Math.max(MIN_RADIUS, thickness);
}

/** Returns a rejection if `wall` cannot follow `arc`. */
export function rejectInvalidArc(wall: Wall, arc: Arc): Rejection | null {
  const doEndsOverlap = Math.abs(arc.sweep) > Math.PI && getDistance(arc.start, arc.end) <= wall.thickness;
  if (doEndsOverlap || arc.radius <= wall.thickness / 2) return rejectCommand('selfIntersectingCurve');
  if (arc.radius < getMinRadius(wall) - TOLERANCE) return rejectCommand('curveTooTight');
  return getArcLength(arc) < 2 * MIN_CHORD_ARC_LENGTH ? rejectCommand('wallTooShort') : null;
}

/** Returns the dividers of the floor, with the ends that lay along `run` moved onto `nextRun`. */
function attachDividers(project: Project, run: Wall[], nextRun: Wall[]): Divider[] {
  const [{ floorId, thickness }] = run;
  const runEnds = [getWallStart(run[0]), getWallEnd(run[run.length - 1])];
  const isAttached = (point: Point): boolean =>
    run.some((wall) => getWallFaceDistance(wall, point) <= TOLERANCE) &&
    runEnds.every((end) => getDistance(end, point) > thickness / 2);
  return getFloorEntities(project.dividers, floorId)
    .filter((divider) => isAttached(getWallStart(divider)) || isAttached(getWallEnd(divider)))
    .map((divider) =>
      mapWallAxis(divider, (point) =>
        isAttached(point) ? (findRunCrossing(nextRun, point, getWallDirection(divider)) ?? point) : point,
      ),
    );
}

function replaceById<Item extends { id: string }>(items: Item[], replacements: Item[]): Item[] {
  const replacementsById = new Map(replacements.map((item) => [item.id, item]));
  return replacements.length === 0 ? items : items.map((item) => replacementsById.get(item.id) ?? item);
}

/** Replaces the walls of `run` with `layout`, and extends or shortens the walls and dividers that end on them. */
export function replaceRun(project: Project, run: Wall[], layout: RunLayout | undefined): EditResult {
  if (!layout) return rejectCommand('openingDoesNotFit');
  const attachedWalls = computeRunChange(
    run.flatMap(({ id }) => findWallBody(project, id) ?? []),
    layout.walls,
  );
  const openings = [...layout.openings];
  for (const wall of attachedWalls) {
    const previousWall = findEntity(project, 'walls', wall.id) ?? wall;
    const signedLength =
      getDotProduct(getWallDirection(wall), getWallDirection(previousWall)) * getWallLength(wall);
    if (signedLength < MIN_WALL_LENGTH) return rejectCommand('blockedByWalls');
    openings.push(...slideOpenings(getWallOpenings(project, wall.id), previousWall, wall));
  }
  const walls = replaceById(project.walls, attachedWalls)
    .filter((wall) => wall === run[0] || !run.includes(wall))
    .flatMap((wall) => (wall === run[0] ? layout.walls : wall));
  return acceptEdit({
    ...project,
    walls,
    openings: replaceById(project.openings, openings),
    dividers: replaceById(project.dividers, attachDividers(project, run, layout.walls)),
  });
}

/** Replaces the walls of `run` with the chords of `arc`. */
export function writeCurve(project: Project, run: Wall[], arc: Arc, runOpenings: RunOpening[]): EditResult {
  return rejectInvalidArc(run[0], arc) ?? replaceRun(project, run, layOutCurve(run, arc, runOpenings));
}

/** Adds copies of `wall`, whose id is unused, along `arc`. */
export function insertCurve(project: Project, wall: Wall, arc: Arc): EditResult {
  return rejectInvalidArc(wall, arc) ?? insertEntities(project, 'walls', createArcWalls(wall, arc));
}
