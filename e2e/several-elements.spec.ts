import { buildGardenHouse } from '@test/builders/projects';

import { expect, test } from './support/planEditor';
import { importProject, tapButton } from './support/projects';

test('a floor is mirrored and pasted upstairs, and Undo returns to each change', async ({ page, editor }) => {
  const house = buildGardenHouse();
  await importProject(page, house);
  await tapButton(page, '+ floor');
  await page.getByRole('button', { name: 'Floor above' }).tap();
  await editor.activateFloor('Ground');

  await editor.longPressPoint([3, 4]);
  await expect(page.getByLabel('1 selected')).toBeVisible();
  await tapButton(page, 'More');
  await tapButton(page, 'Select the whole floor');
  await tapButton(page, 'Mirror');
  await tapButton(page, 'Copy');
  await editor.activateFloor('Floor 1');
  await tapButton(page, 'Paste');
  await tapButton(page, 'Done');
  await editor.tapPoints([7, 4]);
  await expect(page.getByRole('heading', { name: house.rooms[0].name })).toBeVisible();

  await editor.closeSheet();
  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo');
  await expect(page.getByText('Ground: Undid a change to walls')).toBeVisible();
});
