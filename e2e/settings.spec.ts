import gardenHouse from '../test/fixtures/garden-house.json';
import { expect, test } from './support/fixtures';
import {
  captureSharedFile,
  getButton,
  importFile,
  importProject,
  openHome,
  openProjectMenu,
  selectOption,
  tapButton,
} from './support/projects';

const LONG_NAME = 'Ampliación de la casa de la abuela con garaje y con estudio';
const SPANISH_TOOL_NAMES = [
  'Selección',
  'Muro',
  'Estancia',
  'Puerta',
  'Ventana',
  'Objeto',
  'Medir',
  'Escalera',
  'Cubierta',
  'Terreno',
  'Paralelo',
  'Rampa',
  'Ascensor',
];
const SPANISH_SCREENS = [
  { button: 'Revisar', expectedText: 'Todo en orden' },
  { button: 'Costes', expectedText: 'Ladrillo' },
  { button: 'Exportar', expectedText: 'Planos en PDF' },
  { button: '3D', expectedText: 'Rayos X' },
];

test('acceptance 12: menus appear in Spanish and a long label scrolls to its end', async ({ page }) => {
  await importFile(page, { ...gardenHouse, name: LONG_NAME });
  await tapButton(page, 'Settings');
  await selectOption(page, 'Español');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await tapButton(page, 'Atrás');
  await expect(page.getByRole('tab', { name: 'Proyectos' })).toBeVisible();

  await tapButton(page, `Acciones de ${LONG_NAME}`);
  for (const label of ['Abrir', 'Duplicar', 'Cambiar nombre', 'Eliminar']) {
    await expect(getButton(page, label)).toBeVisible();
  }

  const title = page.getByRole('heading', { name: LONG_NAME });
  const closeButtonLeft = (await getButton(page, 'Cerrar').boundingBox())!.x;
  const getTitleRight = () => title.evaluate((element) => element.getBoundingClientRect().right);
  expect((await title.boundingBox())!.width).toBeGreaterThan(closeButtonLeft);
  await expect.poll(getTitleRight, { intervals: [200] }).toBeLessThan(closeButtonLeft);
});

test('acceptance 12: the tools and the screens of a project appear in Spanish', async ({ page }) => {
  await importProject(page, 'test/fixtures/garden-house.json');
  await tapButton(page, 'Project settings');
  await selectOption(page, 'Español');
  await tapButton(page, 'Atrás');
  await expect(page.getByRole('toolbar').getByRole('button')).toContainText(SPANISH_TOOL_NAMES);

  for (const { button, expectedText } of SPANISH_SCREENS) {
    await tapButton(page, button);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    await tapButton(page, 'Atrás');
  }
});

test('with reduced motion a long label wraps', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await importFile(page, { ...gardenHouse, name: LONG_NAME });

  await expect(page.getByText(LONG_NAME)).toBeInViewport({ ratio: 1 });
});

test('the units of Settings are the default of a new project after a restart', async ({ page }) => {
  await openHome(page);
  await tapButton(page, 'Settings');
  await selectOption(page, 'Imperial');
  await page.goto('/');
  await tapButton(page, 'New project');

  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('Settings opened from a template changes one copy of it', async ({ page }) => {
  await page.goto('/project/template-garden-house/settings');
  await selectOption(page, 'Imperial');
  await selectOption(page, 'CAD');
  await tapButton(page, 'Back');
  await openProjectMenu(page, 'Garden house');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share as JSON'));

  expect(JSON.parse(String(bytes))).toMatchObject({
    unit: 'imperial',
    palette: 'cad',
    sourceTemplateId: 'garden-house',
  });
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('Aún no hay proyectos')).toBeVisible();
  });
});
