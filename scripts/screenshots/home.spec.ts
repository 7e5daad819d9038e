import type { Page } from '@playwright/test';
import { buildEmptyProject, buildWall } from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';

import { expect, test } from '../../e2e/support/fixtures';
import {
  createProject,
  deleteMenuProject,
  getTexts,
  importFile,
  openHome,
  openProjectMenu,
  simulateDevice,
  tapButton,
} from '../../e2e/support/projects';
import gardenHouse from '../../test/fixtures/garden-house.json';
import { LONGEST_NAME } from './longestName';
import { saveScreenshot } from './saveScreenshot';

/** Drops the requests to SQLite's worker while a dialog is open, so that a progress dialog stays. */
async function blockDatabaseDuringDialog(page: Page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...parameters) {
      if (!document.querySelector('[role="dialog"]')) postMessage.apply(this, parameters);
    };
  });
}

test('empty library', async ({ page }) => {
  const { common, projects } = getTexts();
  await openHome(page);
  await expect(page.getByText(projects.empty.title)).toBeVisible();
  await saveScreenshot(page, 'home-empty');

  await tapButton(page, projects.newProject);
  await tapButton(page, projects.form.create);
  await saveScreenshot(page, 'home-new-project-invalid');

  await simulateDevice(page, { isStorageFull: true });
  await page.getByRole('textbox').fill(LONGEST_NAME);
  await tapButton(page, projects.form.create);
  await expect(page.getByText(common.storageFull.title)).toBeVisible();
  await saveScreenshot(page, 'home-new-project-storage-full');
});

test('library with projects', async ({ page }) => {
  const { common, projects } = getTexts();
  await createProject(page, LONGEST_NAME);
  await tapButton(page, common.actions.back);
  await importFile(page, gardenHouse);
  await expect(page.getByText(projects.import.success_one)).toBeVisible();
  await expect(page.getByLabel(projects.card.planOf.replace('{{name}}', gardenHouse.name))).toBeVisible();
  await saveScreenshot(page, 'home-projects');

  await openProjectMenu(page, LONGEST_NAME);
  await saveScreenshot(page, 'home-project-menu');

  await tapButton(page, common.actions.delete);
  await saveScreenshot(page, 'home-delete');

  await tapButton(page, common.actions.cancel);
  await tapButton(page, projects.libraryMenu);
  await page.getByRole('button', { name: projects.backup.action }).hover({ trial: true });
  await saveScreenshot(page, 'home-library-menu');

  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, projects.backup.action);
  await expect(page.getByText(common.storageFull.title)).toBeVisible();
  await saveScreenshot(page, 'home-backup-storage-full');

  await simulateDevice(page, { isStorageFull: false });
  await page.getByRole('dialog').getByRole('button').first().tap();
  await importFile(page, { ...gardenHouse, walls: gardenHouse.walls.slice(1) });
  await expect(page.getByText(projects.import.invalid)).toBeVisible();
  await saveScreenshot(page, 'home-import-invalid');
});

test('large library', async ({ page }) => {
  const { projects } = getTexts();
  const houses = Array.from({ length: 20 }, (_, index) => ({ ...gardenHouse, name: `House ${index + 1}` }));
  await importFile(page, { schemaVersion: 1, projects: houses });
  await page.getByRole('searchbox').fill('12');
  await page.getByLabel(projects.card.planOf.replace('{{name}}', 'House 12')).waitFor();
  await saveScreenshot(page, 'home-search');

  await page.getByRole('searchbox').fill('castle');
  await saveScreenshot(page, 'home-no-results');

  await blockDatabaseDuringDialog(page);
  await tapButton(page, projects.libraryMenu);
  await tapButton(page, projects.backup.action);
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'home-backup-progress');
});

test('copies of templates', async ({ page }) => {
  const { common, projects, templates } = getTexts();
  for (const templateId of ['thatched-cottage', 'cantilever-house']) {
    await page.goto(`/template/${templateId}`);
    await tapButton(page, templates.saveCopy);
    await page.getByRole('toolbar').waitFor();
  }
  await tapButton(page, common.actions.back);
  await expect(page.getByLabel(projects.card.planOf.replace('{{name}}', ''))).toHaveCount(2);
  await expect(page.getByText(templates.copySaved)).toBeHidden();
  await saveScreenshot(page, 'home-covers');
});

