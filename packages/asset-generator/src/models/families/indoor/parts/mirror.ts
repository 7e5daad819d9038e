import { getBounds } from '@atrio/engine';
import { withTransform, type Model, type PartOptions, type Vec2 } from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addFrame, addMirrorHighlights } from './panels';

/** Adds a framed mirror whose outer edge is `outline`, as [x, z] points. */
export function addMirror(
  model: Model,
  options: PartOptions & { outline: readonly Vec2[]; border: number },
): void {
  const { outline, border, material } = options;
  const { minX, minY, maxX, maxY } = getBounds(outline);
  withTransform(model, options, () => {
    addFrame(model, { outline, border, depth: 0.03, material, panelMaterial: INDOOR_FINISHES.mirror });
    addMirrorHighlights(model, {
      size: [maxX - minX - 2 * border, maxY - minY - 2 * border],
      position: [(minX + maxX) / 2, 0, (minY + maxY) / 2],
    });
  });
}
