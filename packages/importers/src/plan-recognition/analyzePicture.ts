import {
  type Bounds,
  getBounds,
  getBoundsCorners,
  getWallSegment,
  type Point,
  runSubtask,
  type Segment,
  sumBy,
  type Task,
} from '@atrio/engine';

import { INK_MARGIN } from './ink/extractInk';
import { findTexts } from './ink/findTexts';
import { getWorkingScale, type PlanImage } from './ink/grayImage';
import type { Drawing } from './ink/isolateDrawing';
import { runStage, type Stage } from './math/stage';
import { getStripPoint, type Strip } from './math/strip';
import { estimateScale } from './openings/estimateScale';
import { assembleWalls } from './plan/assembleWalls';
import { extractDrawing, recognizeDrawing, type RecognizedPlan } from './recognizePlan';
import { areFacesStraight, findFaces } from './walls/findFaces';
import { fitStrips } from './walls/fitStrips';
import { createWallMask } from './walls/wallMask';
import { WALL_STYLES } from './walls/wallStyles';

/** The parts of a picture that matter while a user traces it. */
export interface TracingGuides {
  wallLines: Segment[];
  textBounds: Bounds[];
}

export interface PictureAnalysis {
  plan: RecognizedPlan;
  /** In fractions of the picture's width and height, from its top left. */
  guides: TracingGuides;
}

/** Returns the walls of the first style that has any, whether or not they form a plan. */
function* findUnverifiedWalls(drawing: Drawing): Stage<Strip[]> {
  for (const style of WALL_STYLES) {
    const wallMask = yield* createWallMask(drawing, style);
    const faces = yield* findFaces(wallMask.mask);
    if (!areFacesStraight(faces)) continue;
    const strips = yield* fitStrips(wallMask, faces);
    if (sumBy(strips, ({ length }) => length) > drawing.extent)
      return yield* assembleWalls(strips, estimateScale([], wallMask.mainThickness));
  }
  return [];
}

/** Recognizes the plan in `image`, and finds its tracing guides. A picture without a complete plan can have guides. */
export function* analyzePicture(image: PlanImage): Task<PictureAnalysis> {
  const drawing = yield* runSubtask(extractDrawing(image), 0, 0.25);
  const texts = yield* runStage(0.25, findTexts(drawing));
  const plan = yield* runSubtask(recognizeDrawing(drawing, image), 0.3, 0.95);
  const strips = plan.walls.length === 0 ? yield* runStage(0.95, findUnverifiedWalls(drawing)) : [];

  const { width, height } = image;
  const scale = getWorkingScale(image);
  const fromInk = ([x, y]: Point): Point => [
    (x - INK_MARGIN) / scale / width,
    (y - INK_MARGIN) / scale / height,
  ];
  const fromPlan = ([x, y]: Point): Point => [
    x / plan.metersPerPixel / width,
    -y / plan.metersPerPixel / height,
  ];
  const wallLines = [
    ...plan.walls.map(getWallSegment).map(([start, end]): Segment => [fromPlan(start), fromPlan(end)]),
    ...strips.map((strip): Segment => [fromInk(strip.origin), fromInk(getStripPoint(strip, strip.length))]),
  ];
  const textBounds = texts.map((bounds) => getBounds(getBoundsCorners(bounds).map(fromInk)));
  return { plan, guides: { wallLines, textBounds } };
}
