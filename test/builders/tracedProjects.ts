import { type Project, setTraceImage, type StoredImage } from '@atrio/engine';

import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from './projects';

export const PLAN_IMAGE: StoredImage = { id: 'plan-image', base64: 'UGxhbg==' };

/** Returns `project` with a picture that covers (0, 0) to (10, 8). */
export function buildTracedProject(
  project = buildEmptyProject(),
  imageId = PLAN_IMAGE.id,
  floorId = GROUND_FLOOR_ID,
): Project {
  const bounds = { minX: 0, minY: 0, maxX: 10, maxY: 8 };
  return unwrapProject(setTraceImage(project, floorId, { imageId, aspectRatio: 10 / 8, bounds }));
}
