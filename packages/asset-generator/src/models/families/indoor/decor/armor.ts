import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLathe,
  addSphere,
  addTube,
  asPrimary,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  smoothOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createSidePath } from '../parts/outlines';
import { addFrame, addRail } from '../parts/panels';

const SHIELD_OUTLINE = createSymmetricOutline([
  ...smoothOutline(
    [
      [0, -0.34],
      [0.19, -0.14],
      [0.25, 0.24],
    ],
    3,
  ),
  [0, 0.28],
]);

/** Adds a sword that points down, with its cross guard at `position`. */
function addSword(model: Model, options: Transform): void {
  const bladeOutline = createSymmetricOutline([
    [0, -0.9],
    [0.025, -0.82],
    [0.03, 0],
  ]);
  withTransform(model, options, () => {
    // Blade
    addFrontProfile(model, { outline: bladeOutline, depth: 0.012, material: FINISHES.chrome });
    // Cross guard
    addRail(model, { length: 0.22, radius: 0.014, material: FINISHES.brass });
    // Grip and pommel
    addCylinder(model, { radius: 0.016, height: 0.14, segments: 6, material: FINISHES.leather });
    addSphere(model, { radius: 0.026, segments: 6, position: [0, 0, 0.15], material: FINISHES.brass });
  });
}

export function addShield(model: Model, options: PartOptions): void {
  const crossOutline = createSymmetricOutline([
    [0.035, -0.24],
    [0.035, 0.02],
    [0.2, 0.02],
    [0.2, 0.09],
    [0.035, 0.09],
    [0.035, 0.23],
  ]);
  withTransform(model, options, () => {
    addFrame(model, {
      outline: SHIELD_OUTLINE,
      border: 0.02,
      depth: 0.03,
      material: FINISHES.brass,
      panelMaterial: options.material,
    });
    addFrontProfile(model, { outline: crossOutline, depth: 0.01, material: FINISHES.cream });
  });
}

function buildCoatOfArms(model: Model): void {
  mirrorX(model, () =>
    withTransform(model, { rotation: [0, 42, 0] }, () => addSword(model, { position: [0, 0, 0.4] })),
  );
  addShield(model, { position: [0, -0.018, 0], material: asPrimary(FINISHES.navy) });
}

function buildSuitOfArmor(model: Model): void {
  const material = asPrimary(FINISHES.steel);
  const cuirassProfile: Vec2[] = [
    [0, 0.9],
    [0.22, 0.86],
    [0.15, 1.1],
    [0.21, 1.35],
    [0.18, 1.48],
    [0.07, 1.54],
    [0.07, 1.58],
  ];
  const helmetProfile: Vec2[] = [
    [0.08, 1.55],
    [0.115, 1.6],
    [0.12, 1.74],
    [0.08, 1.82],
    [0, 1.86],
  ];
  const leg: Vec3[] = [
    [0.11, 0, 0.1],
    [0.11, -0.015, 0.52],
    [0.09, 0, 0.92],
  ];
  const arm: Vec3[] = [
    [0.23, 0, 1.43],
    [0.29, -0.03, 1.17],
    [0.04, -0.22, 1.07],
  ];
  // Plinth
  addBox(model, { size: [0.6, 0.56, 0.07], bevel: 0.012, material: FINISHES.walnut });
  // Cuirass
  addLathe(model, { profile: cuirassProfile, segments: 12, scale: [1, 0.72, 1], material });
  // Helmet and visor slit
  addLathe(model, { profile: helmetProfile, segments: 12, material });
  addLathe(model, {
    profile: [
      [0.122, 1.69],
      [0.123, 1.715],
    ],
    startAngle: -150,
    endAngle: -30,
    segments: 4,
    material: FINISHES.black,
  });
  // Plume
  addTube(model, {
    path: createSidePath([
      [0, 1.84],
      [0.05, 1.96],
      [0.2, 1.86],
    ]),
    radius: 0.02,
    endRadius: 0.04,
    subdivisions: 3,
    material: FINISHES.red,
  });
  addSword(model, { position: [0, -0.22, 0.97] });
  mirrorX(model, () => {
    // Limbs
    addTube(model, { path: leg, radius: 0.05, endRadius: 0.09, segments: 8, material });
    addTube(model, { path: arm, radius: 0.06, endRadius: 0.04, segments: 8, material });
    // Shoulder, knee and elbow plates
    addSphere(model, { radius: 0.095, segments: 8, position: arm[0], material });
    for (const position of [leg[1], arm[1]])
      addSphere(model, { radius: 0.078, segments: 6, position, material: FINISHES.brass });
    // Foot
    addBox(model, { size: [0.11, 0.26, 0.07], position: [0.11, -0.06, 0.07], bevel: 0.03, material });
  });
}

export const armor: ModelFamily = {
  kind: 'armor',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Armor', es: 'Armadura' },
  keywords: ['armor', 'armour', 'knight', 'castle', 'medieval', 'caballero', 'castillo'],
  variants: [
    {
      id: 'suit-of-armor',
      name: { en: 'Suit of armour', es: 'Armadura' },
      price: 2400,
      build: buildSuitOfArmor,
    },
    {
      id: 'coat-of-arms',
      name: { en: 'Shield and swords', es: 'Escudo con espadas' },
      price: 340,
      mounting: { type: 'wall', elevation: 1.5 },
      build: buildCoatOfArms,
    },
  ],
};
