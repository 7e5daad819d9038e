import type { PlacedObject } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { loadArchitectureModels } from '../objects/architectureModels';
import { WALKER_RADIUS, WalkWorld } from './walkWorld';

/** Returns the y at which a walk ends that leads north from y = -20 to 20 through an object at the origin. */
async function walkPastObject(catalogId: string, fields: Partial<PlacedObject> = {}) {
  const project = { ...buildEmptyProject(), objects: [buildPlacedObject(catalogId, fields)] };
  const world = new WalkWorld(project, await loadArchitectureModels(project, createFileSceneAssets()));
  return world.moveWalker([0, -20, 0], [0, 40])[1];
}

it.each(['battlement-wall', 'castle-tower-square', 'pyramid-egyptian'])(
  'stops the walker in front of %s',
  async (catalogId) => {
    expect(await walkPastObject(catalogId)).toBeLessThan(-WALKER_RADIUS);
  },
);

it.each(['arch-round', 'gateway-triumphal', 'gatehouse-twin-tower', 'gatehouse-tower', 'portcullis'])(
  'lets the walker through the opening of %s',
  async (catalogId) => {
    expect(await walkPastObject(catalogId)).toBeCloseTo(20);
  },
);

it('applies the rotation of a piece', async () => {
  expect(await walkPastObject('gateway-triumphal', { rotation: 90 })).toBeLessThan(-WALKER_RADIUS);
});

it('lets the walker under a raised piece', async () => {
  expect(await walkPastObject('battlement-wall', { z: 3 })).toBeCloseTo(20);
});

it('lets the walker through furniture', async () => {
  expect(await walkPastObject('wardrobe')).toBeCloseTo(20);
});
