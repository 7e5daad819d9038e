import { Vector3 } from 'three';
import {
  addLathe,
  addRod,
  getCellCenters,
  getPolarPoint,
  pickRandom,
  spaceEvenly,
  withTransform,
  type Model,
  type Vec3,
} from '../../../../kit';
import { createStrapLeaf } from './fronds';
import { addLeaves, createEvergreen, getSphericalDirection, GOLDEN_ANGLE } from './leaves';
import type { Leaf } from './leaves';

const STEM_GREEN = createEvergreen('#548A40');

export interface FlowerSpecies {
  plantCount: number;
  height: number;
  petalCount: number;
  petalLength: number;
  petalWidth: number;
  /** Degrees above the plane of the flower head: 0 is open and 90 is closed. */
  petalElevation: number;
  /** Degrees that the head tilts towards the front. */
  tilt: number;
  colors: string[];
  disc?: { radius: number; color: string };
  leaves: { level: number; length: number; width: number; elevation: number };
}

function addFlowerHead(model: Model, species: FlowerSpecies): void {
  const { petalCount, petalLength, petalWidth, petalElevation, disc } = species;
  const petals = getCellCenters(petalCount, 360).map((azimuth): Leaf => {
    const tip = getSphericalDirection(azimuth, petalElevation).multiplyScalar(petalLength);
    const middle = getSphericalDirection(azimuth, petalElevation * 0.85).multiplyScalar(petalLength * 0.65);
    const side = getSphericalDirection(azimuth + 90, 0).multiplyScalar(petalWidth / 2);
    const normal = getSphericalDirection(azimuth, 90 - petalElevation * 0.7);
    return {
      points: [new Vector3(), middle.clone().sub(side), tip, middle.add(side)],
      normal,
      brightness: model.random(0.9, 1.1),
    };
  });
  addLeaves(model, petals, createEvergreen(pickRandom(model.random, species.colors)));
  if (disc)
    addLathe(model, {
      profile: [
        [disc.radius, disc.radius * 0.15],
        [0, disc.radius * 0.45],
      ],
      segments: 8,
      material: createEvergreen(disc.color),
    });
}

export function addFlowerPatch(model: Model, species: FlowerSpecies, radius: number): void {
  const { level, length, width, elevation } = species.leaves;
  const leaves = spaceEvenly(species.plantCount, 0.02, 1).flatMap((areaRatio, index) => {
    const height = species.height * model.random(0.85, 1.1) * (1 - 0.2 * areaRatio);
    const getStemPoint = (ratio: number): Vec3 => [
      ...getPolarPoint((radius + height * 0.25 * ratio) * Math.sqrt(areaRatio), index * GOLDEN_ANGLE),
      height * ratio,
    ];
    addRod(model, {
      start: getStemPoint(0),
      end: getStemPoint(1),
      radius: height * 0.012,
      segments: 3,
      capped: false,
      material: STEM_GREEN,
    });
    withTransform(
      model,
      { position: getStemPoint(1), rotation: [species.tilt, 0, model.random(-25, 45)] },
      () => addFlowerHead(model, species),
    );
    const leafCount = Math.ceil(species.height * 4) + 1;
    return spaceEvenly(leafCount, level * 0.3, level).flatMap((ratio, leafIndex) =>
      createStrapLeaf(
        model.random,
        {
          origin: getStemPoint(ratio),
          azimuth: (index + leafIndex) * GOLDEN_ANGLE,
          elevation,
          droop: 55,
          length,
        },
        { width, segments: 2 },
      ),
    );
  });
  addLeaves(model, leaves, STEM_GREEN);
}
