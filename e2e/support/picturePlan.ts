import type { Point } from '@atrio/engine';
import type { PlanImage } from '@atrio/importers';
import { expect, type Page } from '@playwright/test';
import { buildFurnishedApartment } from '@test/plan-pictures/homes';
import { renderPlanPicture } from '@test/plan-pictures/renderPicture';
import sharp from 'sharp';

import { getButton, getTexts, pickFile, tapButton } from './projects';
import type { ScreenPoint } from './touch';

/** The areas that the canvas frames around APARTMENT_CENTER, in meters. */
const FRAME_SIZES = { picture: [14, 10.5], walls: [11, 8] };
const APARTMENT_CENTER = { x: 5, y: 3.5 };
const CANVAS_PADDING = 24;
const BADGE_INSET = 16;

/** Taps Start from a picture, and picks `image` or else a plan of `buildApartment`. */
export async function startFromPicture(page: Page, image?: PlanImage) {
  const { width, height, data } = image ?? (await renderPlanPicture(buildFurnishedApartment())).image;
  const bytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
  const { start, crop } = getTexts().picturePlan;
  await pickFile(page, start, { name: 'plan.png', bytes });
  await getButton(page, crop.recognize).waitFor();
}

export async function findWalls(page: Page) {
  const { crop, check } = getTexts().picturePlan;
  await tapButton(page, crop.recognize);
  await page.getByRole('heading', { name: check.title }).waitFor();
}

/** Returns the position of a point of the apartment on the screen. */
export async function getPicturedPoint(
  page: Page,
  [x, y]: Point,
  frame: keyof typeof FRAME_SIZES = 'picture',
): Promise<ScreenPoint> {
  const canvas = page.getByRole('img', { name: getTexts().picturePlan.canvas });
  await expect(canvas).not.toHaveAttribute('aria-busy', 'true');
  const box = (await canvas.boundingBox())!;
  const [width, height] = FRAME_SIZES[frame];
  const scale = Math.min(
    (box.width - 2 * CANVAS_PADDING) / width,
    (box.height - BADGE_INSET - 2 * CANVAS_PADDING) / height,
  );
  return {
    x: box.x + box.width / 2 + (x - APARTMENT_CENTER.x) * scale,
    y: box.y + (box.height + BADGE_INSET) / 2 - (y - APARTMENT_CENTER.y) * scale,
  };
}
