import type { Point } from '@atrio/engine';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { PlanEditor } from './planEditor';
import { getTexts, openHome, pickFile, tapButton } from './projects';

/** The plan in the test picture: its size, and the center lines of its outer walls, in meters from the top left. */
export const PICTURE = { width: 9, height: 7.2 };
export const PICTURED_ROOM = { left: 1.3, top: 1.4, width: 6.43, depth: 4.27 };
/** A new picture covers 10 m of an empty plan, from the origin. */
export const INITIAL_SCALE = 10 / PICTURE.width;

function renderPlanPicture() {
  const { left, top, width, depth } = PICTURED_ROOM;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1500" height="1200" viewBox="0 0 ${PICTURE.width} ${PICTURE.height}">
      <rect width="100%" height="100%" fill="#f3ecdc"/>
      <g transform="translate(${left} ${top})" stroke="#222" fill="none">
        <rect width="${width}" height="${depth}" stroke-width="0.2"/>
        <path d="M3.8 0 v2.6 m0 0.9 V${depth} M3.8 2 H${width}" stroke-width="0.1"/>
        <path d="M3.8 3.5 h0.9 a0.9 0.9 0 0 0 -0.9 -0.9 M0 -0.8 v0.4 m0 -0.2 H${width} m0 -0.2 v0.4" stroke-width="0.02"/>
        <g transform="scale(0.01)" stroke="none" fill="#222" font-family="sans-serif" font-size="28">
          <text x="280" y="-72">${width} m</text><text x="130" y="220">LIVING</text><text x="470" y="110">BATH</text>
        </g>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns the room's corners, counter-clockwise from its south-west one, about which calibration scales. */
export function getRoomCorners(scale: number): Point[] {
  const { left, top, width, depth } = PICTURED_ROOM;
  const x = left * INITIAL_SCALE;
  const y = (PICTURE.height - top - depth) * INITIAL_SCALE;
  return [
    [x, y],
    [x + width * scale, y],
    [x + width * scale, y + depth * scale],
    [x, y + depth * scale],
  ];
}

/** Picks a picture to trace in the ground floor's sheet. */
export async function choosePicture(page: Page, bytes?: Uint8Array) {
  await page.getByText(getTexts().editor.floors.ground).tap();
  await pickFile(page, getTexts().importer.trace.start, {
    name: 'plan.jpg',
    bytes: bytes ?? (await renderPlanPicture().jpeg().toBuffer()),
  });
}

/** Marks both ends of the south wall in a new picture. */
export async function markSouthWall(page: Page, editor: PlanEditor) {
  await page.getByText(getTexts().importer.hints.firstMark).waitFor();
  await editor.tapPoints(...getRoomCorners(INITIAL_SCALE).slice(0, 2));
}

export async function importHome(page: Page, bytes: Uint8Array, fileName = 'Cabaña.sh3d') {
  const { projects, importer } = getTexts();
  await openHome(page);
  await tapButton(page, projects.libraryMenu);
  await pickFile(page, importer.sh3d.action, { name: fileName, bytes });
}
