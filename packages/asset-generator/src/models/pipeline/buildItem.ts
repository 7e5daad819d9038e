import { normalizeSearchText, type CatalogItem, type ItemOutline, type ItemPosition } from '@atrio/catalog';
import { Vector3 } from 'three';
import { createModel, type Model, type ModelDefinition, type ModelPart, type PlanMarks } from '../kit';
import { getItemTraits, type ItemSource } from './itemSources';
import { measureShelves } from './measureShelves';
import { getModelBounds } from './partGeometry';

const MAX_MATERIAL_COUNT = 3;

/** A catalog record and its geometry, both in the item's frame. */
export interface BuiltItem {
  item: CatalogItem;
  parts: ModelPart[];
  planMarks?: PlanMarks;
}

function roundLength(meters: number): number {
  return Number(meters.toFixed(4)) || 0;
}

/** Saves a draw call on a model with more than `MAX_MATERIAL_COUNT` materials by making its gloss parts matte. */
function reduceMaterials(parts: ModelPart[]): ModelPart[] {
  if (new Set(parts.map((part) => part.finish.material)).size <= MAX_MATERIAL_COUNT) return parts;
  return parts.map((part) =>
    part.finish.material === 'gloss' ? { ...part, finish: { ...part.finish, material: 'matte' } } : part,
  );
}

function buildModel({ id, footprint, build }: ModelDefinition): Model {
  const model = createModel(id);
  build(model);
  if (!footprint) return model;

  const size = getModelBounds(model.parts).getSize(new Vector3());
  const scaledModel = createModel(id);
  scaledModel.transform.makeScale(footprint.w / size.x, footprint.d / size.y, footprint.h / size.z);
  build(scaledModel);
  return scaledModel;
}

/** Runs a definition, moves the origin to the center of its base and measures its footprint. */
export function buildItem(source: ItemSource): BuiltItem {
  const { section, family, definition } = source;
  const model = buildModel(definition);
  const { surfaceHeight, lightPosition, groundCut, walkableSurfaces } = model;

  const bounds = getModelBounds(model.parts);
  const center = bounds.getCenter(new Vector3());
  const origin = [center.x, center.y, groundCut ? 0 : bounds.min.z];
  const [w, d, h] = bounds.getSize(new Vector3()).toArray().map(roundLength);
  const translateHeight = (z: number): number => roundLength(z - origin[2]);
  const translatePoint = ([x, y]: readonly number[]): ItemOutline[number] => [
    roundLength(x - origin[0]),
    roundLength(y - origin[1]),
  ];
  const translatePosition = (position: ItemPosition): ItemPosition => [
    ...translatePoint(position),
    translateHeight(position[2]),
  ];
  const mounting = definition.mounting ?? family.mounting ?? { type: 'floor' };
  const keywords = [
    family.name.en,
    family.name.es,
    ...(family.keywords ?? []),
    ...(definition.keywords ?? []),
  ];
  const parts = model.parts.map((part) => ({
    ...part,
    positions: part.positions.map((coordinate, index) => coordinate - origin[index % 3]),
  }));

  const item: CatalogItem = {
    id: definition.id,
    category: family.category,
    sectionId: section.id,
    kind: family.kind,
    name: definition.name,
    keywords: [...new Set(keywords.map(normalizeSearchText))],
    footprint: { w, d, h },
    defaultPrice: definition.price,
    mounting,
    snapsToWall: definition.snapsToWall ?? family.snapsToWall ?? mounting.type === 'wall',
    traits: getItemTraits(source),
    surfaceHeight: surfaceHeight === undefined ? undefined : translateHeight(surfaceHeight),
    shelfHeights:
      family.hasShelves && surfaceHeight === undefined ? measureShelves(parts, { w, d, h }) : undefined,
    lightPosition: lightPosition && translatePosition(lightPosition),
    groundCut: groundCut && {
      outline: groundCut.outline.map(translatePoint),
      depth: roundLength(-bounds.min.z),
    },
    walkableSurfaces: walkableSurfaces?.map(({ outline, height }) => ({
      outline: outline.map(translatePoint),
      height: translateHeight(height),
    })),
  };
  return { item, parts: reduceMaterials(parts), planMarks: family.planMarks };
}
