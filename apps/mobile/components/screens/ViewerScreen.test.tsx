import { buildOversizedTower, buildParallelWalls } from '@test/builders/oversizedProjects';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { AUTOSAVE_DELAY_MS } from '@/lib/stores/autosaveStore';
import { createSceneAssets } from '@/lib/viewer/sceneAssets';

import { ViewerScreen } from './ViewerScreen';

// Jest has no GL view.
jest.mock('@/components/viewer/canvas/SceneCanvas', () => ({ SceneCanvas: () => null }));
jest.mock('@/lib/viewer/sceneAssets', () => ({ createSceneAssets: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderViewer({ project = buildGardenHouse(), projectId = project.id } = {}) {
  const services = await renderApp({
    routes: { 'project/[id]/viewer': ViewerScreen },
    initialUrl: `/project/${projectId}/viewer`,
    projects: [project],
  });
  await advanceTime(100);
  return services;
}

beforeEach(() => createSceneAssets.mockImplementation(createFileSceneAssets));

describe('ViewerScreen', () => {
  it('explains that an empty project has nothing to show', async () => {
    await renderViewer({ project: buildEmptyProject() });

    expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
  });

  it('says that a project past the detail budget lacks details', async () => {
    await renderViewer({ project: buildParallelWalls('quincha', 40) });

    expect(screen.getByText(/some details are left out/)).toBeOnTheScreen();
  });

  it('explains that a project past the face limit is too large', async () => {
    await renderViewer({ project: buildOversizedTower() });

    expect(screen.getByText('This project is too large for 3D')).toBeOnTheScreen();
  });

  it('names the default coordinates of a project without a location', async () => {
    await renderViewer({ project: { ...buildGardenHouse(), latitude: null, longitude: null } });
    await pressButtons('Sun');

    expect(screen.getByText(/No location set. Using latitude 40, longitude 0/)).toBeOnTheScreen();
  });

  it('recovers with Retry after a texture fails to load', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    createSceneAssets.mockReturnValueOnce({
      getTexture: () => Promise.reject(new Error('unreadable')),
      dispose() {},
    });
    await renderViewer();
    await pressButtons('Retry');

    expect(screen.getByRole('button', { name: 'X-ray' })).toBeOnTheScreen();
  });

  it("saves the device's rounded location with the project", async () => {
    const services = await renderViewer();
    const saveProjects = jest.spyOn(services.projectRepository, 'saveProjects');
    await pressButtons('Sun', 'Change', 'Use my location');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(saveProjects.mock.lastCall[0]).toMatchObject([{ latitude: -33.4, longitude: -70.7 }]);
  });

  it('ignores a location that arrives after the project is closed', async () => {
    const services = await renderViewer();
    const saveProjects = jest.spyOn(services.projectRepository, 'saveProjects');
    let resolveLocation;
    services.locationProvider.requestLocation = () => new Promise((resolve) => (resolveLocation = resolve));
    await pressButtons('Sun', 'Change', 'Use my location', 'Back');

    resolveLocation({ status: 'granted', latitude: 10, longitude: 20 });
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(saveProjects).not.toHaveBeenCalled();
  });

  it('creates no copy when the location of a template changes', async () => {
    const services = await renderViewer({ projectId: 'template-garden-house' });
    await pressButtons('Sun', 'Change', 'Use my location');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByDisplayValue(/33\.4/)).toBeOnTheScreen();
    expect(services.projectRows.size).toBe(1);
  });

  it.each([
    { tool: 'Photo', deviceState: { photoPermission: 'denied' }, message: 'Allow access to your photos' },
    { tool: 'Photo', deviceState: { isStorageFull: true }, message: 'Not enough space' },
    { tool: 'Video', deviceState: { photoPermission: 'denied' }, message: 'Allow access to your photos' },
    { tool: 'Video', deviceState: { isStorageFull: true }, message: 'Not enough space' },
    { tool: 'Video', deviceState: { hasVideoEncoder: false }, message: 'Video is not available' },
  ])('displays "$message" for $tool when $deviceState', async ({ tool, deviceState, message }) => {
    const services = await renderViewer();
    Object.assign(services.deviceState, deviceState);
    await pressButtons(tool);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('stops recording after 60 seconds', async () => {
    await renderViewer();
    await pressButtons('Video');
    await advanceTime(60_000);

    expect(screen.getByText('Creating your video')).toBeOnTheScreen();
  });

  it('keeps the screen on while it creates a video', async () => {
    await renderViewer();
    useKeepAwake.mockClear();
    await pressButtons('Video', 'Stop');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('returns to the tools when the encoding is canceled', async () => {
    await renderViewer();
    await pressButtons('Video', 'Stop', 'Cancel');

    expect(screen.queryByText('Creating your video')).not.toBeOnTheScreen();
  });
});

describe('editing', () => {
  /** Returns the saved objects after a sofa is added and `buttonNames` are pressed. */
  async function editSofa(buttonNames, options?) {
    const services = await renderViewer(options);
    const saveProjects = jest.spyOn(services.projectRepository, 'saveProjects');
    await pressButtons('Add an object', /^3-seat sofa/, ...buttonNames);
    await advanceTime(AUTOSAVE_DELAY_MS);
    return saveProjects.mock.lastCall[0][0].objects;
  }

  it.each([
    { buttonNames: ['Rotate'], expected: [{ rotation: 270 }] },
    { buttonNames: ['Duplicate'], expected: [{ rotation: 0 }, { rotation: 0 }] },
    { buttonNames: ['Delete'], expected: [] },
    { buttonNames: ['Rotate', 'Undo'], expected: [{ rotation: 0 }] },
  ])('saves a new sofa after $buttonNames', async ({ buttonNames, expected }) => {
    expect(await editSofa(buttonNames)).toMatchObject(expected);
  });

  it("keeps the selection when the first edit makes a template the user's copy", async () => {
    await editSofa([], { projectId: 'template-garden-house' });

    expect(screen.getByRole('button', { name: 'Material' })).toBeOnTheScreen();
  });

  it('fills a wall with a kitchen run and opens its sheet', async () => {
    await renderViewer();
    await pressButtons('Add an object', 'Kitchen', /^Fill this wall/);

    expect(screen.getByText('Worktop')).toBeOnTheScreen();
  });

  it("returns to the viewer's tools when Undo removes the selection", async () => {
    await editSofa(['Undo']);

    expect(screen.getByRole('button', { name: 'X-ray' })).toBeOnTheScreen();
  });
});

it('walks in the room that is chosen in Views', async () => {
  await renderViewer();
  await pressButtons('Views', 'Bath');

  expect(screen.getByRole('radio', { name: 'Walk' })).toBeChecked();
});
