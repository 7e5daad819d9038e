import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getTexts, tapButton } from './projects';

/** A landscape whose sun is at the top left, so that a flipped texture is recognizable. */
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000">
  <rect width="1600" height="1000" fill="#BFDDF0"/>
  <circle cx="360" cy="260" r="150" fill="#F2A33C"/>
  <path d="M0 820 520 480 860 720 1220 340 1600 760V1000H0Z" fill="#41695A"/>
</svg>`;

/** Returns the row of swatches named `label`. */
export function getPicker(page: Page, label: string) {
  return page.getByRole('radiogroup', { name: label, exact: true });
}

/** Picks a photo from the top sheet, and leaves its sheet open. */
export async function pickPhoto(page: Page) {
  const buffer = await sharp(Buffer.from(PHOTO_SVG)).png().toBuffer();
  const addButton = page.getByRole('button', { name: getTexts().finishes.photo.add }).last();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), addButton.tap()]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByText(getTexts().finishes.photo.sizeDescription).waitFor();
}

/** Types a new color for the row named `label`, and leaves its sheet open. */
export async function typeColor(page: Page, label: string, name: string, hexCode: string) {
  const { editor, finishes } = getTexts();
  await tapButton(page, finishes.color.addLabel.replace('{{label}}', label));
  await page.getByRole('textbox', { name: finishes.color.hex }).fill(hexCode);
  await page.getByRole('textbox', { name: editor.fields.name }).last().fill(name);
}
