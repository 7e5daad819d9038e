import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addRoundedBox,
  addSphere,
  addTube,
  asPrimary,
  createFinish,
  FINISHES,
  mirrorX,
  mirrorXY,
  repeatRadially,
  setLightPosition,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { addPolygonalLathe } from '../../construction/roofing';

const IRON = asPrimary(FINISHES.black);

function addLantern(model: Model, position: Vec3): void {
  const glassHeight = 0.32;
  withTransform(model, { position }, () => {
    addPolygonalLathe(model, {
      profile: [
        [0, 0],
        [0.08, 0],
        [0.14, glassHeight],
      ],
      sideCount: 4,
      material: FINISHES.light,
    });
    mirrorXY(model, () =>
      addRod(model, {
        start: [0.08, 0.08, 0],
        end: [0.14, 0.14, glassHeight],
        radius: 0.012,
        segments: 4,
        material: IRON,
      }),
    );
    addPolygonalLathe(model, {
      profile: [
        [0, 0],
        [0.17, 0],
        [0.05, 0.12],
        [0, 0.24],
      ],
      sideCount: 4,
      position: [0, 0, glassHeight],
      material: IRON,
    });
  });
}

function addLampPost(model: Model, height: number): void {
  const profile: Vec2[] = [
    [0.15, 0],
    [0.15, 0.08],
    [0.09, 0.16],
    [0.08, 0.6],
    [0.1, 0.64],
    [0.045, 0.75],
    [0.035, height - 0.1],
    [0.09, height],
  ];
  addLathe(model, { profile, segments: 10, material: IRON });
  addLantern(model, [0, 0, height]);
  setLightPosition(model, [0, 0, height + 0.15]);
}

function buildTripleLampPost(model: Model): void {
  addLampPost(model, 3);
  mirrorX(model, () => {
    addTube(model, {
      path: [
        [0, 0, 2.5],
        [0.25, 0, 2.3],
        [0.5, 0, 2.38],
        [0.55, 0, 2.6],
      ],
      radius: 0.022,
      subdivisions: 3,
      material: IRON,
    });
    addLantern(model, [0.55, 0, 2.6]);
  });
}

function buildBollardLight(model: Model): void {
  const radius = 0.07;
  const shaftHeight = 0.55;
  addCylinder(model, { radius, height: shaftHeight, material: asPrimary(FINISHES.charcoal) });
  addCylinder(model, {
    radius: radius - 0.01,
    height: 0.17,
    position: [0, 0, shaftHeight],
    material: FINISHES.light,
  });
  for (const rise of spaceEvenly(3, 0.05, 0.17))
    addCylinder(model, {
      radius: radius + 0.02,
      topRadius: radius - 0.005,
      height: 0.018,
      position: [0, 0, shaftHeight + rise],
      material: asPrimary(FINISHES.charcoal),
    });
  setLightPosition(model, [0, 0, shaftHeight + 0.1]);
}

function buildStreetLight(model: Model): void {
  const height = 5.5;
  const reach = 1.5;
  const steel = asPrimary(FINISHES.gray);
  addCylinder(model, { radius: 0.14, topRadius: 0.11, height: 1, segments: 10, material: steel });
  addTube(model, {
    path: [
      [0, 0, 1],
      [0, 0, height - 0.8],
      [0.15, 0, height - 0.3],
      [0.55, 0, height - 0.05],
      [reach, 0, height],
    ],
    radius: 0.08,
    endRadius: 0.045,
    material: steel,
  });
  addRoundedBox(model, {
    size: [0.85, 0.36, 0.14],
    position: [reach, 0, height - 0.05],
    radius: 0.06,
    material: steel,
  });
  addBox(model, {
    size: [0.62, 0.28, 0.1],
    position: [reach + 0.04, 0, height - 0.13],
    bevel: 0.04,
    material: FINISHES.light,
  });
  setLightPosition(model, [reach, 0, height - 0.3]);
}

