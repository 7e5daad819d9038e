import { type CompleteStep, getObjectSize, type PlacedObject, type Project, sumBy } from '@atrio/engine';

import type { AssetCache } from '../assets/assetCache';

/** The vertices that the objects of all floors may have together: about 150 MB of mesh buffers in a scene. */
export const MAX_OBJECT_VERTEX_COUNT = 5_000_000;

function getObjectExtent(object: PlacedObject): number {
  const { width, depth, height } = getObjectSize(object);
  return width + depth + height;
}

/** Loads the models of `project`, and resolves to it without the smallest objects if they exceed the budget. */
export async function applyObjectBudget(
  project: Project,
  assets: AssetCache,
  completeStep: CompleteStep,
): Promise<Project> {
  const catalogIds = new Set(project.objects.map((object) => object.catalogId));
  const vertexCounts = new Map<string, number>();
  for (const catalogId of catalogIds) {
    const primitives = await assets.getModel(catalogId);
    vertexCounts.set(
      catalogId,
      sumBy(primitives, (primitive) => primitive.vertexCount),
    );
    await completeStep(vertexCounts.size / catalogIds.size);
  }
  const getVertexCount = (object: PlacedObject): number => vertexCounts.get(object.catalogId) ?? 0;
  if (sumBy(project.objects, getVertexCount) <= MAX_OBJECT_VERTEX_COUNT) return project;

  let totalVertexCount = 0;
  const objects = project.objects
    .map((object) => ({ object, extent: getObjectExtent(object) }))
    .sort((a, b) => b.extent - a.extent)
    .map(({ object }) => object)
    .filter((object) => (totalVertexCount += getVertexCount(object)) <= MAX_OBJECT_VERTEX_COUNT);
  return { ...project, objects };
}
