import { expect, test } from './support/planEditor';
import { createProject, getButton, selectOption, tapButton, waitUntilSaved } from './support/projects';

test('a two-story house with a basement, an L stair and an elevator survives a reload', async ({
  page,
  editor,
}) => {
  await createProject(page);
  await editor.activateTool('room');
  await editor.dragPointer([0, 0], [8, 7]);
  await editor.submitField('Inside width', '8');
  await editor.submitField('Inside depth', '7');
  await editor.activateTool('door');
  await editor.tapPoints([4, 0]);
  for (const floorChoice of ['Floor above', 'Basement']) {
    await tapButton(page, '+ floor');
    await page.getByRole('button', { name: floorChoice }).tap();
  }
  await editor.activateFloor('Ground');
  await editor.activateTool('stair');
  await selectOption(page, 'L-shaped');
  await editor.tapPoints([2.5, 4]);
  await editor.activateTool('elevator');
  await editor.tapPoints([6.5, 2]);
  await expect(page.getByText('3 stops')).toBeVisible();
  await waitUntilSaved(page);

  await page.reload();

  await editor.tapPoints([2.5, 4.8]);
  await expect(page.getByRole('radio', { name: 'L-shaped' })).toBeChecked();
  for (const floorName of ['Basement', 'Floor 1']) {
    await editor.activateFloor(floorName);
    await editor.tapPoints([6.5, 2]);
    await expect(page.getByText('3 stops')).toBeVisible();
    // The plan moves while the sheet opens.
    await getButton(page, 'Close').hover({ trial: true });
    await editor.tapPoints([6.3, 5.3]);
    await expect(page.getByText('56.00 m²')).toBeVisible();
  }
});
