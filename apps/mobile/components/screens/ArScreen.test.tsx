import { buildEmptyProject, buildRectangleProject } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { setAppState } from '@test/setAppState';
import { screen } from 'expo-router/testing-library';

import { FRAME_INTERVAL_MS } from '../../../../dev/services/ar/fakeArSession';
import { ArScreen } from './ArScreen';

let services;

async function renderAr(deviceState = {}, project = buildRectangleProject()) {
  services = createFakeServices();
  services.assetReader.readAsset.mockResolvedValue(null);
  Object.assign(services.deviceState, deviceState);
  await renderApp({
    routes: { 'project/[id]/ar': ArScreen },
    initialUrl: `/project/${project.id}/ar`,
    projects: [project],
    services,
  });
}

async function sendFrame(deviceState = {}) {
  Object.assign(services.deviceState, deviceState);
  await advanceTime(FRAME_INTERVAL_MS);
}

async function startSession(deviceState = {}) {
  await renderAr();
  Object.assign(services.deviceState, deviceState);
  await pressButtons('Continue', 'Start');
  await sendFrame();
}

function getPlaceButton() {
  return screen.getByRole('button', { name: 'Place here' });
}

afterEach(() => setAppState('active'));

describe('before a session', () => {
  it('leads from an empty project back to the plan', async () => {
    await renderAr({}, buildEmptyProject());
    await pressButtons('Back to the plan');

    expect(screen).toHavePathname('/project/project');
  });

  it('names Google Play Services for AR and its diagnostics', async () => {
    await renderAr();
    await pressButtons('Continue');

    expect(screen.getByText(/Google Play Services for AR.*diagnostics/)).toBeOnTheScreen();
  });

  it('offers the system settings for a denied camera', async () => {
    await renderAr({ cameraPermission: 'denied' });
    await pressButtons('Continue', 'Open system settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('checks a denied camera again on return from the background', async () => {
    await renderAr({ cameraPermission: 'denied' });
    await pressButtons('Continue');
    services.deviceState.cameraPermission = 'granted';
    setAppState('active');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('offers Start again after a canceled preparation', async () => {
    await renderAr();
    services.assetReader.readAsset.mockReturnValue(new Promise(() => {}));
    await pressButtons('Continue', 'Start', 'Cancel');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe.each([
  { title: 'Looking for the ground', deviceState: { arTracking: 'noPlane' }, buttonNames: [] },
  { title: 'Tracking lost', deviceState: { arTracking: 'lost' }, buttonNames: [] },
  { title: 'Too dark', deviceState: { arTracking: 'insufficientLight' }, buttonNames: [] },
  { title: 'Slow down', deviceState: { arTracking: 'excessiveMotion' }, buttonNames: [] },
  { title: 'AR was interrupted', deviceState: { arTracking: 'interrupted' }, buttonNames: ['Resume'] },
  { title: 'AR stopped working', deviceState: { arTracking: 'failed' }, buttonNames: ['Retry'] },
  { title: 'Not enough space', deviceState: { isStorageFull: true }, buttonNames: ['Retry'] },
])('with $deviceState', ({ title, deviceState, buttonNames }) => {
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
  beforeEach(() => startSession(deviceState));

  it(`displays "${title}"`, () => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('can place the model once the cause is gone', async () => {
    await sendFrame({ arTracking: 'normal', isStorageFull: false });
    await pressButtons(...buttonNames);
    await sendFrame();

    expect(getPlaceButton()).toBeEnabled();
  });
});

describe('a placed model', () => {
  beforeEach(async () => {
    await startSession();
    await pressButtons('Place here');
  });

  it('moves to a new position of the reticle', async () => {
    await pressButtons('Move');
    await sendFrame({ phonePose: { ...services.deviceState.phonePose, x: 20 } });
    await pressButtons('Place here');

    expect(services.arSession.pose.anchor[0]).toBeCloseTo(20);
  });

  it('is removed on Reset', async () => {
    await pressButtons('Reset');

    expect(services.arSession.pose).toBeNull();
  });
});

describe('the camera', () => {
  beforeEach(() => startSession());

  it('stops on exit', async () => {
    await pressButtons('Exit AR');

    expect(services.arSession.modelUri).toBeNull();
  });

  it('stops in the background', () => {
    setAppState('background');

    expect(services.arSession.modelUri).toBeNull();
  });

  it('starts again on Resume after the background', async () => {
    setAppState('background');
    setAppState('active');
    await pressButtons('Resume');
    await sendFrame();

    expect(getPlaceButton()).toBeEnabled();
  });
});
