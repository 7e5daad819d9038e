import { MathUtils } from 'three';
import {
  addBox,
  addLoft,
  addRod,
  createArc,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  liftOutline,
  mirrorX,
  offsetOutline,
  type Finish,
  type Model,
  type Vec2,
  type Vec3,
} from '../../../../kit';
import { addWheel } from './wheels';

const WHEEL_WIDTH = 0.23;
const WHEEL_ARCH_GAP = 0.05;
const ROOF_THICKNESS = 0.06;
export const HEADLIGHT = createFinish('#F4F6F0', 'gloss');
export const VEHICLE_GLASS = createFinish('#2E4356', 'gloss');
const TAIL_LIGHT = createFinish('#B3161B', 'gloss');

/** Longitudinal positions are meters behind the front bumper. */
export interface CarBody {
  length: number;
  width: number;
  /** [y, z] points along the hood, the base of the windows and the trunk. */
  beltline: Vec2[];
  wheelRadius: number;
  axles: number[];
  paint: Finish;
}

export interface Cabin {
  /** Front and rear ends at the beltline. */
  base: Vec2;
  /** Front and rear ends at the roof. */
  roof: Vec2;
  height: number;
  pillars: number[];
  /** Roof width divided by body width. */
  roofRatio?: number;
}

export interface Car extends CarBody {
  cabin: Cabin;
}

export function createPaint(color: string): Finish {
  return createFinish(color, 'primary');
}

function getBeltHeight({ beltline }: CarBody, y: number): number {
  const endIndex = Math.max(
    1,
    beltline.findIndex(([pointY]) => pointY >= y),
  );
  const [startY, startZ] = beltline[endIndex - 1];
  const [endY, endZ] = beltline[endIndex];
  return MathUtils.mapLinear(y, startY, endY, startZ, endZ);
}

function getGroundClearance(body: CarBody): number {
  return body.wheelRadius * 0.6;
}

/** Returns the cross-section at `y`. It narrows at both bumpers and its bottom rises over the wheels. */
function createBodySection(body: CarBody, y: number): Vec3[] {
  const { length, width, wheelRadius, axles } = body;
  const archRadius = wheelRadius + WHEEL_ARCH_GAP;
  const axleDistance = Math.min(...axles.map((axle) => Math.abs(axle - y)));
  const isOverWheel = axleDistance < archRadius - 0.001;
  const bottom = isOverWheel
    ? wheelRadius + Math.sqrt(archRadius ** 2 - axleDistance ** 2)
    : getGroundClearance(body);
  const top = Math.max(getBeltHeight(body, y), bottom + 0.09);
  const cornerRatio = Math.max(0, 1 - Math.min(y, length - y) / 0.45);
  const halfWidth = width / 2 - 0.22 * cornerRatio ** 3;
  const waist = Math.max(bottom + 0.015, top * 0.6);
  const rightHalf: Vec2[] = [
    [halfWidth - 0.03, bottom],
    [halfWidth, waist],
    [halfWidth - 0.025, top - 0.06],
    [halfWidth - 0.11, top],
    [halfWidth * 0.4, top + 0.035],
  ];
  return createSymmetricOutline(rightHalf).map(([x, z]) => [x, y, z]);
}

function addFascias(model: Model, body: CarBody): void {
  const { length, width } = body;
  const noseHeight = getBeltHeight(body, 0);
  const tailHeight = getBeltHeight(body, length);
  const clearance = getGroundClearance(body);
  addBox(model, {
    size: [width * 0.4, 0.06, 0.14],
    position: [0, 0.015, noseHeight - 0.15],
    bevel: 0.02,
    material: FINISHES.black,
  });
  for (const y of [0.02, length - 0.02]) {
    addBox(model, {
      size: [width - 0.5, 0.1, 0.14],
      position: [0, y, clearance],
      bevel: 0.03,
      material: FINISHES.charcoal,
    });
    addBox(model, { size: [0.44, 0.12, 0.1], position: [0, y, clearance + 0.12], material: FINISHES.white });
  }
  mirrorX(model, () => {
    addBox(model, {
      size: [0.36, 0.18, 0.12],
      position: [width / 2 - 0.32, 0.085, noseHeight - 0.11],
      rotation: [0, 0, 14],
      bevel: 0.035,
      material: HEADLIGHT,
    });
    addBox(model, {
      size: [0.38, 0.18, 0.11],
      position: [width / 2 - 0.32, length - 0.085, tailHeight - 0.16],
      rotation: [0, 0, -14],
      bevel: 0.035,
      material: TAIL_LIGHT,
    });
  });
}

