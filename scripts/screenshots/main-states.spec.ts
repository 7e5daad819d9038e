// The main state of each screen and main sheet, for each variant in playwright.config.ts.
import { buildHouseWithTwoDesigns } from '@test/builders/renovations';
import { buildFaultyHouse } from '@test/builders/reviewCases';

import { getWindowLayout } from '../../apps/mobile/lib/layout/windowLayout';
import { placeModel, waitForSimulatedFrame } from '../../e2e/support/augmentedReality';
import { getTotal, openBudget } from '../../e2e/support/budget';
import { deferFrames } from '../../e2e/support/deferredFrames';
import { getDefaultDesignName, openDesigns, switchDesign } from '../../e2e/support/designs';
import { choosePicture, markSouthWall, PICTURED_ROOM } from '../../e2e/support/importing';
import { expect, test } from '../../e2e/support/planEditor';
import {
  createProject,
  deleteMenuProject,
  getButton,
  getTexts,
  importFile,
  importProject,
  openHome,
  openProject,
  openProjectMenu,
  rotateScreen,
  selectOption,
  setInitialDeviceState,
  tapButton,
} from '../../e2e/support/projects';
import { openGallery } from '../../e2e/support/templates';
import { countGlCalls, getElementPoint, getSceneView, openViewer } from '../../e2e/support/viewer';
import { LONGEST_NAME } from './longestName';
import { savePictureSteps } from './pictureSteps';
import { saveScene, saveViewsSheet } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

const TEMPLATE_PATH = '/project/template-garden-house';

test.beforeEach(({ page, fontScale }) => setInitialDeviceState(page, { fontScale }));

async function closeTopSheet(page) {
  await getButton(page, getTexts().common.actions.close).last().tap();
}

test('home, settings and templates', async ({ page }) => {
  const { common, projects, settings, templates } = getTexts();
  await openHome(page);
  await page.getByText(projects.empty.title).waitFor();
  await saveScreenshot(page, 'home-empty');
  await tapButton(page, projects.newProject);
  await saveScreenshot(page, 'home-new-project');
  await tapButton(page, common.actions.cancel);
  await tapButton(page, settings.title);
  await saveScreenshot(page, 'settings');
  await page.getByText(settings.privacy).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await tapButton(page, common.actions.back);
  await openGallery(page);
  await saveScreenshot(page, 'templates');
  await page.getByRole('button', { name: /^(Garden house|Casa con jardín)$/ }).tap();
  await page.getByText(templates.walkThrough).waitFor();
  await saveScreenshot(page, 'templates-preview');
});

test('project list and review', async ({ page, editor }) => {
  const { common, editor: editorTexts, projects, review } = getTexts();
  await importFile(page, { ...buildFaultyHouse(), name: LONGEST_NAME });
  await page.getByLabel(projects.card.planOf.replace('{{name}}', LONGEST_NAME)).waitFor();
  await saveScreenshot(page, 'home-projects');
  await openProjectMenu(page, LONGEST_NAME);
  await saveScreenshot(page, 'home-project-menu');
  await tapButton(page, common.actions.delete);
  await saveScreenshot(page, 'home-delete');
  await tapButton(page, common.actions.cancel);
  await openProject(page, LONGEST_NAME);
  await editor.activateTool('wall');
  await saveScreenshot(page, 'editor-wall-tool');
  await page.getByRole('button', { name: editorTexts.topBar.review }).tap();
  await page.getByText(review.fix.action, { exact: true }).first().waitFor();
  await saveScreenshot(page, 'review');
});

test('recently deleted', async ({ page }) => {
  const { projects } = getTexts();
  await importFile(page, { ...buildFaultyHouse(), name: LONGEST_NAME });
  await openProjectMenu(page, LONGEST_NAME);
  await deleteMenuProject(page);
  await page.goto('/recently-deleted');
  await page.getByLabel(projects.card.planOf.replace('{{name}}', LONGEST_NAME)).waitFor();
  await saveScreenshot(page, 'recently-deleted');
});

