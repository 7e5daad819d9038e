import { buildWallWithDoor } from '../test/builders/budgets';
import { buildRectangleProject } from '../test/builders/projects';
import {
  getLine,
  getLineTotal,
  getPriceField,
  getTotal,
  importBudget,
  openBudget,
  openLine,
  submitPrice,
} from './support/budget';
import { expect, test } from './support/planEditor';
import {
  createProject,
  getButton,
  openProjectScreen,
  selectOption,
  tapButton,
  waitUntilSaved,
} from './support/projects';

test('acceptance 2: a 4 × 2.5 m wall with a door has 8.11 m² per side', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('wall');
  await editor.dragPointer([2, 8], [6, 8]);
  await editor.selectElementAt([2.7, 8]);
  await editor.submitField('Height', '2.5');
  await editor.activateTool('door');
  await editor.tapPoints([4, 8]);
  await tapButton(page, 'Estimated total: $1,860');

  await expect(getLine(page, 'Brick')).toHaveAccessibleName('Brick, 8.11 m² per side');
  await openLine(page, 'Brick');
  await expect(page.getByText('4.00 × 2.50 − 0.90 × 2.10 = 8.11 m²')).toBeVisible();
});

test('acceptance 5: a 30° gable roof on a 10 × 10 m room has 115.47 m²', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(10, 10);
  await editor.activateTool('roof');
  await selectOption(page, 'Gable');
  await editor.tapPoints([5, 7]);
  await editor.submitField('Pitch', '30');
  await editor.submitField('Overhang', '0');
  await openBudget(page);

  await expect(page.getByRole('button', { name: /, 115\.47 m²$/ })).toBeVisible();
});

test('acceptance 6: a brick price of 50 updates the totals and survives a restart', async ({ page }) => {
  await importBudget(page, buildWallWithDoor());
  await submitPrice(page, 'Brick', '50');
  await expect(getLineTotal(page, 'brick')).toHaveText('$405.50');
  await expect(getTotal(page)).toHaveText('$1,678.61');

  await waitUntilSaved(page);
  await openProjectScreen(page, 'budget');
  await expect(getPriceField(page, 'Brick')).toHaveValue('$50.00');
  await expect(getTotal(page)).toHaveText('$1,678.61');
});

test('a measurement opens its element on its floor', async ({ page, editor }) => {
  await importBudget(page, buildRectangleProject({ floorCount: 2 }));
  await openLine(page, 'Brick');
  await tapButton(page, 'Outside wall · East · Floor 1');

  await expect(editor.getField('Length')).toHaveValue('3.00');
  await editor.closeSheet();
  await expect(getButton(page, 'Floor 1: floor settings')).toBeVisible();
});

test('price edits on a template create one copy', async ({ page }) => {
  await page.goto('/project/template-garden-house');
  await openBudget(page);
  await submitPrice(page, 'White paint', '11');
  await tapButton(page, 'Price list');
  await submitPrice(page, 'White paint', '12');
  await tapButton(page, 'Back');
  await expect(getPriceField(page, 'White paint')).toHaveValue('$12.00');
  await openLine(page, 'White paint');
  await page
    .getByRole('button', { name: /^Outside wall/ })
    .first()
    .tap();
  await waitUntilSaved(page);
  await tapButton(page, 'Back');

  await expect(getButton(page, 'Garden house')).toHaveCount(1);
});
