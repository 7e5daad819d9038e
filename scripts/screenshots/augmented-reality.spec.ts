import type { Page } from '@playwright/test';
import { buildPlacedObject } from '@test/builders/objects';
import { buildGardenHouse } from '@test/builders/projects';

import {
  holdModelRequests,
  movePhone,
  openArScreen,
  placeModel,
  setAppVisibility,
  startArSession,
  waitForSimulatedFrame,
} from '../../e2e/support/augmentedReality';
import { test } from '../../e2e/support/fixtures';
import {
  createProject,
  getTexts,
  importProject,
  openProjectScreen,
  selectOption,
  setInitialDeviceState,
  simulateDevice,
  tapButton,
} from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

async function saveNotice(page: Page, name: string, text: string) {
  await page.getByText(text).waitFor();
  await saveScreenshot(page, `ar-${name}`);
}

async function saveCameraView(page: Page, name: string, text: string) {
  await page.getByText(text).waitFor();
  await waitForSimulatedFrame(page);
  await saveScreenshot(page, `ar-${name}`);
}

/** Opens the AR screen of an unfurnished house with `objectCount` objects of `catalogId`. */
async function openHouseWithObjects(page: Page, catalogId: string, objectCount: number) {
  const house = buildGardenHouse();
  const objects = Array.from({ length: objectCount }, (_, index) =>
    buildPlacedObject(catalogId, { id: `object-${index}`, floorId: house.floors[0].id, x: 20 + index }),
  );
  await importProject(page, { ...house, objects });
  await openProjectScreen(page, 'ar');
}

test('augmented reality', async ({ page }) => {
  const { ar, common } = getTexts();
  await openArScreen(page, { cameraPermission: 'denied', arTracking: 'noPlane', isStorageFull: true });
  await saveNotice(page, 'introduction', ar.introduction.title);

  await tapButton(page, ar.introduction.action);
  await saveNotice(page, 'denied', ar.permissionDenied.title);
  await simulateDevice(page, { cameraPermission: 'granted' });
  await setAppVisibility(page, 'visible');
  await saveCameraView(page, 'preview', ar.preview.title);

  const releaseRequests = await holdModelRequests(page);
  await tapButton(page, ar.preview.action);
  await saveNotice(page, 'preparing', ar.preparing);
  releaseRequests();
  await saveNotice(page, 'storage-full', common.storageFull.title);
  await simulateDevice(page, { isStorageFull: false });
  await tapButton(page, common.actions.retry);
  await saveCameraView(page, 'scanning', ar.scanning.fullSize);

  await simulateDevice(page, { arTracking: 'normal' });
  await saveCameraView(page, 'aiming', ar.hints.fullSize);
  await simulateDevice(page, { arTracking: 'insufficientLight' });
  await saveCameraView(page, 'too-dark', ar.tracking.insufficientLight.title);
  await simulateDevice(page, { arTracking: 'normal' });
  await placeModel(page);
  await saveCameraView(page, 'placed', ar.tools.reset);
  await simulateDevice(page, { arTracking: 'lost' });
  await saveCameraView(page, 'tracking-lost', ar.tracking.lost.title);
  await simulateDevice(page, { arTracking: 'normal' });
  await movePhone(page, { z: -16, yaw: 35, pitch: -10 });
  await saveCameraView(page, 'inside', ar.tools.reset);

  await movePhone(page, { height: 0.45, pitch: -35 });
  await selectOption(page, ar.scale.tabletop);
  await placeModel(page);
  await tapButton(page, ar.tools.rotateRight);
  await saveCameraView(page, 'tabletop', ar.tools.reset);

  await simulateDevice(page, { arTracking: 'interrupted' });
  await saveNotice(page, 'interrupted', ar.interrupted.title);
  await simulateDevice(page, { arTracking: 'failed' });
  await tapButton(page, ar.interrupted.action);
  await saveNotice(page, 'error', ar.sessionFailed.title);
});

test('augmented reality with the model file of iOS', async ({ page }) => {
  const { hints, tools } = getTexts().ar;
  await openArScreen(page, { arPlatform: 'ios' });
  await startArSession(page);
  await placeModel(page);
  await tapButton(page, tools.rotateRight);
  await tapButton(page, tools.move);
  await saveCameraView(page, 'moving', hints.moving);
});

test('augmented reality with large text, of furniture past the triangle limit', async ({ page }) => {
  const { ar } = getTexts();
  await setInitialDeviceState(page, { fontScale: 1.3 });
  await openHouseWithObjects(page, 'tree-giant-oak', 250);
  await saveNotice(page, 'large-text-introduction', ar.introduction.title);
  await tapButton(page, ar.introduction.action);
  await saveCameraView(page, 'large-text-preview', ar.preview.title);
  await tapButton(page, ar.preview.action);
  await placeModel(page);
  await saveCameraView(page, 'large-text-without-furniture', ar.hints.omitsFurniture);
});

test('augmented reality of a building past the triangle limit', async ({ page }) => {
  const { ar } = getTexts();
  await openHouseWithObjects(page, 'amphitheater-facade', 90);
  await tapButton(page, ar.introduction.action);
  await tapButton(page, ar.preview.action);
  await saveNotice(page, 'too-large', ar.modelTooLarge.title);
});

test('augmented reality without support', async ({ page }) => {
  await openArScreen(page, { arPlatform: 'unsupported' });
  await saveNotice(page, 'unsupported', getTexts().ar.unsupported.title);
});

test('augmented reality of an empty project', async ({ page }) => {
  await createProject(page);
  await openProjectScreen(page, 'ar');
  await saveNotice(page, 'empty', getTexts().ar.empty.title);
});
