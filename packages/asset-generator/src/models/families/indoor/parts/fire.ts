import {
  addLathe,
  FINISHES,
  getCellCenters,
  mirrorY,
  setLightPosition,
  withTransform,
  type Model,
  type Transform,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addRail } from './panels';

const FLAME_PROFILE: Vec2[] = [
  [0.06, 0],
  [0.19, 0.14],
  [0.2, 0.32],
  [0.07, 0.68],
  [0, 1],
];

/** Adds a row of flames that stands on `position`, and makes it the item's light source. */
export function addFlames(model: Model, options: Transform & { width: number; height: number }): void {
  const { width, height } = options;
  withTransform(model, options, () => {
    getCellCenters(Math.max(3, Math.round((4 * width) / height)), width).forEach((x, index) => {
      const flameHeight = height * (index % 2 === 0 ? model.random(0.55, 0.75) : model.random(0.85, 1));
      addLathe(model, {
        profile: FLAME_PROFILE,
        segments: 5,
        creaseAngle: 90,
        scale: [height, 0.4 * height, flameHeight],
        position: [x, index % 2 === 0 ? -0.01 : 0, 0],
        rotation: [0, model.random(-9, 9), 0],
        material: index % 2 === 0 ? INDOOR_FINISHES.flameCore : INDOOR_FINISHES.flame,
      });
    });
    setLightPosition(model, [0, -0.1, height / 2]);
  });
}

export function addLogFire(model: Model, options: Transform & { width: number }): void {
  const { width } = options;
  const logRadius = 0.09 * width;
  withTransform(model, options, () => {
    mirrorY(model, () =>
      addRail(model, {
        length: width,
        radius: logRadius,
        position: [0, 1.3 * logRadius, logRadius],
        rotation: [0, 0, 7],
        material: FINISHES.walnut,
      }),
    );
    addFlames(model, { width: 0.75 * width, height: 0.7 * width, position: [0, 0, logRadius] });
  });
}
