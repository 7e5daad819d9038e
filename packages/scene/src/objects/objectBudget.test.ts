import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { SOFA_ITEM } from '@test/exports/modelFiles';

import { applyObjectBudget, MAX_OBJECT_VERTEX_COUNT } from './objectBudget';

/** Two objects fill the budget. */
const ASSETS = { getModel: async () => [{ vertexCount: MAX_OBJECT_VERTEX_COUNT / 2 }] };

function buildSofas(scales: number[]) {
  return {
    ...buildEmptyProject(),
    objects: scales.map((scale) => buildPlacedObject(SOFA_ITEM.id, { scale })),
  };
}

it('returns the same project while its objects are within the budget', async () => {
  const project = buildSofas([1, 2]);

  expect(await applyObjectBudget(project, ASSETS, async () => {})).toBe(project);
});

it('omits the smallest objects of a project that exceeds the budget', async () => {
  const { objects } = await applyObjectBudget(buildSofas([2, 0.5, 1]), ASSETS, async () => {});

  expect(objects.map(({ scale }) => scale)).toEqual([2, 1]);
});
