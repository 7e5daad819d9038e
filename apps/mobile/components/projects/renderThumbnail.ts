import type { Palette, PlanOptions } from '@atrio/drawing';
import { getStructureBounds, type Project } from '@atrio/engine';

import type { PlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { renderPlanImage } from '@/components/plan-editor/rendering/renderPlanImage';

import { drawOverviewPlan, selectOverviewFloor } from './overviewPlan';

/** `width`, `height` and `padding` are in points. */
const FRAME = { width: 356, height: 200, padding: 8, pixelRatio: 3 };

interface ThumbnailOptions extends Pick<PlanOptions, 'displayFormat' | 'getRoomName'> {
  palette: Palette;
  typefaces: PlanTypefaces;
}

/** Returns the plan of `project` as a PNG data URI, or null if nothing is drawn. */
export function renderThumbnail(
  project: Project,
  { palette, typefaces, ...labelOptions }: ThumbnailOptions,
): string | null {
  const plan = drawOverviewPlan(project, selectOverviewFloor(project).id, {
    ...labelOptions,
    frame: FRAME,
    focusBounds: getStructureBounds(project),
  });
  if (!plan) return null;
  return renderPlanImage(plan.primitives, {
    ...FRAME,
    bounds: plan.bounds,
    palette,
    typefaces,
  });
}
