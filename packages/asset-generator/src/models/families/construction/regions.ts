import { getRegionRings, toRegion, triangulateRegion } from '@atrio/engine';
import type { Shape } from '@atrio/engine';
import { addMesh, liftOutline } from '../../kit';
import type { Model, PartOptions } from '../../kit';

/** Adds `region` as a horizontal face without thickness, visible from above. */
export function addRegion(model: Model, options: PartOptions & { region: Shape }): void {
  const region = toRegion(options.region);
  const indices = triangulateRegion(region);
  const faces = Array.from({ length: indices.length / 3 }, (_, index) =>
    indices.slice(index * 3, index * 3 + 3),
  );
  addMesh(model, { ...options, vertices: liftOutline(getRegionRings(region).flat(), 0), faces });
}
