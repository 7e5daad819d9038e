import { buildKitchenRoom } from '../test/builders/kitchens';
import { getLine, openBudget } from './support/budget';
import { expect, test } from './support/planEditor';
import { importProject, selectOption, tapButton } from './support/projects';

test('a kitchen run that is dragged along two walls gets a sink and a price', async ({ page, editor }) => {
  await importProject(page, buildKitchenRoom());
  await editor.activateTool('object');
  await tapButton(page, 'Kitchen');
  await page.getByRole('button', { name: 'Fit a kitchen run' }).tap();
  await expect(page.getByText('Drag along walls')).toBeVisible();

  await editor.dragPointer([4, 1], [0.3, 3.6]);
  await expect(page.getByText('2.70 m + 4.20 m')).toBeVisible();
  await editor.selectElementAt([2.1, 3.3]);
  await selectOption(page, 'Sink');
  await openBudget(page);

  await expect(getLine(page, 'Inset sink with faucet')).toBeVisible();
});
