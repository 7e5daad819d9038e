import {
  addBox,
  addLoft,
  addRod,
  createArc,
  createFinish,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
  offsetOutline,
  type Finish,
  type Model,
  type Vec2,
  type Vec3,
} from '../../../../kit';
import {
  createBodySection,
  getBeltHeight,
  getGroundClearance,
  WHEEL_ARCH_GAP,
  type CarBody,
} from './carShape';
import { addCarTrim, addDoorSeam } from './carTrim';
import { addWheel } from './wheels';

const WHEEL_WIDTH = 0.23;
const ROOF_THICKNESS = 0.06;
export const VEHICLE_GLASS = createFinish('#2E4356', 'gloss');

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
  addCarTrim(model, body);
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
    addDoorSeam(model, body, base[0] + 0.25);
    for (const y of cabin.pillars) {
      addPillar(y, y, 0.025);
      addDoorSeam(model, body, y);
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
