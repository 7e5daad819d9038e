import { FIXTURE_APPEARANCES, materials } from '@atrio/catalog';
import { findMinimum, getDistance3, type Point3 } from '@atrio/engine';
import { Color } from 'three';

interface Tint {
  materialId: string;
  /** sRGB channels from 0 to 1. */
  channels: Point3;
}

/** Colors within this sRGB distance are shades of one material, such as the tiles of a roof. */
const MAX_SHADE_DISTANCE = 0.2;

function getSrgbChannels(linearColor: Color): Point3 {
  const { r, g, b } = linearColor.convertLinearToSRGB();
  return [r, g, b];
}

const CATALOG_TINTS: Tint[] = [...Object.values(FIXTURE_APPEARANCES), ...materials].map(({ id, color }) => ({
  materialId: id,
  channels: getSrgbChannels(new Color(color)),
}));

function findClosestTint(tints: Tint[], channels: Point3, maxDistance?: number): Tint | undefined {
  return findMinimum(tints, (tint) => getDistance3(tint.channels, channels), maxDistance);
}

function findCatalogMaterialId(channels: Point3): string {
  return (findClosestTint(CATALOG_TINTS, channels) ?? CATALOG_TINTS[0]).materialId;
}

/** Returns the id of the catalog appearance that is closest to the mean of the linear `colors`. */
export function findMeanMaterialId(colors: ArrayLike<number>): string {
  const sums = [0, 0, 0];
  for (let index = 0; index < colors.length; index++) sums[index % 3] += colors[index];
  const meanColor = new Color().fromArray(sums).multiplyScalar(3 / colors.length);
  return findCatalogMaterialId(getSrgbChannels(meanColor));
}

/**
 * Returns the id of the closest catalog appearance for each vertex of a model, given its linear `colors`.
 * Shades of one color get the same id, because a drawing separates different materials with a line.
 */
export function findVertexMaterialIds(colors: ArrayLike<number>): string[] {
  const usedTints: Tint[] = [];
  function findMaterialId(channels: Point3): string {
    const usedTint = findClosestTint(usedTints, channels, MAX_SHADE_DISTANCE);
    if (usedTint) return usedTint.materialId;
    const materialId = findCatalogMaterialId(channels);
    usedTints.push({ materialId, channels });
    return materialId;
  }

  const materialIds: string[] = [];
  const color = new Color();
  for (let offset = 0; offset < colors.length; offset += 3) {
    const repeatsColor =
      colors[offset] === colors[offset - 3] &&
      colors[offset + 1] === colors[offset - 2] &&
      colors[offset + 2] === colors[offset - 1];
    materialIds.push(
      repeatsColor
        ? materialIds[materialIds.length - 1]
        : findMaterialId(getSrgbChannels(color.fromArray(colors, offset))),
    );
  }
  return materialIds;
}
