import gardenHouse from '../test/fixtures/garden-house.json';
import { expect, test } from './support/fixtures';
import {
  createProject,
  deleteMenuProject,
  getButton,
  importFile,
  openHome,
  openProjectMenu,
  simulateDevice,
  tapButton,
} from './support/projects';

test('acceptance 1: a fresh install shows "No projects yet"', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Projects', selected: true })).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a new project is listed after a restart', async ({ page }) => {
  await createProject(page, 'Lake house');
  await page.goto('/');

  await expect(getButton(page, 'Lake house')).toContainText('1 floor · Updated today');
});

test('a blank project name is rejected at its field', async ({ page }) => {
  await openHome(page);
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Project name' }).fill('   ');
  await tapButton(page, 'Create');

  await expect(page.getByRole('alert')).toHaveText('Enter a name of 1 to 60 characters');
});

test.describe('with one project', () => {
  test.beforeEach(async ({ page }) => {
    await importFile(page, gardenHouse);
    await openProjectMenu(page, 'Garden house');
  });

  test('Duplicate adds a copy with a thumbnail', async ({ page }) => {
    await tapButton(page, 'Duplicate');

    await expect(page.getByRole('img', { name: 'Plan of Garden house (copy)' })).toBeVisible();
  });

  test('Duplicate reports a full disk and adds nothing', async ({ page }) => {
    await simulateDevice(page, { isStorageFull: true });
    await tapButton(page, 'Duplicate');
    await expect(page.getByRole('dialog', { name: 'Not enough space' })).toBeVisible();
    await tapButton(page, 'Cancel');

    await expect(page.getByRole('button', { name: /^Garden house/ })).toHaveCount(1);
  });

  test('Rename changes the card', async ({ page }) => {
    await tapButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Project name' }).fill('Casa de José');
    await tapButton(page, 'Save');

    await expect(getButton(page, 'Casa de José')).toBeVisible();
  });

  test('Delete keeps the project when its confirmation is canceled', async ({ page }) => {
    await tapButton(page, 'Delete');
    await tapButton(page, 'Cancel');

    await expect(getButton(page, 'Garden house')).toBeVisible();
  });

  test('a deleted project is restored from Recently deleted after a restart', async ({ page }) => {
    await deleteMenuProject(page);
    await page.reload();
    await tapButton(page, 'Import and backup');
    await tapButton(page, 'Recently deleted');
    await tapButton(page, 'Restore Garden house');
    await tapButton(page, 'Back to projects');

    await expect(getButton(page, 'Garden house')).toBeVisible();
  });

  test('dragging the header of the menu down closes it', async ({ page, touch }) => {
    const closeButton = getButton(page, 'Close');
    await closeButton.hover({ trial: true });
    const { y } = (await closeButton.boundingBox())!;
    await touch.dragPointer({ x: 200, y: y + 20 }, { x: 200, y: page.viewportSize()!.height - 1 });

    await expect(closeButton).toBeHidden();
  });

  test('Retry loads the list after a database failure', async ({ page }) => {
    await simulateDevice(page, { isDatabaseUnavailable: true });
    await page.reload();
    await expect(page.getByText('Your projects could not be loaded')).toBeVisible();
    await simulateDevice(page, { isDatabaseUnavailable: false });
    await tapButton(page, 'Retry');

    await expect(getButton(page, 'Garden house')).toBeVisible();
  });
});
