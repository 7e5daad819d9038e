import {
  addBeam,
  addBox,
  addRoundedBox,
  addSideProfile,
  asPrimary,
  FINISHES,
  mirrorX,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addSofa, addWoodFrameSofa } from '../parts/sofa';
import { addCurvedBack, addRoundPad, addTufting } from '../parts/upholstery';

function buildWingbackChair(model: Model): void {
  const width = 0.84;
  const material = asPrimary(FINISHES.teal);
  const wingOutline = smoothOutline(
    [
      [0.42, 0.56],
      [0.14, 0.58],
      [0.12, 0.76],
      [0.02, 0.98],
      [0.14, 1.1],
      [0.42, 1.08],
    ],
    3,
    true,
  );
  addSofa(model, {
    width,
    seatCount: 1,
    armShape: 'rolled',
    backHeight: 1.12,
    hasBackCushions: false,
    material,
  });
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: wingOutline,
      width: 0.09,
      bevel: 0.02,
      creaseAngle: 60,
      position: [width / 2 - 0.06, -0.02, 0],
      material,
    }),
  );
  addTufting(model, {
    size: [0.5, 0.42],
    columnCount: 3,
    rowCount: 3,
    position: [0, 0.29, 0.82],
    material: INDOOR_FINISHES.forest,
  });
}

function addTubChair(model: Model, material: Finish): void {
  const radius = 0.33;
  const legHeight = 0.2;
  addLegs(model, {
    shape: 'splayed',
    span: [0.42, 0.42],
    height: legHeight + 0.01,
    thickness: 0.035,
    material: FINISHES.brass,
  });
  addRoundPad(model, { radius: radius + 0.02, height: 0.13, position: [0, 0, legHeight], material });
  addRoundPad(model, {
    radius: radius - 0.02,
    height: 0.13,
    position: [0, -0.03, legHeight + 0.12],
    material,
  });
  addCurvedBack(model, {
    radius,
    thickness: 0.1,
    height: 0.56,
    endHeight: 0.4,
    sweep: 220,
    flare: 0.08,
    position: [0, 0, legHeight + 0.02],
    material,
  });
}

function buildRecliner(model: Model): void {
  const seatWidth = 0.56;
  const armWidth = 0.19;
  const padHeight = 0.25;
  const material = asPrimary(FINISHES.leather);
  // Base
  addBox(model, { size: [seatWidth + 0.2, 0.72, 0.32], bevel: 0.02, material });
  // Seat
  addRoundedBox(model, { size: [seatWidth, 0.66, 0.18], position: [0, -0.08, 0.3], radius: 0.07, material });
  // Arms
  mirrorX(model, () =>
    addRoundedBox(model, {
      size: [armWidth, 0.82, 0.6],
      position: [(seatWidth + armWidth) / 2, 0, 0.02],
      radius: 0.085,
      material,
    }),
  );
  // Back
  withTransform(model, { position: [0, 0.26, 0.4], rotation: [-25, 0, 0] }, () => {
    for (const z of spaceEvenly(3, 0, 0.44))
      addRoundedBox(model, {
        size: [seatWidth + 0.08, 0.22, padHeight + 0.03],
        position: [0, 0, z],
        radius: 0.09,
        material,
      });
  });
  // Footrest and its linkage
  mirrorX(model, () =>
    addBeam(model, {
      start: [0.18, -0.34, 0.2],
      end: [0.18, -0.66, 0.3],
      width: 0.025,
      material: FINISHES.blackMetal,
    }),
  );
  addRoundedBox(model, {
    size: [seatWidth, 0.36, 0.11],
    position: [0, -0.63, 0.29],
    rotation: [16, 0, 0],
    radius: 0.05,
    material,
  });
}

export const armchairs: ModelFamily = {
  kind: 'armchair',
  category: 'living',
  traits: TRAITS.upholstery,
  name: { en: 'Armchair', es: 'Sillón' },
  keywords: ['chair', 'easy chair', 'butaca'],
  variants: [
    {
      id: 'armchair',
      name: { en: 'Armchair', es: 'Sillón' },
      price: 520,
      build: (model) =>
        addSofa(model, {
          width: 0.96,
          seatCount: 1,
          material: asPrimary(FINISHES.rust),
          pillowMaterial: FINISHES.mustard,
        }),
    },
    {
      id: 'armchair-wingback',
      name: { en: 'Wingback armchair', es: 'Sillón orejero' },
      price: 690,
      build: buildWingbackChair,
    },
    {
      id: 'armchair-tub',
      name: { en: 'Tub armchair', es: 'Butaca envolvente' },
      price: 380,
      build: (model) => addTubChair(model, asPrimary(FINISHES.mustard)),
    },
    {
      id: 'armchair-wood-frame',
      name: { en: 'Wood-frame armchair', es: 'Butaca de madera' },
      price: 460,
      build: (model) =>
        addWoodFrameSofa(model, {
          width: 0.72,
          seatCount: 1,
          material: asPrimary(INDOOR_FINISHES.olive),
          frameMaterial: FINISHES.oak,
        }),
    },
    {
      id: 'armchair-recliner',
      name: { en: 'Recliner', es: 'Sillón reclinable' },
      price: 850,
      keywords: ['relax'],
      build: buildRecliner,
    },
  ],
};
