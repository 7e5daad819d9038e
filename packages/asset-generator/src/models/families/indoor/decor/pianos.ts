import { toRadians } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addPrism,
  addRod,
  addRoundedBox,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  offsetOutline,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addVentSlots } from '../parts/panels';
import { addCrossLegs, addTableTop } from '../parts/tables';

const KEYBOARD_WIDTH = 1.22;
const KEY_HEIGHT = 0.72;
const LACQUER = createFinish('#202226');

/** Adds a keyboard whose back edge is centered on `position`. */
function addKeyboard(model: Model, position: Vec3): void {
  const keyLength = 0.15;
  const whiteKeyCount = 35;
  const stepsWithoutBlackKey = [2, 6];
  withTransform(model, { position }, () => {
    addBox(model, {
      size: [KEYBOARD_WIDTH, keyLength, 0.02],
      position: [0, -keyLength / 2, 0],
      material: INDOOR_FINISHES.paper,
    });
    spaceEvenly(whiteKeyCount + 1, -KEYBOARD_WIDTH / 2, KEYBOARD_WIDTH / 2)
      .slice(1, -1)
      .forEach((x, index) => {
        if (!stepsWithoutBlackKey.includes(index % 7))
          addBox(model, {
            size: [0.019, 0.09, 0.012],
            position: [x, -0.045, 0.02],
            material: FINISHES.black,
          });
      });
  });
}

function addPianoBench(model: Model, { y, material }: { y: number; material: Finish }): void {
  addLegs(model, { shape: 'tapered', span: [0.6, 0.26], height: 0.42, position: [0, y, 0], material });
  addRoundedBox(model, {
    size: [0.7, 0.35, 0.08],
    position: [0, y, 0.42],
    radius: 0.025,
    material: FINISHES.charcoal,
  });
}

function addPedals(model: Model, y: number): void {
  for (const x of spaceEvenly(3, -0.09, 0.09))
    addBox(model, { size: [0.035, 0.11, 0.014], position: [x, y - 0.05, 0.05], material: FINISHES.brass });
}

function addSheetMusic(model: Model, position: Vec3): void {
  withTransform(model, { position, rotation: [-12, 0, 0] }, () => {
    addBox(model, { size: [0.42, 0.008, 0.27], material: INDOOR_FINISHES.paper });
    mirrorX(model, () =>
      addVentSlots(model, {
        size: [0.16, 0.2],
        count: 6,
        position: [0.1, -0.003, 0.135],
        material: FINISHES.gray,
      }),
    );
  });
}

function buildUprightPiano(model: Model): void {
  const width = 1.48;
  const caseDepth = 0.36;
  const height = 1.22;
  const frontY = -caseDepth / 2;
  const material = asPrimary(FINISHES.walnut);
  // Case
  addBox(model, { size: [width, caseDepth, height - 0.03], bevel: 0.008, material });
  addTableTop(model, {
    outline: createRectangle({ size: [width + 0.03, caseDepth + 0.02], center: [0, -0.01] }),
    height,
    material,
  });
  // Key bed
  addBox(model, {
    size: [width, 0.26, 0.07],
    position: [0, frontY - 0.12, KEY_HEIGHT - 0.07],
    bevel: 0.008,
    material,
  });
  // Fallboard
  addBox(model, {
    size: [width, 0.09, 0.09],
    position: [0, frontY - 0.04, KEY_HEIGHT],
    bevel: 0.015,
    material,
  });
  // Legs
  mirrorX(model, () =>
    addCylinder(model, {
      radius: 0.025,
      topRadius: 0.04,
      height: KEY_HEIGHT - 0.07,
      segments: 8,
      position: [width / 2 - 0.06, frontY - 0.19, 0],
      material,
    }),
  );
  addKeyboard(model, [0, frontY - 0.09, KEY_HEIGHT]);
  addSheetMusic(model, [0, frontY - 0.065, KEY_HEIGHT + 0.09]);
  addPedals(model, frontY);
  addPianoBench(model, { y: -0.72, material });
}

