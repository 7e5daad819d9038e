import { buildApartment } from '@test/builders/apartments';
import { buildRoofedHouse, L_OUTLINE } from '@test/builders/porches';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import {
  getTexts,
  importFile,
  importProject,
  openProjectScreen,
  selectOption,
  tapButton,
} from '../../e2e/support/projects';
import { openViewer } from '../../e2e/support/viewer';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('porch and balcony', async ({ page, editor, touch }) => {
  const { common, editor: texts, structures } = getTexts();
  const house = buildRoofedHouse(L_OUTLINE, 2);
  await importProject(page, { ...house, floors: house.floors.with(1, { ...house.floors[1], name: 'P1' }) });
  await editor.activateTool('room');
  await selectOption(page, texts.roomTypes.porch);
  await saveScreenshot(page, 'porch-choice');
  await editor.startDrag([6, 0], [1, -2.6]);
  await saveScreenshot(page, 'porch-drag');
  await touch.releasePointer();
  await editor.getView();
  await saveScreenshot(page, 'porch-plan');
  await editor.closeSheet();
  await editor.activateFloor('P1');
  await editor.activateTool('room');
  await selectOption(page, texts.roomTypes.balcony);
  await editor.tapPoints([8.5, -5.3]);
  await tapButton(page, common.actions.more);
  await page.getByText(structures.railing.glass).first().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'balcony-sheet');
});

test('apartment: viewer', async ({ page, editor }) => {
  const { viewer } = getTexts();
  await importProject(page, buildApartment());
  await editor.getView();
  await deferFrames(page);
  await openViewer(page);
  await saveScene(page, 'apartment');
  await tapButton(page, viewer.floors.all);
  await saveScene(page, 'apartment-all-floors');
  await selectOption(page, viewer.modes.walk);
  await saveScene(page, 'apartment-walk');
});

test('apartment: offer after an import', async ({ page }) => {
  await importFile(page, { ...buildApartment(), isPartOfBuilding: false });
  await page.getByText(getTexts().projects.import.apartmentOffer).waitFor();
  await saveScreenshot(page, 'apartment-offer');
});

test('apartment: settings and export', async ({ page }) => {
  const texts = getTexts();
  await importProject(page, buildApartment());
  await openProjectScreen(page, 'settings');
  await page.getByText(texts.settings.partOfBuilding.description).waitFor();
  await saveScreenshot(page, 'apartment-settings');
  await page.goBack();
  await openProjectScreen(page, 'export');
  await page.getByRole('button', { name: texts.export.sheetChoice.title }).tap();
  await page.getByRole('switch', { name: texts.export.sheetChoice.kinds.elevations, exact: true }).waitFor();
  await saveScreenshot(page, 'apartment-export');
});
