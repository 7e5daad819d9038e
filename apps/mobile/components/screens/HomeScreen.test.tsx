import { assignProjectId } from '@atrio/engine';
import { pressBack, simulateAndroidBack } from '@test/androidBack';
import { buildEmptyProject } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { HomeScreen } from './HomeScreen';
import { ProjectSettingsScreen } from './ProjectSettingsScreen';

const PROJECT_NAMES = ['Cabaña del lago', 'Loft', 'Garage', 'Kitchen', 'Studio', 'Shed'];

function renderLibrary(projectNames: string[], initialUrl = '/') {
  return renderApp({
    routes: {
      index: HomeScreen,
      'template/[id]': () => null,
      'project/[id]/settings': ProjectSettingsScreen,
    },
    initialUrl,
    projects: projectNames.map((name, index) =>
      assignProjectId({ ...buildEmptyProject(), name }, `project-${index}`),
    ),
  });
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(0);
}

function getListedNames() {
  return PROJECT_NAMES.filter((name) => screen.queryByText(name));
}

describe('project search', () => {
  it('matches the words of a name without case, accents or order', async () => {
    await renderLibrary(PROJECT_NAMES);
    await typeQuery('LAGO cabana');

    expect(getListedNames()).toEqual(['Cabaña del lago']);
  });

  it('lists all projects again from the state without results', async () => {
    await renderLibrary(PROJECT_NAMES);
    await typeQuery('castle');
    await pressButtons('Show all projects');

    expect(getListedNames()).toEqual(PROJECT_NAMES);
  });

  it('is cleared when a project is added', async () => {
    await renderLibrary(PROJECT_NAMES);
    await typeQuery('loft');
    await pressButtons('Actions for Loft', 'Duplicate');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

it('repeats a duplication with Retry once there is space', async () => {
  const { deviceState, projectRows } = await renderLibrary(['Loft']);
  deviceState.isStorageFull = true;
  await pressButtons('Actions for Loft', 'Duplicate');
  deviceState.isStorageFull = false;
  await pressButtons('Retry');

  expect(projectRows.size).toBe(2);
});

it('lists a deleted project again after Undo', async () => {
  await renderLibrary(['Loft']);
  await pressButtons('Actions for Loft', 'Delete', 'Delete', 'Undo');

  expect(getListedNames()).toEqual(['Loft']);
});

it('offers a permanent deletion when the disk is full', async () => {
  const { deviceState } = await renderLibrary(['Loft']);
  deviceState.isStorageFull = true;
  await pressButtons('Actions for Loft', 'Delete', 'Delete');

  expect(screen.getByText('Delete permanently?')).toBeOnTheScreen();
});

describe('data of a newer release', () => {
  it('replaces the list with a request to update if it is the database', async () => {
    const services = createFakeServices();
    services.deviceState.isDatabaseNewer = true;
    await renderApp({ routes: { index: HomeScreen }, services });

    expect(screen.getByText('Update Atrio to continue')).toBeOnTheScreen();
  });

  it('replaces the editor with a request to update if it is a project', async () => {
    const { projectRows } = await renderLibrary(['Loft']);
    projectRows.get('project-0').document = '{"schemaVersion":9}';
    await pressButtons('Loft');

    expect(screen.getByText('Update Atrio to continue')).toBeOnTheScreen();
  });
});

it('lists the name that a project received in its settings', async () => {
  await renderLibrary(['Loft'], '/project/project-0/settings');
  fireEvent.changeText(screen.getByLabelText('Project name'), ' Studio ');
  fireEvent(screen.getByLabelText('Project name'), 'submitEditing');
  await pressButtons('Back');

  expect(getListedNames()).toEqual(['Studio']);
});

describe("Android's Back", () => {
  simulateAndroidBack();

  it('closes a template preview and then clears the search that led to it', async () => {
    await renderLibrary([]);
    await pressButtons('Browse templates');
    await typeQuery('hillside');
    await pressButtons('Hillside house');
    await pressBack();
    await pressBack();

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});
