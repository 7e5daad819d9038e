import type { Page } from '@playwright/test';

import gardenHouse from '../test/fixtures/garden-house.json';
import { exportFile, openExportScreen } from './support/exportScreen';
import { expect, test } from './support/fixtures';
import {
  captureSharedFile,
  getButton,
  importFile,
  openProject,
  openProjectMenu,
  simulateDevice,
  tapButton,
} from './support/projects';

const SOFA = {
  id: 'sofa',
  floorId: 'floor-0',
  catalogId: 'sofa-three-seat',
  x: 2,
  y: 2,
  z: 0,
  rotation: 90,
  scale: 1,
};
const FURNISHED_HOUSE = { ...gardenHouse, objects: [SOFA] };

async function exportGardenHouse(page: Page) {
  await openProject(page, 'Garden house');
  await openExportScreen(page);
  const { bytes } = await exportFile(page, 'json');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  return bytes;
}

async function startBackup(page: Page) {
  await tapButton(page, 'Import and backup');
  await tapButton(page, 'Backup all');
}

test('acceptance 11: a project that is exported, deleted and imported matches the original', async ({
  page,
}) => {
  await importFile(page, FURNISHED_HOUSE);
  const exportedBytes = await exportGardenHouse(page);
  await openProjectMenu(page, 'Garden house');
  await tapButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('No projects yet')).toBeVisible();

  await importFile(page, exportedBytes);
  const importedProject = JSON.parse(String(await exportGardenHouse(page)));

  const { floors, walls, objects } = FURNISHED_HOUSE;
  expect(importedProject).toMatchObject({
    floors: floors.map((floor) => ({ ...floor, projectId: importedProject.id })),
    walls,
    objects,
  });
});

test("a project's menu shares its JSON file", async ({ page }) => {
  await importFile(page, gardenHouse);
  await openProjectMenu(page, 'Garden house');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share as JSON'));

  expect(JSON.parse(String(bytes))).toMatchObject({ walls: gardenHouse.walls });
});

test('an invalid file shows its cause and imports nothing', async ({ page }) => {
  await importFile(page, { ...gardenHouse, schemaVersion: 7 });
  await expect(page.getByRole('dialog', { name: 'This file is not a valid project' })).toContainText(
    'format version, 7,',
  );
  await tapButton(page, 'Close');

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a backup is imported beside the existing projects', async ({ page }) => {
  await importFile(page, gardenHouse);
  const backup = await captureSharedFile(page, () => startBackup(page));
  await importFile(page, backup.bytes);

  await expect(getButton(page, 'Garden house (2)')).toBeVisible();
  await expect(getButton(page, 'Garden house')).toBeVisible();
});

test('Backup all reports a full disk', async ({ page }) => {
  await importFile(page, gardenHouse);
  await getButton(page, 'Garden house').waitFor();
  await simulateDevice(page, { isStorageFull: true });
  await startBackup(page);

  await expect(page.getByRole('dialog', { name: 'Not enough space' })).toBeVisible();
});