test('recently deleted', async ({ page }) => {
  const { common, projects } = getTexts();
  const names = [LONGEST_NAME, 'Loft', gardenHouse.name];
  const documents = [
    { ...gardenHouse, name: LONGEST_NAME },
    { ...buildEmptyProject(), name: 'Loft' },
    gardenHouse,
  ];
  await importFile(page, { schemaVersion: 1, projects: documents });
  await openProjectMenu(page, gardenHouse.name);
  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, common.actions.delete);
  await tapButton(page, common.actions.delete);
  await page.getByText(projects.permanentDeletion.storageFull).waitFor();
  await saveScreenshot(page, 'home-delete-storage-full');

  await simulateDevice(page, { isStorageFull: false });
  await tapButton(page, common.actions.cancel);
  for (const name of names) {
    await openProjectMenu(page, name);
    await deleteMenuProject(page);
  }
  await tapButton(page, projects.libraryMenu);
  await tapButton(page, projects.recentlyDeleted.title);
  await page.getByLabel(projects.card.planOf.replace('{{name}}', LONGEST_NAME)).waitFor();
  await saveScreenshot(page, 'recently-deleted');

  await tapButton(page, projects.recentlyDeleted.deleteAll);
  await saveScreenshot(page, 'recently-deleted-confirmation');

  await tapButton(page, common.actions.delete);
  await page.getByText(projects.recentlyDeleted.empty).waitFor();
  await saveScreenshot(page, 'recently-deleted-empty');
});

test('damaged backup with very large projects', async ({ page }) => {
  const { common, projects } = getTexts();
  const largeProjects = [600, 2100].map((wallCount) => ({
    ...buildEmptyProject(),
    name: `${wallCount} walls`,
    walls: Array.from({ length: wallCount }, (_, index) => {
      const [x, y] = [3 * (index % 30), 3 * Math.floor(index / 30)];
      return buildWall([x, y], index % 7 < 4 ? [x + 3, y] : [x, y + 3]);
    }),
  }));
  const damagedProjects = [{ ...gardenHouse, unit: 'cubits' }, buildTracedProject()];
  await importFile(page, { schemaVersion: 1, projects: [...largeProjects, ...damagedProjects] });
  await page.getByText(projects.import.incomplete).waitFor();
  await saveScreenshot(page, 'home-import-incomplete');

  await tapButton(page, common.actions.close);
  await page.getByText(projects.card.placeholders.tooLarge).waitFor();
  await page.getByLabel(projects.card.planOf.replace('{{name}}', '600 walls')).waitFor();
  await saveScreenshot(page, 'home-large-projects');
});

test('data of a newer release', async ({ page }) => {
  const { projects } = getTexts();
  await openHome(page);
  await simulateDevice(page, { isDatabaseNewer: true });
  await page.reload();
  await page.getByText(projects.newerData.title).waitFor();
  await saveScreenshot(page, 'home-update-required');

  await page.goto('/project/stored-project');
  await page.getByText(projects.newerData.title).waitFor();
  await saveScreenshot(page, 'project-update-required');
});

test('slow database', async ({ page }) => {
  await page.context().route(/wa-sqlite/, () => {});
  await openHome(page);
  await saveScreenshot(page, 'home-loading');
  await importFile(page, gardenHouse);
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'home-importing');

  await page.goto('/project/stored-project');
  await page.getByText(getTexts().projects.opening).waitFor();
  await saveScreenshot(page, 'project-loading');
});

test('storage errors', async ({ page }) => {
  const { projects } = getTexts();
  await page.goto('/project/deleted-project');
  await expect(page.getByText(projects.openErrors.missing.title)).toBeVisible();
  await saveScreenshot(page, 'project-missing');

  await simulateDevice(page, { isDatabaseUnavailable: true });
  await page.reload();
  await expect(page.getByText(projects.openErrors.unreadable.title)).toBeVisible();
  await saveScreenshot(page, 'project-error');

  await tapButton(page, projects.backToProjects);
  await expect(page.getByText(projects.listError.title)).toBeVisible();
  await saveScreenshot(page, 'home-error');
});
