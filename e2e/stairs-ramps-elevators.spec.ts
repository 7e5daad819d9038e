import { buildRectangleProject } from '../test/builders/projects';
import { expect, test } from './support/planEditor';
import { getButton, importProject, selectOption, tapButton } from './support/projects';

const buildHouse = (floorCount: number) => buildRectangleProject({ width: 8, depth: 8, floorCount });

test('adds a stair and the floor above it as one undo step', async ({ page, editor }) => {
  await importProject(page, buildHouse(1));
  await editor.activateTool('stair');
  await page.getByRole('dialog').getByRole('button', { name: 'Add floor' }).tap();
  await selectOption(page, 'L-shaped');
  await editor.tapPoints([4, 4]);
  await expect(page.getByText('15 risers of 0.18 m')).toBeVisible();
  await editor.closeSheet();
  await expect(getButton(page, 'Floor 1')).toBeVisible();

  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Floor 1')).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('shows the riser as built for a typed maximum', async ({ page, editor }) => {
  await importProject(page, buildHouse(2));
  await editor.activateTool('stair');
  await editor.tapPoints([4, 4]);
  await editor.submitField('Max. riser', '28 cm');
  await expect(page.getByText('10 risers of 0.27 m')).toBeVisible();
});

test('warns of a riser that is hard to climb', async ({ page, editor }) => {
  await importProject(page, buildHouse(2));
  await editor.activateTool('stair');
  await editor.tapPoints([4, 4]);
  await editor.submitField('Max. riser', '28 cm');
  await expect(page.getByText('Steps higher than 0.20 m are hard to climb.')).toBeVisible();
});

test('fits the slope of a drawn ramp to the floor above', async ({ page, editor }) => {
  await importProject(page, buildHouse(2));
  await editor.activateTool('ramp');
  await editor.dragPointer([1, 4], [7, 4]);
  await page.getByLabel('Set the slope to reach').getByRole('button', { name: 'Floor 1' }).tap();
  await expect(page.getByText('6.00 m long · rises 2.70 m')).toBeVisible();
  await expect(editor.getField('Slope')).toHaveValue('45');
});

test('removes a stop from an elevator', async ({ page, editor }) => {
  await importProject(page, buildHouse(3));
  await editor.activateTool('elevator');
  await editor.tapPoints([4, 4]);
  await expect(page.getByText('3 stops')).toBeVisible();
  await page.getByRole('switch', { name: 'Stops at Floor 1' }).tap();
  await expect(page.getByText('2 stops')).toBeVisible();
});
