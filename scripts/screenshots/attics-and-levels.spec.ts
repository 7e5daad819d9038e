import { buildSplitLevelHouse, setPitch } from '@test/builders/attics';
import { buildRectangleProject } from '@test/builders/projects';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import { getTexts, importProject, openProjectScreen, tapButton } from '../../e2e/support/projects';
import { openViewer } from '../../e2e/support/viewer';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('attic: adding', async ({ page, editor }) => {
  const { editor: texts, levels } = getTexts();
  await importProject(page, buildRectangleProject({ width: 10, depth: 8 }));
  await editor.getView();
  await tapButton(page, texts.floors.addChip);
  await saveScreenshot(page, 'attic-offer');
  await tapButton(page, levels.attic.title);
  await saveScreenshot(page, 'attic-knee-wall');
  await editor.getField(levels.attic.kneeWallHeight).fill('0.8');
  await tapButton(page, levels.attic.add);
  await editor.getView();
  await saveScreenshot(page, 'attic-plan');
  await tapButton(page, texts.floors.edit.replace('{{name}}', texts.floors.attic));
  await saveScreenshot(page, 'attic-sheet');
});

test('attic: gallery and levels', async ({ page, editor }) => {
  const { common, editor: texts, levels, structures } = getTexts();
  await importProject(page, buildSplitLevelHouse());
  await editor.getView();
  await saveScreenshot(page, 'levels-plan');
  await editor.selectElementAt([9, 6.5]);
  await tapButton(page, common.actions.more);
  await page.getByText(levels.levelHint).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'levels-room-sheet');
  await editor.closeSheet();
  await editor.activateFloor(texts.floors.attic);
  await saveScreenshot(page, 'gallery-plan');
  await editor.selectElementAt([3, 2.5]);
  await tapButton(page, common.actions.more);
  await page.getByText(structures.railing.glass).first().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'gallery-room-sheet');
  await editor.closeSheet();
  await deferFrames(page);
  await openViewer(page);
  await tapButton(page, texts.floors.attic);
  await saveScene(page, 'attic');
});

test('attic: review', async ({ page }) => {
  await importProject(page, setPitch(buildSplitLevelHouse(), 12));
  await openProjectScreen(page, 'review');
  await page.getByText(getTexts().review.issues.insufficientHeadroom.title).waitFor();
  await saveScreenshot(page, 'attic-review');
});
