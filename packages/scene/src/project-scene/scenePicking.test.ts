import { buildBedroom, findObject } from '@test/builders/bedroom';
import { buildGardenHouse } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { buildProjectScene } from './buildProjectScene';
import { pickScene } from './scenePicking';

const FROM_ABOVE = { position: [3, 3, 20], heading: 90, pitch: -90 };

async function pickCenter(view, display = {}) {
  const scene = await buildProjectScene(buildGardenHouse(), createFileSceneAssets());
  scene.configureView(display);
  scene.updateCamera({ pose: { ...view, fieldOfView: 60, near: 0.1 }, aspect: 1 });
  return pickScene(scene, [0.5, 0.5]).surface;
}

describe('the picked surface', () => {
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

  it('returns the ceiling of a room from below', async () => {
    const view = { position: [3, 3, 1.6], heading: 90, pitch: 80 };
    expect(await pickCenter(view)).toEqual({ kind: 'ceiling', id: 'room-0' });
  });

  it('returns null for the lawn', async () => {
    expect(await pickCenter({ ...FROM_ABOVE, position: [-5, -5, 20] })).toBeNull();
  });
});

describe('the picked element', () => {
  const bedroom = buildBedroom();

  async function pickElement(view) {
    const scene = await buildProjectScene(bedroom, createFileSceneAssets());
    scene.updateCamera({ pose: { pitch: 0, ...view, fieldOfView: 60, near: 0.1 }, aspect: 1 });
    return pickScene(scene, [0.5, 0.5]).element;
  }

  it('is the bed in front of the wall', async () => {
    expect(await pickElement({ position: [5, 2.5, 0.4], heading: 180 })).toEqual({
      kind: 'object',
      id: findObject(bedroom, 'bed-double').id,
    });
  });

  it('is nothing where the ray passes through the box of the bed, above its mattress', async () => {
    expect(await pickElement({ position: [5, 2, 0.85], heading: 180 })).toBeNull();
  });

  it('is nothing for a bed behind a wall', async () => {
    expect(await pickElement({ position: [9, 2.5, 0.4], heading: 180 })).toBeNull();
  });

  it('is a window', async () => {
    expect(await pickElement({ position: [4.3, 2, 1.5], heading: 270 })).toMatchObject({ kind: 'opening' });
  });
});
