import type { CatalogItem } from '@atrio/catalog';
import { groupItems, roundToStep, sumBy } from '@atrio/engine';
import { Vector3 } from 'three';
import type { ModelPart } from '../kit';
import { getPartTriangles } from './partGeometry';

const MIN_LEVEL_NORMAL_Z = 0.999;
/** The fraction of an item's footprint that a shelf covers. */
const MIN_COVERAGE = 0.15;
/** A face that is closer under another one, such as the top of a carcass or the floor of a basin, is no shelf. */
const MIN_SHELF_SPACING = 0.16;
const HEIGHT_STEP = 0.001;

/** Returns the ascending heights of the large, level faces of `parts`. */
export function measureShelves(parts: ModelPart[], { w, d }: CatalogItem['footprint']): number[] {
  const levelFaces = parts
    .flatMap(getPartTriangles)
    .filter((triangle) => triangle.getNormal(new Vector3()).z > MIN_LEVEL_NORMAL_Z);
  return [...groupItems(levelFaces, ({ a }) => roundToStep(a.z, HEIGHT_STEP))]
    .filter(([, faces]) => sumBy(faces, (face) => face.getArea()) >= MIN_COVERAGE * w * d)
    .map(([height]) => height)
    .sort((a, b) => a - b)
    .filter((height, index, heights) => (heights[index + 1] ?? Infinity) - height > MIN_SHELF_SPACING);
}