function buildGrandPiano(model: Model): void {
  const halfWidth = 0.74;
  const caseBottom = 0.64;
  const caseTop = 0.96;
  const lidAngle = 32;
  const material = asPrimary(LACQUER);
  const bentSide = smoothOutline(
    [
      [halfWidth, 0.35],
      [0.55, 0.7],
      [0.22, 1],
      [0.05, 1.45],
      [-0.35, 1.62],
      [-halfWidth, 1.35],
    ],
    3,
  );
  const outline: Vec2[] = [[-halfWidth, 0], [halfWidth, 0], ...bentSide];
  const legPositions: Vec2[] = [
    [-0.64, 0.02],
    [0.64, 0.02],
    [-0.33, 1.38],
  ];
  // Rim
  addPrism(model, {
    outline,
    holes: [offsetOutline(outline, -0.05)],
    height: caseTop - caseBottom,
    position: [0, 0, caseBottom],
    material,
  });
  // Frame
  addPrism(model, {
    outline: offsetOutline(outline, -0.04),
    height: 0.24,
    position: [0, 0, caseBottom + 0.01],
    material: FINISHES.brass,
  });
  // Lid and its prop
  withTransform(model, { position: [-halfWidth, 0, caseTop], rotation: [0, -lidAngle, 0] }, () =>
    addPrism(model, { outline, height: 0.025, bevel: 0.006, position: [halfWidth, 0, 0], material }),
  );
  addRod(model, {
    start: [0.7, 0.3, caseTop],
    end: [0.4, 0.3, caseTop + (halfWidth + 0.4) * Math.tan(toRadians(lidAngle))],
    radius: 0.012,
    material,
  });
  // Legs
  for (const position of liftOutline(legPositions, 0))
    addCylinder(model, {
      radius: 0.03,
      topRadius: 0.06,
      height: caseBottom + 0.01,
      segments: 8,
      position,
      material,
    });
  // Key bed
  addBox(model, {
    size: [2 * halfWidth, 0.2, KEY_HEIGHT - caseBottom],
    position: [0, -0.09, caseBottom],
    bevel: 0.008,
    material,
  });
  addKeyboard(model, [0, -0.02, KEY_HEIGHT]);
  // Pedal lyre
  addBox(model, { size: [0.26, 0.04, caseBottom - 0.04], position: [0, 0.08, 0.05], material });
  addPedals(model, 0.07);
  addPianoBench(model, { y: -0.55, material });
}

function buildStagePiano(model: Model): void {
  const standHeight = 0.68;
  withTransform(model, { rotation: [0, 0, 90] }, () =>
    addCrossLegs(model, {
      span: [0.26, 0.8],
      height: standHeight,
      thickness: 0.03,
      material: FINISHES.blackMetal,
    }),
  );
  addBox(model, {
    size: [KEYBOARD_WIDTH + 0.08, 0.33, 0.06],
    position: [0, 0, standHeight],
    bevel: 0.01,
    material: asPrimary(FINISHES.red),
  });
  addBox(model, {
    size: [KEYBOARD_WIDTH + 0.08, 0.16, 0.04],
    position: [0, 0.085, standHeight + 0.055],
    bevel: 0.01,
    material: asPrimary(FINISHES.red),
  });
  addKeyboard(model, [0, 0, standHeight + 0.06]);
  addSheetMusic(model, [0, 0.1, standHeight + 0.095]);
}

export const pianos: ModelFamily = {
  kind: 'piano',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Piano', es: 'Piano' },
  keywords: ['music', 'instrument', 'keyboard', 'música', 'instrumento', 'teclado'],
  variants: [
    {
      id: 'piano-upright',
      name: { en: 'Upright piano', es: 'Piano vertical' },
      price: 4800,
      snapsToWall: true,
      build: buildUprightPiano,
    },
    {
      id: 'piano-grand',
      name: { en: 'Grand piano', es: 'Piano de cola' },
      price: 18000,
      build: buildGrandPiano,
    },
    {
      id: 'piano-digital',
      name: { en: 'Digital piano', es: 'Piano digital' },
      price: 750,
      build: buildStagePiano,
    },
  ],
};
