import type { Task } from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import type { View } from './view';

/** Returns a view whose dimensions depend on the rest of its drawing. `drawWhole` runs once for both. */
export function createWholeView(
  view: Pick<View, 'kind' | 'title' | 'getBounds'>,
  drawWhole: (textSize: number) => Task<Primitive[]>,
): View {
  let pending: { textSize: number; primitives: Primitive[] } | null = null;
  return {
    ...view,
    *drawDimensions(textSize) {
      const primitives = yield* drawWhole(textSize);
      pending = { textSize, primitives };
      return primitives.filter((primitive) => primitive.type === 'dimension');
    },
    *draw(textSize) {
      const primitives = pending?.textSize === textSize ? pending.primitives : yield* drawWhole(textSize);
      pending = null;
      return primitives.filter(({ type }) => type !== 'dimension');
    },
  };
}
