import { buildProjectScene } from '@atrio/scene';
import { buildGardenHouse } from '@test/builders/projects';
import { createFakeRenderer } from '@test/fakes/fakeWebGl';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { getInitialSettings } from './environmentSettings';
import { ViewerRuntime } from './viewerRuntime';
import { createViewerStore } from './viewerStore';

const VIEW_SIZE = { width: 390, height: 844 };

function buildScene() {
  return buildProjectScene(buildGardenHouse(), createFileSceneAssets());
}

async function createRuntime() {
  const store = createViewerStore(getInitialSettings(buildGardenHouse(), 2027), 'orbit');
  const runtime = new ViewerRuntime(store);
  const surface = { renderer: createFakeRenderer().renderer, requestFrame: jest.fn() };
  const scene = await buildScene();
  runtime.setScene(scene, 0.5);
  runtime.setSurface(surface);
  return { store, runtime, surface, scene };
}

describe('ViewerRuntime', () => {
  it.each([
    ['clear', 0],
    ['rain', 1],
  ])('after a frame in %s weather requests %d more', async (weather, requestCount) => {
    const { store, runtime, surface } = await createRuntime();
    store.setState({ weather });
    surface.requestFrame.mockClear();
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.requestFrame).toHaveBeenCalledTimes(requestCount);
  });

  it('draws nothing while it is paused', async () => {
    const { runtime, surface } = await createRuntime();
    runtime.setSurface(null);
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(0);
  });

  it.each([
    [{}, true],
    [{ isXray: true }, false],
    [{ mode: 'fly' }, false],
  ])('in the state %j reports an exterior view: %s', async (state, expected) => {
    const { store, runtime } = await createRuntime();
    store.setState(state);
    runtime.drawFrame(VIEW_SIZE);

    expect(runtime.isShowingExterior()).toBe(expected);
  });

  it('reports no exterior view before the first frame', async () => {
    const { runtime } = await createRuntime();

    expect(runtime.isShowingExterior()).toBe(false);
  });

  it('frees the geometries of a replaced scene', async () => {
    const { runtime, surface } = await createRuntime();
    runtime.drawFrame(VIEW_SIZE);
    const geometryCount = surface.renderer.info.memory.geometries;
    runtime.setScene(await buildScene(), 0.5);
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.memory.geometries).toBe(geometryCount);
  });

  it('renders video frames only after drawing resumes', async () => {
    const { runtime, surface } = await createRuntime();
    runtime.startRecording();
    runtime.setSurface(null);
    const nextFrame = runtime.renderVideoFrames(runtime.stopRecording(), VIEW_SIZE).next();
    const pausedFrameCount = surface.renderer.info.render.frame;
    runtime.setSurface(surface);
    await nextFrame;

    expect([pausedFrameCount, surface.renderer.info.render.frame]).toEqual([0, 1]);
  });
});
