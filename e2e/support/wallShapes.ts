import { addVectors, type Point } from '@atrio/engine';
import { type Page } from '@playwright/test';

import type { PlanEditor } from './planEditor';
import { getButton, getTexts } from './projects';
import type { TouchInput } from './touch';

/** In screen points from the middle of a south wall. */
const HANDLE_OFFSETS = { bend: { x: -22, y: -36 }, bay: { x: 22, y: -36 } };

/** Drags a handle of the selected stretch of a south wall by `offset` meters, and keeps the finger down. */
export async function startHandleDrag(
  { page, editor, touch }: { page: Page; editor: PlanEditor; touch: TouchInput },
  type: keyof typeof HANDLE_OFFSETS,
  stretchMiddle: Point,
  offset: Point,
) {
  // The plan starts to move clear of the sheet only when the sheet has opened.
  await getButton(page, getTexts().wallShapes.openUp).hover({ trial: true });
  const screenPoints = await editor.toScreenPoints(stretchMiddle, addVectors(stretchMiddle, offset));
  const [start, end] = screenPoints.map(({ x, y }) => ({
    x: x + HANDLE_OFFSETS[type].x,
    y: y + HANDLE_OFFSETS[type].y,
  }));
  await touch.pressPointer(start);
  await touch.movePointer(end);
}
