import type { Palette, PlanOptions } from '@atrio/drawing';
import type { Project } from '@atrio/engine';

import type { PlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { renderPlanImage } from '@/components/plan-editor/rendering/renderPlanImage';

import { drawThumbnailPlan } from './thumbnailPlan';

/** `width`, `height` and `padding` are in points. */
const FRAME = { width: 356, height: 200, padding: 8, pixelRatio: 3 };

export type Thumbnail =
  { status: 'ready'; uri: string } | { status: 'loading' | 'empty' | 'tooLarge' | 'newerData' | 'failed' };

interface ThumbnailOptions extends Pick<PlanOptions, 'displayFormat' | 'getRoomName'> {
  palette: Palette;
  typefaces: PlanTypefaces;
}

/** Renders the plan of `project` to a PNG data URI. */
export function renderThumbnail(
  project: Project,
  { palette, typefaces, ...labelOptions }: ThumbnailOptions,
): Thumbnail {
  const plan = drawThumbnailPlan(project, { ...labelOptions, frame: FRAME });
  if (typeof plan === 'string') return { status: plan };
  const uri = renderPlanImage(plan.primitives, {
    ...FRAME,
    bounds: plan.bounds,
    palette,
    typefaces,
  });
  return { status: 'ready', uri };
}
