import { deferFrames } from '../../e2e/support/deferredFrames';
import { getPicker, pickPhoto, typeColor } from '../../e2e/support/finishes';
import { test } from '../../e2e/support/planEditor';
import { getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import { getElementPoint, getSceneView, openViewer } from '../../e2e/support/viewer';
import { buildGardenHouse } from '../../test/builders/projects';
import { saveScene } from './saveScene';
import { saveScreenshot, waitUntilSettled } from './saveScreenshot';

// Chromium may render in software.
test.use({ deviceScaleFactor: 1 });

async function closeTopSheet(page) {
  await page.getByRole('button', { name: getTexts().common.actions.close, exact: true }).last().tap();
  await waitUntilSettled(page);
}

test('finishes in the plan', async ({ page, editor }) => {
  const { editor: texts, finishes } = getTexts();
  await importProject(page, buildGardenHouse());
  await editor.selectElementAt([9.5, 0]);
  const faceRow = page.getByRole('button', { name: /^Living room/ });
  await faceRow.scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'finishes-wall-faces');
  await faceRow.tap();
  await page.getByRole('switch', { name: finishes.wainscot.title }).tap();
  await saveScreenshot(page, 'finishes-face');

  await typeColor(page, finishes.face.finish, 'Harbour', '3A5F');
  await tapButton(page, finishes.color.use);
  await saveScreenshot(page, 'finishes-color-rejected');
  await page.getByRole('textbox', { name: finishes.color.hex }).fill('3A5F7D');
  await saveScreenshot(page, 'finishes-color');
  await tapButton(page, finishes.color.use);
  await tapButton(page, texts.materials.showAllLabel.replace('{{label}}', finishes.wainscot.material));
  await pickPhoto(page);
  await saveScreenshot(page, 'finishes-photo');
  await tapButton(page, finishes.photo.use);

  await tapButton(page, texts.materials.showAllLabel.replace('{{label}}', finishes.face.finish));
  await saveScreenshot(page, 'finishes-own-materials');
  await tapButton(page, finishes.custom.startEditing);
  await tapButton(page, 'Harbour');
  await saveScreenshot(page, 'finishes-edit-color');
  for (let index = 0; index < 3; index++) await closeTopSheet(page);

  await editor.selectElementAt([4.9, 2.6]);
  await page.getByRole('switch', { name: finishes.skirting.title }).tap();
  await saveScreenshot(page, 'finishes-floor');
  await editor.selectElementAt([5.2, 0]);
  await getPicker(page, finishes.opening.leaf).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'finishes-door');
});

test('finishes in 3D', async ({ page, touch }) => {
  const { finishes, sceneEditing } = getTexts();
  const tapScene = async (x: number, y: number) =>
    touch.tapPoint(await getElementPoint(getSceneView(page), x, y));
  await deferFrames(page);
  await importProject(page, buildGardenHouse());
  await openViewer(page);
  await tapButton(page, sceneEditing.views.title);
  await page.getByText(/m²/).nth(1).tap();
  await saveScene(page, 'finishes-before');

  await tapScene(0.75, 0.42);
  await typeColor(page, finishes.face.finish, 'Harbour', '3A5F7D');
  await tapButton(page, finishes.color.use);
  await saveScene(page, 'finishes-wall');
  await page.getByRole('switch', { name: finishes.wainscot.title }).tap();
  await pickPhoto(page);
  await tapButton(page, finishes.photo.use);
  await tapButton(page, finishes.face.applyToRoom);
  await closeTopSheet(page);
  await saveScene(page, 'finishes-picture');

  await tapScene(0.6, 0.72);
  await selectOption(page, '45°');
  await page.getByRole('switch', { name: finishes.skirting.title }).tap();
  await saveScene(page, 'finishes-floor');
  await selectOption(page, finishes.tabs.walls);
  await getPicker(page, finishes.wainscot.material).getByRole('radio').first().tap();
  await selectOption(page, finishes.tabs.ceiling);
  await typeColor(page, finishes.ceiling.title, 'Butter', 'F3DFA2');
  await tapButton(page, finishes.color.use);
  await saveScene(page, 'finishes-ceiling');
  await closeTopSheet(page);
  await saveScene(page, 'finishes-after');
});