function buildStringLights(model: Model): void {
  const halfSpan = 1.9;
  const height = 2.6;
  const cable = spaceEvenly(11, -1, 1).map((ratio): Vec3 => [
    ratio * halfSpan,
    0,
    height - 0.05 - 0.4 * (1 - ratio ** 2),
  ]);
  mirrorX(model, () => {
    addCylinder(model, {
      radius: 0.04,
      height,
      position: [halfSpan, 0, 0],
      segments: 8,
      material: asPrimary(FINISHES.teak),
    });
    addCylinder(model, {
      radius: 0.18,
      topRadius: 0.22,
      height: 0.35,
      position: [halfSpan, 0, 0],
      segments: 10,
      material: FINISHES.concrete,
    });
  });
  addTube(model, { path: cable, radius: 0.012, segments: 4, material: FINISHES.black });
  for (const [x, y, z] of cable.slice(1, -1)) {
    addCylinder(model, {
      radius: 0.022,
      height: 0.07,
      position: [x, y, z - 0.07],
      segments: 5,
      material: FINISHES.black,
    });
    addSphere(model, {
      radius: 0.06,
      position: [x, y, z - 0.12],
      segments: 6,
      material: createFinish('#FFD98A', 'emissive'),
    });
  }
  setLightPosition(model, [0, 0, height - 0.6]);
}

function buildStoneLantern(model: Model): void {
  const stone = asPrimary(FINISHES.granite);
  const chamberLevel = 0.72;
  const chamberHeight = 0.24;
  const pedestal: Vec2[] = [
    [0.26, 0],
    [0.26, 0.09],
    [0.1, 0.17],
    [0.09, 0.55],
    [0.24, 0.66],
    [0.24, chamberLevel],
    [0, chamberLevel],
  ];
  addPolygonalLathe(model, { profile: pedestal, sideCount: 6, material: stone });
  addCylinder(model, {
    radius: 0.13,
    height: chamberHeight,
    position: [0, 0, chamberLevel],
    segments: 6,
    material: FINISHES.light,
  });
  repeatRadially(model, 6, () =>
    addBox(model, { size: [0.05, 0.06, chamberHeight], position: [0.15, 0, chamberLevel], material: stone }),
  );
  addPolygonalLathe(model, {
    profile: [
      [0, 0],
      [0.33, 0],
      [0.36, 0.05],
      [0.16, 0.11],
      [0, 0.24],
    ],
    sideCount: 6,
    position: [0, 0, chamberLevel + chamberHeight],
    creaseAngle: 15,
    material: stone,
  });
  addSphere(model, {
    radius: 0.065,
    position: [0, 0, chamberLevel + chamberHeight + 0.26],
    segments: 8,
    material: stone,
  });
  setLightPosition(model, [0, 0, chamberLevel + chamberHeight / 2]);
}

export const gardenLights: ModelFamily = {
  kind: 'garden-light',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Garden lights', es: 'Luces de jardín' },
  keywords: ['lamp', 'outdoor lighting', 'lámpara', 'farol', 'luz'],
  variants: [
    {
      id: 'garden-lamp-post',
      name: { en: 'Lamp post', es: 'Farola clásica' },
      price: 320,
      build: (model) => addLampPost(model, 2.1),
    },
    {
      id: 'garden-lamp-post-triple',
      name: { en: 'Three-lantern post', es: 'Farola de tres brazos' },
      price: 840,
      build: buildTripleLampPost,
    },
    {
      id: 'garden-bollard-light',
      name: { en: 'Bollard light', es: 'Baliza' },
      price: 85,
      build: buildBollardLight,
    },
    {
      id: 'street-light',
      name: { en: 'Street light', es: 'Farola de calle' },
      price: 1600,
      build: buildStreetLight,
    },
    {
      id: 'garden-string-lights',
      name: { en: 'Festoon lights', es: 'Guirnalda de bombillas' },
      price: 130,
      build: buildStringLights,
    },
    {
      id: 'garden-stone-lantern',
      name: { en: 'Japanese stone lantern', es: 'Farol japonés de piedra' },
      price: 460,
      build: buildStoneLantern,
    },
  ],
};
