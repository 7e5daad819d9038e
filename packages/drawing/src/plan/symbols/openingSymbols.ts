import {
  getFloorGeometry,
  getOpeningPlacement,
  memoizeByReference,
  type Opening,
  type Project,
  type Wall,
  type WallSide,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import { drawDoor } from './doorSymbol';
import { createOpeningPen } from './openingPen';
import { drawWindow } from './windowSymbol';

/** Returns the plan symbol of `opening`. Windows face away from `exteriorSide`. */
export const drawOpening = memoizeByReference(
  (opening: Opening, wall: Wall, exteriorSide: WallSide | null): Primitive[] => {
    const placement = getOpeningPlacement(opening, wall, exteriorSide);
    if (!placement) return [];
    const { style, size } = placement;
    const pen = createOpeningPen(opening, placement);
    return style.kind === 'door' ? drawDoor(pen, style, size) : drawWindow(pen, style, size);
  },
);

export function drawOpenings(project: Project, floorId: string): Primitive[] {
  const { wallsById } = getFloorGeometry(project, floorId);
  return project.openings.flatMap((opening) => {
    const host = wallsById.get(opening.wallId);
    return host ? drawOpening(opening, host.wall, host.exteriorSide) : [];
  });
}
