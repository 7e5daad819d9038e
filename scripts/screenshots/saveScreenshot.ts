import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { findContrastProblems } from './findContrastProblems';
import { findControlProblems } from './findControlProblems';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

/** A sheet waits below the screen until it is measured, so it can stand still before it opens. */
async function waitUntilSheetsAreOpen(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="sheet"]')].every((sheet) => {
      const footer = sheet.querySelector('[data-testid="sheet-footer"]')!;
      return Math.abs(footer.getBoundingClientRect().bottom - sheet.getBoundingClientRect().bottom) < 1;
    }),
  );
}

/** Resolves once all sheets are open, all images are loaded and no heading or button moves. */
export async function waitUntilSettled(page: Page) {
  await waitUntilSheetsAreOpen(page);
  await page.evaluate(async () => {
    const getPositions = () =>
      [...document.querySelectorAll('[role="heading"], [role="button"]')]
        .map((node) => node.getBoundingClientRect().y)
        .join();
    let previousPositions;
    do {
      previousPositions = getPositions();
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    } while (getPositions() !== previousPositions || [...document.images].some((image) => !image.complete));
  });
}

/** Writes `output/screenshots/<language>-<width>/<name>.png`, and checks the screen's accessibility. */
export async function saveScreenshot(page: Page, name: string) {
  await waitUntilSettled(page);
  await saveTransientScreenshot(page, name);
}

/** As `saveScreenshot`, for a state that can end before the screen settles. */
export async function saveTransientScreenshot(page: Page, name: string) {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: 'disabled',
  });
  expect.soft(await findControlProblems(page), `controls of ${name}`).toEqual([]);
  expect.soft(await findContrastProblems(page), `texts of ${name}`).toEqual([]);
}
