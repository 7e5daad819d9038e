import { ModelTooLargeError } from '@atrio/engine';
import { getArModelLayout } from '@atrio/scene';
import { buildRectangleProject } from '@test/builders/projects';
import { fileLoaders } from '@test/exports/modelFiles';
import { createFakeServices } from '@test/fakes/fakeServices';

import { FRAME_INTERVAL_MS } from '../../../../dev/services/ar/fakeArSession';
import { ArController } from './arController';

let services;
let controller;

const getStatus = () => controller.store.getState().status;

function sendFrame(changes = {}) {
  Object.assign(services.deviceState, changes);
  jest.advanceTimersByTime(FRAME_INTERVAL_MS);
}

async function requestPermission(cameraPermission = 'granted') {
  services.deviceState.cameraPermission = cameraPermission;
  await controller.checkDevice();
  await controller.requestPermission();
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const project = buildRectangleProject();
  services = createFakeServices();
  controller = new ArController(
    { project, layout: getArModelLayout(project), loaders: fileLoaders },
    services,
  );
});

afterEach(() => {
  controller.dispose();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('before a session', () => {
  it('reports a device without AR', async () => {
    services.deviceState.arPlatform = 'unsupported';
    await controller.checkDevice();
    expect(getStatus()).toBe('unsupported');
  });

  it('explains the camera before it requests the permission', async () => {
    await controller.checkDevice();
    expect(getStatus()).toBe('permissionRequired');
    expect(await services.camera.getPermissionStatus()).toBe('undetermined');
  });

  it.each([
    ['granted', 'previewing'],
    ['denied', 'permissionDenied'],
  ])('goes from a %s request to %s', async (answer, expectedStatus) => {
    await requestPermission(answer);
    expect(getStatus()).toBe(expectedStatus);
  });

  it('skips the explanation when the permission is already granted', async () => {
    await services.camera.requestPermission();
    await controller.checkDevice();
    expect(getStatus()).toBe('previewing');
  });

  it.each([
    ['granted', 'previewing'],
    ['denied', 'permissionDenied'],
  ])('finds a permission that is %s on return from the settings', async (permission, expectedStatus) => {
    await requestPermission('denied');
    services.deviceState.cameraPermission = permission;
    await controller.handleForeground();
    expect(getStatus()).toBe(expectedStatus);
  });

  it("keeps a request pending while Android's dialog puts the app in the background", async () => {
    await controller.checkDevice();
    const request = controller.requestPermission();
    controller.handleBackground();
    await request;
    expect(getStatus()).toBe('previewing');
  });

  it('retries a failed support check without starting a session', async () => {
    await services.camera.requestPermission();
    jest.spyOn(services.arSession, 'isSupported').mockRejectedValueOnce(new Error('timeout'));
    await controller.checkDevice();
    await controller.retryLastStep();
    expect(getStatus()).toBe('previewing');
  });
});

describe('preparation', () => {
  beforeEach(() => requestPermission());

  it.each([
    ['android', /\.glb$/],
    ['ios', /\.meshes$/],
  ])('passes the model file for %s to the session', async (arPlatform, expectedUri) => {
    services.deviceState.arPlatform = arPlatform;
    await controller.startSession();
    expect(services.arSession.modelUri).toMatch(expectedUri);
  });

  it('starts one session on a double tap', async () => {
    const start = jest.spyOn(services.arSession, 'start');
    await Promise.all([controller.startSession(), controller.startSession()]);
    expect(start).toHaveBeenCalledTimes(1);
  });

  it.each(['cancelSession', 'handleBackground', 'dispose'])(
    'leaves no session and no file when %s is called as the write ends',
    async (methodName) => {
      const { writeFile } = services.fileStorage;
      services.fileStorage.writeFile = (...parameters) =>
        writeFile(...parameters).finally(() => controller[methodName]());
      await controller.startSession();

      expect(services.arSession.modelUri).toBeNull();
      expect(services.fileStorage.files.size).toBe(0);
    },
  );

  it('reports a full disk', async () => {
    services.deviceState.isStorageFull = true;
    await controller.startSession();
    expect(getStatus()).toBe('storageFull');
  });

  it('reports a model that is too large', async () => {
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new ModelTooLargeError('faces', 1));
    await controller.startSession();
    expect(getStatus()).toBe('modelTooLarge');
  });

  it('reports a permission that was revoked since the preview', async () => {
    services.deviceState.cameraPermission = 'denied';
    await controller.startSession();
    expect(getStatus()).toBe('permissionDenied');
  });

  it('reports a session that fails to start', async () => {
    jest.spyOn(services.arSession, 'start').mockRejectedValue(new Error('camera in use'));
    await controller.startSession();
    expect(getStatus()).toBe('sessionFailed');
  });
});

describe('a running session', () => {
  beforeEach(async () => {
    await requestPermission();
    await controller.startSession();
    sendFrame();
  });

  it('sends each new pose to the device', () => {
    controller.dispatch({ type: 'place' });
    controller.dispatch({ type: 'rotate', degrees: 15 });
    expect(services.arSession.pose.rotation).toBeCloseTo(15);
  });

  it('sends no pose for a frame that moves nothing', () => {
    controller.dispatch({ type: 'place' });
    const placeModel = jest.spyOn(services.arSession, 'placeModel');
    sendFrame();
    expect(placeModel).not.toHaveBeenCalled();
  });

  it('plays one haptic tick on placement', () => {
    controller.dispatch({ type: 'place' });
    controller.dispatch({ type: 'place' });
    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  it('removes the model on a reset', () => {
    controller.dispatch({ type: 'place' });
    controller.dispatch({ type: 'reset' });
    expect(services.arSession.pose).toBeNull();
  });

  it.each([
    ['interrupted', 'in the background', () => controller.handleBackground()],
    ['interrupted', 'on an interruption', () => sendFrame({ arTracking: 'interrupted' })],
    ['sessionFailed', 'on an error', () => sendFrame({ arTracking: 'failed' })],
  ])('stops the camera and becomes %s %s', (expectedStatus, _name, endSession) => {
    endSession();
    expect(getStatus()).toBe(expectedStatus);
    expect(services.arSession.modelUri).toBeNull();
  });

  it('stops the camera on exit', () => {
    controller.dispose();
    expect(services.arSession.modelUri).toBeNull();
  });

  it('deletes the model file on exit', () => {
    controller.dispose();
    expect(services.fileStorage.files.size).toBe(0);
  });

  it('reuses the model file on a retry', async () => {
    const { modelUri } = services.arSession;
    sendFrame({ arTracking: 'failed' });
    await controller.retryLastStep();
    expect(services.arSession.modelUri).toBe(modelUri);
  });

  it('resumes with the same scale and without the pose of the old session', async () => {
    controller.dispatch({ type: 'selectScale', scaleMode: 'tabletop' });
    sendFrame();
    controller.dispatch({ type: 'place' });
    controller.handleBackground();
    await controller.startSession();
    expect(controller.store.getState().placement).toMatchObject({ scaleMode: 'tabletop', pose: null });
  });
});
