import { buildRectangleProject } from '@test/builders/projects';

import { expect, test } from './support/planEditor';
import { getButton, importProject, tapButton } from './support/projects';

test('adds an attic with a typed knee wall, and removes it with one undo', async ({ page, editor }) => {
  await importProject(page, buildRectangleProject({ width: 10, depth: 8 }));
  await editor.getView();
  await tapButton(page, '+ floor');
  await tapButton(page, 'Attic');
  await editor.submitField('Knee-wall height', '0.8');
  await tapButton(page, 'Add attic');
  await expect(getButton(page, 'Attic: floor settings')).toBeVisible();

  await editor.selectElementAt([5, 4]);
  await expect(page.getByText('76.44 m² · 62.05 m² higher than 1.50 m').first()).toBeVisible();
  await editor.closeSheet();

  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Ground: floor settings')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