/** Adds everything below the windows: the shell, wheels, bumpers and lights. */
export function addCarBody(model: Model, body: CarBody): void {
  const { length, width, wheelRadius, axles } = body;
  const archStations = axles.flatMap((axle) =>
    createArc({ radius: wheelRadius + WHEEL_ARCH_GAP, center: [axle, 0], startAngle: 0, endAngle: 180 }),
  );
  const stations = [...[...body.beltline, ...archStations].map(([y]) => y), 0.07, length - 0.07].sort(
    (a, b) => a - b,
  );
  addLoft(model, {
    sections: stations.map((y) => createBodySection(body, y)),
    creaseAngle: 52,
    material: body.paint,
  });
  addBox(model, {
    size: [width - 2 * WHEEL_WIDTH, length - 0.9, wheelRadius * 1.45],
    position: [0, length / 2, getGroundClearance(body) - 0.02],
    material: FINISHES.black,
  });
  mirrorX(model, () => {
    for (const axle of axles)
      addWheel(model, {
        radius: wheelRadius,
        width: WHEEL_WIDTH,
        position: [(width - WHEEL_WIDTH) / 2, axle, 0],
      });
  });
  addFascias(model, body);
}

/** Adds the glazing, pillars, roof, mirrors and door handles. */
function addCabin(model: Model, body: CarBody, cabin: Cabin): void {
  const { base, roof, height, roofRatio = 0.68 } = cabin;
  const { width, paint } = body;
  const baseWidth = width - 0.2;
  const roofWidth = width * roofRatio;
  const glassTop = height - ROOF_THICKNESS;
  const createPlan = (planWidth: number, [front, rear]: Vec2): Vec2[] =>
    createRectangle({
      size: [planWidth, rear - front],
      center: [0, (front + rear) / 2],
      radius: 0.16,
      segments: 2,
    });
  const roofPlan = createPlan(roofWidth, roof);
  const sill = createPlan(baseWidth, base).map(([x, y]): Vec3 => [x, y, getBeltHeight(body, y) - 0.02]);
  addLoft(model, { sections: [sill, liftOutline(roofPlan, glassTop)], material: VEHICLE_GLASS });
  const roofSections = [
    liftOutline(offsetOutline(roofPlan, 0.025), glassTop - 0.015),
    liftOutline(offsetOutline(roofPlan, -0.03), height - 0.02),
    liftOutline(offsetOutline(roofPlan, -0.14), height),
  ];
  addLoft(model, { sections: roofSections, creaseAngle: 60, material: paint });
  mirrorX(model, () => {
    const addPillar = (baseY: number, roofY: number, inset: number): void =>
      addRod(model, {
        start: [baseWidth / 2 - inset, baseY, getBeltHeight(body, baseY) - 0.03],
        end: [roofWidth / 2 - inset, roofY, glassTop],
        radius: 0.05,
        material: paint,
      });
    addPillar(base[0] + 0.06, roof[0] + 0.06, 0.06);
    addPillar(base[1] - 0.06, roof[1] - 0.06, 0.06);
    for (const y of cabin.pillars) {
      addPillar(y, y, 0.025);
      addBox(model, {
        size: [0.05, 0.16, 0.03],
        position: [width / 2 - 0.015, y - 0.2, getBeltHeight(body, y) - 0.16],
        material: FINISHES.chrome,
      });
    }
    addBox(model, {
      size: [0.22, 0.08, 0.12],
      position: [width / 2, base[0] + 0.45, getBeltHeight(body, base[0] + 0.45) - 0.01],
      bevel: 0.03,
      material: paint,
    });
  });
}

export function addCar(model: Model, car: Car): void {
  addCarBody(model, car);
  addCabin(model, car, car.cabin);
}
