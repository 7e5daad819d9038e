import { CATALOG_CATEGORY_NAMES, findCatalogItem } from '@atrio/catalog';

import { test } from '../../e2e/support/planEditor';
import { getLanguage, getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import { buildHouseWithFurnishedRooms } from '../../test/builders/furnishedRooms';
import { buildPlacedObject } from '../../test/builders/objects';
import { buildRectangleProject } from '../../test/builders/projects';
import { saveScreenshot } from './saveScreenshot';

test('catalog and object properties', async ({ page, editor, touch }) => {
  const { catalog, properties } = getTexts().objects;
  const project = buildRectangleProject({ width: 6, depth: 5 });
  await importProject(page, { ...project, objects: [buildPlacedObject('old-piano', { x: 1, y: 1.2 })] });

  await editor.activateTool('object');
  await saveScreenshot(page, 'catalog');
  await tapButton(page, catalog.recent);
  await saveScreenshot(page, 'catalog-recent-empty');
  await tapButton(page, CATALOG_CATEGORY_NAMES.architecture[getLanguage()]);
  await saveScreenshot(page, 'catalog-architecture');
  await page.getByRole('searchbox').fill('zzz');
  await saveScreenshot(page, 'catalog-no-results');
  await page.getByRole('searchbox').fill('couch');
  await saveScreenshot(page, 'catalog-search');

  await page.getByRole('button', { name: findCatalogItem('sofa-three-seat')!.name[getLanguage()] }).tap();
  await editor.getView();
  await saveScreenshot(page, 'object-properties');
  await editor.startDrag([3, 2.5], [5.3, 2.5]);
  await saveScreenshot(page, 'object-drag');
  await touch.releasePointer();
  await editor.submitField(properties.depth, '1.2');
  await editor.submitField(properties.width, '0');
  await saveScreenshot(page, 'object-properties-error');
  await tapButton(page, getTexts().common.actions.more);
  await tapButton(page, properties.raise);
  await saveScreenshot(page, 'object-properties-position');
  await editor.selectElementAt([1, 1.2]);
  await editor.getView();
  await saveScreenshot(page, 'object-unknown');
});

test('furnished plan', async ({ page, editor }) => {
  await importProject(page, buildHouseWithFurnishedRooms());
  await editor.getView();
  await saveScreenshot(page, 'object-plan');
});

test('furnishing a room', async ({ page, editor }) => {
  const { editor: editorTexts, objects } = getTexts();
  await importProject(page, buildRectangleProject({ width: 6, depth: 4.6 }));
  await editor.selectElementAt([3, 2.3]);
  await tapButton(page, editorTexts.roomTypes.livingRoom);
  await tapButton(page, objects.furnishing.action);
  await selectOption(page, objects.furnishing.styles.modern);
  await saveScreenshot(page, 'object-furnishing-styles');
  await tapButton(page, objects.furnishing.confirm);
  await editor.closeSheet();
  await editor.getView();
  await saveScreenshot(page, 'object-furnished-room');
});
