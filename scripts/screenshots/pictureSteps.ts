import { expect, type Page } from '@playwright/test';

import { findWalls, startFromPicture } from '../../e2e/support/picturePlan';
import { getTexts, tapButton } from '../../e2e/support/projects';
import { saveScreenshot, waitUntilSettled } from './saveScreenshot';

export async function savePictureStep(page: Page, name: string) {
  await waitUntilSettled(page);
  await expect(page.getByLabel(getTexts().picturePlan.canvas)).not.toHaveAttribute('aria-busy', 'true');
  await saveScreenshot(page, `picture-${name}`);
}

/** Saves the four steps of Start from a picture, and stays at the last one. */
export async function savePictureSteps(page: Page) {
  const { common, picturePlan } = getTexts();
  await startFromPicture(page);
  await savePictureStep(page, 'crop');
  await findWalls(page);
  await savePictureStep(page, 'check');
  await tapButton(page, common.actions.next);
  await savePictureStep(page, 'scale-room');
  await tapButton(page, picturePlan.scale.skip);
  await savePictureStep(page, 'rooms');
}
