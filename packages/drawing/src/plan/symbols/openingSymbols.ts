import {
  type Bounds,
  getFloorGeometry,
  getOpeningPlacement,
  memoizeByReference,
  type Opening,
  type Project,
  type Wall,
  type WallSide,
  getOpeningHost,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import { getPrimitiveBounds } from '../../primitives/primitiveBounds';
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

const getSymbolBounds = memoizeByReference(getPrimitiveBounds);

/** Returns the symbol of each of `openings` that is on a floor. */
function drawSymbols(project: Project, floorId: string, openings: Opening[]): Primitive[][] {
  const { wallsById } = getFloorGeometry(project, floorId);
  return openings
    .map((opening) => {
      const host = wallsById.get(opening.wallId);
      return host && drawOpening(opening, getOpeningHost(project, opening, host.wall), host.exteriorSide);
    })
    .filter((symbol) => symbol !== undefined);
}

export function drawOpenings(project: Project, floorId: string): Primitive[] {
  return drawSymbols(project, floorId, project.openings).flat();
}

/** Returns the bounds of each door of a floor with its swing. They keep their identity until the door changes. */
export function getDoorBounds(project: Project, floorId: string): Bounds[] {
  const doors = project.openings.filter(({ kind }) => kind === 'door');
  return drawSymbols(project, floorId, doors).flatMap((symbol) => getSymbolBounds(symbol) ?? []);
}
