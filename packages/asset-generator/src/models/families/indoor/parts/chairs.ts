import {
  addBox,
  addCylinder,
  addPrism,
  addRod,
  addRoundedBox,
  addTube,
  createArc,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorXY,
  mirrorY,
  repeatRadially,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addLegs } from './legs';
import { createBentPath, createFrontPath, createSidePath } from './outlines';
import { addRail } from './panels';
import { addCurvedBack, addRoundPad } from './upholstery';

const SEAT_HEIGHT = 0.45;
const SEAT_WIDTH = 0.44;
const SEAT_DEPTH = 0.42;

export function addLadderBackChair(
  model: Model,
  material: Finish,
  seatMaterial: Finish = INDOOR_FINISHES.cane,
): void {
  const postThickness = 0.034;
  const postX = (SEAT_WIDTH - postThickness) / 2;
  const postY = (SEAT_DEPTH - postThickness) / 2;
  const backHeight = 0.48;
  // Legs
  mirrorXY(model, () =>
    addBox(model, {
      size: [postThickness, postThickness, SEAT_HEIGHT - 0.01],
      position: [postX, postY, 0],
      material,
    }),
  );
  // Stretchers
  mirrorX(model, () =>
    addBox(model, { size: [0.018, 2 * postY, 0.025], position: [postX, 0, 0.17], material }),
  );
  // Seat
  addBox(model, {
    size: [SEAT_WIDTH + 0.01, SEAT_DEPTH, 0.04],
    position: [0, -0.012, SEAT_HEIGHT - 0.035],
    bevel: 0.012,
    material: seatMaterial,
  });
  withTransform(model, { position: [0, postY, SEAT_HEIGHT - 0.015], rotation: [-8, 0, 0] }, () => {
    // Back posts and slats
    mirrorX(model, () =>
      addBox(model, {
        size: [postThickness, postThickness, backHeight],
        position: [postX, 0, 0],
        bevel: 0.005,
        material,
      }),
    );
    for (const z of spaceEvenly(3, 0.14, backHeight - 0.08))
      addBox(model, { size: [2 * postX, 0.016, 0.06], position: [0, 0, z], material });
  });
}

export function addWindsorChair(model: Model, material: Finish): void {
  const hoopRadius = 0.19;
  const sideHeight = 0.28;
  const seatThickness = 0.035;
  addLegs(model, {
    shape: 'splayed',
    span: [0.3, 0.28],
    height: SEAT_HEIGHT - 0.02,
    thickness: 0.036,
    material,
  });
  addPrism(model, {
    outline: createRectangle({ size: [SEAT_WIDTH, SEAT_DEPTH], radius: 0.08 }),
    height: seatThickness,
    bevel: 0.01,
    position: [0, 0, SEAT_HEIGHT - seatThickness],
    material,
  });
  withTransform(model, { position: [0, 0.16, SEAT_HEIGHT - 0.01], rotation: [-10, 0, 0] }, () => {
    const arch = createArc({ radius: hoopRadius, center: [0, sideHeight], startAngle: 0, endAngle: 180 });
    addTube(model, {
      path: createFrontPath([[hoopRadius, 0], ...arch, [-hoopRadius, 0]]),
      radius: 0.014,
      segments: 5,
      material,
    });
    for (const x of spaceEvenly(5, -0.125, 0.125)) {
      addRod(model, {
        start: [x, 0, 0],
        end: [x, 0, sideHeight + Math.sqrt(hoopRadius ** 2 - x ** 2)],
        radius: 0.008,
        segments: 5,
        capped: false,
        material,
      });
    }
  });
}

export function addUpholsteredChair(model: Model, material: Finish): void {
  const legHeight = 0.38;
  addLegs(model, {
    shape: 'tapered',
    span: [SEAT_WIDTH - 0.06, SEAT_DEPTH - 0.02],
    height: legHeight,
    material: FINISHES.walnut,
  });
  addRoundedBox(model, {
    size: [SEAT_WIDTH + 0.02, SEAT_DEPTH + 0.06, 0.1],
    position: [0, 0, legHeight],
    radius: 0.03,
    material,
  });
  addRoundedBox(model, {
    size: [SEAT_WIDTH + 0.02, 0.08, 0.56],
    position: [0, SEAT_DEPTH / 2, legHeight + 0.02],
    rotation: [-8, 0, 0],
    radius: 0.035,
    material,
  });
}

