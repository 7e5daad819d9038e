import path from 'node:path';

import sharp from 'sharp';

import { ASSET_DIRECTORY } from '../assetDirectory';

const ICON_SIZE = 1024;
/** Android masks adaptive icons and splash icons to a circle of two thirds of their size. */
const MASKED_LOGO_SCALE = 0.68;

/** A gabled house that reads as the letter A, with an arched doorway. */
const LOGO = `
  <path d="M262 780 V470 L512 236 L762 470 V780" fill="none" stroke="#FFFFFF" stroke-width="84" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M412 808 V640 a100 100 0 0 1 200 0 V808 a14 14 0 0 1 -14 14 H426 a14 14 0 0 1 -14 -14 Z" fill="url(#doorway)"/>`;
const BACKGROUND = `<rect width="${ICON_SIZE}" height="${ICON_SIZE}" fill="url(#background)"/>`;

function createIconSvg(background: string, logoScale: number): Buffer {
  const margin = (ICON_SIZE * (1 - logoScale)) / 2;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
      <linearGradient id="background" x2="0" y2="1"><stop stop-color="#334155"/><stop offset="1" stop-color="#0F172A"/></linearGradient>
      <linearGradient id="doorway" x2="0" y2="1"><stop stop-color="#60A5FA"/><stop offset="1" stop-color="#2563EB"/></linearGradient>
      ${background}
      <g transform="translate(${margin} ${margin}) scale(${logoScale})">${LOGO}</g>
    </svg>`);
}

export async function generateIcons(): Promise<void> {
  const outputDirectory = path.join(ASSET_DIRECTORY, 'branding');
  const maskedLogo = createIconSvg('', MASKED_LOGO_SCALE);
  await sharp(createIconSvg(BACKGROUND, 1)).removeAlpha().toFile(path.join(outputDirectory, 'icon.png'));
  await sharp(maskedLogo).toFile(path.join(outputDirectory, 'logo.png'));
}
