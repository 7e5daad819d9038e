import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance, getUnitVector, offsetPoint, roundPoint } from '../../foundation/math/vector';
import { doVolumesOverlap, getExitDistance, getPosition, type Volume } from '../objects/volume';

interface PositionSearch {
  volume: Volume;
  obstacles: readonly Volume[];
  /** Limits the movement to the volume's own x axis, which is along the wall behind it. */
  isSliding: boolean;
  isAllowed: (position: Point) => boolean;
}

/** Bounds the cost of a search in a room without free space. */
const MAX_STEP_COUNT = 150;
const QUARTER_TURNS = [0, 180, 270, 90];

/** Returns the nearest allowed position at which `volume` overlaps no obstacle. Of two equally near, it takes the right one. */
export function findFreePosition({
  volume,
  obstacles,
  isSliding,
  isAllowed,
}: PositionSearch): Point | undefined {
  const origin = getPosition(volume);
  const candidates = [{ position: origin, distance: 0 }];
  const visitedKeys = new Set([origin.join()]);
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const candidate = findMinimum(candidates, ({ distance }) => distance);
    if (!candidate) return undefined;
    candidates.splice(candidates.indexOf(candidate), 1);
    if (!isAllowed(candidate.position)) continue;
    const movedVolume = { ...volume, x: candidate.position[0], y: candidate.position[1] };
    const obstacle = obstacles.find((other) => doVolumesOverlap(movedVolume, other));
    if (!obstacle) return candidate.position;

    const angles = isSliding
      ? [volume.rotation, volume.rotation + 180]
      : QUARTER_TURNS.map((degrees) => obstacle.rotation + degrees);
    for (const direction of angles.map(getUnitVector)) {
      const exitDistance = getExitDistance(movedVolume, obstacle, direction);
      const position = roundPoint(offsetPoint(candidate.position, direction, exitDistance));
      if (visitedKeys.has(position.join())) continue;
      visitedKeys.add(position.join());
      candidates.push({ position, distance: roundToStep(getDistance(origin, position), TOLERANCE) });
    }
  }
  return undefined;
}
