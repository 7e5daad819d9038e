import { findCustomMaterial } from './customMaterials';
import { glassMaterials, groundMaterials, metalMaterials, roofingMaterials } from './exteriorMaterials';
import { fabricMaterials } from './fabricMaterials';
import { carpetMaterials, plasterMaterials, tileMaterials } from './finishMaterials';
import { FIXTURE_APPEARANCES } from './fixtureAppearances';
import {
  brickMaterials,
  concreteMaterials,
  graniteMaterials,
  marbleMaterials,
  stoneMaterials,
} from './masonryMaterials';
import type { Appearance, Material, MaterialUsage } from './material';
import { paintMaterials } from './paintMaterials';
import { timberMaterials } from './timberMaterials';

export const materials: Material[] = [
  ...paintMaterials,
  ...brickMaterials,
  ...stoneMaterials,
  ...timberMaterials,
  ...concreteMaterials,
  ...plasterMaterials,
  ...tileMaterials,
  ...marbleMaterials,
  ...graniteMaterials,
  ...carpetMaterials,
  ...fabricMaterials,
  ...roofingMaterials,
  ...groundMaterials,
  ...metalMaterials,
  ...glassMaterials,
];

const materialsById = new Map(materials.map((material) => [material.id, material]));
const fixtureAppearancesById = new Map(
  Object.values(FIXTURE_APPEARANCES).map((appearance) => [appearance.id, appearance]),
);

export function findMaterial(id: string): Material | undefined {
  return materialsById.get(id) ?? findCustomMaterial(id);
}

export function getMaterialsByUsage(usage: MaterialUsage): Material[] {
  return materials.filter((material) => material.usages.includes(usage));
}

/** Returns the material or fixture appearance with `id`, or the placeholder if there is none. */
export function getAppearance(id: string): Appearance {
  return fixtureAppearancesById.get(id) ?? findMaterial(id) ?? FIXTURE_APPEARANCES.placeholder;
}
