import { serializeProject } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { buildHomeXml, zipHomeXml } from '@test/builders/sweetHomes';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { LibraryMenu } from './LibraryMenu';
import { LibraryTaskDialog } from './LibraryTaskDialog';
import { useLibraryTask } from './useLibraryTask';

const PROJECT = buildEmptyProject();
const DATABASE_DELAY_MS = 1000;

function LibraryScreen() {
  const task = useLibraryTask(jest.fn());
  return (
    <>
      <LibraryMenu hasProjects runTask={task.runTask} onSh3dImport={jest.fn()} onClose={jest.fn()} />
      <LibraryTaskDialog task={task} />
    </>
  );
}

/** Renders the menu with a repository whose method `methodName` starts after DATABASE_DELAY_MS. */
async function renderWithDelay(methodName: string) {
  const services = await renderApp({ routes: { index: LibraryScreen }, projects: [PROJECT] });
  const method = services.projectRepository[methodName];
  services.projectRepository[methodName] = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, DATABASE_DELAY_MS));
    return method(...args);
  };
  return services;
}

it.each([
  ['Import JSON', serializeProject(PROJECT)],
  ['Import Sweet Home 3D', zipHomeXml(buildHomeXml())],
])('adds no project when %s is canceled', async (actionName, content) => {
  const services = await renderWithDelay('saveProjects');
  await services.preparePickedFile(content);
  await pressButtons(new RegExp(actionName), 'Cancel');
  await advanceTime(2 * DATABASE_DELAY_MS);

  expect(screen.queryByText('Importing')).toBeNull();
  expect(services.projectRows.size).toBe(1);
});

it.each([
  ['Import JSON', zipHomeXml(buildHomeXml())],
  ['Import Sweet Home 3D', serializeProject(PROJECT)],
])('accepts the other kind of file from %s', async (actionName, content) => {
  const services = await renderApp({ routes: { index: LibraryScreen } });
  await services.preparePickedFile(content);
  await pressButtons(new RegExp(actionName));
  await advanceTime(DATABASE_DELAY_MS);

  expect(services.projectRows.size).toBe(1);
});

it('shares no file when Backup all is canceled', async () => {
  const services = await renderWithDelay('loadProject');
  await pressButtons(/Backup all/, 'Cancel');
  await advanceTime(2 * DATABASE_DELAY_MS);

  expect(screen.queryByText('Backing up')).toBeNull();
  expect(services.sharedFiles).toEqual([]);
});