export function addBentwoodChair(model: Model, material: Finish): void {
  const seatRadius = 0.205;
  const createHoop = ({ halfWidth, height }: { halfWidth: number; height: number }): Vec3[] =>
    createFrontPath(
      createSymmetricOutline([
        [0.8 * halfWidth, 0],
        [halfWidth, 0.65 * height],
        [0.65 * halfWidth, 0.94 * height],
        [0, height],
      ]),
    );
  addLegs(model, {
    shape: 'splayed',
    span: [0.25, 0.25],
    height: SEAT_HEIGHT - 0.02,
    thickness: 0.032,
    material,
  });
  // Seat and its cane panel
  addCylinder(model, { radius: seatRadius, height: 0.035, position: [0, 0, SEAT_HEIGHT - 0.035], material });
  addCylinder(model, {
    radius: seatRadius - 0.03,
    height: 0.004,
    position: [0, 0, SEAT_HEIGHT],
    material: INDOOR_FINISHES.cane,
  });
  withTransform(model, { position: [0, 0.13, SEAT_HEIGHT - 0.02], rotation: [-12, 0, 0] }, () => {
    // Outer and inner back hoops
    addTube(model, {
      path: createHoop({ halfWidth: 0.18, height: 0.46 }),
      radius: 0.014,
      segments: 5,
      subdivisions: 2,
      material,
    });
    addTube(model, {
      path: createHoop({ halfWidth: 0.08, height: 0.42 }),
      radius: 0.01,
      segments: 4,
      subdivisions: 2,
      position: [0, 0.04, 0.01],
      rotation: [5, 0, 0],
      material,
    });
  });
}

/** Adds a molded seat whose underside is at `height`. */
export function addSeatShell(
  model: Model,
  { height, backHeight, material }: { height: number; backHeight: number; material: Finish },
): void {
  const radius = 0.225;
  addRoundPad(model, { radius, height: 0.045, position: [0, 0, height], material });
  addCurvedBack(model, {
    radius: radius - 0.012,
    thickness: 0.024,
    height: backHeight,
    endHeight: 0.07,
    sweep: 210,
    flare: 0.16,
    position: [0, 0, height + 0.015],
    material,
  });
}

export function addShellChair(model: Model, material: Finish): void {
  addLegs(model, {
    shape: 'splayed',
    span: [0.26, 0.26],
    height: SEAT_HEIGHT - 0.03,
    thickness: 0.034,
    material: FINISHES.oak,
  });
  addSeatShell(model, { height: SEAT_HEIGHT - 0.04, backHeight: 0.38, material });
}

export function addCantileverChair(model: Model, material: Finish): void {
  const tubeRadius = 0.012;
  const reach = SEAT_DEPTH / 2;
  const backBottom = 0.6;
  const frame: Vec2[] = [
    [reach + 0.04, tubeRadius],
    [-reach, tubeRadius],
    [-reach, SEAT_HEIGHT - 0.03],
    [reach, SEAT_HEIGHT - 0.03],
    [reach + 0.03, 0.8],
  ];
  // Frame
  mirrorX(model, () =>
    addTube(model, {
      path: createBentPath(createSidePath(frame, SEAT_WIDTH / 2), 0.05),
      radius: tubeRadius,
      segments: 5,
      material: FINISHES.steel,
    }),
  );
  addRail(model, {
    length: SEAT_WIDTH,
    radius: tubeRadius,
    segments: 5,
    position: [0, reach + 0.04, tubeRadius],
    material: FINISHES.steel,
  });
  // Seat
  addBox(model, {
    size: [SEAT_WIDTH + 0.02, SEAT_DEPTH, 0.045],
    position: [0, -0.01, SEAT_HEIGHT - 0.025],
    bevel: 0.016,
    material,
  });
  // Back
  addBox(model, {
    size: [SEAT_WIDTH + 0.03, 0.035, 0.22],
    position: [0, reach - 0.005, backBottom],
    rotation: [-5, 0, 0],
    bevel: 0.014,
    material,
  });
}

/** Adds `count` chairs along each long side of a table of `tableSize`, facing it. */
export function addChairRows(
  model: Model,
  options: { tableSize: Vec2; count: number },
  placeChair: () => void,
): void {
  const [width, depth] = options.tableSize;
  mirrorY(model, () => {
    for (const x of getCellCenters(options.count, width - 0.2))
      withTransform(model, { position: [x, depth / 2 + 0.06, 0] }, placeChair);
  });
}

/** Adds `count` chairs around a round table, facing it. The first is on the right. */
export function addChairRing(
  model: Model,
  options: { tableRadius: number; count: number },
  placeChair: () => void,
): void {
  repeatRadially(model, options.count, () =>
    withTransform(model, { position: [options.tableRadius + 0.1, 0, 0], rotation: [0, 0, -90] }, placeChair),
  );
}
