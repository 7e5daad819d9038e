import {
  addBox,
  addCylinder,
  addFrontProfile,
  addLathe,
  addRod,
  addTorus,
  asPrimary,
  createArc,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  repeatRadially,
  smoothOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrame, addFrontDisc, createArchedOutline } from '../parts/panels';

/** Adds a dial with hour marks and hands that faces the front, centered on `position`. */
function addClockFace(model: Model, options: PartOptions & { radius: number }): void {
  const { radius, material } = options;
  const hands = [
    { angle: 55, length: 0.5 * radius },
    { angle: -60, length: 0.75 * radius },
  ];
  withTransform(model, { ...options, rotation: [90, 0, 0] }, () => {
    // Dial
    addCylinder(model, { radius, height: 0.012, segments: 24, material: INDOOR_FINISHES.paper });
    // Bezel
    addTorus(model, {
      radius,
      tubeRadius: 0.07 * radius,
      segments: 24,
      tubeSegments: 5,
      position: [0, 0, 0.012],
      material,
    });
    // Hour marks
    repeatRadially(model, 12, () =>
      addBox(model, {
        size: [0.04 * radius, 0.14 * radius, 0.003],
        position: [0, 0.8 * radius, 0.012],
        material: FINISHES.black,
      }),
    );
    // Hands
    for (const { angle, length } of hands)
      withTransform(model, { rotation: [0, 0, angle] }, () =>
        addBox(model, {
          size: [0.06 * radius, length, 0.005],
          position: [0, 0.42 * length, 0.012],
          material: FINISHES.black,
        }),
      );
  });
}

function buildGrandfatherClock(model: Model): void {
  const baseHeight = 0.42;
  const waistHeight = 1.05;
  const hoodBottom = baseHeight + waistHeight;
  const material = asPrimary(FINISHES.walnut);
  // Base
  addBox(model, { size: [0.52, 0.32, baseHeight], bevel: 0.02, material });
  // Waist
  addBox(model, { size: [0.4, 0.25, waistHeight], position: [0, 0.02, baseHeight], bevel: 0.008, material });
  // Pendulum window
  addFrame(model, {
    outline: createArchedOutline({ width: 0.3, height: waistHeight - 0.12 }),
    border: 0.018,
    depth: 0.02,
    position: [0, -0.108, baseHeight + 0.06],
    material: FINISHES.teak,
    panelMaterial: INDOOR_FINISHES.recess,
  });
  // Pendulum
  addBox(model, { size: [0.014, 0.01, 0.65], position: [0, -0.113, 0.72], material: FINISHES.brass });
  addFrontDisc(model, { radius: 0.075, depth: 0.016, position: [0, -0.108, 0.68], material: FINISHES.brass });
  // Hood
  addFrontProfile(model, {
    outline: createArchedOutline({ width: 0.52, height: 0.58, rise: 0.16 }),
    depth: 0.32,
    bevel: 0.015,
    position: [0, 0, hoodBottom],
    material,
  });
  addClockFace(model, { radius: 0.18, position: [0, -0.16, hoodBottom + 0.27], material: FINISHES.brass });
}

function buildMantelClock(model: Model): void {
  const outline = createSymmetricOutline([
    [0.2, 0],
    ...smoothOutline(
      [
        [0.2, 0.035],
        [0.12, 0.07],
        [0.075, 0.16],
        [0, 0.195],
      ],
      3,
    ),
  ]);
  addBox(model, { size: [0.43, 0.11, 0.018], bevel: 0.005, material: asPrimary(FINISHES.teak) });
  addFrontProfile(model, {
    outline,
    depth: 0.09,
    bevel: 0.004,
    position: [0, 0, 0.018],
    material: asPrimary(FINISHES.teak),
  });
  addClockFace(model, { radius: 0.066, position: [0, -0.04, 0.12], material: FINISHES.brass });
}

function buildAlarmClock(model: Model): void {
  const radius = 0.055;
  const centerHeight = 0.07;
  addFrontDisc(model, {
    radius: radius + 0.003,
    depth: 0.045,
    position: [0, 0.025, centerHeight],
    material: asPrimary(FINISHES.red),
  });
  addClockFace(model, { radius, position: [0, -0.012, centerHeight], material: asPrimary(FINISHES.red) });
  mirrorX(model, () => {
    addRod(model, { start: [0.045, 0, 0], end: [0.025, 0, 0.03], radius: 0.005, material: FINISHES.brass });
    addLathe(model, {
      profile: [[0, 0], ...createArc({ radius: 0.026, startAngle: 0, endAngle: 90, segments: 3 })],
      segments: 10,
      position: [0.032, 0, centerHeight + 0.05],
      rotation: [0, 32, 0],
      material: FINISHES.brass,
    });
  });
}

export const clocks: ModelFamily = {
  kind: 'clock',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Clock', es: 'Reloj' },
  keywords: ['time', 'hora'],
  variants: [
    {
      id: 'clock-wall',
      name: { en: 'Wall clock', es: 'Reloj de pared' },
      price: 40,
      mounting: { type: 'wall', elevation: 1.75 },
      build: (model) => addClockFace(model, { radius: 0.19, material: asPrimary(FINISHES.oak) }),
    },
    {
      id: 'clock-grandfather',
      name: { en: 'Grandfather clock', es: 'Reloj de pie' },
      price: 1500,
      snapsToWall: true,
      build: buildGrandfatherClock,
    },
    {
      id: 'clock-mantel',
      name: { en: 'Mantel clock', es: 'Reloj de sobremesa' },
      price: 110,
      mounting: { type: 'surface' },
      build: buildMantelClock,
    },
    {
      id: 'clock-alarm',
      name: { en: 'Alarm clock', es: 'Despertador' },
      price: 20,
      mounting: { type: 'surface' },
      build: buildAlarmClock,
    },
  ],
};
