import {
  addBox,
  addFrontProfile,
  createFinish,
  createRectangle,
  FINISHES,
  offsetOutline,
  withTransform,
} from '../../kit';
import type { Finish, Model, PartOptions, Transform, Vec2 } from '../../kit';

export const WINDOW_GLASS = createFinish('#5F7F98', 'gloss');

/** Adds a door, pane or recess in the xz plane, inside a frame that projects on both sides. */
export function addFramedPanel(
  model: Model,
  options: PartOptions & { outline: Vec2[]; frameWidth: number; frame: Finish },
): void {
  const { outline, frameWidth, frame, material } = options;
  const panel = offsetOutline(outline, -frameWidth);
  withTransform(model, options, () => {
    addFrontProfile(model, { outline, holes: [panel], depth: frameWidth * 1.5, material: frame });
    addFrontProfile(model, { outline: panel, depth: frameWidth * 0.7, material });
  });
}

/** Adds a white window of four panes in the xz plane, rising from `position`. */
export function addCasement(model: Model, options: Transform & { size: Vec2 }): void {
  const [width, height] = options.size;
  withTransform(model, options, () => {
    addFramedPanel(model, {
      outline: createRectangle({ size: options.size, center: [0, height / 2] }),
      frameWidth: 0.07,
      frame: FINISHES.white,
      material: WINDOW_GLASS,
    });
    addBox(model, { size: [0.04, 0.09, height - 0.02], position: [0, 0, 0.01], material: FINISHES.white });
    addBox(model, {
      size: [width - 0.02, 0.08, 0.03],
      position: [0, 0, height / 2],
      material: FINISHES.white,
    });
  });
}
