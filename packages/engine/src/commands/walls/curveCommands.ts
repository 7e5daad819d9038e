import { createArc } from '../../foundation/math/arc';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getRunOpenings, layOutStraightWall } from '../../geometry/openings/curveLayout';
import { getStretchPiers } from '../../geometry/walls/piers';
import { getWallLength, getWallSegment, sliceWall } from '../../geometry/walls/wallAxis';
import { findWallCurve, getCurveBase, getWallRun } from '../../geometry/walls/wallCurves';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getWallStretch } from '../../geometry/walls/wallStretches';
import type { ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { insertCurve, replaceRun, writeCurve } from '../synchronization/curveWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { createWall, type WallInput } from './wallCommands';
import { isolateInterval } from './wallFragments';

/** A quarter circle, in radians. */
export const DEFAULT_SWEEP = Math.PI / 2;
/** A wall whose middle would deviate less than this from a straight line is straight. */
const MIN_BULGE = 0.01;

/** Returns true if bending the straight `wall` by `sweep` leaves it straight. */
export function isStraightSweep(wall: Wall, sweep: number): boolean {
  return Math.abs((getWallLength(wall) / 2) * Math.tan(sweep / 4)) < MIN_BULGE;
}

/** Returns the straight wall between the ends of what bends: the curve of `wall`, or else one of its stretches. */
export function getBendBase(project: Project, wall: Wall, stretchIndex?: number): Wall {
  const curve = findWallCurve(project, wall.id);
  return curve ? getCurveBase(curve) : sliceWall(wall, getWallStretch(project, wall, stretchIndex));
}

/** Adds a wall that turns by `sweep` radians, counter-clockwise if positive, from `input.start` to `input.end`. */
export const addCurvedWall = defineCommand((project: Project, input: WallInput, sweep: number) => {
  const wall = createWall(project, input);
  return insertCurve(project, wall, createArc(...getWallSegment(wall), sweep));
});

function bendRun(project: Project, base: Wall, sweep: number): EditResult {
  const run = getWallRun(project, findEntity(project, 'walls', base.id) ?? base);
  return writeCurve(project, run, createArc(...getWallSegment(base), sweep), getRunOpenings(project, run));
}

/** Bends a stretch or a curve by `sweep` radians between its ends, with its openings. A sweep of 0 straightens a curve. */
export const bendWall = defineCommand((project: Project, { id, stretchIndex }: ElementRef, sweep: number) => {
  const wall = findEntity(project, 'walls', id);
  if (!wall) return rejectCommand('elementNotFound');
  if (Math.abs(sweep) >= 2 * Math.PI) return rejectCommand('selfIntersectingCurve');
  const base = getBendBase(project, wall, stretchIndex);
  if (!isStraightSweep(base, sweep)) {
    const stretch = getWallStretch(project, wall, stretchIndex);
    if (getStretchPiers(project, wall, stretch).length > 0) return rejectCommand('blockedByPier');
    return chainCommands(isolateInterval(project, wall, stretch), (next) => bendRun(next, base, sweep));
  }
  const chords = findWallCurve(project, id)?.chords;
  return chords
    ? replaceRun(project, chords, layOutStraightWall(base, getRunOpenings(project, chords)))
    : acceptEdit(project);
});

/**
 * Bends a stretch or a curve to the center-line `radius` between its ends. A curve keeps its side and stays more or
 * less than a semicircle. A straight facade bends outwards.
 */
export function setWallRadius(project: Project, element: ElementRef, radius: number): CommandResult {
  const geometry = findWallGeometry(project, element.id);
  if (!geometry) return rejectCommand('elementNotFound');
  const base = getBendBase(project, geometry.wall, element.stretchIndex);
  const halfSpan = getWallLength(base) / 2;
  if (radius < halfSpan - TOLERANCE)
    return rejectCommand('radiusTooSmall', { field: 'radius', min: halfSpan });

  const minorSweep = 2 * Math.asin(Math.min(halfSpan / radius, 1));
  const previousSweep =
    findWallCurve(project, element.id)?.arc.sweep ?? (geometry.exteriorSide === 'left' ? -1 : 1);
  const isMajorArc = Math.abs(previousSweep) > Math.PI + TOLERANCE;
  const sweep = Math.sign(previousSweep) * (isMajorArc ? 2 * Math.PI - minorSweep : minorSweep);
  return isStraightSweep(base, sweep) ? rejectCommand('radiusTooLarge') : bendWall(project, element, sweep);
}
