import { findMaterial, FIXTURE_APPEARANCES, type MaterialCategory } from '@atrio/catalog';
import {
  DEFAULT_WALL_PAINT_ID,
  flatMapInSteps,
  groupItems,
  type Layer,
  removeSlivers,
  runSubtask,
  type Shape,
  type Task,
  unionShapes,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import type { Facet } from './facet';
import { drawHatching, type HatchPattern } from './hatching';
import type { VisibleFacets } from './visibleFacets';
import { getVisibleShapes } from './visibleShapes';

interface Surface {
  materialId: string;
  hasPattern: boolean;
  shapes: Shape[];
}

const PATTERNED_LAYERS: ReadonlySet<Layer> = new Set(['walls', 'slabs', 'roofs']);
const TINTED_LAYERS: ReadonlySet<Layer> = new Set([...PATTERNED_LAYERS, 'doors', 'windows']);
const WHITE_MATERIAL_IDS = new Set([
  DEFAULT_WALL_PAINT_ID,
  FIXTURE_APPEARANCES.whiteTrim.id,
  FIXTURE_APPEARANCES.ceiling.id,
]);
/** Faces that fit in a square of this size, such as those of handles, get no tint. In meters. */
const MIN_TINTED_SIZE = 0.15;

/** Heights of one course, in meters. */
const COURSE_HEIGHTS: Partial<Record<MaterialCategory, number>> = {
  brick: 0.075,
  stone: 0.3,
  timber: 0.15,
  roofing: 0.15,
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

function findPattern(materialId: string): HatchPattern | null {
  const override = PATTERN_OVERRIDES.get(materialId);
  if (override !== undefined) return override;
  const category = findMaterial(materialId)?.category;
  const spacing = category && COURSE_HEIGHTS[category];
  return spacing ? { angle: 0, spacing } : null;
}

function isTinted({ face, solid }: Facet): boolean {
  return TINTED_LAYERS.has(solid.layer) && !WHITE_MATERIAL_IDS.has(face.materialId);
}

function isLarge({ minX, minY, maxX, maxY }: Facet): boolean {
  return Math.max(maxX - minX, maxY - minY) > MIN_TINTED_SIZE;
}

function createSurface(facets: Facet[], visibleFacets: VisibleFacets): Surface {
  const [{ face, solid }] = facets;
  const shapes = getVisibleShapes(facets, visibleFacets);
  return { materialId: face.materialId, hasPattern: PATTERNED_LAYERS.has(solid.layer), shapes };
}

function drawMaterial(surfaces: Surface[], minSpacing: number): Primitive[] {
  const [{ materialId, hasPattern }] = surfaces;
  const regions = removeSlivers(unionShapes(surfaces.flatMap((surface) => surface.shapes)));
  const tints = regions.map(({ polygon, holes }): Primitive => ({
    type: 'polygon',
    layer: 'hatching',
    points: polygon,
    holes,
    fill: { materialId },
  }));
  const pattern = hasPattern ? findPattern(materialId) : null;
  if (!pattern) return tints;
  const spacing = pattern.spacing * Math.ceil(minSpacing / pattern.spacing);
  return [...tints, ...drawHatching(regions, { ...pattern, spacing })];
}

/** Returns the tint of each visible material, with its courses or ribs at least `minSpacing` apart. */
export function* drawSurfaces(visibleFacets: VisibleFacets, minSpacing: number): Task<Primitive[]> {
  const facetGroups = groupItems(visibleFacets.facets.filter(isTinted), (facet) => facet.face);
  const surfaceTask = flatMapInSteps([...facetGroups.values()], (facets) =>
    facets.some(isLarge) ? [createSurface(facets, visibleFacets)] : [],
  );
  const surfaces = yield* runSubtask(surfaceTask, 0, 0.8);
  const surfaceGroups = groupItems(surfaces, ({ materialId, hasPattern }) => `${hasPattern} ${materialId}`);
  return yield* runSubtask(
    flatMapInSteps([...surfaceGroups.values()], (group) => drawMaterial(group, minSpacing)),
    0.8,
    1,
  );
}
