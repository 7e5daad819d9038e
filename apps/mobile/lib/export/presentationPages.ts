import {
  type BrochurePage,
  createBrochure,
  createPresentationPlan,
  getPresentedFloors,
  type PresentationPlan,
  type SheetImage,
} from '@atrio/drawing';
import {
  findEntity,
  type Floor,
  type Project,
  roundToStep,
  runSubtask,
  type Task,
  type TaskOptions,
} from '@atrio/engine';
import { fromByteArray } from 'base64-js';

import { type BrochureView, getBrochureViews, getMainFloor } from './brochureViews';
import { type ExportOptions, OFFICE_PAPER_NAMES } from './exportOptions';
import { createPresentationInput, type PresentationSource } from './presentationInput';
import type { ExportSource } from './sheetInput';

type PlanOptions = Pick<ExportOptions, 'planStyle' | 'includesFurniture' | 'floorId'>;
type PictureSource = PresentationPlan | BrochureView;

/** About 200 dots an inch. */
const PIXELS_PER_MILLIMETER = 8;
/** iOS takes GL snapshots in whole points, at a scale of 2 or 3. */
const PIXEL_STEP = 6;
/** The printer receives all pictures in one string. */
const MAX_BROCHURE_PLAN_COUNT = 10;

export function getImageFloor(project: Project, floorId: string | undefined): Floor {
  return (floorId && findEntity(project, 'floors', floorId)) || getMainFloor(project);
}

export function layOutPlanImage(
  source: ExportSource,
  { planStyle, includesFurniture, floorId }: PlanOptions,
): Task<PresentationPlan> {
  return createPresentationPlan(createPresentationInput(source), {
    floor: getImageFloor(source.project, floorId),
    style: planStyle,
    includesFurniture,
    hasHeading: true,
  });
}

export function* layOutBrochure(source: ExportSource): Task<BrochurePage<PictureSource>[]> {
  const { project } = source;
  const input = createPresentationInput(source);
  const plans = [];
  for (const floor of getPresentedFloors(project).slice(0, MAX_BROCHURE_PLAN_COUNT)) {
    const options = { floor, style: 'color', includesFurniture: true, hasHeading: false } as const;
    const plan = yield* runSubtask(createPresentationPlan(input, options), 0, 0);
    plans.push({ floor, size: plan.page, source: plan });
  }
  const [cover, ...views] = getBrochureViews(project, input.labels.getRoomName);
  return createBrochure<PictureSource>({
    ...input,
    paperName: OFFICE_PAPER_NAMES[project.unit],
    cover,
    plans,
    views: views.map((view) => ({ title: view.title, source: view })),
  });
}

export async function renderPageImages(
  { pictureRenderer }: PresentationSource,
  { pictures }: BrochurePage<PictureSource>,
  { onProgress, signal }: TaskOptions,
): Promise<SheetImage[]> {
  const toPixels = (length: number): number => roundToStep(length * PIXELS_PER_MILLIMETER, PIXEL_STEP);
  const images: SheetImage[] = [];
  for (const { source, bounds } of pictures) {
    onProgress?.(images.length / pictures.length);
    const size = { width: toPixels(bounds.maxX - bounds.minX), height: toPixels(bounds.maxY - bounds.minY) };
    const bytes = await ('getViewpoint' in source
      ? pictureRenderer.renderView(source, size, { signal })
      : pictureRenderer.renderPlan(source, size, 'jpeg', { signal }));
    images.push({ bounds, jpegBase64: fromByteArray(bytes) });
  }
  return images;
}
