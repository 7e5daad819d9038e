import {
  addBox,
  createRectangle,
  FINISHES,
  offsetOutline,
  spaceEvenly,
  type Model,
  type Vec2,
} from '../../../kit';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addColumn } from '../parts/orders';

export const PARTHENON_PLAN: Vec2 = [30.6, 69.2];
export const PANTHEON_PORTICO_PLAN: Vec2 = [33.1, 15.5];
const COLUMN_SPACING = 4.3;
const COLUMN_HEIGHT = 10.4;

/** Adds columns around a rectangle of `size`, with their capitals at `top`, as the context of a thumbnail. */
export function addPeristyle(model: Model, { size, top }: { size: Vec2; top: number }): void {
  const diameter = 1.9;
  const axes = offsetOutline(createRectangle({ size }), -diameter / 2);
  repeatAlongEdges(model, closePath(axes), (length) => {
    for (const x of spaceEvenly(Math.round(length / COLUMN_SPACING) + 1, -length / 2, length / 2).slice(1))
      addColumn(model, {
        order: 'doric',
        height: COLUMN_HEIGHT,
        diameter,
        position: [x, 0, top - COLUMN_HEIGHT],
      });
  });
}

/** Adds the entablature and columns that carry a roof of `size` at z = 0. */
export function addRoofSupports(model: Model, size: Vec2): void {
  const entablatureHeight = 2.6;
  addBox(model, {
    size: [...size, entablatureHeight],
    position: [0, 0, -entablatureHeight],
    material: FINISHES.marble,
  });
  addPeristyle(model, { size, top: -entablatureHeight });
}
