import {
  completeTask,
  createSubtask,
  createTaskScheduler,
  type Point,
  scaleVector,
  splitIntoBatches,
  type TaskOptions,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { createViewGroups } from '../views/createViewGroups';
import { NoSheetsError } from '../views/sheetKinds';
import { transformPrimitive } from '../views/transformPrimitive';
import type { DrawingInput } from '../views/view';
import { DXF_UNITS } from './dxfUnits';
import { DxfWriter } from './dxfWriter';
import { drawViewTitle, getLayoutBounds, placeViews } from './viewLayout';

const LAYOUT_PROGRESS = 0.1;
const PRIMITIVES_PER_CHUNK = 100;
const DIMENSIONS_PER_CHUNK = 20;

/** Yields the chunks of a DXF file with the views of `input.sheetKinds` at 1:1. Throws NoSheetsError if there are none. */
export async function* exportDxf(input: DrawingInput, options: TaskOptions = {}): AsyncGenerator<string> {
  const { displayFormat } = input;
  const { unitsPerMeter } = DXF_UNITS[displayFormat.unitSystem];
  const completeStep = createTaskScheduler(options);
  const groups = await completeTask(createViewGroups(input), createSubtask(completeStep, 0, LAYOUT_PROGRESS));
  if (groups.length === 0) throw new NoSheetsError(input.sheetKinds);
  const placedViews = placeViews(groups, displayFormat.unitSystem);
  const writer = new DxfWriter();
  const formatPrimitives = (primitives: Primitive[], translation: Point): string => {
    const offset = scaleVector(translation, unitsPerMeter);
    return primitives
      .map((primitive) => writer.formatPrimitive(transformPrimitive(primitive, unitsPerMeter, offset)))
      .join('');
  };

  // The start of the file defines a block for each dimension, so only the dimensions are formatted ahead of it.
  const dimensionChunks: string[] = [];
  for (const { view, translation, textSize } of placedViews) {
    const dimensions = await completeTask(view.drawDimensions(textSize), () => completeStep(LAYOUT_PROGRESS));
    for (const batch of splitIntoBatches(dimensions, DIMENSIONS_PER_CHUNK)) {
      await completeStep(LAYOUT_PROGRESS);
      dimensionChunks.push(formatPrimitives(batch, translation));
    }
  }
  const bounds = getLayoutBounds(placedViews, unitsPerMeter);
  for (const chunk of writer.formatFileStart({
    bounds,
    textSize: placedViews[0].textSize * unitsPerMeter,
    displayFormat,
  })) {
    yield chunk;
    await completeStep(LAYOUT_PROGRESS);
  }
  yield* dimensionChunks;

  const completeViewsStep = createSubtask(completeStep, LAYOUT_PROGRESS, 1);
  for (const [index, { view, translation, textSize }] of placedViews.entries()) {
    const completeViewStep = createSubtask(
      completeViewsStep,
      index / placedViews.length,
      (index + 1) / placedViews.length,
    );
    const primitives = await completeTask(view.draw(textSize), completeViewStep);
    for (const batch of splitIntoBatches(
      primitives.concat(drawViewTitle(view, textSize)),
      PRIMITIVES_PER_CHUNK,
    )) {
      yield formatPrimitives(batch, translation);
      await completeViewStep(1);
    }
  }
  yield writer.formatFileEnd();
}
