import { expect, test } from '../../e2e/support/fixtures';
import {
  createProject,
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
  await importFile(page, gardenHouse);
  await expect(page.getByText(projects.import.success_one)).toBeVisible();
  await expect(page.getByLabel(projects.card.planOf.replace('{{name}}', gardenHouse.name))).toBeVisible();
  await saveScreenshot(page, 'home-projects');

  await openProjectMenu(page, LONGEST_NAME);
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshot(page, 'home-project-menu');

  await tapButton(page, common.actions.delete);
  await saveScreenshot(page, 'home-delete');

  await tapButton(page, common.actions.cancel);
  await tapButton(page, projects.libraryMenu);
  await page.getByRole('button', { name: projects.backup.action }).tap({ trial: true });
  await saveScreenshot(page, 'home-library-menu');

  await tapButton(page, common.actions.close);
  await importFile(page, { ...gardenHouse, walls: gardenHouse.walls.slice(1) });
  await expect(page.getByText(projects.import.invalid)).toBeVisible();
  await saveScreenshot(page, 'home-import-invalid');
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

test('slow database', async ({ page }) => {
  await page.context().route(/wa-sqlite/, () => {});
  await openHome(page);
  await saveScreenshot(page, 'home-loading');
  await importFile(page, gardenHouse);
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'home-importing');
});

test('storage errors', async ({ page }) => {
  const { projects } = getTexts();
  await page.goto('/project/deleted-project');
  await expect(page.getByText(projects.openErrors.missing.title)).toBeVisible();
  await saveScreenshot(page, 'project-missing');

  await simulateDevice(page, { isDatabaseUnavailable: true });
  await tapButton(page, projects.backToProjects);
  await expect(page.getByText(projects.listError.title)).toBeVisible();
  await saveScreenshot(page, 'home-error');
});
