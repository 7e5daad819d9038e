import { getLeftNormal, getUnitVector, offsetPoint } from '../../foundation/math/vector';
import { getFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getObjectSize } from '../objects/objectGeometry';
import { createContinuousHeightField } from '../terrain/terrainHeight';

const SAMPLE_SPACING = 0.5;
const MAX_INTERVAL_COUNT = 24;

function getSampleOffsets(length: number): number[] {
  const intervalCount = Math.min(Math.ceil(length / SAMPLE_SPACING), MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, index) => length * (index / intervalCount - 0.5));
}

/** Returns heights of the ground above the floor of `object`, in rows from its front to its back. */
export function sampleGround(project: Project, object: Omit<PlacedObject, 'id'>): number[][] {
  const { width, depth } = getObjectSize(object);
  const { elevation } = getFloor(project, object.floorId);
  const rightAxis = getUnitVector(object.rotation);
  const getHeight = createContinuousHeightField(project, [object.x, object.y]);
  return getSampleOffsets(depth).map((back) => {
    const rowCenter = offsetPoint([object.x, object.y], getLeftNormal(rightAxis), back);
    return getSampleOffsets(width).map(
      (right) => getHeight(offsetPoint(rowCenter, rightAxis, right)) - elevation,
    );
  });
}
