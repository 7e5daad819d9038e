import { clampValue } from '@atrio/engine';
import { addBox, addFrontProfile, FINISHES, getCellCenters, spaceEvenly, withTransform } from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type PartOptions, type Vec3 } from '../../../kit';
import { createArchBand, createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addColumn } from '../parts/orders';
import { CASTLE_STONE, MARBLE, STONE_TRIM, TRAVERTINE } from '../parts/stonework';

interface Arcade extends PartOptions {
  bayCount: number;
  /** Width, depth and height of one bay. */
  baySize: Vec3;
  arch: Arch;
  trim?: Finish;
}

function addArcade(model: Model, arcade: Arcade): void {
  const {
    bayCount,
    baySize: [width, depth, height],
    arch,
    material,
    trim = STONE_TRIM,
  } = arcade;
  const corniceSize = width * 0.05;
  withTransform(model, arcade, () => {
    for (const x of getCellCenters(bayCount, bayCount * width)) {
      addFrontProfile(model, {
        outline: createArchedWallOutline({
          width,
          height: height - corniceSize,
          opening: createArchCurve(arch),
        }),
        depth,
        position: [x, 0, 0],
        material,
      });
      addFrontProfile(model, {
        outline: createArchBand({ ...arch, span: arch.span * 0.97, springHeight: 0 }, arch.span * 0.1),
        depth: depth * 1.15,
        position: [x, 0, arch.springHeight],
        material: trim,
      });
    }
    addBox(model, {
      size: [bayCount * width, depth + 2 * corniceSize, corniceSize],
      position: [0, 0, height - corniceSize],
      material: trim,
    });
  });
}

function buildRomanArcade(model: Model): void {
  addArcade(model, {
    bayCount: 3,
    baySize: [3.2, 0.7, 4.4],
    arch: { shape: 'round', span: 2.3, springHeight: 2.4 },
    material: TRAVERTINE,
  });
}

/** Adds arches that spring from slender columns. */
function addColumnArcade(
  model: Model,
  options: { bayCount: number; shape: Arch['shape']; material: Finish; trim: Finish },
): void {
  const bayWidth = 2.2;
  const columnHeight = 2.3;
  const halfLength = (options.bayCount * bayWidth) / 2;
  for (const x of spaceEvenly(options.bayCount + 1, -halfLength, halfLength))
    addColumn(model, {
      order: 'tuscan',
      height: columnHeight,
      diameter: 0.32,
      position: [clampValue(x, 0.12 - halfLength, halfLength - 0.12), 0, 0],
    });
  addArcade(model, {
    ...options,
    baySize: [bayWidth, 0.36, 2.1],
    arch: { shape: options.shape, span: 1.6, springHeight: 0 },
    position: [0, 0, columnHeight],
  });
}

function buildAqueduct(model: Model): void {
  const lowerHeight = 10;
  addArcade(model, {
    bayCount: 3,
    baySize: [7, 2.4, lowerHeight],
    arch: { shape: 'round', span: 5, springHeight: 6 },
    material: TRAVERTINE,
  });
  addArcade(model, {
    bayCount: 6,
    baySize: [3.5, 1.7, 5],
    arch: { shape: 'round', span: 2.4, springHeight: 2.3 },
    position: [0, 0, lowerHeight],
    material: TRAVERTINE,
  });
}

export const arcades: ModelFamily = {
  kind: 'arcade',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'cut' },
  name: { en: 'Arcades', es: 'Arcadas' },
  keywords: ['arches', 'cloister', 'arcos', 'claustro', 'soportal'],
  variants: [
    {
      id: 'arcade-roman',
      name: { en: 'Roman arcade', es: 'Arcada romana' },
      price: 16000,
      build: buildRomanArcade,
    },
    {
      id: 'arcade-gothic',
      name: { en: 'Gothic cloister arcade', es: 'Arcada gótica' },
      price: 21000,
      build: (model) =>
        addColumnArcade(model, { bayCount: 4, shape: 'pointed', material: CASTLE_STONE, trim: STONE_TRIM }),
    },
    {
      id: 'arcade-moorish',
      name: { en: 'Moorish arcade', es: 'Arcada andalusí' },
      price: 18000,
      build: (model) =>
        addColumnArcade(model, { bayCount: 3, shape: 'horseshoe', material: MARBLE, trim: FINISHES.brick }),
    },
    { id: 'arcade-aqueduct', name: { en: 'Aqueduct', es: 'Acueducto' }, price: 290000, build: buildAqueduct },
  ],
};
