import { buildGardenHouse } from '../test/builders/projects';
import { getLine } from './support/budget';
import { typeColor } from './support/finishes';
import { expect, test } from './support/planEditor';
import { importProject, openProjectScreen, tapButton, waitUntilSaved } from './support/projects';

test('a typed color on one face of a wall is a budget line after a restart', async ({ page, editor }) => {
  await importProject(page, buildGardenHouse());
  await editor.selectElementAt([9.5, 0]);
  await page.getByRole('button', { name: /^Living room/ }).tap();

  await typeColor(page, 'Paint or finish', 'Harbour', '3A5F7D');
  await tapButton(page, 'Use this colour');
  await expect(page.getByRole('radio', { name: 'Harbour' })).toBeChecked();
  await waitUntilSaved(page);
  await openProjectScreen(page, 'budget');

  // The living room has 6 of the wall's 10 m: 16.02 m² × 0.6 ÷ 10 m²/L × 2 coats.
  await expect(getLine(page, 'Harbour')).toHaveAccessibleName(/1\.92 L/);
});
