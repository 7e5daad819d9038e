import { getBoundsCenter } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
import { clampValue, normalizeDegrees, roundCoordinate, roundToStep } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { createRotation, transformPose } from '../../foundation/math/transform';
import { getDistance, getVectorAngle, interpolatePoint, subtractVectors } from '../../foundation/math/vector';
import { findTraceImage, getImageIds } from '../../model/queries/traceImageQueries';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import {
  MAX_TRACE_IMAGE_COUNT,
  MIN_TRACE_IMAGE_SIZE,
  traceImageSchema,
  type TraceImage,
} from '../../model/schemas/traceImageSchema';
import { rejectCommand } from '../entities/editResult';
import { updateEntity } from '../entities/entityWriters';
import { rejectInvalidField } from '../entities/validation';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

interface TraceImageInput {
  imageId: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** The picture is centered on this area, and its longer side equals the longer side of the area. */
  bounds: Bounds;
}

const MIN_INITIAL_SIZE = 10;
const RIGHT_ANGLE = 90;

const storeTraceImage = defineCommand((project: Project, floorId: string, fields: Partial<TraceImage>) => {
  const { data: traceImage, error } = traceImageSchema.safeParse(fields);
  return error
    ? rejectInvalidField(traceImageSchema, error)
    : updateEntity(project, 'floors', floorId, { traceImage });
});

/** Gives a floor an uncalibrated picture, which replaces its previous one. */
export function setTraceImage(
  project: Project,
  floorId: string,
  { imageId, aspectRatio, bounds }: TraceImageInput,
): CommandResult {
  const [x, y] = getBoundsCenter(bounds);
  const size = clampValue(
    Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY),
    MIN_INITIAL_SIZE,
    MAX_COORDINATE,
  );
  const width = size * Math.min(1, aspectRatio);
  const result = storeTraceImage(project, floorId, { imageId, x, y, width, height: width / aspectRatio });
  return result.ok && getImageIds(result.project).length > MAX_TRACE_IMAGE_COUNT
    ? rejectCommand('countLimitExceeded', { field: 'traceImage', max: MAX_TRACE_IMAGE_COUNT })
    : result;
}

export function updateTraceImage(
  project: Project,
  floorId: string,
  changes: Partial<TraceImage>,
): CommandResult {
  const traceImage = findTraceImage(project, floorId);
  if (!traceImage) return rejectCommand('elementNotFound');
  const rotation = roundCoordinate(normalizeDegrees(changes.rotation ?? traceImage.rotation));
  return storeTraceImage(project, floorId, { ...traceImage, ...changes, rotation });
}

export const removeTraceImage = defineCommand((project: Project, floorId: string) => {
  return updateEntity(project, 'floors', floorId, { traceImage: undefined });
});

/** Scales a floor's picture about `start`, so that its points at `start` and `end` are `distance` meters apart. */
export function calibrateTraceImage(
  project: Project,
  floorId: string,
  [start, end]: Segment,
  distance: number,
): CommandResult {
  const traceImage = findTraceImage(project, floorId);
  if (!traceImage) return rejectCommand('elementNotFound');
  const { width, height } = traceImage;
  const markedDistance = getDistance(start, end);
  const min = (markedDistance * MIN_TRACE_IMAGE_SIZE) / Math.min(width, height);
  const max = (markedDistance * MAX_COORDINATE) / Math.max(width, height);
  if (distance <= min) {
    return rejectCommand('valueOutOfRange', { field: 'distance', min: Math.max(min, MIN_TRACE_IMAGE_SIZE) });
  }
  if (distance > max) return rejectCommand('valueOutOfRange', { field: 'distance', max });

  const factor = distance / markedDistance;
  const [x, y] = interpolatePoint(start, [traceImage.x, traceImage.y], factor);
  return updateTraceImage(project, floorId, {
    x,
    y,
    width: width * factor,
    height: height * factor,
    isCalibrated: true,
  });
}

/** Rotates a floor's picture about `start` by the least angle that makes the line to `end` parallel to an axis. */
export function straightenTraceImage(
  project: Project,
  floorId: string,
  [start, end]: Segment,
): CommandResult {
  const traceImage = findTraceImage(project, floorId);
  if (!traceImage) return rejectCommand('elementNotFound');
  const angle = getVectorAngle(subtractVectors(end, start));
  const rotation = createRotation(roundToStep(angle, RIGHT_ANGLE) - angle, start);
  return updateTraceImage(project, floorId, transformPose(traceImage, rotation));
}
