import type { Shape } from '@atrio/engine';
import {
  addCylinder,
  addPolygon,
  createArc,
  createCircle,
  createRectangle,
  FINISHES,
  mirrorXY,
  withTransform,
} from '../../../../kit';
import type { Model, Vec2 } from '../../../../kit';
import {
  createCrossLine,
  createEndArea,
  createMarkings,
  mirrorPaths,
} from '../../../construction/markedSurface';
import { closePath } from '../../../construction/shapes';
import { addGoal, repeatAtFieldEnds, SOCCER_GOAL } from './fieldEquipment';

export const SOCCER_FIELD_SIZE: Vec2 = [105, 68];
/** Three times the regulation width, so that lines stay visible from the stands. */
export const FIELD_LINE_WIDTH = 0.36;
const CIRCLE_RADIUS = 9.15;
const PENALTY_DISTANCE = 11;
const PENALTY_AREA: Vec2 = [16.5, 40.32];
const GOAL_AREA: Vec2 = [5.5, 18.32];

export function createSoccerMarkings(): Shape[] {
  const [length, width] = SOCCER_FIELD_SIZE;
  const penaltySpot: Vec2 = [length / 2 - PENALTY_DISTANCE, 0];
  const paths = [
    closePath(createRectangle({ size: SOCCER_FIELD_SIZE })),
    createCrossLine(0, width),
    closePath(createCircle({ radius: CIRCLE_RADIUS })),
    ...mirrorPaths([
      createEndArea(length / 2, PENALTY_AREA),
      createEndArea(length / 2, GOAL_AREA),
      createArc({ radius: CIRCLE_RADIUS, center: penaltySpot, startAngle: 127, endAngle: 233 }),
      createCrossLine(penaltySpot[0], 0.1),
    ]),
  ];
  return createMarkings(paths, FIELD_LINE_WIDTH);
}

export function addSoccerEquipment(model: Model): void {
  const [length, width] = SOCCER_FIELD_SIZE;
  repeatAtFieldEnds(model, length, () => addGoal(model, SOCCER_GOAL, FINISHES.white));
  mirrorXY(model, () =>
    withTransform(model, { position: [length / 2, width / 2, 0] }, () => {
      addCylinder(model, { radius: 0.03, height: 1.6, segments: 4, material: FINISHES.white });
      addPolygon(model, {
        points: [
          [0, 0, 1.2],
          [0.5, 0, 1.4],
          [0, 0, 1.6],
        ],
        material: FINISHES.red,
      });
    }),
  );
}
