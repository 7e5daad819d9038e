import path from 'node:path';

import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

/** Writes `output/screenshots/<language>-<width>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: 'disabled',
  });
}
