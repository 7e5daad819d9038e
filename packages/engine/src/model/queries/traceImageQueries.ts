import { parseCustomMaterialId } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import type { Project } from '../schemas/projectSchema';
import type { TraceImage } from '../schemas/traceImageSchema';
import { getStoredBuildings } from './designQueries';
import { findEntity } from './entities';

export function findTraceImage(project: Project, floorId: string): TraceImage | undefined {
  return findEntity(project, 'floors', floorId)?.traceImage;
}

export function findVisibleTraceImage(project: Project, floorId: string): TraceImage | undefined {
  const traceImage = findTraceImage(project, floorId);
  return traceImage?.isVisible ? traceImage : undefined;
}

export function getTraceImageOutline({ x, y, width, height, rotation }: TraceImage): Point[] {
  return createRectangle([x, y], width, height, rotation);
}

/** Returns the distinct ids of the stored images that `project` refers to. */
export function getImageIds(project: Project): string[] {
  const traceIds = [project, ...getStoredBuildings(project)]
    .flatMap(({ floors }) => floors)
    .flatMap((floor) => floor.traceImage?.imageId ?? []);
  const photoIds = project.customMaterials.flatMap(
    ({ id }) => parseCustomMaterialId(id)?.photo?.imageId ?? [],
  );
  return [...new Set([...traceIds, ...photoIds])];
}
