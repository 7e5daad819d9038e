import {
  createFloorPlan,
  getPrimitiveBounds,
  PALETTES,
  type PlanOptions,
  type Primitive,
} from '@atrio/drawing';
import { getGroundFloor, getSortedFloors, type Floor, type Layer, type Project } from '@atrio/engine';

import type { PlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { renderPlanImage } from '@/components/plan-editor/rendering/renderPlanImage';
import { fitViewport, insetRect } from '@/lib/editor-tools/viewport';

/** `width`, `height` and `padding` are in points. */
const FRAME = { width: 356, height: 200, padding: 14, pixelRatio: 3 };
const LABEL_SIZE_POINTS = 8;
/** Text size in meters for measuring the plan, before its scale is known. */
const NOMINAL_TEXT_SIZE = 0.3;
const HIDDEN_LAYERS = new Set<Layer>(['roofs', 'drainage', 'terrain']);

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

  function drawPlan(textSize: number): Primitive[] {
    const primitives = createFloorPlan(project, floorId, {
      ...labelOptions,
      dimensionMode: 'none',
      textSize,
    });
    return project.walls.length > 0
      ? primitives.filter(({ layer }) => !HIDDEN_LAYERS.has(layer))
      : primitives;
  }

  const bounds = getPrimitiveBounds(drawPlan(NOMINAL_TEXT_SIZE));
  if (!bounds) return null;
  const { scale } = fitViewport(bounds, insetRect({ x: 0, y: 0, ...FRAME }, FRAME.padding));
  return renderPlanImage(drawPlan(LABEL_SIZE_POINTS / scale), {
    ...FRAME,
    bounds,
    palette: PALETTES.standard,
    typefaces,
  });
}
