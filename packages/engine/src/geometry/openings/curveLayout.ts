import { getArcLength, type Arc } from '../../foundation/math/arc';
import type { Interval } from '../../foundation/math/interval';
import { sumBy } from '../../foundation/math/scalar';
import { createId } from '../../model/schemas/ids';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { createChord, divideArc } from '../walls/arcWalls';
import { getWallLength } from '../walls/wallAxis';
import { findFreeSlot, getJambWidth, getSlotLength } from './curveOpenings';
import { findFreeOffset } from './openingFit';
import { getOpeningCenter, getWallOpenings } from './openingQueries';

/** An opening with the position of its center on a run of walls, from 0 at the start to 1 at the end. */
export interface RunOpening {
  opening: Opening;
  centerRatio: number;
}

/** The walls that replace a run, in order, and its openings on them. */
export interface RunLayout {
  walls: Wall[];
  openings: Opening[];
}

interface ChordInterval extends Interval {
  opening?: Opening;
}

export function getRunOpenings(project: Project, run: readonly Wall[]): RunOpening[] {
  const runLength = sumBy(run, getWallLength);
  return run.flatMap((wall, index) =>
    getWallOpenings(project, wall.id).map((opening) => ({
      opening,
      centerRatio: (sumBy(run.slice(0, index), getWallLength) + getOpeningCenter(opening)) / runLength,
    })),
  );
}

function getWallAtRatio(run: readonly Wall[], ratio: number): Wall {
  let remainingLength = ratio * sumBy(run, getWallLength);
  for (const wall of run) {
    remainingLength -= getWallLength(wall);
    if (remainingLength <= 0) return wall;
  }
  return run[run.length - 1];
}

/**
 * Returns `run` as chords of `arc` with one chord for each opening, or undefined if the openings do not fit. Earlier
 * openings choose their position first. The chords reuse the ids of `run` in order.
 */
export function layOutCurve(
  run: readonly Wall[],
  arc: Arc,
  runOpenings: readonly RunOpening[],
): RunLayout | undefined {
  const length = getArcLength(arc);
  const slots: ChordInterval[] = [];
  for (const { opening, centerRatio } of runOpenings) {
    const slot = findFreeSlot(arc, centerRatio * length, getSlotLength(arc, run[0], opening.width), slots);
    if (!slot) return undefined;
    slots.push({ ...slot, opening });
  }
  const intervals: ChordInterval[] = divideArc(arc, slots);

  const arcId = run[0].arcId ?? createId();
  const walls = intervals.map((interval, index) => {
    const source = getWallAtRatio(run, (interval.start + interval.end) / 2 / length);
    return createChord({ ...source, arcId, id: run[index]?.id ?? createId() }, arc, interval);
  });
  const openings = intervals.flatMap(({ opening }, index) =>
    opening ? { ...opening, wallId: walls[index].id, offset: getJambWidth(run[0]) } : [],
  );
  return { walls, openings };
}

/** Like `layOutCurve`, for one straight `wall`. */
export function layOutStraightWall(wall: Wall, runOpenings: readonly RunOpening[]): RunLayout | undefined {
  const openings: Opening[] = [];
  for (const { opening, centerRatio } of runOpenings) {
    const preferredOffset = centerRatio * getWallLength(wall) - opening.width / 2;
    const offset = findFreeOffset({ ...opening, offset: preferredOffset }, wall, openings);
    if (offset === undefined) return undefined;
    openings.push({ ...opening, wallId: wall.id, offset });
  }
  return { walls: [wall], openings };
}
