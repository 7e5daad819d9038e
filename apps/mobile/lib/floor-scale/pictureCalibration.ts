import {
  calibrateTraceImage,
  type CommandResult,
  correctFloor,
  findTraceImage,
  getDistance,
  getFloorEntities,
  type Project,
  rejectCommand,
  scaleFloor,
  type Segment,
} from '@atrio/engine';

import { getAlignedScaling } from './floorAlignment';
import { MAX_SCALE_FACTOR } from './scaleReferences';

/** Scales a floor's picture so that `segment` is `distance` meters long. Walls that were recognized in it scale too. */
export function calibratePicture(
  project: Project,
  floorId: string,
  segment: Segment,
  distance: number,
): CommandResult {
  const hasRecognizedWalls =
    findTraceImage(project, floorId)?.isRecognized && getFloorEntities(project.walls, floorId).length > 0;
  if (!hasRecognizedWalls) return calibrateTraceImage(project, floorId, segment, distance);

  const markedDistance = getDistance(...segment);
  const [min, max] = [markedDistance / MAX_SCALE_FACTOR, markedDistance * MAX_SCALE_FACTOR];
  if (distance < min || distance > max)
    return rejectCommand('valueOutOfRange', { field: 'distance', min, max });
  const scaling = getAlignedScaling(project, floorId, distance / markedDistance);
  return correctFloor(project, floorId, (home) => scaleFloor(home, floorId, scaling));
}
