import { findMaterial, FIXTURE_APPEARANCES, type MaterialCategory } from '@atrio/catalog';
import {
  DEFAULT_WALL_PAINT_ID,
  groupItems,
  type Layer,
  type Region,
  removeSlivers,
  runSubtask,
  sumBy,
  type Task,
  unionShapes,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { type Facet, isJoinery } from './facet';
import { drawHatching, type HatchPattern } from '../primitives/hatching';
import type { LinkedFacet } from './linkFacets';
import { findVisibleRegions } from './visibleRegions';

/** The facets that share a material and a pattern. */
interface Surface {
  materialId: string;
  pattern: HatchPattern | null;
  facets: LinkedFacet[];
}

const PATTERNED_LAYERS: ReadonlySet<Layer> = new Set(['walls', 'slabs', 'roofs', 'elevators']);
const TINTED_LAYERS: ReadonlySet<Layer> = new Set([...PATTERNED_LAYERS, 'doors', 'windows', 'objects']);
const WHITE_MATERIAL_IDS = new Set([
  DEFAULT_WALL_PAINT_ID,
  FIXTURE_APPEARANCES.whiteTrim.id,
  FIXTURE_APPEARANCES.ceiling.id,
]);
/** Faces of joinery that fit in a square of this size, such as those of handles, get no tint. In meters. */
const MIN_TINTED_SIZE = 0.15;

/** Heights of one course, in meters. */
const COURSE_HEIGHTS: Partial<Record<MaterialCategory, number>> = {
  brick: 0.075,
  stone: 0.3,
  timber: 0.15,
  roofing: 0.15,
  tile: 0.2,
};
const RIBS: HatchPattern = { angle: 90, spacing: 0.2 };
const PATTERN_OVERRIDES = new Map<string, HatchPattern | null>([
  ['standing-seam', RIBS],
  ['copper-patina', RIBS],
  ['corrugated-steel', RIBS],
  ['oak-slats', RIBS],
  ['oak-beam', null],
  ['pine-log', null],
  ['roof-membrane', null],
  ['green-roof', null],
]);

export function isTile(materialId: string): boolean {
  return findMaterial(materialId)?.category === 'tile';
}

function findPattern(materialId: string): HatchPattern | null {
  const override = PATTERN_OVERRIDES.get(materialId);
  if (override !== undefined) return override;
  const category = findMaterial(materialId)?.category;
  const spacing = category && COURSE_HEIGHTS[category];
  return spacing ? { angle: 0, spacing } : null;
}

function isTinted({ face, solid, minX, minY, maxX, maxY }: Facet): boolean {
  const isHardware = isJoinery(solid) && Math.max(maxX - minX, maxY - minY) <= MIN_TINTED_SIZE;
  return TINTED_LAYERS.has(solid.layer) && !WHITE_MATERIAL_IDS.has(face.materialId) && !isHardware;
}

function createSurface(facets: LinkedFacet[]): Surface {
  const [{ face, solid }] = facets;
  const pattern = PATTERNED_LAYERS.has(solid.layer) ? findPattern(face.materialId) : null;
  return { materialId: face.materialId, pattern, facets };
}

/** Returns the surfaces in painting order: backgrounds such as plaster and glass, finer parts, and then patterns. */
function createSurfaces(facets: LinkedFacet[]): Surface[] {
  const tintedFaces = new Set(facets.filter(isTinted).map(({ face }) => face));
  const groups = groupItems(
    facets.filter(({ face }) => tintedFaces.has(face)),
    ({ face, solid }) => `${PATTERNED_LAYERS.has(solid.layer)} ${face.materialId}`,
  );
  return [...groups.values()]
    .map(createSurface)
    .map((surface) => ({ surface, coarseness: surface.pattern ? 0 : getMeanWidth(surface.facets) }))
    .sort((a, b) => b.coarseness - a.coarseness)
    .map(({ surface }) => surface);
}

function getMeanWidth(facets: Facet[]): number {
  return sumBy(facets, ({ minX, minY, maxX, maxY }) => Math.min(maxX - minX, maxY - minY)) / facets.length;
}

function drawSurface({ materialId, pattern }: Surface, parts: Region[], minSpacing: number): Primitive[] {
  const regions = removeSlivers(pattern ? unionShapes(parts) : parts);
  const tints = regions.map(({ polygon, holes }): Primitive => ({
    type: 'polygon',
    layer: 'hatching',
    points: polygon,
    holes,
    fill: { materialId },
  }));
  if (!pattern) return tints;
  const spacing = pattern.spacing * Math.ceil(minSpacing / pattern.spacing);
  const angles = isTile(materialId) ? [0, 90] : [pattern.angle];
  return [...tints, ...angles.flatMap((angle) => drawHatching(regions, { angle, spacing }))];
}

/** Returns the tint of each visible material, with its courses or ribs at least `minSpacing` apart. */
export function* drawSurfaces(facets: LinkedFacet[], minSpacing: number): Task<Primitive[]> {
  const surfaces = createSurfaces(facets);
  const underlyingFacets = new Set(facets);
  surfaces.forEach((surface) => surface.facets.forEach((facet) => underlyingFacets.delete(facet)));
  let primitives: Primitive[] = [];
  for (const [index, surface] of surfaces.entries()) {
    const ownFacets = new Set(surface.facets);
    // A tint may continue beneath the cut and later tints, which saves most subtractions. A pattern may not: DXF has no tints.
    const regionTask = findVisibleRegions(surface.facets, (neighbor) =>
      surface.pattern ? !ownFacets.has(neighbor) : underlyingFacets.has(neighbor),
    );
    const regions = yield* runSubtask(regionTask, index / surfaces.length, (index + 1) / surfaces.length);
    primitives = primitives.concat(drawSurface(surface, regions, minSpacing));
    surface.facets.forEach((facet) => underlyingFacets.add(facet));
  }
  return primitives;
}
