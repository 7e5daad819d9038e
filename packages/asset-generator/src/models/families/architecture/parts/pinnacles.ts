import { addFrontProfile, addSphere, FINISHES, spaceEvenly, withTransform } from '../../../kit';
import type { Model, Transform } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { addFinial, addPolygonalLathe } from '../../construction/roofing';
import { createGableOutline } from '../../construction/shapes';
import { CASTLE_STONE, createPolygonPlan, STONE_TRIM } from './stonework';

/** Adds a polygonal spire with crockets along its edges. */
export function addCrocketedSpire(
  model: Model,
  options: Transform & { width: number; height: number; sideCount: number },
): void {
  const { width, height, sideCount } = options;
  withTransform(model, options, () => {
    addPolygonalLathe(model, {
      profile: [
        [0, 0],
        [width / 2, 0],
        [0, height],
      ],
      sideCount,
      creaseAngle: 20,
      material: CASTLE_STONE,
    });
    for (const [x, y] of createPolygonPlan({ width, sideCount })) {
      for (const level of spaceEvenly(sideCount, 0.15, 0.85)) {
        addSphere(model, {
          radius: (0.5 * width) / sideCount,
          position: [x * (1 - level), y * (1 - level), height * level],
          segments: 4,
          material: STONE_TRIM,
        });
      }
    }
    addFinial(model, { height: width * 0.7, position: [0, 0, height * 0.96], material: STONE_TRIM });
  });
}

export function addPinnacle(model: Model, options: Transform & { width: number }): void {
  const { width } = options;
  const shaftHeight = width * 1.6;
  withTransform(model, options, () => {
    for (const angle of [0, 90]) {
      addFrontProfile(model, {
        outline: createGableOutline({ width: width * 0.9, eaveHeight: shaftHeight, rise: width * 0.8 }),
        depth: width,
        rotation: [0, 0, angle],
        material: CASTLE_STONE,
      });
      addFrontProfile(model, {
        outline: createArchCurve({
          shape: 'pointed',
          span: width * 0.45,
          springHeight: width * 1.1,
          segments: 2,
        }),
        depth: width * 1.04,
        position: [0, 0, width * 0.3],
        rotation: [0, 0, angle],
        material: FINISHES.slate,
      });
    }
    addCrocketedSpire(model, {
      width: width * 0.8,
      height: width * 3,
      sideCount: 4,
      position: [0, 0, shaftHeight],
    });
  });
}
