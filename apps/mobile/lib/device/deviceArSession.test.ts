const CAMERA = { position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0] };
const MODEL_URI = 'file:///cache/model.glb';

function createNativeModule() {
  const subscriptions = new Set();
  return {
    isSupported: jest.fn(async () => true),
    start: jest.fn(async () => {}),
    placeModel: jest.fn(async () => {}),
    removeModel: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emitEvent(name, event) {
      for (const { eventName, listener } of subscriptions) if (eventName === name) listener(event);
    },
  };
}

function loadSession(nativeModule, platform = 'ios') {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform }, StyleSheet: {} }));
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: () => nativeModule,
    requireNativeView() {
      if (!nativeModule) throw new Error('The ArSession view is not registered');
      return 'NativeArView';
    },
  }));
  return jest.requireActual('./deviceArSession').deviceArSession;
}

async function startSession() {
  const nativeModule = createNativeModule();
  const session = loadSession(nativeModule);
  const listener = { onFrame: jest.fn(), onInterruption: jest.fn(), onError: jest.fn() };
  await session.start(MODEL_URI, listener);
  const emitFrame = (fields) => nativeModule.emitEvent('onArFrame', { camera: CAMERA, ...fields });
  return { nativeModule, session, listener, emitFrame };
}

describe('without the native module', () => {
  it('reports AR as unsupported', async () => {
    expect(await loadSession(null).isSupported()).toBe(false);
  });

  it('renders no view', () => {
    expect(loadSession(null).SceneView()).toBeNull();
  });
});

it.each([true, false])("returns the device's support of %s", async (isSupported) => {
  expect(await loadSession({ isSupported: async () => isSupported }).isSupported()).toBe(isSupported);
});

it.each([
  ['ios', { modelFormat: 'meshes', usesGooglePlayServices: false }],
  ['android', { modelFormat: 'glb', usesGooglePlayServices: true }],
])('describes the session of %s', (platform, expectedFields) => {
  expect(loadSession(createNativeModule(), platform)).toMatchObject(expectedFields);
});

it('starts the native session with the model file', async () => {
  expect((await startSession()).nativeModule.start).toHaveBeenCalledWith(MODEL_URI);
});

it('passes a pose to the native session', async () => {
  const { session, nativeModule } = await startSession();
  const pose = { anchor: [1, 0, 2], offset: [0, 0, -4], rotation: 90, scale: 1 };
  await session.placeModel(pose);
  expect(nativeModule.placeModel).toHaveBeenCalledWith(pose);
});

it.each([
  ['normal', 1000, 'normal'],
  ['normal', 50, 'normal'],
  ['initializing', 1000, 'initializing'],
  ['initializing', 50, 'insufficientLight'],
  ['excessiveMotion', 1000, 'excessiveMotion'],
  ['limited', 1000, 'lost'],
  ['limited', 50, 'insufficientLight'],
  ['limited', null, 'lost'],
  ['TRACKING', undefined, 'normal'],
  ['NONE', undefined, 'initializing'],
  ['EXCESSIVE_MOTION', undefined, 'excessiveMotion'],
  ['INSUFFICIENT_LIGHT', undefined, 'insufficientLight'],
  ['INSUFFICIENT_FEATURES', undefined, 'lost'],
  ['BAD_STATE', undefined, 'lost'],
])(
  'maps the state %s with ambientIntensity %s to %s',
  async (trackingState, ambientIntensity, expectedState) => {
    const { listener, emitFrame } = await startSession();
    emitFrame({ trackingState, ambientIntensity });
    expect(listener.onFrame.mock.lastCall[0].trackingState).toBe(expectedState);
  },
);

it.each([
  [undefined, null],
  [0, 0],
])('maps a planeHeight of %s to %s', async (planeHeight, expectedHeight) => {
  const { listener, emitFrame } = await startSession();
  emitFrame({ trackingState: 'normal', planeHeight });
  expect(listener.onFrame.mock.lastCall[0].planeHeight).toBe(expectedHeight);
});

it.each([
  ['onArInterruption', undefined],
  ['onArFrame', { trackingState: 'CAMERA_UNAVAILABLE' }],
])('reports the loss of the camera in %s as an interruption', async (eventName, event) => {
  const { listener, nativeModule } = await startSession();
  nativeModule.emitEvent(eventName, event);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('reports a native error with its message', async () => {
  const { listener, nativeModule } = await startSession();
  nativeModule.emitEvent('onArError', { message: 'Sensor failed' });
  expect(listener.onError).toHaveBeenCalledWith(new Error('Sensor failed'));
});

it('stops the native session', async () => {
  const { session, nativeModule } = await startSession();
  await session.stop();

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

it('forwards no frames after it stops', async () => {
  const { session, listener, emitFrame } = await startSession();
  await session.stop();
  emitFrame({ trackingState: 'normal' });

  expect(listener.onFrame).not.toHaveBeenCalled();
});