test('editor tools', async ({ page, editor }) => {
  // In a house of one floor, the Stair tool would open a dialog.
  await page.goto('/project/template-cantilever-house');
  await editor.getView();
  await saveScreenshot(page, 'editor');
  await tapButton(page, getTexts().editor.allTools);
  await saveScreenshot(page, 'editor-all-tools');
  await closeTopSheet(page);
  for (const toolId of ['wall', 'room', 'door', 'measure', 'stair', 'roof', 'terrain', 'object'] as const) {
    await editor.activateTool(toolId);
    await editor.getView();
    await saveScreenshot(page, `editor-${toolId}-tool`);
  }
});

test('editor sheets', async ({ page, editor }) => {
  const texts = getTexts().editor;
  await page.goto(TEMPLATE_PATH);
  await page.getByRole('button', { name: texts.floors.edit.replace('{{name}}', '') }).tap();
  await saveScreenshot(page, 'editor-floor-sheet');
  await closeTopSheet(page);
  const points = { room: [4.9, 2.6], window: [8, 8], door: [5.2, 0], wall: [0, 1.5] };
  for (const [name, [x, y]] of Object.entries(points)) {
    await editor.selectElementAt([x, y]);
    await editor.getView();
    await saveScreenshot(page, `editor-${name}-sheet`);
  }
  await tapButton(page, texts.materials.showAllLabel.replace('{{label}}', texts.wall.material));
  await saveScreenshot(page, 'editor-materials');
  await closeTopSheet(page);
  await page.getByRole('button', { name: texts.wall.outside }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-wall-sides');
  await tapButton(page, getTexts().common.actions.more);
  await saveScreenshot(page, 'editor-wall-more');
  await editor.selectElementAt([4.9, 2.6]);
  await getButton(page, texts.applyToFloor.wallPaint).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-room-finishes');
  await editor.activateTool('stair');
  await saveScreenshot(page, 'editor-new-floor');
});

test('start from a picture', async ({ page }) => {
  await openHome(page);
  await savePictureSteps(page);
});

test('tracing', async ({ page, editor }) => {
  const {
    common,
    importer: { trace },
  } = getTexts();
  async function saveCanvas(name: string) {
    await editor.getView();
    await saveScreenshot(page, `trace-${name}`);
  }

  await createProject(page);
  await editor.getView();
  await saveScreenshot(page, 'editor-empty');
  await choosePicture(page);
  await page.getByText(trace.notCalibrated).waitFor();
  await saveCanvas('new-picture');
  await tapButton(page, common.actions.done);
  await saveCanvas('no-scale');
  await tapButton(page, trace.setScale);
  await markSouthWall(page, editor);
  await saveCanvas('marks');
  await editor.submitField(trace.distance, String(PICTURED_ROOM.width));
  for (const mode of ['move', 'rotate', 'fade'] as const) {
    await tapButton(page, trace.modes[mode]);
    await saveCanvas(mode);
  }
});

test('budget and price list', async ({ page }) => {
  await page.goto(`${TEMPLATE_PATH}/budget`);
  await getTotal(page).waitFor();
  await saveScreenshot(page, 'budget');
  for (const tab of ['room', 'shopping'] as const) {
    await page.getByRole('tab', { name: getTexts().budget.tabs[tab] }).tap();
    await saveScreenshot(page, `budget-${tab}`);
  }
  await tapButton(page, getTexts().budget.priceList.title);
  await saveScreenshot(page, 'budget-price-list');
});

test('designs, their work and their comparison', async ({ page, editor }) => {
  const { common, designs, projects } = getTexts();
  const [first, second] = ['A', 'B'].map(getDefaultDesignName);
  await importProject(page, buildHouseWithTwoDesigns());
  await expect(page.getByText(projects.import.success_one)).toBeHidden();
  await openDesigns(page, second);
  await page.getByRole('switch', { name: designs.showChanges }).tap();
  await saveScreenshot(page, 'renovation-designs');
  await tapButton(page, designs.options.replace('{{name}}', first));
  await saveScreenshot(page, 'renovation-design-menu');
  await tapButton(page, common.actions.rename);
  await saveScreenshot(page, 'renovation-rename');
  await tapButton(page, common.actions.cancel);
  await tapButton(page, designs.work.open);
  await saveScreenshot(page, 'renovation-work');
  await getButton(page, common.actions.close).last().tap();
  await editor.getView();
  await saveScreenshot(page, 'renovation-plan');

  await switchDesign(page, second, first);
  await openBudget(page);
  await saveScreenshot(page, 'renovation-budget');
  await page.getByRole('tab', { name: designs.compare.title }).tap();
  await page.getByText(designs.compare.differences).waitFor();
  await saveScreenshot(page, 'renovation-compare');
});

test('export', async ({ page }) => {
  await page.goto(`${TEMPLATE_PATH}/export`);
  await page.getByLabel(getTexts().export.preview.label).getByRole('img').first().waitFor();
  await saveScreenshot(page, 'export');
});

test.describe(() => {
  // Chromium may render in software.
  test.use({ deviceScaleFactor: 1 });

  test('viewer', async ({ page, touch }) => {
    const { viewer } = getTexts();
    await deferFrames(page);
    await openViewer(page, 'garden-house');
    await saveScene(page, 'orbit');
    await touch.tapPoint(await getElementPoint(getSceneView(page), 0.5, 0.48));
    await saveScene(page, 'material');
    await selectOption(page, viewer.modes.walk);
    await saveScene(page, 'walk');
    await tapButton(page, viewer.tools.sun);
    await saveScene(page, 'environment');
  });

  test('editing in 3D', async ({ page }) => {
    const { sceneEditing, viewer } = getTexts();
    await deferFrames(page);
    await openViewer(page, 'garden-house');
    await tapButton(page, sceneEditing.add);
    await page
      .getByRole('button', { name: /sof[aá]/i })
      .first()
      .tap();
    await page.getByTestId('wall-distance').first().waitFor();
    await saveScene(page, 'object-selected');
    await tapButton(page, sceneEditing.views.title);
    await saveViewsSheet(page, 'views');
    await page.getByText(/m²/).first().tap();
    await tapButton(page, sceneEditing.add);
    await page.getByRole('searchbox').fill('botan');
    await page
      .getByRole('button', { name: /bot[aá]n/i })
      .first()
      .tap();
    await page.getByRole('radio', { name: viewer.modes.walk, checked: true }).waitFor();
    await saveScene(page, 'walk-selected');
  });

  test('split view', async ({ page, editor, touch }) => {
    test.skip(
      getWindowLayout(page.viewportSize()!).windowClass !== 'tablet',
      'Only a tablet has a split view',
    );
    const { editor: editorTexts, viewer } = getTexts();
    await deferFrames(page);
    await countGlCalls(page);
    await page.goto(TEMPLATE_PATH);
    await tapButton(page, editorTexts.splitView);
    await getSceneView(page).waitFor();
    await saveScene(page, 'split');
    await touch.tapPoint(await getElementPoint(getSceneView(page), 0.33, 0.55));
    await saveScene(page, 'split-selected');
    await editor.selectElementAt([0, 1.5]);
    await selectOption(page, viewer.scopes.building);
    await saveScene(page, 'split-sheet');
    await rotateScreen(page);
    await editor.getView();
    await saveScene(page, 'split-rotated');
  });

  test('augmented reality', async ({ page }) => {
    const { ar } = getTexts();
    await page.goto(`${TEMPLATE_PATH}/ar`);
    await page.getByText(ar.introduction.title).waitFor();
    await saveScreenshot(page, 'ar-introduction');
    await tapButton(page, ar.introduction.action);
    await page.getByText(ar.preview.title).waitFor();
    await saveScreenshot(page, 'ar-preview');
    await tapButton(page, ar.preview.action);
    await placeModel(page);
    await waitForSimulatedFrame(page);
    await saveScreenshot(page, 'ar-placed');
  });
});
