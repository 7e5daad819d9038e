import {
  addLathe,
  addRod,
  createFinish,
  FINISHES,
  getCellCenters,
  repeatRadially,
  setLightPosition,
  withTransform,
} from '../../../../kit';
import type { Model, Vec2, Vec3 } from '../../../../kit';

/** Adds logs that lie along y and fill a front view of `size`. */
export function addLogStack(model: Model, options: { size: Vec3; position: Vec3 }): void {
  const [width, length, height] = options.size;
  const diameter = 0.15;
  const rowHeight = diameter * 0.9;
  const material = { ...FINISHES.oak, partVariation: 0.35 };
  withTransform(model, options, () => {
    for (let row = 0; (row + 1) * rowHeight < height; row++) {
      const logCount = Math.floor(width / diameter) - (row % 2);
      const z = (row + 0.5) * rowHeight;
      for (const x of getCellCenters(logCount, logCount * diameter)) {
        addRod(model, {
          start: [x, -length / 2 + model.random(0, 0.06), z],
          end: [x, length / 2, z],
          radius: diameter * 0.52,
          material,
        });
      }
    }
  });
}

export function addFlameRing(model: Model, position: Vec3): void {
  const flameProfile: Vec2[] = [
    [0.03, 0],
    [0.08, 0.09],
    [0.04, 0.22],
    [0, 0.36],
  ];
  withTransform(model, { position }, () => {
    repeatRadially(model, 5, (index) =>
      addLathe(model, {
        profile: flameProfile,
        position: [0.08, 0, 0],
        scale: [1, 1, model.random(0.6, 1.2)],
        segments: 5,
        creaseAngle: 90,
        material: createFinish(index % 2 === 0 ? '#F47A20' : '#FBB731', 'emissive'),
      }),
    );
    setLightPosition(model, [0, 0, 0.4]);
  });
}
