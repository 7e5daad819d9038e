import { type Opening, runSubtask, runTask, type Task, type Wall } from '@atrio/engine';

import { extractInk } from './ink/extractInk';
import { createGrayImage, getWorkingScale, type PlanImage } from './ink/grayImage';
import { type Drawing, isolateDrawing } from './ink/isolateDrawing';
import { runStage } from './math/stage';
import type { Strip } from './math/strip';
import { closeOutline } from './openings/closeOutline';
import { estimateScale } from './openings/estimateScale';
import { examineGaps } from './openings/examineGaps';
import { findEmbeddedWindows } from './openings/parallelLines';
import { selectOpenings } from './openings/selectOpenings';
import { assembleWalls } from './plan/assembleWalls';
import { type Building, filterFacades, isolateBuilding } from './plan/building';
import { closeCracks } from './plan/closeCracks';
import { createElements } from './plan/createElements';
import { removeDanglingOpenings, removeSpurs } from './plan/removeSpurs';
import { isConclusive, scoreBuilding } from './plan/scoreBuilding';
import { areFacesStraight, findFaces, haveSimilarLength } from './walls/findFaces';
import { fitStrips } from './walls/fitStrips';
import { removeTextures } from './walls/removeTextures';
import { createWallMask, type WallMask } from './walls/wallMask';
import { WALL_STYLES } from './walls/wallStyles';

export interface RecognizedPlan {
  /** Empty if the picture shows no plan. The walls share a `floorId` that belongs to no project. */
  walls: Wall[];
  openings: Opening[];
  /** Estimated from the widths of the doors. Pixel (column, row) is at (column, -row) × `metersPerPixel`. */
  metersPerPixel: number;
}

/** A less common wall style has to explain the picture better by this factor. */
const MIN_SCORE_GAIN = 1.6;
/** The assumed longer side of a picture without a plan, in meters. */
const DEFAULT_PICTURE_SIZE = 12;

function assertImageSize({ width, height, data }: PlanImage): void {
  if (
    ![width, height].every((side) => Number.isInteger(side) && side > 0) ||
    data.length !== 4 * width * height
  ) {
    throw new RangeError(
      `data must hold 4 bytes for each of ${width} × ${height} pixels, received ${data.length} bytes`,
    );
  }
}

function* findBuilding(drawing: Drawing, wallMask: WallMask, faces: Strip[]): Task<Building> {
  const rectangles = yield* runStage(0.2, fitStrips(wallMask, faces));
  const strips = yield* runStage(0.3, removeTextures(rectangles, drawing.ink));
  const candidates = yield* runStage(0.4, examineGaps(strips, wallMask, drawing));
  const pixelsPerMeter = estimateScale(candidates, wallMask.mainThickness);
  const selected = yield* runStage(0.6, selectOpenings(candidates, wallMask.mask, drawing, pixelsPerMeter));
  const openings = yield* runStage(0.7, removeDanglingOpenings(selected, strips, pixelsPerMeter));
  const walls = yield* runStage(0.7, removeSpurs(strips, openings, pixelsPerMeter));
  const pieces = yield* runStage(0.8, closeCracks([...walls, ...openings], pixelsPerMeter));
  const glazing = yield* runStage(0.8, closeOutline(pieces, drawing, pixelsPerMeter));
  const building = yield* runStage(
    0.9,
    isolateBuilding([...pieces, ...glazing], [...openings, ...glazing], drawing.ink, pixelsPerMeter),
  );
  const facades = yield* runStage(0.9, filterFacades(walls, building));
  const windows = yield* runStage(0.9, findEmbeddedWindows(drawing.ink, facades, pixelsPerMeter));
  return { ...building, openings: [...building.openings, ...windows] };
}

/** Tries the wall styles in turn. Returns null if none of them gives a floor plan. */
function* findBestBuilding(drawing: Drawing): Task<Building | null> {
  let best: { building: Building; score: number; faces: Strip[] } | undefined;
  for (const [index, style] of WALL_STYLES.entries()) {
    // Most pictures need only the first style, so each style takes half of the remaining progress.
    const [start, end] = [1 - 0.5 ** index, 1 - 0.5 ** (index + 1)];
    const wallMask = yield* runStage(start, createWallMask(drawing, style));
    const faces = yield* runStage(start, findFaces(wallMask.mask));
    if (!areFacesStraight(faces) || (best && haveSimilarLength(faces, best.faces))) continue;
    const building = yield* runSubtask(findBuilding(drawing, wallMask, faces), start, end);
    const score = scoreBuilding(building);
    if (score <= MIN_SCORE_GAIN * (best?.score ?? 0)) continue;
    best = { building, score, faces };
    if (isConclusive(building)) break;
  }
  return best?.building ?? null;
}

export function* extractDrawing(image: PlanImage): Task<Drawing> {
  assertImageSize(image);
  const gray = yield* runStage(0, createGrayImage(image));
  const ink = yield* runStage(0.35, extractInk(gray));
  return yield* runStage(0.65, isolateDrawing(ink));
}

export function* recognizeDrawing(drawing: Drawing, image: PlanImage): Task<RecognizedPlan> {
  const building = yield* runSubtask(findBestBuilding(drawing), 0, 0.9);
  if (!building) {
    return {
      walls: [],
      openings: [],
      metersPerPixel: DEFAULT_PICTURE_SIZE / Math.max(image.width, image.height),
    };
  }
  const strips = yield* runStage(0.9, assembleWalls(building.pieces, building.pixelsPerMeter));
  const elements = yield* runStage(0.95, createElements(strips, building));
  return { ...elements, metersPerPixel: getWorkingScale(image) / building.pixelsPerMeter };
}

/** Finds the walls, doors and windows in a picture of a floor plan. `analyzePicture` does it in steps. */
export function recognizePlan(image: PlanImage): RecognizedPlan {
  return runTask(recognizeDrawing(runTask(extractDrawing(image)), image));
}
