import { createRuntime, VIEW_SIZE } from '@test/builders/viewerRuntime';

import { captureCover } from './coverCapture';

describe('captureCover', () => {
  it('renders the same cover whatever the screen shows', async () => {
    const { store, runtime, surface, scene } = await createRuntime();
    const describeFrame = async () =>
      JSON.stringify([scene.camera.position, surface.renderer.info.render.triangles]);
    const expected = await captureCover(runtime, VIEW_SIZE, describeFrame);
    store.setState({ isXray: true, mode: 'walk' });

    expect(await captureCover(runtime, VIEW_SIZE, describeFrame)).toBe(expected);
  });

  it('captures no cover while it is paused', async () => {
    const { runtime, detachSurface } = await createRuntime();
    detachSurface();

    expect(await captureCover(runtime, VIEW_SIZE, async () => 'cover.jpg')).toBeNull();
  });
});
