import { buildGardenHouse } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { buildProjectScene } from './buildProjectScene';
import { pickSurface } from './surfacePicking';

const FROM_ABOVE = { position: [3, 3, 20], heading: 90, pitch: -90 };

async function pickCenter(view, display = {}) {
  const scene = await buildProjectScene(buildGardenHouse(), createFileSceneAssets());
  scene.configureView(display);
  scene.updateCamera({ pose: { ...view, fieldOfView: 60, near: 0.1 }, aspect: 1 });
  return pickSurface(scene, [0.5, 0.5]);
}

describe('pickSurface', () => {
  it.each([
    { position: [6.6, -5, 1.6], heading: 90, side: 'right' },
    { position: [6.6, 2, 1.6], heading: 270, side: 'left' },
  ])('returns the $side side of a wall seen from $position', async ({ position, heading, side }) => {
    expect(await pickCenter({ position, heading, pitch: 0 })).toEqual({
      kind: 'wall',
      id: 'wall-0',
      side,
      distance: expect.closeTo(6.6),
    });
  });

  it('returns the roof from above', async () => {
    expect(await pickCenter(FROM_ABOVE)).toEqual({ kind: 'roof', id: 'roof-0' });
  });

  it.each([{ isXray: true }, { section: { type: 'horizontal', elevation: 1 } }])(
    'returns the floor under a roof hidden by %j',
    async (display) => {
      expect(await pickCenter(FROM_ABOVE, display)).toEqual({ kind: 'room', id: 'room-0' });
    },
  );

  it('returns null for the lawn', async () => {
    expect(await pickCenter({ ...FROM_ABOVE, position: [-5, -5, 20] })).toBeNull();
  });
});
