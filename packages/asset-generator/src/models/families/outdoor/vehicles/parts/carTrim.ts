import {
  addBox,
  addPrism,
  addTube,
  createArc,
  createFinish,
  FINISHES,
  mirrorX,
  offsetOutline,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type Vec2,
} from '../../../../kit';
import {
  createBodySection,
  getBeltHeight,
  getGroundClearance,
  getHalfWidth,
  WHEEL_ARCH_GAP,
  type CarBody,
} from './carShape';

export const HEADLIGHT = createFinish('#F4F6F0', 'gloss');
const TAIL_LIGHT = createFinish('#B3161B', 'gloss');

/** Adds a strip that runs from `innerX` on the bumper at y = 0 around the right corner. */
function addCornerStrip(
  model: Model,
  body: CarBody,
  strip: { innerX: number; top: number; height: number; relief: number; material: Finish },
): void {
  const { innerX, top, height, relief, material } = strip;
  const corner = [0, 0.07, 0.2].map((y): Vec2 => [getHalfWidth(body, y), y]);
  addPrism(model, {
    outline: offsetOutline([[innerX, 0], ...corner, [innerX, 0.2]], relief),
    height,
    position: [0, 0, top - height],
    material,
  });
}

/** Adds the lights, bumper and license plate of the end at y = 0, whose beltline is at `height`. */
function addFascia(model: Model, body: CarBody, { height, light }: { height: number; light: Finish }): void {
  const clearance = getGroundClearance(body);
  const innerX = 0.22 * body.width;
  addBox(model, { size: [0.44, 0.12, 0.1], position: [0, 0.02, clearance + 0.1], material: FINISHES.white });
  mirrorX(model, () => {
    addCornerStrip(model, body, {
      innerX: 0,
      top: clearance + 0.13,
      height: 0.13,
      relief: 0.012,
      material: FINISHES.charcoal,
    });
    addCornerStrip(model, body, {
      innerX,
      top: height - 0.035,
      height: 0.13,
      relief: 0.004,
      material: FINISHES.black,
    });
    addCornerStrip(model, body, {
      innerX: innerX + 0.03,
      top: height - 0.055,
      height: 0.085,
      relief: 0.012,
      material: light,
    });
  });
}

function addGrille(model: Model, body: CarBody): void {
  const width = 0.4 * body.width;
  const height = 0.17;
  const bottom = getBeltHeight(body, 0) - 0.2;
  addBox(model, {
    size: [width, 0.06, height],
    position: [0, 0.015, bottom],
    bevel: 0.02,
    material: FINISHES.black,
  });
  for (const z of spaceEvenly(3, bottom + 0.035, bottom + height - 0.045))
    addBox(model, { size: [width - 0.06, 0.02, 0.012], position: [0, -0.012, z], material: FINISHES.steel });
}

function addWheelArchesAndSill(model: Model, body: CarBody): void {
  const { width, wheelRadius, axles } = body;
  const radius = wheelRadius + WHEEL_ARCH_GAP;
  const trimRadius = 0.03;
  const clearance = getGroundClearance(body);
  const profile = axles.flatMap((axle): Vec2[] => [
    [axle - radius, clearance],
    ...createArc({ radius, center: [axle, wheelRadius], startAngle: 180, endAngle: 0 }),
    [axle + radius, clearance],
  ]);
  addTube(model, {
    path: profile.map(([y, z]) => [width / 2 - trimRadius, y, z]),
    radius: trimRadius,
    segments: 4,
    material: FINISHES.charcoal,
  });
}

/** Adds the gap between two doors on the right side, `y` meters behind the front bumper. */
export function addDoorSeam(model: Model, body: CarBody, y: number): void {
  const flank = createBodySection(body, y).slice(0, 4);
  addTube(model, { path: flank, radius: 0.008, segments: 3, capped: false, material: FINISHES.charcoal });
}

export function addCarTrim(model: Model, body: CarBody): void {
  addFascia(model, body, { height: getBeltHeight(body, 0), light: HEADLIGHT });
  withTransform(model, { position: [0, body.length, 0], rotation: [0, 0, 180] }, () =>
    addFascia(model, body, { height: getBeltHeight(body, body.length), light: TAIL_LIGHT }),
  );
  addGrille(model, body);
  mirrorX(model, () => addWheelArchesAndSill(model, body));
}
