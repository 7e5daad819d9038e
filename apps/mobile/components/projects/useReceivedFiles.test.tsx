import { serializeProject, updateProject } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { buildHomeXml, zipHomeXml } from '@test/builders/sweetHomes';
import { createFakeServices } from '@test/fakes/fakeServices';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { HomeScreen } from '@/components/screens/HomeScreen';
import { Button } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';

const PROJECT = buildEmptyProject();
const LOFT_FILE = new TextEncoder().encode(serializeProject({ ...PROJECT, name: 'Loft' }));
const CONTENT_URI = 'content://chat.provider/item/1042';
const IMPORT_DURATION_MS = 500;

let services;

beforeEach(() => {
  services = createFakeServices();
});

function EditorScreen() {
  const applyCommand = useApplyCommand();
  return (
    <Button
      label={`Edit ${useProject().name}`}
      onPress={() => applyCommand((project) => updateProject(project, { northAngle: 10 }))}
    />
  );
}

async function launchApp() {
  await renderApp({
    routes: { index: HomeScreen, 'project/[id]/index': EditorScreen },
    projects: [PROJECT],
    services,
  });
  await advanceTime(IMPORT_DURATION_MS);
}

/** Passes `uris` to the running app, as the system does. */
async function openUris(...uris: string[]) {
  act(() => uris.forEach((path) => redirectSystemPath({ path, initial: false })));
  for (let index = 0; index <= uris.length; index++) await advanceTime(IMPORT_DURATION_MS);
}

it.each([CONTENT_URI, 'file:///container/Documents/Inbox/Loft.json'])(
  'opens the project at %s that launched the app',
  async (path) => {
    services.fileStorage.files.set(path, LOFT_FILE);
    redirectSystemPath({ path, initial: true });
    await launchApp();

    expect(await screen.findByText('Edit Loft')).toBeOnTheScreen();
  },
);

it('shows the import summary of a Sweet Home 3D file without an extension', async () => {
  services.fileStorage.files.set(CONTENT_URI, zipHomeXml(buildHomeXml()));
  await launchApp();
  await openUris(CONTENT_URI);

  expect(screen.getByRole('button', { name: 'Open plan' })).toBeOnTheScreen();
});

it('imports each of two files that arrive together once', async () => {
  const uris = [CONTENT_URI, 'content://chat.provider/item/1043'];
  for (const uri of uris) services.fileStorage.files.set(uri, LOFT_FILE);
  await launchApp();
  await openUris(...uris);

  expect(services.projectRows.size).toBe(3);
});

it('reports a file that the sending app no longer provides', async () => {
  await launchApp();
  await openUris(CONTENT_URI);

  expect(screen.getByText('This file could not be read')).toBeOnTheScreen();
});

it('leaves a link to the router', () => {
  expect(redirectSystemPath({ path: 'atrio://settings', initial: false })).toBe('atrio://settings');
});

describe('while another project is open', () => {
  beforeEach(async () => {
    services.fileStorage.files.set(CONTENT_URI, LOFT_FILE);
    await launchApp();
    act(() => navigateToProject(PROJECT.id));
    await pressButtons(`Edit ${PROJECT.name}`);
    await openUris(CONTENT_URI);
  });

  it('opens the received project', async () => {
    expect(await screen.findByText('Edit Loft')).toBeOnTheScreen();
  });

  it('saves the edits of the other project', async () => {
    expect(await services.projectRepository.loadProject(PROJECT.id)).toMatchObject({ northAngle: 10 });
  });
});
