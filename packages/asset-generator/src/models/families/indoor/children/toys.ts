import {
  addBox,
  addCylinder,
  addFrontProfile,
  addSphere,
  addTorus,
  asPrimary,
  createFinish,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorXY,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addFrontDisc, addRail } from '../parts/panels';

function buildTeddyBear(model: Model): void {
  const fur = asPrimary(createFinish('#B9834F'));
  // Body
  addSphere(model, { radius: 0.1, scale: [1, 0.9, 1.15], position: [0, 0, 0.115], material: fur });
  // Head
  addSphere(model, { radius: 0.082, position: [0, -0.01, 0.285], material: fur });
  // Muzzle and nose
  addSphere(model, { radius: 0.036, segments: 8, position: [0, -0.078, 0.27], material: FINISHES.cream });
  addSphere(model, { radius: 0.012, segments: 6, position: [0, -0.11, 0.28], material: FINISHES.black });
  // Collar
  addTorus(model, {
    radius: 0.056,
    tubeRadius: 0.014,
    segments: 10,
    tubeSegments: 4,
    position: [0, -0.005, 0.215],
    material: FINISHES.red,
  });
  mirrorX(model, () => {
    // Ear
    addSphere(model, {
      radius: 0.032,
      segments: 8,
      scale: [1, 0.5, 1],
      position: [0.06, 0, 0.352],
      material: fur,
    });
    // Eye
    addSphere(model, { radius: 0.008, segments: 6, position: [0.03, -0.08, 0.31], material: FINISHES.black });
    // Arm
    addSphere(model, {
      radius: 0.035,
      segments: 8,
      scale: [1, 1, 2.1],
      position: [0.105, -0.035, 0.15],
      rotation: [-30, -35, 0],
      material: fur,
    });
    // Leg
    addSphere(model, {
      radius: 0.042,
      segments: 8,
      scale: [1, 2, 1],
      position: [0.075, -0.1, 0.042],
      rotation: [0, 0, 22],
      material: fur,
    });
  });
}

function buildTrain(model: Model): void {
  const carLength = 0.16;
  const wheelRadius = 0.024;
  const deckTop = 0.045;
  const carPositions = [-0.19, 0, 0.19];
  // Couplings
  addRail(model, { length: 0.4, radius: 0.005, position: [0, 0, 0.035], material: FINISHES.charcoal });
  for (const x of carPositions) {
    // Chassis and wheels
    addBox(model, {
      size: [carLength, 0.07, 0.02],
      position: [x, 0, deckTop - 0.02],
      bevel: 0.004,
      material: asPrimary(FINISHES.pine),
    });
    withTransform(model, { position: [x, 0, wheelRadius] }, () =>
      mirrorXY(model, () =>
        addFrontDisc(model, {
          radius: wheelRadius,
          depth: 0.012,
          segments: 12,
          position: [0.048, -0.035, 0],
          material: FINISHES.red,
        }),
      ),
    );
  }
  // Locomotive
  addRail(model, {
    length: 0.1,
    radius: 0.03,
    segments: 12,
    position: [-0.215, 0, deckTop + 0.028],
    material: FINISHES.blue,
  });
  addCylinder(model, {
    radius: 0.01,
    topRadius: 0.018,
    height: 0.045,
    segments: 8,
    position: [-0.24, 0, deckTop + 0.052],
    material: FINISHES.mustard,
  });
  addBox(model, {
    size: [0.055, 0.066, 0.085],
    position: [-0.14, 0, deckTop],
    bevel: 0.004,
    material: FINISHES.teal,
  });
  addBox(model, {
    size: [0.075, 0.08, 0.012],
    position: [-0.14, 0, deckTop + 0.085],
    bevel: 0.004,
    material: FINISHES.red,
  });
  // Crates
  mirrorX(model, () =>
    addBox(model, {
      size: [0.06, 0.06, 0.055],
      position: [0.035, 0, deckTop],
      bevel: 0.005,
      material: FINISHES.mustard,
    }),
  );
  // Tank
  addRail(model, {
    length: 0.14,
    radius: 0.03,
    segments: 12,
    position: [0.19, 0, deckTop + 0.028],
    material: INDOOR_FINISHES.mint,
  });
}

function buildBlockCastle(model: Model): void {
  const side = 0.07;
  // Foundation
  getCellCenters(4, 4.1 * side).forEach((x, index) =>
    addBox(model, {
      size: [side, side, side],
      position: [x, 0, 0],
      bevel: 0.004,
      material: TOY_FINISHES[index],
    }),
  );
  // Lintel
  addBox(model, {
    size: [4 * side, side, side / 2],
    position: [0, 0, 2.4 * side],
    bevel: 0.004,
    material: asPrimary(FINISHES.pine),
  });
  // Gable
  addFrontProfile(model, {
    outline: [
      [-side, 0],
      [side, 0],
      [0, side],
    ],
    depth: side,
    bevel: 0.003,
    position: [0, 0, 2.9 * side],
    material: FINISHES.red,
  });
  mirrorX(model, () => {
    // Column and spire
    addCylinder(model, {
      radius: 0.42 * side,
      height: 1.4 * side,
      segments: 12,
      position: [1.5 * side, 0, side],
      material: INDOOR_FINISHES.mint,
    });
    addCylinder(model, {
      radius: 0.48 * side,
      topRadius: 0,
      height: 1.2 * side,
      segments: 12,
      position: [1.5 * side, 0, 2.9 * side],
      material: FINISHES.blue,
    });
  });
}

function buildStackingRings(model: Model): void {
  const ringThickness = 0.034;
  // Base and post
  addCylinder(model, { radius: 0.085, height: 0.016, bevel: 0.004, material: asPrimary(FINISHES.pine) });
  addCylinder(model, { radius: 0.014, height: 0.2, segments: 8, material: asPrimary(FINISHES.pine) });
  // Rings
  TOY_FINISHES.slice(0, 5).forEach((material, index) =>
    addTorus(model, {
      radius: 0.062 - 0.009 * index,
      tubeRadius: 0.02,
      position: [0, 0, 0.033 + index * ringThickness],
      material,
    }),
  );
  // Top ball
  addSphere(model, { radius: 0.026, position: [0, 0, 0.208], material: FINISHES.red });
}

export const toys: ModelFamily = {
  kind: 'toy',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Toy', es: 'Juguete' },
  keywords: ['kids', 'niños'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'teddy-bear',
      name: { en: 'Teddy bear', es: 'Oso de peluche' },
      price: 25,
      build: buildTeddyBear,
    },
    {
      id: 'toy-train',
      name: { en: 'Toy train', es: 'Tren de juguete' },
      price: 30,
      build: buildTrain,
    },
    {
      id: 'toy-blocks',
      name: { en: 'Building blocks', es: 'Bloques de construcción' },
      price: 25,
      build: buildBlockCastle,
    },
    {
      id: 'stacking-rings',
      name: { en: 'Stacking rings', es: 'Aros apilables' },
      price: 15,
      build: buildStackingRings,
    },
  ],
};
