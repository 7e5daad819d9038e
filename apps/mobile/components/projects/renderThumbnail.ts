import { createFloorPlan, getPrimitiveBounds, PALETTES, type PlanOptions } from '@atrio/drawing';
import { getGroundFloor, getSortedFloors, type Floor, type Project } from '@atrio/engine';

import type { PlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { renderPlanImage } from '@/components/plan-editor/rendering/renderPlanImage';
import { fitViewport, insetRect } from '@/lib/editor-tools/viewport';

/** `width`, `height` and `padding` are in points. */
export const THUMBNAIL_FRAME = { width: 356, height: 200, padding: 16, pixelRatio: 3 };
const LABEL_SIZE = 8;
/** Text size in meters for measuring the plan, before its scale is known. */
const NOMINAL_TEXT_SIZE = 0.3;

interface ThumbnailOptions extends Pick<PlanOptions, 'displayFormat' | 'getRoomName'> {
  typefaces: PlanTypefaces;
}

/** Returns the ground floor or, if it has no walls, the lowest floor that has some. */
function selectThumbnailFloor(project: Project): Floor {
  const groundFloor = getGroundFloor(project);
  const floorIdsWithWalls = new Set(project.walls.map((wall) => wall.floorId));
  return (
    [groundFloor, ...getSortedFloors(project)].find((floor) => floorIdsWithWalls.has(floor.id)) ?? groundFloor
  );
}

/** Returns the plan of `project` as a PNG data URI, or null if nothing is drawn. */
export function renderThumbnail(
  project: Project,
  { typefaces, ...labelOptions }: ThumbnailOptions,
): string | null {
  const floorId = selectThumbnailFloor(project).id;
  const options: PlanOptions = { ...labelOptions, dimensionMode: 'none', textSize: NOMINAL_TEXT_SIZE };
  const bounds = getPrimitiveBounds(createFloorPlan(project, floorId, options));
  if (!bounds) return null;

  const { scale } = fitViewport(
    bounds,
    insetRect({ x: 0, y: 0, ...THUMBNAIL_FRAME }, THUMBNAIL_FRAME.padding),
  );
  const primitives = createFloorPlan(project, floorId, { ...options, textSize: LABEL_SIZE / scale });
  return renderPlanImage(primitives, { ...THUMBNAIL_FRAME, bounds, palette: PALETTES.standard, typefaces });
}
