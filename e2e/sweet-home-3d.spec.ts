import { buildCabinXml, zipHomeXml } from '@test/builders/sweetHomes';
import { zipSync } from 'fflate';

import { expect, test } from './support/fixtures';
import { importHome } from './support/importing';
import { getButton, tapButton } from './support/projects';

test('lists what a Sweet Home 3D import kept, adjusted and skipped', async ({ page }) => {
  await importHome(page, zipHomeXml(buildCabinXml()));

  await expect(page.getByText('2 doors')).toBeVisible();
  await expect(page.getByText('1 note')).toBeVisible();
  await expect(getButton(page, 'Rooms have a divider where they have no wall, 1')).toBeVisible();
  await tapButton(page, 'Objects with nothing like them in the catalog, 1');
  await expect(page.getByText('Tubería')).toBeVisible();
  await tapButton(page, 'Furniture is now the nearest catalog item, at its original size, 1');
  await expect(page.getByText(/^Bed → .*bed/i)).toBeVisible();
});

test('opens the plan from the summary of a Sweet Home 3D import', async ({ page }) => {
  await importHome(page, zipHomeXml(buildCabinXml()));
  await tapButton(page, 'Open plan');

  await expect(page.getByText('Ático')).toBeVisible();
});

test('names the cause for a file without Home.xml and adds no project', async ({ page }) => {
  await importHome(page, zipSync({ Home: new Uint8Array(8) }));

  await expect(page.getByText('It has no Home.xml')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByText('No projects yet')).toBeVisible();
});
