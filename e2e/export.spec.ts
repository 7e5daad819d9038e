import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';

import { exportFile, openExportScreen, selectFormat, startExport } from './support/exportScreen';
import { expect, test } from './support/planEditor';
import {
  createProject,
  getButton,
  importProject,
  openHome,
  selectOption,
  simulateDevice,
  tapButton,
} from './support/projects';
import { getSceneView } from './support/viewer';

async function openGardenHouseExport(page: Page) {
  await importProject(page, 'test/fixtures/garden-house.json');
  await openExportScreen(page);
}

test('acceptance 9: offline, a project is created, viewed in 3D and exported as a PDF', async ({
  context,
  page,
  editor,
  baseURL,
}) => {
  await openHome(page);
  // A phone has the app's bundled files on its disk, so Playwright supplies them from outside the browser.
  await page.route(`${baseURL}/assets/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);

  await createProject(page, 'Cabin');
  await editor.drawRectangle(4, 3);
  await tapButton(page, '3D');
  await expect(getSceneView(page)).toBeVisible();
  await tapButton(page, 'Back');
  await openExportScreen(page);
  const { bytes } = await exportFile(page, 'pdf');

  expect(String(bytes)).toMatch(/>4\.20 m<.*>Cabin<.*>South elevation<.*>Section A–A</s);
});

test('the preview pages through the sheets', async ({ page }) => {
  await openGardenHouseExport(page);
  await page.getByRole('img', { name: 'Floor plan: Ground' }).waitFor();
  await tapButton(page, 'Next sheet');

  await expect(page.getByText('2 of 6')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Roof and site plan' })).toBeInViewport();
});

test('a smaller paper reduces the scale', async ({ page }) => {
  await openGardenHouseExport(page);
  await expect(page.getByText('A3 · 1:50')).toBeVisible();
  await selectOption(page, 'A4');

  await expect(page.getByText('A4 · 1:75')).toBeVisible();
});

test('a plan image is a PNG of 3,000 pixels on its long side', async ({ page }) => {
  await openGardenHouseExport(page);
  await tapButton(page, 'Agent');
  const { bytes } = await exportFile(page, 'png');

  const { format, width, height } = await sharp(bytes).metadata();
  expect([format, Math.max(width, height)]).toEqual(['png', 3000]);
});

test('a GLB file omits the terrain when its switch is off', async ({ page }) => {
  await openGardenHouseExport(page);
  await selectFormat(page, 'glb');
  await page.getByRole('switch', { name: 'Terrain' }).tap();
  const { bytes } = await exportFile(page, 'glb');

  expect(String(bytes).match(/"name":"(walls|terrain)"/g)).toEqual(['"name":"walls"']);
});

test('after Cancel, only the next export reaches the share sheet', async ({ page }) => {
  const sharedNames: string[] = [];
  page.on('download', (download) => sharedNames.push(download.suggestedFilename()));
  await openGardenHouseExport(page);
  const textureRequest = new Promise<Route>((resolve) => page.route(/slate.*\.jpg/, resolve));
  await startExport(page, 'glb');
  const heldRoute = await textureRequest;
  await tapButton(page, 'Cancel');
  await heldRoute.continue();
  await exportFile(page, 'dxf');

  expect(sharedNames).toEqual(['Garden house.dxf']);
});

test('a full disk is reported, and Retry exports once there is space', async ({ page }) => {
  await openGardenHouseExport(page);
  await simulateDevice(page, { isStorageFull: true });
  await startExport(page, 'stl');
  await expect(page.getByRole('dialog', { name: 'Not enough space' })).toBeVisible();
  await simulateDevice(page, { isStorageFull: false });
  await tapButton(page, 'Retry');

  await expect(page.getByText('Garden house.stl is ready')).toBeVisible();
});

test('an empty project has nothing to draw and offers only its JSON file', async ({ page }) => {
  await createProject(page);
  await openExportScreen(page);

  await expect(page.getByText('No drawings yet')).toBeVisible();
  await expect(getButton(page, 'Export JSON')).toBeVisible();
});
