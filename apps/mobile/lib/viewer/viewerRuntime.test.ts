import { updateRoof } from '@atrio/engine';
import { unwrapProject } from '@test/builders/projects';
import { buildTownHouse } from '@test/builders/townHouse';
import { createRuntime, createSurface, VIEW_SIZE } from '@test/builders/viewerRuntime';

function countSurfacePrograms({ renderer }) {
  return renderer.info.programs.filter(({ type }) => type === 'MeshPhongMaterial').length;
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

  it.each([
    ['light', 0.93],
    ['dark', 0.07],
  ])(
    'a single floor on the %s backdrop has a background with a green channel of %d',
    async (backdrop, green) => {
      const { store, scene } = await createRuntime();
      store.setState({ floorId: scene.contents.project.floors[0].id, backdrop, minuteOfDay: 12 * 60 });

      expect(scene.root.background.g).toBeCloseTo(green, 1);
    },
  );

  it('draws nothing while it is paused', async () => {
    const { runtime, surface, detachSurface } = await createRuntime();
    detachSurface();
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(0);
  });

  it.each([
    {
      event: 'a drag',
      applyEvent: ({ runtime }) => runtime.controlCamera((rig) => rig.rotateView([0.1, 0])),
    },
    { event: 'a change of the lights', applyEvent: ({ store }) => store.setState({ lightsOverride: true }) },
    {
      event: 'a return from the background',
      applyEvent: ({ runtime, surface }) => runtime.attachSurface(surface),
    },
  ])('draws again after $event', async ({ applyEvent }) => {
    const viewer = await createRuntime();
    viewer.runtime.drawFrame(VIEW_SIZE);
    applyEvent(viewer);
    viewer.runtime.drawFrame(VIEW_SIZE);

    expect(viewer.surface.renderer.info.render.frame).toBe(2);
  });

  it('draws on a new surface after the one that it replaces is detached', async () => {
    const { runtime, surface, detachSurface } = await createRuntime();
    runtime.attachSurface({ ...surface });
    detachSurface();
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.render.frame).toBe(1);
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
    runtime.drawFrame(VIEW_SIZE);
    store.setState({ section: { type: 'horizontal', elevation: 1.4 } });
    const addedCounts = Array.from({ length: 10 }, () => {
      const previousCount = countSurfacePrograms(surface);
      runtime.drawFrame(VIEW_SIZE);
      return countSurfacePrograms(surface) - previousCount;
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

  it('frees the geometries that an edit replaces', async () => {
    const { runtime, surface, scene } = await createRuntime();
    runtime.drawFrame(VIEW_SIZE);
    const geometryCount = surface.renderer.info.memory.geometries;
    await runtime.updateProject(
      unwrapProject(updateRoof(scene.contents.project, 'roof-0', { overhang: 0.6 })),
    );
    runtime.drawFrame(VIEW_SIZE);

    expect(surface.renderer.info.memory.geometries).toBe(geometryCount);
  });
});

describe('the first frame on a GL context', () => {
  /** Runs the requested frames, and returns the increase of `getValue` in each. */
  async function measureFrames(getValue) {
    const { runtime, scene, store } = await createRuntime();
    const { renderer, requestFrame } = createSurface();
    runtime.attachSurface({ renderer, requestFrame });
    const increases = [];
    while (increases.length < requestFrame.mock.calls.length) {
      const previousValue = getValue({ renderer, scene, store });
      runtime.drawFrame(VIEW_SIZE);
      increases.push(getValue({ renderer, scene, store }) - previousValue);
    }
    return increases;
  }

  function countUploadedImages({ renderer, scene }) {
    const images = [...scene.meshesByPart.values()].flatMap(({ material }) => [
      material.map,
      material.normalMap,
    ]);
    return new Set(images.filter((image) => image && renderer.properties.has(image))).size;
  }

  it('links one surface program a step', async () => {
    expect(Math.max(...(await measureFrames(countSurfacePrograms)))).toBe(1);
  });

  it('decodes two images a step', async () => {
    expect(Math.max(...(await measureFrames(countUploadedImages)))).toBe(2);
  });

  it('advances the progress in each step', async () => {
    const increases = await measureFrames(({ store }) => store.getState().uploadProgress ?? 0);

    expect(increases.length).toBeGreaterThan(5);
    expect(Math.min(...increases.slice(0, -1))).toBeGreaterThan(0);
  });

  it('is drawn after the last step', async () => {
    const increases = await measureFrames(({ renderer }) => renderer.info.render.frame);

    expect(increases.indexOf(1)).toBe(increases.length - 1);
  });
});
