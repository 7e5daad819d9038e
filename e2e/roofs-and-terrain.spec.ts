import { expect, test } from './support/planEditor';
import { createProject, selectOption, tapButton } from './support/projects';

test('a one-tap roof follows a moved wall', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(6, 8);
  await editor.activateTool('roof');
  await selectOption(page, 'Hip');
  await editor.tapPoints([3, 6]);
  // (6 + 1) × (8 + 1) / cos 30°
  await expect(page.getByText('72.75 m²')).toBeVisible();

  await editor.selectElementAt([6, 6]);
  await editor.dragPointer([6, 6], [8, 6]);
  await editor.activateTool('roof');
  await editor.tapPoints([3, 6]);

  // (8 + 1) × (8 + 1) / cos 30°
  await expect(page.getByText('93.53 m²')).toBeVisible();
});

test('a roof window reduces the area of its roof', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(6, 8);
  await editor.activateTool('roof');
  await editor.tapPoints([3, 6]);
  await expect(page.getByText('72.75 m²')).toBeVisible();

  await editor.activateTool('window');
  await selectOption(page, 'In roof');
  await expect(page.getByText('Tap a slope of the roof')).toBeVisible();
  await editor.tapPoints([1.5, 6]);
  await editor.activateTool('roof');
  await editor.tapPoints([4.5, 6]);

  // 72.75 − 0.8 × 1.2
  await expect(page.getByText('71.79 m²')).toBeVisible();
});

test('a roof outline that crosses itself is rejected', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('roof');
  await selectOption(page, 'Draw outline');
  await editor.tapPoints([1, 4], [6, 9], [6, 4], [1, 9]);
  await tapButton(page, 'Done');

  await expect(page.getByText('The outline cannot cross itself')).toBeVisible();
});

test('the volume of an excavation follows its depth', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('terrain');
  await selectOption(page, 'Excavation');
  await editor.dragPointer([2, 4], [7, 8]);
  await editor.submitField('Depth', '150 cm');

  await expect(page.getByText('30.00 m³ of earth')).toBeVisible();
});

test('a plot takes typed sides and states its coverage', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('terrain');
  await selectOption(page, 'Plot');
  await editor.dragPointer([2, 4], [7, 8]);
  await editor.submitField('South side', '20');
  await expect(editor.getField('North side')).toHaveValue('20.00');
  await editor.submitField('East side', '30');

  await expect(page.getByText('600.00 m² · 0% coverage')).toBeVisible();
});
