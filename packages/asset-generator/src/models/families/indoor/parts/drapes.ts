import { interpolateValue } from '@atrio/engine';
import { addBox, addSurface, FINISHES, withTransform, type Model, type PartOptions } from '../../../kit';

const FOLD_WIDTH = 0.12;
const FOLD_DEPTH = 0.035;

/** Adds a pleated cloth from x = 0 to `width`. With a `tieHeight`, it is gathered towards x = 0 at that height. */
export function addDrape(
  model: Model,
  options: PartOptions & { width: number; height: number; tieHeight?: number },
): void {
  const { width, height, tieHeight, material } = options;
  const foldCount = Math.round(width / FOLD_WIDTH);
  const tiedRatio = 0.3;
  const getWidthRatio = (z: number): number => {
    if (tieHeight === undefined) return 1;
    if (z < tieHeight) return interpolateValue(0.45, tiedRatio, z / tieHeight);
    return interpolateValue(tiedRatio, 1, Math.sin((Math.PI / 2) * ((z - tieHeight) / (height - tieHeight))));
  };
  withTransform(model, options, () => {
    addSurface(model, {
      segments: [4 * foldCount, tieHeight === undefined ? 1 : 7],
      getPoint: (u, v) => [
        u * width * getWidthRatio(v * height),
        FOLD_DEPTH * (1 - 0.4 * v) * Math.sin(2 * Math.PI * foldCount * u),
        v * height,
      ],
      creaseAngle: 130,
      material,
    });
    if (tieHeight !== undefined)
      addBox(model, {
        size: [(tiedRatio + 0.1) * width, 2.4 * FOLD_DEPTH, 0.04],
        position: [(tiedRatio * width) / 2, 0, tieHeight - 0.04],
        bevel: 0.012,
        material: FINISHES.mustard,
      });
  });
}
