import { buildProjectScene } from '@atrio/scene';
import { buildGardenHouse } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';
import { createFakeRenderer } from '@test/fakes/fakeWebGl';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { getInitialSettings } from './environmentSettings';
import { ViewerRuntime } from './viewerRuntime';
import { createViewerStore } from './viewerStore';

const VIEW_SIZE = { width: 390, height: 844 };

function buildScene(project = buildGardenHouse()) {
  return buildProjectScene(project, createFileSceneAssets());
}

async function createRuntime({ project = buildGardenHouse(), mode = 'orbit' } = {}) {
  const store = createViewerStore(getInitialSettings(project, 2027), mode);
  const runtime = new ViewerRuntime(store);
  const surface = { renderer: createFakeRenderer().renderer, requestFrame: jest.fn() };
  const scene = await buildScene(project);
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

  it('draws a still view once while it records', async () => {
    const { runtime, surface } = await createRuntime();
    runtime.startRecording();
    runtime.drawFrame(VIEW_SIZE);
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(1);
  });

  it.each([
    {
      event: 'a drag',
      applyEvent: ({ runtime }) => runtime.controlCamera((rig) => rig.rotateView([0.1, 0])),
    },
    { event: 'a change of the lights', applyEvent: ({ store }) => store.setState({ lightsOverride: true }) },
    {
      event: 'a return from the background',
      applyEvent: ({ runtime, surface }) => runtime.setSurface(surface),
    },
  ])('draws again after $event', async ({ applyEvent }) => {
    const viewer = await createRuntime();
    viewer.runtime.drawFrame(VIEW_SIZE);
    applyEvent(viewer);
    viewer.runtime.drawFrame(VIEW_SIZE);

    expect(viewer.surface.renderer.info.render.frame).toBe(2);
  });

  it('closes the doors during an elevator ride', async () => {
    const project = buildTownHouse();
    const { runtime, scene } = await createRuntime({ project, mode: 'walk' });
    const advanceDoors = jest.spyOn(scene, 'advanceDoors');
    runtime.controlCamera((rig) => {
      rig.setInput({ joystick: [0, 1] });
      for (let stepIndex = 0; stepIndex < 100; stepIndex++) rig.advanceTime(0.1);
      rig.rideElevator(project.floors[0]);
    });
    runtime.drawFrame(VIEW_SIZE);

    expect(advanceDoors).toHaveBeenCalledWith(null, expect.any(Number));
  });

  it('compiles at most one surface program a frame for the first section', async () => {
    const { store, runtime, surface } = await createRuntime();
    const { info } = surface.renderer;
    const countSurfacePrograms = () =>
      info.programs.filter(({ type }) => type === 'MeshPhongMaterial').length;
    runtime.drawFrame(VIEW_SIZE);
    store.setState({ section: { type: 'horizontal', elevation: 1.4 } });
    const addedCounts = Array.from({ length: 10 }, () => {
      const previousCount = countSurfacePrograms();
      runtime.drawFrame(VIEW_SIZE);
      return countSurfacePrograms() - previousCount;
    });

    expect(Math.max(...addedCounts)).toBe(1);
  });

  it('requests frames until the first section is drawn', async () => {
    const { store, runtime, surface } = await createRuntime();
    store.setState({ section: { type: 'horizontal', elevation: 1.4 } });
    while (surface.requestFrame.mock.calls.length > 0 && surface.renderer.info.render.frame === 0) {
      surface.requestFrame.mockClear();
      runtime.drawFrame(VIEW_SIZE);
    }

    expect(surface.renderer.info.render.frame).toBe(1);
  });

  it('renders the same cover whatever the screen shows', async () => {
    const { store, runtime, surface, scene } = await createRuntime();
    const describeFrame = async () =>
      JSON.stringify([scene.camera.position, surface.renderer.info.render.triangles]);
    const expected = await runtime.captureCover(VIEW_SIZE, describeFrame);
    store.setState({ isXray: true, mode: 'walk' });

    expect(await runtime.captureCover(VIEW_SIZE, describeFrame)).toBe(expected);
  });

  it('captures no cover while it is paused', async () => {
    const { runtime } = await createRuntime();
    runtime.setSurface(null);

    expect(await runtime.captureCover(VIEW_SIZE, async () => 'cover.jpg')).toBeNull();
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
