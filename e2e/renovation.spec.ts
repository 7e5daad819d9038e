import { buildFlat } from '@test/builders/renovations';

import { getLine, openBudget } from './support/budget';
import { getDesignChip, openDesigns, switchDesign } from './support/designs';
import { expect, test } from './support/planEditor';
import { getTexts, importProject, tapButton, waitUntilSaved } from './support/projects';

test('plans a renovation and compares it with a second design', async ({ page, editor }) => {
  const { common, designs, editor: editorTexts } = getTexts();
  await importProject(page, buildFlat());
  await editor.getView();
  await expect(getDesignChip(page, 'Design A')).toBeHidden();

  await tapButton(page, editorTexts.topBar.settings);
  await tapButton(page, designs.renovation.start);
  await tapButton(page, designs.renovation.confirm);
  await expect(getDesignChip(page, 'Design A')).toBeVisible();

  await editor.selectElementAt([3, 3]);
  await tapButton(page, common.actions.delete);
  await expect(page.getByTestId('sheet')).toBeHidden();
  const view = await editor.getView();
  await switchDesign(page, 'Design A', designs.today);
  expect(await editor.getView()).toEqual(view);

  await openDesigns(page, designs.today);
  await tapButton(page, designs.add);
  await expect(getDesignChip(page, 'Design B')).toBeVisible();
  await waitUntilSaved(page);
  await page.reload();
  await switchDesign(page, 'Design B', 'Design A');

  await openBudget(page);
  await expect(getLine(page, 'Wall demolition')).toHaveAccessibleName(/8\.91\sm²/);
  await expect(page.getByText(designs.structuralCheck)).toBeVisible();
  await page.getByRole('tab', { name: designs.compare.title }).tap();
  await expect(page.getByTestId('compared-total').last()).toHaveText('$0.00');
});
