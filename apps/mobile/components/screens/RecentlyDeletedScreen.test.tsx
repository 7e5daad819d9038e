import { assignProjectId } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { pressButtons, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

const MILLISECONDS_PER_DAY = 86_400_000;

async function renderDeletedProjects(agesInDays: Record<string, number>) {
  const services = createFakeServices();
  for (const [name, dayCount] of Object.entries(agesInDays)) {
    const deletedAt = new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString();
    await services.projectRepository.saveProjects([assignProjectId({ ...buildEmptyProject(), name }, name)]);
    await services.projectRepository.softDeleteProject(name, deletedAt);
  }
  return renderApp({ routes: { index: RecentlyDeletedScreen }, services });
}

it('displays the days that a project has left', async () => {
  await renderDeletedProjects({ Loft: 12.5 });

  expect(screen.getByText('18 days left')).toBeOnTheScreen();
});

it('restores only the chosen project', async () => {
  const { projectRepository } = await renderDeletedProjects({ Loft: 1, Studio: 1 });
  await pressButtons('Restore Loft');

  expect(await projectRepository.listProjects()).toMatchObject([{ name: 'Loft' }]);
});

it.each([
  ['Delete Loft permanently', 'Delete', ['Studio']],
  ['Delete all', 'Delete', []],
  ['Delete all', 'Cancel', ['Loft', 'Studio']],
])('after "%s" and "%s" still stores %j', async (actionName, answer, expectedIds) => {
  const { projectRows } = await renderDeletedProjects({ Loft: 1, Studio: 1 });
  await pressButtons(actionName, answer);

  expect([...projectRows.keys()]).toEqual(expectedIds);
});
