import { readFile } from 'node:fs/promises';

import type { Project, UnitSystem } from '@atrio/engine';
import { expect, test, type Page } from '@playwright/test';

import en from '../../apps/mobile/lib/i18n/en';
import es from '../../apps/mobile/lib/i18n/es';
import type { ProjectScreenName } from '../../apps/mobile/lib/navigation';
import type { DeviceState } from '../../dev/services/deviceState';

/** Returns the app's language in the locale of the running Playwright project. */
export function getLanguage() {
  return test.info().project.use.locale?.startsWith('es') ? 'es' : 'en';
}

export function getTexts() {
  return { en, es }[getLanguage()];
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string) {
  await getButton(page, name).tap();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

/** Taps the button that opens a picker, and picks `file`. */
export async function pickFile(page: Page, buttonName: string, file: { name: string; bytes: Uint8Array }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await fileChooser.setFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.bytes),
  });
}

/** Waits for the save status of the plan editor, which may be behind another screen. */
export async function waitUntilSaved(page: Page) {
  await expect(page.getByText(getTexts().common.saveStatus.saved, { exact: true })).toBeAttached();
}

/** Changes the conditions that the stand-ins simulate. The app must be open. */
export async function simulateDevice(page: Page, changes: Partial<DeviceState>) {
  await page.evaluate((stateChanges) => window.simulateDevice(stateChanges), changes);
}

/** Sets the conditions that the stand-ins simulate from each later start of the app. */
export async function setInitialDeviceState(page: Page, deviceState: Partial<DeviceState>) {
  await page.addInitScript(
    (state) => sessionStorage.setItem('deviceState', JSON.stringify(state)),
    deviceState,
  );
}

export async function rotateScreen(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
}

/** Starts the app at the home screen, unless that screen is already displayed. */
export async function openHome(page: Page) {
  const { libraryMenu } = getTexts().projects;
  // getByRole ignores a button behind a dialog, and a restart would abort the import that the dialog shows.
  if (!(await page.getByLabel(libraryMenu, { exact: true }).isVisible())) await page.goto('/');
  await getButton(page, libraryMenu).waitFor();
  // Until the list has loaded, the browser is still fetching SQLite, which a restart or a lost network would abort.
  await expect(page.getByRole('progressbar', { name: getTexts().common.loading })).toHaveCount(0);
}

/** Creates a project and leaves its plan editor open. */
export async function createProject(page: Page, name = 'My house', unit: UnitSystem = 'metric') {
  const { common, projects } = getTexts();
  await openHome(page);
  await tapButton(page, projects.newProject);
  await page.getByRole('textbox', { name: projects.form.name }).fill(name);
  await selectOption(page, common.unitSystems[unit]);
  await tapButton(page, projects.form.create);
  await page.waitForURL(/\/project\//);
}

async function readSource(source: string | Buffer | object) {
  if (typeof source === 'string') return readFile(source);
  return Buffer.isBuffer(source) ? source : Buffer.from(JSON.stringify(source));
}

/** Picks a file in Import JSON. `source` is a file path, the file's bytes, or a value to serialize as JSON. */
export async function importFile(page: Page, source: string | Buffer | object) {
  const { projects } = getTexts();
  await openHome(page);
  await tapButton(page, projects.libraryMenu);
  await pickFile(page, projects.import.action, { name: 'project.json', bytes: await readSource(source) });
}

/** Deletes the project whose menu is open. */
export async function deleteMenuProject(page: Page) {
  const { common, projects } = getTexts();
  await tapButton(page, common.actions.delete);
  await page.getByRole('dialog', { name: projects.deleteDialog.title }).waitFor();
  await tapButton(page, common.actions.delete);
  await page.getByText(projects.deleted).waitFor();
}

/** Opens the plan editor of the first project named `name`. */
export async function openProject(page: Page, name: string) {
  await openHome(page);
  await getButton(page, name).first().tap();
  await page.waitForURL(/\/project\//);
}

/** Imports a project or the project file at a path, and leaves its plan editor open. */
export async function importProject(page: Page, source: Project | string) {
  const project: Project = typeof source === 'string' ? JSON.parse(await readFile(source, 'utf8')) : source;
  await importFile(page, source);
  await expect(page.getByText(getTexts().projects.import.success_one)).toBeVisible();
  await openProject(page, project.name);
}

/** Restarts the app on a screen of the open project. Call `waitUntilSaved` first, or the last edits are lost. */
export async function openProjectScreen(page: Page, screenName: ProjectScreenName) {
  const [projectPath] = /\/project\/[^/?]+/.exec(page.url())!;
  await page.goto(`${projectPath}/${screenName}`);
}

export async function openProjectMenu(page: Page, name: string) {
  await tapButton(page, getTexts().projects.projectMenu.replace('{{name}}', name));
}

/** Returns the file that `action` hands to the share sheet or the photo library. */
export async function captureSharedFile(page: Page, action: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
